import fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { DEFAULT_SETTINGS } from '../../../model/basics/schemas/app.js';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { combineItems } from '../../../model/meals/draft.js';
import { MAX_ITEM_DEPTH } from '../../../model/storage/itemTreeCheck.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { eraseDiary, scrubDatabase } from '../../../model/storage/backup.js';
import { loadCatalogue } from '../../../model/storage/foods.js';
import { loadMeal, putMeal } from '../../../model/storage/meals.js';
import { loadOverview } from '../../../model/storage/overview.js';
import { changeSettings, loadSettings } from '../../../model/storage/settings.js';
import { SCHEMA_VERSION, openStore } from '../../../model/storage/store.js';
import { TABLES } from '../../../model/storage/tables.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { mealOf, newId } from '../../support/diary.js';
import { anyTables } from './anyDiary.js';
import {
  EXPORTED_AT,
  exportText,
  overviewOfBackup,
  restoreText,
  runs,
  sampleOf,
  scratchPath,
  storeWith,
  tablesIn,
} from './diaries.js';

// Rebuilt by the app from its bundled assets.
const NOT_THE_PERSONS = ['MonthDigest', 'Food', 'Catalogue'];

const emptyStore = () => openStore(openSqlite());

/** Exports, erases and restores the store, which must then export the same file. Gives that file's tables. */
const roundTrip = async (store) => {
  const text = await exportText(store);
  await eraseDiary(store);
  assert.deepEqual(Object.values(await tablesIn(store)).flat(), []);
  await restoreText(store, text);
  assert.equal(await exportText(store), text);
  return JSON.parse(text).tables;
};

test('a backup holds every table and column of the database but the catalogue and the digests', async () => {
  const store = await storeWith(sampleOf(10));
  const columns = await store.read((session) =>
    session.query(`SELECT list.name AS owner, info.name FROM sqlite_schema AS list, pragma_table_info(list.name) AS info
      WHERE list.type = 'table' AND list.name NOT LIKE 'sqlite_%'`),
  );
  const stored = columns.filter(({ owner }) => !NOT_THE_PERSONS.includes(owner));
  const { tables, ...heading } = JSON.parse(await exportText(store));
  const exported = Object.entries(tables).flatMap(([table, [row]]) =>
    Object.keys(row).map((name) => `${table}.${name}`),
  );
  assert.deepEqual(exported.sort(), stored.map(({ owner, name }) => `${owner}.${name}`).sort());
  assert.deepEqual(heading, { schemaVersion: SCHEMA_VERSION, exportedAt: EXPORTED_AT });
});

test('export, erase, restore and export gives the same tables for any diary', async () => {
  const store = await emptyStore();
  const survives = async (tables) => {
    await eraseDiary(store);
    await store.write(async (session) => {
      for (const table of Object.keys(TABLES)) await session.put(table, tables[table]);
    });
    assert.deepEqual(await roundTrip(store), tables);
  };
  await fc.assert(fc.asyncProperty(anyTables, survives), { seed: 10, numRuns: runs(40, 500) });
});

test('a diary of many batches comes back in its order, and is counted as its file is', async () => {
  const backup = sampleOf(400);
  const store = await storeWith(backup);
  assert.deepEqual(await roundTrip(store), JSON.parse(JSON.stringify(backup.tables)));
  assert.deepEqual(await store.read(loadOverview), overviewOfBackup(backup));
  assert.equal(overviewOfBackup(backup).last, '2027-01-06');
});

test('any amount that can be stored can be restored', async () => {
  const store = await emptyStore();
  const survives = async (weightKg) => {
    await store.write((session) => changeSettings(session, { weightKg }));
    const [settings] = (await roundTrip(store)).Settings;
    assert.ok(Math.abs(settings.weightKg / weightKg - 1) < 1e-14, `${weightKg} became ${settings.weightKg}`);
  };
  const amounts = fc.double({ min: 1e-30, max: 1e12, noNaN: true });
  await fc.assert(fc.asyncProperty(amounts, survives), { seed: 10, examples: [[0.1 + 0.2], [1e12 - 1e-4]] });
});

