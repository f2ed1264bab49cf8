import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { loadCatalogue, loadCuisines, loadPopularFoodIds } from '../../../model/storage/foods.js';
import { loadMeal, putMeal } from '../../../model/storage/meals.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { mealOf } from '../../support/diary.js';

const { catalogue } = bundledFoods();

const foodCount = async (store) => (await store.read((session) => session.query('SELECT id FROM Food'))).length;

test('the catalogue is loaded once, and lists the popular foods of each cuisine', async () => {
  const store = await openStore(openSqlite());
  assert.deepEqual([await loadCatalogue(store, catalogue), await loadCatalogue(store, catalogue)], [true, false]);
  assert.equal(await foodCount(store), catalogue.size);
  assert.ok((await store.read(loadCuisines)).includes('dutch'));
  const dutch = (await store.read((session) => loadPopularFoodIds(session, 'dutch', 15))).map(catalogue.byId);
  assert.ok(
    dutch.every((food, place) => food.cuisine === 'dutch' && food.popularity <= (dutch[place - 1]?.popularity ?? 100)),
  );
});

test('a new catalogue replaces the old, also after a load that was cut off, and the diary stays', async () => {
  const store = await openStore(openSqlite());
  const meal = mealOf('2 eggs', '2027-01-06');
  await store.write((session) => putMeal(session, meal));
  const stored = await store.read((session) => loadMeal(session, meal.id));
  assert.deepEqual(stored.items, meal.items);
  await loadCatalogue(store, catalogue);
  const next = { ...catalogue, version: 'next', size: 300 };
  await assert.rejects(
    loadCatalogue(store, { ...next, at: (position) => (position < 200 ? catalogue.at(position) : null) }),
  );
  await loadCatalogue(store, next);
  assert.equal(await foodCount(store), 300);
  assert.deepEqual(await store.read((session) => loadMeal(session, meal.id)), stored);
});
