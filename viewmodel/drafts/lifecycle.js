import { t } from '@lingui/core/macro';
import { hashKey } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { perform } from '../common/diary.js';
import { retireNotice } from '../common/notice.js';
import { ask } from '../common/question.js';
import { autosave, cancelAutosave, flushAutosave, pendingAutosave } from './autosave.js';

// The one life of a half-written meal, recipe, own food or entry: open, autosave, resume, and save or discard.
// Its `place` (places.js) says where it is kept.

const UNDO_DEPTH = 100;

const askToReplace = () =>
  ask({
    title: t`Replace the saved version?`,
    text: t`What is saved may have changed since you began these changes. Saving them replaces it.`,
    answers: { replace: t`Replace it` },
  });

const held = new Map();

/** A draft that a screen below has open. */
export const heldDraft = (id) => held.get(id);

/** Removes the draft and runs `job` as one action. With `comesBack`, Undo also brings the draft back, at its latest. */
const endDraft = async (place, { job, comesBack, ...messages }) => {
  const waiting = pendingAutosave(place.id);
  cancelAutosave(place.id);
  const ended = await perform(async (session) => {
    await session.withoutUndo(() => (comesBack ? waiting?.job(session) : place.remove(session)));
    if (comesBack) await place.remove(session);
    await job?.(session);
  }, messages);
  if (!ended && waiting) autosave(place.id, waiting);
  return ended;
};

/** For a draft that no screen has open. `job` removes what must go with it. */
export const discardDraft = (place, options) =>
  endDraft(place, { done: t`Discarded`, failed: t`This was not discarded.`, ...options, comesBack: true });

/**
 * A draft of `original`, or the `unfinished` one, `{ value, startedFrom }`, that was found in its place.
 * With no `original`, the unfinished one is all that there is.
 * `saved` is what Save would replace, if anything; `start` is a first change, carried over from another draft.
 * `rules` are `contentOf(value)`, to compare, `isBlank(value)`, and `textsOf(value)`, the words typed into it.
 */
export const openDraft = ({
  place,
  rules,
  original: first,
  saved = null,
  unfinished: stored = null,
  start = first,
}) => {
  let original = first;
  const contentKey = (value) => hashKey([rules.contentOf(value)]);
  const isOriginal = (value) => value === original || (original != null && contentKey(value) === contentKey(original));
  const isWorthKeeping = (value) => !isOriginal(value) && !rules.isBlank(value);

  // While a write keeps failing, the latest is in memory alone.
  const waiting = pendingAutosave(place.id);
  const unfinished = waiting ? (waiting.unfinished() ?? (original ? null : stored)) : stored;
  const resumed = original == null || (start === original && unfinished != null && isWorthKeeping(unfinished.value));
  const savedNow = saved && hashKey([saved]);
  const startedFrom = resumed ? unfinished.startedFrom : savedNow;
  const outdated = savedNow != null && startedFrom !== savedNow;
  let holders = 0;

  // `history` holds the values before each edit, and `revision` counts the edits that were not keystrokes.
  const store = createStore(() => ({
    value: resumed ? unfinished.value : start,
    history: [],
    typing: null,
    revision: 0,
    closed: false,
  }));
  const current = () => store.getState().value;
  const isOpen = () => holders > 0 && !store.getState().closed;

  const storeSoon = (value) => {
    const toKeep = () => (isWorthKeeping(value) ? { value, startedFrom } : null);
    const job = (session) => {
      const kept = toKeep();
      return kept ? place.put(session, kept) : place.remove(session);
    };
    autosave(place.id, { job, unfinished: toKeep });
  };
  if (!resumed && (unfinished || start !== original)) storeSoon(start);

  const show = (value, history, typing) => {
    store.setState((state) => ({ value, history, typing, revision: state.revision + (typing ? 0 : 1) }));
    storeSoon(value);
    retireNotice();
  };

  const close = async (end) => {
    if (!isOpen()) return false;
    store.setState({ closed: true });
    const closed = await end();
    store.setState({ closed });
    return closed;
  };

  const hasTypedText = () => {
    const before = original ? rules.textsOf(original) : [];
    return rules.textsOf(current()).some((text) => text?.trim() && !before.includes(text));
  };

  const finish = (job, messages) => {
    const comesBack = hasTypedText();
    const undone = comesBack && t`Undone. What you typed is kept under Unfinished.`;
    return endDraft(place, { job, comesBack, undone, ...messages });
  };

  const draft = {
    id: place.id,
    store,
    get original() {
      return original;
    },
    resumed,
    outdated,
    current,
    isUntouched: () => !resumed && isOriginal(current()),

    /** A draft takes edits only while a screen holds it. Gives the function that lets go, which stores it at once. */
    hold: () => {
      holders += 1;
      held.set(place.id, draft);
      return () => {
        holders -= 1;
        if (holders === 0 && held.get(place.id) === draft) held.delete(place.id);
        flushAutosave(place.id);
      };
    },

    /**
     * Applies `change(value)`. Keystrokes name their field in `typing`: each then starts again from the value before
     * the first, so that one Undo takes back the whole field and rounding never builds up. False when no edit is taken.
     */
    edit: (change, typing = null) => {
      if (!isOpen()) return false;
      const state = store.getState();
      const continues = typing != null && typing === state.typing;
      const before = continues ? state.history.at(-1) : state.value;
      const earlier = continues ? state.history.slice(0, -1) : state.history;
      const next = change(before);
      if (next !== before || continues) show(next, [...earlier.slice(-UNDO_DEPTH), before], typing);
      return true;
    },

    /** An untouched draft becomes `change(original)`, and is still untouched. */
    renew: (change) => {
      if (!isOpen() || !draft.isUntouched()) return;
      const renewed = change(original);
      if (isOriginal(renewed)) return;
      original = renewed;
      store.setState({ value: renewed, typing: null });
    },

    undo: () => {
      const { history } = store.getState();
      if (isOpen() && history.length > 0) show(history.at(-1), history.slice(0, -1), null);
    },

    // Each of these resolves to false, and leaves the draft open as it was, when nothing was stored.
    save: (job, messages) => close(async () => (!outdated || (await askToReplace()) != null) && finish(job, messages)),
    deleteSaved: (job, messages) => close(() => finish(job, messages)),
    discard: () => close(() => discardDraft(place, { undone: t`Undone. It is back under Unfinished.` })),
  };
  return draft;
};
