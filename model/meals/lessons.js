import { tidy } from '../nutrition/totals.js';
import { linkKey } from '../parsing/linking.js';
import { withAmountOnly } from './amounts.js';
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

const portionTimes = ({ quantity, unit, grams }, factor) => ({
  quantity: tidy(quantity * factor),
  unit,
  grams: tidy(grams * factor),
});

/**
 * Only top-level items with a role count, which leaves out the parts of recipes and splits, and reused meals. What is
 * added is learnt for one slice or cup.
 */
export const usualAmountsTaught = (items, phrases, { amounts, now }) => {
  const timesOf = new Map(keyedPhrases(phrases).map(({ key, times }) => [key, times]));
  const taught = new Map();
  for (const item of items.filter((one) => one.role && isStated(one))) {
    const id = usualId(item.foodId, item.role);
    const known = taught.get(id) ?? amounts.get(id);
    const latest = portionTimes(item, 1 / (timesOf.get(item.phraseKey) ?? 1));
    const amount = known?.latest?.grams === latest.grams ? latest : (known?.amount ?? null);
    if (isWeighed(latest)) taught.set(id, { ...rowAbout(item, now), id, role: item.role, amount, latest });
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
const usualAmount = (foodId, role, { amounts }, times = 1) => {
  const amount = amounts?.get(usualId(foodId, role))?.amount;
  return amount ? { ...portionTimes(amount, times), amountAssumed: true, amountUsual: true } : null;
};

/** For an item whose food was just picked. */
export const withUsualAmount = (item, context) => {
  const usual = item.amountAssumed && usualAmount(item.foodId, item.role, context);
  return usual ? withAmountOnly(item, usual) : item;
};

export const withRememberedAmount = (phrase, context) => {
  const { food, parts, nutrients } = phrase;
  if (!food || parts.length > 0 || Object.keys(nutrients).length > 0) return phrase;
  if (phrase.amountAssumed) return { ...phrase, ...usualAmount(food.id, roleOf(phrase), context, phrase.times) };
  const answer = phrase.amountUnsure && context.amounts?.get(answerId(food.id, phrase))?.amount;
  if (!answer) return phrase;
  // Where the answer differs from what was typed, the row says so.
  const differs = answer.grams !== phrase.grams;
  return { ...phrase, ...answer, amountUnsure: false, amountAssumed: differs, amountUsual: differs };
};
