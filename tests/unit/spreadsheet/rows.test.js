import assert from 'node:assert/strict';
import { test } from 'node:test';
import { periodOfMonth, periodProblem, usualPeriods } from '../../../model/diary/periods.js';
import { setDayStatus } from '../../../model/storage/days.js';
import { putMeal } from '../../../model/storage/meals.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { draftOf, mealOf, newId } from '../../support/diary.js';
import { sheetOf } from './sheets.js';

const date = '2028-02-29';
const at = (clock) => `${date}T${clock}:00+09:00`;
const entry = (fields) => ({ id: newId(), date, createdAt: at('23:00'), ...fields });

const storeOf = async (fill) => {
  const store = await openStore(openSqlite());
  await store.write(fill);
  return store;
};

const filledCells = ({ Date: _, ...row }) => Object.fromEntries(Object.entries(row).filter(([, cell]) => cell !== ''));

const column = (rows, title) => rows.map((row) => row[title]);

test('every kind of entry has its row, with what is unknown left blank', async () => {
  const store = await storeOf(async (session) => {
    await session.put('SleepEntry', [entry({ minutes: 390, bedtime: at('00:30'), wakeTime: at('07:00') })]);
    await session.put('WaterEntry', [entry({ ml: 237, time: at('08:00') })]);
    await session.put('ActivityEntry', [
      entry({ type: 'Yoga', intensity: 'light', minutes: 30, kcalOut: 100, time: at('09:00') }),
      entry({ note: 'Stairs', time: at('10:00') }),
    ]);
    await session.put('MoodEntry', [entry({ energy: 2, partOfDay: 'evening', tagIds: ['work'], note: 'Long day' })]);
    await session.put('StepsEntry', [{ date, steps: 0 }]);
    await setDayStatus(session, date, 'rest');
  });
  const units = { waterUnit: 'oz', energyUnit: 'kJ' };
  const kind = 'Kind of entry';
  const yoga = { 'Activity (min)': '30', 'Calories out (kJ)': '418' };
  assert.deepEqual((await sheetOf(store, 'entries', { units })).map(filledCells), [
    { [kind]: 'Sleep', 'Sleep (min)': '390', Bedtime: '00:30', 'Wake time': '07:00' },
    { [kind]: 'Water', Time: '08:00', 'Water (fl oz)': '8' },
    { [kind]: 'Activity', Time: '09:00', Name: 'Yoga', Intensity: 'Light', ...yoga },
    { [kind]: 'Activity', Time: '10:00', Notes: 'Stairs' },
    {
      [kind]: 'Mood and energy',
      'Meal or part of day': 'Evening',
      'Energy (1–5)': '2',
      Tags: 'Work',
      Notes: 'Long day',
    },
    { [kind]: 'Steps', Steps: '0' },
    { [kind]: 'Day status', Name: 'Rest day' },
  ]);
  assert.deepEqual((await sheetOf(store, 'days', { units })).map(filledCells), [
    {
      'Day status': 'Rest day',
      'Incomplete totals': 'Activity, Calories out',
      'Water (fl oz)': '8',
      ...yoga,
      'Sleep (min)': '390',
      'Energy (1–5)': '2',
      Steps: '0',
      Tags: 'Work',
      Notes: 'Stairs\nLong day',
    },
  ]);
});

test('a partial or estimated total and an unsure item say so', async () => {
  const meal = mealOf('100 g apple, 100 g rice, banana, zzqx', date);
  const [apple, rice] = meal.items;
  apple.food = { ...apple.food, sodiumMg100: null, estimatedSodiumMg100: 40, kcalEstimated: true };
  Object.assign(rice, { linkUnsure: true, amountUnsure: true });
  const store = await storeOf((session) => putMeal(session, meal));

  const foods = await sheetOf(store, 'entries');
  assert.deepEqual(column(foods, 'Estimated figures'), ['Calories in, Salt', '', '', '']);
  assert.deepEqual(column(foods, 'Doubts').slice(0, 3), ['', 'unsure food, unsure amount', 'assumed amount']);
  assert.match(foods[3].Doubts, /^unknown food/);
  assert.deepEqual([foods[0]['Salt (g)'], foods[3]['Salt (g)'], foods[3].Grade], ['0.1', '', '']);

  const [day] = await sheetOf(store, 'days');
  assert.equal(day['Incomplete totals'].split(', ').length, 9);
  assert.equal(day['Estimated figures'], 'Calories in, Salt');
  assert.equal(day['Unsure items'], 'Rice, Zzqx');

  for (const layout of ['days', 'entries']) {
    const rows = await sheetOf(store, layout, { units: { energyUnit: 'hidden', saltUnit: 'sodium' } });
    assert.doesNotMatch(JSON.stringify(rows), /calorie|kcal|kJ|salt/i);
    assert.equal(rows[0]['Estimated figures'], 'Sodium');
  }
});

test('a meal that is only text has a row, and leaves its day incomplete', async () => {
  const store = await storeOf(async (session) => {
    await putMeal(session, mealOf('100 g apple', date, { slot: 'lunch' }));
    await putMeal(session, mealOf('Buffet at work', date, { slot: 'dinner', items: [] }));
  });
  const [, buffet] = await sheetOf(store, 'entries');
  assert.deepEqual([buffet.Name, buffet.Doubts, buffet['Fat (g)']], ['Buffet at work', 'unknown food', '']);
  assert.match((await sheetOf(store, 'days'))[0]['Incomplete totals'], /^Calories in, Protein/);
});

test('a period holds both of its ends, and no drafts', async () => {
  const store = await storeOf(async (session) => {
    for (const day of ['2028-03-01', date, '2028-02-01', '2028-01-31']) await putMeal(session, mealOf('apple', day));
    for (const day of ['2028-02-10', date]) await putMeal(session, draftOf('pear', day));
  });
  const datesIn = async (period) => column(await sheetOf(store, 'entries', { period }), 'Date');
  assert.deepEqual(await datesIn(periodOfMonth('2028-02')), ['2028-02-01', date]);
  assert.deepEqual(await datesIn(usualPeriods('2028-03-01').last30Days), ['2028-02-01', date, '2028-03-01']);
  assert.deepEqual(await datesIn(usualPeriods(date).lastMonth), ['2028-01-31']);
  assert.deepEqual(await datesIn({ first: date, last: null }), [date, '2028-03-01']);
  assert.equal(periodProblem({ first: date, last: date }), null);
});
