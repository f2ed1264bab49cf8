import { WEEKDAYS, datesOfMonth, formatMonth, weekdayOf } from './calendar.js';
import { emptyDay } from './days.js';
import { summariseDay } from './daySummary.js';
import { listOf } from '../basics/format.js';
import { LENSES } from './lenses.js';
import { DAY_STATUSES } from '../basics/vocabulary.js';
import { CATEGORIES } from './logTypes.js';

/** A month's loaded days as `{ date, number, weekday, name, day, summary, categories }`, ready for any lens. */
export const monthDays = (month, days) => {
  const monthName = formatMonth(month, 'MMMM');
  const firstWeekday = weekdayOf(days[0].date);
  return days.map((day, index) => {
    const summary = summariseDay(day);
    const weekday = (firstWeekday + index) % 7;
    return {
      date: day.date,
      number: index + 1,
      weekday,
      name: `${WEEKDAYS[weekday]} ${index + 1} ${monthName}`,
      day,
      summary,
      categories: Object.keys(CATEGORIES).filter((category) => summary.logged[category]),
    };
  });
};

export const blankMonthDays = (month) => monthDays(month, datesOfMonth(month).map(emptyDay));

export const hasRecords = ({ categories, summary }) => categories.length > 0 || summary.status !== 'open';

/** "Tuesday 6 April, rest day, meals, water and mood logged", followed by what the lens shows. */
export const speakDay = ({ date, name, summary, categories }, lens, today) => {
  const toCome = date > today;
  const value = LENSES[lens].read(summary);
  const whole = [
    name,
    date === today && 'today',
    toCome && 'still to come',
    summary.status !== 'open' && DAY_STATUSES[summary.status].toLowerCase(),
    categories.length > 0 ? `${listOf(categories)} logged` : !toCome && 'nothing logged',
  ].filter(Boolean);
  return [whole.join(', '), value && LENSES[lens].speak?.(value)].filter(Boolean).join('. ');
};
