import { t } from '@lingui/core/macro';
import { UNKNOWN, formatMean, formatNumber } from '../../model/basics/format.js';
import { LENSES, isRating } from '../../model/diary/month/lenses.js';
import { describeGradeMix } from '../foods/gradeWords.js';
import { formatDuration, formatMinutes, hoursText, stepsText } from '../language/phrases.js';
import { categoryName } from '../language/vocabulary.js';
import { countDays } from './calendarWords.js';

const OWN_NAMES = { logged: () => t`Logged`, grades: () => t`Grades`, calories: () => t`Calories` };

export const lensName = (lens) => OWN_NAMES[lens]?.() ?? categoryName(lens);

const IN_FULL = {
  logged: countDays,
  mood: formatMean,
  energy: formatMean,
  sleep: (minutes) => formatDuration(minutes),
  grades: (mix) => describeGradeMix(mix),
  water: (ml, format) => format.water(ml),
  activity: formatMinutes,
  steps: (steps) => stepsText(Math.round(steps)),
  calories: (kcal, format) => format.energy(kcal),
};

export const valueText = (lens, value, format) => (value == null ? UNKNOWN : IN_FULL[lens](value, format));

const shortDuration = (value) => {
  const hours = Math.floor(Math.round(value) / 60);
  const minutes = String(Math.round(value) % 60).padStart(hours > 0 ? 2 : 1, '0');
  return hours > 0
    ? t({ message: `${hours}h${minutes}`, comment: 'A duration in a calendar cell: 7h30' })
    : t({ message: `${minutes}m`, comment: 'Minutes in a calendar cell: 45m' });
};

const inThousands = (number) => {
  const thousands = formatNumber(number / 1000, 1);
  return t({ message: `${thousands}k`, comment: 'Thousands in a calendar cell: 8.4k' });
};

/** A measure's value for a seventh of the screen, or with `tiny` for a twelfth. The key names its unit. */
export const shortText = (lens, value, format, { tiny = false } = {}) => {
  if (value == null) return UNKNOWN;
  if (isRating(lens)) return formatMean(value);
  if (lens === 'sleep') return tiny ? formatMean(value / 60) : shortDuration(value);
  if (lens === 'activity') return tiny ? formatNumber(value) : shortDuration(value);
  const { steps, size } = LENSES[lens].scaleIn(format);
  const number = value / size;
  if (tiny && number >= 10000) return inThousands(Math.round(number / 1000) * 1000);
  return number >= 1000 && (tiny || steps.at(-1) >= 10000) ? inThousands(number) : formatNumber(number);
};

const stepText = (lens, step) => {
  if (lens === 'activity') return formatMinutes(step);
  return lens === 'sleep' ? hoursText(step / 60) : formatNumber(step);
};

/** Where each of a measure's five shades starts. */
export const shadeTitles = (lens, format) => {
  const steps = LENSES[lens].scaleIn(format).steps.map((step) => stepText(lens, step));
  return [`< ${steps[0]}`, ...steps.map((step) => `${step}+`)];
};

const unitOf = (lens, format) => ({ water: format.waterParts(0)[1], calories: format.energyUnit })[lens];

/** Under Year's key. */
export const yearNote = (lens, format) => {
  if (lens === 'logged') return t`Under each month: its days with an entry.`;
  if (lens === 'grades') return t`Under each month: all of its foods, from A to E.`;
  if (lens === 'sleep') return t`Under each month: its average in hours.`;
  if (lens === 'activity') return t`Under each month: its average in minutes.`;
  const unit = unitOf(lens, format);
  return unit ? t`Under each month: its average in ${unit}.` : t`Under each month: its average.`;
};

/** Under Month's key. */
export const monthNote = (lens, format) => {
  const unit = unitOf(lens, format);
  const average = t`Lowest to highest, shaded by the average.`;
  return {
    logged: t`Hold a date for its summary and status.`,
    mood: average,
    energy: average,
    sleep: t`Sleep and naps, on the day of waking.`,
    grades: t`Each bar is a day’s foods, from A to E.`,
    water: t`Water in ${unit}, also that in meals.`,
    activity: t`The time of all of a day’s activities.`,
    steps: t`A day’s steps; k is a thousand.`,
    calories: t`Meals in ${unit}; + marks a partial total.`,
  }[lens];
};

export const noneInMonth = (lens) =>
  ({
    logged: t`Nothing logged in this month.`,
    mood: t`No mood logged in this month.`,
    energy: t`No energy logged in this month.`,
    sleep: t`No sleep logged in this month.`,
    grades: t`No foods to grade in this month.`,
    water: t`No water logged in this month.`,
    activity: t`No activity logged in this month.`,
    steps: t`No steps logged in this month.`,
    calories: t`No meals logged in this month.`,
  })[lens];
