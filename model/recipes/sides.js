import { isInDrinksGroup } from '../foods/groups.js';
import { isMeasure } from '../foods/units.js';
import { gramsOf } from '../meals/amounts.js';
import { findItem, replaceItems, siblingsOf } from '../meals/tree.js';
import { roleOf, tweaksOf } from './difference.js';
import { recipeItemsOf, withRecipeAmount } from './recipeItem.js';

// The foods beside a recipe in a meal's `items`. `id` is that of the recipe's item.

const MOST_TIMES_HEAVIER = 3;

export const sidesOf = (items, id) => {
  const siblings = siblingsOf(items, id);
  // In a draft of several meals, what was added by hand has no section yet, and belongs to the last.
  const sectionOf = (item) => item.section ?? siblings.findLast(({ section }) => section != null)?.section;
  const own = sectionOf(findItem(items, id));
  return siblings.filter((item) => sectionOf(item) === own && recipeItemsOf([item]).length === 0);
};

const weighsAlike = (side, gone) => Math.abs(Math.log(gramsOf(side) / gone.grams)) <= Math.log(MOST_TIMES_HEAVIER);

/** Likeliest first. A beer does not replace the stew's splash of wine, nor an apple its beef. */
const SIGNS_OF_REPLACING = [
  (side, gone) => roleOf(side) != null && roleOf(side) === roleOf(gone) && !isInDrinksGroup(side),
  (side, gone) => isInDrinksGroup(side) === isInDrinksGroup(gone) && isMeasure(side.unit) && weighsAlike(side, gone),
];

/** The sides that stand in for an ingredient that was removed. */
export const replacementsOf = (items, id) => {
  const removed = tweaksOf(findItem(items, id)).filter(({ kind }) => kind === 'removed');
  const open = new Set(removed.map(({ before }) => before));
  const found = [];
  for (const replaces of SIGNS_OF_REPLACING) {
    for (const gone of open) {
      const side = sidesOf(items, id).find((item) => !found.includes(item) && replaces(item, gone));
      if (side && open.delete(gone)) found.push(side);
    }
  }
  return found;
};

const changeRecipeItem = (items, id, change) =>
  replaceItems(
    items,
    (item) => item.id === id,
    (item) => [{ ...change(item), touched: true }],
  );

/** An ingredient is the person's own, and teaches no usual amount. */
export const AS_INGREDIENT = { touched: true, role: null, section: null };

/** Makes ingredients of `added`, which are new or were sides. */
export const addIngredients = (items, id, added) =>
  changeRecipeItem(
    replaceItems(
      items,
      (item) => added.some((moved) => moved.id === item.id),
      () => [],
    ),
    id,
    (item) => ({ ...item, children: [...item.children, ...added.map((part) => ({ ...part, ...AS_INGREDIENT }))] }),
  );

/** Sets how much of the recipe was eaten. Replacements go along, and other sides stay as they are. */
export const setRecipeAmount = (items, id, amount) =>
  changeRecipeItem(addIngredients(items, id, replacementsOf(items, id)), id, (item) => withRecipeAmount(item, amount));
