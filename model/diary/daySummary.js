import { mapKeys } from '../basics/objects.js';
import { unitGrams } from '../meals/amounts.js';
import { leavesOf } from '../meals/tree.js';
import { itemFigures } from '../nutrition/itemFigures.js';
import { gradeMix } from '../nutrition/mealGrade.js';
import { meanKnown, sumKnown, totalOf } from '../nutrition/totals.js';
import { CATEGORIES, LOG_TYPES, isPartial, kindOfCategory } from './logTypes.js';

const valuesOf = (entries, field) => entries.map((entry) => entry[field]);

/** One track, mood or energy, of entries in the order of the day; null when none rates it. */
export const summariseRatings = (entries, track) => {
  const ratings = valuesOf(entries, track).filter((rating) => rating != null);
  if (ratings.length === 0) return null;
  return {
    mean: meanKnown(ratings),
    min: Math.min(...ratings),
    max: Math.max(...ratings),
    count: ratings.length,
    latest: ratings.at(-1),
  };
};

/** Weighted by duration; ratings without one count only when no rated entry has one. */
const sleepQuality = (entries) => {
  const timed = entries.filter((entry) => entry.quality != null && entry.minutes != null);
  if (timed.length === 0) return meanKnown(valuesOf(entries, 'quality'));
  return sumKnown(timed.map((entry) => entry.quality * entry.minutes)) / sumKnown(valuesOf(timed, 'minutes'));
};

const waterInMeals = (leaves) =>
  sumKnown(
    leaves
      .filter((leaf) => itemFigures(leaf).water && leaf.grams != null)
      .map((leaf) => Math.round(leaf.grams / unitGrams(leaf, 'ml'))),
  );

/** The figures that Home, Day, Insights, Journal and Month all show for a day. Unknown is null, never 0. */
export const summariseDay = (day) => {
  const leaves = day.meals.flatMap((meal) => leavesOf(meal.items));
  const figures = leaves.map(itemFigures);
  const loggedMl = sumKnown(valuesOf(day.water, 'ml'));
  const mealMl = waterInMeals(leaves);
  const mood = summariseRatings(day.moods, 'mood');
  const energy = summariseRatings(day.moods, 'energy');
  return {
    date: day.date,
    status: day.status,
    meals: {
      count: day.meals.length,
      partialCount: day.meals.filter((meal) => isPartial('meal', meal)).length,
      total: totalOf(figures),
      gradeMix: gradeMix(figures),
    },
    water: { ml: sumKnown([loggedMl, mealMl]), loggedMl, mealMl },
    activity: {
      count: day.activities.length,
      minutes: sumKnown(valuesOf(day.activities, 'minutes')),
      kcalOut: sumKnown(valuesOf(day.activities, 'kcalOut')),
    },
    sleep: {
      count: day.sleep.length,
      minutes: sumKnown(valuesOf(day.sleep, 'minutes')),
      quality: sleepQuality(day.sleep),
    },
    mood,
    energy,
    steps: day.steps[0]?.steps ?? null,
    logged: {
      ...mapKeys(Object.keys(CATEGORIES), (category) => day[LOG_TYPES[kindOfCategory(category)].list].length > 0),
      water: loggedMl != null || mealMl != null,
      // A note alone is a mood entry, and leaves the day no less logged.
      mood: mood != null || day.moods.some((entry) => isPartial('mood', entry)),
      energy: energy != null,
    },
  };
};
