import { problem } from '../basics/problems.js';
import { readBackup } from './backupFile/readBackup.js';
import { among, insertSql, rowsParameter, selectAsJson } from './rowSql.js';
import { startInRegion } from './settings.js';
import { SCHEMA_VERSION } from './store.js';
import { TABLES } from './tables.js';
import { COPY_RECIPES_INTO_MEALS } from './upgradeRecipeMeals.js';

// Rows cross in batches, so that no single text grows with the diary.
const ROWS_PER_BATCH = 1000;

const TABLE_NAMES = Object.keys(TABLES);

/** Hands `write(json, count)` a table's rows in the order that they were stored, as JSON that is never parsed here. */
const exportRows = async (session, table, write) => {
  const batch = `WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_BATCH}`;
  const sql = `SELECT (${selectAsJson(table, batch)}) AS json, max(rowid) AS last, count(*) AS count
    FROM (SELECT rowid FROM ${table} ${batch})`;
  for (let after = 0; ;) {
    const [{ json, last, count }] = await session.query(sql, [after, after]);
    if (count === 0) return;
    await write(`${after === 0 ? '' : ','}${json.slice(1, -1)}`, count);
    after = last;
  }
};

const COUNT_ROWS = `SELECT ${TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table})`).join(' + ')} AS total`;

/** Hands the backup file's text to `write`, in pieces. It is one queued job, so no write can fall between two tables. */
export const exportBackup = (store, exportedAt, write, onProgress = () => {}) =>
  store.read(async (session) => {
    const [{ total }] = await session.query(COUNT_ROWS);
    let written = 0;
    const writeRows = async (json, count) => {
      await write(json);
      written += count;
      onProgress(written / total);
    };
    await write(`{"schemaVersion":${SCHEMA_VERSION},"exportedAt":${JSON.stringify(exportedAt)},"tables":{`);
    for (const table of TABLE_NAMES) {
      await write(`${table === TABLE_NAMES[0] ? '' : '],'}"${table}":[`);
      await exportRows(session, table, writeRows);
    }
    await write(']}}\n');
  });

const emptyTables = async (session) => {
  for (const table of TABLE_NAMES.toReversed()) await session.run(`DELETE FROM ${table}`);
};

/** While SQLite stores one batch on its own thread, the next is read and checked on this one. */
const insertFile = async (session, file, onProgress) => {
  let storing = Promise.resolve([{}]);
  const awaitStored = async () => {
    const [{ status, reason }] = await storing;
    if (status === 'rejected') throw reason;
  };
  const onRows = async (table, rows) => {
    const batch = rowsParameter(table, rows);
    await awaitStored();
    storing = Promise.allSettled([session.run(insertSql(table), [batch])]);
  };
  // Also after a refusal, so that no insert comes after the rollback.
  return readBackup(file, { onRows, onProgress }).finally(awaitStored);
};

/**
 * Replaces the whole diary with a backup file's, in one transaction, which a fault anywhere in the file rolls back.
 * `finish(session, backup)` gets what `readBackup` found, within that transaction.
 */
export const restoreBackup = (store, file, { onProgress, finish } = {}) =>
  store.rewrite(async (session) => {
    const sent = await session.query("SELECT id FROM FeedbackOutbox WHERE state = 'sent'");
    await emptyTables(session);
    const backup = await insertFile(session, file, onProgress);
    const runAmong = (sql, column, values) => {
      const [clause, parameters] = among(column, values);
      return session.run(`${sql} ${clause}`, parameters);
    };
    await runAmong('DELETE FROM MealItem', 'mealId', backup.brokenMealIds);
    await runAmong('DELETE FROM Meal', 'id', backup.brokenMealIds);
    await session.run(COPY_RECIPES_INTO_MEALS);
    // Feedback that was waiting when the backup was made may have been sent since.
    await runAmong(
      "UPDATE FeedbackOutbox SET state = 'sent'",
      'id',
      sent.map((row) => row.id),
    );
    await finish?.(session, backup);
  });

/** Removes everything of the person's own, in one transaction. The catalogue stays. */
export const eraseDiary = (store, region = null) =>
  store.rewrite(async (session) => {
    await emptyTables(session);
    await startInRegion(session, region);
  });

/** Deleted text stays in the file's free pages and in its log until both are rewritten. No transaction allows that. */
export const scrubDatabase = (store) =>
  store.read(async (session) => {
    await session.run('VACUUM');
    const [{ busy }] = await session.query('PRAGMA wal_checkpoint(TRUNCATE)');
    if (busy) throw new Error(problem('databaseInUse'));
  });
