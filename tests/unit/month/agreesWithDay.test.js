import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesOfMonth } from '../../../model/diary/calendar.js';
import { timelineOf } from '../../../model/diary/days.js';
import { summariseDay } from '../../../model/diary/daySummary.js';
import { formatDate } from '../../../model/basics/format.js';
import { LENSES, showsIn } from '../../../model/diary/month/lenses.js';
import { DEFAULT_SETTINGS } from '../../../model/basics/schemas/app.js';
import { leavesOf } from '../../../model/meals/tree.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { loadDay, setDayStatus } from '../../../model/storage/days.js';
import { putMeal } from '../../../model/storage/meals.js';
import { loadMonth } from '../../../model/storage/month.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { mealOf, newId } from '../../support/diary.js';
import '../../support/english.js';

const { tileFaces } = await import('../../../components/day/tileFaces.js');
const { formatIn } = await import('../../../viewmodel/common/unitFormat.js');
const { dateTitle } = await import('../../../viewmodel/month/calendarWords.js');
const { cellText } = await import('../../../viewmodel/month/dayWords.js');
const { valueText } = await import('../../../viewmodel/month/lensWords.js');

const format = formatIn({ ...DEFAULT_SETTINGS, waterUnit: 'oz', energyUnit: 'kJ' });
const AMOUNTS = ['sleep', 'water', 'activity', 'steps', 'calories'];
const digitsOf = (text) => text.match(/[\d.,]+|—/g);

const MONTH = '2028-02';

// Few dates, so that entries meet, and two of them just outside the month.
const date = fc.constantFrom('2028-01-31', '2028-02-01', '2028-02-14', '2028-02-15', '2028-02-29', '2028-03-01');
const rating = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 3 });
const minutes = fc.option(fc.integer({ min: 1, max: 600 }), { freq: 3 });
const some = (fields) => fc.array(fc.record({ date, ...fields }), { maxLength: 6 });

const diaries = fc.record({
  meals: some({
    text: fc.constantFrom('an apple', 'cola and a croissant', 'a glass of water', 'wine', 'zzqx'),
    status: fc.constantFrom('saved', 'saved', 'draft'),
  }),
  steps: some({ steps: fc.constantFrom(0, 9000) }),
  statuses: some({ status: fc.constantFrom('open', 'done', 'rest') }),
  entries: fc.record({
    WaterEntry: some({ ml: fc.integer({ min: 1, max: 3000 }) }),
    ActivityEntry: some({ minutes, type: fc.constant('Walking') }),
    SleepEntry: some({ minutes, quality: rating }),
    MoodEntry: some({ mood: rating, energy: rating, note: fc.constant('A note') }),
  }),
});

const write = async (session, { meals, steps, statuses, entries }) => {
  for (const meal of meals) await putMeal(session, mealOf(meal.text, meal.date, { status: meal.status }));
  for (const row of steps) await session.put('StepsEntry', [row]);
  for (const row of statuses) await setDayStatus(session, row.date, row.status);
  for (const [table, rows] of Object.entries(entries)) {
    const stamped = rows.map((row) => ({ ...row, id: newId(), createdAt: '2028-01-01T00:00:00Z' }));
    await session.put(table, stamped);
  }
};

/** What a person would work out from Day's timeline and tiles. */
const readOffDay = (day) => {
  const faces = tileFaces({ day, summary: summariseDay(day), mealDrafts: [] }, format);
  const cards = (wanted) => timelineOf(day).flatMap(({ kind, entry }) => (kind === wanted ? [entry] : []));
  const range = (track) => {
    const ratings = cards('mood').flatMap((entry) => entry[track] ?? []);
    return ratings.length > 0 ? [Math.min(...ratings), Math.max(...ratings)] : null;
  };
  const foods = cards('meal').flatMap((meal) => leavesOf(meal.items).map(itemFigures));
  const dots = {
    meals: cards('meal').length > 0,
    water: !faces.water.empty,
    activity: cards('activity').length > 0,
    sleep: cards('sleep').length > 0,
    mood: cards('mood').some((entry) => entry.mood != null || entry.energy == null),
    energy: !faces.energy.empty,
    steps: cards('steps').length > 0,
  };
  return {
    name: formatDate(day.date, 'EEEE d MMMM'),
    status: day.status,
    dots: Object.keys(dots).filter((category) => dots[category]),
    mood: range('mood'),
    energy: range('energy'),
    amounts: AMOUNTS.map((lens) => LENSES[lens].category).map((tile) => dots[tile] && digitsOf(faces[tile].value)),
    grades: foods.flatMap(({ water, grade }) => (water ? [] : [grade ?? 'unrated'])).sort(),
  };
};

const readOffCell = (monthDay) => {
  const { figures, summary } = monthDay;
  const [logged, grades] = [LENSES.logged.read(figures), LENSES.grades.read(figures)];
  const range = (track) => {
    const ratings = cellText(track, monthDay, format).match(/\d/g);
    return ratings && [ratings[0], ratings.at(-1)].map(Number);
  };
  const amount = (lens) => digitsOf(valueText(lens, LENSES[lens].read(figures, format), format));
  return {
    name: dateTitle(monthDay.date),
    status: summary.status,
    dots: logged ?? [],
    mood: range('mood'),
    energy: range('energy'),
    amounts: AMOUNTS.map((lens) => showsIn(lens, figures) && amount(lens)),
    grades: Object.entries(grades ?? {}).flatMap(([grade, count]) => Array(count).fill(grade)),
  };
};

test('every dot, icon and lens value is what Day shows for that date', () =>
  fc.assert(
    fc.asyncProperty(diaries, async (diary) => {
      const store = await openStore(openSqlite());
      await store.write((session) => write(session, diary));
      await store.read(async (session) => {
        const { days } = await loadMonth(session, MONTH);
        for (const [index, shown] of datesOfMonth(MONTH).entries()) {
          assert.deepEqual(readOffCell(days[index]), readOffDay(await loadDay(session, shown)));
        }
      });
    }),
    { seed: 9, numRuns: 40 },
  ));
