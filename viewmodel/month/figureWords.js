import { plural, t } from '@lingui/core/macro';
import { UNKNOWN, details } from '../../model/basics/format.js';
import { categoryName } from '../language/vocabulary.js';
import { countDays, monthTitle } from './calendarWords.js';
import { lensName, valueText } from './lensWords.js';

// A figure is `{ value, dayCount }`, as `lensFigure` gives it.

/** "Mood in December" */
export const figureTitle = (lens, period) => {
  const name = lensName(lens);
  return t({ message: `${name} in ${period}`, comment: 'A lens and a month or year: Mood in December, Sleep in 2026' });
};

/** What a figure rests on. */
export const figureBasis = (lens, { dayCount: count }) => {
  if (count === 0) return t`No day has a value`;
  if (lens === 'logged') return t`Days with any entry`;
  if (lens === 'grades') return plural(count, { one: 'Foods of # day', other: 'Foods of # days' });
  return plural(count, { one: 'From # day', other: 'Average of # days' });
};

/** "3.4 · 12 days", beside a bar. */
export const figureText = (lens, { value, dayCount }, format) => {
  if (value == null) return UNKNOWN;
  return details(lens !== 'logged' && lens !== 'grades' && valueText(lens, value, format), countDays(dayCount));
};

/** "3.4 on average over 12 days" */
export const speakFigure = (lens, { value, dayCount: count }, format) => {
  if (value == null) return t`not recorded`;
  const amount = valueText(lens, value, format);
  if (lens === 'logged') return amount;
  if (lens === 'grades') return plural(count, { one: `${amount} on # day`, other: `${amount} over # days` });
  return plural(count, { one: `${amount} on # day`, other: `${amount} on average over # days` });
};

/** The one thing that a screen reader says of a month in Year. */
export const speakMonth = (lens, { month, toCome, figure }, format) =>
  toCome
    ? [monthTitle(month), t`still to come`].join(', ')
    : `${monthTitle(month)}. ${lensName(lens)}: ${speakFigure(lens, figure, format)}`;

const OUT_OF_WEEKDAYS = [
  (count, total) => plural(total, { one: `${count} of # Sunday`, other: `${count} of # Sundays` }),
  (count, total) => plural(total, { one: `${count} of # Monday`, other: `${count} of # Mondays` }),
  (count, total) => plural(total, { one: `${count} of # Tuesday`, other: `${count} of # Tuesdays` }),
  (count, total) => plural(total, { one: `${count} of # Wednesday`, other: `${count} of # Wednesdays` }),
  (count, total) => plural(total, { one: `${count} of # Thursday`, other: `${count} of # Thursdays` }),
  (count, total) => plural(total, { one: `${count} of # Friday`, other: `${count} of # Fridays` }),
  (count, total) => plural(total, { one: `${count} of # Saturday`, other: `${count} of # Saturdays` }),
];

/** "Activity: 1 of 4 Mondays, 4 of 5 Tuesdays", without the weekdays that have not come round yet. */
export const describeWeekdays = (category, weekdays, { lineEach = false } = {}) => {
  const parts = weekdays
    .filter(({ recorded }) => recorded.length > 0)
    .map(({ weekday, count, recorded }) => OUT_OF_WEEKDAYS[weekday](count, recorded.length));
  return `${categoryName(category)}:${lineEach ? '\n' : ' '}${parts.join(lineEach ? '\n' : ', ')}`;
};
