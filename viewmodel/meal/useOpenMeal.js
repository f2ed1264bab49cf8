import { t } from '@lingui/core/macro';
import { newId } from '../../model/device/ids.js';
import { dateOf } from '../../model/basics/dates.js';
import { fieldText } from '../../model/basics/numbers.js';
import {
  draftContent,
  draftKey,
  draftTexts,
  draftToEdit,
  isEmptyDraft,
  newDraft,
  startedAt,
} from '../../model/meals/draft.js';
import { blankRecipe, freshItems } from '../../model/recipes/recipe.js';
import { addPastMeal, addRecipe } from '../../model/meals/reuse.js';
import { allItems } from '../../model/meals/tree.js';
import { loadLoggedSlots, loadMeal, loadMealDraft } from '../../model/storage/meals.js';
import { loadRecipe } from '../../model/storage/recipes.js';
import { dayQuery } from '../day/day.js';
import { keptResult } from '../common/queries.js';
import { useStored } from '../common/useStored.js';
import { openDraft } from '../drafts/lifecycle.js';
import { mealPlace } from '../drafts/places.js';
import { useOpenDraft } from '../drafts/useOpenDraft.js';
import { foodContext } from './foods.js';

const RULES = { contentOf: draftContent, isBlank: isEmptyDraft, textsOf: draftTexts };

const mustExist = (found) => {
  if (!found) throw new Error(t`It is no longer in the diary.`);
  return found;
};

const blankDraft = (date, loggedSlots) => newDraft({ id: newId(), date, now: new Date(), loggedSlots });

/** A new draft for the date: blank, or a copy of an earlier meal or a serving of a recipe. */
export const startDraft = async (session, { date, reuseMealId, reuseRecipeId }) => {
  const draft = blankDraft(date, await loadLoggedSlots(session, date));
  if (reuseMealId) return addPastMeal(draft, mustExist(await loadMeal(session, reuseMealId)), newId);
  return reuseRecipeId
    ? addRecipe(draft, mustExist(await loadRecipe(session, reuseRecipeId)), { ...foodContext(), newId })
    : draft;
};

const draftOfRecipe = (recipe) => {
  const now = new Date();
  return {
    ...newDraft({ id: newId(), date: dateOf(now), now }),
    editsRecipeId: recipe.id,
    recipeFields: {
      name: recipe.name,
      servings: fieldText(recipe.servings),
      cookedGrams: fieldText(recipe.cookedGrams),
      method: recipe.method ?? '',
      notes: recipe.notes ?? '',
    },
    items: freshItems(recipe.items, newId),
  };
};

const loadSavedAsDraft = async (session, key, asRecipe) => {
  if (asRecipe) {
    const recipe = await loadRecipe(session, key);
    return recipe && draftOfRecipe(recipe);
  }
  const meal = await loadMeal(session, key);
  return meal?.status === 'saved' ? draftToEdit(meal, newId) : null;
};

/**
 * What a route's params ask for: a new meal (see `startDraft`), an edit of the saved meal `entryId`, the unfinished
 * one whose key is `draftId`, or with `asRecipe` a new recipe or an edit of `recipeId`.
 */
const find = async (session, params) => {
  const key = params.entryId ?? params.recipeId ?? params.draftId;
  if (key == null) {
    return {
      original: params.asRecipe ? draftOfRecipe(blankRecipe(newId(), new Date())) : await startDraft(session, params),
    };
  }
  const original = await loadSavedAsDraft(session, key, params.asRecipe);
  const stored = await loadMealDraft(session, key);
  mustExist(original ?? stored);
  return { original, stored, isSaved: original != null };
};

/** The commonest case, a blank meal for the day in view, needs no read. */
const atOnce = ({ date, ...more }) => {
  const kept = Object.keys(more).length === 0 && keptResult(dayQuery(date));
  return (
    kept && {
      original: blankDraft(
        date,
        kept.day.meals.map((meal) => meal.slot),
      ),
    }
  );
};

/** `itemId` is that of the saved meal's item at `itemPlace`, which a resumed draft does not hold. */
const open = ({ original, stored, isSaved }, { itemPlace }) => ({
  draft: openDraft({
    place: mealPlace(draftKey(original ?? stored)),
    rules: RULES,
    original,
    saved: isSaved ? draftContent(original) : null,
    unfinished: stored && { value: stored, startedFrom: stored.startedFrom },
  }),
  atMoment: isSaved ? undefined : startedAt,
  itemId: original && allItems(original.items)[itemPlace]?.id,
});

export const MEAL_OPENER = { find, atOnce, open };

export const useOpenMeal = () => useOpenDraft(MEAL_OPENER);

export const useUnfinishedMeals = (date) => useStored(dayQuery(date))?.mealDrafts ?? [];
