import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyWeightField, bodyWeightText } from '../../../model/diary/bodyWeight.js';
import { glassField, waterText } from '../../../model/diary/waterAmount.js';

const accepted = (field, texts) => texts.filter((text) => field.safeParse(text).success);

test('a weight is accepted just inside its limits and refused just outside', () => {
  assert.deepEqual(accepted(bodyWeightField('kg'), ['19.9', '20', '400', '400.1', 'heavy']), ['20', '400']);
  assert.deepEqual(accepted(bodyWeightField('lb'), ['43.9', '44', '882', '882.1']), ['44', '882']);
});

test('pounds are stored as kg and read back as typed, and blank removes the weight', () => {
  const weightKg = bodyWeightField('lb').parse('154,5');
  assert.deepEqual([bodyWeightText(weightKg, 'lb'), bodyWeightText(weightKg, 'kg')], ['154.5', '70.08']);
  assert.equal(bodyWeightField('lb').parse(' '), null);
  assert.equal(bodyWeightText(null, 'lb'), '');
});

test('a glass has the limits of a water entry, and cannot be blank', () => {
  assert.deepEqual(accepted(glassField('ml'), ['', '0', '1', '3,000', '3001', '2.5']), ['1', '3,000']);
  assert.deepEqual(accepted(glassField('oz'), ['', '0', '0.1', '101.4', '101.5']), ['0.1', '101.4']);
});

test('8 fl oz is stored as 237 ml and reads back as 8', () => {
  assert.equal(glassField('oz').parse('8'), 237);
  assert.equal(waterText(237, 'oz'), '8');
});
