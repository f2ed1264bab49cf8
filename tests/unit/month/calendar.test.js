import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDate } from '../../../model/basics/format.js';
import { datesOfMonth, monthGrid, shiftMonth, weekdayOf, weekdaysFrom } from '../../../model/diary/calendar.js';
import { dateOf, stampOf } from '../../../model/basics/dates.js';
import { loadMonth } from '../../../model/storage/month.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

const drawn = (week) => week.map((date) => (date ? Number(date.slice(8)) : '.')).join(' ');

const GRIDS = [
  ['2027-02', MONDAY, 4, '1 2 3 4 5 6 7', '22 23 24 25 26 27 28'],
  ['2027-02', SUNDAY, 5, '. 1 2 3 4 5 6', '28 . . . . . .'],
  ['2027-08', MONDAY, 6, '. . . . . . 1', '30 31 . . . . .'],
  ['2027-08', SUNDAY, 5, '1 2 3 4 5 6 7', '29 30 31 . . . .'],
  ['2028-02', MONDAY, 5, '. 1 2 3 4 5 6', '28 29 . . . . .'],
  ['2028-02', SUNDAY, 5, '. . 1 2 3 4 5', '27 28 29 . . . .'],
  ['2026-12', MONDAY, 5, '. 1 2 3 4 5 6', '28 29 30 31 . . .'],
  ['2026-12', SUNDAY, 5, '. . 1 2 3 4 5', '27 28 29 30 31 . .'],
  ['2027-01', MONDAY, 5, '. . . . 1 2 3', '25 26 27 28 29 30 31'],
  ['2027-01', SUNDAY, 6, '. . . . . 1 2', '31 . . . . . .'],
  ['2027-01', SATURDAY, 6, '. . . . . . 1', '30 31 . . . . .'],
];

for (const [month, weekStart, rows, first, last] of GRIDS) {
  test(`${month} from weekday ${weekStart} has ${rows} rows`, () => {
    const grid = monthGrid(month, weekStart);
    assert.deepEqual([grid.length, drawn(grid[0]), drawn(grid.at(-1))], [rows, first, last]);
    assert.deepEqual(grid.flat().filter(Boolean), datesOfMonth(month));
  });
}

test('months step across the end of a year, and stop at the ends of the calendar', () => {
  assert.equal(shiftMonth('2026-12', 1), '2027-01');
  assert.equal(shiftMonth('2027-01', -1), '2026-12');
  assert.equal(shiftMonth('1900-01', -1), '1900-01');
  assert.equal(shiftMonth('2199-12', 1), '2199-12');
});

// The last two of each are the first and the last minute of that date there, in UTC.
const CLOCK_CHANGES = [
  ['Europe/Amsterdam', '2027-03-28', 31, 'Sunday 28 March', '2027-03-27T23:00Z', '2027-03-28T21:59Z'],
  ['Europe/Amsterdam', '2027-10-31', 31, 'Sunday 31 October', '2027-10-30T22:00Z', '2027-10-31T22:59Z'],
  ['America/Los_Angeles', '2027-03-14', 31, 'Sunday 14 March', '2027-03-14T08:00Z', '2027-03-15T06:59Z'],
  ['America/Los_Angeles', '2027-11-07', 30, 'Sunday 7 November', '2027-11-07T07:00Z', '2027-11-08T07:59Z'],
  ['Pacific/Auckland', '2027-04-04', 30, 'Sunday 4 April', '2027-04-03T11:00Z', '2027-04-04T11:59Z'],
  ['Pacific/Auckland', '2027-09-26', 30, 'Sunday 26 September', '2027-09-25T12:00Z', '2027-09-26T10:59Z'],
];

for (const [zone, date, length, name, ...edges] of CLOCK_CHANGES) {
  test(`the clock change in ${zone} on ${date} drops, doubles and moves no day`, async () => {
    process.env.TZ = zone;
    const moments = edges.map((edge) => new Date(edge));
    assert.notEqual(moments[0].getTimezoneOffset(), moments[1].getTimezoneOffset());
    const month = date.slice(0, 7);
    for (const weekStart of [MONDAY, SUNDAY]) {
      const cells = monthGrid(month, weekStart).flat();
      assert.deepEqual(
        cells.filter(Boolean).map((cell) => Number(cell.slice(8))),
        Array.from({ length }, (_, index) => index + 1),
      );
      for (const cell of cells.filter(Boolean)) {
        assert.equal(weekdaysFrom(weekStart)[cells.indexOf(cell) % 7], new Date(`${cell}T00:00Z`).getUTCDay());
      }
    }
    assert.equal(weekdayOf(date), SUNDAY);

    const store = await openStore(openSqlite());
    const glasses = moments.map((moment, index) => ({
      id: `glass-${index}`,
      date: dateOf(moment),
      time: stampOf(moment),
      ml: 250,
      createdAt: moment.toISOString(),
    }));
    await store.write((session) => session.put('WaterEntry', glasses));
    const wetDays = async () =>
      (await store.read((session) => loadMonth(session, month))).days
        .filter(({ summary }) => summary.logged.water)
        .map((day) => [formatDate(day.date, 'EEEE d MMMM'), day.summary.water.ml]);
    assert.deepEqual(await wetDays(), [[name, 500]]);
    process.env.TZ = 'Asia/Tokyo';
    assert.deepEqual(await wetDays(), [[name, 500]]);
  });
}
