// Links one label to a food: for server replies, and for the choices that Relink offers.
import { wordsKey } from '../foods/text.js';
import { isUnsure, readText } from './reading.js';

const LONGEST_LABEL = 200;

/** Labels that differ only in case, accents, spacing or punctuation share a key. */
export const linkKey = wordsKey;

/** The food that the person chose for this label before, if it still exists. */
export const rememberedFood = (label, { foods, links }) => {
  const foodId = links?.get(linkKey(label));
  return foodId ? foods.byId(foodId) : null;
};

const linkedItems = (label, options) => {
  const { items, context } = readText(label.slice(0, LONGEST_LABEL), options);
  return { context, count: items.length, linked: items.filter(({ match }) => match) };
};

export const linkLabel = (label, { foods, lang, links }) => {
  const remembered = rememberedFood(label, { foods, links });
  if (remembered) return { food: remembered, unsure: false };
  const { context, count, linked } = linkedItems(label, { foods, lang });
  if (linked.length === 0) return { food: null, unsure: false };
  return { food: context.foodOf(linked[0]), unsure: count > 1 || isUnsure(linked[0]) };
};

/** The foods that a label may mean, best first. */
export const candidateFoods = (label, { foods, lang, limit = 8 }) => {
  const { context, linked } = linkedItems(label, { foods, lang });
  const queries = [label, ...linked.flatMap(({ match }) => match.named.map(({ word }) => word))];
  const found = new Set(linked.map(context.foodOf));
  for (const query of queries) {
    if (found.size >= limit) break;
    foods.search(query, { lang: context.lang, limit }).forEach(({ food }) => found.add(food));
  }
  return [...found].slice(0, limit);
};
