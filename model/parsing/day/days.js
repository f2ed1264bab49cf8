// A word's `day` is an offset, "-1", or the offset from which a weekday is looked back for, and that weekday: "0 3".
import { firstOfWeek, shiftDate } from '../../basics/dates.js';

export const TODAY = '0';

export const dayOfListing = ({ day, weekday, pastWeekday }) =>
  pastWeekday ? `-1 ${pastWeekday}` : weekday ? `0 ${weekday}` : day;

export const isOtherDay = (day) => Boolean(day) && day !== TODAY;

/** `{ dayOffset, weekday? }` */
export const readDay = (day) => {
  const [dayOffset, weekday] = day.split(' ').map(Number);
  return weekday === undefined ? { dayOffset } : { dayOffset, weekday };
};

/** On a Monday, "same as Monday" is the one before. */
export const readEarlierDay = (day) => {
  const read = readDay(day);
  return 'weekday' in read ? { ...read, dayOffset: -1 } : read;
};

export const dateOfDay = ({ dayOffset, weekday }, countedFrom) => {
  const latest = shiftDate(countedFrom, dayOffset ?? 0);
  return weekday === undefined ? latest : firstOfWeek(latest, weekday);
};

/** The most days back that any of these days can lie. */
export const reachOf = (days) =>
  Math.max(0, ...days.map(({ dayOffset, weekday }) => (weekday === undefined ? 0 : 6) - (dayOffset ?? 0)));
