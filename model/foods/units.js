export const GRAMS_PER_WEIGHT_UNIT = { g: 1, kg: 1000, oz: 28.35, lb: 453.6 };
export const ML_PER_VOLUME_UNIT = { ml: 1, cl: 10, dl: 100, l: 1000, floz: 29.57 };

export const WEIGHT_UNITS = Object.keys(GRAMS_PER_WEIGHT_UNIT);
export const VOLUME_UNITS = Object.keys(ML_PER_VOLUME_UNIT);
const MEASURE_UNITS = [...WEIGHT_UNITS, ...VOLUME_UNITS];

/** What a bare number can count, likeliest first. */
export const COUNTED_UNITS = ['piece', 'slice', 'fillet', 'bar', 'stick', 'square', 'wedge', 'scoop', 'clove', 'leaf'];

/** Sizes of the counted piece. */
export const SIZE_UNITS = ['mini', 'small', 'medium', 'large'];

/** The amount of a food that goes on or in another one. */
export const ADDITION_UNITS = ['splash', 'spread', 'topping'];

export const HOUSEHOLD_UNITS = [
  ...['piece', 'slice', 'serving', 'cup', 'glass', 'mug', 'bowl', 'plate', 'can', 'bottle', 'pint', 'shot'],
  ...['tbsp', 'tsp', 'pinch', 'handful', 'scoop', 'bar', 'packet', 'pot', 'square', 'stick', 'clove', 'leaf'],
  ...['fillet', 'wedge', 'whole', 'sprig', 'bunch', 'sip', 'bite'],
  ...SIZE_UNITS,
  ...ADDITION_UNITS,
];

export const UNITS = [...MEASURE_UNITS, ...HOUSEHOLD_UNITS];

/** True for weights and volumes, whose size does not depend on the food. */
export const isMeasure = (unit) => MEASURE_UNITS.includes(unit);
