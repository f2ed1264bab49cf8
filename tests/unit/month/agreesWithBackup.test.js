import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesFrom } from '../../../model/basics/dates.js';
import { PART_OF_DAY_CODES } from '../../../model/basics/vocabulary.js';
import { LENSES } from '../../../model/diary/month/lenses.js';
import {
  daysByTag,
  figuresByWeekday,
  lensFigure,
  ratingsByPart,
  soFar,
} from '../../../model/diary/month/lensFigures.js';
import { restoreBackup } from '../../../model/storage/backup.js';
import { loadDay } from '../../../model/storage/days.js';
import { putMeal } from '../../../model/storage/meals.js';
import { loadMonth, loadMonthFigures } from '../../../model/storage/month.js';
import { reverseChanges } from '../../../model/storage/session.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { sampleBackup } from '../../../tools/sample/diary.js';
import { backupText, fileOf } from '../../support/backupFile.js';
import { mealOf, newId } from '../../support/diary.js';
import { plainCount } from './plainCount.js';

const NOW = '2027-02-10T12:00:00Z';
const SAMPLE = sampleBackup(0.25, '2027-02-10');
// The first and the last hold nothing until an edit reaches them.
const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];
const DATES = datesFrom('2026-10-01', 182);
const UNITS = { waterUnit: 'ml', energyUnit: 'kcal' };
const TAGS = [...new Set(SAMPLE.tables.MoodEntry.flatMap((entry) => entry.tagIds))].map((id) => ({ id }));

const openSample = async () => {
  const store = await openStore(openSqlite());
  await restoreBackup(store, fileOf(JSON.stringify(SAMPLE)));
  return store;
};

const toFiveDecimals = (_, value) => (typeof value === 'number' ? Number((value + 1e-9).toFixed(5)) : value);
const rounded = (figures) => JSON.parse(JSON.stringify(figures, toFiveDecimals));
const agree = (ours, counted) => assert.deepEqual(rounded(ours), rounded(counted));

const date = fc.constantFrom(...DATES);
const rating = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 3 });
const minutes = fc.option(fc.integer({ min: 1, max: 600 }), { freq: 3 });

const adding = (table, fields) =>
  fc
    .record({ date, ...fields })
    .map((row) => (session) => session.put(table, [{ id: newId(), createdAt: NOW, ...row }]));

const moveMeals =
  ([from, to]) =>
  async (session) => {
    for (const meal of (await loadDay(session, from)).meals) await putMeal(session, { ...meal, date: to, time: null });
  };

const edit = fc.oneof(
  adding('MoodEntry', {
    mood: rating,
    energy: rating,
    partOfDay: fc.constantFrom(null, ...PART_OF_DAY_CODES),
    tagIds: fc.subarray(TAGS.map(({ id }) => id)),
    note: fc.constant('A note'),
  }),
  adding('SleepEntry', { minutes, quality: fc.constant(3) }),
  adding('ActivityEntry', { minutes, type: fc.constant('Walking') }),
  adding('StepsEntry', { steps: fc.constantFrom(0, 15000) }),
  fc
    .tuple(fc.constantFrom('a glass of water', 'wine and zzqx', 'zzqx', 'cola and an apple'), date)
    .map((meal) => (session) => putMeal(session, mealOf(...meal))),
  fc.tuple(date, date).map(moveMeals),
  fc.tuple(fc.constantFrom('MoodEntry', 'WaterEntry', 'SleepEntry'), date).map(
    ([table, day]) =>
      (session) =>
        session.removeWhere(table, 'WHERE date = ?', [day]),
  ),
);

const checkLenses = (figures, dates, counted) => {
  for (const lens of Object.keys(LENSES)) {
    agree({ lens, ...lensFigure(lens, figures, UNITS) }, { lens, ...counted.figure(lens, dates) });
    const onWeekday = (weekday) => dates.filter((day) => new Date(day).getUTCDay() === weekday);
    agree(
      figuresByWeekday(lens, figures, UNITS, 1),
      [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({ weekday, ...counted.figure(lens, onWeekday(weekday)) })),
    );
  }
};

const checkPartsAndTags = (days, dates, counted) => {
  for (const track of ['mood', 'energy']) {
    const parts = [...PART_OF_DAY_CODES, null].map((part) => ({ part, ...counted.part(track, part, dates) }));
    agree(
      ratingsByPart(track, days),
      parts.filter(({ part, dayCount }) => part != null || dayCount > 0),
    );
  }
  const tags = TAGS.map(({ id }) => ({ id, dayCount: counted.tagDays(id, dates) })).filter((tag) => tag.dayCount > 0);
  agree(
    daysByTag(TAGS, days),
    tags.sort((one, other) => other.dayCount - one.dayCount),
  );
};

test('every cell and figure of Month and Year is a plain count over the backup, after any edits and Undo', async () => {
  assert.ok(TAGS.length > 1);
  // One diary for all runs, so that each meets the figures that the run before has stored.
  const store = await openSample();
  const edits = fc.array(fc.record({ job: edit, undone: fc.boolean() }), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(edits, fc.constantFrom(...DATES.slice(100)), async (actions, today) => {
      for (const { job, undone } of actions) {
        const changes = await store.write(job);
        await store.read((session) => loadMonthFigures(session, MONTHS));
        if (undone) await store.write((session) => reverseChanges(session, changes));
      }
      const counted = plainCount(JSON.parse(await backupText(store, NOW)).tables);
      const past = DATES.filter((day) => day <= today);
      const stored = await store.read((session) => loadMonthFigures(session, MONTHS));
      const inYear = soFar(
        stored.flatMap(({ figures }) => figures),
        today,
      );
      checkLenses(inYear, past, counted);
      for (const day of inYear) {
        for (const lens of Object.keys(LENSES)) agree(lensFigure(lens, [day], UNITS), counted.figure(lens, [day.date]));
      }
      for (const { month, figures } of stored) {
        const dates = past.filter((day) => day.startsWith(month));
        const days = soFar((await store.read((session) => loadMonth(session, month))).days, today);
        checkLenses(soFar(figures, today), dates, counted);
        checkLenses(
          days.map((monthDay) => monthDay.figures),
          dates,
          counted,
        );
        checkPartsAndTags(
          days.map((monthDay) => monthDay.day),
          dates,
          counted,
        );
      }
    }),
    { seed: 22, numRuns: 15, endOnFailure: true },
  );
});

test('mood and energy never change each other’s figures, or the days with a tag', async () => {
  const store = await openSample();
  const entries = SAMPLE.tables.MoodEntry.filter((entry) => entry.date.startsWith('2026-12'));
  const figuresWith = async (rows, track) => {
    await store.write((session) => session.put('MoodEntry', rows));
    const [{ figures }] = await store.read((session) => loadMonthFigures(session, ['2026-12']));
    const days = (await store.read((session) => loadMonth(session, '2026-12'))).days.map(({ day }) => day);
    const whole = lensFigure(track, figures, UNITS);
    assert.ok(whole.dayCount > 10);
    return [whole, figuresByWeekday(track, figures, UNITS, 1), ratingsByPart(track, days), daysByTag(TAGS, days)];
  };
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(['mood', 'energy'], ['energy', 'mood']),
      fc.array(rating, { minLength: entries.length, maxLength: entries.length }),
      async ([kept, changed], ratings) => {
        const rerated = entries.map((entry, index) => ({ ...entry, [changed]: ratings[index] }));
        assert.deepEqual(await figuresWith(rerated, kept), await figuresWith(entries, kept));
      },
    ),
    { seed: 22, numRuns: 10 },
  );
});
