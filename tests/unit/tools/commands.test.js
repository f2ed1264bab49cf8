import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { sampleBackup } from '../../../tools/sample/diary.js';
import { draftOf } from '../../support/diary.js';
import { scratchPath } from '../backup/diaries.js';

const run = (args, input) => spawnSync(process.execPath, args, { input, encoding: 'utf8', maxBuffer: 2 ** 26 });

const linesOf = ({ stdout }) => stdout.trim().split('\n').map(JSON.parse);

const ask = (verb, ...questions) =>
  linesOf(run(['tools/query.js', verb], questions.map((one) => JSON.stringify(one)).join('\n')));

test('foods prints a line for each food, with ingredients for dishes only', () => {
  const foods = ask('foods');
  assert.equal(foods.length, bundledFoods().catalogue.size);
  assert.ok(foods.every((food) => food.source.table && food.portions.length > 0 && food.ingredients !== null));
  assert.ok(foods.some((food) => food.ingredients?.length > 1));
});

test('search prints the ten foods that the app finds', () => {
  const found = bundledFoods().search('kaas', { lang: 'nl' });
  assert.deepEqual(ask('search', { query: 'kaas', lang: 'nl' }, { query: '' }), [
    { foods: found.map(({ food: { id, nameEn } }) => ({ id, nameEn })) },
    { foods: [] },
  ]);
  assert.equal(found.length, 10);
});

test('parse prints the draft, and an error in the place of a line that it cannot answer', () => {
  const text = '2 eggs, toast and coffee';
  const [tooLong, { items, grade }, empty] = ask('parse', { text: 'x'.repeat(2001) }, { text }, { text: '' });
  const summary = summariseItems(draftOf(text).items);
  assert.match(tooLong.error, /2000 characters/);
  assert.deepEqual([items.length, items[0].quantity, grade], [3, 2, summary.grade]);
  assert.equal(items[0].kcal + items[1].kcal + items[2].kcal, summary.kcal);
  assert.deepEqual(empty, { items: [], grade: null });
});

test("parse gives each food of a whole day its own meal's slot", () => {
  const [{ items }] = ask('parse', { text: 'breakfast porridge and coffee. lunch ham sandwich. for dinner pizza' });
  assert.deepEqual(
    items.map(({ slot }) => slot),
    ['breakfast', 'breakfast', 'lunch', 'dinner'],
  );
});

test('recipe prints what the editor makes of a paste', () => {
  const [{ items, ...rest }, tooLong] = ask(
    'recipe',
    { text: 'Plain rice\nServes 4\n300 g rice\nBoil until soft.' },
    { text: 'x'.repeat(20001) },
  );
  assert.deepEqual(rest, { name: 'Plain rice', servings: 4, method: 'Boil until soft.' });
  assert.deepEqual(
    items.map(({ nameEn, grams, line }) => [nameEn, grams, line]),
    [['Dry white rice', 300, '300 g rice']],
  );
  assert.match(tooLong.error, /20000 characters/);
});

test('score prints the score and grade', () => {
  const per100 = { energyKj: 1700, sugar: 0, satFat: 0, fat: 0, saltG: 0, fibre: 0, protein: 0, fruitVegPct: 0 };
  assert.deepEqual(ask('score', { category: 'general', per100 }), [{ score: 5, grade: 'C' }]);
});

test('score names the values that are missing, and gives no grade without them', () => {
  assert.deepEqual(ask('score', { category: 'general', per100: { energyKj: 1000, sugars: 40, satFat: 2, salt: 1 } }), [
    { error: 'per100 lacks sugar, saltG.' },
  ]);
});

test('backup gives back what sample printed, and refuses a cut copy with the app’s message', (t) => {
  const path = scratchPath(t);
  const { stdout: sample } = run(['tools/sample.js', '--years', '0.083']);
  writeFileSync(path, sample);
  assert.deepEqual(linesOf(run(['tools/query.js', 'backup', path]))[0].tables, JSON.parse(sample).tables);
  writeFileSync(path, sample.slice(0, 999));
  const { status, stdout, stderr } = run(['tools/query.js', 'backup', path]);
  assert.deepEqual([status, stdout], [1, '']);
  assert.equal(stderr, "This file isn't a valid backup\nThe file is cut short or damaged.\nThe JSON ends too soon.\n");
});

test('the tools say how to call them', () => {
  for (const args of [['tools/query.js'], ['tools/query.js', 'backup'], ['tools/sample.js', '--years', '0']]) {
    const { status, stderr } = run(args);
    assert.deepEqual([status, stderr.slice(0, 11)], [1, 'Usage: node']);
  }
});

test('the sample is the same each time, ends today and holds every kind of entry', () => {
  const { tables } = sampleBackup(0.25, '2027-03-28');
  assert.deepEqual(sampleBackup(0.25, '2027-03-28').tables, tables);
  const dates = [...new Set(tables.Meal.map((meal) => meal.date))].sort();
  assert.deepEqual([dates[0], dates.at(-1)], ['2026-12-28', '2027-03-28']);
  assert.ok(dates.length < 91, 'empty days');
  assert.ok(new Set(tables.Meal.map((meal) => meal.signature)).size < tables.Meal.length * 0.8, 'repeats');
  const kinds = [
    ['MealItem', (item) => item.kind === 'split'],
    ['MealItem', (item) => item.kind === 'combined'],
    ['MealItem', (item) => item.overridden],
    ['MealItem', (item) => item.kind === 'food' && item.kcal == null],
    ['Meal', (meal) => meal.recipeId],
    ['Meal', (meal) => meal.status === 'draft'],
    ['Recipe', (recipe) => recipe.variantOfId],
    ['ActivityEntry', (entry) => entry.minutes == null],
    ['SleepEntry', (entry) => entry.minutes == null],
    ['MoodEntry', (entry) => entry.mood == null && entry.energy != null],
    ['DayStatus', (day) => day.status === 'rest'],
  ];
  for (const [table, isKind] of kinds) assert.ok(tables[table].some(isKind), String(isKind));
});

test('parse takes a region, and gives the summed leaves with their doubts and slot', () => {
  const [american, british, lunch] = ask(
    'parse',
    { text: 'chips', region: 'US' },
    { text: 'chips', region: 'GB' },
    { text: 'for lunch an omelette (3 eggs, cheese), 9 kg rice' },
  );
  assert.notEqual(american.items[0].foodId, british.items[0].foodId);
  assert.deepEqual(
    lunch.items.map(({ nameEn, amountAssumed, amountUnsure, slot }) => [nameEn, amountAssumed, amountUnsure, slot]),
    [
      ['Boiled egg', false, false, 'lunch'],
      ['Cheese', true, false, 'lunch'],
      ['White rice', false, true, 'lunch'],
    ],
  );
  assert.ok(lunch.items.every(({ linkUnsure }) => typeof linkUnsure === 'boolean'));
});
