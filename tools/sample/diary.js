import { shiftDate, stampAt } from '../../model/basics/dates.js';
import { mealRows } from '../../model/meals/mealRows.js';
import { SCHEMA_VERSION } from '../../model/storage/store.js';
import { TABLES } from '../../model/storage/tables.js';
import { chanceFrom } from './chance.js';
import { entriesOfDay } from './entries.js';
import { habitRows, makeHabits } from './habits.js';
import { mealsOfDay, placeMeal, typedMeal } from './meals.js';

const DAYS_PER_YEAR = 365.25;

const rowsOfMeals = (meals) => {
  const rows = meals.map(mealRows);
  return { Meal: rows.map(({ meal }) => meal), MealItem: rows.flatMap(({ items }) => items) };
};

/** A day now and then, and a week away each year, hold nothing. */
const isEmptyDay = (daysAgo, chance) =>
  daysAgo > 1 && ((daysAgo % 365 > 200 && daysAgo % 365 <= 207) || daysAgo % 23 === 12 || chance.happens(0.02));

/** An unfinished meal and form, and feedback that is sent already, so that restoring the sample sends nothing. */
const looseEnds = (date, chance) => {
  const updatedAt = stampAt(date, '21:00');
  const entryId = chance.newId();
  const feedback = { text: 'Please add more soups.', screen: 'MealLogger', appVersion: '0.1.0', state: 'sent' };
  return {
    ...rowsOfMeals([placeMeal(typedMeal('pear and walnuts', chance), date, 'snack', chance)]),
    FormDraft: [
      { id: `Mood:${entryId}`, form: 'Mood', date, entryId, fields: { date, note: 'Slept in, and' }, updatedAt },
    ],
    FeedbackOutbox: [{ ...feedback, id: chance.newId(), createdAt: updatedAt }],
  };
};

/**
 * A lifelike backup of `years` that ends on `today`. Each day is seeded by how long ago it is,
 * so a month and a decade end with the same weeks.
 */
export const sampleBackup = (years, today) => {
  const days = Math.max(1, Math.round(years * DAYS_PER_YEAR));
  const since = stampAt(shiftDate(today, 1 - days), '06:00');
  const tables = Object.fromEntries(Object.keys(TABLES).map((table) => [table, []]));
  const add = (rowsByTable) => {
    for (const [table, rows] of Object.entries(rowsByTable)) {
      tables[table].push(...rows.map((row) => TABLES[table].schema.parse(row)));
    }
  };
  const habits = makeHabits(chanceFrom('habits'), since);
  for (let daysAgo = days - 1; daysAgo >= 0; daysAgo--) {
    const [date, chance] = [shiftDate(today, -daysAgo), chanceFrom(`day ${daysAgo}`)];
    if (daysAgo < days - 1 && isEmptyDay(daysAgo, chance)) continue;
    add(rowsOfMeals(mealsOfDay(date, chance, habits)));
    add(entriesOfDay(date, chance, habits));
  }
  add(habitRows(habits, tables, since));
  add(looseEnds(shiftDate(today, days > 1 ? -1 : 0), chanceFrom('loose ends')));
  return { schemaVersion: SCHEMA_VERSION, exportedAt: stampAt(today, '23:59'), tables };
};
