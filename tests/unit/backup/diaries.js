import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { restoreBackup } from '../../../model/storage/backup.js';
import { startOverview } from '../../../model/storage/overview.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { sampleBackup } from '../../../tools/sample/diary.js';
import { backupText, fileOf } from '../../support/backupFile.js';

/** `FULL_COUNTS=1` runs the long form of the property, mutation and kill tests. */
export const runs = (quick, full) => (process.env.FULL_COUNTS ? full : quick);

export const EXPORTED_AT = '2027-01-06T12:00:00+01:00';

export const exportText = (store) => backupText(store, EXPORTED_AT);

export const tablesIn = async (store) => JSON.parse(await exportText(store)).tables;

export const restoreText = async (store, text) => restoreBackup(store, fileOf(text));

export const storeWith = async (backup, db = openSqlite()) => {
  const store = await openStore(db);
  await restoreText(store, JSON.stringify(backup));
  return store;
};

export const overviewOfBackup = ({ tables }) => {
  const overview = startOverview();
  for (const [table, rows] of Object.entries(tables)) overview.add(table, rows);
  return overview.result();
};

/** A sample of `days` days, with rows in every table. */
export const sampleOf = (days, today = '2027-01-06') => sampleBackup(days / 365.25, today);

/** A path for a database file, in a folder that goes when the test ends. */
export const scratchPath = (context) => {
  const folder = mkdtempSync(join(tmpdir(), 'diary-'));
  context.after(() => rmSync(folder, { recursive: true, force: true }));
  return join(folder, 'diary.db');
};
