import { ML_PER_FL_OZ } from './format.js';
import { fieldText, numberField } from './numbers.js';
import { LIMITS } from './vocabulary.js';

const FIELDS = {
  ml: numberField({ min: 1, max: LIMITS.waterMl, whole: true, unit: 'ml' }),
  oz: numberField({ min: 0.1, max: 101.4, unit: 'fl oz' }).transform((oz) => oz && Math.round(oz * ML_PER_FL_OZ)),
};

/** Typed in the water unit, read as whole ml. There is always a glass, so blank is refused. */
export const glassField = (waterUnit) => FIELDS[waterUnit].refine((ml) => ml != null, 'Enter the size of your glass.');

export const glassText = (ml, waterUnit) => fieldText(waterUnit === 'oz' ? Number((ml / ML_PER_FL_OZ).toFixed(1)) : ml);
