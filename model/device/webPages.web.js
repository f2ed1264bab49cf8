/** A browser has no WebView, and most sites refuse to be framed. */
export const showWebPage = (url) => {
  window.open(url, '_blank', 'noopener,noreferrer');
};
