import { mapKeys } from '../basics/objects.js';
import { TRACKS } from '../basics/vocabulary.js';
import { everydayWords } from '../diary/activityWords.js';
import { datesOfMonth } from '../diary/calendar.js';
import { summariseRatings } from '../diary/daySummary.js';
import { words } from '../foods/text.js';
import { subjectOf, subjectsOfDay, subjectsOfMeal } from './subjects.js';

// The index keeps, for each month, its subjects and the days and meals that hold each. It keeps nothing of the
// catalogue but ids, so a new catalogue or language outdates none of it. A set of a month's days is a number with a
// bit for each.

export const EVERY_DAY = 2 ** 31 - 1;

const bitOf = (date) => 1 << (Number(date.slice(8)) - 1);

export const datesIn = (month, days) => (days ? datesOfMonth(month).filter((date) => days & bitOf(date)) : []);

export const countDays = (days) => (days ? 1 + countDays(days & (days - 1)) : 0);

/** A day's mood or energy as one of the five ratings, or null. */
export const ratingOfDay = (day, track) => {
  const ratings = summariseRatings(day.moods, track);
  return ratings && Math.round(ratings.mean);
};

/** What is stored of a month. `sameAs` maps the id of each meal with foods to a text that identical meals share. */
export const packMonth = (days, sameAs) => {
  const daysByKey = new Map();
  const ratings = mapKeys(TRACKS, () => ({}));
  for (const day of days) {
    for (const { key } of subjectsOfDay(day)) daysByKey.set(key, daysByKey.get(key) | bitOf(day.date));
    for (const track of TRACKS) {
      const rating = ratingOfDay(day, track);
      if (rating) ratings[track][rating] |= bitOf(day.date);
    }
  }
  const keys = [...daysByKey.keys()];
  const places = new Map(keys.map((key, place) => [key, place]));
  const mealsById = new Map(days.flatMap((day) => day.meals).map((meal) => [meal.id, meal]));
  const meals = [...sameAs].map(([id, same]) => {
    const meal = mealsById.get(id);
    return [id, same, meal.recipeId, subjectsOfMeal(meal).map(({ key }) => places.get(key))];
  });
  return { keys, days: [...daysByKey.values()], ratings, meals };
};

/** A subject with its `names`, each as a list of folded words. */
export const openSubject = (key) => {
  const subject = subjectOf(key);
  const { kind, label, name, nameEn } = subject;
  subject.names = kind === 'tag' ? [] : [...new Set([label, name, nameEn])].filter(Boolean).map(words);
  if (kind === 'activity') subject.names.push(everydayWords(label));
  return subject;
};

/**
 * `{ months, subjects }` from a Map of packed months, latest first. `subjects` maps each key in the diary to its
 * subject, and takes over those of the index `before`.
 */
export const openWordIndex = (months, before = null) => {
  const subjects = new Map();
  for (const { keys } of months.values()) {
    for (const key of keys) if (!subjects.has(key)) subjects.set(key, before?.subjects.get(key) ?? openSubject(key));
  }
  return { months, subjects };
};
