import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scaleItem, setUnit } from '../../../model/meals/amounts.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { BLANK_LABEL, QuickAddForm } from '../../../model/meals/label.js';
import { quickAddItem, typeNutrient } from '../../../model/meals/quickAdd.js';
import { testContext } from '../../support/diary.js';

const MACROS = { protein: '20', carbs: '30', fat: '10' };

const added = (fields) =>
  quickAddItem(QuickAddForm.parse({ ...BLANK_LABEL, ...fields }), { ...testContext(), now: new Date() });

const energyOf = (item) => {
  const { kcal, kcalEstimated } = summariseItems([item]);
  return [kcal, kcalEstimated];
};

for (const [kind, fields] of [
  ['without', MACROS],
  ['with', { ...MACROS, eatenGrams: '80' }],
]) {
  test(`energy follows the macronutrients of a label ${kind} a weight, until it is typed`, () => {
    const { item } = added(fields);
    assert.deepEqual(energyOf(item), [290, true]);
    assert.deepEqual(energyOf(scaleItem(item, 2)), [580, true]);
    assert.deepEqual(energyOf(setUnit(item, 'oz')), [290, true]);
    assert.deepEqual(energyOf(typeNutrient(item, 'fat', 20)), [380, true]);
    const stated = typeNutrient(item, 'kcal', 300);
    assert.deepEqual(energyOf(typeNutrient(stated, 'fat', 20)), [300, false]);
    assert.deepEqual(energyOf(typeNutrient(stated, 'kcal', null)), [290, true]);
  });
}

test('energy stays unknown where the macronutrients do not give all of it', () => {
  assert.deepEqual(energyOf(added({ ...MACROS, fat: '' }).item), [null, false]);
  assert.deepEqual(energyOf(typeNutrient(added(MACROS).item, 'fat', null)), [null, false]);
  for (const eatenGrams of ['', '330']) {
    assert.deepEqual(energyOf(added({ ...MACROS, category: 'alcohol', eatenGrams }).item), [null, false]);
  }
});

test('a kept food stores no energy that its label lacks, and an estimate earns no grade', () => {
  const rest = { sugar: '5', satFat: '1', fibre: '3', saltG: '0.2' };
  const { item, ownFood } = added({ ...MACROS, ...rest, name: 'Bar', basis: 'per100', keep: true });
  assert.equal(ownFood.kcal100, null);
  assert.equal(summariseItems([item]).grade, null);
  assert.equal(summariseItems([typeNutrient(item, 'kcal', 290)]).grade, 'A');
});
