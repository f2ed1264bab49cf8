import { t } from '@lingui/core/macro';
import { details, formatGrams, formatNumber } from '../../model/basics/format.js';
import { gramsPerUnit, isDrink } from '../../model/foods/portions.js';
import { VOLUME_UNITS } from '../../model/foods/units.js';
import { gramsOf, quantityOf } from '../../model/meals/amounts.js';
import { unitLabel } from './unitWords.js';

/** "100 g", or for a drink "250 ml". */
export const measureText = (food, grams) =>
  isDrink(food) ? `${formatNumber(grams / gramsPerUnit(food, 'ml'))} ml` : formatGrams(grams);

/** The item's `measureText`, or null when it has no weight. */
const weightText = (item) => {
  const grams = item.recipe ? item.grams : gramsOf(item);
  return grams == null ? null : measureText(item.food, grams);
};

/** "2 pieces", or null when the item has no quantity. */
export const countText = (item) => {
  const exact = quantityOf(item);
  if (exact == null) return null;
  const quantity = Number(exact.toFixed(exact < 10 ? 2 : 0));
  return `${formatNumber(quantity, 2)} ${unitLabel(item.unit, quantity, item.food)}`.trim();
};

/** "2 pieces · 100 g", or null when there is no amount. */
export const statedAmountText = (item) => {
  const count = countText(item);
  const saysItself = count && (item.unit === 'g' || VOLUME_UNITS.includes(item.unit));
  return saysItself ? count : details(count, weightText(item)) || null;
};

/** The same, but an amount that the person did not give is quiet: "about 150 g", or "usual 250 ml". */
export const amountText = (item) => {
  // "Egg" that means the usual three says so.
  const isCounted = item.amountUsual && item.quantity !== 1;
  const amount = item.amountAssumed && (isCounted ? statedAmountText(item) : (weightText(item) ?? countText(item)));
  if (!amount) return statedAmountText(item);
  return item.amountUsual ? t`usual ${amount}` : t`about ${amount}`;
};
