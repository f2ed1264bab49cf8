import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ML_PER_FL_OZ } from '../../../model/basics/format.js';
import { DEFAULT_SETTINGS } from '../../../model/basics/schemas/app.js';
import { LENSES, lensesFor, shadeOf } from '../../../model/diary/month/lenses.js';
import { soFar } from '../../../model/diary/month/lensFigures.js';
import { blankMonthDays, hasRecords } from '../../../model/diary/month/monthDays.js';
import { rhythmOf } from '../../../model/diary/month/rhythm.js';
import { putMeal } from '../../../model/storage/meals.js';
import { loadMonth } from '../../../model/storage/month.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { draftOf, mealOf, newId } from '../../support/diary.js';
import '../../support/english.js';

const { formatIn } = await import('../../../viewmodel/common/unitFormat.js');
const { cellText, speakDay } = await import('../../../viewmodel/month/dayWords.js');
const { describeWeekdays } = await import('../../../viewmodel/month/figureWords.js');
const { shadeTitles, shortText } = await import('../../../viewmodel/month/lensWords.js');

const format = formatIn(DEFAULT_SETTINGS);

const entry = (date, fields) => ({ id: newId(), date, createdAt: '2027-01-01T12:00:00Z', ...fields });

const daysOf = async (month, { meals = [], ...tables }) => {
  const store = await openStore(openSqlite());
  await store.write(async (session) => {
    for (const meal of meals) await putMeal(session, meal);
    for (const [table, rows] of Object.entries(tables)) await session.put(table, rows);
  });
  return (await store.read((session) => loadMonth(session, month))).days;
};

test('a cell is spoken whole, with what its lens shows', async () => {
  const date = '2027-04-06';
  const days = await daysOf('2027-04', {
    meals: [mealOf('an apple', date)],
    WaterEntry: [entry(date, { ml: 250 })],
    MoodEntry: [entry(date, { mood: 1 }), entry(date, { mood: 5 })],
    SleepEntry: [entry('2027-04-07', { minutes: 450, quality: 4 }), entry('2027-04-08', { quality: 2 })],
    DayStatus: [{ date, status: 'rest' }],
  });
  const spoken = (number, lens) => speakDay(days[number - 1], lens, '2027-04-20', format);
  const whole = 'Tuesday 6 April, rest day, meals, water and mood logged';
  assert.equal(spoken(6, 'logged'), whole);
  assert.equal(spoken(6, 'energy'), whole);
  assert.equal(spoken(6, 'mood'), `${whole}. Mood: Very low to Great`);
  assert.equal(spoken(6, 'grades'), `${whole}. Grade mix: 1 Super Healthy`);
  assert.equal(spoken(7, 'sleep'), 'Wednesday 7 April, sleep logged. Sleep: 7 h 30 m, quality 4');
  assert.equal(spoken(8, 'sleep'), 'Thursday 8 April, sleep logged. Sleep: no duration, quality 2');
  assert.equal(spoken(20, 'logged'), 'Tuesday 20 April, today, nothing logged');
  assert.equal(spoken(21, 'logged'), 'Wednesday 21 April, still to come');
});

test('a draft gives no dot, 0 steps does, and a status alone is a record without one', async () => {
  const days = await daysOf('2027-04', {
    meals: [draftOf('an apple', '2027-04-01')],
    StepsEntry: [{ date: '2027-04-02', steps: 0 }],
    DayStatus: [{ date: '2027-04-03', status: 'done' }],
  });
  assert.deepEqual(
    days.slice(0, 3).map((day) => [LENSES.logged.read(day.figures), hasRecords(day)]),
    [
      [null, false],
      [['steps'], true],
      [null, true],
    ],
  );
  assert.equal(blankMonthDays('2027-04').some(hasRecords), false);
});

const WALKS = ['02', '09', '16', '30', '31'].map((day) => entry(`2027-03-${day}`, { minutes: 30 }));

const activityIn = (days, today, weekStart) =>
  rhythmOf(
    soFar(days, today).map(({ figures }) => figures),
    weekStart,
  ).find(({ category }) => category === 'activity');

