// Spans of numbers, units and sizes. An amount is {count, isArticle, unit, size, measure: {quantity, unit}, isEach,
// nutrients}: "2 x 330 ml cans" has count 2, unit can and a measure of 330 ml for each.
import { kcalOfKj } from '../../basics/energy.js';
import { WATER, gramsPerUnit } from '../../foods/portions.js';
import { isMeasure } from '../../foods/units.js';
import { readAddedFraction, readNumber } from './numbers.js';

const MOST_PIECES = 14;
const UNITS_WITHOUT_THOUSANDS = ['kg', 'l', 'lb'];
const AMOUNT_KINDS = ['number', 'multiplier', 'fraction', 'one', 'unit', 'size', 'times', 'point', 'whole', 'nutrient'];
const SMALLER_UNITS = { lb: ['oz'], kg: ['g'], l: ['ml', 'cl'], pint: ['floz', 'oz'] };
const CONTAINERS = ['plate', 'bowl', 'serving', 'packet', 'pot'];

const NO_AMOUNT = {
  ...{ count: null, isArticle: false, unit: null, size: null },
  ...{ measure: null, isEach: false, nutrients: null },
};

const isOfAmount = ({ is }) => AMOUNT_KINDS.some((kind) => is[kind] !== undefined);

/** A piece is a number in digits, a mark or a listing. */
const pieceAt = (tokens, from) => {
  const token = tokens[from];
  if (token.type === 'number') return { ...token, is: { number: token.value }, isDigits: true, to: from + 1 };
  if (token.type === 'mark') return { is: { [token.text]: true, per: token.sign === '/' }, to: from + 1 };
  // The "mille" of "mille-feuille" counts nothing, and the "g" of "g&t" weighs nothing.
  const opensWord =
    token.is.multiplier &&
    tokens[from + 1]?.isHyphenated &&
    (tokens[from + 1].is.unit || !tokens[from + 1].listings.length);
  const isInitial = token.text.length === 1 && tokens[from + 1]?.text === '&' && /^[a-z]$/.test(tokens[from + 2]?.text);
  const listing =
    token.glue === 'compound' || opensWord || isInitial ? null : (token.listings.find(isOfAmount) ?? token.listings[0]);
  // "L", "el" and "g" are units only after a number.
  return { is: {}, to: from + 1, ...listing, isShort: token.text.length <= 2 && listing?.to === from + 1 };
};

/** The measure unit that follows a number, as in "12 oz" and "half a litre". */
const measureAfter = (pieces, end) => {
  let at = end;
  while (pieces[at]?.is.of || pieces[at]?.is.one) at += 1;
  const unit = pieces[at]?.is.unit;
  const isArticle = at > end && pieces[at]?.is.the;
  return unit && isMeasure(unit.unit) && !isArticle ? { ...unit, end: at + 1 } : null;
};

// Each `take` gives the amount with one more part of it and the place after that part, or null.

/** "1 lb 8 oz" and "100 g + 30 g" add up. */
const withMeasure = (amount, measure, isAdded) => {
  const before = amount.measure ?? (amount.unit === 'pint' ? { quantity: amount.count ?? 1, unit: 'pint' } : null);
  const addsUp = before && (SMALLER_UNITS[before.unit]?.includes(measure.unit) || (isAdded && amount.measure));
  if (!addsUp) return amount.measure ? null : { ...amount, measure, isEach: amount.isEach || amount.unit === null };
  const gramsOf = ({ quantity, unit }) => quantity * gramsPerUnit(WATER, unit);
  const unit = amount.measure ? before.unit : 'ml';
  const sum = { quantity: (gramsOf(before) + gramsOf(measure)) / gramsPerUnit(WATER, unit), unit };
  return { ...(amount.measure ? amount : NO_AMOUNT), measure: sum };
};

