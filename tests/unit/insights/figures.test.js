import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { datesFrom } from '../../../model/basics/dates.js';
import { emptyDay } from '../../../model/diary/days.js';
import { dayInsights, macroSplit, weekInsights } from '../../../model/diary/insights.js';
import { tidy } from '../../../model/nutrition/totals.js';
import { loadDays } from '../../../model/storage/days.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { mealOn, seedWorkedWeek } from '../../support/workedWeek.js';

const DATES = datesFrom('2026-12-28', 7);

const store = await openStore(openSqlite());
await store.write((session) => seedWorkedWeek(session, DATES[0]));
const days = await store.read((session) => loadDays(session, DATES));
const week = weekInsights(days);

const _ = null;
const WORKED = {
  kcalIn: { daily: [400, _, 800, _, _, 600, _], average: 600, missing: [1, 0, 0, 1, 0, 0, 0] },
  kcalOut: { daily: [380, _, 120, _, _, _, _], average: 250, missing: [1, 0, 0, 0, 0, 0, 0] },
  protein: { daily: [11, _, 5, _, _, 15, _], average: 10.333333, missing: [1, 0, 1, 1, 0, 0, 0] },
  carbs: { daily: [64.2, _, 65, _, _, 90, _], average: 73.066667, missing: [1, 0, 1, 1, 0, 0, 0] },
  fat: { daily: [8, _, 25, _, _, 15, _], average: 16, missing: [1, 0, 1, 1, 0, 0, 0] },
  sugar: { daily: [19.5, _, 40, _, _, 1.5, _], average: 20.333333, missing: [1, 0, 1, 1, 0, 0, 0] },
  satFat: { daily: [0.5, _, 12, _, _, 1.5, _], average: 4.666667, missing: [1, 0, 1, 1, 0, 0, 0] },
  fibre: { daily: [11.2, _, 1, _, _, 15, _], average: 9.066667, missing: [1, 0, 1, 1, 0, 0, 0] },
  salt: { daily: [3, _, 1, _, _, 0, _], average: 1.333333, missing: [1, 0, 1, 1, 0, 0, 0] },
  fruitVeg: { daily: [3.5, _, 0, _, _, 0, _], average: 1.166667, missing: [1, 0, 1, 1, 0, 0, 0] },
  activity: { daily: [50, _, 40, _, _, _, _], average: 45, missing: [1, 0, 0, 0, 0, 0, 0] },
  water: { daily: [950, _, 1050, _, _, _, _], average: 1000, missing: [0, 0, 0, 0, 0, 0, 0] },
  // 8.5 + 16.9 + 6.8 and 35.5 fl oz.
  waterByOunces: {
    daily: [952.267652, _, 1049.860299, _, _, _, _],
    average: 1001.063976,
    missing: [0, 0, 0, 0, 0, 0, 0],
  },
  sleep: { daily: [480, _, _, _, _, 390, _], average: 435, missing: [0, 0, 1, 0, 0, 0, 0] },
  sleepQuality: { daily: [3.75, _, 3, _, _, _, _], average: 3.375, missing: [0, 0, 0, 0, 0, 0, 0] },
  steps: { daily: [9000, _, 0, _, _, 6000, _], average: 5000, missing: [0, 0, 0, 0, 0, 0, 0] },
};

for (const [key, measure] of Object.entries(week.measures)) {
  test(`the worked week's ${key} matches, by day and as an average over the days that recorded it`, () => {
    const daily = measure.daily.map((day) => day.value);
    const missing = measure.daily.map((day) => day.missing);
    assert.deepEqual({ daily, average: tidy(measure.value), missing }, WORKED[key]);
    assert.equal(measure.recordedDays, WORKED[key].daily.filter((value) => value != null).length);
    assert.deepEqual(
      days.map((day) => dayInsights(day).measures[key].value),
      WORKED[key].daily,
    );
  });
}

