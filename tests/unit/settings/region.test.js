import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eraseDiary } from '../../../model/storage/backup.js';
import { MIGRATIONS } from '../../../model/storage/migrations.js';
import { loadSettings } from '../../../model/storage/settings.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';

const unitsIn = async (store) => {
  const { weightUnit, waterUnit, glassMl, energyUnit, saltUnit } = await store.read(loadSettings);
  return [weightUnit, waterUnit, glassMl, energyUnit, saltUnit].join(' ');
};

const [METRIC, AMERICAN] = ['kg ml 250 kcal salt', 'lb oz 237 kcal salt'];

test('a new diary starts with its region’s units', async () => {
  for (const [region, units] of [
    ['US', AMERICAN],
    ['NL', METRIC],
    [null, METRIC],
    ['AU', 'kg ml 250 kJ salt'],
  ]) {
    assert.equal(await unitsIn(await openStore(openSqlite(':memory:'), region)), units);
  }
});

test('an existing diary with no Settings row keeps its units, until it is erased', async () => {
  const db = openSqlite(':memory:');
  await db.execAsync(`${MIGRATIONS[0].join(';')}; PRAGMA user_version = 1`);
  assert.equal(await unitsIn(await openStore(db, 'US')), METRIC);
  const reopened = await openStore(db, 'US');
  assert.equal(await unitsIn(reopened), METRIC);
  await eraseDiary(reopened, 'US');
  assert.equal(await unitsIn(reopened), AMERICAN);
});
