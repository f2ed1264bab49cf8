import { NUTRIENT_KEYS } from '../basics/nutrients.js';

/** Removes floating-point noise, and nothing that anyone could measure. */
export const tidy = (value) => (value == null ? null : Math.round(value * 1e6) / 1e6);

/** The sum of the known values; null when none is known. */
export const sumKnown = (values) => {
  let sum = null;
  for (const value of values) if (value != null) sum += value;
  return tidy(sum);
};

export const meanKnown = (values) => {
  const known = values.filter((value) => value != null);
  return known.length === 0 ? null : sumKnown(known) / known.length;
};

/** Adds up items' figures. `unknown` counts, for each nutrient, the items that its sum lacks. */
export const totalOf = (figures) => {
  const total = {
    kcalEstimated: figures.some((item) => item.kcalEstimated),
    saltEstimated: figures.some((item) => item.saltEstimated),
    unknown: {},
  };
  for (const key of NUTRIENT_KEYS) {
    const values = figures.map((item) => item[key]);
    total[key] = sumKnown(values);
    total.unknown[key] = values.filter((value) => value == null).length;
  }
  return total;
};
