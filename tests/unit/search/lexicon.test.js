import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleFoods } from './sampleFoods.js';

const { lexicon } = sampleFoods.withPersonal({ ownFoods: [{ id: 'own:1', nameEn: 'Chicken pot' }] });
const nameAt = (position) => lexicon.foodAt(position).nameEn;

test('named gives whole names only, and says how they match', () => {
  const named = (...words) => lexicon.named(words).map(({ position, match }) => [nameAt(position), match]);
  assert.deepEqual(named('chocolate', 'milk'), [
    ['Chocolate milk', 'exact'],
    ['Milk chocolate', 'reordered'],
  ]);
  assert.deepEqual(named('eggs'), [['Boiled egg', 'plural']]);
  assert.deepEqual(named('chicken', 'pot'), [['Chicken pot', 'exact']]);
  assert.deepEqual(named('noodle'), []);
  assert.deepEqual(named('chick'), []);
});

test('namesWithin finds every name among some words', () => {
  const names = lexicon.namesWithin(['cheese', 'goat', 'eggs', 'laptop']).map(({ words }) => words.join(' '));
  assert.deepEqual(names.sort(), ['cheese', 'egg', 'goat', 'goat cheese']);
});

test('a word knows its foods, own ones included, and how rare it is', () => {
  assert.deepEqual([...lexicon.foodsWith('chickens')].map(nameAt), [
    'Chicken',
    'Chicken breast',
    'Chicken noodle soup',
    'Chicken pot',
  ]);
  assert.ok(lexicon.rarity('walnut') > lexicon.rarity('chicken'));
  assert.equal(lexicon.isNameWord('rotisserie'), false);
  assert.equal(lexicon.isNameWord('kaas', 'nl'), true);
  assert.equal(lexicon.isNameWord('kaas', 'fr'), false);
});

test('unknown words are corrected or split, or else left alone', () => {
  assert.equal(lexicon.corrections('chiken')[0].word, 'chicken');
  assert.deepEqual(lexicon.split('chickennoodlesoup'), ['chicken', 'noodle', 'soup']);
  assert.deepEqual(lexicon.corrections('laptop'), []);
  assert.equal(lexicon.split('laptop'), null);
});
