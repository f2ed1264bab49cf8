import { ML_PER_FL_OZ } from '../basics/format.js';
import { fieldText, numberField } from '../basics/numbers.js';
import { problem } from '../basics/problems.js';
import { LIMITS } from '../basics/vocabulary.js';

// Water is stored in whole millilitres; ounces are for typing and showing only.

export const inOunces = (ml) => Math.round((ml / ML_PER_FL_OZ) * 10) / 10;

export const WATER_FIELDS = {
  ml: numberField({ min: 1, max: LIMITS.waterMl, whole: true, unit: 'ml' }),
  oz: numberField({ min: 0.1, max: inOunces(LIMITS.waterMl), unit: 'fl oz' }),
};

export const waterText = (ml, unit) => fieldText(unit === 'oz' && ml != null ? inOunces(ml) : ml);

/** Ounces are rounded for display, so an amount that still reads the same keeps its millilitres. */
export const waterMl = ({ amount, unit }, shownMl = null) => {
  if (unit === 'ml') return amount;
  return shownMl != null && inOunces(shownMl) === amount ? shownMl : Math.round(amount * ML_PER_FL_OZ);
};

/** There is always a glass, so blank is refused. */
export const glassField = (unit) =>
  WATER_FIELDS[unit]
    .refine((amount) => amount != null, problem('noGlassSize'))
    .transform((amount) => waterMl({ amount, unit }));

/** The millilitres that a row stands for once it is rounded to the tenth of an ounce that it shows. */
export const asShownInOunces = (ml) => (ml == null ? null : inOunces(ml) * ML_PER_FL_OZ);

/** A day's water as the sum of its rows in this unit: eight glasses of 8 fl oz are 64. */
export const waterIn = (unit, water) => (unit === 'oz' ? water.byOunces : water);

/** The same for some entries alone, in millilitres. */
export const sumOfRows = (unit, entries) =>
  entries.reduce((sum, { ml }) => sum + (unit === 'oz' ? asShownInOunces(ml) : ml), 0);
