import { addItems, holdsNoFood, scaleDraft } from './draft.js';
import { compareWithRecipe } from './recipeDifference.js';
import { freshItems, recipeSource, servingItems, shareOfServings } from './recipes.js';
import { leavesOf } from './tree.js';

const withSource = (draft, source) => (draft.recipeId || draft.editsRecipeId ? draft : { ...draft, ...source });

/** Adds a copy of an earlier meal. A draft that is still blank takes its slot too. */
export const addPastMeal = (draft, { items, slot, recipeId, recipeName, recipeShare }, newId) => {
  const slotted = holdsNoFood(draft) && !draft.editsMealId ? { ...draft, slot } : draft;
  return addItems(withSource(slotted, { recipeId, recipeName, recipeShare }), freshItems(items, newId));
};

/** Sets how much of its recipe the meal holds. What was added beside the recipe stays as it is. */
export const setRecipeShare = (draft, recipe, share) => {
  const added = compareWithRecipe(draft, recipe).changes.filter((change) => change.kind === 'added');
  const isRecipes = (item) => leavesOf([item]).some((leaf) => !added.some((change) => change.after === leaf));
  return { ...scaleDraft(draft, share / (draft.recipeShare || 1), isRecipes), recipeShare: share };
};

/** Adds one serving. */
export const addRecipe = (draft, recipe, newId) => {
  const serving = shareOfServings(recipe, 1);
  if (draft.recipeId === recipe.id && draft.items.length > 0) {
    return setRecipeShare(draft, recipe, (draft.recipeShare || 1) + serving);
  }
  const source = recipeSource(recipe, serving);
  const from = holdsNoFood(draft) && !draft.editsRecipeId ? { ...draft, ...source } : withSource(draft, source);
  return addItems(from, freshItems(servingItems(recipe), newId));
};
