import { allItems, findItem, leavesOf, mapItems, replaceItems } from '../meals/tree.js';
import {
  changesBetween,
  nearlyEqual,
  sameFood,
  sizeOf,
  tweaksOf,
  untweakedIngredients,
  weightRatios,
} from './difference.js';
import { rawGrams, scaleItems, servingsOf, settledItems } from './recipe.js';
import { ONE_SERVING, copyOfRecipe, gatherAsRecipe, ingredientsOfCopy, shareOf, yieldIn } from './recipeItem.js';
import { AS_INGREDIENT, addIngredients, replacementsOf, sidesOf } from './sides.js';

// Keeping what a meal changed. `items` are the meal's, and `id` is that of its recipe's item.

/** The changes that could be kept: the recipe's own, then each food beside it, marked `isSide`. */
export const tweakChoices = (items, id) => {
  const joined = addIngredients(items, id, replacementsOf(items, id));
  return [
    ...tweaksOf(findItem(joined, id)),
    ...leavesOf(sidesOf(joined, id)).map((after) => ({ kind: 'added', after, isSide: true })),
  ];
};

/** `factor` takes the changes from the amount eaten to that of `items`. */
const applyChanges = (items, changes, factor) => {
  const open = new Set(leavesOf(items));
  const replaced = new Map();
  const added = [];
  for (const { before, after } of changes) {
    const scaled = after ? scaleItems([after], factor) : [];
    // Butter may be in both the dough and the filling.
    const distance = (leaf) => Math.abs(sizeOf(leaf) - sizeOf(before) * factor);
    const [leaf] = [...open].filter((one) => before && sameFood(one, before)).sort((a, b) => distance(a) - distance(b));
    if (open.delete(leaf)) replaced.set(leaf, scaled);
    else added.push(...scaled);
  }
  const inPlace = (leaf) => replaced.get(leaf).map((part) => ({ ...part, heading: leaf.heading }));
  return [...replaceItems(items, (item) => replaced.has(item), inPlace), ...added];
};

/** The amount eaten, with only these changes. */
export const ingredientsWith = (item, changes) => applyChanges(untweakedIngredients(item), changes, 1);

/** How much the batch has grown since the copy was made. More servings from the same pot are no growth. */
const batchGrowth = (recipe, copy) => {
  const ratios = weightRatios(leavesOf(recipe.items), copy.ingredients);
  const byServings = servingsOf(recipe) / servingsOf(copy);
  const votes = (growth) => ratios.filter((ratio) => nearlyEqual(ratio, growth)).length;
  return [1, ...ratios].reduce((best, growth) => (votes(growth) > votes(best) ? growth : best), byServings);
};

/** The whole `recipe` with the item's changes, in proportion. Its cooked weight follows its ingredients'. */
export const tweakedRecipe = (recipe, item, changes, newId) => {
  const factor = batchGrowth(recipe, item.recipe) / shareOf(item);
  const items = settledItems(applyChanges(recipe.items, changes, factor), newId);
  const growth = rawGrams(recipe.items) > 0 && rawGrams(items) > 0 ? rawGrams(items) / rawGrams(recipe.items) : 1;
  return { ...recipe, items, cookedGrams: recipe.cookedGrams && Math.max(1, Math.round(recipe.cookedGrams * growth)) };
};

/** `recipe` with the yield and ingredients that the item was logged with. */
export const asLogged = (recipe, { recipe: copy }) => {
  const ingredients = ingredientsOfCopy(copy);
  const items = changesBetween(recipe.items, ingredients).length === 0 ? recipe.items : ingredients;
  return { ...recipe, servings: copy.servings, cookedGrams: copy.cookedGrams, items };
};

/** The same foods, now as some of `recipe`, which holds the `changes`. */
export const moveToRecipe = (items, id, changes, recipe, foods) => {
  const keptSides = allItems(sidesOf(items, id)).filter((side) => changes.some(({ after }) => after?.id === side.id));
  const copy = copyOfRecipe(recipe, foods);
  return replaceItems(
    addIngredients(items, id, keptSides),
    (item) => item.id === id,
    (item) => {
      const amount = { unit: item.unit, quantity: shareOf(item) * yieldIn(copy, item.unit) };
      return [
        {
          ...gatherAsRecipe(id, copy, amount, item.children),
          phraseKey: item.phraseKey,
          section: item.section,
          touched: true,
        },
      ];
    },
  );
};

/** A whole meal as the one serving of the `recipe` that was made of it. */
export const gatherMeal = (items, recipe, { newId, foods }) => {
  const ingredients = mapItems(items, () => ({ ...AS_INGREDIENT, recipe: null }));
  return [{ ...gatherAsRecipe(newId(), copyOfRecipe(recipe, foods), ONE_SERVING, ingredients), touched: true }];
};
