import { WEEKDAYS, weekdaysFrom } from './calendar.js';
import { countOf } from '../basics/format.js';
import { CATEGORIES } from './logTypes.js';

/**
 * For each category, a mark for every day so far (`recorded`), their `count`, and the same by weekday.
 * Days still to come are left out, whatever they hold.
 */
export const rhythmOf = (days, today, weekStart) => {
  const soFar = days.filter(({ date }) => date <= today);
  const columns = weekdaysFrom(weekStart).map((weekday) => [weekday, soFar.filter((day) => day.weekday === weekday)]);
  return Object.keys(CATEGORIES).map((category) => {
    const isRecorded = ({ summary }) => summary.logged[category];
    return {
      category,
      recorded: soFar.map(isRecorded),
      count: soFar.filter(isRecorded).length,
      weekdays: columns.map(([weekday, alike]) => ({
        weekday,
        count: alike.filter(isRecorded).length,
        outOf: alike.length,
      })),
    };
  });
};

/** "Activity: 1 of 4 Mondays, 4 of 5 Tuesdays", without the weekdays that have not come round yet. */
export const describeWeekdays = (category, weekdays, { lineEach = false } = {}) => {
  const parts = weekdays
    .filter(({ outOf }) => outOf > 0)
    .map(({ weekday, count, outOf }) => `${count} of ${countOf(outOf, WEEKDAYS[weekday])}`);
  return `${CATEGORIES[category]}:${lineEach ? '\n' : ' '}${parts.join(lineEach ? '\n' : ', ')}`;
};
