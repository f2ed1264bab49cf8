import { tidy } from '../nutrition/totals.js';
import { GRAMS_PER_WEIGHT_UNIT, ML_PER_VOLUME_UNIT, SIZE_UNITS } from './units.js';

export const MAX_ITEM_GRAMS = 20000;

const LIQUID_CATEGORIES = ['beverage', 'water', 'alcohol'];

/** Kitchen measures, which hold the same volume of any food. */
const ML_PER_KITCHEN_MEASURE = { cup: 240, tbsp: 15, tsp: 5, pint: 568, shot: 40, sip: 20 };

/** What a container holds of a drink. */
const ML_PER_CONTAINER = { glass: 250, mug: 300, bowl: 300, can: 330, bottle: 500, splash: 30 };

/** For a food that has no density of its own. */
const DENSITY_BY_GROUP = {
  fruit: 0.65,
  vegetables: 0.55,
  pulses: 0.75,
  nuts: 0.6,
  bread: 0.25,
  starches: 0.7,
  meat: 0.6,
  fish: 0.6,
  fats: 0.92,
  sweets: 0.7,
  snacks: 0.15,
  dishes: 0.95,
};

/** Units that weigh about the same whatever the food. */
const GENERAL_GRAMS = { pinch: 0.4, sprig: 1, leaf: 2, clove: 3, square: 8, bite: 15, handful: 30, bunch: 100 };

/** The most that goes on or in another food, when the food does not say. */
const ADDITION_GRAMS = { splash: 5, spread: 15, topping: 30 };

const SLICE_GRAMS_BY_GROUP = { fruit: 20, vegetables: 10, eggs: 8, bread: 35, dairy: 20, meat: 25, fish: 25 };
const CAN_GRAMS_BY_GROUP = { fruit: 240, vegetables: 240, pulses: 240, dishes: 400 };
const SIZE_FACTORS = { mini: 0.4, small: 0.7, medium: 1, large: 1.4 };

/** Units that stand in for each other, best first, when a food has only one of them. */
const SIMILAR_UNITS = {
  piece: ['slice', 'fillet', 'bar', 'stick', 'square', 'wedge', 'clove', 'leaf'],
  slice: ['wedge'],
  wedge: ['slice'],
  square: ['slice'],
  bar: ['piece'],
  stick: ['piece'],
  fillet: ['piece'],
  whole: ['piece'],
  bowl: ['plate'],
  plate: ['bowl'],
  packet: ['pot', 'bar', 'can'],
  pot: ['packet', 'can'],
  can: ['pot'],
  splash: ['topping'],
  spread: ['topping'],
  topping: ['spread', 'splash'],
};

/** Stands in for a food where a millilitre is to weigh a gram. */
export const WATER = { density: 1 };

export const isLiquid = (food) =>
  Boolean(food) && (food.group === 'drinks' || LIQUID_CATEGORIES.includes(food.category));

export const defaultPortion = (food) => food?.portions?.[0] ?? null;

/** The food's own weight for one of this unit, or null when it lists none. */
export const listedGrams = (food, unit) => food?.portions?.find((portion) => portion.unit === unit)?.grams ?? null;

export const listsUnit = (food, unit) => listedGrams(food, unit) !== null;

const listsAny = (food, units) => units.some((unit) => listsUnit(food, unit));

const DRUNK_FROM = ['glass', 'mug', 'bottle', 'can'];

/** What is drunk as it is, unlike the powders and syrups that are filed with the drinks. */
export const isDrink = (food) =>
  isLiquid(food) && (LIQUID_CATEGORIES.includes(food.category) || DRUNK_FROM.includes(defaultPortion(food)?.unit));

// Below this, a density is that of pieces or powder heaped in a cup.
const LEAST_POURED_DENSITY = 0.85;

/** What people measure by volume: drinks, and the oils, sauces, soups and yoghurts that run. */
export const isPourable = (food) => {
  if (isDrink(food)) return true;
  if ((food.density ?? 1) < LEAST_POURED_DENSITY || food.category === 'cheese') return false;
  const isSpooned = food.group === 'dairy' || (food.group === 'sauces' && listsAny(food, ['serving']));
  return listsAny(food, ['splash', 'glass', 'mug', 'bottle']) || (isSpooned && food.density != null);
};

/** A person's own food has no curated range, so its portion sets one. */
const OWN_RANGE = { leastShare: 0.01, mostTimes: 10, mostGrams: 2000 };

