import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// `produce(write)` hands a backup's text to `write`, a piece at a time.

const EXPORTS = 'Backups';
// Where expo-document-picker puts its copy of a picked file. Android cannot read every app's own file in parts.
const PICKED = 'DocumentPicker';
const JSON_TYPE = 'application/json';
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const removeFromCache = (name) => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
};

const withHandle = (file, mode, work) => {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
};

// On a full iPhone an appending `write` raises an exception that Swift cannot catch, where a handle throws an error.
// On Android a handle to a picked folder's file does not keep its descriptor from being collected.
const append = (file, piece) =>
  Platform.OS === 'ios'
    ? withHandle(file, FileMode.Append, (handle) => handle.writeBytes(new TextEncoder().encode(piece)))
    : file.write(piece, { append: true });

/** Half a backup would pass for a whole one, so it is removed. */
const fill = async (file, produce) => {
  try {
    await produce((piece) => append(file, piece));
  } catch (error) {
    file.delete();
    throw error;
  }
};

/**
 * Resolves to whether the file is known to be saved, which a share sheet never tells.
 * The file outlives the sheet, since on Android the app that receives it may read it later.
 */
export const handOverBackup = async (name, produce, dialogTitle) => {
  removeFromCache(EXPORTS);
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true });
  await fill(file, produce);
  await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json', dialogTitle });
  return false;
};

/** Resolves to a function like `handOverBackup` that saves into the picked folder, or to null when none is picked. */
export const pickBackupFolder = async () => {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return async (name, produce) => {
      await fill(folder.createFile(name, JSON_TYPE), produce);
      return true;
    };
  } catch (error) {
    if (CANCELLED.includes(error.code)) return null;
    throw error;
  }
};

export const removePickedFile = () => removeFromCache(PICKED);

/** Resolves to `{ size, read(start, length) }`, which holds until `removePickedFile`, or to null when none is picked. */
export const pickBackupFile = async () => {
  // Any type, because mail and chat apps rename files and change their type.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  const read = async (offset, length) => {
    // Reading blocks, so the screen gets its turn first.
    await new Promise((resolve) => setTimeout(resolve));
    return withHandle(file, FileMode.ReadOnly, (handle) => Object.assign(handle, { offset }).readBytes(length));
  };
  return { size: assets[0].size ?? file.size, read };
};

export const removeCachedBackups = () => [EXPORTS, PICKED].forEach(removeFromCache);
