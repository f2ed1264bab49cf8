import { findTreeProblem } from './itemTreeCheck.js';
import { monthsTouched } from './monthDigests.js';
import { among, rowsParameter, selectAsJson, upsertSql } from './rowSql.js';
import { TABLES } from './tables.js';

/** Items are always stored a whole meal or recipe at a time. */
const checkItemTrees = (table, rows) => {
  const trees = table === 'MealItem' ? [rows] : table === 'Recipe' ? rows.map((recipe) => recipe.items) : [];
  const found = trees.map(findTreeProblem).find(Boolean);
  if (found) throw new RangeError(`An item ${found.problem}.`);
};

/** What a queued job is handed. `put` and `remove` note in `changes` what they did, for Undo. */
export const createSession = (db, heldDigests = {}) => {
  const changes = [];
  const changedMonths = new Set();
  const note = (table, added, removed) => {
    changes.push({ table, added, removed });
    for (const month of monthsTouched(table, [...added, ...removed])) changedMonths.add(month);
  };
  const query = (sql, parameters = []) => db.getAllAsync(sql, parameters);
  const run = (sql, parameters = []) => db.runAsync(sql, parameters);

  /** Several `[table, clause, parameters]` selections by name, in one statement. */
  const selectMany = async (selections) => {
    const named = Object.entries(selections);
    const [row] = await query(
      `SELECT ${named.map(([name, [table, clause]]) => `(${selectAsJson(table, clause)}) AS "${name}"`).join(', ')}`,
      named.flatMap(([, [, , parameters = []]]) => parameters),
    );
    return Object.fromEntries(named.map(([name]) => [name, JSON.parse(row[name])]));
  };

  // Finding nothing gives no row, which takes expo-sqlite one trip to its thread instead of three.
  const select = async (table, clause, parameters) => {
    const [found] = await query(`${selectAsJson(table, clause)} HAVING count(*) > 0`, parameters);
    return found ? JSON.parse(found.json) : [];
  };

  const byKey = (table, keys) => among(TABLES[table].key, keys);

  const get = async (table, key) => (await select(table, ...byKey(table, [key])))[0] ?? null;

  /** Checked by the rules that restore uses, so that whatever is stored can also be restored. */
  const put = async (table, rows) => {
    if (rows.length === 0) return;
    const { schema, key } = TABLES[table];
    const added = rows.map((row) => schema.parse(row));
    checkItemTrees(table, added);
    const keys = added.map((row) => row[key]);
    const removed = await select(table, ...byKey(table, keys));
    await run(upsertSql(table), [rowsParameter(table, added)]);
    note(table, added, removed);
  };

  const removeWhere = async (table, clause, parameters) => {
    const removed = await select(table, clause, parameters);
    if (removed.length === 0) return;
    await run(`DELETE FROM ${table} ${clause}`, parameters);
    note(table, [], removed);
  };

  const remove = (table, keys) => removeWhere(table, ...byKey(table, keys));

  const withoutUndo = async (job) => {
    const noted = changes.length;
    await job();
    changes.length = noted;
  };

  return {
    withoutUndo,
    changes,
    changedMonths,
    heldDigests,
    query,
    run,
    select,
    selectMany,
    get,
    put,
    remove,
    removeWhere,
  };
};

export const reverseChanges = async (session, changes) => {
  for (const { table, added, removed } of changes.toReversed()) {
    const { key } = TABLES[table];
    const returning = new Set(removed.map((row) => row[key]));
    const leaving = added.map((row) => row[key]).filter((value) => !returning.has(value));
    if (leaving.length > 0) await session.remove(table, leaving);
    await session.put(table, removed);
  }
};
