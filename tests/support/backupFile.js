import { exportBackup } from '../../model/storage/backup.js';

/** Text or bytes as a picked file, which gives at most `most` bytes at a time. */
export const fileOf = (content, most = Infinity) => {
  const bytes = Buffer.from(content);
  return { size: bytes.length, read: async (start, length) => bytes.subarray(start, start + Math.min(length, most)) };
};

export const backupText = async (store, exportedAt) => {
  const pieces = [];
  await exportBackup(store, exportedAt, (piece) => pieces.push(piece));
  return pieces.join('');
};
