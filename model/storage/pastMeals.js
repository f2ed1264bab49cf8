import { loadMeals } from './meals.js';
import { among } from './rowSql.js';

export const PAST_MEALS_PER_PAGE = 15;

const FROM_THE_START = ['9999', '', ''];

const place = (meal) => `(${meal}.date, ${meal}.createdAt, ${meal}.id)`;

export const loadMealsById = async (session, ids) =>
  new Map((await loadMeals(session, ...among('id', ids))).map((meal) => [meal.id, meal]));

/**
 * A page of earlier meals, latest first, with identical ones folded into `{ meal, times }`. A meal matches when it
 * holds all `terms` or came from one of `recipeIds`. `next` is the `after` of the following page, or null at the end.
 */
export const loadPastMeals = async (session, { terms = [], recipeIds = [], after = FROM_THE_START }) => {
  const matches = (meal) => {
    const holdsTerms = terms.map(() => `instr(${meal}.searchText, ?)`).join(' AND ') || 'true';
    return recipeIds.length > 0
      ? `(${holdsTerms} OR ${meal}.recipeId IN (SELECT value FROM json_each(?)))`
      : holdsTerms;
  };
  const matching = recipeIds.length > 0 ? [...terms, JSON.stringify(recipeIds)] : terms;
  const rows = await session.query(
    `SELECT meal.date, meal.createdAt, meal.id,
       (SELECT count(*) FROM Meal AS same WHERE same.signature = meal.signature) AS times,
       (SELECT id FROM Meal AS same WHERE same.signature = meal.signature ORDER BY date DESC, createdAt DESC LIMIT 1) AS latestId
     FROM Meal AS meal
     WHERE meal.status = 'saved' AND ${place('meal')} < (?, ?, ?) AND ${matches('meal')} AND meal.signature <> ''
       AND NOT EXISTS (
         SELECT 1 FROM Meal AS later
         WHERE later.signature = meal.signature AND ${place('later')} > ${place('meal')} AND ${matches('later')})
     ORDER BY meal.date DESC, meal.createdAt DESC, meal.id DESC LIMIT ?`,
    [...after, ...matching, ...matching, PAST_MEALS_PER_PAGE],
  );
  const meals = await loadMealsById(
    session,
    rows.map((row) => row.latestId),
  );
  const last = rows[PAST_MEALS_PER_PAGE - 1];
  return {
    rows: rows.map(({ latestId, times }) => ({ meal: meals.get(latestId), times })),
    next: last ? [last.date, last.createdAt, last.id] : null,
  };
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
