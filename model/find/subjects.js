import { isInDrinksGroup } from '../foods/groups.js';
import { words, wordsKey } from '../foods/text.js';
import { isParent, leavesOf } from '../meals/tree.js';
import { sumKnown } from '../nutrition/totals.js';

// A subject is one thing that a day or a meal is found by: a food as it was logged, an activity, a tag, a note, or the
// other words that were `typed` for a meal. Equal subjects have equal keys, so the index holds each once.

const FIELDS = ['kind', 'label', 'foodId', 'name', 'nameEn', 'group', 'category', 'place'];

const keyOf = (subject) =>
  FIELDS.map((field) => subject[field]?.replace(/\s+/g, ' '))
    .join('\t')
    .trimEnd();

export const subjectOf = (key) => {
  const values = key.split('\t');
  const subject = { key };
  FIELDS.forEach((field, column) => (subject[field] = values[column] ?? ''));
  return subject;
};

const DRINKING_UNITS = ['glass', 'can', 'bottle', 'pint', 'shot', 'serving'];
const LARGE_GLASS_GRAMS = 200;

const weightOf = (items) => sumKnown(items.map((item) => item.grams)) ?? 0;

/** The wine in a stew is an ingredient. A whole glass is a drink, also in a recipe, as is all that goes into a cocktail. */
const isIngredient = (item, whole) => {
  if (whole.kind === 'split' && whole.food?.group) return !isInDrinksGroup(whole);
  if (item.food?.category !== 'alcohol') return false;
  const parts = leavesOf(whole.children);
  const isGlassful = (item.quantity >= 1 && DRINKING_UNITS.includes(item.unit)) || item.grams >= LARGE_GLASS_GRAMS;
  return !isGlassful && weightOf(parts.filter(isInDrinksGroup)) < weightOf(parts) / 2;
};

/** Foods that were combined under no name of their own, as "Eggs, toast". */
const isMereList = ({ kind, label, children }) =>
  kind === 'combined' && wordsKey(label) === wordsKey(children.map((part) => part.label).join(' '));

/** `{ key, item, whole }` for each item. Its `place` is `ingredient`, `whole` when its parts are listed too, or none. */
const subjectsOfItems = (items, whole = null) =>
  items.flatMap((item) => {
    if (isMereList(item)) return subjectsOfItems(item.children, whole);
    const place = whole && isIngredient(item, whole) ? 'ingredient' : isParent(item) ? 'whole' : null;
    const key = keyOf({ ...item.food, kind: 'food', label: item.label, foodId: item.foodId, place });
    return [{ key, item, whole }, ...subjectsOfItems(item.children, item)];
  });

const named = (kind, text) => (text ? [{ key: keyOf({ kind, label: text }), text }] : []);

const worded = (kind, text, known = []) => {
  const label = [...new Set(words(text ?? ''))].filter((word) => !known.includes(word)).join(' ');
  return label ? [{ key: keyOf({ kind, label }), text }] : [];
};

export const subjectsOfRecipe = ({ name, items }) => [...named('food', name), ...subjectsOfItems(items)];

export const subjectsOfMeal = ({ items, recipeName, sourceText }) => {
  if (items.length === 0) return named('food', sourceText);
  const foods = subjectsOfItems(items);
  const labels = foods.map(({ item }) => item.label);
  return [
    ...named('food', labels.includes(recipeName) ? null : recipeName),
    ...foods,
    ...worded('typed', sourceText, labels.flatMap(words)),
  ];
};

/** `{ key }` with the `item` or the `text` that it stands for. */
export const subjectsOfDay = ({ meals, activities, moods }) => [
  ...meals.flatMap(subjectsOfMeal),
  ...activities.flatMap(({ type }) => named('activity', type)),
  ...moods.flatMap(({ tagIds }) => tagIds.flatMap((id) => named('tag', id))),
  ...[...activities, ...moods].flatMap(({ note }) => worded('note', note)),
];
