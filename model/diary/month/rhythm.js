import { weekdayOf, weekdaysFrom } from '../calendar.js';
import { CATEGORY_CODES } from '../logTypes.js';

const marksOf = (category, figures) => {
  const recorded = figures.map(({ logged }) => logged.includes(category));
  return { recorded, count: recorded.filter(Boolean).length };
};

/** For each category, a mark for each of a month's days so far (`recorded`), their `count`, and the same by weekday. */
export const rhythmOf = (figures, weekStart) => {
  const firstWeekday = weekdayOf(figures[0].date);
  const on = (weekday) => figures.filter((_, index) => (firstWeekday + index) % 7 === weekday);
  return CATEGORY_CODES.map((category) => ({
    category,
    ...marksOf(category, figures),
    weekdays: weekdaysFrom(weekStart).map((weekday) => ({ weekday, ...marksOf(category, on(weekday)) })),
  }));
};
