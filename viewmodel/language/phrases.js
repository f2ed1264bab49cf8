import { plural, t } from '@lingui/core/macro';
import { shiftDate } from '../../model/basics/dates.js';
import { UNKNOWN, formatDay, formatNumber } from '../../model/basics/format.js';

/** "meals, water and mood" */
export const listOf = (parts) => {
  if (parts.length < 2) return parts.join('');
  const first = parts.slice(0, -1).join(', ');
  const last = parts.at(-1);
  return t`${first} and ${last}`;
};

export const formatDuration = (allMinutes) => {
  if (allMinutes == null) return UNKNOWN;
  const hours = Math.floor(Math.round(allMinutes) / 60);
  const minutes = Math.round(allMinutes) % 60;
  return t`${hours} h ${minutes} m`;
};

export const hoursText = (hours) => t`${hours} h`;

export const formatMinutes = (count) => {
  const minutes = formatNumber(count);
  return t`${minutes} min`;
};

export const entriesText = (count) => {
  const shown = formatNumber(count);
  return plural(count, { one: `${shown} entry`, other: `${shown} entries` });
};

export const stepsText = (count) => {
  const shown = formatNumber(count);
  return plural(count, { one: `${shown} step`, other: `${shown} steps` });
};

export const charactersText = (length, maxLength) => {
  const [used, limit] = [formatNumber(length), formatNumber(maxLength)];
  return t`${used} of ${limit} characters`;
};

export const rangeOfDays = (firstDay, lastDay) => t`${firstDay} to ${lastDay}`;

/** 'today', 'yesterday' or 'other', for a sentence that `select`s by it. */
export const nearDay = (date, today) =>
  date === today ? 'today' : date === shiftDate(today, -1) ? 'yesterday' : 'other';

export const nearDayName = (date, today) =>
  ({ today: t`Today`, yesterday: t`Yesterday`, other: null })[nearDay(date, today)];

export const dayName = (date, today) => nearDayName(date, today) ?? formatDay(date, today);
