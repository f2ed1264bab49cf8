import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LENSES, shortDuration, sleepShade } from '../../../model/diary/lenses.js';
import { blankMonthDays, hasRecords, speakDay } from '../../../model/diary/monthDays.js';
import { describeWeekdays, rhythmOf } from '../../../model/diary/rhythm.js';
import { putMeal } from '../../../model/storage/meals.js';
import { loadMonth } from '../../../model/storage/month.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { draftOf, mealOf, newId } from '../../support/diary.js';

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
  const spoken = (number, lens) => speakDay(days[number - 1], lens, '2027-04-20');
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
    days.slice(0, 3).map((day) => [LENSES.logged.read(day.summary) && day.categories, hasRecords(day)]),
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
  rhythmOf(days, today, weekStart).find(({ category }) => category === 'activity');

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

test('sleep takes the next shade on the hour', () => {
  assert.deepEqual([1, 359, 360, 419, 420, 480, 539, 540, 1200].map(sleepShade), [1, 1, 2, 2, 3, 4, 4, 5, 5]);
  assert.deepEqual([5, 450, 605].map(shortDuration), ['0h05', '7h30', '10h05']);
});
