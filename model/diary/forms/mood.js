import { z } from 'zod';
import { shiftDate } from '../../basics/dates.js';
import { textField } from '../../basics/numbers.js';
import { rating } from '../../basics/schemas/fields.js';
import { LIMITS, PART_OF_DAY_CODES, PART_OF_DAY_STARTS, TRACKS } from '../../basics/vocabulary.js';
import { tagIdsIn, tagsField } from '../tags.js';
import { WHEN_SHAPE, hasPresetClock, moveWhen, newWhen, presetClock, timeOf, whenOf } from './when.js';

/** The small hours are still night. */
export const partOfDayAt = (clock) => {
  if (clock == null) return null;
  return Object.keys(PART_OF_DAY_STARTS).findLast((part) => PART_OF_DAY_STARTS[part] <= clock) ?? 'night';
};

const isSmallHoursClock = (clock) => clock != null && clock < PART_OF_DAY_STARTS.morning;

const PAST_IN_SMALL_HOURS = ['afternoon', 'evening'];

/**
 * An entry about another part of the day drops the time that it opened with, which would put it in the wrong place.
 * In the small hours, afternoon and evening are those just past.
 */
export const choosePartOfDay = (fields, partOfDay, { entry }) => {
  const chosen = { partOfDay, partChosen: !entry && partOfDay != null };
  if (fields.clock != null && !hasPresetClock(fields)) return chosen;
  const date = fields.movedBack ? shiftDate(fields.date, 1) : fields.date;
  const preset = presetClock(fields, date);
  const movedBack = isSmallHoursClock(preset) && PAST_IN_SMALL_HOURS.includes(partOfDay);
  const clock = partOfDay == null || partOfDay === partOfDayAt(preset) ? preset : null;
  return { ...chosen, clock, movedBack, date: movedBack ? shiftDate(date, -1) : date };
};

/** A part of day that went with the old time goes with the new one; one that was chosen apart from it stays. */
const move = (fields, picked, opened) => {
  const when = { ...moveWhen(fields, picked, opened), movedBack: false };
  const newTime = when.clock !== fields.clock && (when.clock != null || when.date !== fields.date);
  const follows = newTime && fields.partOfDay === partOfDayAt(fields.clock);
  return follows ? { ...when, partOfDay: partOfDayAt(when.clock) } : when;
};

/** What the form holds, for its button and its notice: "mood", "energy", "mood and energy", "note" or "entry". */
export const moodSubject = (fields) =>
  TRACKS.filter((track) => fields[track] != null).join(' and ') || (fields.note.trim() ? 'note' : 'entry');

// `partChosen` tells a tapped part of day from the clock's, and `movedBack` a date that the part of day set.
const UNCHOSEN = { partChosen: false, movedBack: false };

/** A part of day alone is an entry when it was chosen, and not when it is the clock's or is left over from one. */
const isPartAlone = (fields, entry) => {
  if (fields.partOfDay == null) return false;
  if (!entry) return fields.partChosen || fields.partOfDay !== partOfDayAt(fields.clock);
  return (entry.mood ?? entry.energy ?? entry.note ?? entry.tagIds[0]) == null;
};

export const moodForm = {
  newFields: ({ date, now }) => {
    const when = newWhen(date, now);
    return { ...when, ...UNCHOSEN, mood: null, energy: null, partOfDay: partOfDayAt(when.clock), tags: '', note: '' };
  },
  fieldsOf: ({ entry }) => ({
    ...whenOf(entry),
    ...UNCHOSEN,
    mood: entry.mood,
    energy: entry.energy,
    partOfDay: entry.partOfDay,
    tags: tagsField(entry.tagIds),
    note: entry.note ?? '',
  }),
  move,
  textsOf: ({ note }) => [note],
  isBlank: (fields, { entry }) => moodSubject(fields) === 'entry' && !fields.tags && !isPartAlone(fields, entry),
  schema: () =>
    z.object({
      ...WHEN_SHAPE,
      mood: rating.nullable(),
      energy: rating.nullable(),
      partOfDay: z.enum(PART_OF_DAY_CODES).nullable(),
      tags: z.string(),
      note: textField(LIMITS.note),
    }),
  rowOf: ({ clock, stamp, tags, ...values }) => ({
    ...values,
    tagIds: tagIdsIn(tags),
    time: timeOf({ date: values.date, clock, stamp }),
  }),
};
