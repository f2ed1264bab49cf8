/** A phone's screen reader has a language setting of its own. */
export const declareLanguage = () => {};