const takeMeasure = (amount, pieces, at, number, { unit, factor, end }) => {
  const isGrouped = number.end === at + 1 && !UNITS_WITHOUT_THOUSANDS.includes(unit);
  const isAdded = Boolean(pieces[at - 1]?.is.plus);
  const earlier = isAdded && !amount.measure && !amount.unit ? amount.count : 0;
  const quantity = (((isGrouped && pieces[at].asThousands) || number.value) + earlier) * factor;
  const next = withMeasure(earlier ? NO_AMOUNT : amount, { quantity, unit }, isAdded);
  return next && [next, end];
};

const takeNumber = (amount, pieces, at, number) => {
  const measure = measureAfter(pieces, number.end);
  if (measure) return takeMeasure(amount, pieces, at, number, measure);
  const value = (number.end === at + 1 && pieces[at].asThousands) || number.value;
  const isTimes = Boolean(pieces[at - 1]?.is.times);
  if (pieces[at - 1]?.is.plus || ((amount.measure || amount.unit) && !isTimes)) return null;
  // Numbers multiply in "half a", "2 x 2" and "a half", but "eggs 2 3 toasts" holds two amounts.
  if (amount.count !== null && !(amount.count < 1 || amount.isArticle || isTimes)) return null;
  const isArticle = Boolean(number.isArticle) && (amount.count === null || amount.isArticle);
  return [{ ...amount, count: (amount.count ?? 1) * value, isArticle }, number.end];
};

const takeUnit = (amount, pieces, at) => {
  const { is, isShort } = pieces[at];
  const { unit, factor } = is.unit;
  if (isShort && (amount.count === null || pieces[at - 1].is.of || (amount.isArticle && is.the))) return null;
  if (isMeasure(unit))
    return amount.measure || amount.unit ? null : [{ ...amount, measure: { quantity: factor, unit } }, at + 1];
  // The "sticks" of "a packet of sticks" are the food.
  if (amount.unit && !['serving', 'whole'].includes(amount.unit)) return null;
  // "Thick slice" is both a size and a unit, and "a whole packet" is the one that is sold.
  return [{ ...amount, unit, size: is.size ?? amount.size }, at + 1];
};

/** The "and a half" of "a cup and a half". */
const takeAddedFraction = (amount, pieces, at) => {
  const added = pieces[at - 1]?.is.unit && readAddedFraction(pieces, at);
  if (!added) return null;
  const { measure, count } = amount;
  const next = measure
    ? { measure: { ...measure, quantity: measure.quantity + added.value * pieces[at - 1].is.unit.factor } }
    : { count: (count ?? 1) + added.value, isArticle: false };
  return [{ ...amount, ...next }, added.end];
};

const takePart = (amount, pieces, at) => {
  const { is, isDigits } = pieces[at];
  const number = is.number === 0 && !isDigits && at > 0 ? null : readNumber(pieces, at);
  if (number) return takeNumber(amount, pieces, at, number);
  if (is.unit) return takeUnit(amount, pieces, at);
  if (is.size) return [{ ...amount, size: amount.size && amount.size !== 'medium' ? amount.size : is.size }, at + 1];
  if (is.times) return [{ ...amount, isEach: true }, at + 1];
  if (is.whole) return amount.unit ? null : [{ ...amount, unit: 'whole' }, at + 1];
  return takeAddedFraction(amount, pieces, at);
};

const isPassedOver = ({ is }) => is.of || is.open || is.close || is.dot || is.plus || is.descriptor || is.praise;

/** Every amount that the pieces start with, so that "1 strip steak" can be one strip of steak, or one strip steak. */
const amountsOf = (pieces) => {
  const found = [];
  let amount = NO_AMOUNT;
  for (let at = 0; at < pieces.length;) {
    const taken = takePart(amount, pieces, at);
    if (!taken && (at === 0 || !isPassedOver(pieces[at]))) break;
    [amount, at] = taken ?? [amount, at + 1];
    if (taken && (amount.count !== null || amount.unit || amount.size || amount.measure)) found.push([amount, at]);
  }
  return found;
};

