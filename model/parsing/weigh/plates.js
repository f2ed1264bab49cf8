// "A 400 g plate of chicken, rice and peas" weighs 400 g in all. "400 g chicken, rice and peas" weighs only the chicken.
import { isLiquid } from '../../foods/portions.js';
import { portionOf } from './grams.js';

const PLATE_UNITS = ['plate', 'bowl', 'serving'];

/** "A 40 g bowl of muesli with banana" is too light to hold more than the muesli. */
const LEAST_TIMES_USUAL = 1.3;

const isPlate = ({ item: { amount }, food, grams }) =>
  Boolean(amount?.measure && food) &&
  PLATE_UNITS.includes(amount.unit) &&
  !(amount.count > 1) &&
  !isLiquid(food) &&
  food.group !== 'dishes' &&
  grams >= LEAST_TIMES_USUAL * food.portions[0]?.grams;

const isOnPlate = (row) => row?.food && row.grams > 0 && !row.item.amount && !row.parts && !isLiquid(row.food);

/** Divides such a weight as the foods' usual portions are divided. The shares count as assumed. */
export const withPlatesShared = (rows) => {
  const shared = [...rows];
  rows.forEach((row, from) => {
    if (!isPlate(row)) return;
    let to = from + 1;
    while (isOnPlate(rows[to])) to += 1;
    // "A 200 g portion of salmon with rice" may well weigh the salmon alone.
    if (to - from < (row.item.amount.unit === 'serving' ? 3 : 2)) return;
    const usual = rows.slice(from, to).map((one) => (one === row ? row.food.portions[0].grams : one.grams));
    const total = usual.reduce((sum, grams) => sum + grams);
    usual.forEach((grams, place) => {
      const one = rows[from + place];
      shared[from + place] = {
        ...one,
        ...portionOf(one.food, Math.round((row.grams * grams) / total), 'g'),
        amountAssumed: true,
      };
    });
  });
  return shared;
};
