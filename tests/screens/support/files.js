import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const filesIn = (folder) =>
  folder.exists ? folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.uri])) : [];

/** Makes the folder that the picker gives next. */
export const pickFolder = (name) => {
  const folder = new Directory(Paths.document, name);
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
  return folder;
};

/** Writing to a file fails until the spy that this returns is restored. */
export const fillDisk = () => {
  const full = () => {
    throw new Error('No space left on device.');
  };
  return Platform.OS === 'ios'
    ? jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes: full, close: () => {} })
    : jest.spyOn(File.prototype, 'write').mockImplementation(full);
};
