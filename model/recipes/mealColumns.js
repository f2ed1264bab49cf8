import { leavesOf, mapItems } from '../meals/tree.js';
import { nearlyEqual, weightRatios } from './difference.js';
import { servingsOf } from './recipe.js';
import { copyOfRecipe, gatherAsRecipe, recipeItemsOf } from './recipeItem.js';

// A Meal row names its first recipe, so that the meal is found by it. In version 1 that was all that a meal knew, with
// its `recipeShare` and a `fromRecipe` mark on its items. Such rows stay as they are until the meal is saved again.

const NO_RECIPE = { recipeId: null, recipeName: null, recipeShare: null, recipeAtUpgrade: null };

export const recipeColumns = (items) => {
  const [first] = recipeItemsOf(items);
  return { ...NO_RECIPE, ...(first && { recipeId: first.recipe.id, recipeName: first.recipe.name }) };
};

/** The stored share is wrong if the batch was resized before the upgrade, which shows in all its weights alike. */
const trueShare = (storedShare, copy, ingredients) => {
  const [first, ...others] = weightRatios(leavesOf(ingredients), copy.ingredients);
  const wasResized = first && !nearlyEqual(first, storedShare) && others.every((share) => nearlyEqual(share, first));
  return wasResized ? first : storedShare;
};

const version1Item = (meal, ingredients) => {
  const known = meal.recipeAtUpgrade;
  const named = { id: meal.recipeId, name: meal.recipeName || known?.name || ingredients[0].label };
  // Of a recipe that was deleted before the upgrade, only what was eaten is known.
  const copy = known
    ? { ...known, ...named }
    : copyOfRecipe({ ...named, servings: null, cookedGrams: null, items: ingredients });
  const share = known ? trueShare(meal.recipeShare || 1, copy, ingredients) : 1;
  const [{ phraseKey }] = ingredients;
  const isOnePhrase = ingredients.every((item) => item.phraseKey === phraseKey);
  const parts = isOnePhrase ? ingredients.map((item) => ({ ...item, phraseKey: null })) : ingredients;
  const amount = { quantity: share * servingsOf(copy), unit: 'serving' };
  return {
    ...gatherAsRecipe(`recipe of ${meal.id}`, copy, amount, parts),
    phraseKey: isOnePhrase ? phraseKey : null,
    touched: true,
  };
};

/** A meal as it was read, with the items that version 1 marked gathered under their recipe. */
export const withRecipeGathered = (meal) => {
  if (meal.recipeId == null || meal.recipeShare == null) return meal;
  const isMarked = meal.items.map((item) => item.fromRecipe || leavesOf([item]).every((leaf) => leaf.fromRecipe));
  const unmarked = mapItems(meal.items, () => ({ fromRecipe: false }));
  const ingredients = unmarked.filter((_, place) => isMarked[place]);
  const items = unmarked.flatMap((item, place) => {
    if (item === ingredients[0]) return version1Item(meal, ingredients);
    return isMarked[place] ? [] : item;
  });
  return { ...meal, ...recipeColumns(items), items };
};
