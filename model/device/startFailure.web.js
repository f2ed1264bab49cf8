import { problem } from '../basics/problems.js';

const HELD_BY_ANOTHER_TAB = /NoModificationAllowedError|Invalid VFS state|Access Handles cannot be created/;

export const explainStartFailure = (error) => {
  if (!window.isSecureContext) return problem('insecurePage');
  if (HELD_BY_ANOTHER_TAB.test(String(error))) return problem('openInAnotherTab');
  return error.message;
};

/** SQLite's worker stays broken after a failed open, and only a new page gets a new one. */
export const retryStart = () => window.location.reload();
