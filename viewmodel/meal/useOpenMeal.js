import { useEffect, useLayoutEffect, useState } from 'react';
import { newId } from '../../model/device/ids.js';
import { dateOf } from '../../model/basics/dates.js';
import { fieldText } from '../../model/basics/numbers.js';
import { draftToEdit, newDraft } from '../../model/meals/draft.js';
import { blankRecipe, freshItems } from '../../model/meals/recipes.js';
import { addPastMeal, addRecipe } from '../../model/meals/reuse.js';
import { allItems } from '../../model/meals/tree.js';
import { loadLoggedSlots, loadMeal, loadMealDrafts } from '../../model/storage/meals.js';
import { loadRecipe } from '../../model/storage/recipes.js';
import { flushAutosaves } from '../drafts/autosave.js';
import { dayQuery } from '../day/day.js';
import { readDiary } from '../common/diary.js';
import { openDraft } from './mealDraft.js';
import { showFailure } from '../common/notice.js';
import { keptResult } from '../common/queries.js';
import { useStored } from '../common/useStored.js';

const mustExist = (found) => {
  if (!found) throw new Error('It is no longer in the diary.');
  return found;
};

const blankDraft = (date, loggedSlots) => newDraft({ id: newId(), date, now: new Date(), loggedSlots });

/** A new draft for the date: blank, or a copy of an earlier meal or a serving of a recipe. */
export const startDraft = async (session, { date, reuseMealId, reuseRecipeId }) => {
  const draft = blankDraft(date, await loadLoggedSlots(session, date));
  if (reuseMealId) return addPastMeal(draft, mustExist(await loadMeal(session, reuseMealId)), newId);
  return reuseRecipeId ? addRecipe(draft, mustExist(await loadRecipe(session, reuseRecipeId)), newId) : draft;
};

const startRecipeDraft = async (session, recipeId) => {
  const now = new Date();
  const recipe = recipeId ? mustExist(await loadRecipe(session, recipeId)) : blankRecipe(newId(), now);
  return {
    ...newDraft({ id: newId(), date: dateOf(now), now }),
    editsRecipeId: recipe.id,
    recipeFields: {
      name: recipe.name,
      servings: fieldText(recipe.servings),
      cookedGrams: fieldText(recipe.cookedGrams),
    },
    items: freshItems(recipe.items, newId),
  };
};

const findDraft = async (session, wanted) => {
  const { entryId, draftId, recipeId, itemPlace } = wanted;
  if (entryId || draftId || recipeId) {
    const unfinished = (await loadMealDrafts(session)).find(
      (draft) => draft.id === draftId || draft.editsMealId === entryId || draft.editsRecipeId === recipeId,
    );
    if (unfinished) return { draft: unfinished, stored: true };
  }
  if (wanted.asRecipe) return { draft: await startRecipeDraft(session, recipeId) };
  if (!entryId) return { draft: await startDraft(session, wanted) };
  const meal = mustExist(await loadMeal(session, entryId));
  const draft = draftToEdit(meal, newId);
  return { draft, itemId: allItems(draft.items)[itemPlace]?.id };
};

/** The commonest case, a blank meal for the day in view, needs no read. */
const findAtOnce = ({ date, ...more }) => {
  const kept = Object.keys(more).length === 0 && keptResult(dayQuery(date));
  return (
    kept && {
      draft: blankDraft(
        date,
        kept.day.meals.map((meal) => meal.slot),
      ),
    }
  );
};

/**
 * Opens the draft that a route's params ask for: a new one (see `startDraft`), an edit of the saved meal `entryId`,
 * the unfinished `draftId`, or with `asRecipe` a new recipe or an edit of `recipeId`. With `keepDraft` the one that
 * is open already stays. Null until it is open; then `itemId` is that of the draft's item at `itemPlace`,
 * unless an earlier unfinished edit was resumed instead.
 */
export const useOpenMeal = (params) => {
  const [opened, setOpened] = useState(null);
  useLayoutEffect(() => {
    if (params.keepDraft) return undefined;
    let wanted = true;
    const open = (found) => {
      if (!wanted) return;
      openDraft(found.draft, found);
      setOpened({ itemId: found.itemId });
    };
    const found = findAtOnce(params);
    if (found) open(found);
    else {
      flushAutosaves()
        .then(() => readDiary((session) => findDraft(session, params)))
        .then(open, (error) => showFailure('This could not be opened.', error));
    }
    return () => {
      wanted = false;
    };
  }, [params]);
  // Leaving stores the draft at once, so that Home can list it.
  useEffect(() => () => void flushAutosaves(), []);
  return params.keepDraft ? params : opened;
};

export const useUnfinishedMeals = (date) => useStored(dayQuery(date))?.mealDrafts ?? [];
