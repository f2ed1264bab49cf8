// Where a line's amounts stand, and the one amount that they come to.
import { WATER, gramsPerUnit } from '../../../foods/portions.js';
import { isMeasure, WEIGHT_UNITS } from '../../../foods/units.js';
import { amountsAt } from '../../../parsing/lattice/amounts.js';
import { isMark } from './tokens.js';

const PACKS = ['can', 'packet', 'pot', 'bottle', 'bar'];
const SPOONS_AND_CUPS = ['cup', 'tbsp', 'tsp'];
const LARGEST_COUNT_AT_END = 30;
const MOST_WORDS_BEFORE_AMOUNT = 4;

const isWeight = (measure) => WEIGHT_UNITS.includes(measure?.unit);
const isPlus = (token) => Boolean(token?.is.plus || token?.own.and);
const isFiller = ({ within, own }) => within.preparation || within.juice || within.zest || own.of || own.the || own.and;

/** The longest amount at a token, as `{ from, to, amount }`. A last size is left for the name too: "double cream". */
const amountAt = (tokens, from) => {
  const found = tokens[from] ? amountsAt(tokens, from) : [];
  // In "1 cup cooked, diced strips" the amount ended at the cup.
  const isUnbroken = ({ pieces }) => !pieces.some(({ is }) => is.cooked || is.uncooked);
  // "100 g sugar" is an ingredient here, and a nutrient only in brackets.
  const isMeant = ({ amount: { nutrients } }) => !nutrients || 'kcal' in nutrients || tokens[from].depth > 0;
  const { to, amount, pieces } = found.filter(isUnbroken).filter(isMeant).at(-1) ?? {};
  if (!amount) return null;
  const last = pieces.findLast(({ is }) => is.unit || !(is.size || is.whole || is.descriptor || is.praise));
  const unit = pieces.findLast(({ is }) => is.unit?.unit === amount.unit)?.is.unit;
  const count = unit && unit.factor !== 1 ? (amount.count ?? 1) * unit.factor : amount.count;
  return {
    from,
    to: amount.nutrients ? to : (last?.to ?? from),
    amount: { ...amount, count, unit: unit?.unit ?? null },
  };
};

const isSized = ({ amount }) => Boolean(amount.unit || amount.measure);

const isUnitAlone = ({ amount }) => amount.count === null && !amount.measure;

/** The amount that opens the line, past such words as "about" and "the juice of". */
const openingAmount = (tokens) => {
  for (const token of tokens) {
    const found = amountAt(tokens, token.place);
    if (found && found.to > found.from && !(token.within.preparation && !isSized(found))) return found;
    if (!found && !isFiller(token) && !isMark(token)) return null;
  }
  return null;
};

/** `{ from, to, amount, opens }` for each amount of a line. After the first, one must start with a digit or be a pack. */
export const amountsIn = (tokens) => {
  const opening = openingAmount(tokens);
  const found = opening ? [{ ...opening, opens: true }] : [];
  let opens = Boolean(opening);
  for (let place = opening?.to ?? 0; place < tokens.length; place++) {
    const token = tokens[place];
    const mayStart = token.type === 'number' || (opens && PACKS.includes(token.own.unit?.unit));
    const next = mayStart ? amountAt(tokens, place) : null;
    // The number of "1 tsp 5 spice" and "flour type 55" is a part of the name.
    const standsApart = isMark(tokens[place - 1]) || tokens[place - 1]?.is.times || tokens[place - 1]?.is.of;
    const isLastCount =
      found.every(isUnitAlone) &&
      token.value > 0 &&
      token.value <= LARGEST_COUNT_AT_END &&
      (!tokens[next?.to] || isMark(tokens[next.to]));
    if (next && (isSized(next) || next.amount.nutrients || standsApart || isLastCount || token.depth > 0)) {
      found.push({ ...next, opens });
      place = next.to - 1;
    } else if (token.depth === 0 && !isMark(token) && !isFiller(token) && !isPlus(token) && !token.own.or) {
      opens &&= Boolean(token.own.range);
    }
  }
  return found;
};

