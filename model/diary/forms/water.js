import { z } from 'zod';
import { ML_PER_FL_OZ } from '../format.js';
import { fieldText, numberField } from '../numbers.js';
import { LIMITS } from '../vocabulary.js';
import { WHEN_SHAPE, moveWhen, newWhen, timeOf, whenOf } from './when.js';

export const BOTTLE_ML = 500;

const inOunces = (ml) => Math.round((ml / ML_PER_FL_OZ) * 10) / 10;

const AMOUNT_FIELDS = {
  ml: numberField({ min: 1, max: LIMITS.waterMl, whole: true, unit: 'ml' }),
  oz: numberField({ min: 0.1, max: inOunces(LIMITS.waterMl), unit: 'fl oz' }),
};

const amountOf = (ml, unit) => ({ amount: fieldText(unit === 'oz' && ml != null ? inOunces(ml) : ml), unit });

/** Ounces are rounded for display, so an amount that still reads the same keeps its millilitres. */
const mlOf = ({ amount, unit }, openedMl) => {
  if (unit === 'ml') return amount;
  return openedMl != null && inOunces(openedMl) === amount ? openedMl : Math.round(amount * ML_PER_FL_OZ);
};

export const waterForm = {
  newFields: ({ date, now, settings, prefill }) => ({
    ...newWhen(date, now),
    ...amountOf(prefill?.ml, settings.waterUnit),
  }),
  fieldsOf: ({ entry, settings }) => ({ ...whenOf(entry), ...amountOf(entry.ml, settings.waterUnit) }),
  move: moveWhen,
  isBlank: (fields) => fields.amount.trim() === '',
  // The unit is a field, so that a draft still means the same after the setting has changed.
  schema: () =>
    z.discriminatedUnion(
      'unit',
      Object.entries(AMOUNT_FIELDS).map(([unit, amount]) => z.object({ ...WHEN_SHAPE, unit: z.literal(unit), amount })),
    ),
  rowOf: (values, { entry, prefill }) => ({
    date: values.date,
    time: timeOf(values),
    ml: mlOf(values, (entry ?? prefill)?.ml),
  }),
};
