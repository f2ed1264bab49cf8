import { mealsFromRows } from '../meals/mealRows.js';
import { LOG_TYPES } from './logTypes.js';

// A day is `{ date, status }` and, under each log type's `list`, its entries in the order of the day.

const placeOf = (kind, entry) => `${LOG_TYPES[kind].place(entry)} ${entry.createdAt ?? '~'}`;

const inOrder = (list, place) =>
  list
    .map((value) => [place(value), value])
    .sort(([one], [other]) => (one < other ? -1 : one > other ? 1 : 0))
    .map(([, value]) => value);

export const emptyDay = (date) => ({
  date,
  status: 'open',
  ...Object.fromEntries(Object.values(LOG_TYPES).map(({ list }) => [list, []])),
});

export const groupIntoDays = (dates, rows) => {
  const days = new Map(dates.map((date) => [date, emptyDay(date)]));
  const entries = { ...rows, meals: mealsFromRows(rows.meals, rows.items) };
  for (const [kind, { list }] of Object.entries(LOG_TYPES)) {
    for (const entry of inOrder(entries[list], (row) => placeOf(kind, row))) days.get(entry.date)[list].push(entry);
  }
  for (const { date, status } of rows.statuses) days.get(date).status = status;
  return [...days.values()];
};

/** Every entry of the day as `{ key, kind, entry }`, earliest first. */
export const timelineOf = (day) =>
  inOrder(
    Object.entries(LOG_TYPES).flatMap(([kind, { list, key }]) =>
      day[list].map((entry) => ({ key: `${kind}:${entry[key]}`, kind, entry })),
    ),
    ({ kind, entry }) => placeOf(kind, entry),
  );

/** A timeline where two or more water entries are one `{ key, glasses }`, in the place of the first. */
export const foldWater = (timeline) => {
  const water = timeline.filter(({ kind }) => kind === 'water');
  if (water.length < 2) return timeline;
  const folded = { key: 'water', glasses: water.map(({ entry }) => entry) };
  return timeline.flatMap((row) => (row.kind !== 'water' ? [row] : row === water[0] ? [folded] : []));
};
