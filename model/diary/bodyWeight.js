import { fieldText, numberField } from '../basics/numbers.js';

const KG_PER_LB = 0.45359237;

const UNITS = {
  kg: { kg: 1, min: 20, max: 400 },
  lb: { kg: KG_PER_LB, min: 44, max: 882 },
};

/** Typed in `unit`, read as kg. Blank removes the weight. */
export const bodyWeightField = (unit) => {
  const { kg, min, max } = UNITS[unit];
  return numberField({ min, max, unit }).transform((weight) => (weight == null ? null : weight * kg));
};

export const bodyWeightText = (weightKg, unit) => fieldText(weightKg == null ? null : weightKg / UNITS[unit].kg);
