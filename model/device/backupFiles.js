import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORTS = 'Backups';
// Where expo-document-picker puts its copy of a picked file. Android needs none, and reads the file in place.
const PICKED = 'DocumentPicker';

const removeFromCache = (name) => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
};

/** The file outlives the share sheet, since on Android the app that receives it may read it later. */
export const handOverBackup = async (name, pieces) => {
  removeFromCache(EXPORTS);
  const file = new File(Paths.cache, EXPORTS, name);
  try {
    file.create({ intermediates: true });
    for (const piece of pieces) file.write(piece, { append: true });
  } catch (error) {
    removeFromCache(EXPORTS);
    throw error;
  }
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: 'Save your backup' });
};

/** Resolves to what `read({ size, readBytes })` makes of the picked file, or to null when none is picked. */
export const withPickedFile = async (read) => {
  try {
    // Any type, because mail and chat apps rename files and change their type.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' });
    if (canceled) return null;
    const [{ uri, size }] = assets;
    const file = new File(uri);
    return await read({ size: size ?? file.size, readBytes: () => file.bytes() });
  } finally {
    removeFromCache(PICKED);
  }
};

export const removeCachedBackups = () => [EXPORTS, PICKED].forEach(removeFromCache);
