import { MACROS, NUTRIENTS } from '../basics/nutrients.js';
import { mapKeys } from '../basics/objects.js';
import { sumKnown } from './totals.js';

/** The kcal in those of protein, carbs and fat that are known; null when none is. */
export const macroKcal = (values) =>
  sumKnown(MACROS.filter((key) => values[key] != null).map((key) => values[key] * NUTRIENTS[key].kcalPerGram));

/** False while a macronutrient is unknown, or alcohol adds energy of its own. */
export const macrosGiveAllEnergy = (values) =>
  MACROS.every((key) => values[key] != null) && values.category !== 'alcohol';

export const estimatedKcal = (values) => (macrosGiveAllEnergy(values) ? macroKcal(values) : null);

/** A food of the person's own, with its energy worked out and marked where its label gave none. */
export const withEstimatedKcal = (food) => {
  if (food.kcal100 != null) return food;
  const kcal100 = estimatedKcal({ ...mapKeys(MACROS, (key) => food[NUTRIENTS[key].per100]), category: food.category });
  return kcal100 == null ? food : { ...food, kcal100, kcalEstimated: true };
};
