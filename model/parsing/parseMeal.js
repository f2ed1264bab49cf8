import { findAdditions } from './additions.js';
import { isPlural } from './compounds.js';
import { isBareArticle } from './items.js';
import { linkKey, rememberedFood } from './linking.js';
import { isUnsure, readText } from './reading.js';
import { isFoodTerm } from './terms.js';
import { assume, portionOf, weigh } from './weights.js';
import { readWhen } from './when.js';

export const MAX_MEAL_TEXT = 2000;

const typedText = (text, start, end) => {
  const label = text.slice(start, end).replace(/\s+/g, ' ');
  return label.includes('(') && !label.includes(')') ? `${label})` : label;
};

/** Words that stood inside the amount ("a hot cup of tea") are no part of the label. */
const labelOf = ({ terms, amount }, { text }) => {
  const isOutside = (term) => !amount || term.start < amount.start || term.start >= amount.end;
  const own = terms.filter((term) => isFoodTerm(term) && isOutside(term));
  const shown = own.length > 0 ? own : terms;
  return typedText(text, shown[0].start, shown[shown.length - 1].end);
};

const amountKey = (amount) =>
  amount ? [amount.count, amount.size, amount.unit, amount.measure?.quantity, amount.measure?.unit] : [];

const keyOf = (label, amount, without) =>
  [...amountKey(amount), linkKey(label), ...without.map((left) => `-${linkKey(left)}`)]
    .filter((part) => part !== null && part !== undefined)
    .join(' ');

const saysCooked = ({ terms }) => terms.some(({ is }) => is.cooked);

const draftEntry = (item, context, { links, raw }) => {
  const label = labelOf(item, context);
  const remembered = rememberedFood(label, { foods: context.foods, links });
  const found = context.foodOf(item);
  const asRaw =
    raw && item.amount?.measure && found?.rawId && !saysCooked(item) ? context.foods.byId(found.rawId) : null;
  const food = remembered ?? asRaw ?? found;
  const isSeveral = isPlural(item, context);
  const stated = item.amount && weigh(food, item.amount, isSeveral);
  const portion = stated ?? assume(food, isSeveral);
  return {
    item,
    label,
    food,
    ...portion,
    // "With a tomato sauce" states no more than "with tomato sauce".
    isStated: stated !== null && !(isBareArticle(item.amount) && stated.unit === 'serving'),
    joiner: item.joiner,
    linkUnsure: !remembered && isUnsure(item),
  };
};

const toPhrase = (entry, addition, context) => {
  const { item, label, food, linkUnsure } = entry;
  const { quantity, unit, grams } = addition ? portionOf(food, addition.quantity, addition.unit) : entry;
  const without = item.denied.map((denied) => labelOf(denied, context));
  const amountAssumed = (!entry.isStated || Boolean(item.isShare)) && quantity !== null;
  return {
    key: keyOf(label, item.amount, without),
    label,
    food,
    quantity,
    unit,
    grams,
    amountAssumed,
    linkUnsure,
    without,
  };
};

/** An amount of nothing ("2 slices") stays in sight as an unlinked item. */
const loneItem = (amount) => ({ terms: [{ ...amount, text: '' }], match: null, amount, joiner: 'break', denied: [] });

/**
 * Reads a meal as people type it. `links` maps linkKey(label) to the id of a food that the person chose before, and
 * `raw` takes weighed staples as uncooked. docs/parsing.md describes the result.
 */
export const parseMeal = (text, { foods, lang, links, raw = false }) => {
  if (text.length > MAX_MEAL_TEXT) throw new RangeError(`A meal's text holds at most ${MAX_MEAL_TEXT} characters.`);
  const { context, terms, items, loneAmount } = readText(text, { foods, lang });
  const allItems = loneAmount && (items.length === 0 || !context.isSentence) ? [...items, loneItem(loneAmount)] : items;
  const entries = allItems.map((item) => draftEntry(item, context, { links, raw }));
  const additions = findAdditions(entries);
  return { phrases: entries.map((entry, index) => toPhrase(entry, additions[index], context)), ...readWhen(terms) };
};
