import { z } from 'zod';
import { clockOf } from '../../basics/dates.js';
import { numberField } from '../../basics/numbers.js';
import { date, rating } from '../../basics/schemas/fields.js';
import { TOO_LONG, sleepWindow } from '../sleepWindow.js';
import { LIMITS } from '../../basics/vocabulary.js';
import { clockField } from './when.js';

export const hasWindow = ({ bedtime, wakeTime }) => bedtime != null && wakeTime != null;

const fieldsOf = (entry) => ({
  date: entry.date,
  hours: entry.minutes == null ? '' : String(Math.floor(entry.minutes / 60)),
  minutes: entry.minutes == null ? '' : String(entry.minutes % 60),
  quality: entry.quality ?? null,
  bedtime: clockOf(entry.bedtime),
  wakeTime: clockOf(entry.wakeTime),
});

const typed = z.object({
  date,
  hours: numberField({ max: LIMITS.sleepMinutes / 60, unit: 'hours' }),
  minutes: numberField({ max: LIMITS.sleepMinutes, whole: true, unit: 'minutes' }),
  quality: rating.nullable(),
  bedtime: clockField,
  wakeTime: clockField,
});

const typedMinutes = ({ hours, minutes }) =>
  hours == null && minutes == null ? null : Math.round((hours ?? 0) * 60) + (minutes ?? 0);

export const sleepForm = {
  newFields: (opened) => fieldsOf({ date: opened.date }),
  fieldsOf: ({ entry }) => fieldsOf(entry),
  move: (_fields, picked) => ({ date: picked.date }),
  isBlank: ({ hours, minutes, quality, bedtime, wakeTime }) =>
    (quality ?? bedtime ?? wakeTime) == null && `${hours}${minutes}`.trim() === '',
  schema: ({ entry }) =>
    z
      // Two times take the place of a typed duration, which is then out of sight.
      .preprocess((fields) => (hasWindow(fields) ? { ...fields, hours: '', minutes: '' } : fields), typed)
      .transform((values, context) => {
        const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
        const { problem, ...window } = sleepWindow(values, entry);
        const minutes = window.minutes ?? typedMinutes(values);
        if (problem) refuse('wakeTime', problem);
        if (minutes === 0) refuse('minutes', 'Enter at least 1 minute, or leave this blank.');
        if (minutes > LIMITS.sleepMinutes) refuse('hours', TOO_LONG);
        return { ...window, date: values.date, quality: values.quality, minutes };
      }),
  rowOf: (values) => values,
};
