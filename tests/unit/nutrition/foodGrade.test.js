import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gradeFood } from '../../../model/nutrition/foodGrade.js';
import { saltGrams, sodiumMg } from '../../../model/nutrition/salt.js';

const PLAIN = { kcal100: 0, sugar100: 0, satFat100: 0, sodiumMg100: 0, fibre100: 0, protein100: 0 };
const grade = (values) => gradeFood({ category: 'general', ...PLAIN, ...values });

test('salt and sodium convert both ways, and unknown stays unknown', () => {
  assert.deepEqual([400, 0, null].map(saltGrams), [1, 0, null]);
  assert.deepEqual([1, 0, null].map(sodiumMg), [400, 0, null]);
});

test('zero is a value, so a food of zeros is graded', () => {
  assert.equal(grade({}).grade, 'A');
});

test("energy is the table's kJ, or else kcal times 4.184", () => {
  assert.equal(grade({ kcal100: 80 }).points.energy, 0);
  assert.equal(grade({ kcal100: 81 }).points.energy, 1);
  assert.equal(grade({ kcal100: 81, kj100: 335 }).points.energy, 0);
});

test('a food with a missing input is not rated, even with a sodium estimate', () => {
  assert.deepEqual(grade({ sodiumMg100: null, estimatedSodiumMg100: 300, fibre100: null }), {
    score: null,
    grade: null,
    reason: 'missing',
    missing: ['sodiumMg100', 'fibre100'],
  });
});

test('only fats need their total fat', () => {
  assert.equal(grade({ fat100: null }).grade, 'A');
  assert.deepEqual(grade({ category: 'fat', fat100: null }).missing, ['fat100']);
});

test('foods outside the scheme say why they are not rated', () => {
  for (const category of ['alcohol', 'unlabelled', 'special']) {
    assert.deepEqual(grade({ category }), { score: null, grade: null, reason: category, missing: [] });
  }
});
