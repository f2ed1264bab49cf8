import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { draftToEdit } from '../../../model/meals/draft.js';
import { eraseDiary } from '../../../model/storage/backup.js';
import { loadCatalogue } from '../../../model/storage/foods.js';
import { putMeal, removeMealDraft, saveDraft } from '../../../model/storage/meals.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { describeInto, mealOf, newId } from '../../support/diary.js';
import { exportText, restoreText, sampleOf, scratchPath, storeWith } from './diaries.js';

// This only sets a flag in memory, so no disk can make it fail.
const FLAG = 'PRAGMA foreign_keys = ON';

/** A database whose nth statement after `failAt(n)` fails. A script's statements count one by one. */
const failingDatabase = (db = openSqlite()) => {
  let left = Infinity;
  const counted = (call) => async (sql, parameters) => {
    if (sql !== FLAG && --left === 0) throw new Error('disk I/O error');
    return call(sql, parameters);
  };
  const exec = counted(db.execAsync);
  return {
    failAt: (statement) => (left = statement),
    runAsync: counted(db.runAsync),
    getAllAsync: counted(db.getAllAsync),
    execAsync: async (script) => {
      // A trigger's body holds semicolons of its own.
      for (const [sql] of script.matchAll(/[^;]*CREATE TRIGGER[^]*?\bEND\b(?=\s*(?:;|$))|[^;]+/g)) await exec(sql);
    },
  };
};

/** Fails each statement of `action` in turn, until the action gets through. Gives the number of statements. */
const failEach = async (db, action, afterFailure) => {
  for (let statement = 1; ; statement++) {
    db.failAt(statement);
    const failure = await action().then(
      () => null,
      (error) => error,
    );
    db.failAt(Infinity);
    if (!failure) return statement - 1;
    assert.equal(failure.message, 'disk I/O error');
    await afterFailure(statement);
  }
};

const SAVED = mealOf('2 eggs, toast and coffee', '2027-01-06');
const EDIT = describeInto(draftToEdit(SAVED, newId), '3 eggs, toast and tea');

const ACTIONS = {
  'saving an edited meal': (store) =>
    store.write(async (session) => {
      await removeMealDraft(session, SAVED.id);
      await saveDraft(session, EDIT);
    }),
  'a restore': (store) => restoreText(store, JSON.stringify(sampleOf(5, '2020-06-01'))),
  erasing: eraseDiary,
};

const filledStore = async (db) => {
  const store = await storeWith(sampleOf(3), db);
  for (const meal of [SAVED, EDIT]) await store.write((session) => putMeal(session, meal));
  return store;
};

const foreignKeys = async (store) =>
  (await store.read((session) => session.query('PRAGMA foreign_keys')))[0].foreign_keys;

for (const [name, action] of Object.entries(ACTIONS)) {
  test(`a failure at any statement of ${name} leaves the old diary whole`, async (t) => {
    const db = failingDatabase();
    const [store, undisturbed] = [await filledStore(db), await filledStore()];
    const before = await exportText(store);
    const statements = await failEach(
      db,
      () => action(store),
      async (statement) => {
        assert.equal(await exportText(store), before, `statement ${statement}`);
        assert.equal(await foreignKeys(store), 1);
      },
    );
    t.diagnostic(`${statements} statements`);
    await action(undisturbed);
    assert.equal(await exportText(store), await exportText(undisturbed));
    assert.notEqual(await exportText(store), before);
  });
}

const contentsOf = (db) =>
  Promise.all(
    ['SELECT sql FROM sqlite_schema', 'SELECT count(*) FROM Food', 'SELECT * FROM Catalogue'].map((sql) =>
      db.getAllAsync(sql, []),
    ),
  );

test('a first start that fails at any statement is completed by the next', async (t) => {
  const catalogue = { ...bundledFoods().catalogue, size: 300 };
  const start = async (db) => loadCatalogue(await openStore(db), catalogue);
  const undisturbed = openSqlite();
  await start(undisturbed);
  let file = openSqlite();
  const db = failingDatabase({
    execAsync: (...call) => file.execAsync(...call),
    runAsync: (...call) => file.runAsync(...call),
    getAllAsync: (...call) => file.getAllAsync(...call),
  });
  const statements = await failEach(
    db,
    () => start(db),
    async (statement) => {
      await start(file);
      assert.deepEqual(await contentsOf(file), await contentsOf(undisturbed), `statement ${statement}`);
      file = openSqlite();
    },
  );
  t.diagnostic(`${statements} statements`);
  assert.deepEqual(await contentsOf(file), await contentsOf(undisturbed));
});

test('a full disk stops a save and a restore, leaves the diary whole, and both work once there is room', async (t) => {
  const path = scratchPath(t);
  const store = await storeWith(sampleOf(3), openSqlite(path));
  const before = await exportText(store);
  const allowPages = (count) => store.read((session) => session.query(`PRAGMA max_page_count = ${count}`));
  const save = () => store.write((session) => putMeal(session, { ...SAVED, sourceText: 'toast '.repeat(50000) }));
  const restore = () => restoreText(store, JSON.stringify(sampleOf(90)));
  // SQLite takes this as "no more than the file has now".
  await allowPages(1);
  for (const action of [save, restore]) {
    await assert.rejects(action(), /disk is full/);
    assert.equal(await exportText(store), before);
  }
  assert.equal(await exportText(await openStore(openSqlite(path))), before);
  await allowPages(1e6);
  await save();
  await restore();
  assert.equal(await exportText(store), await exportText(await storeWith(sampleOf(90))));
});

test('a first start on a full disk says so, and the next one works', async () => {
  const db = openSqlite();
  await db.execAsync('PRAGMA max_page_count = 8');
  await assert.rejects(openStore(db), /disk is full/);
  assert.deepEqual(await db.getAllAsync('SELECT name FROM sqlite_schema', []), []);
  await db.execAsync('PRAGMA max_page_count = 1000');
  assert.equal(await exportText(await openStore(db)), await exportText(await openStore(openSqlite())));
});

test('a file that is not a database is reported and left as it is', async (t) => {
  const path = scratchPath(t);
  const content = 'Not a database. '.repeat(500);
  writeFileSync(path, content);
  await assert.rejects(async () => openStore(openSqlite(path)), /not a database/);
  assert.equal(readFileSync(path, 'utf8'), content);
});
