import { datesOfMonth } from '../calendar.js';
import { emptyDay } from '../days.js';
import { summariseDay } from '../daySummary.js';
import { figuresOf } from './dayFigures.js';

/** A loaded day as `{ date, day, summary, figures }`, ready for any lens. */
export const monthDayOf = (day) => {
  const summary = summariseDay(day);
  return { date: day.date, day, summary, figures: figuresOf(summary) };
};

export const blankMonthDays = (month) => datesOfMonth(month).map(emptyDay).map(monthDayOf);

export const hasRecords = ({ figures, summary }) => figures.logged.length > 0 || summary.status !== 'open';
