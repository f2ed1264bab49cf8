import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// A file to make is `{ name, mimeType, UTI, dialogTitle }`, and `produce(write)` hands its text to `write` in pieces.

const EXPORTS = 'Backups';
// Where expo-document-picker puts its copy of a picked file. Android cannot read every app's own file in parts.
const PICKED = 'DocumentPicker';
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

const removeOnFailure = async (file, work) => {
  try {
    await work();
  } catch (error) {
    file.delete();
    throw error;
  }
};

/** Half a file would pass for a whole one. */
const fill = (file, produce) => removeOnFailure(file, () => produce((piece) => append(file, piece)));

/**
 * Resolves to whether the file is known to be saved, which a share sheet never tells.
 * The file stays until the next start, since on Android the app that receives it may read it later.
 */
export const handOverFile = async ({ name, ...sheet }, produce) => {
  removeFromCache(EXPORTS);
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true });
  await fill(file, produce);
  await removeOnFailure(file, () => shareAsync(file.uri, sheet));
  return false;
};

/** Resolves to a function like `handOverFile` that saves into the picked folder, or to null when none is picked. */
export const pickFolder = async () => {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return async ({ name, mimeType }, produce) => {
      await fill(folder.createFile(name, mimeType), produce);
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

export const removeCachedFiles = () => [EXPORTS, PICKED].forEach(removeFromCache);