test("the worked week's grade mix, split, food groups and intensities match", () => {
  assert.deepEqual(week.gradeMix, { A: 3, B: 0, C: 0, D: 0, E: 1, unrated: 4 });
  assert.deepEqual(week.macroSplit, { protein: 9, carbs: 61, fat: 30 });
  assert.deepEqual(week.intensity, { light: 40, moderate: 20, vigorous: 30, assumed: 20 });
  assert.deepEqual(
    week.foodGroups.map(({ group, count }) => `${group} ${count}`),
    ['starches 2', 'fruit 1', 'sweets 1', 'dishes 1', 'null 3'],
  );
});

test("the worked week's mood and energy match", () => {
  const means = (points) => points.map((point) => point.ratings?.mean ?? null);
  assert.deepEqual(week.mood.ratings, { mean: 10 / 3, min: 1, max: 5, count: 6, recordedDays: 3 });
  assert.deepEqual(means(week.mood.byDay), [3, _, 5, _, _, 2, _]);
  assert.deepEqual(means(week.mood.byPart), [3.5, _, _, 2, 3]);
  assert.deepEqual(week.energy.ratings, { mean: 3, min: 1, max: 5, count: 3, recordedDays: 3 });
  assert.deepEqual(means(week.energy.byDay), [1, _, 3, _, _, 5, _]);
  assert.deepEqual(means(week.energy.byPart), [3, 1, _, _, 5]);
});

test('salt is an estimate on the days with an estimated item, and in every average over such a day', () => {
  assert.deepEqual(
    week.measures.salt.daily.map((day) => day.estimated),
    [true, false, false, false, false, false, false],
  );
  assert.equal(week.measures.salt.estimated, true);
  assert.equal(weekInsights(days.slice(1)).measures.salt.estimated, false);
});

test('a day is empty without entries, whatever its status', () => {
  assert.deepEqual(
    days.map((day) => dayInsights(day).empty),
    [false, true, false, false, true, false, true],
  );
});

test('an empty week has no figure, and none is 0', () => {
  const { empty, measures, macroSplit: split, mood, foodGroups } = weekInsights(DATES.map(emptyDay));
  assert.deepEqual([empty, split, mood.ratings, foodGroups], [true, null, null, []]);
  for (const { value, recordedDays } of Object.values(measures)) assert.deepEqual([value, recordedDays], [null, 0]);
});

test('a meal without items leaves every food total marked as short', () => {
  const saturday = days[5];
  const { measures } = dayInsights({ ...saturday, meals: [...saturday.meals, mealOn(saturday.date, 'dinner', [])] });
  assert.deepEqual(measures.kcalIn, { value: 600, missing: 1, estimated: false });
  for (const key of ['protein', 'carbs', 'fat', 'salt', 'fruitVeg']) assert.equal(measures[key].missing, 1);
});

test('a split item counts through its parts, once', () => {
  const [breakfast, ...rest] = days[0].meals;
  const parent = { ...breakfast.items[1], id: 'parent', kind: 'split', children: breakfast.items };
  assert.deepEqual(
    dayInsights({ ...days[0], meals: [{ ...breakfast, items: [parent] }, ...rest] }),
    dayInsights(days[0]),
  );
});

const splitOf = (protein, carbs, fat) =>
  macroSplit({ protein: { value: protein }, carbs: { value: carbs }, fat: { value: fat } });

test('there is no split without all three macronutrients, or without any energy', () => {
  assert.equal(splitOf(20, null, 5), null);
  assert.equal(splitOf(0, 0, 0), null);
});

test('a split always adds up to 100', () => {
  const grams = fc.integer({ min: 1, max: 500000 }).map((milligrams) => milligrams / 1000);
  const addsUp = (...values) => Object.values(splitOf(...values)).reduce((sum, share) => sum + share) === 100;
  fc.assert(fc.property(grams, grams, grams, addsUp), { seed: 6, numRuns: 1000, examples: [[9, 9, 4]] });
});