/** The least and the most grams of a food that one person plausibly eats at once. */
export const plausibleRange = (food) => {
  if (food.range) return food.range;
  const usual = defaultPortion(food)?.grams ?? 0;
  return [usual * OWN_RANGE.leastShare, Math.max(usual * OWN_RANGE.mostTimes, OWN_RANGE.mostGrams)];
};

/** Weights change in place and new units go last, so that a food's default unit is the same everywhere. */
export const reweighed = (portions, changes) => [
  ...portions.map((portion) => changes.find(({ unit }) => unit === portion.unit) ?? portion),
  ...changes.filter(({ unit }) => !portions.some((portion) => portion.unit === unit)),
];

/** A product's own portions come before those of its generic food, and widen what is plausible. */
export const withPortionsFirst = (food, portions) => {
  const isOwn = (unit) => portions.some((portion) => portion.unit === unit);
  // The generic food's sizes are not the product's, and neither is its piece of a bar.
  const isMisleading = (unit) =>
    portions.length > 0 && (SIZE_UNITS.includes(unit) || (unit === 'piece' && isOwn('bar')));
  const others = food.portions.filter(({ unit }) => !isOwn(unit) && !(isMisleading(unit) && !isLiquid(food)));
  const weights = [...food.range, ...portions.map(({ grams }) => grams)];
  return { ...food, portions: [...portions, ...others], range: [Math.min(...weights), Math.max(...weights)] };
};

const densityOf = (food) => food.density ?? (isLiquid(food) ? 1 : (DENSITY_BY_GROUP[food.group] ?? 1));

const similarGrams = (food, unit) =>
  (SIMILAR_UNITS[unit] ?? []).map((similar) => listedGrams(food, similar)).find((grams) => grams !== null) ?? null;

/** How much more or less than usual a size word means. */
export const sizeFactor = (size) => SIZE_FACTORS[size] ?? 1;

const volumeGrams = (food, unit) => {
  const ml =
    ML_PER_VOLUME_UNIT[unit] ?? ML_PER_KITCHEN_MEASURE[unit] ?? (isLiquid(food) ? ML_PER_CONTAINER[unit] : undefined);
  return ml === undefined ? null : ml * densityOf(food);
};

const estimatedGrams = (food, unit) => {
  if (Object.hasOwn(GENERAL_GRAMS, unit)) return GENERAL_GRAMS[unit];
  const usual = defaultPortion(food)?.grams ?? null;
  if (usual === null) return null;
  if (Object.hasOwn(SIZE_FACTORS, unit)) return (listedGrams(food, 'piece') ?? usual) * SIZE_FACTORS[unit];
  if (Object.hasOwn(ADDITION_GRAMS, unit)) return Math.min(usual, ADDITION_GRAMS[unit]);
  if (unit === 'slice') return Math.min(usual, SLICE_GRAMS_BY_GROUP[food.group] ?? usual);
  if (unit === 'can') return Math.max(usual, CAN_GRAMS_BY_GROUP[food.group] ?? 0);
  if (unit === 'wedge') return Math.min(usual, (listedGrams(food, 'piece') ?? usual * 8) / 8);
  if (unit === 'packet') return Math.max(usual, listedGrams(food, 'serving') ?? 0);
  if (unit === 'scoop') return Math.min(usual, 60);
  if (unit === 'glass' || unit === 'mug') return ML_PER_CONTAINER[unit] * densityOf(food);
  if (unit === 'bowl' || unit === 'plate') return Math.max(usual, Math.min(usual * 1.5, 300 * densityOf(food)));
  return usual;
};

/** Grams in one of this unit: the food's own portion, else by its density, else a general weight. */
export const gramsPerUnit = (food, unit) => {
  if (Object.hasOwn(GRAMS_PER_WEIGHT_UNIT, unit)) return GRAMS_PER_WEIGHT_UNIT[unit];
  if (!food || !unit) return null;
  return listedGrams(food, unit) ?? volumeGrams(food, unit) ?? similarGrams(food, unit) ?? estimatedGrams(food, unit);
};

/** So many grams of a food as `{ quantity, unit, grams }`: a drink in ml, and anything else in g. */
export const measuredAmount = (food, grams) => {
  const unit = isDrink(food) ? 'ml' : 'g';
  return { quantity: tidy(grams / gramsPerUnit(food, unit)), unit, grams: tidy(grams) };
};