/** Amounts after the name belong to another food once the line says "or" or "plus". */
const ofFirstFood = (found, tokens) => {
  const named = found.findLast(({ opens }) => opens)?.to ?? found[0].to;
  const isTurn = (token) => token.own.or || token.is.plus || token.opens.otherwise || token.own.from;
  const turnsBefore = ({ from }) =>
    tokens.slice(named, from).some((token) => {
      const isInEarlierBrackets =
        token.depth > 0 && tokens.slice(token.place, from).some((one) => isMark(one, 'close'));
      return isTurn(token) && !isInEarlierBrackets && !(token.depth === 0 && isMark(tokens[from - 1], 'open'));
    });
  // So does one that stands deep in a sentence.
  const isInSentence = ({ from }) =>
    from - tokens.findLastIndex((token) => token.place < from && isMark(token)) > MOST_WORDS_BEFORE_AMOUNT + 1 &&
    tokens[from].depth > 0;
  return found.filter((one, place) => place === 0 || one.opens || !(turnsBefore(one) || isInSentence(one)));
};

const millilitresOf = ({ count, unit, measure }) =>
  measure ? measure.quantity * gramsPerUnit(WATER, measure.unit) : (count ?? 1) * gramsPerUnit(WATER, unit);

const withOther = (amount, { from, amount: other, opens }, { tokens, says }) => {
  const before = tokens[from - 1];
  if (opens && isPlus(before) && [amount, other].every(({ unit }) => SPOONS_AND_CUPS.includes(unit))) {
    const count = amount.count + millilitresOf({ ...other, measure: null }) / gramsPerUnit(WATER, amount.unit);
    return { ...amount, count, measure: other.measure };
  }
  if (isUnitAlone({ amount }) && !other.measure) return { ...other, unit: other.unit ?? amount.unit };
  if (amount.measure) {
    const isOnePack = PACKS.includes(other.unit) && !amount.unit && other.count === null;
    if (says.drainedWeight && other.measure) return { ...amount, measure: other.measure };
    if (isOnePack) return { ...amount, unit: other.unit };
    return !isWeight(amount.measure) && isWeight(other.measure) ? { ...amount, measure: other.measure } : amount;
  }
  // "1 cup beans (a 15 oz can)" says where the cupful comes from.
  if (SPOONS_AND_CUPS.includes(amount.unit) && PACKS.includes(other.unit)) return amount;
  if (other.measure) return { ...amount, unit: amount.unit ?? (opens ? other.unit : null), measure: other.measure };
  // "2 onions (about 2 cups)" stays two onions, but juice is known better by the spoon than by the fruit.
  return (says.juice || says.zest) && !amount.unit && SPOONS_AND_CUPS.includes(other.unit) ? other : amount;
};

/** The one amount of a line, in the parser's shape, or null. A weight wins over a cup, a spoon or a count. */
export const amountOfLine = (line, found) => {
  const quantities = found.filter(({ amount }) => !amount.nutrients);
  if (quantities.length === 0) return null;
  const [first, ...others] = ofFirstFood(quantities, line.tokens);
  const amount = others.reduce((sum, other) => withOther(sum, other, line), first.amount);
  const { unit, measure } = amount;
  if (!measure) return amount;
  if (line.says.inAll || SPOONS_AND_CUPS.includes(unit) || isMeasure(unit))
    return { ...amount, count: null, unit: PACKS.includes(unit) ? unit : null };
  // "2 16 oz steaks" weigh that each. For "4 (200 g) eggs", the usual weight of one decides.
  const isSizeOfOne =
    first.amount.measure &&
    first.amount.isEach &&
    line.tokens.slice(first.from, first.to).every(({ depth }) => depth === 0);
  return { ...amount, isEach: Boolean(line.says.each || isSizeOfOne) || PACKS.includes(unit) };
};

/** What the line says that the ingredient holds, such as `{ kcal: 200 }`. */
export const statedNutrients = (found) => Object.assign({}, ...found.map(({ amount }) => amount.nutrients));
