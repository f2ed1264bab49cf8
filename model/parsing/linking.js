// Links one label to a food: for server replies, and for the choices that Relink offers.
import { wordsKey } from '../foods/text.js';
import { readMeal } from './learned.js';

const LONGEST_LABEL = 200;

/** Labels that differ only in case, accents, spacing or punctuation share a key. */
export const linkKey = wordsKey;

/** The food that the person chose for this label before, if it still exists. */
export const rememberedFood = (label, { foods, links }) => {
  const foodId = links?.get(linkKey(label));
  return foodId ? foods.byId(foodId) : null;
};

const readLabel = (label, options) => {
  const reading = readMeal(label.slice(0, LONGEST_LABEL), options);
  const all = reading.items.flatMap((item) => [item, ...item.contents]);
  return { ...reading, count: all.length, linked: all.filter(({ span }) => span.food) };
};

export const linkLabel = (label, { foods, lang, links }) => {
  const { count, linked, doubtOf } = readLabel(label, { foods, lang, links });
  if (linked.length === 0) return { food: null, unsure: false };
  return { food: linked[0].span.food, unsure: count > 1 || doubtOf(linked[0]).isUnsure };
};

/** The foods that a label may mean, best first: its link, the rivals of that reading, then what Search finds. */
export const candidateFoods = (label, { foods, lang, limit = 8 }) => {
  const { context, linked, doubtOf } = readLabel(label, { foods, lang });
  const found = new Map();
  const add = (food) => found.has(food.id) || found.set(food.id, food);
  [...linked.map(({ span }) => span.food), ...linked.flatMap((item) => doubtOf(item).rivals)].forEach(add);
  const isKin = ({ id, group }) => !foods.catalogue.byId(id) || group === linked[0]?.span.food.group;
  for (const query of [label, ...linked.flatMap(({ span }) => span.core?.used.map(({ text }) => text) ?? [])]) {
    if (found.size >= limit) break;
    const results = foods.search(query, { lang: context.lang, limit: 3 * limit }).map(({ food }) => food);
    // Another milk is a likelier correction of "milk" than milk chocolate.
    results.sort((a, b) => isKin(b) - isKin(a)).forEach(add);
  }
  return [...found.values()].slice(0, limit);
};
