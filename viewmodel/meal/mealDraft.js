import { create } from 'zustand';
import { isEmptyDraft } from '../../model/meals/draft.js';
import { putMeal, removeMeal } from '../../model/storage/meals.js';
import { autosave, cancelAutosave, flushAutosave } from '../drafts/autosave.js';
import { onDiaryReset, perform } from '../common/diary.js';
import { retireNotice } from '../common/notice.js';

const UNDO_DEPTH = 100;
const NO_DRAFT = { draft: null, original: null, history: [], typing: null, revision: 0, closed: false };

/**
 * The meal being written. `original` is the draft as it was opened, `history` holds the drafts before each edit,
 * `revision` counts the edits that were not keystrokes, and `closed` is set once it is saved or deleted,
 * after which nothing changes or stores it.
 */
export const useMealDraft = create(() => NO_DRAFT);

export const currentDraft = () => useMealDraft.getState().draft;

/** `stored` says that the draft is an unfinished one, which is kept even when nothing more changes. */
export const openDraft = (draft, { stored = false } = {}) =>
  useMealDraft.setState({ ...NO_DRAFT, draft, original: stored ? null : draft });

/** For an editor that opens over another: gives the function that puts the present draft back. */
export const setDraftAside = () => {
  const aside = useMealDraft.getState();
  return () => {
    // Unless a third draft was opened meanwhile.
    if (currentDraft()?.editsRecipeId) useMealDraft.setState(aside);
  };
};

const storeSoon = (draft) => {
  const nothingToKeep = draft === useMealDraft.getState().original || isEmptyDraft(draft);
  autosave(draft.id, (session) =>
    nothingToKeep ? removeMeal(session, draft.id) : putMeal(session, { ...draft, updatedAt: new Date().toISOString() }),
  );
};

const show = (draft, history, typing) => {
  useMealDraft.setState((state) => ({ draft, history, typing, revision: state.revision + (typing ? 0 : 1) }));
  storeSoon(draft);
  retireNotice();
};

/**
 * Applies `edit(draft)`. Keystrokes name their field in `typing`: each then starts again from the draft before the
 * first, so that one Undo takes back the whole value and rounding never builds up.
 */
export const editDraft = (edit, typing = null) => {
  const state = useMealDraft.getState();
  if (!state.draft || state.closed) return;
  const continues = typing != null && typing === state.typing;
  const before = continues ? state.history.at(-1) : state.draft;
  const earlier = continues ? state.history.slice(0, -1) : state.history;
  const next = edit(before);
  if (next !== before) show(next, [...earlier.slice(-UNDO_DEPTH), before], typing);
  else if (continues) show(before, [...earlier, before], typing);
};

export const undoEdit = () => {
  const { history, closed } = useMealDraft.getState();
  if (!closed && history.length > 0) show(history.at(-1), history.slice(0, -1), null);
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
  return perform((session) => removeMeal(session, id), { done: 'Discarded' });
};

onDiaryReset(() => useMealDraft.setState(NO_DRAFT));
