import { i18n } from '@lingui/core';
import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { HOUSEHOLD_UNITS } from '../../../model/foods/units.js';
import { unitsFor } from '../../../model/meals/amounts.js';
import { combineItems } from '../../../model/meals/draft.js';
import { itemFromFood } from '../../../model/meals/items.js';
import { leavesOf } from '../../../model/meals/tree.js';
import { draftOf, testContext } from '../../support/diary.js';
import '../../support/english.js';
import { foodNamed } from '../../support/items.js';

const { amountText, statedAmountText } = await import('../../../viewmodel/foods/amountWords.js');
const { cuisineName, groupName, sourceName } = await import('../../../viewmodel/foods/catalogueWords.js');
const { foodName, mealTitle } = await import('../../../viewmodel/foods/foodNames.js');
const { unitLabel } = await import('../../../viewmodel/foods/unitWords.js');

// Metro gives every module a `require`, by which the names load the catalogue late.
globalThis.require = createRequire(new URL('../../../viewmodel/foods/foodNames.js', import.meta.url));

const itemOf = (text) => draftOf(text).items[0];

test('only what pours is offered in ml', () => {
  const offersMl = (text) => unitsFor(itemOf(text)).includes('ml');
  const solids = ['chicken breast', 'rice', 'cheddar', 'almonds', 'butter', 'flour', 'protein powder', 'salt'];
  const liquids = ['cola', 'milk', 'wine', 'olive oil', 'tomato soup', 'soy sauce', 'yoghurt', 'gravy'];
  assert.deepEqual([...solids, ...liquids].filter(offersMl), liquids);
  const draft = draftOf('chicken, gravy');
  const ids = draft.items.map(({ id }) => id);
  assert.ok(!unitsFor(combineItems(draft, ids, { id: 'both', label: 'Roast' }).items[0]).includes('ml'));
});

test('a drink reads in ml, and its powder in g', () => {
  assert.equal(amountText(itemOf('2 glasses of milk')), '2 glasses · 400 ml');
  assert.equal(amountText(itemOf('2 scoops of protein powder')), '2 scoops · 60 g');
  assert.equal(amountText(itemOf('200 g milk')), '200 g');
  assert.match(statedAmountText(leavesOf(draftOf('big mac meal').items).at(-1)), /^\d+ ml$/);
});

test('an amount that was not given is quiet', () => {
  const rice = { ...itemOf('150 g rice'), quantity: 1, unit: 'serving', amountAssumed: true };
  assert.deepEqual([rice, { ...rice, amountUsual: true }].map(amountText), ['about 150 g', 'usual 150 g']);
  assert.equal(amountText({ ...rice, amountUsual: true, quantity: 3, unit: 'piece' }), 'usual 3 pieces · 150 g');
});

test('units have their plurals', () => {
  assert.deepEqual(
    [0.5, 1, 1.5, 2].map((count) => unitLabel('glass', count)),
    ['glass', 'glass', 'glasses', 'glasses'],
  );
  const unchanged = HOUSEHOLD_UNITS.filter((unit) => unitLabel(unit, 2) === unit);
  assert.deepEqual(unchanged, ['tbsp', 'tsp', 'whole', 'mini', 'small', 'medium', 'large']);
  assert.deepEqual(
    ['g', 'floz', 'constructor', null].map((unit) => unitLabel(unit, 8)),
    ['g', 'fl oz', 'constructor', ''],
  );
});

test('every group, cuisine and source in the catalogue has its words', () => {
  for (const { id, group, cuisine, source } of testContext().foods.catalogue.all()) {
    assert.ok(
      groupName(group) !== groupName(null) && sourceName(source.table) && (!cuisine || cuisineName(cuisine)),
      id,
    );
  }
});

test('foods are named in the present language, and typed words stay as typed', (context) => {
  const picked = itemFromFood(foodNamed('apple'), testContext());
  // Version 1 stored the name in the language of the day.
  const pickedInFrench = { ...picked, label: 'Pomme', food: { ...picked.food, name: 'Pomme' } };
  const items = [picked, pickedInFrench, itemOf('apple'), { ...picked, label: 'Gran’s apple' }];
  assert.equal(mealTitle(items), 'Apple, apple, apple, gran’s apple');

  context.after(() => i18n.activate('en'));
  i18n.loadAndActivate({ locale: 'nl', messages: {} });
  assert.equal(mealTitle(items), 'Appel, appel, apple, gran’s apple');
  assert.deepEqual(new Set(items.map(foodName)), new Set(['Appel']));
  const pickedInDutch = itemFromFood(foodNamed('apple'), { ...testContext(), lang: 'nl' });
  assert.deepEqual({ ...pickedInDutch, id: picked.id }, picked);
});
