import { defaultPortion, gramsPerUnit, isLiquid, plausibleRange } from '../foods/portions.js';
import { isMeasure } from '../foods/units.js';
import { tidy } from '../nutrition/totals.js';
import { gramsOf, scaleItem, STATED_AMOUNT, withAmountOnly } from './amounts.js';
import { isParent } from './tree.js';

const MOST_RIVAL_AMOUNTS = 3;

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

/**
 * What an implausible amount may have meant, as `{ quantity, unit, grams }`: the number in another unit, a
 * slipped decimal point, or the usual portion.
 */
export const rivalAmounts = ({ quantity, unit, food: snapshot }, catalogueFood) => {
  // The item has the portions that it was weighed by, and the catalogue has the range.
  const food = { ...snapshot, range: catalogueFood?.range };
  const usual = defaultPortion(food);
  const measure = isLiquid(food) ? 'ml' : 'g';
  const [least, most] = plausibleRange(food);
  const rivals = [
    [quantity, measure],
    ...food.portions.slice(0, 2).map((portion) => [quantity, portion.unit]),
    ...(isMeasure(unit) ? [10, 0.1, 0.01].map((factor) => [quantity * factor, unit]) : []),
  ]
    .map(([count, name]) => ({ quantity: tidy(count), unit: name, grams: tidy(count * gramsPerUnit(food, name)) }))
    .filter(({ grams }) => grams >= least && grams <= most)
    .slice(0, MOST_RIVAL_AMOUNTS - 1);
  const all = [...rivals, ...(usual?.grams > 0 ? [{ quantity: 1, unit: usual.unit, grams: usual.grams }] : [])];
  return all.filter(({ grams }, place) => all.findIndex((other) => other.grams === grams) === place);
};

/** Answers the doubt with a rival amount, or with none to keep the amount as it is. Typed values stay as typed. */
export const settleAmount = (item, rival = null) => {
  if (!rival) return { ...item, ...STATED_AMOUNT };
  return isParent(item)
    ? { ...scaleItem(item, rival.grams / gramsOf(item)), ...rival }
    : withAmountOnly(item, { ...rival, ...STATED_AMOUNT });
};
