/** What an item can hold, with the food value that each comes from. Salt comes from sodium. */
export const NUTRIENTS = {
  kcal: { name: 'Energy', unit: 'kcal', per100: 'kcal100' },
  protein: { name: 'Protein', unit: 'g', per100: 'protein100' },
  carbs: { name: 'Carbs', unit: 'g', per100: 'carbs100' },
  fat: { name: 'Fat', unit: 'g', per100: 'fat100' },
  saltG: { name: 'Salt', unit: 'g', per100: 'sodiumMg100' },
  sugar: { name: 'Sugars', unit: 'g', per100: 'sugar100' },
  satFat: { name: 'Saturated fat', unit: 'g', per100: 'satFat100' },
  fibre: { name: 'Fibre', unit: 'g', per100: 'fibre100' },
};

export const NUTRIENT_KEYS = Object.keys(NUTRIENTS);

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
  const total = { saltEstimated: figures.some((item) => item.saltEstimated), unknown: {} };
  for (const key of NUTRIENT_KEYS) {
    const values = figures.map((item) => item[key]);
    total[key] = sumKnown(values);
    total.unknown[key] = values.filter((value) => value == null).length;
  }
  return total;
};
