import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDate } from '../../../model/basics/dates.js';
import { mealsToOffer, waterToOffer } from '../../../model/diary/logAgain.js';
import { findMeals, mealSearchOf } from '../../../model/find/findMeals.js';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { blankItem } from '../../../model/meals/items.js';
import { mealRows } from '../../../model/meals/mealRows.js';
import { PAST_MEALS_PER_PAGE, loadFoundMeals, loadPastMeals } from '../../../model/storage/pastMeals.js';
import { openStore } from '../../../model/storage/store.js';
import { loadWordIndex } from '../../../model/storage/wordIndex.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { mealOf } from '../../support/diary.js';
import { recipeOf, served } from '../../support/recipes.js';

const diaryOf = async (meals) => {
  const store = await openStore(openSqlite());
  const rows = meals.map(mealRows);
  await store.write(async (session) => {
    await session.put(
      'Meal',
      rows.map((row) => row.meal),
    );
    await session.put(
      'MealItem',
      rows.flatMap((row) => row.items),
    );
  });
  const index = await loadWordIndex(store.read);
  return (typed = '', { recipeIds = [], after } = {}) => {
    const search = mealSearchOf(typed, bundledFoods());
    const firstIds = (count) => findMeals(index, search, recipeIds, count);
    return store.read((session) => (search ? loadFoundMeals(session, firstIds, after) : loadPastMeals(session, after)));
  };
};

const labelsOf = ({ items }) => items.map(({ label }, place) => (place ? label.toLowerCase() : label)).join(', ');

const outline = ({ rows }) => rows.map(({ meal, times }) => `${labelsOf(meal)} ${times} ${meal.date}`);

test('identical meals fold into one row, with how often and when last', async () => {
  const find = await diaryOf([
    mealOf('2 eggs, toast', '2027-01-01'),
    mealOf('3 eggs, toast', '2027-01-02'),
    mealOf('toast, 2 eieren', '2027-01-03'),
    mealOf('soup', '2027-01-04', { status: 'draft' }),
  ]);
  assert.deepEqual(outline(await find()), ['Toast, eieren 2 2027-01-03', 'Eggs, toast 1 2027-01-02']);
  assert.deepEqual(outline(await find('eggs')), outline(await find()));
});

test('meals are found by item, typed text or recipe, whatever the case or accents, and text stays text', async () => {
  const find = await diaryOf([
    mealOf('crème brûlée', '2027-01-01'),
    { ...served(recipeOf('Oma’s soep', 'tomatensoep', { id: 'renamed' }), '2027-01-02'), status: 'saved' },
  ]);
  const dates = async (...search) => (await find(...search)).rows.map(({ meal }) => meal.date);
  assert.deepEqual(await dates('CREME brulee'), ['2027-01-01']);
  for (const query of ['tomato', 'soep', "oma's"]) assert.deepEqual(await dates(query), ['2027-01-02']);
  assert.deepEqual(await dates('winter warmer', { recipeIds: ['renamed'] }), ['2027-01-02']);
  assert.deepEqual(await dates("x' OR 1=1 --"), []);
});

test('a food is found by its plural and by its name in each language', async () => {
  const find = await diaryOf([mealOf('apple, tea', '2026-11-01'), mealOf('pear', '2027-01-02')]);
  for (const typed of ['apples', 'appels', 'manzanas', 'pommes', 'tea and apples', 'app']) {
    assert.deepEqual(outline(await find(typed)), ['Apple, tea 1 2026-11-01'], typed);
  }
});

test('the oldest of 10,000 meals is found, and the list comes in pages', async () => {
  const blank = mealOf('', '2027-01-06');
  const find = await diaryOf(
    Array.from({ length: 10000 }, (_, age) => ({
      ...blank,
      id: `meal-${age}`,
      date: shiftDate(blank.date, -Math.floor(age / 3)),
      items: [blankItem(`item-${age}`, age === 9999 ? 'Quince' : `Dish ${age}`)],
    })),
  );
  assert.deepEqual(
    (await find('quince')).rows.map(({ meal }) => meal.id),
    ['meal-9999'],
  );
  for (const typed of ['', 'dish']) {
    const first = await find(typed);
    const second = await find(typed, { after: first.next });
    assert.equal(first.rows.length, PAST_MEALS_PER_PAGE);
    assert.equal(new Set([...outline(first), ...outline(second)]).size, 2 * PAST_MEALS_PER_PAGE);
  }
});

test('Log again puts the last meal of this slot first, and a tap does not move the chips', () => {
  const meal = (age, slot, signature) => ({ date: shiftDate('2027-01-06', -age), slot, signature });
  const meals = [
    meal(1, 'dinner', 'pasta'),
    meal(1, 'breakfast', 'eggs'),
    meal(2, 'breakfast', 'oats'),
    meal(3, 'breakfast', 'oats'),
  ];
  const offered = (history, slot) => mealsToOffer(history, '2027-01-06', slot).map(({ key }) => key);
  assert.deepEqual(offered(meals, 'breakfast'), ['eggs', 'oats', 'pasta']);
  assert.deepEqual(offered(meals, 'dinner'), ['pasta', 'oats', 'eggs']);
  assert.deepEqual(offered([meal(0, 'dinner', 'pasta'), ...meals], 'breakfast'), ['eggs', 'oats', 'pasta']);
});

test('Log again favours the water amount that is usual at this hour', () => {
  const water = [
    ['19:00', 500],
    ['08:00', 250],
  ].map(([clock, ml]) => ({ date: '2027-01-05', time: `2027-01-05T${clock}:00Z`, ml }));
  assert.deepEqual(
    [8, 20].map((hour) => waterToOffer(water, '2027-01-06', hour)[0].key),
    [250, 500],
  );
});
