import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { dateOfNoon, noonOf } from '../basics/dates.js';

// A month is 'YYYY-MM'. Weekdays count from Sunday, which is 0.

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

const twoDigits = (number) => String(number).padStart(2, '0');

export const monthOf = (date) => date.slice(0, 7);

export const yearOf = (month) => Number(month.slice(0, 4));

export const dayNumberOf = (date) => Number(date.slice(8));

export const monthsOfYear = (year) => Array.from({ length: 12 }, (_, index) => `${year}-${twoDigits(index + 1)}`);

/** Stays where it is at either end of the calendar. */
export const shiftMonth = (month, months) => {
  const next = monthOf(dateOfNoon(addMonths(noonOf(`${month}-01`), months)));
  return yearOf(next) < FIRST_YEAR || yearOf(next) > LAST_YEAR ? month : next;
};

export const datesOfMonth = (month) =>
  Array.from({ length: getDaysInMonth(noonOf(`${month}-01`)) }, (_, index) => `${month}-${twoDigits(index + 1)}`);

export const weekdayOf = (date) => noonOf(date).getDay();

export const weekdaysFrom = (weekStart) => COLUMNS.map((column) => (weekStart + column) % 7);

/** Four to six rows of seven dates, with null in the places of the months before and after. */
export const monthGrid = (month, weekStart) => {
  const dates = datesOfMonth(month);
  const blanks = (weekdayOf(dates[0]) - weekStart + 7) % 7;
  return Array.from({ length: Math.ceil((blanks + dates.length) / 7) }, (_, row) =>
    COLUMNS.map((column) => dates[row * 7 + column - blanks] ?? null),
  );
};
