import { LOG_TYPES } from '../diary/logTypes.js';
import { FIGURE_RULES, figuresOf } from '../diary/month/dayFigures.js';
import { loadDays } from './days.js';
import { among } from './rowSql.js';

// A year of entries is too much to read at a tap, so each day's figures are kept once they have been worked out.
// They are no part of the diary: any of them can be forgotten, and the next reading works them out again.

const KEPT = `FROM DayFigures WHERE rules = ${FIGURE_RULES} AND date BETWEEN ?1 AND ?2`;

const LOGGED_DATES = Object.values(LOG_TYPES)
  .map(({ table, saved }) => `SELECT date FROM ${table} WHERE ${saved} AND date BETWEEN ?1 AND ?2`)
  .join(' UNION ');

const READ = `SELECT (SELECT json_group_array(json(figures)) ${KEPT}) AS kept,
  (SELECT json_group_array(date) FROM (${LOGGED_DATES} EXCEPT SELECT date ${KEPT})) AS lacking`;

const KEEP = `REPLACE INTO DayFigures SELECT value->>'date', ${FIGURE_RULES}, value FROM json_each(?)`;

const workOut = async (session, dates) => {
  if (dates.length === 0) return [];
  const figures = (await loadDays(session, dates)).map((day) => figuresOf(day));
  await session.run(KEEP, [JSON.stringify(figures)]);
  return figures;
};

/** The figures of each day from `first` to `last` that has an entry, in the order of their dates. */
export const loadDayFigures = async (session, first, last) => {
  const [{ kept, lacking }] = await session.query(READ, [first, last]);
  const figures = [...JSON.parse(kept), ...(await workOut(session, JSON.parse(lacking)))];
  return figures.sort((one, other) => (one.date < other.date ? -1 : 1));
};

/** For the transaction that changes an entry on one of these dates. */
export const forgetDayFigures = (session, dates) => {
  const [clause, parameters] = among('date', dates);
  return session.run(`DELETE FROM DayFigures ${clause}`, parameters);
};

export const forgetAllDayFigures = (session) => session.run('DELETE FROM DayFigures');
