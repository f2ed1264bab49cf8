/** A browser that is short of space evicts a site's files, unless it has agreed to keep them. */
export const askToKeepStorage = () => navigator.storage.persist();
