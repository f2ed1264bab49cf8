import { readCurationRows, splitWeights } from './curationFiles.js';
import { nameKey } from './names.js';
import { roundTo, sum } from './numbers.js';

const SHARE_DECIMALS = 4;
const KCAL_SLACK = { share: 0.3, kcal: 30 };
const MIXED_NUTRIENTS = ['protein100', 'carbs100', 'sugar100', 'fat100', 'satFat100', 'fibre100'];

const problemsOf = (id, parts) =>
  [
    parts.length < 2 && 'a list needs two or more ingredients',
    ...parts.flatMap(({ name, grams, foodId }, position) => [
      !foodId && `unknown ingredient "${name}"`,
      !(grams > 0) && `ingredient "${name}" needs a weight in grams`,
      foodId === id && `ingredient "${name}" is the dish itself`,
      foodId && parts.findIndex((part) => part.foodId === foodId) < position && `ingredient "${name}" is listed twice`,
    ]),
  ].filter(Boolean);

/** Shares that add up to 1: the largest takes what rounding leaves over. */
const toShares = (parts) => {
  const batchGrams = sum(parts.map(({ grams }) => grams));
  const shares = parts.map(({ grams }) => roundTo(grams / batchGrams, SHARE_DECIMALS));
  const largest = shares.indexOf(Math.max(...shares));
  shares[largest] = roundTo(shares[largest] + 1 - sum(shares), SHARE_DECIMALS);
  return parts.map(({ foodId }, position) => ({ foodId, share: shares[position] }));
};

/** The sound lists of curation/ingredients, as a Map from dish id to {place, ingredients: [{foodId, share}]}. */
export const readIngredientLists = (curationFolder, entries, englishOwners, report) => {
  const ids = new Set(entries.map(({ id }) => id));
  const lists = new Map();
  for (const { id, place, ingredients } of readCurationRows(
    curationFolder,
    'ingredients',
    ['id', 'ingredients'],
    report,
  )) {
    const parts = splitWeights(ingredients).map((part) => ({
      ...part,
      foodId: englishOwners.get(nameKey(part.name))?.id,
    }));
    const problems = ids.has(id) ? problemsOf(id, parts) : [`${id} is not a catalogue food`];
    problems.forEach((problem) => report(place, problem));
    if (problems.length === 0) lists.set(id, { place, ingredients: toShares(parts) });
  }
  return lists;
};

const weightedMean = (parts, valueOf) =>
  parts.some(({ food }) => valueOf(food) === null) ? null : sum(parts.map(({ food, share }) => valueOf(food) * share));

/** The values per 100 g of [{food, share}]. A nutrient is unknown when it is unknown for any ingredient. */
export const mixture = (parts) => {
  const mixed = (field, decimals) =>
    roundTo(
      weightedMean(parts, (food) => food[field]),
      decimals,
    );
  return {
    nutrients: {
      kcal100: mixed('kcal100', 0),
      kj100: null,
      ...Object.fromEntries(MIXED_NUTRIENTS.map((field) => [field, mixed(field, 2)])),
      sodiumMg100: mixed('sodiumMg100', 0),
    },
    // Olive oil counts as fruit only when it is graded alone.
    fruitVegPct: Math.round(weightedMean(parts, (food) => (food.category === 'fat' ? 0 : food.fruitVegPct))),
  };
};

export const kcalAgree = (dishKcal, listKcal) =>
  Math.abs(listKcal - dishKcal) <= Math.max(KCAL_SLACK.kcal, dishKcal * KCAL_SLACK.share);
