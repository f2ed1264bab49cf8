/** Phones never evict an app's documents. */
export const askToKeepStorage = async () => {};
