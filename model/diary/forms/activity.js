import { z } from 'zod';
import { problem } from '../../basics/problems.js';
import { listedType } from '../activities.js';
import { fieldText, numberField, textField } from '../../basics/numbers.js';
import { INTENSITY_CODES, LIMITS } from '../../basics/vocabulary.js';
import { WHEN_SHAPE, moveWhen, newWhen, timeOf, whenOf } from './when.js';

export const minutesField = numberField({ min: 1, max: LIMITS.activityMinutes, whole: true, unit: 'minutes' });

/** What a regular, an earlier entry or Log again fills in. */
export const activityFields = ({ type, intensity, minutes, savedActivityId } = {}) => ({
  type: type ?? '',
  intensity: intensity ?? null,
  minutes: fieldText(minutes),
  savedActivityId: savedActivityId ?? null,
});

export const activityForm = {
  newFields: ({ date, now, prefill }) => ({
    ...newWhen(date, now),
    ...activityFields(prefill),
    note: '',
    regular: false,
  }),
  fieldsOf: ({ entry }) => ({ ...whenOf(entry), ...activityFields(entry), note: entry.note ?? '', regular: false }),
  move: moveWhen,
  textsOf: ({ type, note }) => [listedType(type) ? null : type, note],
  isBlank: ({ type, intensity, minutes, note }) => intensity == null && `${type}${minutes}${note}`.trim() === '',
  schema: () =>
    z
      .object({
        ...WHEN_SHAPE,
        type: textField(LIMITS.name),
        intensity: z.enum(INTENSITY_CODES).nullable(),
        minutes: minutesField,
        note: textField(LIMITS.note),
        savedActivityId: z.string().nullable(),
        regular: z.boolean(),
      })
      .refine(({ regular, type }) => !regular || type != null, {
        path: ['type'],
        message: problem('unnamedRegular'),
      }),
  rowOf: (values) => ({
    date: values.date,
    time: timeOf(values),
    type: listedType(values.type) ?? values.type,
    intensity: values.intensity,
    minutes: values.minutes,
    note: values.note,
    savedActivityId: values.savedActivityId,
  }),
};
