import { z } from 'zod';
import { clockOf, dateOf, shiftDate, stampOf } from '../../basics/dates.js';
import { numberField, plainDigits } from '../../basics/numbers.js';
import { problem } from '../../basics/problems.js';
import { date, rating } from '../../basics/schemas/fields.js';
import { SLEEP_TOO_LONG, sleepWindow } from '../sleepWindow.js';
import { LIMITS, PART_OF_DAY_STARTS } from '../../basics/vocabulary.js';
import { clockField } from './when.js';

export const hasWindow = ({ bedtime, wakeTime }) => bedtime != null && wakeTime != null;

export const durationFields = (minutes) =>
  minutes == null
    ? { hours: '', minutes: '' }
    : { hours: String(Math.floor(minutes / 60)), minutes: String(minutes % 60) };

const fieldsOf = (entry) => ({
  date: entry.date,
  ...durationFields(entry.minutes),
  quality: entry.quality ?? null,
  bedtime: clockOf(entry.bedtime),
  wakeTime: clockOf(entry.wakeTime),
  // The date of the evening on which the bedtime was picked, if it was on one.
  pickedOnEvening: null,
});

const isBedtimeAlone = ({ hours, minutes, quality, bedtime, wakeTime }) =>
  bedtime != null && (quality ?? wakeTime) == null && `${hours}${minutes}`.trim() === '';

/** A bedtime alone, given in the evening, is that night's, which counts on the next day. */
export const wakeDateOf = (fields) =>
  fields.date === fields.pickedOnEvening && isBedtimeAlone(fields) ? shiftDate(fields.date, 1) : fields.date;

export const pickBedtime = (bedtime, { entry }, now) => {
  const { evening, morning } = PART_OF_DAY_STARTS;
  const isTonight = !entry && clockOf(stampOf(now)) >= evening && (bedtime >= evening || bedtime < morning);
  return { bedtime, pickedOnEvening: isTonight ? dateOf(now) : null };
};

/** A form that stayed open all night is finished on the day of waking. */
export const pickWakeTime = (wakeTime, fields, now) => ({
  wakeTime,
  date: fields.date < dateOf(now) ? wakeDateOf(fields) : fields.date,
});

const HOURS_AND_MINUTES = /^\s*(\d{1,2})\s*[:hu]\s*([0-5]\d)?\s*$/i;

const decimalHours = numberField({ max: LIMITS.sleepMinutes / 60, unit: 'hours' });

/** 7.5, 7:30 and 7h30 alike. */
const hoursField = z.string().transform((text, context) => {
  const [, hours, minutes = 0] = HOURS_AND_MINUTES.exec(plainDigits(text)) ?? [];
  if (hours != null) return Number(hours) + Number(minutes) / 60;
  const { data, error } = decimalHours.safeParse(text);
  if (!error) return data;
  context.addIssue({
    code: 'custom',
    message: text.includes(':') ? problem('notHoursAndMinutes') : error.issues[0].message,
  });
  return z.NEVER;
});

const typed = z.object({
  date,
  hours: hoursField,
  minutes: numberField({ max: LIMITS.sleepMinutes, whole: true, unit: 'minutes' }),
  quality: rating.nullable(),
  bedtime: clockField,
  wakeTime: clockField,
});

const typedMinutes = ({ hours, minutes }) =>
  hours == null && minutes == null ? null : Math.round((hours ?? 0) * 60) + (minutes ?? 0);

/** The minutes that the typed hours and minutes come to; null while they are blank or cannot be read. */
export const typedDuration = (fields) => {
  const { data } = typed.safeParse(fields);
  return data ? typedMinutes(data) : null;
};

export const sleepForm = {
  newFields: (opened) => fieldsOf({ date: opened.date }),
  fieldsOf: ({ entry }) => fieldsOf(entry),
  move: (_fields, picked) => ({ date: picked.date }),
  dayOf: wakeDateOf,
  isBlank: ({ hours, minutes, quality, bedtime, wakeTime }) =>
    (quality ?? bedtime ?? wakeTime) == null && `${hours}${minutes}`.trim() === '',
  schema: ({ entry }) =>
    z
      // Two times take the place of a typed duration, which is then out of sight.
      .preprocess(
        (fields) => ({ ...fields, date: wakeDateOf(fields), ...(hasWindow(fields) && { hours: '', minutes: '' }) }),
        typed,
      )
      .transform((values, context) => {
        const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
        const { problem: withTimes, ...window } = sleepWindow(values, entry);
        const minutes = window.minutes ?? typedMinutes(values);
        if (withTimes) refuse('wakeTime', withTimes);
        if (minutes === 0) refuse('minutes', problem('sleepTooShort'));
        if (minutes > LIMITS.sleepMinutes) refuse('hours', SLEEP_TOO_LONG);
        return { ...window, date: values.date, quality: values.quality, minutes };
      }),
  rowOf: (values) => values,
};
