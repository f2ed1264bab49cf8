import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { gradeOfScore, nutriScore } from '../../../model/nutrition/nutriScore.js';

const NOTHING = { energyKj: 0, sugar: 0, satFat: 0, fat: 0, saltG: 0, fibre: 0, protein: 0 };
const rate = (category, values) => nutriScore(category, { ...NOTHING, ...values });

const STEP_CASES = [
  ['general', 'energyKj', 'energy', { 335: 0, 1675: 4, 3350: 9 }],
  ['general', 'sugar', 'sugar', { 3.4: 0, 14: 3, 51: 14 }],
  ['general', 'satFat', 'satFat', { 1: 0, 10: 9 }],
  ['general', 'saltG', 'salt', { 0.2: 0, 0.6: 2, 4: 19 }],
  ['general', 'protein', 'protein', { 2.4: 0, 17: 6 }],
  ['general', 'fibre', 'fibre', { 3: 0, 7.4: 4 }],
  ['beverage', 'energyKj', 'energy', { 30: 0, 240: 4, 390: 9 }],
  ['beverage', 'sugar', 'sugar', { 0.5: 0, 6: 4, 11: 9 }],
  ['beverage', 'protein', 'protein', { 1.2: 0, 3: 6 }],
];

for (const [category, input, part, pointsOnStep] of STEP_CASES) {
  test(`${category}: ${input} earns a point only above a step`, () => {
    for (const [step, points] of Object.entries(pointsOnStep)) {
      assert.equal(rate(category, { [input]: Number(step) }).points[part], points);
      assert.equal(rate(category, { [input]: Number(step) + 0.01 }).points[part], points + 1);
    }
  });
}

test('the fruit share earns 1, 2 or 5 points in food, and 2, 4 or 6 in drinks', () => {
  const points = (category) => [40, 41, 61, 81].map((fruitVegPct) => rate(category, { fruitVegPct }).points.fruitVeg);
  assert.deepEqual(points('general'), [0, 1, 2, 5]);
  assert.deepEqual(points('beverage'), [0, 2, 4, 6]);
});

test('protein stops counting at 11 unfavourable points, except in cheese and drinks', () => {
  const ten = { satFat: 11, protein: 20 };
  const eleven = { ...ten, saltG: 0.3 };
  assert.equal(rate('general', ten).score, 3);
  assert.equal(rate('general', eleven).score, 11);
  assert.equal(rate('general', { ...eleven, fruitVegPct: 100 }).points.protein, 0);
  assert.equal(rate('cheese', eleven).score, 4);
  assert.equal(rate('beverage', eleven).score, 4);
});

test('red meat earns two protein points at most', () => {
  assert.equal(rate('redMeat', { protein: 30 }).score, -2);
});

test('a fat earns a step of saturated share by reaching it, whatever the floating-point noise', () => {
  assert.equal(rate('fat', { satFat: 2.9, fat: 5 }).points.satFat, 9);
  assert.equal(rate('fat', { satFat: 2.89, fat: 5 }).points.satFat, 8);
  assert.equal(rate('fat', { satFat: 0, fat: 0 }).points.satFat, 0);
});

test('a fat is judged by its energy from saturates, and loses protein at 7 points', () => {
  const nut = { energyKj: 2600, satFat: 7, fat: 50, protein: 21 };
  assert.equal(rate('fat', nut).points.energy, 2);
  assert.equal(rate('fat', { ...nut, saltG: 0.7 }).score, 6 - 7);
  assert.equal(rate('fat', { ...nut, saltG: 0.9 }).score, 7);
});

test('a sweetener adds 4 points to a drink and nothing to a food', () => {
  assert.equal(rate('beverage', { sweetener: true }).score, 4);
  assert.equal(rate('general', { sweetener: true }).score, 0);
});

test('water is the only drink that earns an A', () => {
  assert.deepEqual([rate('water', { saltG: 1 }).score, rate('water', { saltG: 1 }).grade], [0, 'A']);
  assert.equal(rate('beverage', { fruitVegPct: 100, protein: 4 }).grade, 'B');
});

test('each category has its own grade limits', () => {
  const grades = (category, scores) => scores.map((score) => gradeOfScore(category, score)).join('');
  assert.equal(grades('general', [0, 1, 2, 3, 10, 11, 18, 19]), 'ABBCCDDE');
  assert.equal(grades('fat', [-6, -5, 2, 3, 10, 11, 18, 19]), 'ABBCCDDE');
  assert.equal(grades('beverage', [-9, 2, 3, 6, 7, 9, 10]), 'BBCCDDE');
});

test('an unknown category is refused', () => {
  assert.throws(() => rate('alcohol', {}), RangeError);
});

test('the points add up to the score, and more sugar never lowers it', () => {
  const grams = fc.double({ min: 0, max: 60, noNaN: true });
  const per100 = fc.record({ sugar: grams, satFat: grams, fat: grams, saltG: grams, fibre: grams, protein: grams });
  const category = fc.constantFrom('general', 'cheese', 'redMeat', 'fat', 'beverage');
  fc.assert(
    fc.property(category, per100, grams, (kind, values, moreSugar) => {
      const { score, points } = rate(kind, values);
      const against = points.energy + points.sugar + points.satFat + points.salt + points.sweetener;
      assert.equal(score, against - points.protein - points.fibre - points.fruitVeg);
      assert.ok(rate(kind, { ...values, sugar: values.sugar + moreSugar }).score >= score);
    }),
    { seed: 3 },
  );
});
