import { among, insertSql, rowsParameter, selectAsJson } from './rowSql.js';
import { startInRegion } from './settings.js';
import { SCHEMA_VERSION } from './store.js';
import { TABLES } from './tables.js';

// Rows cross in batches, so that no single text grows with the diary.
const ROWS_PER_BATCH = 2000;

const TABLE_NAMES = Object.keys(TABLES);

/** A table's rows in the order that they were stored, as pieces of JSON that are never parsed here. */
const exportRows = async (session, table) => {
  const batch = `WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_BATCH}`;
  const sql = `SELECT (${selectAsJson(table, batch)}) AS json,
    (SELECT max(rowid) FROM (SELECT rowid FROM ${table} ${batch})) AS last`;
  const pieces = [];
  for (let after = 0; ;) {
    const [{ json, last }] = await session.query(sql, [after, after]);
    if (last == null) return pieces;
    if (pieces.length > 0) pieces.push(',');
    pieces.push(json.slice(1, -1));
    after = last;
  }
};

/** The backup file's text, in pieces. It is one queued job, so no write can fall between two tables. */
export const exportBackup = (store, exportedAt) =>
  store.read(async (session) => {
    const pieces = [`{"schemaVersion":${SCHEMA_VERSION},"exportedAt":${JSON.stringify(exportedAt)},"tables":{`];
    for (const table of TABLE_NAMES) {
      pieces.push(`${table === TABLE_NAMES[0] ? '' : ','}"${table}":[`, ...(await exportRows(session, table)), ']');
    }
    return [...pieces, '}}\n'];
  });

const emptyTables = async (session) => {
  for (const table of TABLE_NAMES.toReversed()) await session.run(`DELETE FROM ${table}`);
};

/** While SQLite stores one batch on its own thread, the next is written out on this one. */
const insertRows = async (session, table, rows) => {
  const batchFrom = async (first) => {
    await new Promise((resolve) => setTimeout(resolve));
    return rowsParameter(table, rows.slice(first, first + ROWS_PER_BATCH));
  };
  let batch = rowsParameter(table, rows.slice(0, ROWS_PER_BATCH));
  for (let next = ROWS_PER_BATCH; next < rows.length; next += ROWS_PER_BATCH) {
    [, batch] = await Promise.all([session.run(insertSql(table), [batch]), batchFrom(next)]);
  }
  if (rows.length > 0) await session.run(insertSql(table), [batch]);
};

/** Replaces the whole diary, in one transaction, with `tables` that `readBackup` has checked. */
export const restoreBackup = (store, { tables }) =>
  store.rewrite(async (session) => {
    const sent = await session.query("SELECT id FROM FeedbackOutbox WHERE state = 'sent'");
    await emptyTables(session);
    for (const table of TABLE_NAMES) await insertRows(session, table, tables[table]);
    // Feedback that was waiting when the backup was made may have been sent since.
    const [sentSince, parameters] = among(
      'id',
      sent.map((row) => row.id),
    );
    await session.run(`UPDATE FeedbackOutbox SET state = 'sent' ${sentSince}`, parameters);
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
    if (busy) throw new Error('The database is in use elsewhere.');
  });
