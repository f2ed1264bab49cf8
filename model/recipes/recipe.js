import { STATED_AMOUNT, gramsOf, scaleItem } from '../meals/amounts.js';
import { ownFoodAsFood } from '../meals/ownFoods.js';
import { mapItems } from '../meals/tree.js';
import { sumKnown, tidy } from '../nutrition/totals.js';

// A recipe is a Recipe row with a tree of `items`, which are for the whole of it.

export const MAX_SERVINGS = 100;

export const blankRecipe = (id, now) => ({
  id,
  name: '',
  items: [],
  variantOfId: null,
  servings: null,
  cookedGrams: null,
  method: null,
  notes: null,
  lastUsed: null,
  createdAt: now.toISOString(),
});

export const scaleItems = (items, factor) => (factor === 1 ? items : items.map((item) => scaleItem(item, factor)));

const UNTIED = {
  phraseKey: null,
  labelTyped: false,
  touched: false,
  linkChosen: false,
  role: null,
  section: null,
  amountUsual: false,
};

/** Items for another meal or recipe: new ids, and no ties to the text or choices that made them. */
export const freshItems = (items, newId) => mapItems(items, () => ({ ...UNTIED, id: newId() }));

/** Keeping items as a recipe settles what was assumed about them. A recipe among them becomes a plain group. */
export const settledItems = (items, newId) =>
  mapItems(freshItems(items, newId), () => ({ ...STATED_AMOUNT, linkUnsure: false, recipe: null }));

export const rawGrams = (items) => sumKnown(items.map(gramsOf));

export const servingsOf = (recipe) => recipe.servings ?? 1;

export const servingItems = (recipe) => scaleItems(recipe.items, 1 / servingsOf(recipe));

/** The recipe as search and the parser take it. */
export const recipeAsFood = (recipe) => {
  const grams = recipe.cookedGrams ?? rawGrams(recipe.items);
  return {
    ...ownFoodAsFood({ id: `saved:${recipe.id}`, nameEn: recipe.name, group: 'dishes', category: 'general' }),
    source: { table: 'saved', code: recipe.id },
    density: null,
    portions: [
      { unit: 'serving', grams: tidy(grams && grams / servingsOf(recipe)) },
      { unit: 'whole', grams },
    ],
    recipe,
  };
};

/** `{ recipe, original, depth }` with each variant under the recipe that it came from, if that is in the list. */
export const inFamilies = (recipes) => {
  const listed = new Map();
  const list = (recipe, original, depth) => {
    if (listed.has(recipe)) return;
    listed.set(recipe, { recipe, original, depth });
    for (const variant of recipes) if (variant.variantOfId === recipe.id) list(variant, recipe, depth + 1);
  };
  const ids = new Set(recipes.map((recipe) => recipe.id));
  for (const recipe of [...recipes.filter(({ variantOfId }) => !ids.has(variantOfId)), ...recipes])
    list(recipe, null, 0);
  return [...listed.values()];
};
