import { t } from '@lingui/core/macro';
import { formatNumber } from '../../model/basics/format.js';
import { LENSES, isRating, showsIn } from '../../model/diary/month/lenses.js';
import { listOf } from '../language/phrases.js';
import { ratingWord } from '../language/vocabulary.js';
import { dateTitle } from './calendarWords.js';
import { lensName, shortText, valueText } from './lensWords.js';

/** "Good", or "Very low to Great" for a day whose ratings differ. */
export const describeRange = (track, ratings) => {
  if (ratings == null) return t`Not rated`;
  const [lowest, highest] = [ratingWord(track, ratings.min), ratingWord(track, ratings.max)];
  return ratings.min === ratings.max ? lowest : t`${lowest} to ${highest}`;
};

/** A measure in a day's cell. Ratings are a range, so that a day of 1 and 5 does not read as a day of 3. */
export const cellText = (lens, { figures, summary }, format) => {
  if (isRating(lens) && summary[lens]) return [...new Set([summary[lens].min, summary[lens].max])].join('–');
  const text = shortText(lens, LENSES[lens].read(figures, format), format);
  return lens === 'calories' && figures.kcalIsPartial ? `${text}+` : text;
};

const describeCalories = (figures, format) => {
  if (figures.kcal == null) return t`not known`;
  const amount = format.energyOf(figures);
  return figures.kcalIsPartial ? t`at least ${amount}` : amount;
};

const describeValue = (lens, { figures, summary }, format) => {
  if (isRating(lens)) return describeRange(lens, summary[lens]);
  if (lens === 'calories') return describeCalories(figures, format);
  const value = LENSES[lens].read(figures, format);
  const amount = value == null ? t`no duration` : valueText(lens, value, format);
  const quality = lens === 'sleep' && summary.sleep.quality != null && formatNumber(summary.sleep.quality, 1);
  return quality ? t`${amount}, quality ${quality}` : amount;
};

const LISTED = {
  meals: () => t({ message: 'meals', context: 'in a list of what was logged' }),
  water: () => t({ message: 'water', context: 'in a list of what was logged' }),
  activity: () => t({ message: 'activity', context: 'in a list of what was logged' }),
  sleep: () => t({ message: 'sleep', context: 'in a list of what was logged' }),
  mood: () => t({ message: 'mood', context: 'in a list of what was logged' }),
  energy: () => t({ message: 'energy', context: 'in a list of what was logged' }),
  steps: () => t({ message: 'steps', context: 'in a list of what was logged' }),
};

/** "Tuesday 6 April, rest day, meals, water and mood logged", followed by what the lens shows. */
export const speakDay = (monthDay, lens, today, format) => {
  const { date, figures, summary } = monthDay;
  const toCome = date > today;
  const categories = listOf(figures.logged.map((category) => LISTED[category]()));
  const whole = [
    dateTitle(date),
    date === today && t`today`,
    toCome && t`still to come`,
    summary.status === 'done' && t`day done`,
    summary.status === 'rest' && t`rest day`,
    categories ? t`${categories} logged` : !toCome && t`nothing logged`,
  ]
    .filter(Boolean)
    .join(', ');
  if (lens === 'logged' || !showsIn(lens, figures)) return whole;
  const name = lens === 'grades' ? t`Grade mix` : lensName(lens);
  return `${whole}. ${name}: ${describeValue(lens, monthDay, format)}`;
};
