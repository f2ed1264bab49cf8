import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { eraseDiary, scrubDatabase } from '../../../model/storage/backup.js';
import { putMeal, removeMeal } from '../../../model/storage/meals.js';
import { makeMissingDigests } from '../../../model/storage/monthDigests.js';
import { reverseChanges } from '../../../model/storage/session.js';
import { SCHEMA_VERSION, openStore } from '../../../model/storage/store.js';
import { removeTag, saveMoodEntry } from '../../../model/storage/tags.js';
import { WORDS_DIGEST, loadWordIndex } from '../../../model/storage/wordIndex.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { mealOf } from '../../support/diary.js';
import { entryOn } from '../../support/workedWeek.js';
import { anyTables } from '../backup/anyDiary.js';
import { EXPORTED_AT, exportText, restoreText, runs, sampleOf, scratchPath, storeWith } from '../backup/diaries.js';
import { datesFound } from './finding.js';

const indexOf = (store) => loadWordIndex(store.read);

const rebuilt = async (store) => indexOf(await storeWith(JSON.parse(await exportText(store))));

const storedMonths = async (store) =>
  (await store.read((session) => session.query('SELECT month FROM MonthDigest ORDER BY month'))).map(
    (row) => row.month,
  );

test('after any writes, Undo, failures, restores and restarts, the index equals one made from nothing', async () => {
  const anyStep = fc.record({
    does: fc.constantFrom(
      'meal',
      'meal',
      'mood',
      'mood',
      'activity',
      'delete',
      'merge',
      'undo',
      'fail',
      'export',
      'restore',
      'refuse',
      'erase',
      'restart',
    ),
    id: fc.constantFrom('a', 'b', 'c'),
    date: fc.constantFrom('2026-10-31', '2026-11-01', '2026-11-30', '2026-12-31', '2027-01-01'),
    text: fc.constantFrom('beer', 'apple and tea', 'pizza'),
    rating: fc.integer({ min: 1, max: 5 }),
  });
  const staysRight = async (steps) => {
    const db = openSqlite();
    let store = await openStore(db);
    let backup = await exportText(store);
    let changes = [];
    for (const { does, id, date, text, rating } of steps) {
      const meal = (session) => putMeal(session, mealOf(text, date, { id }));
      const writes = {
        meal,
        mood: (session) => saveMoodEntry(session, entryOn(date, { id, energy: rating, note: text, tagIds: ['work'] })),
        activity: (session) =>
          session.withoutUndo(() => session.put('ActivityEntry', [entryOn(date, { id, type: text })])),
        delete: (session) => removeMeal(session, id),
        merge: (session) => removeTag(session, 'work', 'travel'),
        undo: (session) => reverseChanges(session, changes),
      };
      const others = {
        fail: () => assert.rejects(store.write((session) => meal(session).then(() => session.run('no SQL')))),
        export: async () => (backup = await exportText(store)),
        restore: () => restoreText(store, backup),
        refuse: () => assert.rejects(restoreText(store, backup.slice(0, -9))),
        erase: () => eraseDiary(store).then(() => scrubDatabase(store)),
        restart: async () => (store = await openStore(db)),
      };
      changes = does in writes ? await store.write(writes[does]) : await others[does]().then(() => []);
      assert.deepEqual(await indexOf(store), await rebuilt(store));
    }
  };
  const anySteps = fc.array(anyStep, { minLength: 15, maxLength: 25 });
  await fc.assert(fc.asyncProperty(anySteps, staysRight), { seed: 22, numRuns: runs(15, 150) });
});

test('any diary that can be restored can be indexed and searched', async () => {
  const findsRatedDays = async (tables) => {
    const index = await indexOf(await storeWith({ schemaVersion: SCHEMA_VERSION, exportedAt: EXPORTED_AT, tables }));
    const rated = new Set(tables.MoodEntry.filter((entry) => entry.mood).map((entry) => entry.date));
    assert.deepEqual(datesFound(index, { mood: [1, 2, 3, 4, 5] }), [...rated].sort());
    assert.deepEqual(
      ['fish', 'xylophone'].flatMap((typed) => datesFound(index, { typed })),
      [],
    );
  };
  await fc.assert(fc.asyncProperty(anyTables, findsRatedDays), { seed: 22, numRuns: runs(40, 1000) });
});

test('a save outdates its own month alone, and a draft none', async () => {
  const store = await storeWith(sampleOf(120));
  assert.deepEqual(await storedMonths(store), []);
  await makeMissingDigests(store.read, WORDS_DIGEST);
  await store.write((session) => putMeal(session, mealOf('quince', '2026-10-05', { status: 'draft' })));
  await store.write((session) => putMeal(session, mealOf('quince', '2026-11-05')));
  assert.deepEqual(await storedMonths(store), ['2026-09', '2026-10', '2026-12']);
});

test('a save between the jobs that build the index is in it', async () => {
  const store = await storeWith(sampleOf(200));
  const building = indexOf(store);
  await store.write((session) => session.put('MoodEntry', [entryOn('2026-12-05', { note: 'Xylophone' })]));
  assert.deepEqual(datesFound(await building, { typed: 'xylophone' }), ['2026-12-05']);
});

test('a version 1 database and its backup get the same index, with every note', async (context) => {
  const fixture = (name) => new URL(`../../fixtures/${name}`, import.meta.url);
  const backup = JSON.parse(readFileSync(fixture('version1.json'), 'utf8'));
  const path = scratchPath(context);
  copyFileSync(fixture('version1.db'), path);
  const index = await indexOf(await openStore(openSqlite(path)));
  assert.deepEqual(index, await indexOf(await storeWith(backup)));
  const noted = backup.tables.MoodEntry.filter((entry) => entry.note);
  assert.ok(noted.length > 0);
  for (const { date, note } of noted) assert.ok(datesFound(index, { typed: note }).includes(date), note);
});
