import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDate } from '../../../model/basics/dates.js';
import { ingredientParts, splitItem } from '../../../model/meals/itemEdits.js';
import { blankItem, itemFromFood } from '../../../model/meals/items.js';
import { putMeal } from '../../../model/storage/meals.js';
import { openStore } from '../../../model/storage/store.js';
import { loadWordIndex } from '../../../model/storage/wordIndex.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { mealOf, newId, testContext } from '../../support/diary.js';
import { weightAmount } from '../../support/items.js';
import { entryOn } from '../../support/workedWeek.js';
import { CONTEXT, datesFound, find } from './finding.js';

const food = (name, fields) => ({
  ...itemFromFood(
    CONTEXT.foods.catalogue.all().find(({ nameEn }) => nameEn === name),
    testContext(),
  ),
  ...fields,
});
const weighed = (name, grams) => food(name, weightAmount(grams));
const whole = (label, ...children) => ({ ...blankItem(newId(), label), kind: 'combined', children });
const split = (item) => splitItem(item, ingredientParts(item, CONTEXT.foods, testContext()));

/** Logs each item, or note, on a day of its own. `found(typed)` gives the labels of those whose day is found. */
const diaryOf = async (...things) => {
  const store = await openStore(openSqlite());
  const dates = things.map((_, place) => shiftDate('2026-11-28', place));
  await store.write(async (session) => {
    for (const [place, thing] of things.entries()) {
      if (typeof thing === 'string') await session.put('MoodEntry', [entryOn(dates[place], { note: thing })]);
      else await putMeal(session, mealOf('', dates[place], { items: [thing] }));
    }
  });
  const index = await loadWordIndex(store.read);
  const labelOn = (date) => things[dates.indexOf(date)].label ?? things[dates.indexOf(date)];
  return { index, found: (typed, more) => datesFound(index, { typed, ...more }).map(labelOn) };
};

test('alcohol is what was drunk: not alcohol-free beer, root beer, the wine in a stew or a note', async () => {
  const { found } = await diaryOf(
    ...['Stout', 'Alcohol-free beer', 'Root beer', 'Coq au vin', 'Mocktail'].map((name) => food(name)),
    split(food('Beef bourguignon')),
    whole('My risotto', weighed('White rice', 300), weighed('White wine', 40)),
    whole('Friday dinner', weighed('White rice', 400), food('Red wine', { unit: 'glass' })),
    whole('House cocktail', weighed('Gin', 30), weighed('Tonic water', 150)),
    blankItem(newId(), 'Beer'),
    'No alcohol today',
  );
  for (const typed of ['alcohol', 'ALCOOL', 'bebidas alcohólicas']) {
    assert.deepEqual(found(typed), ['Stout', 'Friday dinner', 'House cocktail', 'Beer']);
  }
  assert.deepEqual(found('beer'), ['Stout', 'Beer']);
  assert.deepEqual(found('alcohol-free beer'), ['Alcohol-free beer']);
  assert.deepEqual(found('alcohol', { asWords: true }), ['No alcohol today']);
});

test('coffee is the drink under any name, and nothing that only tastes of it', async () => {
  const others = ['Coffee liqueur', 'Coffee creamer', 'Coffee pudding', 'Chicory drink'];
  const { found } = await diaryOf(
    ...['Latte', 'Irish coffee', ...others].map((name) => food(name)),
    mealOf('coffee cake').items[0],
    blankItem(newId(), 'Coffee and walnut cake'),
  );
  for (const typed of ['coffee', 'koffie', 'Café', 'coff']) assert.deepEqual(found(typed), ['Latte', 'Irish coffee']);
  assert.deepEqual(found('coffee cake'), ['Coffee cake', 'Coffee and walnut cake']);
});

test('fish is found inside dishes, and sugar is no sweet', async () => {
  const names = ['Salmon nigiri', 'Eel nigiri', 'Avocado maki', 'Goulash', 'Sugar', 'Dark chocolate'];
  const { found } = await diaryOf(...names.map((name) => food(name)));
  assert.deepEqual(found('fish'), ['Salmon nigiri', 'Eel nigiri']);
  assert.deepEqual(found('meat'), ['Goulash']);
  assert.deepEqual(found('sweets'), ['Dark chocolate']);
});

test('a food is found by whole words in four languages, also in a recipe, and its topic narrows the count', async () => {
  const { index, found } = await diaryOf(
    ...['Apple', 'Apple pie', 'Pineapple', 'Boiled potatoes', 'Orange'].map((name) => food(name)),
    whole('Bircher', food('Apple'), food('Whole milk')),
  );
  for (const typed of ['apples', 'appel', 'manzana', 'pomme']) {
    assert.deepEqual(found(typed), ['Apple', 'Apple pie', 'Bircher'], typed);
  }
  assert.deepEqual(found('pommes de terre'), ['Boiled potatoes']);
  assert.deepEqual(found('birch'), ['Bircher']);
  const [commonest] = find(index, { typed: 'apple' }).topics;
  assert.deepEqual(found('apple', { topicIds: [commonest.id] }), ['Apple', 'Bircher']);
});

