// Milk in coffee is a splash and butter on toast a spread: the portion of a food that goes on or in another.
import { hasTrait, isOfSort } from '../../foods/facts.js';
import { defaultPortion, isLiquid, listedGrams, listsUnit } from '../../foods/portions.js';
import { plausibilityOf, portionOf } from './grams.js';

const MOST_SLICES = 6;

const firstListed = (food, units) => units.find((unit) => listsUnit(food, unit)) ?? null;

const additionUnit = (food, host, catalogue) => {
  const is = (one, trait) => isOfSort(one, trait, catalogue);
  if (isLiquid(host)) {
    // A mixer is no splash, and neither is the milk of a shake.
    const isSplash = !isLiquid(food) || is(host, 'hot') || defaultPortion(food).grams < listedGrams(food, 'topping');
    return isSplash ? firstListed(food, ['splash', 'topping']) : null;
  }
  if (isLiquid(food) && ['sweets', 'bread', 'snacks'].includes(host.group)) return null;
  if (isLiquid(food)) return firstListed(food, is(host, 'soaked') ? ['topping'] : ['splash']);
  // Salad is a leaf in a sandwich, but a helping beside a steak. The salmon of a lasagne is no whole fillet.
  if (is(food, 'side') && !is(host, 'carrier') && !(is(host, 'mixed') && hasTrait(food, 'meat'))) return null;
  return firstListed(food, host.group === 'bread' ? ['spread', 'topping', 'splash'] : ['topping', 'splash', 'spread']);
};

/** Each slice gets its own butter, and each cup its own milk. */
export const timesFor = ({ food, quantity, unit }) =>
  quantity > 1 && ['slice', 'piece', 'cup', 'mug'].includes(unit) && ['bread', 'dishes', 'drinks'].includes(food.group)
    ? Math.min(Math.round(quantity), MOST_SLICES)
    : 1;

/** The portion of `food` on or in `host`, a food with its portion; null if it is as much as when eaten alone. */
export const additionOf = (food, host, catalogue) => {
  const unit = food && host.food && additionUnit(food, host.food, catalogue);
  if (!unit) return null;
  const portion = portionOf(food, timesFor(host), unit);
  return plausibilityOf(food, portion.grams) === 'high' ? portionOf(food, 1, unit) : portion;
};

/** In a bare list, milk goes with the cereal or the coffee, wherever that stands. */
export const pouredOn = (food, others, catalogue) => {
  if (!isOfSort(food, 'poured', catalogue)) return null;
  const hostThatIs = (trait) => others.find((other) => isOfSort(other, trait, catalogue));
  const host = hostThatIs('soaked') ?? hostThatIs('hot');
  return host ? additionOf(food, { food: host, quantity: 1 }, catalogue) : null;
};
