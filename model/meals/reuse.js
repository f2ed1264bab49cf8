import { scaleItem } from './amounts.js';
import { addItems, holdsNoFood } from './draft.js';
import { freshItems, markFromRecipe, recipeSource, servingItems, shareOfServings } from './recipes.js';
import { replaceItems } from './tree.js';

/** A meal has one recipe. More of that one raises its share, and the items of another are items like any. */
const addFrom = (draft, source, items) => {
  if (source.recipeId && source.recipeId === draft.recipeId) {
    return addItems({ ...draft, recipeShare: (draft.recipeShare || 1) + (source.recipeShare || 1) }, items);
  }
  const becomesSource = source.recipeId && !draft.recipeId && !draft.editsRecipeId;
  return becomesSource ? addItems({ ...draft, ...source }, items) : addItems(draft, markFromRecipe(items, false));
};

/** Adds a copy of an earlier meal. A draft that is still blank takes its slot too, or its text if that is all it has. */
export const addPastMeal = (draft, { items, slot, sourceText, recipeId, recipeName, recipeShare }, newId) => {
  const taken = items.length > 0 ? { slot } : { slot, sourceText, parsedText: sourceText };
  const started = holdsNoFood(draft) && !draft.editsMealId ? { ...draft, ...taken } : draft;
  return addFrom(started, { recipeId, recipeName, recipeShare }, freshItems(items, newId));
};

/** Sets how much of its recipe the meal holds. What was added beside the recipe stays as it is. */
export const setRecipeShare = (draft, share) => ({
  ...draft,
  recipeShare: share,
  items: replaceItems(
    draft.items,
    (item) => item.fromRecipe,
    (item) => [{ ...scaleItem(item, share / (draft.recipeShare || 1)), touched: true }],
  ),
});

/** Adds one serving. */
export const addRecipe = (draft, recipe, newId) => {
  const serving = shareOfServings(recipe, 1);
  if (draft.recipeId === recipe.id) return setRecipeShare(draft, (draft.recipeShare || 1) + serving);
  return addFrom(draft, recipeSource(recipe, serving), markFromRecipe(freshItems(servingItems(recipe), newId), true));
};