test('rhythm counts a whole month by day and by weekday, from either week start', async () => {
  const days = await daysOf('2027-03', { ActivityEntry: [...WALKS, entry('2027-03-02', { minutes: 5 })] });
  const { count, recorded, weekdays } = activityIn(days, '2027-06-01', 1);
  assert.equal(count, 5);
  assert.equal(recorded.map((yes) => (yes ? 'x' : '.')).join(''), '.x......x......x.............xx');
  assert.equal(
    describeWeekdays('activity', weekdays.slice(0, 4)),
    'Activity: 0 of 5 Mondays, 4 of 5 Tuesdays, 1 of 5 Wednesdays, 0 of 4 Thursdays',
  );
  assert.deepEqual(activityIn(days, '2027-06-01', 0).weekdays, [weekdays[6], ...weekdays.slice(0, 6)]);
});

test('days still to come are not counted, even when they hold an entry', async () => {
  const { count, recorded, weekdays } = activityIn(await daysOf('2027-03', { ActivityEntry: WALKS }), '2027-03-02', 1);
  assert.deepEqual([count, recorded], [1, [false, true]]);
  assert.equal(describeWeekdays('activity', weekdays), 'Activity: 0 of 1 Monday, 1 of 1 Tuesday');
});

test('a total that is known in part says so, and one that is unknown is never 0', async () => {
  const days = await daysOf('2027-04', {
    meals: [mealOf('an apple and zzqx', '2027-04-01'), mealOf('zzqx', '2027-04-02')],
    ActivityEntry: [entry('2027-04-02', { type: 'Walking' })],
  });
  assert.match(cellText('calories', days[0], format), /^\d+\+$/);
  assert.match(speakDay(days[0], 'calories', '2027-04-20', format), /Calories: at least \d+ kcal$/);
  assert.deepEqual([cellText('calories', days[1], format), cellText('activity', days[1], format)], ['—', '—']);
  assert.match(speakDay(days[1], 'calories', '2027-04-20', format), /Calories: not known$/);
});

test('a shade starts where the key says, in the person’s units', () => {
  const shades = (lens, values, units = format) => values.map((value) => shadeOf(lens, value, units));
  assert.deepEqual(shades('sleep', [1, 359, 360, 419, 420, 480, 539, 540, 1200]), [1, 1, 2, 2, 3, 4, 4, 5, 5]);
  assert.deepEqual(shadeTitles('sleep', format), ['< 6 h', '6 h+', '7 h+', '8 h+', '9 h+']);
  assert.deepEqual(shades('mood', [1, 1.4, 1.5, 3, 4.5]), [1, 1, 2, 3, 5]);
  const other = formatIn({ ...DEFAULT_SETTINGS, waterUnit: 'oz', energyUnit: 'kJ' });
  assert.deepEqual(shades('water', [63 * ML_PER_FL_OZ, 64 * ML_PER_FL_OZ], other), [4, 5]);
  assert.equal(shadeTitles('water', other)[4], '64+');
  assert.deepEqual(shades('calories', [2389, 2391], other), [4, 5]);
  assert.equal(shadeTitles('calories', other)[4], '10,000+');
});

test('values are short enough for a cell', () => {
  const short = (lens, values, options) => values.map((value) => shortText(lens, value, format, options));
  assert.deepEqual(short('sleep', [5, 450, 479.7, 605]), ['5m', '7h30', '8h00', '10h05']);
  assert.deepEqual(short('steps', [0, 999, 8432, 100000]), ['0', '999', '8.4k', '100k']);
  assert.deepEqual(short('calories', [1850.4]), ['1,850']);
  assert.deepEqual(short('steps', [8432, 12345], { tiny: true }), ['8.4k', '12k']);
  assert.deepEqual(short('mood', [3, 3.44]), ['3.0', '3.4']);
});

test('Calories is a lens unless energy is hidden', () => {
  assert.deepEqual([...lensesFor({ showsEnergy: false }), 'calories'], lensesFor({ showsEnergy: true }));
});
