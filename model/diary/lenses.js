import { describeGradeMix } from '../nutrition/gradeWords.js';
import { formatDuration, formatNumber } from '../basics/format.js';
import { ratingWord } from '../basics/vocabulary.js';
import { CATEGORIES } from './logTypes.js';

/** "Good", or "Very low to Great" for a day whose ratings differ. */
export const describeRange = (track, { min, max }) =>
  min == null ? 'Not rated' : [...new Set([min, max])].map((rating) => ratingWord(track, rating)).join(' to ');

// A range and never a mean, so that a day of 1 and 5 does not look like a day of 3.
const ratingLens = (track) => ({
  title: CATEGORIES[track],
  read: (summary) =>
    summary.logged[track] ? { min: summary[track]?.min ?? null, max: summary[track]?.max ?? null } : null,
  speak: (range) => `${CATEGORIES[track]}: ${describeRange(track, range)}`,
});

const describeSleep = ({ minutes, quality }) =>
  [minutes == null ? 'no duration' : formatDuration(minutes), quality != null && `quality ${formatNumber(quality, 1)}`]
    .filter(Boolean)
    .join(', ');

const anyOf = (values, result) => (Object.values(values).some(Boolean) ? result : null);

/** Each way to draw the grid. `read(summary)` is what a day's cell shows, or null when it has nothing to show. */
export const LENSES = {
  logged: { title: 'Logged', read: ({ logged }) => anyOf(logged, logged) },
  mood: ratingLens('mood'),
  energy: ratingLens('energy'),
  sleep: {
    title: CATEGORIES.sleep,
    read: ({ logged, sleep }) => (logged.sleep ? sleep : null),
    speak: (sleep) => `Sleep: ${describeSleep(sleep)}`,
  },
  grades: {
    title: 'Grades',
    read: ({ meals }) => anyOf(meals.gradeMix, meals.gradeMix),
    speak: (mix) => `Grade mix: ${describeGradeMix(mix)}`,
  },
};

/** The hours at which sleep takes the next darker shade. They are steps of a scale, and no advice. */
export const SLEEP_SHADE_HOURS = [6, 7, 8, 9];

/** From 1 to 5, like a rating. */
export const sleepShade = (minutes) => 1 + SLEEP_SHADE_HOURS.filter((hours) => minutes >= hours * 60).length;

/** "7h30", which fits a cell. */
export const shortDuration = (minutes) => `${Math.floor(minutes / 60)}h${String(minutes % 60).padStart(2, '0')}`;
