import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A date is 'YYYY-MM-DD', a clock is 'HH:mm', and a stamp is both with the UTC offset that held there and then.
// Stamps are read as text and never through the phone's present zone, so travel cannot move an entry.

export const dateOf = (moment) => lightFormat(moment, 'yyyy-MM-dd');

export const stampOf = (moment) => formatISO(moment);

export const clockOf = (stamp) => (stamp == null ? null : stamp.slice(11, 16));

/** Noon exists on every date, also where the clocks skip midnight. */
export const noonOf = (date) => parseISO(`${date}T12:00`);

export const shiftDate = (date, days) => dateOf(addDays(noonOf(date), days));

export const datesFrom = (first, count) => Array.from({ length: count }, (_, days) => shiftDate(first, days));

/** `weekStart` counts from Sunday, which is 0. */
export const firstOfWeek = (date, weekStart) => shiftDate(date, -((noonOf(date).getDay() - weekStart + 7) % 7));

/** An unchanged date and clock keep the `previous` stamp, and with it the offset where it was logged. */
export const stampAt = (date, clock, previous = null) => {
  if (clock == null) return null;
  if (previous?.startsWith(`${date}T${clock}`)) return previous;
  // The clock is kept as typed, even in the hour that a clock change skips.
  return `${date}T${clock}:00${stampOf(parseISO(`${date}T${clock}`)).slice(19)}`;
};

/** Only today's entries get the present time; on another day it would be made up. */
export const stampForNewEntry = (date, now) => (date === dateOf(now) ? stampOf(now) : null);

const DAWN_HOUR = 5;

export const isSmallHours = (now) => now.getHours() < DAWN_HOUR;
