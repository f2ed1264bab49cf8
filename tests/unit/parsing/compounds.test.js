import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertBetween, assertFoods, labelsOf, onlyPhrase, phrasesOf } from './meals.js';

test('a word that only a table description holds links to nothing', () => {
  assertFoods("grandma's", 'en', [null]);
  assert.ok(phrasesOf("grandma's zorblat").every(({ food }) => food === null));
  assertFoods("grandma's lasagne", 'en', [/lasagne/i]);
});

test('a sweet in the shape of a food is the sweet', () => {
  assertFoods('chocolate fish', 'en', [/chocolate/i]);
  assertFoods('chocolade ei', 'nl', [/chocolate/i]);
  assertFoods('huevo de chocolate', 'es', [/chocolate/i]);
  assertFoods('oeuf en chocolat', 'fr', [/chocolate/i]);
  assertFoods('chocolate, egg', 'en', [/chocolate/i, /egg/i]);
});

test('a flavour or seasoning before a lone food stays in its label', () => {
  for (const text of ['cinnamon milk', 'pear overnight oats', 'hazelnut banana bread']) {
    assert.deepEqual(labelsOf(text), [text]);
  }
  assert.equal(onlyPhrase('cinnamon milk').linkUnsure, true);
});

test('"and" can join the fillings of a dish that the catalogue knows by one of them', () => {
  assertFoods('leek and bacon soup', 'en', [/soup/i]);
  assertFoods('salad and tomato soup', 'en', [/salad/i, /soup/i]);
  assertFoods('100 g pork and lentil soup', 'en', [/pork/i, /soup/i]);
});

test('a missing dish links by its filling', () => {
  assertFoods('haddock burger', 'en', [/fish burger/i]);
  assertFoods('a ham submarine sandwich', 'en', [/ham/i]);
});

test('a food that a sentence names twice counts once', () => {
  assertFoods('For lunch I had a bottle of Coke Zero, a diet cola.', 'en', [/cola/i]);
  assertFoods('For lunch I had an apple, a pear and a coffee.', 'en', [/apple/i, /pear/i, /coffee/i]);
});

test('"the" before a number is no tea', () => {
  assertFoods('I had crackers from the 2 oz pack', 'en', [/cracker/i]);
});

test('the weight of a plate is shared by what is on it', () => {
  const phrases = phrasesOf('a 400 g plate of chicken, pasta and broccoli');
  const total = phrases.reduce((sum, { grams }) => sum + grams, 0);
  assertBetween(total, 398, 402);
  assert.ok(phrases.length === 3 && phrases.every(({ amountAssumed }) => amountAssumed));
  assert.equal(phrasesOf('400 g chicken, rice and peas')[0].grams, 400);
  assert.equal(phrasesOf('a 40 g bowl of muesli with banana')[0].grams, 40);
});

test('a weighed dish takes in its toppings, but not its side dishes', () => {
  assertFoods('For lunch I had a 250 g burrito with lettuce and tomato.', 'en', [/burrito/i]);
  assertFoods('For lunch I had a 300 g pizza with salad.', 'en', [/pizza/i, /salad/i]);
});
