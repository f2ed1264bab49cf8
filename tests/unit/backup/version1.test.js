// The fixtures are what version 1 stored. They are never regenerated: every later release must open them whole.
import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { summariseDay } from '../../../model/diary/daySummary.js';
import { exportBackup, restoreBackup } from '../../../model/storage/backup.js';
import { readBackup } from '../../../model/storage/backupFile.js';
import { loadDay } from '../../../model/storage/days.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';

const fixture = (name) => new URL(`../../fixtures/${name}`, import.meta.url);
const BACKUP = readFileSync(fixture('version1.json'), 'utf8');

const assertWhole = async (store) => {
  const { tables } = readBackup((await exportBackup(store, '2027-01-06T12:00:00Z')).join(''));
  for (const [table, rows] of Object.entries(JSON.parse(BACKUP).tables)) {
    // A later version may add fields, but loses none.
    const kept = tables[table].map((row, index) =>
      Object.fromEntries(Object.keys(rows[index]).map((field) => [field, row[field]])),
    );
    assert.deepEqual(kept, rows, table);
  }
  const { meals, water, sleep, steps, mood } = summariseDay(
    await store.read((session) => loadDay(session, '2027-01-05')),
  );
  assert.deepEqual([meals.total.kcal, water.ml, sleep.minutes, steps, mood.mean], [1621, 1830, 386, 8804, 4]);
};

test('a version 1 database opens whole', async (context) => {
  const folder = mkdtempSync(join(tmpdir(), 'version1-'));
  copyFileSync(fixture('version1.db'), join(folder, 'diary.db'));
  const db = openSqlite(join(folder, 'diary.db'));
  context.after(async () => {
    await db.closeAsync();
    rmSync(folder, { recursive: true });
  });
  await assertWhole(await openStore(db));
});

test('a version 1 backup restores whole', async () => {
  const store = await openStore(openSqlite());
  await restoreBackup(store, readBackup(BACKUP));
  await assertWhole(store);
});
