/** Tells screen readers which voice to read the page in. */
export const declareLanguage = (code) => {
  document.documentElement.lang = code;
};
