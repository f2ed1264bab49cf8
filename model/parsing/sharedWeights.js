// "A 400 g plate of chicken, rice and peas" weighs 400 g in all. "400 g chicken, rice and peas" weighs only the chicken.
import { defaultPortion, gramsPerUnit, isLiquid } from '../foods/portions.js';
import { withGrams } from './namedAmounts.js';

const DISH_UNITS = ['plate', 'bowl', 'serving'];
const LISTING = ['with', 'madeOf', 'on', 'and', 'comma'];

/** "A 40 g bowl of muesli with banana" is too light to hold more than the muesli. */
const LEAST_TIMES_USUAL = 1.3;

const usualGrams = (item, { foodOf }) => defaultPortion(foodOf(item))?.grams ?? 0;

const partsAfter = (items, index, { foodOf }) => {
  const isPart = (item) => item?.match && !item.amount && LISTING.includes(item.joiner) && !isLiquid(foodOf(item));
  let end = index + 1;
  while (isPart(items[end])) end += 1;
  return items.slice(index + 1, end);
};

/** The weight of the dish that this item opens, or 0. */
const dishGrams = (item, context) => {
  const { measure, unit, count, isDetached } = item.amount ?? {};
  const food = context.foodOf(item);
  if (!measure || !food || count > 1 || isLiquid(food) || food.group === 'dishes') return 0;
  const grams = measure.quantity * gramsPerUnit(food, measure.unit);
  const isOfDish = DISH_UNITS.includes(unit) || (isDetached && context.isSentence);
  return isOfDish && grams >= LEAST_TIMES_USUAL * usualGrams(item, context) ? grams : 0;
};

/** Divides such a weight as the foods' usual portions are divided. The shares count as assumed. */
export const shareWeights = (items, context) => {
  const result = [...items];
  items.forEach((item, index) => {
    const grams = dishGrams(item, context);
    const dish = grams > 0 ? [item, ...partsAfter(items, index, context)] : [];
    // "A 200 g portion of salmon with rice" may well weigh the salmon alone.
    if (dish.length < (item.amount?.unit === 'serving' ? 3 : 2)) return;
    const total = dish.reduce((sum, part) => sum + usualGrams(part, context), 0);
    dish.forEach((part, place) => {
      const share = Math.round((grams * usualGrams(part, context)) / total);
      result[index + place] = { ...withGrams(part, share), isShare: true };
    });
  });
  return result;
};