test('a food that was never eaten is not found in a longer word, or in one that denies it', async () => {
  const { found } = await diaryOf(blankItem(newId(), 'Hamper'), food('Sugar-free energy drink'), 'Hammered all day');
  assert.deepEqual([found('ham'), found('sugar')], [[], []]);
  assert.deepEqual(found('sugar free'), ['Sugar-free energy drink']);
});

test('words must stand in one thing, whatever their case, accents or script, and text stays text', async () => {
  const notes = ['Crème at Zoë’s\r\n\tlate', 'Голова болит', "x' OR 1=1 --", 'half \ud83c'];
  const { found } = await diaryOf(whole('Supper', food('White wine'), blankItem(newId(), 'Red cabbage')), ...notes);
  assert.deepEqual(found('red wine'), []);
  assert.deepEqual(
    ['\ufeffLATE creme', 'голова', "' or 1", 'half'].flatMap((typed) => found(typed)),
    notes,
  );
  assert.deepEqual([found('%'), found('__proto__')], [[], []]);
});

test('a kind gives the same days in any form, after an amount, or with a plain slip', async () => {
  const { found } = await diaryOf(
    ...['Latte', 'Black coffee', 'Red wine', 'Sparkling wine', 'Coq au vin', 'Banana'].map((name) => food(name)),
  );
  for (const typed of ['coffe', 'cofee', 'koffietje', 'a coffee', '2 cups of coffee', 'una taza de café']) {
    assert.deepEqual(found(typed), ['Latte', 'Black coffee'], typed);
  }
  for (const typed of ['wijntje', 'du vin', 'glass of wine', 'een glas wijn', 'un verre de vin', 'alchohol']) {
    assert.deepEqual(found(typed), ['Red wine', 'Sparkling wine'], typed);
  }
  for (const typed of ['bannana', '2 bananas']) assert.deepEqual(found(typed), ['Banana'], typed);
});

test('a word that is no food is not respelt into one, and what is found as typed comes first', async () => {
  const { found } = await diaryOf(
    food('Red wine'),
    food('Latte'),
    food('Banana'),
    food('Cake'),
    'Spilt a glass of wine',
  );
  for (const typed of ['cough', 'coffin', 'wind', 'bandana', 'no coffee', '0% wine', 'pound cake'])
    assert.deepEqual(found(typed), [], typed);
  assert.deepEqual(found('glass of wine'), ['Spilt a glass of wine']);
});

test('a chosen topic that has left the diary no longer narrows the count', async () => {
  const { found } = await diaryOf(food('Apple'));
  assert.deepEqual(found('apple', { topicIds: ['inNotes'] }), ['Apple']);
});

test('a dish is found by a food that only its Spanish, French or Dutch name holds', async () => {
  const meals = ['tortilla de patatas', 'patatas fritas', 'café con leche', 'croquettes de pommes de terre'];
  const items = meals.map((text) => mealOf(text).items[0]);
  const [tortilla, chips, coffee, croquettes] = items.map(({ label }) => label);
  const { found } = await diaryOf(...items);
  assert.deepEqual(found('patata'), [tortilla, chips, croquettes]);
  for (const typed of ['leche', 'lait']) assert.ok(found(typed).includes(coffee), typed);
  assert.deepEqual(found('pomme'), []);
});

test('a kind is found by its everyday words, and by the name that the interface gives it', async () => {
  const names = ['Salmon nigiri', 'Banana', 'Sangria', 'Michelada', 'Gin', 'Lasagne'];
  const { index, found } = await diaryOf(...names.map((name) => food(name)), 'Back pain');
  for (const typed of ['mariscos', 'Pescados y mariscos', 'zeevruchten', 'fruits de mer']) {
    assert.deepEqual(found(typed), ['Salmon nigiri'], typed);
  }
  assert.deepEqual([found('frui'), found('vino'), found('cerveza')], [['Banana'], ['Sangria'], ['Michelada']]);
  const inFrench = { context: { nameOf: ({ label }) => ({ pasta: 'Pâtes', bread: 'Pain' })[label] ?? label } };
  for (const typed of ['pâtes', 'Pates ']) assert.deepEqual(found(typed, inFrench), ['Lasagne'], typed);
  assert.equal(find(index, { typed: 'pâtés', ...inFrench }).kindId, null);
  assert.deepEqual([found('pain', inFrench), found('pain')], [[], ['Back pain']]);
});

test('a common activity is found by its everyday words in four languages', async () => {
  const store = await openStore(openSqlite());
  const entries = [entryOn('2026-12-01', { type: 'Swimming' }), entryOn('2026-12-02', { type: 'constructor' })];
  await store.write((session) => session.put('ActivityEntry', entries));
  const index = await loadWordIndex(store.read);
  for (const typed of ['swim', 'zwemmen', 'nadar', 'natacion', 'nager']) {
    assert.deepEqual(datesFound(index, { typed }), ['2026-12-01'], typed);
  }
});

test('a Dutch word is found in its compounds, and not in a word that only ends like it', async () => {
  const meals = ['roerei', 'prei', 'kippenbouillon', 'aardappel'];
  const { found } = await diaryOf(...meals.map((text) => mealOf(text).items[0]));
  assert.deepEqual(
    ['ei', 'eieren', 'kip', 'appel'].map((typed) => found(typed)),
    [['Roerei'], ['Roerei'], ['Kippenbouillon'], []],
  );
});
