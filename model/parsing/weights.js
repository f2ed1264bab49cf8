// From a stated amount and a food to {quantity, unit, grams}.
import { defaultPortion, gramsPerUnit, isLiquid, listedGrams, sizeFactor } from '../foods/portions.js';
import { COUNTED_UNITS } from '../foods/units.js';

const LARGEST_EATEN_IN_PAIRS = 60;
const LARGEST_EATEN_WHOLE = 700;
const MOST_QUANTITY = 1e6;
const DRINK_UNITS = ['glass', 'cup', 'mug', 'can', 'serving'];
const BULK_UNITS = ['serving', 'handful', 'bowl', 'plate', 'cup', 'tbsp', 'tsp', 'packet', 'topping', 'spread'];

/** "A fries" and "a melon" are a serving, not one fry or chunk; "an almond" is one almond. */
const LEAST_SHARE_FOR_ARTICLE = 0.22;

/** USDA's bags of crisps. The usual bag is the small one, so sizes cannot be taken as shares of it. */
const SNACK_BAG_GRAMS = { mini: 18, small: 28, medium: 57, large: 85 };
const LARGEST_SNACK_BAG = 45;

const round = (value, digits) => Number(value.toFixed(digits));
const has = (food, unit) => listedGrams(food, unit) !== null;

/** Half a cake is half of the whole, and two pizzas are two whole ones; but sliced bread counts in slices. */
const countsWholes = (food, count) => {
  const { unit } = defaultPortion(food);
  if (!has(food, 'whole') || unit === 'piece' || (unit === 'slice' && food.group === 'bread')) return false;
  return (
    count < 1 ||
    (unit === 'serving' &&
      food.group === 'dishes' &&
      !has(food, 'piece') &&
      listedGrams(food, 'whole') <= LARGEST_EATEN_WHOLE)
  );
};

/** What is counted in "3 eggs", "half a pizza" or "2 coffees". */
const countedUnit = (food, count, isPlural) => {
  const usual = defaultPortion(food);
  if (!usual || isLiquid(food) || food.source?.table === 'saved') return usual?.unit ?? 'piece';
  if (countsWholes(food, count)) return 'whole';
  const candidates = BULK_UNITS.includes(usual.unit) ? COUNTED_UNITS : ['piece'];
  const unit = candidates.find((counted) => has(food, counted)) ?? usual.unit;
  const isCrumb = listedGrams(food, unit) < LEAST_SHARE_FOR_ARTICLE * usual.grams;
  return isCrumb && count <= 1 && (isPlural || has(food, 'whole')) ? usual.unit : unit;
};

export const portionOf = (food, quantity, unit, factor = 1) => {
  const each = gramsPerUnit(food, unit);
  const capped = Math.min(quantity, MOST_QUANTITY);
  return { quantity: round(capped, 3), unit, grams: each === null ? null : round(capped * each * factor, 1) };
};

const weighMeasure = (food, { count, isArticle, unit, measure, isEach }) => {
  const times = isEach ? (count ?? 1) : 1;
  const measureUnit = measure.unit === 'oz' && isLiquid(food) ? 'floz' : measure.unit;
  const total = portionOf(food, measure.quantity * times, measureUnit);
  if (count === null || isArticle || count === 1 || (isEach && !unit && count < 1)) return total;
  return {
    quantity: round(Math.min(count, MOST_QUANTITY), 3),
    unit: unit ?? countedUnit(food, count),
    grams: total.grams,
  };
};

/** A food's small and large are sizes of its piece, or else of its usual portion; a drink's are of any glass or cup. */
const isSizedUnit = (food, unit) =>
  isLiquid(food)
    ? DRINK_UNITS.includes(unit)
    : unit === (has(food, 'piece') && defaultPortion(food).unit !== 'serving' ? 'piece' : defaultPortion(food)?.unit);

const isSnackBag = (food, unit) =>
  unit === 'packet' && food?.group === 'snacks' && !has(food, 'bar') && gramsPerUnit(food, unit) <= LARGEST_SNACK_BAG;

const weighSized = (food, count, unit, size, isUnitStated) => {
  if (isSnackBag(food, unit)) return portionOf(food, count, unit, SNACK_BAG_GRAMS[size] / gramsPerUnit(food, unit));
  const isSized = isUnitStated
    ? isSizedUnit(food, unit)
    : unit === 'piece' || (!has(food, 'piece') && unit !== 'whole');
  if (size !== 'medium') {
    const hasSize = isSized && (has(food, size) || !isUnitStated);
    return hasSize ? portionOf(food, count, size) : portionOf(food, count, unit, sizeFactor(size));
  }
  // "Medium" is ordered from a menu, between the small and the large one. It is no less than the usual size.
  const between = Math.sqrt(listedGrams(food, 'small') * listedGrams(food, 'large'));
  return portionOf(food, count, unit, isSized && between > 0 ? Math.max(1, between / gramsPerUnit(food, unit)) : 1);
};

export const weigh = (food, amount, isPlural) => {
  if (amount.measure) return weighMeasure(food, amount);
  const count = amount.count ?? 1;
  const unit = amount.unit ?? countedUnit(food, count, isPlural);
  return amount.size ? weighSized(food, count, unit, amount.size, amount.unit !== null) : portionOf(food, count, unit);
};

/** The amount of a food that has none stated: its default portion, or two of something small in the plural. */
export const assume = (food, isPlural) => {
  const usual = defaultPortion(food);
  if (!usual) return { quantity: null, unit: null, grams: null };
  const isSeveral = isPlural && usual.unit === 'piece' && usual.grams <= LARGEST_EATEN_IN_PAIRS;
  return portionOf(food, isSeveral ? 2 : 1, usual.unit);
};
