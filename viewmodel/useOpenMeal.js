import { useEffect, useState } from 'react';
import { newId } from '../model/device/ids.js';
import { draftToEdit, newDraft } from '../model/meals/draft.js';
import { allItems } from '../model/meals/tree.js';
import { loadLoggedSlots, loadMeal, loadMealDrafts } from '../model/storage/meals.js';
import { flushAutosaves } from './autosave.js';
import { readDiary } from './diary.js';
import { openDraft } from './mealDraft.js';
import { showFailure } from './notice.js';
import { useStored } from './useStored.js';

const findDraft = async (session, { date, entryId, draftId, itemId }) => {
  if (entryId || draftId) {
    const drafts = await loadMealDrafts(session);
    const unfinished = drafts.find((draft) => (entryId ? draft.editsMealId === entryId : draft.id === draftId));
    if (unfinished) return { draft: unfinished, stored: true };
  }
  if (!entryId) {
    return {
      draft: newDraft({ id: newId(), date, now: new Date(), loggedSlots: await loadLoggedSlots(session, date) }),
    };
  }
  const meal = await loadMeal(session, entryId);
  if (!meal) throw new Error('It is no longer in the diary.');
  const draft = draftToEdit(meal, newId);
  const place = allItems(meal.items).findIndex((item) => item.id === itemId);
  return { draft, itemId: allItems(draft.items)[place]?.id };
};

/**
 * Opens the draft that a route asks for: a new one for `date`, an edit of the saved meal `entryId`, or the unfinished
 * `draftId`. With `keepDraft` the one that is open already stays. Null until it is open; then `itemId` is the draft's
 * copy of the saved item that was asked for, unless an earlier unfinished edit was resumed instead.
 */
export const useOpenMeal = ({ date, entryId, draftId, itemId, keepDraft = false }) => {
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    if (keepDraft) return undefined;
    let wanted = true;
    flushAutosaves()
      .then(() => readDiary((session) => findDraft(session, { date, entryId, draftId, itemId })))
      .then(
        (found) => {
          if (!wanted) return;
          openDraft(found.draft, found);
          setOpened({ itemId: found.itemId });
        },
        (error) => showFailure('The meal could not be opened.', error),
      );
    return () => {
      wanted = false;
    };
  }, [date, entryId, draftId, itemId, keepDraft]);
  // Leaving stores the draft at once, so that Home can list it.
  useEffect(() => () => void flushAutosaves(), []);
  return keepDraft ? { itemId } : opened;
};

export const useUnfinishedMeals = () => useStored(loadMealDrafts) ?? [];
