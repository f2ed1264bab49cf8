import { mapKeys } from '../basics/objects.js';
import { PART_OF_DAY_STARTS } from '../basics/vocabulary.js';
import { unitGrams } from '../meals/amounts.js';
import { leavesOf } from '../meals/tree.js';
import { itemFigures } from '../nutrition/itemFigures.js';
import { gradeMix } from '../nutrition/mealGrade.js';
import { meanKnown, sumKnown, totalOf } from '../nutrition/totals.js';
import { CATEGORY_CODES, LOG_TYPES, isNoteAlone, isPartial, kindOfCategory } from './logTypes.js';
import { asShownInOunces } from './waterAmount.js';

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
  };
};

/** The last rating of the day, but not one for a part of day that is still to come at `clock`, if there is another. */
export const latestRating = (entries, track, clock) => {
  const rated = entries.filter((entry) => entry[track] != null);
  const isToCome = (entry) => clock != null && entry.time == null && PART_OF_DAY_STARTS[entry.partOfDay] > clock;
  return (rated.findLast((entry) => !isToCome(entry)) ?? rated[0])?.[track];
};

/** Weighted by duration; ratings without one count only when no rated entry has one. */
const sleepQuality = (entries) => {
  const timed = entries.filter((entry) => entry.quality != null && entry.minutes != null);
  if (timed.length === 0) return meanKnown(valuesOf(entries, 'quality'));
  return sumKnown(timed.map((entry) => entry.quality * entry.minutes)) / sumKnown(valuesOf(timed, 'minutes'));
};

export const waterInMeals = (leaves) =>
  sumKnown(
    leaves
      .filter((leaf) => itemFigures(leaf).water && leaf.grams != null)
      .map((leaf) => Math.round(leaf.grams / unitGrams(leaf, 'ml'))),
  );

const waterOf = (loggedMls, mealMl) => ({
  ml: sumKnown([...loggedMls, mealMl]),
  loggedMl: sumKnown(loggedMls),
  mealMl,
});

/** The figures that Home, Day, Insights, Journal and Month all show for a day. Unknown is null, never 0. */
export const summariseDay = (day) => {
  const leaves = day.meals.flatMap((meal) => leavesOf(meal.items));
  const figures = leaves.map(itemFigures);
  const water = waterOf(valuesOf(day.water, 'ml'), waterInMeals(leaves));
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
    water: {
      ...water,
      byOunces: waterOf(valuesOf(day.water, 'ml').map(asShownInOunces), asShownInOunces(water.mealMl)),
    },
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
      ...mapKeys(CATEGORY_CODES, (category) => day[LOG_TYPES[kindOfCategory(category)].list].length > 0),
      water: water.ml != null,
      // A note alone is a mood entry, and leaves the day no less logged.
      mood: mood != null || day.moods.some(isNoteAlone),
      energy: energy != null,
    },
  };
};
