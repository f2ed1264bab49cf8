import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';

const namesFound = (query) =>
  bundledFoods('NL')
    .search(query, { lang: 'nl', limit: 12 })
    .map(({ matchedName }) => matchedName);

test('a food is listed under another language’s name only when its own lacks the word', () => {
  assert.ok(namesFound('tofu').includes('Zijdentofu'));
  assert.ok(namesFound('couscous').includes('Volkorencouscous'));
  assert.equal(namesFound('manzana')[0], 'Manzana');
});
