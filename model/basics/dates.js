import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { offsetAt } from './zone.js';

// A date is 'YYYY-MM-DD', a clock is 'HH:mm', and a stamp is both with the UTC offset that held there and then.
// Stamps are read as text and never through the phone's present zone, so travel cannot move an entry.

const MINUTE_MS = 60000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const offsetText = (minutes) => {
  if (minutes === 0) return 'Z';
  return `${minutes < 0 ? '-' : '+'}${new Date(Math.abs(minutes) * MINUTE_MS).toISOString().slice(11, 16)}`;
};

/** The date, hour and offset of a moment all come from here, and never from the Date itself (see zone.js). */
export const stampOf = (moment) => {
  const time = moment.getTime();
  const offset = offsetAt(time);
  return new Date(time + offset * MINUTE_MS).toISOString().slice(0, 19) + offsetText(offset);
};

export const dateOf = (moment) => stampOf(moment).slice(0, 10);

export const hourOf = (moment) => Number(stampOf(moment).slice(11, 13));

export const clockOf = (stamp) => (stamp == null ? null : stamp.slice(11, 16));

/** For calendar sums and formats only, not a moment. Noon exists on every date, also where the clocks skip midnight. */
export const noonOf = (date) => parseISO(`${date}T12:00`);

export const dateOfNoon = (noon) => lightFormat(noon, 'yyyy-MM-dd');

export const shiftDate = (date, days) => dateOfNoon(addDays(noonOf(date), days));

export const datesFrom = (first, count) => Array.from({ length: count }, (_, days) => shiftDate(first, days));

/** `weekStart` counts from Sunday, which is 0. */
export const firstOfWeek = (date, weekStart) => shiftDate(date, -((noonOf(date).getDay() - weekStart + 7) % 7));

/** An unchanged date and clock keep the `previous` stamp, and with it the offset where it was logged. */
export const stampAt = (date, clock, previous = null) => {
  if (clock == null) return null;
  if (previous?.startsWith(`${date}T${clock}`)) return previous;
  // The clock is kept as typed, even in the hour that a clock change skips. An hour that comes twice is the first.
  const asUtc = Date.parse(`${date}T${clock}:00Z`);
  return `${date}T${clock}:00${offsetText(offsetAt(asUtc - offsetAt(asUtc - DAY_MS) * MINUTE_MS))}`;
};

/** Only today's entries get the present time; on another day it would be made up. */
export const stampForNewEntry = (date, now) => (date === dateOf(now) ? stampOf(now) : null);

const DAWN_HOUR = 5;

export const isSmallHours = (now) => hourOf(now) < DAWN_HOUR;
