import { getDocumentAsync } from 'expo-document-picker';

let lastDownload = null;

export const removeCachedFiles = () => {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
  lastDownload = null;
};

/** Browsers get a download. Its address outlives the click, since the browser reads from it later. */
export const handOverFile = async ({ name, mimeType }, produce) => {
  removeCachedFiles();
  // The browser keeps blobs outside the page's memory.
  const parts = [];
  await produce((piece) => parts.push(new Blob([piece])));
  lastDownload = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
  return true;
};

/** A download already goes to a folder. */
export const pickFolder = null;

/** A browser reads the picked file in place. */
export const removePickedFile = () => {};

export const pickBackupFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (canceled || assets.length === 0) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  const read = async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer());
  return { size: file.size, read };
};
