const HELD_BY_ANOTHER_TAB = /NoModificationAllowedError|Invalid VFS state|Access Handles cannot be created/;

export const explainStartFailure = (error) => {
  if (!window.isSecureContext) return 'Browsers only keep a diary for pages on localhost or HTTPS.';
  if (HELD_BY_ANOTHER_TAB.test(String(error))) return 'The diary is open in another tab. Close that tab, then retry.';
  return error.message;
};

/** SQLite's worker stays broken after a failed open, and only a new page gets a new one. */
export const retryStart = () => window.location.reload();
