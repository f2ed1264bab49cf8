import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultPortion, gramsPerUnit, isLiquid } from '../../../model/foods/portions.js';
import { isMeasure, UNITS } from '../../../model/foods/units.js';
import { foods } from './meals.js';

const milk = { group: 'dairy', category: 'beverage', density: 1.03, portions: [{ unit: 'glass', grams: 206 }] };
const bun = { group: 'bread', category: 'general', density: null, portions: [{ unit: 'piece', grams: 50 }] };

test("a food's own portion comes first, then its density, then a general weight", () => {
  assert.equal(gramsPerUnit(milk, 'glass'), 206);
  assert.equal(gramsPerUnit(milk, 'dl'), 103);
  assert.equal(gramsPerUnit(bun, 'large'), 70);
  assert.deepEqual([isLiquid(milk), isLiquid(bun), isLiquid(null)], [true, false, false]);
});

test('without a food, only weights have grams', () => {
  assert.deepEqual(
    ['kg', 'ml', 'slice'].map((unit) => gramsPerUnit(null, unit)),
    [1000, null, null],
  );
  assert.equal(defaultPortion(null), null);
});

test('every food has a weight for every unit', () => {
  for (const food of foods.catalogue.all()) {
    for (const unit of UNITS) assert.ok(gramsPerUnit(food, unit) > 0, `${food.id} ${unit}`);
  }
});

test('a measure is the same for every food', () => {
  assert.deepEqual([isMeasure('cl'), isMeasure('cup')], [true, false]);
});
