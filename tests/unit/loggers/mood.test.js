import fc from 'fast-check';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { summariseDay } from '../../../model/diary/daySummary.js';
import { formRules } from '../../../model/diary/forms/drafts.js';
import { choosePartOfDay, moodForm, partOfDayAt } from '../../../model/diary/forms/mood.js';
import { loadDay } from '../../../model/storage/days.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { openForm, submit } from './submit.js';

const DATE = '2027-01-06';

const entryOf = (id, typed, given) => ({ id, createdAt: `${DATE}T12:00:00Z`, ...submit(moodForm, typed, given).row });

const summaryOf = async (store) => summariseDay(await store.read((session) => loadDay(session, DATE)));

beforeEach(() => {
  process.env.TZ = 'Europe/Amsterdam';
});

test('each part of day starts on its minute', () => {
  const parts = {
    night: ['00:00', '04:59', '22:00', '23:59'],
    morning: ['05:00', '11:59'],
    afternoon: ['12:00', '17:59'],
    evening: ['18:00', '21:59'],
  };
  for (const [part, clocks] of Object.entries(parts)) {
    for (const clock of clocks) assert.equal(partOfDayAt(clock), part, clock);
  }
});

test('part of day and time are preset for today alone', () => {
  const { fields, opened } = openForm(moodForm);
  assert.deepEqual([fields.mood, fields.energy, fields.clock, fields.partOfDay], [null, null, '14:05', 'afternoon']);
  const earlier = openForm(moodForm, { date: '2027-01-05' }).fields;
  assert.deepEqual([earlier.clock, earlier.partOfDay], [null, null]);
  const moved = moodForm.move(fields, { date: '2027-01-05', clock: '14:05' }, opened);
  assert.deepEqual(moved, { date: '2027-01-05', clock: null, partOfDay: null, movedBack: false });
  const back = moodForm.move({ ...fields, ...moved }, { date: DATE, clock: null }, opened);
  assert.deepEqual({ ...fields, ...back }, fields);
});

test('part of day follows a new time, unless it was chosen or cleared', () => {
  const { fields, opened } = openForm(moodForm);
  const partAt8 = (partOfDay) => {
    const before = { ...fields, partOfDay };
    return { ...before, ...moodForm.move(before, { date: DATE, clock: '08:00' }, opened) }.partOfDay;
  };
  assert.deepEqual(['afternoon', 'night', null].map(partAt8), ['morning', 'night', null]);
});

const choose = ({ fields, opened }, ...parts) => {
  const { date, clock } = parts.reduce(
    (before, part) => ({ ...before, ...choosePartOfDay(before, part, opened) }),
    fields,
  );
  return [date, clock];
};

test('another part of day drops the time that a new or saved entry opened with, but never a picked one', () => {
  const saved = openForm(moodForm, { entry: entryOf('a', { mood: 3 }) });
  for (const form of [openForm(moodForm), saved]) {
    assert.deepEqual(choose(form, 'morning'), [DATE, null]);
    assert.deepEqual(choose(form, 'morning', 'afternoon'), [DATE, '14:05']);
    assert.deepEqual(choose({ ...form, fields: { ...form.fields, clock: '13:00' } }, 'morning'), [DATE, '13:00']);
  }
});

test('before 05:00, afternoon and evening are those just past', () => {
  const at = (hour, minute) => openForm(moodForm, { now: new Date(2027, 0, 6, hour, minute) });
  assert.deepEqual(choose(at(4, 59), 'evening'), ['2027-01-05', null]);
  assert.deepEqual(choose(at(0, 2), 'evening', 'afternoon'), ['2027-01-05', null]);
  assert.deepEqual(choose(at(0, 2), 'evening', 'night'), [DATE, '00:02']);
  assert.deepEqual(choose(at(4, 30), 'morning'), [DATE, null]);
  assert.deepEqual(choose(at(5, 0), 'evening'), [DATE, null]);
});

test('a draft is kept for anything written, and not for presets or spaces', () => {
  const { fields, opened } = openForm(moodForm);
  const kept = (typed) => !formRules(moodForm, opened).isBlank({ ...fields, ...typed });
  assert.deepEqual([{}, { note: '  ' }, { partOfDay: null }].map(kept), [false, false, false]);
  assert.deepEqual([{ mood: 1 }, { energy: 5 }, { note: 'a' }].map(kept), [true, true, true]);
});

test('an entry made at 23:30 in Amsterdam is the same after an edit in Los Angeles or Tokyo', () => {
  const entry = entryOf('late', { mood: 4 }, { now: new Date('2027-01-06T22:30:41Z') });
  assert.deepEqual([entry.date, entry.time, entry.partOfDay], [DATE, '2027-01-06T23:30:41+01:00', 'night']);
  for (const zone of ['America/Los_Angeles', 'Asia/Tokyo']) {
    process.env.TZ = zone;
    assert.deepEqual(entryOf('late', { energy: 2 }, { entry }), { ...entry, energy: 2 });
    assert.equal(entryOf('late', { clock: '23:00' }, { entry }).time, '2027-01-06T23:00:00+01:00');
  }
});

test('mood 4, energy 1 and mood 2 give mood 3.0 from 2 entries and energy 1.0 from 1', async () => {
  const store = await openStore(openSqlite());
  const rows = [
    entryOf('a', { mood: 4, clock: '08:00' }),
    entryOf('b', { energy: 1, clock: '12:00' }),
    entryOf('c', { mood: 2, clock: '23:00' }),
  ];
  await store.write((session) => session.put('MoodEntry', rows));
  const { mood, energy } = await summaryOf(store);
  assert.deepEqual(mood, { mean: 3, min: 2, max: 4, count: 2 });
  assert.deepEqual(energy, { mean: 1, min: 1, max: 1, count: 1 });
});

for (const [track, other] of [
  ['energy', 'mood'],
  ['mood', 'energy'],
]) {
  test(`adding, editing or deleting ${track} ratings never changes a figure for ${other}`, async () => {
    const store = await openStore(openSqlite());
    const rating = fc.option(fc.integer({ min: 1, max: 5 }));
    const clock = fc.constantFrom(null, '00:30', '08:00', '14:05', '23:30');
    const typedEntries = fc.array(fc.record({ mood: rating, energy: rating, clock }), { maxLength: 6 });
    const actions = fc.array(fc.record({ id: fc.nat(9).map(String), value: rating, clock }), { maxLength: 8 });
    const act = async (session, { id, value, clock: at }) => {
      const entry = await session.get('MoodEntry', id);
      if (entry && value == null && entry[other] == null) return session.remove('MoodEntry', [id]);
      return session.put('MoodEntry', [entryOf(id, { [track]: value, ...(!entry && { clock: at }) }, { entry })]);
    };
    const property = fc.asyncProperty(typedEntries, actions, async (typed, steps) => {
      await store.write(async (session) => {
        await session.run('DELETE FROM MoodEntry');
        const rows = typed.map((fields, index) => entryOf(String(index), fields));
        await session.put('MoodEntry', rows);
      });
      const before = (await summaryOf(store))[other];
      for (const step of steps) {
        await store.write((session) => act(session, step));
        assert.deepEqual((await summaryOf(store))[other], before);
      }
    });
    await fc.assert(property, { seed: 8, numRuns: 60 });
  });
}