test('half an emoji is stored as a replacement mark, and harms nothing around it', async () => {
  const store = await emptyStore();
  const link = { words: 'pizza \ud83c', foodId: 'a', foodName: '\udf55\ud83c\u0000🍕\\ud83c', updatedAt: EXPORTED_AT };
  await store.write((session) => session.put('FoodLink', [link]));
  const mended = { ...link, words: 'pizza \ufffd', foodName: '\ufffd\ufffd\u0000🍕\\ud83c' };
  assert.deepEqual((await roundTrip(store)).FoodLink, [mended]);
  assert.deepEqual(await store.read((session) => session.get('FoodLink', link.words)), mended);
});

test('the deepest meal that can be saved is restored, and a deeper one is not saved', async () => {
  const nest = (meal) => combineItems(meal, [meal.items[0].id], { id: newId(), label: 'More' });
  let deepest = mealOf('toast', '2027-01-06');
  for (let depth = 1; depth < MAX_ITEM_DEPTH; depth++) deepest = nest(deepest);
  const store = await emptyStore();
  await store.write((session) => putMeal(session, deepest));
  await assert.rejects(
    store.write((session) => putMeal(session, nest(deepest))),
    /nested more than 50 levels/,
  );
  assert.equal((await roundTrip(store)).MealItem.length, MAX_ITEM_DEPTH);
});

test('an item whose food has left the catalogue keeps its name, nutrients and grade', async () => {
  const meal = mealOf('150 g salmon', '2027-01-06');
  const [salmon] = meal.items;
  const store = await emptyStore();
  await store.write((session) => putMeal(session, meal));
  await restoreText(store, (await exportText(store)).replaceAll(salmon.foodId, 'gone:1'));
  const [restored] = (await store.read((session) => loadMeal(session, meal.id))).items;
  assert.deepEqual(restored, { ...salmon, foodId: 'gone:1' });
  assert.deepEqual(itemFigures(restored), itemFigures(salmon));
  assert.ok(itemFigures(restored).kcal > 0 && itemFigures(restored).grade);
});

test('feedback that was sent after the backup stays sent', async () => {
  const backup = sampleOf(1);
  const [sent] = backup.tables.FeedbackOutbox;
  const store = await storeWith(backup);
  backup.tables.FeedbackOutbox = [sent.id, 'never sent'].map((id) => ({ ...sent, id, state: 'queued' }));
  await restoreText(store, JSON.stringify(backup));
  assert.deepEqual(
    (await tablesIn(store)).FeedbackOutbox.map((row) => row.state),
    ['sent', 'queued'],
  );
});

test('a backup with no Settings row restores the default settings', async () => {
  const backup = sampleOf(1);
  const store = await storeWith(backup);
  await restoreText(store, JSON.stringify({ ...backup, tables: { ...backup.tables, Settings: [] } }));
  assert.deepEqual(await store.read(loadSettings), DEFAULT_SETTINGS);
});

test('a save that arrives during an export is wholly outside it', async () => {
  const store = await storeWith(sampleOf(3));
  const before = await exportText(store);
  const exporting = exportText(store);
  await store.write((session) => putMeal(session, mealOf('toast and jam', '2027-01-06')));
  assert.equal(await exporting, before);
  assert.notEqual(await exportText(store), before);
});

test('erasing leaves no text in the database file or its log, and keeps the catalogue and foreign keys', async (t) => {
  const path = scratchPath(t);
  const store = await storeWith(sampleOf(60), openSqlite(path));
  const { catalogue } = bundledFoods();
  await loadCatalogue(store, catalogue);
  await store.write((session) => putMeal(session, mealOf('a secret quokka', '2027-01-06')));
  const traces = () => {
    const files = readdirSync(dirname(path)).map((name) => readFileSync(join(dirname(path), name)));
    return ['quokka', 'Long day at work', 'Sunday chili', '2027-01-0'].filter((text) =>
      files.some((file) => file.includes(text)),
    );
  };
  await eraseDiary(store);
  assert.equal(traces().length, 4);
  await scrubDatabase(store);
  assert.deepEqual(traces(), []);
  const left = await store.read((session) =>
    session.query('SELECT (SELECT count(*) FROM Food) AS foods, foreign_keys FROM pragma_foreign_keys'),
  );
  assert.deepEqual(left, [{ foods: catalogue.size, foreign_keys: 1 }]);
});
