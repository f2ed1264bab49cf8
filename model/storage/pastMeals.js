import { loadMeals } from './meals.js';
import { among } from './rowSql.js';

export const PAST_MEALS_PER_PAGE = 15;

const FROM_THE_START = ['9999', '', ''];

const place = (meal) => `(${meal}.date, ${meal}.createdAt, ${meal}.id)`;

export const loadMealsById = async (session, ids) =>
  new Map((await loadMeals(session, ...among('id', ids))).map((meal) => [meal.id, meal]));

const FOLDED = `(SELECT count(*) FROM Meal AS same WHERE same.signature = meal.signature) AS times,
  (SELECT id FROM Meal AS same WHERE same.signature = meal.signature ORDER BY date DESC, createdAt DESC LIMIT 1) AS latestId`;

const withMeals = async (session, rows) => {
  const meals = await loadMealsById(
    session,
    rows.map((row) => row.latestId),
  );
  return rows.map(({ latestId, times }) => ({ meal: meals.get(latestId), times }));
};

/**
 * A page of earlier meals, latest first, with identical ones folded into `{ meal, times }`. `next` is the `after` of
 * the following page, or null at the end.
 */
export const loadPastMeals = async (session, after = FROM_THE_START) => {
  const rows = await session.query(
    `SELECT meal.date, meal.createdAt, meal.id, ${FOLDED} FROM Meal AS meal
     WHERE meal.status = 'saved' AND ${place('meal')} < (?, ?, ?) AND meal.signature <> ''
       AND NOT EXISTS (
         SELECT 1 FROM Meal AS later WHERE later.signature = meal.signature AND ${place('later')} > ${place('meal')})
     ORDER BY meal.date DESC, meal.createdAt DESC, meal.id DESC LIMIT ?`,
    [...after, PAST_MEALS_PER_PAGE],
  );
  const last = rows[PAST_MEALS_PER_PAGE - 1];
  return { rows: await withMeals(session, rows), next: last ? [last.date, last.createdAt, last.id] : null };
};

/** As `loadPastMeals`, for the meals of a search, whose first ones `firstIds(count)` gives. */
export const loadFoundMeals = async (session, firstIds, after = 0) => {
  const end = after + PAST_MEALS_PER_PAGE;
  const ids = firstIds(end + 1);
  const rows = await session.query(
    `SELECT ${FOLDED} FROM json_each(?) AS found CROSS JOIN Meal AS meal ON meal.id = found.value ORDER BY found.key`,
    [JSON.stringify(ids.slice(after, end))],
  );
  return { rows: await withMeals(session, rows), next: ids.length > end ? end : null };
};

// Enough to show this month's habits; a fixed number keeps ten years as quick as one month.
const latest = (count) => `ORDER BY date DESC, createdAt DESC LIMIT ${count}`;

/** The latest meals (without their items), activities and water, latest first. */
export const loadRecentEntries = async (session) => ({
  meals: await session.query(
    `SELECT id, date, slot, signature FROM Meal WHERE status = 'saved' AND signature <> '' ${latest(90)}`,
  ),
  ...(await session.selectMany({ activities: ['ActivityEntry', latest(20)], water: ['WaterEntry', latest(40)] })),
});
