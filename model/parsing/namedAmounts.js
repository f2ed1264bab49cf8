// Amounts whose meaning lies in the food's own words, and so is known only once the food is.
import { listedGrams } from '../foods/portions.js';
import { COUNTED_UNITS } from '../foods/units.js';
import { isPlural, isUnweighed, joinItems, wordsOf } from './compounds.js';

/** "2 lime wedges" and "a whole pizza". */
const unitInWords = (item, food) => {
  const isListed = (unit) => listedGrams(food, unit) !== null;
  const unitOf = (term) => {
    const isInName = item.match?.named.includes(term) || food?.nameEn.endsWith(` ${term.word}`);
    if (term.is.whole) return !isInName && isListed('whole') ? 'whole' : null;
    const unit = term.is.namedUnit;
    // A peanut butter cup is no cupful, but "une grappe de raisin" is a bunch.
    const isMeant = COUNTED_UNITS.includes(unit) ? isListed(unit) : term === item.terms[0];
    return unit && (!isInName || isMeant) ? unit : null;
  };
  return item.terms.map(unitOf).find(Boolean) ?? null;
};

/** A "3 egg omelette" counts its eggs: the first word is another food of the same group, and the last is singular. */
const gramsOfCountedPart = (item, food, context) => {
  const words = wordsOf(item);
  if (food?.group !== 'eggs' || words.length < 2 || !(item.amount.count > 1) || isPlural(item, context)) return null;
  const [name] = context.lexicon.named([words[0].word], { lang: context.lang });
  const part = name && context.lexicon.foodAt(name.position);
  return part && part !== food && part.group === food.group ? item.amount.count * listedGrams(part, 'piece') : null;
};

export const withGrams = (item, grams) => ({
  ...item,
  amount: {
    ...item.amount,
    count: 1,
    isArticle: true,
    unit: null,
    size: null,
    measure: { quantity: grams, unit: 'g' },
  },
});

/** So does an "omelette of 3 eggs". */
const joinCountedParts = (items, { foodOf }) => {
  const result = [];
  for (const item of items) {
    const host = result[result.length - 1];
    const isPart =
      host &&
      isUnweighed(host) &&
      ['of', 'with', 'madeOf'].includes(item.joiner) &&
      item.amount?.count &&
      !item.amount.unit &&
      !item.amount.measure;
    const isOfHost =
      isPart && [host, item].every((one) => foodOf(one)?.group === 'eggs') && item.match.named.length === 1;
    const grams = isOfHost && item.amount.count * listedGrams(foodOf(item), 'piece');
    if (grams) result[result.length - 1] = withGrams(joinItems([host, item], host.match), grams);
    else result.push(item);
  }
  return result;
};

export const readNamedAmounts = (items, context) =>
  joinCountedParts(items, context).map((item) => {
    if (!item.amount || item.amount.unit) return item;
    const food = context.foodOf(item);
    const unit = unitInWords(item, food);
    if (unit) return { ...item, amount: { ...item.amount, unit } };
    const grams = !item.amount.measure && gramsOfCountedPart(item, food, context);
    return grams ? withGrams(item, grams) : item;
  });
