import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { datesFrom } from '../../../model/basics/dates.js';
import { noteMatches, searchTerms } from '../../../model/diary/journal.js';
import { loadJournalPage } from '../../../model/storage/journal.js';
import { putMeal } from '../../../model/storage/meals.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { entryOn, mealOn, seedWorkedWeek } from '../../support/workedWeek.js';

const viewOf = (show = 'all', typed = '') => ({ show, terms: searchTerms(typed) });

const storeWith = async (seed, db = openSqlite()) => {
  const store = await openStore(db);
  await store.write(seed);
  return store;
};

const allPages = async (session, view, before) => {
  const page = await loadJournalPage(session, view, before);
  return [page, ...(page.next ? await allPages(session, view, page.next) : [])];
};

const withNotes = (notes, db) => {
  const dates = datesFrom('2020-01-01', notes.length);
  const rows = notes.map((note, at) => entryOn(dates[at], { mood: 3, energy: 3, note }));
  return storeWith((session) => session.put('MoodEntry', rows), db);
};

const allRows = async (store, ...view) =>
  (await store.read((session) => allPages(session, viewOf(...view)))).flatMap((page) => page.rows);

const outline = (rows) => rows.map(({ kind, key }) => (kind === 'day' ? key.slice(5) : kind)).join(' ');

const notesOf = (rows) => rows.filter((row) => row.entry).map((row) => row.entry.note);

const week = await storeWith((session) => seedWorkedWeek(session, '2026-12-28'));

test('every saved entry is listed under its day, newest first, without empty days', async () => {
  assert.equal(
    outline(await allRows(week)),
    '01-02 steps mood meal mood mood sleep 01-01 12-31 mood meal 12-30 steps activity water meal mood sleep ' +
      '12-28 steps activity activity activity water water mood meal mood meal mood sleep sleep',
  );
});

test('a day with only a draft is not listed', async () => {
  const store = await storeWith((session) => putMeal(session, mealOn('2027-01-04', 'lunch', [], 'draft')));
  assert.deepEqual(await store.read((session) => loadJournalPage(session, viewOf())), { rows: [], next: null });
});

test('narrowing keeps one track, and a note alone goes with mood', async () => {
  assert.equal(outline(await allRows(week, 'mood')), '01-02 mood mood mood 12-31 mood 12-30 mood 12-28 mood mood');
  assert.equal(outline(await allRows(week, 'energy')), '01-02 mood 12-30 mood 12-28 mood');
});

test('a search covers activity notes too, unless the Journal is narrowed', async () => {
  assert.deepEqual(notesOf(await allRows(week, 'all', 'café')), ['To the cafe and back', 'Breakfast at the CAFÉ']);
  assert.deepEqual(notesOf(await allRows(week, 'mood', 'cafe')), ['Breakfast at the CAFÉ']);
  assert.deepEqual(await allRows(week, 'energy', 'cafe'), []);
});

test('a search ignores case, accents and word order, and takes punctuation literally', async () => {
  const notes = ['ÉPUISÉ ce soir', 'Man\u0303ana', 'Cœur léger', 'Didn’t sleep', '100% fine', '1000 fine', 'Ура 😀'];
  const store = await withNotes(notes);
  const found = { 'soir  epuis ': 0, MAÑANA: 1, coeur: 2, "didn't": 3, '100%': 4, УРА: 6, '😀': 6 };
  for (const [typed, at] of Object.entries(found)) {
    assert.deepEqual(notesOf(await allRows(store, 'all', typed)), [notes[at]], typed);
  }
  for (const typed of ['_', '\\', "' OR 1=1 --", 'soir fine']) assert.deepEqual(await allRows(store, 'all', typed), []);
});

test('a search finds exactly the notes that match, whatever SQLite rules out first', async () => {
  const textOf = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'aAeéÉoœsßK\u212a\u0301 %_`\'’"\\😀'), maxLength });
  const notes = fc.sample(textOf(8), { seed: 8, numRuns: 60 });
  const store = await withNotes(notes);
  const agrees = async (typed) =>
    assert.deepEqual(
      notesOf(await allRows(store, 'energy', typed)),
      notes.filter((note) => noteMatches(note, searchTerms(typed))).reverse(),
    );
  await fc.assert(fc.asyncProperty(textOf(3), agrees), { seed: 8, numRuns: 150 });
});

test('a search reaches old notes behind hundreds that have to be folded', async () => {
  const notes = Array.from({ length: 900 }, (_, at) => (at % 50 === 0 ? `Fête ${at}` : 'Très calme'));
  const found = notesOf(await allRows(await withNotes(notes), 'all', 'fete'));
  assert.deepEqual(found, notes.filter((note) => note.startsWith('Fête')).reverse());
});

test('pages join without a gap or a repeat, and the last one says so', async () => {
  for (const [days, sizes] of [
    [7, [7]],
    [8, [7, 1]],
    [21, [7, 7, 7]],
  ]) {
    const notes = Array.from({ length: days }, (_, at) => `Day ${at}`);
    const pages = await (await withNotes(notes)).read((session) => allPages(session, viewOf()));
    assert.deepEqual(
      pages.map((page) => notesOf(page.rows).length),
      sizes,
    );
    assert.deepEqual(notesOf(pages.flatMap((page) => page.rows)), notes.reverse());
  }
});

test('one more page takes two statements however deep it is, and neither scans a table', async () => {
  const db = openSqlite();
  const statements = [];
  const getAllAsync = (...statement) => statements.push(statement) && db.getAllAsync(...statement);
  const store = await withNotes(Array(200).fill('Fine'), { ...db, getAllAsync });
  for (const show of ['all', 'mood', 'energy']) {
    const earlier = await store.read((session) => allPages(session, viewOf(show)));
    statements.length = 0;
    await store.read((session) => loadJournalPage(session, viewOf(show), earlier[19].next));
    assert.equal(statements.length, 2);
    for (const [sql, parameters] of statements) {
      const plan = await db.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      const scans = plan.map((step) => step.detail).filter((step) => /^SCAN [A-Z][a-z]/.test(step));
      assert.deepEqual(scans, []);
    }
  }
});
