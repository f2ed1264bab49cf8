import { z } from 'zod';
import { WATER_FIELDS, waterMl, waterText } from '../waterAmount.js';
import { WHEN_SHAPE, moveWhen, newWhen, timeOf, whenOf } from './when.js';

export const BOTTLE_ML = 500;

const amountOf = (ml, unit) => ({ amount: waterText(ml, unit), unit });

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
      Object.entries(WATER_FIELDS).map(([unit, amount]) => z.object({ ...WHEN_SHAPE, unit: z.literal(unit), amount })),
    ),
  rowOf: (values, { entry, prefill }) => ({
    date: values.date,
    time: timeOf(values),
    ml: waterMl(values, (entry ?? prefill)?.ml),
  }),
};
