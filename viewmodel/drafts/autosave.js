import { t } from '@lingui/core/macro';
import { onDiaryReset, writeDiary } from '../common/diary.js';
import { dismissNotice, showFailure, useNotice } from '../common/notice.js';

// Long enough to gather a burst of keystrokes, short enough that a kill loses at most a word.
const DELAY_MS = 200;
const RETRY_MS = 2000;
const notStored = () => t`What you typed is still here, but could not be stored yet.`;

// A job waits here until it has been stored, replaced or cancelled.
const pending = new Map();
let failureShown = false;

export const hasPendingAutosave = () => pending.size > 0;

export const pendingAutosave = (key) => pending.get(key);

export const cancelAutosave = (key) => {
  clearTimeout(pending.get(key)?.timer);
  pending.delete(key);
  failureShown &&= pending.size > 0;
};

const write = async (key, waiting) => {
  try {
    await writeDiary(waiting.job, { draftsOnly: true });
    if (pending.get(key) === waiting) pending.delete(key);
    if (pending.size > 0) return;
    failureShown = false;
    if (useNotice.getState().notice?.text.startsWith(notStored())) dismissNotice();
  } catch (error) {
    // What took its place reports its own failure.
    if (pending.get(key) !== waiting) return;
    Object.assign(waiting, { writing: null, timer: setTimeout(() => flushAutosave(key), RETRY_MS) });
    if (!failureShown) showFailure(notStored(), error);
    failureShown = true;
  }
};

export const flushAutosave = async (key) => {
  const waiting = pending.get(key);
  if (!waiting) return;
  clearTimeout(waiting.timer);
  waiting.timer = null;
  await (waiting.writing ??= write(key, waiting));
};

export const flushAutosaves = () => Promise.all([...pending.keys()].map(flushAutosave));

/**
 * Runs `job(session)` soon, and again until it works. A later job with the same key takes its place.
 * `unfinished()` gives what the job will store.
 */
export const autosave = (key, { job, unfinished }) => {
  const timer = pending.get(key)?.timer ?? setTimeout(() => flushAutosave(key), DELAY_MS);
  pending.set(key, { job, unfinished, timer });
};

onDiaryReset(() => [...pending.keys()].forEach(cancelAutosave));
