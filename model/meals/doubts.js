import { defaultPortion, gramsPerUnit, isLiquid, plausibleRange } from '../foods/portions.js';
import { isMeasure } from '../foods/units.js';
import { tidy } from '../nutrition/totals.js';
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
 * What an implausible amount of `food` may have meant, as `{ quantity, unit, grams }`: the number in another unit, a
 * slipped decimal point, or the usual portion.
 */
export const rivalAmounts = ({ quantity, unit }, food) => {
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
