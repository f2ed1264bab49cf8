import { MACROS, MORE_NUTRIENTS, NUTRIENTS } from '../basics/nutrients.js';
import { mapKeys } from '../basics/objects.js';
import { FOOD_GROUP_CODES } from '../foods/groups.js';
import { leavesOf } from '../meals/tree.js';
import { itemFigures } from '../nutrition/itemFigures.js';
import { emptyGradeMix } from '../nutrition/mealGrade.js';
import { meanKnown, sumKnown } from '../nutrition/totals.js';
import { countedIntensity } from './activities.js';
import { summariseDay } from './daySummary.js';
import { periodRatings } from './ratingInsights.js';
import { INTENSITY_CODES } from '../basics/vocabulary.js';

export const SALT_REFERENCE_G = 6;

export const FRUIT_VEG_PORTION_G = 80;

const leavesOfDay = (day) => day.meals.flatMap((meal) => leavesOf(meal.items));

const lacking = (entries, field) => entries.filter((entry) => entry[field] == null).length;

const fruitVegGrams = ({ food, grams }) =>
  food?.fruitVegPct == null || grams == null ? null : (grams * food.fruitVegPct) / 100;

const waterMeasure = ({ ml, loggedMl, mealMl }) => ({ value: ml, missing: 0, loggedMl, mealMl });

/** Each figure of a day as `{ value, missing }`, where `missing` counts the meals, items or entries that it lacks. */
export const measuresOf = (day) => {
  const { meals, water, activity, sleep, steps } = summariseDay(day);
  // A meal that is only a line of text has no items to count, and still leaves every total short.
  const unlisted = day.meals.filter((meal) => meal.items.length === 0).length;
  const nutrient = (key) => ({ value: meals.total[key], missing: meals.total.unknown[key] + unlisted });
  const portions = leavesOfDay(day)
    .map(fruitVegGrams)
    .map((grams) => (grams == null ? null : grams / FRUIT_VEG_PORTION_G));
  return {
    gradeMix: meals.gradeMix,
    measures: {
      kcalIn: { value: meals.total.kcal, missing: meals.partialCount, estimated: meals.total.kcalEstimated },
      kcalOut: { value: activity.kcalOut, missing: lacking(day.activities, 'kcalOut') },
      ...mapKeys([...MACROS, ...MORE_NUTRIENTS], nutrient),
      salt: { ...nutrient('saltG'), estimated: meals.total.saltEstimated },
      fruitVeg: { value: sumKnown(portions), missing: portions.filter((part) => part == null).length + unlisted },
      activity: { value: activity.minutes, missing: lacking(day.activities, 'minutes') },
      water: waterMeasure(water),
      waterByOunces: waterMeasure(water.byOunces),
      sleep: { value: sleep.minutes, missing: lacking(day.sleep, 'minutes') },
      sleepQuality: { value: sleep.quality, missing: 0 },
      steps: { value: steps, missing: 0 },
    },
  };
};

/** Whole percentages of the three macronutrients' energy, which add up to 100; null unless all three are known. */
export const macroSplit = (measures) => {
  if (MACROS.some((key) => measures[key].value == null)) return null;
  const kcal = mapKeys(MACROS, (key) => measures[key].value * NUTRIENTS[key].kcalPerGram);
  const total = sumKnown(Object.values(kcal));
  if (total === 0) return null;
  const exact = mapKeys(MACROS, (key) => (kcal[key] / total) * 100);
  const split = mapKeys(MACROS, (key) => Math.floor(exact[key]));
  const byRemainder = [...MACROS].sort((one, other) => (exact[other] % 1) - (exact[one] % 1));
  for (const key of byRemainder.slice(0, 100 - sumKnown(Object.values(split)))) split[key] += 1;
  return split;
};

/** Items by food group, most first, and those of no group (null) last. Plain water counts as hydration instead. */
const foodGroupsOf = (days) => {
  const groups = days
    .flatMap(leavesOfDay)
    .filter((leaf) => !itemFigures(leaf).water)
    .map(({ food }) => (FOOD_GROUP_CODES.includes(food?.group) ? food.group : null));
  const tally = (group) => ({ group, count: groups.filter((each) => each === group).length });
  const named = FOOD_GROUP_CODES.map(tally).sort((one, other) => other.count - one.count);
  return [...named, tally(null)].filter(({ count }) => count > 0);
};

/** Minutes at each intensity; `assumed` are those among the moderate ones that name none. */
const intensityOf = (days) => {
  const activities = days.flatMap((day) => day.activities);
  const minutesWhere = (matches) => sumKnown(activities.filter(matches).map((entry) => entry.minutes));
  return {
    ...mapKeys(INTENSITY_CODES, (level) => minutesWhere((entry) => countedIntensity(entry) === level)),
    assumed: minutesWhere((entry) => entry.intensity == null),
  };
};

const periodOf = (days, { measures, gradeMix }) => ({
  empty: days.every((day) => !Object.values(summariseDay(day).logged).includes(true)),
  measures,
  gradeMix,
  macroSplit: macroSplit(measures),
  foodGroups: foodGroupsOf(days),
  intensity: intensityOf(days),
  mood: periodRatings(days, 'mood'),
  energy: periodRatings(days, 'energy'),
});

/** The insights with their water as the sum of its rows in this unit. */
export const withWaterIn = (unit, insights) =>
  unit === 'oz'
    ? { ...insights, measures: { ...insights.measures, water: insights.measures.waterByOunces } }
    : insights;

export const dayInsights = (day) => periodOf([day], measuresOf(day));

/** The mean over the days that recorded a value. A day without one is left out, and never counts as 0. */
const averageOf = (daily) => ({
  value: meanKnown(daily.map((day) => day.value)),
  recordedDays: daily.filter((day) => day.value != null).length,
  missing: sumKnown(daily.map((day) => day.missing)),
  estimated: daily.some((day) => day.estimated),
  daily,
});

/** As `dayInsights`, but each measure is a daily average, with the days' own figures in `daily`. */
export const weekInsights = (days) => {
  const each = days.map(measuresOf);
  const dailyOf = (key) => each.map(({ measures }, at) => ({ date: days[at].date, ...measures[key] }));
  return periodOf(days, {
    measures: mapKeys(Object.keys(each[0].measures), (key) => averageOf(dailyOf(key))),
    gradeMix: mapKeys(Object.keys(emptyGradeMix()), (grade) => sumKnown(each.map((day) => day.gradeMix[grade]))),
  });
};
