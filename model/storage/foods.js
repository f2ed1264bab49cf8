import { PER_100_FIELDS } from '../basics/nutrients.js';

const COLUMNS = [
  'id',
  'nameEn',
  'aliases',
  'group',
  'cuisine',
  ...PER_100_FIELDS,
  'fruitVegPct',
  'nutriGrade',
  'popularity',
];
const INSERT = `INSERT INTO Food (${COLUMNS.map((name) => `"${name}"`).join(', ')})
  SELECT ${COLUMNS.map((_, index) => `value->>${index}`).join(', ')} FROM json_each(?)`;

// Small batches, so that a keystroke or a save never waits long behind the catalogue.
const FOODS_PER_BATCH = 120;

/**
 * Fills the Food table unless it holds this catalogue, and says whether it did.
 * The version goes in last, so a load that was cut off starts over.
 */
export const loadCatalogue = async (store, catalogue) => {
  const [stored] = await store.read((session) => session.query('SELECT version FROM Catalogue'));
  if (stored?.version === catalogue.version) return false;
  await store.write(async (session) => {
    await session.run('DELETE FROM Catalogue');
    await session.run('DELETE FROM Food');
  });
  for (let first = 0; first < catalogue.size; first += FOODS_PER_BATCH) {
    const length = Math.min(FOODS_PER_BATCH, catalogue.size - first);
    const rows = Array.from({ length }, (_, offset) => COLUMNS.map((name) => catalogue.at(first + offset)[name]));
    await store.write((session) => session.run(INSERT, [JSON.stringify(rows)]));
  }
  await store.write((session) => session.run('INSERT INTO Catalogue VALUES (?)', [catalogue.version]));
  return true;
};

export const loadCuisines = async (session) =>
  (await session.query('SELECT DISTINCT cuisine FROM Food WHERE cuisine IS NOT NULL ORDER BY cuisine')).map(
    (row) => row.cuisine,
  );

/** The most eaten foods of a cuisine, or of all when it is null. */
export const loadPopularFoodIds = async (session, cuisine, limit) => {
  const [clause, parameters] = cuisine ? ['WHERE cuisine = ?', [cuisine]] : ['', []];
  const rows = await session.query(`SELECT id FROM Food ${clause} ORDER BY popularity DESC LIMIT ?`, [
    ...parameters,
    limit,
  ]);
  return rows.map((row) => row.id);
};

// Habits come from the latest meals alone, so that ten years cost no more than a month.
const MEALS_THAT_SHOW_HABITS = 120;

/** `{ foodId, times }` for what was eaten lately, latest first. */
export const loadFoodUsage = (session) =>
  session.query(
    `SELECT foodId, count(*) AS times
     FROM (SELECT id, date, createdAt FROM Meal WHERE status = 'saved' ORDER BY date DESC LIMIT ?) AS meal
     JOIN MealItem ON mealId = meal.id WHERE foodId IS NOT NULL
     GROUP BY foodId ORDER BY max(meal.date || meal.createdAt) DESC`,
    [MEALS_THAT_SHOW_HABITS],
  );
