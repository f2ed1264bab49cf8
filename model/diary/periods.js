import { shiftDate } from '../basics/dates.js';
import { problem } from '../basics/problems.js';
import { datesOfMonth, monthOf, shiftMonth } from './calendar.js';

// A period is `{ first, last }`, two dates that both count. Null leaves that end open.

export const WHOLE_DIARY = { first: null, last: null };

export const periodOfMonth = (month) => ({ first: `${month}-01`, last: datesOfMonth(month).at(-1) });

export const periodOfYear = (year) => ({ first: `${year}-01-01`, last: `${year}-12-31` });

export const usualPeriods = (today) => ({
  last7Days: { first: shiftDate(today, -6), last: today },
  last30Days: { first: shiftDate(today, -29), last: today },
  lastMonth: periodOfMonth(shiftMonth(monthOf(today), -1)),
  all: WHOLE_DIARY,
});

/** Its key in `usualPeriods`, or null. */
export const usualPeriodKey = ({ first, last }, today) =>
  Object.entries(usualPeriods(today)).find(([, usual]) => usual.first === first && usual.last === last)?.[0] ?? null;

export const periodProblem = ({ first, last }) => (first && last && first > last ? problem('periodBackwards') : null);