/** "800 kcal", "20 g of protein", "protein: 20 g" and "60 kcal per 100 g". */
const nutrientOf = (pieces) => {
  const named = pieces[0].is.nutrient;
  const number = readNumber(pieces, named ? (pieces[1]?.is.colon ? 2 : 1) : 0);
  if (!number || number.isArticle) return [];
  const hasGrams = pieces[number.end]?.is.unit?.unit === 'g';
  const afterUnit = number.end + Number(hasGrams);
  const at = afterUnit + Number(Boolean(pieces[afterUnit]?.is.of));
  const nutrient = named ?? pieces[at]?.is.nutrient;
  if (!nutrient || hasGrams === ['kcal', 'kj'].includes(nutrient)) return [];
  const value = (!hasGrams && pieces[number.end - 1].asThousands) || number.value;
  const nutrients = nutrient === 'kj' ? { kcal: Math.round(kcalOfKj(value)) } : { [nutrient]: value };
  const end = named ? afterUnit : at + 1;
  const per100 = pieces[end]?.is.per && pieces[end + 1]?.is.number === 100 && measureAfter(pieces, end + 2);
  if (per100) return [[{ ...NO_AMOUNT, nutrients, isPer100: true }, per100.end]];
  const isEach = Boolean(pieces[end]?.is.times) && !pieces[end + 1]?.isDigits;
  return [[{ ...NO_AMOUNT, nutrients, isEach }, end + Number(isEach)]];
};

/** `{ to, amount, pieces }` for each amount that starts at this token. */
export const amountsAt = (tokens, from) => {
  const { type, listings } = tokens[from];
  if (type !== 'number' && !listings.some(isOfAmount)) return [];
  const pieces = [];
  for (let at = from; at < tokens.length && pieces.length < MOST_PIECES; at = pieces[pieces.length - 1].to) {
    const piece = pieceAt(tokens, at);
    if (Object.keys(piece.is).length === 0) break;
    pieces.push(piece);
  }
  if (pieces.length === 0) return [];
  return [...amountsOf(pieces), ...nutrientOf(pieces)].map(([amount, end]) => ({
    to: pieces[end - 1].to,
    amount,
    pieces: pieces.slice(0, end),
  }));
};

export const isBareArticle = (amount) => amount.isArticle && !amount.unit && !amount.size && !amount.measure;

/** Whether it says how much was eaten, and not only what that held. */
export const hasQuantity = (amount) =>
  Boolean(amount) && (amount.count !== null || Boolean(amount.unit || amount.size || amount.measure));

/** Whether two amounts can be of one food: "2 eggs (120 g)", but not "2 eggs 3". */
export const canMerge = (first, second) =>
  !first ||
  !(
    (first.measure && second.measure) ||
    (first.unit && second.unit && !second.measure) ||
    (first.count !== null && second.count !== null && !first.isArticle && !second.isArticle && !second.measure) ||
    (first.measure && second.count !== null && !second.isEach && !second.unit && !second.isArticle)
  );

export const mergeAmounts = (first, second) => {
  if (!first) return second;
  // An amount in brackets may say the first again in other units.
  if (!canMerge(first, second)) return first;
  // In "a plate of 2 eggs" it is the eggs that are counted.
  if (CONTAINERS.includes(first.unit) && !(first.count > 1) && second.count > 1 && !second.isEach) return second;
  const counted = first.count === null || (first.isArticle && second.count !== null) ? second : first;
  const isTimes = ({ isEach, count, measure, nutrients }) => isEach && !nutrients && (count !== null || !measure);
  const times = second.isEach ? (first.count ?? 1) : 1;
  const stated = Object.entries(second.nutrients ?? {}).map(([nutrient, value]) => [nutrient, value * times]);
  return {
    count: counted.count,
    isArticle: counted.isArticle,
    unit: first.unit ?? second.unit,
    size: first.size ?? second.size,
    measure: first.measure ?? second.measure,
    isEach: isTimes(first) || isTimes(second),
    isPer100: first.isPer100 || second.isPer100,
    nutrients: first.nutrients || second.nutrients ? { ...first.nutrients, ...Object.fromEntries(stated) } : null,
  };
};
