import { z } from 'zod';
import { textField } from '../../basics/numbers.js';
import { oneOf, rating } from '../../basics/schemas/fields.js';
import { LIMITS, PARTS_OF_DAY, PART_OF_DAY_STARTS } from '../../basics/vocabulary.js';
import { WHEN_SHAPE, hasPresetClock, moveWhen, newWhen, presetClock, timeOf, whenOf } from './when.js';

/** The small hours are still night. */
export const partOfDayAt = (clock) => {
  if (clock == null) return null;
  return Object.keys(PART_OF_DAY_STARTS).findLast((part) => PART_OF_DAY_STARTS[part] <= clock) ?? 'night';
};

/** A new entry about another part of the day drops its preset time, which would put it in the wrong place. */
export const choosePartOfDay = (fields, partOfDay, { entry }) => {
  if (entry || (fields.clock != null && !hasPresetClock(fields))) return { partOfDay };
  const preset = presetClock(fields, fields.date);
  return { partOfDay, clock: partOfDay == null || partOfDay === partOfDayAt(preset) ? preset : null };
};

/** A part of day that went with the old time goes with the new one; one that was chosen apart from it stays. */
const move = (fields, picked, opened) => {
  const when = moveWhen(fields, picked, opened);
  const newTime = when.clock !== fields.clock && (when.clock != null || when.date !== fields.date);
  const follows = newTime && fields.partOfDay === partOfDayAt(fields.clock);
  return follows ? { ...when, partOfDay: partOfDayAt(when.clock) } : when;
};

/** What the form holds, for its button and its notice: "mood", "energy", "mood and energy", "note" or "entry". */
export const moodSubject = (fields) =>
  ['mood', 'energy'].filter((track) => fields[track] != null).join(' and ') || (fields.note.trim() ? 'note' : 'entry');

export const moodForm = {
  newFields: ({ date, now }) => {
    const when = newWhen(date, now);
    return { ...when, mood: null, energy: null, partOfDay: partOfDayAt(when.clock), note: '' };
  },
  fieldsOf: ({ entry }) => ({
    ...whenOf(entry),
    mood: entry.mood,
    energy: entry.energy,
    partOfDay: entry.partOfDay,
    note: entry.note ?? '',
  }),
  move,
  textsOf: ({ note }) => [note],
  // A part of day that the clock preset is not something that the person wrote.
  isBlank: (fields, { entry }) =>
    moodSubject(fields) === 'entry' &&
    (fields.partOfDay == null || (!entry && fields.partOfDay === partOfDayAt(fields.clock))),
  schema: () =>
    z.object({
      ...WHEN_SHAPE,
      mood: rating.nullable(),
      energy: rating.nullable(),
      partOfDay: oneOf(PARTS_OF_DAY).nullable(),
      note: textField(LIMITS.note),
    }),
  rowOf: ({ clock, stamp, ...values }) => ({ ...values, time: timeOf({ date: values.date, clock, stamp }) }),
};
