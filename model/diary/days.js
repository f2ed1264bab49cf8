import { mealsFromRows } from '../meals/mealRows.js';
import { leavesOf } from '../meals/tree.js';
import { itemFigures } from '../nutrition/itemFigures.js';
import { clockOf } from '../basics/dates.js';
import { PART_OF_DAY_STARTS } from '../basics/vocabulary.js';

// A day is `{ date, meals, water, activities, sleep, moods, steps, status }`, each list in the order of the day.

const USUAL_CLOCKS = { breakfast: '08:00', lunch: '12:30', snack: '15:30', dinner: '18:30' };
const END_OF_DAY = '24:00';

/** Where an entry stands in its day: at its time, or where its slot or part of day usually is. */
const PLACES = {
  sleep: (entry) => clockOf(entry.wakeTime) ?? '00:00',
  meal: (meal) => clockOf(meal.time) ?? USUAL_CLOCKS[meal.slot],
  water: (entry) => clockOf(entry.time) ?? END_OF_DAY,
  activity: (entry) => clockOf(entry.time) ?? END_OF_DAY,
  mood: (entry) => clockOf(entry.time) ?? PART_OF_DAY_STARTS[entry.partOfDay] ?? END_OF_DAY,
  steps: () => END_OF_DAY,
};

const placeOf = (kind, entry) => `${PLACES[kind](entry)} ${entry.createdAt ?? '~'}`;

const inOrder = (list, place) =>
  list
    .map((value) => [place(value), value])
    .sort(([one], [other]) => (one < other ? -1 : one > other ? 1 : 0))
    .map(([, value]) => value);

export const emptyDay = (date) => ({
  date,
  meals: [],
  water: [],
  activities: [],
  sleep: [],
  moods: [],
  steps: null,
  status: 'open',
});

const LISTS = { sleep: 'sleep', meal: 'meals', water: 'water', activity: 'activities', mood: 'moods' };

export const groupIntoDays = (dates, rows) => {
  const days = new Map(dates.map((date) => [date, emptyDay(date)]));
  const entries = { ...rows, meals: mealsFromRows(rows.meals, rows.items) };
  for (const [kind, list] of Object.entries(LISTS)) {
    for (const entry of inOrder(entries[list], (row) => placeOf(kind, row))) days.get(entry.date)[list].push(entry);
  }
  for (const { date, steps } of rows.steps) days.get(date).steps = steps;
  for (const { date, status } of rows.statuses) days.get(date).status = status;
  return [...days.values()];
};

/** Every entry of the day as `{ key, kind, entry }`, earliest first. */
export const timelineOf = (day) => {
  const entries = Object.entries(LISTS).flatMap(([kind, list]) =>
    day[list].map((entry) => ({ key: `${kind}:${entry.id}`, kind, entry })),
  );
  if (day.steps != null) {
    entries.push({ key: `steps:${day.date}`, kind: 'steps', entry: { date: day.date, steps: day.steps } });
  }
  return inOrder(entries, ({ kind, entry }) => placeOf(kind, entry));
};

/** True when an entry lacks its main value, and so stays out of that value's averages. */
export const isPartial = (kind, entry) => {
  if (kind === 'meal') {
    return entry.items.length === 0 || leavesOf(entry.items).some((leaf) => itemFigures(leaf).kcal == null);
  }
  if (kind === 'mood') return entry.mood == null && entry.energy == null;
  return (kind === 'activity' || kind === 'sleep') && entry.minutes == null;
};
