import { datesOfMonth } from '../diary/calendar.js';
import { monthDays } from '../diary/monthDays.js';
import { loadDays } from './days.js';

/** `{ month, days }`, from one statement however long the diary is. */
export const loadMonth = async (session, month) => ({
  month,
  days: monthDays(month, await loadDays(session, datesOfMonth(month))),
});
