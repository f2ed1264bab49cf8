import { linkKey } from '../parsing/linking.js';
import { roleOf } from './items.js';
import { NOT_A_FOOD } from './text/ignoredWords.js';
import { keyedPhrases } from './text/phraseKeys.js';
import { allItems, isParent } from './tree.js';

// What a saved meal teaches: links from words to foods, and amounts. A RememberedAmount is either a food's usual
// `amount` in a `role`, with the `latest` one that was saved, or the answer to a doubt about an amount as `typed`.

export const linksTaught = (draft, now) => {
  const chosen = allItems(draft.items).filter((item) => item.linkChosen && linkKey(item.label));
  return [
    ...(draft.notFoods ?? []).map((words) => ({ words, foodId: NOT_A_FOOD, foodName: '' })),
    ...chosen.map((item) => ({ words: linkKey(item.label), foodId: item.foodId, foodName: item.food.name })),
  ].map((link) => ({ ...link, updatedAt: now.toISOString() }));
};

const usualId = (foodId, role) => `${foodId} ${role}`;

const answerId = (foodId, { quantity, unit }) => `${foodId} ${quantity} ${unit}`;

const portionOf = ({ quantity, unit, grams }) => ({ quantity, unit, grams });

const isWeighed = ({ quantity, unit, grams }) => quantity > 0 && unit != null && grams > 0;

const isStated = (item) =>
  item.foodId != null && !isParent(item) && !item.amountAssumed && !item.amountUnsure && isWeighed(item);

const rowAbout = ({ foodId, food }, now) => ({ foodId, foodName: food.name, updatedAt: now.toISOString() });

/** Only top-level items with a role count, which leaves out the parts of recipes and splits, and reused meals. */
export const usualAmountsTaught = (items, { amounts, now }) => {
  const taught = new Map();
  for (const item of items.filter((one) => one.role && isStated(one))) {
    const id = usualId(item.foodId, item.role);
    const known = taught.get(id) ?? amounts.get(id);
    const amount = known?.latest?.grams === item.grams ? portionOf(item) : (known?.amount ?? null);
    taught.set(id, { ...rowAbout(item, now), id, role: item.role, amount, latest: portionOf(item) });
  }
  return [...taught.values()];
};

export const answersTaught = (items, phrases, { now }) =>
  keyedPhrases(phrases)
    .filter((phrase) => phrase.amountUnsure && isWeighed(phrase))
    .flatMap((phrase) => {
      const item = allItems(items).find((one) => one.phraseKey === phrase.key && one.foodId === phrase.food?.id);
      if (!item || !isStated(item)) return [];
      const id = answerId(item.foodId, phrase);
      return { ...rowAbout(item, now), id, typed: portionOf(phrase), amount: portionOf(item) };
    });

/** The fields of an item in the amount that the person usually has; null if they have none. */
export const usualAmount = (food, role, { amounts }) => {
  const amount = amounts?.get(usualId(food.id, role))?.amount;
  return amount ? { ...amount, amountAssumed: true, amountUsual: true } : null;
};

export const withRememberedAmount = (phrase, context) => {
  const { food, parts, nutrients } = phrase;
  if (!food || parts.length > 0 || Object.keys(nutrients).length > 0) return phrase;
  if (phrase.amountAssumed) return { ...phrase, ...usualAmount(food, roleOf(phrase), context) };
  const answer = phrase.amountUnsure && context.amounts?.get(answerId(food.id, phrase))?.amount;
  if (!answer) return phrase;
  // Where the answer differs from what was typed, the row says so.
  const differs = answer.grams !== phrase.grams;
  return { ...phrase, ...answer, amountUnsure: false, amountAssumed: differs, amountUsual: differs };
};
