import { defaultPortion, gramsPerUnit, isLiquid, plausibleRange } from '../foods/portions.js';
import { isMeasure } from '../foods/units.js';
import { tidy } from '../nutrition/totals.js';
import { gramsOf, scaleItem, STATED_AMOUNT, withAmountOnly } from './amounts.js';
import { isParent } from './tree.js';

const MOST_RIVAL_AMOUNTS = 2;
/** How many times more, or less, than the usual portion a rival may be. */
const FARTHEST_FROM_USUAL = 4;
const SLIPPED_POINTS = [10, 100, 0.1, 0.01];

/** The leaves that are summed, each also in doubt where its parent is. */
export const leavesWithDoubt = (items, parent = {}) =>
  items.flatMap((own) => {
    const item = {
      ...own,
      linkUnsure: Boolean(own.linkUnsure || parent.linkUnsure),
      amountUnsure: Boolean(own.amountUnsure || parent.amountUnsure),
    };
    return isParent(item) ? leavesWithDoubt(item.children, item) : item;
  });

/** A finger that hit two keys: 13 for 1 or 3. */
const withOneDigitLess = (count) => {
  const digits = String(count);
  return Number.isInteger(count) ? [...digits].map((_, at) => Number(digits.slice(0, at) + digits.slice(at + 1))) : [];
};

/**
 * What an implausible amount may have meant, as `{ quantity, unit, grams }`: a slipped decimal point or digit, the
 * number in another unit, or the usual portion. A plausible one, as of leftovers, may have meant half.
 */
export const rivalAmounts = ({ quantity, unit, grams: present, food: snapshot }, catalogueFood) => {
  // The item has the portions that it was weighed by, and the catalogue has the range.
  const food = { ...snapshot, range: catalogueFood?.range };
  const usual = defaultPortion(food);
  if (!(usual?.grams > 0)) return [];
  const measure = isLiquid(food) ? 'ml' : 'g';
  const amountOf = (count, name) => ({
    quantity: tidy(count),
    unit: name,
    grams: tidy(count * gramsPerUnit(food, name)),
  });
  const asMeasured = (rival) =>
    rival.quantity < 1 ? amountOf(Math.round(rival.grams / gramsPerUnit(food, measure)), measure) : rival;
  const slips = isMeasure(unit)
    ? SLIPPED_POINTS.map((factor) => asMeasured(amountOf(quantity * factor, unit)))
    : withOneDigitLess(quantity).map((count) => amountOf(count, unit));
  const [least, most] = plausibleRange(food);
  // Nobody weighs out less than half of an egg.
  const fewest = Math.max(least, usual.grams / (usual.unit === 'piece' ? 2 : FARTHEST_FROM_USUAL));
  const rivals = [...slips, amountOf(quantity, measure), amountOf(quantity, usual.unit)].filter(
    ({ grams }) => grams >= fewest && grams <= Math.min(most, usual.grams * FARTHEST_FROM_USUAL),
  );
  const half = { quantity: tidy(quantity / 2), unit, grams: tidy(present / 2) };
  return [...(present >= least && present <= most ? [half] : rivals), amountOf(1, usual.unit)]
    .filter(({ grams }, place, all) => grams !== present && all.findIndex((other) => other.grams === grams) === place)
    .slice(0, MOST_RIVAL_AMOUNTS);
};

/** Words that match no food, and that nothing was typed for. */
export const isUnknownFood = (item) =>
  item.labelTyped && !item.food && !isParent(item) && Object.keys(item.overrides).length === 0;

export const isLinkInDoubt = (item) => Boolean(item.linkUnsure && item.food) && !isParent(item);

/** Yes is a choice like any other, and is remembered as one. */
export const confirmLink = (item) => ({ ...item, linkUnsure: false, linkChosen: item.labelTyped });

/** Answers the doubt with a rival amount, or with none to keep the amount as it is. Typed values stay as typed. */
export const settleAmount = (item, rival = null) => {
  if (!rival) return { ...item, ...STATED_AMOUNT };
  return isParent(item)
    ? { ...scaleItem(item, rival.grams / gramsOf(item)), ...rival }
    : withAmountOnly(item, { ...rival, ...STATED_AMOUNT });
};
