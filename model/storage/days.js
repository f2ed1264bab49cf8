import { groupIntoDays } from '../diary/days.js';
import { mealSelections } from './meals.js';
import { among } from './rowSql.js';

/** Everything saved on these dates, a day for each and in their order, from one indexed statement. */
export const loadDays = async (session, dates) => {
  const [onDates, parameters] = among('date', dates);
  const rows = await session.selectMany({
    ...mealSelections(`${onDates} AND status = 'saved'`, parameters),
    water: ['WaterEntry', onDates, parameters],
    activities: ['ActivityEntry', onDates, parameters],
    sleep: ['SleepEntry', onDates, parameters],
    moods: ['MoodEntry', onDates, parameters],
    steps: ['StepsEntry', onDates, parameters],
    statuses: ['DayStatus', onDates, parameters],
  });
  return groupIntoDays(dates, rows);
};

export const loadDay = async (session, date) => (await loadDays(session, [date]))[0];

export const setDayStatus = (session, date, status) =>
  status === 'open' ? session.remove('DayStatus', [date]) : session.put('DayStatus', [{ date, status }]);
