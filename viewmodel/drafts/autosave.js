import { onDiaryReset, writeDiary } from '../common/diary.js';
import { showFailure } from '../common/notice.js';

// Long enough to gather a burst of keystrokes, short enough that a kill loses at most a word.
const DELAY_MS = 200;
const pending = new Map();

export const hasPendingAutosave = () => pending.size > 0;

export const cancelAutosave = (key) => {
  clearTimeout(pending.get(key)?.timer);
  pending.delete(key);
};

export const flushAutosave = async (key) => {
  const job = pending.get(key)?.job;
  if (!job) return;
  cancelAutosave(key);
  try {
    await writeDiary(job, { draftsOnly: true });
  } catch (error) {
    showFailure('What you typed is still here, but could not be stored yet.', error);
  }
};

export const flushAutosaves = () => Promise.all([...pending.keys()].map(flushAutosave));

/** Stores a draft soon with `job(session)`; a later job with the same key takes its place. */
export const autosave = (key, job) => {
  const timer = pending.get(key)?.timer ?? setTimeout(() => flushAutosave(key), DELAY_MS);
  pending.set(key, { job, timer });
};

onDiaryReset(() => [...pending.keys()].forEach(cancelAutosave));
