import { loadDays } from './days.js';
import { DAY_TABLES } from './monthDigests.js';

const DAYS_PER_PAGE = 20;

/** The period's dates that have a saved entry or a status, earliest first. */
export const loadLoggedDates = async (session, { first, last }) => {
  const selects = Object.entries(DAY_TABLES).map(
    ([table, saved]) => `SELECT date FROM ${table} WHERE ${saved} AND date BETWEEN ? AND ?`,
  );
  const bounds = selects.flatMap(() => [first ?? '0000-01-01', last ?? '9999-12-31']);
  return (await session.query(`${selects.join(' UNION ')} ORDER BY date`, bounds)).map((row) => row.date);
};

/** Hands `take(days, shareDone)` these dates' days a page at a time, so that years of them are never held at once. */
export const pageThroughDays = async (session, dates, take) => {
  for (let start = 0; start < dates.length; start += DAYS_PER_PAGE) {
    const days = await loadDays(session, dates.slice(start, start + DAYS_PER_PAGE));
    await take(days, (start + days.length) / dates.length);
  }
};
