import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { shownName } from '../../../model/foods/names.js';

const foods = bundledFoods();
const all = foods.catalogue.all();
const SETTINGS = { seed: 7, numRuns: 400 };

const idsFound = (query, options) => foods.search(query, options).map(({ food }) => food.id);

test('every food is found first by its English name', () => {
  const lost = all.filter((food) => idsFound(food.nameEn, { lang: 'en' })[0] !== food.id);
  assert.deepEqual(
    lost.map((food) => food.nameEn),
    [],
  );
});

for (const lang of ['nl', 'es', 'fr']) {
  test(`every food is in the first three for its first name in ${lang}, on a phone in that language or English`, () => {
    const isLost = (food) =>
      [lang, 'en'].some((phone) => !idsFound(shownName(food, lang), { lang: phone, limit: 3 }).includes(food.id));
    assert.deepEqual(
      all.filter(isLost).map((food) => shownName(food, lang)),
      [],
    );
  });
}

test('close spellings of different foods stay apart', () => {
  for (const [query, lang, name] of [
    ['poisson', 'fr', /fish|cod/i],
    ['coffee', 'en', /coffee/i],
    ['toffee', 'en', /toffee|caramel/i],
    ['beer', 'en', /beer|lager/i],
    ['beef', 'en', /beef/i],
  ]) {
    assert.match(foods.search(query, { lang })[0].food.nameEn, name);
  }
  assert.deepEqual(idsFound('laptop'), []);
});

test('a short typo that happens to start a rare name still lists the food that was meant', () => {
  assert.ok(idsFound('mik', { limit: 5 }).includes(idsFound('milk')[0]));
});

test('a rare food that is logged often is found from its first letters', () => {
  const rare = all.filter((food) => /^Ch[a-z]+$/.test(food.nameEn)).sort((a, b) => a.popularity - b.popularity)[0];
  assert.ok(!idsFound('ch').includes(rare.id));
  const personal = foods.withPersonal({ usage: new Map([[rare.id, 40]]) });
  assert.ok(personal.search('ch').some(({ food }) => food === rare));
});

const anyName = fc.constantFrom(...all).map((food) => food.nameEn);

test('any text gives distinct foods in order, with scores from 0.6 to 1', () => {
  const damagedName = fc
    .tuple(anyName, fc.nat(20), fc.string({ maxLength: 2 }))
    .map(([name, place, text]) => name.slice(0, place) + text + name.slice(place + 1));
  const property = fc.property(fc.oneof(fc.string({ unit: 'binary' }), damagedName), (query) => {
    const results = foods.search(query, { limit: 5 });
    assert.ok(results.length <= 5);
    assert.equal(new Set(results.map(({ food }) => food.id)).size, results.length);
    results.forEach(({ score, matchedName }, place) => {
      assert.ok(score >= 0.6 && score <= (results[place - 1]?.score ?? 1));
      assert.equal(typeof matchedName, 'string');
    });
  });
  fc.assert(property, SETTINGS);
});

test('case, spacing and accents change no result', () => {
  const property = fc.property(anyName, (name) => {
    assert.deepEqual(idsFound(` ${name.replaceAll('e', 'é').replaceAll(' ', '  ').toUpperCase()} `), idsFound(name));
  });
  fc.assert(property, SETTINGS);
});

test('a word that only a rare name holds may still be a slip or a start', () => {
  const first = (query) => bundledFoods().search(query, { lang: 'en' })[0].food.nameEn;
  assert.deepEqual(['chiken brest', 'chicken brest', 'bana'].map(first), [
    'Chicken breast',
    'Chicken breast',
    'Banana',
  ]);
});
