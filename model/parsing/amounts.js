// Gathers numbers, units and sizes into terms of the kind 'amount':
//   {count, isArticle, unit, size, measure: {quantity, unit}, isEach, isAfterFood, softs}
// "2 x 330 ml cans" has count 2, unit can and a measure of 330 ml for each.
import { GRAMS_PER_WEIGHT_UNIT, isMeasure } from '../foods/units.js';
import { readAddedFraction, readDecimals, readNumber } from './numbers.js';

const LONGEST_AMOUNT = 12;
const UNITS_WITHOUT_THOUSANDS = ['kg', 'l', 'lb'];
const PACKAGES = ['can', 'bottle', 'glass', 'pot', 'packet', 'bar', 'mug'];

/** "l", "el" and "g" are units only after a number. */
const isShort = (term) => term.text.length <= 2;

const startsAmount = (terms, index) => {
  const term = terms[index];
  // "Zero" names drinks, so it counts only where no food stands beside it.
  if (term.is.number === 0 && !term.isDigits) return index === 0 && !terms[1]?.facts;
  return term.is.point
    ? readDecimals(terms, index) !== null
    : term.kind === 'grammar' && !(term.is.unit && isShort(term));
};

/** "12 oz", "half a litre", "2 heaped grams": the measure unit that a number is followed by. */
const measureAfter = (terms, end) => {
  let index = end;
  while (terms[index]?.is.of || terms[index]?.is.one) index += 1;
  const unit = terms[index]?.is.unit;
  if (!unit || !isMeasure(unit.unit) || (index > end && terms[index].text === 'l' && !terms[index - 1].is.one))
    return null;
  return { ...unit, end: index + 1 };
};

const takeMeasure = (amount, terms, index, number, { unit, factor, end }) => {
  const isGrouped = number.end === index + 1 && !UNITS_WITHOUT_THOUSANDS.includes(unit);
  const added = number.value === 1 && !terms[end + 2]?.facts && readAddedFraction(terms, end);
  const quantity = (((isGrouped && terms[index].asThousands) || number.value) + (added ? added.value : 0)) * factor;
  if (amount.measure) {
    if (amount.measure.unit !== 'lb' || unit !== 'oz') return -1;
    amount.measure.quantity += (quantity * GRAMS_PER_WEIGHT_UNIT.oz) / GRAMS_PER_WEIGHT_UNIT.lb;
  } else {
    amount.measure = { quantity, unit };
    amount.isEach ||= amount.unit === null || PACKAGES.includes(amount.unit);
  }
  return added ? added.end : end;
};

const takeNumber = (amount, terms, index, number) => {
  const measure = measureAfter(terms, number.end);
  if (measure) return takeMeasure(amount, terms, index, number, measure);
  if (terms[number.end]?.is.otherUnit || amount.measure) return -1;
  // In "a plate of 2 eggs" it is the eggs that are counted.
  const countsContents = amount.unit && (amount.count ?? 1) === 1 && terms[index - 1].is.of && !number.isArticle;
  if (countsContents) Object.assign(amount, { count: null, unit: null, unitTerm: null, size: null });
  if (amount.count === null) {
    if (amount.unit) return -1;
    amount.count = (number.end === index + 1 && terms[index].asThousands) || number.value;
    amount.isArticle = Boolean(number.isArticle);
    return number.end;
  }
  // Numbers multiply in "half a", "2 x 2" and "a generous half", but "eggs 2 3 toasts" holds two amounts.
  const multiplies = amount.count < 1 || amount.isArticle || terms[index - 1].is.times;
  if (!multiplies || amount.unit) return -1;
  amount.count *= number.value;
  amount.isArticle &&= Boolean(number.isArticle);
  return number.end;
};

const takeUnit = (amount, terms, index) => {
  const { unit, factor } = terms[index].is.unit;
  if (
    isShort(terms[index]) &&
    (amount.count === null || terms[index - 1].is.of || (amount.isArticle && terms[index].is.the))
  )
    return -1;
  if (isMeasure(unit)) {
    if (amount.measure || amount.unit) return -1;
    return takeMeasure(amount, terms, index, { value: 1, end: index }, { unit, factor, end: index + 1 });
  }
  // After a weight, a unit only names the container; but the "sticks" of "a packet of sticks" are the food.
  if (amount.unit && (amount.unit !== 'serving' || terms[index - 1].is.of)) return -1;
  amount.unit = unit;
  amount.unitTerm = terms[index];
  const added = readAddedFraction(terms, index + 1);
  if (!added || (terms[added.end]?.facts && !terms[added.end].facts.isFood) || terms[added.end]?.is.one)
    return index + 1;
  amount.count = (amount.count ?? 1) + added.value;
  amount.isArticle = false;
  return added.end;
};

