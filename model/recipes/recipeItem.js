import { MAX_ITEM_GRAMS, isDrink } from '../foods/portions.js';
import { STATED_AMOUNT, setUnit } from '../meals/amounts.js';
import { blankItem } from '../meals/items.js';
import { allItems, isParent, leavesOf, mapItems } from '../meals/tree.js';
import { tidy } from '../nutrition/totals.js';
import { estimateCookedGrams } from './cookedWeight.js';
import { MAX_SERVINGS, freshItems, scaleItems, servingsOf } from './recipe.js';

// In a meal a recipe is one parent item, whose parts are the ingredients eaten. Its `recipe` is a copy of the whole
// recipe as it was when logged, and all that the meal shows comes from that copy. Its unit is serving, whole or g.

export const ONE_SERVING = { quantity: 1, unit: 'serving' };

export const recipeItemsOf = (items) => allItems(items).filter((item) => item.recipe);

export const copyOfRecipe = ({ id, name, servings, cookedGrams, items }, foods) => ({
  ...{ id, name, servings, cookedGrams },
  estimatedGrams: cookedGrams == null && foods ? estimateCookedGrams(items, foods) : null,
  ingredients: leavesOf(items).map(({ label, foodId, food, quantity, unit, grams, overrides }) => ({
    ...{ label, foodId, food },
    ...{ quantity, unit, grams, overrides },
  })),
});

export const ingredientsOfCopy = (copy) =>
  copy.ingredients.map((kept) => ({ ...blankItem(null, kept.label), ...kept }));

/** What the whole recipe weighs on the plate, or null. */
export const plateGrams = (copy) => copy.cookedGrams ?? copy.estimatedGrams;

/** A meal from version 1 has no estimate of it yet. */
export const withPlateWeight = (item, foods) =>
  plateGrams(item.recipe)
    ? item
    : {
        ...item,
        recipe: { ...item.recipe, estimatedGrams: estimateCookedGrams(ingredientsOfCopy(item.recipe), foods) },
      };

/** How many of the unit the whole recipe makes. */
export const yieldIn = (copy, unit) => (unit === 'whole' ? 1 : (unit === 'g' && plateGrams(copy)) || servingsOf(copy));

/** The part of the whole recipe that the item stands for. */
export const shareOf = ({ recipe, quantity, unit }) => (quantity || 1) / yieldIn(recipe, unit);

export const amountIn = (item, unit) => tidy(shareOf(item) * yieldIn(item.recipe, unit));

/** The most of the unit that keeps each ingredient within what an item may weigh. */
export const mostEaten = (item, unit) => {
  const heaviest = Math.max(0, ...leavesOf([item]).map(({ grams }) => grams));
  const factor = Math.min(MAX_ITEM_GRAMS / heaviest, MAX_SERVINGS / amountIn(item, 'serving'));
  return Math.max(1, Math.floor(amountIn(item, unit) * factor + 0.01));
};

const isAwkwardCount = (item) =>
  !isParent(item) && item.grams > 0 && !['g', 'ml'].includes(item.unit) && !Number.isInteger(item.quantity);

/** Nobody eats 0.17 of an onion, so what is not counted in wholes goes by weight. */
export const inPlainAmounts = (items) =>
  mapItems(items, (item) => (isAwkwardCount(item) ? setUnit(item, isDrink(item.food) ? 'ml' : 'g') : null));

export const scaleIngredients = (items, factor) => (factor === 1 ? items : inPlainAmounts(scaleItems(items, factor)));

const amountFields = (recipe, { quantity, unit }) => ({
  quantity: tidy(quantity),
  unit,
  grams: tidy(plateGrams(recipe) && plateGrams(recipe) * shareOf({ recipe, quantity, unit })),
});

/** The row for ingredients that are `amount` of the copied recipe already. */
export const gatherAsRecipe = (id, copy, amount, ingredients) => ({
  ...blankItem(id, copy.name),
  ...amountFields(copy, amount),
  kind: 'combined',
  recipe: copy,
  children: ingredients,
});

/** `amountOf(copy)` gives `{ quantity, unit }`. */
export const recipeItem = (recipe, { newId, foods }, amountOf = () => ONE_SERVING) => {
  const copy = copyOfRecipe(recipe, foods);
  const amount = amountOf(copy);
  const unwritten = mapItems(freshItems(recipe.items, newId), () => ({ line: null, heading: null }));
  return gatherAsRecipe(newId(), copy, amount, scaleIngredients(unwritten, shareOf({ recipe: copy, ...amount })));
};

/** Another amount of the recipe, tweaks and all. */
export const withRecipeAmount = (item, amount) => ({
  ...item,
  ...amountFields(item.recipe, amount),
  ...STATED_AMOUNT,
  children: scaleIngredients(item.children, shareOf({ ...item, ...amount }) / shareOf(item)),
});

/** What "a quarter of the chili" may mean; none where the doubt is not about that. */
export const potOrServing = ({ recipe, quantity, unit }) =>
  quantity < 1 && unit !== 'g' && servingsOf(recipe) > 1
    ? ['whole', 'serving'].map((meant) => ({ quantity, unit: meant }))
    : [];
