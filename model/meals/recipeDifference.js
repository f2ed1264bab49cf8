import { countOf, listOf } from '../basics/format.js';
import { wordsKey } from '../foods/text.js';
import { itemFigures } from '../nutrition/itemFigures.js';
import { amountText } from './amounts.js';
import { inSentence, summariseItems } from './figures.js';
import { scaleItems } from './recipes.js';
import { leavesOf } from './tree.js';

// Scaling by thirds and back leaves a remainder, which is no tweak.
const TOLERANCE = 0.002;

const close = (one, other) =>
  one === other || (one != null && other != null && Math.abs(one - other) <= TOLERANCE * Math.max(one, other));

const labelKey = (item) => wordsKey(item.label);
const sameFood = (one, other) =>
  one.foodId === other.foodId && (one.foodId != null || labelKey(one) === labelKey(other));
const sameAmount = (one, other) =>
  (one.grams ?? other.grams) == null ? close(one.quantity ?? 1, other.quantity ?? 1) : close(one.grams, other.grams);

const sameValues = (one, other) =>
  Object.keys({ ...one.overrides, ...other.overrides }).every((key) => {
    const [before, after] = [itemFigures(one)[key], itemFigures(other)[key]];
    return close(before, after) || (key === 'kcal' && before != null && after != null && Math.abs(before - after) <= 1);
  });

/** Tried in this order, so that an item is called swapped only when nothing closer explains it. */
const PAIRINGS = [
  [null, (one, other) => sameFood(one, other) && sameAmount(one, other) && sameValues(one, other)],
  ['values', (one, other) => sameFood(one, other) && sameAmount(one, other)],
  ['amount', sameFood],
  ['swapped', (one, other) => labelKey(one) === labelKey(other)],
  ['swapped', (one, other) => one.food?.group != null && one.food.group === other.food?.group],
  [
    'swapped',
    (one, other) =>
      one.food != null && other.food != null && one.unit === other.unit && close(one.quantity, other.quantity),
  ],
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

/** The meal beside as much of the recipe as it holds. */
export const compareWithRecipe = (meal, recipe) => {
  const expected = scaleItems(recipe.items, meal.recipeShare || 1);
  return {
    changes: changesBetween(expected, meal.items),
    before: summariseItems(expected),
    after: summariseItems(meal.items),
  };
};

const foodName = (item) => item.food?.name ?? item.label;
const size = (item) => item.grams ?? item.quantity ?? 1;
const briefAmount = (item) =>
  amountText({ ...item, amountAssumed: false })
    ?.split(' · ')
    .at(-1) ?? '';
const fromTo = (before, after) => (before === after ? after : `${before} → ${after}`);

const WORDS = {
  added: ({ after }) => [after.label, briefAmount(after), `with ${inSentence(after.label)}`],
  removed: ({ before }) => [before.label, briefAmount(before), `without ${inSentence(before.label)}`],
  amount: ({ before, after }) => [
    after.label,
    fromTo(briefAmount(before), briefAmount(after)),
    `${size(after) > size(before) ? 'more' : 'less'} ${inSentence(after.label)}`,
  ],
  values: ({ before, after }, energyText) => [
    `${after.label}, other values`,
    fromTo(energyText(itemFigures(before).kcal), energyText(itemFigures(after).kcal)),
    `other values for ${inSentence(after.label)}`,
  ],
  swapped: ({ before, after }) => [
    fromTo(foodName(before), foodName(after)),
    fromTo(briefAmount(before), briefAmount(after)),
    `${inSentence(foodName(after))} for ${inSentence(foodName(before))}`,
  ],
};

/** `energyText(kcal)` gives a figure in the person's unit, or null for none. */
export const changeWords = (change, energyText = () => null) => {
  const [what, amounts, phrase] = WORDS[change.kind](change, energyText);
  return { what, amounts, phrase };
};

const CHANGES_IN_A_LINE = 3;

/** "more oats, with walnuts and without honey" */
export const differenceLine = (changes) => {
  const phrases = changes.slice(0, CHANGES_IN_A_LINE).map((change) => changeWords(change).phrase);
  const rest = changes.length - phrases.length;
  return listOf(rest > 0 ? [...phrases, countOf(rest, 'other change')] : phrases) || 'the same items';
};

/** "Morning porridge, with walnuts" */
export const variantName = (recipe, changes) => {
  const newFood = changes.find((change) => change.kind === 'added' || change.kind === 'swapped');
  const phrase = newFood
    ? `with ${inSentence(newFood.kind === 'added' ? newFood.after.label : foodName(newFood.after))}`
    : changeWords(changes[0]).phrase;
  return `${recipe.name}, ${phrase}`;
};
