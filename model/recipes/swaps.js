import { allItems, findItem } from '../meals/tree.js';
import { recipeItemsOf } from './recipeItem.js';

/**
 * The food that `picked` means in the place of the draft's item. An ingredient keeps its weight, so dry rice gives way
 * to dry couscous. Picking its own cooked twin still says that it was weighed cooked.
 */
export const foodForSwap = ({ items, recipeFields }, id, picked, foods) => {
  const { foodId } = findItem(items, id);
  const isIngredient = recipeFields != null || allItems(recipeItemsOf(items)).some((item) => item.id === id);
  const staysRaw = isIngredient && picked.rawId && picked.rawId !== foodId && foods.catalogue.cookedFrom(foodId);
  return staysRaw ? foods.byId(picked.rawId) : picked;
};
