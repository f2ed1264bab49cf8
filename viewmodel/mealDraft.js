import { create } from 'zustand';
import { isEmptyDraft } from '../model/meals/draft.js';
import { putMeal, removeMeal } from '../model/storage/meals.js';
import { autosave, cancelAutosave, flushAutosave } from './autosave.js';
import { onDiaryReset, perform } from './diary.js';

const UNDO_DEPTH = 100;
const NO_DRAFT = { draft: null, original: null, history: [], closed: false };

/**
 * The meal being written. `original` is the draft as it was opened, `history` holds the drafts before each edit,
 * and `closed` is set once it is saved or deleted, after which nothing changes or stores it.
 */
export const useMealDraft = create(() => NO_DRAFT);

export const currentDraft = () => useMealDraft.getState().draft;

/** `stored` says that the draft is an unfinished one, which is kept even when nothing more changes. */
export const openDraft = (draft, { stored = false } = {}) =>
  useMealDraft.setState({ ...NO_DRAFT, draft, original: stored ? null : draft });

const storeSoon = (draft) => {
  const nothingToKeep = draft === useMealDraft.getState().original || isEmptyDraft(draft);
  autosave(draft.id, (session) =>
    nothingToKeep ? removeMeal(session, draft.id) : putMeal(session, { ...draft, updatedAt: new Date().toISOString() }),
  );
};

let lastStep = null;

/**
 * Applies `edit(draft)`. Edits that follow each other with the same `step`, such as the keystrokes of one number,
 * are undone together.
 */
export const editDraft = (edit, step = null) => {
  const { draft, history, closed } = useMealDraft.getState();
  const next = draft && !closed ? edit(draft) : draft;
  if (next === draft) return;
  const continues = step != null && step === lastStep && history.length > 0;
  lastStep = step;
  useMealDraft.setState({ draft: next, history: continues ? history : [...history.slice(-UNDO_DEPTH), draft] });
  storeSoon(next);
};

export const undoEdit = () => {
  const { history, closed } = useMealDraft.getState();
  if (closed || history.length === 0) return;
  lastStep = null;
  useMealDraft.setState({ draft: history.at(-1), history: history.slice(0, -1) });
  storeSoon(history.at(-1));
};

/** Ends the draft with `job(session)`. If that fails, the draft stays open as it was. */
export const closeDraft = async (job, messages) => {
  const { draft, closed } = useMealDraft.getState();
  if (closed) return false;
  useMealDraft.setState({ closed: true });
  // Undo brings back the stored draft, so that must be the latest.
  await flushAutosave(draft.id);
  const stored = await perform(job, messages);
  if (!stored) useMealDraft.setState({ closed: false });
  return stored;
};

export const discardMealDraft = (id) => {
  cancelAutosave(id);
  return perform((session) => removeMeal(session, id), { done: 'Unfinished meal discarded' });
};

onDiaryReset(() => useMealDraft.setState(NO_DRAFT));