/** Takes the part of an amount at this term. Gives the index after it, or -1 if it does not belong. */
const takePart = (amount, terms, index) => {
  const { is } = terms[index];
  const number = is.number === 0 && !terms[index].isDigits && index > 0 ? null : readNumber(terms, index);
  if (number) return takeNumber(amount, terms, index, number);
  // "Thick slice" is both a size and a unit.
  const end = is.unit ? takeUnit(amount, terms, index) : index + 1;
  if (is.size && end > 0) amount.size = amount.size === null || amount.size === 'medium' ? is.size : amount.size;
  if (is.times) amount.isEach = true;
  return is.unit || is.size || is.times ? end : -1;
};

/** Describing words may stand inside an amount, and so may any word but a food before "piece of". */
const isPassedOver = (terms, index) => {
  const { kind, text, facts } = terms[index];
  if (kind === 'word') return !facts.isFood && Boolean(terms[index + 1]?.is.unit && terms[index + 2]?.is.of);
  return kind === 'soft' || kind === 'link' || text === '(';
};

const readAmount = (terms, start) => {
  const amount = { kind: 'amount', is: {}, start: terms[start].start, softs: [], isEach: false };
  Object.assign(amount, { count: null, isArticle: false, unit: null, size: null, measure: null });
  let end = start;
  for (let index = start; index < Math.min(terms.length, start + LONGEST_AMOUNT);) {
    const next = takePart(amount, terms, index);
    if (next > 0) {
      amount.softs.push(
        ...terms
          .slice(end, index)
          .filter(({ facts }) => facts)
          .map((term) => ({ ...term, kind: 'soft' })),
      );
      end = index = next;
      // "Toast x2" is complete, whatever follows.
      if (terms[start].is.times && amount.count !== null && !terms[end]?.is.unit) break;
    } else if (index > start && isPassedOver(terms, index)) index += 1;
    else break;
  }
  if (end === start || (end === start + 1 && terms[start].is.times)) return null;
  amount.end = terms[end - 1].end;
  amount.isAfterFood = Boolean(terms[start].is.times) || (terms[start - 1]?.text === '(' && terms[end]?.text === ')');
  return { amount, end };
};

/** Numbers that measure no food: "300 kcal", "at 8 am", "a las 3". */
const endOfOtherNumber = (terms, index) => {
  const number = readNumber(terms, index);
  if (number && terms[number.end]?.is.otherUnit) return number.end + 1;
  const isClockTime =
    terms[index - 1]?.is.clock && terms[index].isDigits && !terms[number.end]?.facts && !terms[number.end]?.is.unit;
  return isClockTime ? number.end : -1;
};

export const readAmounts = (terms) => {
  const read = [];
  for (let index = 0; index < terms.length;) {
    const otherEnd = terms[index].kind === 'grammar' ? endOfOtherNumber(terms, index) : -1;
    const found = otherEnd < 0 && startsAmount(terms, index) ? readAmount(terms, index) : null;
    if (found) {
      // The dot of "2 oz. cheese" ends no sentence, unlike that of "rice 100 g. Chicken".
      const isAbbreviated = terms[found.end]?.text === '.' && terms[found.end - 1].is.unit && !terms[index - 1]?.facts;
      read.push(found.amount);
      index = found.end + (isAbbreviated && terms[found.end - 1].text.length <= 5 ? 1 : 0);
    } else if (otherEnd > 0) {
      read.push({ ...terms[index], kind: 'chatter', is: {} });
      index = otherEnd;
    } else {
      // Grammar that is no amount after all, like the "l'" of "l'eau", parts nothing.
      read.push(terms[index].kind === 'grammar' ? { ...terms[index], kind: 'link' } : terms[index]);
      index += 1;
    }
  }
  return read;
};
