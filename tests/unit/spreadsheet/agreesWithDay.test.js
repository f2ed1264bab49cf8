import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatNumber } from '../../../model/basics/format.js';
import { shiftDate } from '../../../model/basics/dates.js';
import { summariseDay } from '../../../model/diary/daySummary.js';
import { waterIn } from '../../../model/diary/waterAmount.js';
import { loadDay } from '../../../model/storage/days.js';
import { formatIn } from '../../../viewmodel/common/unitFormat.js';
import { runs, sampleOf, storeWith } from '../backup/diaries.js';
import { sheetOf } from './sheets.js';

const store = await storeWith(sampleOf(150, '2027-01-06'));

const choices = fc.record({
  period: fc.tuple(fc.nat(150), fc.nat(50)).map(([ago, length]) => ({
    first: shiftDate('2027-01-06', -ago),
    last: shiftDate('2027-01-06', length - ago),
  })),
  units: fc.record({
    energyUnit: fc.constantFrom('kcal', 'kJ'),
    waterUnit: fc.constantFrom('ml', 'oz'),
    saltUnit: fc.constantFrom('salt', 'sodium'),
  }),
});

const forAnyChoice = (check) => fc.assert(fc.asyncProperty(choices, check), { seed: 24, numRuns: runs(15, 300) });

/** What one cell may lose by rounding, for each unit that is summed. */
const ROUNDING = { kcal: 0, ml: 0, min: 0, kJ: 0.5, mg: 0.5, g: 0.05, 'fl oz': 0.05 };

const roundingOf = (title) => ({ Steps: 0, 'Salt (g)': 0.005 })[title] ?? ROUNDING[title.match(/\((.+)\)/)?.[1]];

test('the rows of a day’s entries add up to the day’s row', () =>
  forAnyChoice(async (choice) => {
    const [days, entries] = [await sheetOf(store, 'days', choice), await sheetOf(store, 'entries', choice)];
    assert.deepEqual(
      [...new Set(entries.map((row) => row.Date))],
      days.map((day) => day.Date),
    );
    for (const day of days) {
      const rows = entries.filter((row) => row.Date === day.Date);
      const summed = Object.keys(day).filter((title) => roundingOf(title) != null);
      assert.equal(summed.length, 13);
      for (const title of summed) {
        const cells = rows.map((row) => row[title]).filter(Boolean);
        const gap = Math.abs(cells.reduce((sum, cell) => sum + Number(cell), 0) - Number(day[title]));
        assert.equal(day[title] === '', cells.length === 0, `${day.Date} ${title}`);
        assert.ok(gap <= roundingOf(title) * (cells.length + 1), `${day.Date} ${title} is ${gap} off`);
      }
    }
  }));

const asCell = (shown) => shown.replace(/[^\d.]/g, '');

test('a day’s row has the figures that the app shows', () =>
  forAnyChoice(async (choice) => {
    const format = formatIn(choice.units);
    for (const row of await sheetOf(store, 'days', choice)) {
      const { meals, water, activity, sleep, mood } = summariseDay(
        await store.read((session) => loadDay(session, row.Date)),
      );
      const shown = {
        [`Calories in (${format.energyUnit})`]: format.energyOf(meals.total),
        [`Calories out (${format.energyUnit})`]: format.energy(activity.kcalOut),
        [`Water (${format.waterParts(0)[1]})`]: format.water(waterIn(format.waterUnit, water).ml),
        ...(format.saltUnit === 'sodium' && { 'Sodium (mg)': format.salt(meals.total) }),
        'Protein (g)': formatNumber(meals.total.protein, 1),
        'Sleep quality (1–5)': formatNumber(sleep.quality, 1),
        'Mood (1–5)': formatNumber(mood?.mean, 1),
        ...(meals.count > 0 && { 'Items graded C': String(meals.gradeMix.C) }),
      };
      for (const [title, text] of Object.entries(shown)) assert.equal(row[title], asCell(text), `${row.Date} ${title}`);
    }
  }));
