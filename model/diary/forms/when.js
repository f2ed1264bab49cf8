import { z } from 'zod';
import { clockOf, stampAt, stampForNewEntry } from '../../basics/dates.js';
import { date } from '../../basics/schemas/fields.js';

// A timed form holds `date`, `clock`, and the `stamp` that it opened with, which an unchanged time keeps.

export const clockField = z.iso.time({ precision: -1 }).nullable();

export const WHEN_SHAPE = { date, clock: clockField, stamp: z.string().nullable() };

export const whenOf = (entry) => ({ date: entry.date, clock: clockOf(entry.time), stamp: entry.time });

export const newWhen = (day, now) => whenOf({ date: day, time: stampForNewEntry(day, now) });

const offsetOf = (stamp) => stamp.replace(/^[^T]+T[\d:.]+/, '');

const isFromElsewhere = (stamp) => offsetOf(stampAt(stamp.slice(0, 10), clockOf(stamp))) !== offsetOf(stamp);

/** As `stampAt`, but a time that is corrected after a journey stays in the zone where it was logged. */
export const restamp = (day, clock, previous) => {
  const stamp = stampAt(day, clock, previous);
  if (stamp == null || stamp === previous || previous == null || !isFromElsewhere(previous)) return stamp;
  return `${day}T${clock}:00${offsetOf(previous)}`;
};

export const timeOf = (values) => restamp(values.date, values.clock, values.stamp);

/** The time that a new entry was started at, which holds on that date alone. */
export const presetClock = ({ stamp }, day) => (stamp?.startsWith(day) ? clockOf(stamp) : null);

export const hasPresetClock = (fields) => fields.clock === presetClock(fields, fields.date);

/** The fields that a picked date and time change. A preset time does not follow a new entry to another day. */
export const moveWhen = (fields, picked, { entry }) =>
  !entry && picked.date !== fields.date && hasPresetClock(fields)
    ? { date: picked.date, clock: presetClock(fields, picked.date) }
    : picked;
