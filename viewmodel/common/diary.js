import { t } from '@lingui/core/macro';
import { create } from 'zustand';
import { reverseChanges } from '../../model/storage/session.js';
import { TABLES } from '../../model/storage/tables.js';
import { dismissNotice, showFailure, showNotice } from './notice.js';

// The view-models' one way to the store, which tells them all when the diary has changed.

let store = null;
const changeListeners = new Set();
const resetListeners = new Set();

const subscription = (listeners) => (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** The listener gets the set of changed tables, which is empty when only a draft or the catalogue changed. */
export const onDiaryChange = subscription(changeListeners);

/** For state that must not outlive its diary: called before a start, a restore or an erase. */
export const onDiaryReset = subscription(resetListeners);

/** Goes up at each of those. */
export const useDiaryNumber = create(() => 0);

onDiaryReset(() => useDiaryNumber.setState((number) => number + 1));

export const announceChange = (tables = []) =>
  Promise.all([...changeListeners].map((listener) => listener(new Set(tables))));

export const diaryStore = () => store;

/** Runs `replace(store)`, which opens, restores or erases the whole diary, and then reloads every view-model. */
export const replaceDiary = async (replace) => {
  dismissNotice();
  for (const listener of resetListeners) listener();
  try {
    await replace(store);
  } finally {
    if (store) await announceChange(Object.keys(TABLES));
  }
};

export const connectDiary = (opened) =>
  replaceDiary(() => {
    store = opened;
  });

export const readDiary = (job) => store.read(job);

let writesUnderWay = 0;

/** True from the moment that a write is asked for until its change is announced. */
export const isWriting = () => writesUnderWay > 0;

/** A job that touches `draftsOnly` is announced without its tables. */
export const writeDiary = async (job, { draftsOnly = false } = {}) => {
  writesUnderWay += 1;
  try {
    const changes = await store.write(job);
    // Not awaited: the action is safely stored, whatever the screens still have to read.
    announceChange(draftsOnly ? [] : changes.map((change) => change.table));
    return changes;
  } finally {
    writesUnderWay -= 1;
  }
};

/**
 * One user action: `job(session)` as one transaction. With `done`, says so and offers Undo, and then says `undone`.
 * Resolves to false, after saying why, when nothing was stored.
 */
export const perform = async (job, { done, undone, failed = t`This was not saved.` } = {}) => {
  try {
    const changes = await writeDiary(job);
    const undo = async () => {
      const reversed = await perform((session) => reverseChanges(session, changes), {
        failed: t`This could not be undone.`,
      });
      if (reversed && undone) showNotice(undone);
      return reversed;
    };
    // An older Undo would put back rows from before this action.
    if (done) showNotice(done, { label: t`Undo`, run: undo });
    else dismissNotice();
    return true;
  } catch (error) {
    showFailure(failed, error);
    return false;
  }
};
