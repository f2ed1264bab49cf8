import { freshItems } from '../recipes/recipe.js';
import { amountIn, inPlainAmounts, recipeItem } from '../recipes/recipeItem.js';
import { isSameRecipe } from '../recipes/difference.js';
import { setRecipeAmount } from '../recipes/sides.js';
import { addItems, holdsNoFood, scaleDraft } from './draft.js';

/** Adds a copy of an earlier meal. A draft that is still blank takes its slot too, or its text if that is all it has. */
export const addPastMeal = (draft, { items, slot, sourceText }, newId) => {
  const taken = items.length > 0 ? { slot } : { slot, sourceText, parsedText: sourceText };
  const started = holdsNoFood(draft) && !draft.editsMealId ? { ...draft, ...taken } : draft;
  return addItems({ ...started, holdsPastMeal: true }, freshItems(items, newId));
};

/** Adds one serving, to the recipe's row if the meal has one. `context` is `{ newId, foods }`. */
export const addRecipe = (draft, recipe, context) => {
  const added = addItems(draft, [recipeItem(recipe, context)]);
  const serving = added.items.at(-1);
  const row = draft.items.find(
    (item) => item.recipe && item.section === serving.section && isSameRecipe(item.recipe, serving.recipe),
  );
  if (!row) return added;
  const amount = { quantity: amountIn(row, 'serving') + 1, unit: 'serving' };
  return { ...draft, items: setRecipeAmount(draft.items, row.id, amount) };
};

export const scaleMeal = (draft, factor) => {
  const scaled = scaleDraft(draft, factor);
  const tidied = (item) => (item.recipe ? { ...item, children: inPlainAmounts(item.children) } : item);
  return { ...scaled, items: scaled.items.map(tidied) };
};
