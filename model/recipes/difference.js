import { wordsKey } from '../foods/text.js';
import { leavesOf } from '../meals/tree.js';
import { itemFigures } from '../nutrition/itemFigures.js';
import { sumKnown } from '../nutrition/totals.js';
import { ingredientsOfCopy, scaleIngredients, shareOf } from './recipeItem.js';

// Scaling by thirds and back leaves a remainder, which is no tweak.
const TOLERANCE = 0.002;

export const nearlyEqual = (one, other) =>
  one === other || (one != null && other != null && Math.abs(one - other) <= TOLERANCE * Math.max(one, other));

export const sizeOf = (item) => item.grams ?? item.quantity ?? 1;

const labelKey = (item) => wordsKey(item.label);
export const sameFood = (one, other) =>
  one.foodId === other.foodId && (one.foodId != null || labelKey(one) === labelKey(other));
const sameAmount = (one, other) =>
  (one.grams ?? other.grams) == null
    ? nearlyEqual(one.quantity ?? 1, other.quantity ?? 1)
    : nearlyEqual(one.grams, other.grams);

const sameValues = (one, other) =>
  Object.keys({ ...one.overrides, ...other.overrides }).every((key) => {
    const [before, after] = [itemFigures(one)[key], itemFigures(other)[key]];
    const isRoundedTwice = key === 'kcal' && one.overrides.kcal && other.overrides.kcal;
    return (
      nearlyEqual(before, after) || (isRoundedTwice && before != null && after != null && Math.abs(before - after) <= 1)
    );
  });

const PROTEIN_GROUPS = ['meat', 'fish', 'eggs', 'pulses'];

/** Foods with one role take each other's place in a dish. */
export const roleOf = ({ food }) => (PROTEIN_GROUPS.includes(food?.group) ? 'protein' : food?.group);

/** Tried in this order, so that an item is called swapped only when nothing closer explains it. */
const PAIRINGS = [
  [null, (one, other) => sameFood(one, other) && sameAmount(one, other) && sameValues(one, other)],
  ['values', (one, other) => sameFood(one, other) && sameAmount(one, other)],
  ['amount', sameFood],
  ['swapped', (one, other) => labelKey(one) === labelKey(other)],
  ['swapped', (one, other) => one.food?.group != null && one.food.group === other.food?.group],
  ['swapped', (one, other) => roleOf(one) != null && roleOf(one) === roleOf(other)],
  ['swapped', (one, other) => one.food != null && other.food != null && sameAmount(one, other)],
];

/** `{ kind, before, after }` for each leaf that is added, removed, swapped, or has another amount or values. */
export const changesBetween = (itemsBefore, itemsAfter) => {
  const [left, right] = [new Set(leavesOf(itemsBefore)), new Set(leavesOf(itemsAfter))];
  const changes = [];
  for (const [kind, pairs] of PAIRINGS) {
    for (const before of left) {
      const after = [...right].find((item) => pairs(before, item));
      if (!after) continue;
      left.delete(before);
      right.delete(after);
      if (kind) changes.push({ kind, before, after });
    }
  }
  return [
    ...changes,
    ...[...right].map((after) => ({ kind: 'added', after })),
    ...[...left].map((before) => ({ kind: 'removed', before })),
  ];
};

/** For each food that both lists of leaves weigh, its weight in the first over that in the second. */
export const weightRatios = (leaves, others) => {
  const gramsIn = (list, leaf) => sumKnown(list.map((one) => (sameFood(one, leaf) ? one.grams : null)));
  return leaves
    .map((leaf) => gramsIn(leaves, leaf) / gramsIn(others, leaf))
    .filter((ratio) => ratio > 0 && Number.isFinite(ratio));
};

/** As much of the recipe as the item holds, as the recipe had it when it was logged. */
export const untweakedIngredients = (item) => scaleIngredients(ingredientsOfCopy(item.recipe), shareOf(item));

export const tweaksOf = (item) => changesBetween(untweakedIngredients(item), item.children);

/** Whether two copies are of one recipe, with no edit between them. */
export const isSameRecipe = (one, other) =>
  ['id', 'name', 'servings', 'cookedGrams'].every((field) => one[field] === other[field]) &&
  changesBetween(ingredientsOfCopy(one), ingredientsOfCopy(other)).length === 0;
