import { z } from 'zod';
import { formatDate } from '../basics/format.js';
import { numberField, textField } from '../basics/numbers.js';
import { LIMITS } from '../basics/vocabulary.js';
import { wordsKey } from '../foods/text.js';
import { sumKnown, tidy } from '../nutrition/totals.js';
import { STATED_AMOUNT, gramsOf, scaleItem } from './amounts.js';
import { itemRows, itemsFromRows } from './mealRows.js';
import { ownFoodAsFood } from './ownFoods.js';
import { mapItems } from './tree.js';

// A recipe is a Recipe row with a tree of `items`, which are for the whole of it. A meal holds a `share` of that.

export const recipeFromRow = (row) => ({ ...row, items: itemsFromRows(row.items) });

export const recipeRow = (recipe) => ({ ...recipe, items: itemRows(recipe.items) });

export const scaleItems = (items, factor) => (factor === 1 ? items : items.map((item) => scaleItem(item, factor)));

/** Items for another meal or recipe: new ids, and no ties to the text or choices that made them. */
export const freshItems = (items, newId) =>
  mapItems(items, () => ({ id: newId(), phraseKey: null, labelTyped: false, touched: false, linkChosen: false }));

/** Keeping items as a recipe settles what was assumed about them. */
export const settledItems = (items, newId) =>
  mapItems(freshItems(items, newId), () => ({ ...STATED_AMOUNT, linkUnsure: false, fromRecipe: false }));

const rawGrams = (items) => sumKnown(items.map(gramsOf));

/** What the whole recipe weighs on the plate. */
export const wholeGrams = (recipe) => recipe.cookedGrams ?? rawGrams(recipe.items);

export const shareOfServings = (recipe, servings) => servings / (recipe.servings ?? 1);

export const servingItems = (recipe) => scaleItems(recipe.items, shareOfServings(recipe, 1));

export const recipeSource = (recipe, share) => ({ recipeId: recipe.id, recipeName: recipe.name, recipeShare: share });

/** The mark says which of a meal's items are its recipe's, and so follow the servings eaten. */
export const markFromRecipe = (items, fromRecipe) => mapItems(items, () => ({ fromRecipe }));

/** The recipe as search and the parser take it. */
export const recipeAsFood = (recipe) => ({
  ...ownFoodAsFood({ id: `saved:${recipe.id}`, nameEn: recipe.name, group: 'dishes', category: 'general' }),
  source: { table: 'saved', code: recipe.id },
  density: null,
  portions: [{ unit: 'serving', grams: tidy(wholeGrams(recipe) && wholeGrams(recipe) * shareOfServings(recipe, 1)) }],
  recipe,
});

/** The recipe as the meal has it, scaled back up to the whole; its cooked weight follows its ingredients'. */
export const tweakedRecipe = (recipe, meal, newId) => {
  const items = settledItems(scaleItems(meal.items, 1 / (meal.recipeShare || 1)), newId);
  const growth = rawGrams(recipe.items) > 0 && rawGrams(items) > 0 ? rawGrams(items) / rawGrams(recipe.items) : 1;
  return { ...recipe, items, cookedGrams: recipe.cookedGrams && Math.max(1, Math.round(recipe.cookedGrams * growth)) };
};

export const blankRecipe = (id, now) => ({
  id,
  name: '',
  items: [],
  variantOfId: null,
  servings: null,
  cookedGrams: null,
  lastUsed: null,
  createdAt: now.toISOString(),
});

const nameKey = (name) => wordsKey(name) || name.trim();

/** The one of `named` whose name differs from this one in no more than case, accents and punctuation. */
export const namesakeOf = (name, named) => named.find((other) => nameKey(other.name) === nameKey(name));

/** The name, shortened to fit and numbered if it is in use. */
export const freeName = (wanted, recipes) => {
  const stem = [...wanted]
    .slice(0, LIMITS.name / 2 - 4)
    .join('')
    .trim();
  let name = stem;
  for (let number = 2; namesakeOf(name, recipes); number++) name = `${stem} ${number}`;
  return name;
};

/** Never a list of the foods: Describe would then take the same words for the recipe. */
export const suggestedName = ({ date, slot }) => `${formatDate(date, 'EEEE')} ${slot}`;

/** `others` are the recipes whose names this one may not take. */
export const recipeNameField = (others) =>
  textField(LIMITS.name)
    .refine((name) => name != null, 'Enter a name.')
    .refine((name) => name == null || !namesakeOf(name, others), 'Another recipe has this name.');

export const MAX_SERVINGS = 100;

export const recipeForm = (others) =>
  z.object({
    name: recipeNameField(others),
    servings: numberField({ min: 0.5, max: MAX_SERVINGS }),
    cookedGrams: numberField({ min: 1, max: 50000, unit: 'g' }),
  });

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
