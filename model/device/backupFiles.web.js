import { getDocumentAsync } from 'expo-document-picker';

let lastDownload = null;

export const removeCachedBackups = () => {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
  lastDownload = null;
};

/** Browsers get a download. Its address outlives the click, since the browser reads from it later. */
export const handOverBackup = async (name, pieces) => {
  removeCachedBackups();
  lastDownload = URL.createObjectURL(new Blob(pieces, { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
};

export const withPickedFile = async (read) => {
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (canceled || assets.length === 0) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return read({ size: file.size, readBytes: () => file.arrayBuffer() });
};
