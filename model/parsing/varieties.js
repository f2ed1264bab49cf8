// "Mango salsa" and "fideos de calabacín" are one food each, though both of their words are foods too.
import { follows, isPlural, joinBackwards, joinItems, linkTo, wordsOf } from './compounds.js';
import { LANGUAGES } from './languages/index.js';
import { NAMING_FOOD, VARIETY_RULES } from './varietyRules.js';

const DIPS = /^(Salsa|Guacamole|Pico de gallo|Hummus)$| dip$/;

/** A plural in -s marks a list: "olives hummus". After "de", and as the -en of "bieten hummus", it is usual in names. */
const mayName = (item, context) =>
  item.match &&
  (LANGUAGES[context.lang].headFirst || !isPlural(item, context) || !wordsOf(item).pop().text.endsWith('s'));

const ruleFor = (sort, naming, context) => {
  if (!sort.match || !mayName(naming, context)) return null;
  const [{ nameEn }, food] = [sort, naming].map(context.foodOf);
  return VARIETY_RULES.find(({ sorts, by }) => sorts.includes(nameEn) && by(food));
};

const matchOf = ({ becomes }, sort, naming, context) => {
  if (typeof becomes === 'string') return linkTo(becomes, sort.match, context);
  return { ...(becomes === NAMING_FOOD ? naming : sort).match, isComplete: false };
};

/** The item joined with those before it that make one variety with it, and how many those are; or null. */
const joinVariety = (before, item, next, context) => {
  const { headFirst } = LANGUAGES[context.lang];
  const previous = before[before.length - 1];
  const isTiedByOf = headFirst && item.joiner === 'of' && !item.amount;
  if (!previous || !(isTiedByOf || follows(item))) return null;
  const [sort, naming] = headFirst ? [previous, item] : [item, previous];
  const rule = ruleFor(sort, naming, context);
  if (!rule) return null;

  let start = before.length - 1;
  const isInRow = () => start > 0 && follows(before[start]);
  while (!headFirst && rule.bySeveral && isInRow() && ruleFor(sort, before[start - 1], context) === rule) start -= 1;
  if (!rule.inLists && !isTiedByOf && (isInRow() || (next && follows(next)))) return null;
  const whole = joinItems([...before.slice(start), item], matchOf(rule, sort, naming, context));
  return { whole, count: before.length - start };
};

/** English "chips" are fries, except with a dip. */
const asDipped = (item, next, context) => {
  const isChips = item.match && wordsOf(item).length === 1 && context.foodOf(item).nameEn === 'Thick-cut fries';
  const isDipped = isChips && context.lang === 'en' && next?.match && ['and', 'with', null].includes(next.joiner);
  return isDipped && DIPS.test(context.foodOf(next).nameEn)
    ? { ...item, match: linkTo('Tortilla chips', item.match, context) }
    : item;
};

export const joinVarieties = (items, context) =>
  joinBackwards(
    items.map((item, index) => asDipped(item, items[index + 1], context)),
    (before, item, next) => joinVariety(before, item, next, context),
  );
