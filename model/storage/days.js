import { shiftDate } from '../basics/dates.js';
import { groupIntoDays } from '../diary/days.js';
import { LOG_TYPES } from '../diary/logTypes.js';
import { isOpenNight } from '../diary/sleepClashes.js';
import { mealsFromRows } from '../meals/mealRows.js';
import { DRAFT_MEALS, mealSelections } from './meals.js';
import { among } from './rowSql.js';

const daySelections = (dates) => {
  const [onDates, parameters] = among('date', dates);
  return {
    ...Object.fromEntries(
      Object.values(LOG_TYPES).map(({ list, table, saved }) => [list, [table, `${onDates} AND ${saved}`, parameters]]),
    ),
    items: mealSelections(`${onDates} AND ${LOG_TYPES.meal.saved}`, parameters).items,
    statuses: ['DayStatus', onDates, parameters],
  };
};

/** Everything saved on these dates, a day for each and in their order, from one indexed statement. */
export const loadDays = async (session, dates) => groupIntoDays(dates, await session.selectMany(daySelections(dates)));

export const loadDay = async (session, date) => (await loadDays(session, [date]))[0];

/** A day with the night that begins on it and the drafts of every date, latest first, also from one statement. */
export const loadDayAndDrafts = async (session, date) => {
  const { meals: draftMeals, items: draftItems } = mealSelections(DRAFT_MEALS);
  const formDrafts = ['FormDraft', 'ORDER BY updatedAt DESC'];
  const nextSleep = ['SleepEntry', 'WHERE date = ?', [shiftDate(date, 1)]];
  const rows = await session.selectMany({ ...daySelections([date]), nextSleep, draftMeals, draftItems, formDrafts });
  return {
    day: groupIntoDays([date], rows)[0],
    nextNight: rows.nextSleep.find(isOpenNight) ?? null,
    mealDrafts: mealsFromRows(rows.draftMeals, rows.draftItems),
    formDrafts: rows.formDrafts,
  };
};

export const setDayStatus = (session, date, status) =>
  status === 'open' ? session.remove('DayStatus', [date]) : session.put('DayStatus', [{ date, status }]);
