// Milk in coffee is a splash and butter on toast a spread: finds the unit for a food that goes on or in another.
import { defaultPortion, isLiquid, listedGrams } from '../foods/portions.js';

/** The most of a solid that is stirred into a drink. */
const STIRRED_IN_GRAMS = 15;
const SIDE_GROUPS = ['vegetables', 'pulses', 'meat', 'fish', 'eggs', 'dishes'];
const LEAST_SIDE_GRAMS = 45;
const NEVER_IN_DRINKS = ['fats', 'starches'];
const MOST_CEREAL_GRAMS = 60;
const MOST_SLICES = 6;
const TIED = ['with', 'madeOf', 'of'];

const firstListed = (food, units) => units.find((unit) => listedGrams(food, unit) !== null) ?? null;
const isHotDrink = (food) => isLiquid(food) && ['cup', 'mug'].includes(defaultPortion(food)?.unit);
const isCereal = (food) =>
  food.group === 'starches' &&
  (defaultPortion(food)?.unit === 'bowl' || defaultPortion(food)?.grams <= MOST_CEREAL_GRAMS);
const isMilk = (food) =>
  isLiquid(food) && firstListed(food, ['splash']) && (food.group === 'dairy' || firstListed(food, ['topping']));

/** Salad is a leaf in a sandwich, but a helping beside a steak. */
const isSideDish = (food) => SIDE_GROUPS.includes(food.group) && defaultPortion(food)?.grams >= LEAST_SIDE_GRAMS;
const carriesFillings = (host) =>
  host.group === 'bread' || (['dishes', 'eggs'].includes(host.group) && defaultPortion(host)?.unit === 'piece');

const unitInDrink = (food, host) => {
  if (isMilk(food)) return isHotDrink(host) || host.category === 'alcohol' ? 'splash' : null;
  // Lemon juice goes in the tea, and orange juice beside it.
  if (isLiquid(food)) return defaultPortion(food)?.grams <= STIRRED_IN_GRAMS ? firstListed(food, ['splash']) : null;
  const unit = firstListed(food, ['splash', 'topping']);
  if (!unit || NEVER_IN_DRINKS.includes(food.group)) return null;
  return unit === 'splash' || listedGrams(food, unit) <= STIRRED_IN_GRAMS || food.group === 'sweets' ? unit : null;
};

/** The unit in which `food` goes on or in `host`, or null if it is eaten beside it. */
const additionUnit = (food, host) => {
  if (!food || !host) return null;
  if (isLiquid(host)) return unitInDrink(food, host);
  if (isLiquid(food)) return isCereal(host) && isMilk(food) ? firstListed(food, ['topping']) : null;
  if (isSideDish(food) && !carriesFillings(host)) return null;
  return firstListed(food, host.group === 'bread' ? ['spread', 'topping', 'splash'] : ['topping', 'splash', 'spread']);
};

/** Whether the food is hardly ever eaten by itself beside this host, so that no "with" is needed to tie them. */
export const isCondimentFor = (food, host) => {
  const unit = additionUnit(food, host);
  if (!unit) return false;
  if (isLiquid(host))
    return (
      isHotDrink(host) &&
      (unit === 'splash' || (food.group !== 'nuts' && defaultPortion(food).grams <= STIRRED_IN_GRAMS * 1.5))
    );
  return isLiquid(food) || ['fats', 'sauces'].includes(food.group) || (host.group === 'bread' && unit === 'spread');
};

/** Each slice gets its own butter. */
const timesFor = (host) =>
  host.food.group === 'bread' && ['slice', 'piece'].includes(host.unit) && host.quantity > 1
    ? Math.min(Math.round(host.quantity), MOST_SLICES)
    : 1;

/** The toast of "butter on toast" and of "butter and jam on toast", and the coffee of "oat milk coffee". */
const hostAfter = (entries, index) => {
  const [{ food, joiner }, next, afterNext] = entries.slice(index, index + 3);
  const opensClause = index === 0 || joiner !== null;
  if (opensClause && next?.joiner === null && isMilk(food) && isHotDrink(next.food)) return next;
  if (next?.joiner === 'on') return additionUnit(food, next.food) ? next : null;
  return next?.joiner === 'and' && afterNext?.joiner === 'on' && isCondimentFor(food, afterNext.food)
    ? afterNext
    : null;
};

/**
 * For each entry {food, quantity, unit, joiner, isStated}, its {quantity, unit} as an addition, or null.
 * An addition follows its host ("toast with butter and jam") or comes before "on" or "in".
 */
export const findAdditions = (entries) => {
  let host = null;
  let isTied = false;
  return entries.map((entry, index) => {
    isTied = TIED.includes(entry.joiner) || (isTied && entry.joiner !== 'break' && entry.joiner !== 'on');
    const fitsHost = host && (isTied || isCondimentFor(entry.food, host.food));
    const base = hostAfter(entries, index) ?? (fitsHost ? host : null);
    const unit = base && additionUnit(entry.food, base.food);
    // The peas of "fish with peas and butter" do not take the fish's place, but a drink or bread would.
    const isSide = isTied && host && !isLiquid(entry.food) && entry.food?.group !== 'bread';
    if (!unit && entry.food && !isSide) {
      host = entry;
      isTied = false;
    }
    return unit && !entry.isStated ? { quantity: timesFor(base), unit } : null;
  });
};
