// The fixtures are what each release stored. They are never regenerated: every later release must open them whole.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { mapKeys } from '../../../model/basics/objects.js';
import { latestRating, summariseDay } from '../../../model/diary/daySummary.js';
import { loadDay, loadDays } from '../../../model/storage/days.js';
import { MIGRATIONS, tablesAddedSince } from '../../../model/storage/migrations.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { restoreText, scratchPath, tablesIn } from './diaries.js';

const fixture = (name) => new URL(`../../fixtures/${name}`, import.meta.url);
const textOf = (name) => readFileSync(fixture(name), 'utf8');

const RELEASED_VERSIONS = [1, 2];

/** A later version may add fields, but loses none. */
const fieldsAsIn = (given, value) => {
  if (typeof given !== 'object' || given === null || value == null) return value;
  if (Array.isArray(given)) return value.map((part, index) => fieldsAsIn(given[index], part));
  return mapKeys(Object.keys(given), (field) => fieldsAsIn(given[field], value[field]));
};

const figuresOf = (day) => {
  const summary = summariseDay(day);
  const withLatest = (track) => summary[track] && { ...summary[track], latest: latestRating(day.moods, track) };
  return { ...summary, ...mapKeys(['mood', 'energy'], withLatest) };
};

const assertWhole = async (store, version) => {
  const tables = await tablesIn(store);
  const released = JSON.parse(textOf(`version${version}.json`)).tables;
  // What that release worked out for each day.
  const figures = JSON.parse(textOf(`version${version}-days.json`));
  assert.deepEqual(fieldsAsIn(released, tables), released);
  const items = [...tables.MealItem, ...tables.Recipe.flatMap((recipe) => recipe.items)];
  if (version === 1) assert.ok(items.every((item) => item.amountUnsure === false));
  const days = await store.read((session) =>
    loadDays(
      session,
      figures.map((day) => day.date),
    ),
  );
  assert.deepEqual(fieldsAsIn(figures, days.map(figuresOf)), figures);
  const { meals, water, sleep, steps, mood } = summariseDay(
    await store.read((session) => loadDay(session, '2027-01-05')),
  );
  assert.deepEqual([meals.total.kcal, water.ml, sleep.minutes, steps, mood.mean], [1621, 1830, 386, 8804, 4]);
};

const copyOfFixture = (context, version) => {
  const path = scratchPath(context);
  copyFileSync(fixture(`version${version}.db`), path);
  return path;
};

const assertOpensWhole = async (path, version) => {
  const db = openSqlite(path);
  await assertWhole(await openStore(db), version);
  await db.closeAsync();
};

for (const version of RELEASED_VERSIONS) {
  test(`a version ${version} database opens whole`, (context) =>
    assertOpensWhole(copyOfFixture(context, version), version));

  test(`a version ${version} backup restores whole`, async () => {
    const store = await openStore(openSqlite());
    await restoreText(store, textOf(`version${version}.json`));
    await assertWhole(store, version);
  });
}

test('a kill after any step of the upgrade loses nothing', async (context) => {
  const program = fileURLToPath(new URL('./killedUpgrade.js', import.meta.url));
  let step = 1;
  for (; ; step++) {
    const path = copyOfFixture(context, 1);
    const { signal, status } = spawnSync(process.execPath, [program, path, String(step)], { stdio: 'inherit' });
    if (status === 0) break;
    assert.equal(signal, 'SIGKILL');
    await assertOpensWhole(path, 1);
  }
  assert.ok(step > MIGRATIONS.slice(1).flat().length);
  context.diagnostic(`${step - 1} kills`);
});

test('a table that a later version adds starts empty in an older backup, and in no other', () => {
  const migrations = [...MIGRATIONS, ['CREATE TABLE Pantry (id TEXT PRIMARY KEY)']];
  assert.deepEqual(tablesAddedSince(MIGRATIONS.length, migrations), ['Pantry']);
  assert.deepEqual(tablesAddedSince(migrations.length, migrations), []);
});
