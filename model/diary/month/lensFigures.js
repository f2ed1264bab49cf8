import { mapKeys } from '../../basics/objects.js';
import { meanKnown, sumKnown } from '../../nutrition/totals.js';
import { weekdayOf, weekdaysFrom } from '../calendar.js';
import { periodRatings } from '../ratingInsights.js';
import { LENSES, isRating } from './lenses.js';

/** Days still to come are in no figure, whatever they hold. */
export const soFar = (days, today) => days.filter(({ date }) => date <= today);

const COMBINE = {
  logged: (values) => values.length,
  grades: (mixes) => mapKeys(Object.keys(mixes[0]), (grade) => sumKnown(mixes.map((mix) => mix[grade]))),
};

/**
 * What some days' figures come to in a lens, over the `dayCount` days that have a value: their average, or for Logged
 * their number, and for Grades their foods together. The `value` of no days is null.
 */
export const lensFigure = (lens, figures, units) => {
  const values = figures.map((day) => LENSES[lens].read(day, units)).filter((value) => value != null);
  return { value: values.length === 0 ? null : (COMBINE[lens] ?? meanKnown)(values), dayCount: values.length };
};

export const figuresByWeekday = (lens, figures, units, weekStart) => {
  const weekdays = figures.map(({ date }) => weekdayOf(date));
  const on = (weekday) => figures.filter((_, index) => weekdays[index] === weekday);
  return weekdaysFrom(weekStart).map((weekday) => ({ weekday, ...lensFigure(lens, on(weekday), units) }));
};

/** As Insights has them. The part null, for entries that name none, is there only if it has a rating. */
export const ratingsByPart = (track, days) =>
  periodRatings(days, track)
    .byPart.filter(({ part, ratings }) => part != null || ratings != null)
    .map(({ part, ratings }) => ({ part, value: ratings?.mean ?? null, dayCount: ratings?.recordedDays ?? 0 }));

/** Those of `tags` that these days hold, most days first. A tag counts whichever ratings its entry has. */
export const daysByTag = (tags, days) =>
  tags
    .map((tag) => ({
      ...tag,
      dayCount: days.filter(({ moods }) => moods.some(({ tagIds }) => tagIds.includes(tag.id))).length,
    }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((one, other) => other.dayCount - one.dayCount);

const TOP_RATING = 5;

/** The value of a full bar among these figures of a measure. Bars start at 0. */
export const fullBar = (lens, figures) =>
  isRating(lens) ? TOP_RATING : Math.max(1, ...figures.map(({ value }) => value ?? 0));
