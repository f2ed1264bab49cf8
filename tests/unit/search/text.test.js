import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shownName } from '../../../model/foods/names.js';
import { openLists, packLists, packNumbers } from '../../../model/foods/match/index/packing.js';
import { typoCount } from '../../../model/foods/match/words/spelling.js';
import { fold, words } from '../../../model/foods/text.js';

test('folding drops case, accents and ligatures, and keeps punctuation', () => {
  assert.equal(fold('Œuf à la Coque, 1,5'), 'oeuf a la coque, 1,5');
  assert.equal(fold('Knäckebröd Weißwurst ĲS piña'), 'knackebrod weisswurst ijs pina');
  assert.equal(fold('cafe\u0301'), fold('café'));
});

test('words keep a possessive and part at an elision, with either apostrophe', () => {
  assert.deepEqual(words('Shepherd’s pie'), ['shepherds', 'pie']);
  assert.deepEqual(words("jus d'orange, demi-sec"), ['jus', 'd', 'orange', 'demi', 'sec']);
  assert.deepEqual(words(' 🍎 … '), []);
});

test('a food is shown by its first name in the language, or else in English', () => {
  const food = { nameEn: 'Boiled egg', aliases: { en: ['egg'], nl: ['Gekookt ei', 'ei'], es: [], fr: [] } };
  assert.deepEqual(
    ['en', 'nl', 'es', 'de'].map((lang) => shownName(food, lang)),
    ['Boiled egg', 'Gekookt ei', 'Boiled egg', 'Boiled egg'],
  );
});

test('two swapped letters are one typo', () => {
  assert.equal(typoCount('brwon', 'brown'), 1);
  assert.equal(typoCount('chocloat', 'chocolate'), 2);
  assert.equal(typoCount('beer', 'beef'), 1);
});

test('packed lists survive JSON, and a number that does not fit is refused', () => {
  const lists = Array.from({ length: 100 }, (_, place) => (place % 7 === 0 ? [] : [0, place, 59, 630 * place]));
  const listAt = openLists(JSON.parse(JSON.stringify(packLists(lists))));
  assert.deepEqual(
    lists.map((_, place) => listAt(place)),
    lists,
  );
  assert.throws(() => packNumbers([70000]), RangeError);
});
