import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleFoods } from './sampleFoods.js';

const found = (query, lang = 'en', foods = sampleFoods) => foods.search(query, { lang }).map(({ food }) => food.nameEn);

const findsFirst = (title, cases) =>
  test(title, () => {
    for (const [query, lang, name] of cases) assert.equal(found(query, lang)[0], name, `${query} (${lang})`);
  });

findsFirst('all four languages work at once, whatever the case and accents', [
  ['OEUF', 'nl', 'Boiled egg'],
  ['judia verde', 'fr', 'Green bean'],
  ['kàas', 'es', 'Cheese'],
]);

findsFirst('plurals, singulars and diminutives find the name', [
  ['eggs', 'en', 'Boiled egg'],
  ['strawberry', 'en', 'Strawberries'],
  ['druiven', 'nl', 'Grapes'],
  ['groene bonen', 'nl', 'Green bean'],
  ['eitje', 'nl', 'Boiled egg'],
  ['nueces', 'es', 'Walnut'],
  ['pruneaux', 'fr', 'Prune'],
]);

findsFirst('any word order works, the typed one first, and linking words are optional', [
  ['breast chicken', 'en', 'Chicken breast'],
  ['chocolate milk', 'en', 'Chocolate milk'],
  ['milk chocolate', 'en', 'Milk chocolate'],
  ['pechuga pollo', 'es', 'Chicken breast'],
  ['breast of chicken', 'en', 'Chicken breast'],
]);

findsFirst('words may be run together or written apart', [
  ['almondmilk', 'en', 'Almond milk'],
  ['peanutbutter', 'en', 'Peanut butter'],
  ['kip filet', 'nl', 'Chicken breast'],
  ['almondm ilk', 'en', 'Almond milk'],
  ['almondmi', 'en', 'Almond milk'],
]);

findsFirst('typos are forgiven, also in an unfinished word', [
  ['chikcen', 'en', 'Chicken'],
  ['brocolli', 'en', 'Broccoli'],
  ['kinoa', 'es', 'Quinoa'],
  ['peanut buter', 'en', 'Peanut butter'],
  ['strwabe', 'en', 'Strawberries'],
  ['peanubutter', 'en', 'Peanut butter'],
  ['chckn', 'en', 'Chicken'],
  ['nilk', 'en', 'Milk'],
  ['chcoolate milk', 'en', 'Chocolate milk'],
]);

findsFirst("the phone's language decides between equal names", [
  ['raisin', 'en', 'Raisins'],
  ['raisin', 'fr', 'Grapes'],
  ['prune', 'en', 'Prune'],
  ['prune', 'fr', 'Plum'],
]);

findsFirst('hidden words, mixed languages and extra words still find the food', [
  ['rotisserie', 'en', 'Chicken'],
  ['poulet breast', 'en', 'Chicken breast'],
  ['organic almond milk', 'en', 'Almond milk'],
]);

test('an exact name beats a whole word, which beats a prefix, whatever their popularity', () => {
  assert.deepEqual(found('pea'), ['Pea', 'Split pea soup', 'Peanut butter']);
});

test('plain comes before elaborate, and then popular before rare', () => {
  assert.deepEqual(found('chick'), ['Chicken', 'Chicken breast', 'Chicken noodle soup']);
  assert.deepEqual(found('bee'), ['Beef', 'Beer']);
});

test('a correctly spelt word is never read as a typo', () => {
  assert.deepEqual(found('beer'), ['Beer']);
  assert.deepEqual(found('toffee'), ['Toffee']);
  assert.deepEqual(found('poisson', 'fr'), ['Fish']);
});

test('a part of a Dutch compound finds it', () => {
  assert.deepEqual(found('kaas', 'nl').slice(0, 2), ['Cheese', 'Goat cheese']);
});

test('a result shows the name that matched', () => {
  assert.equal(sampleFoods.search('pindak')[0].matchedName, 'Pindakaas');
  assert.equal(sampleFoods.search('egg')[0].matchedName, 'egg');
});

test('what is no food finds nothing', () => {
  for (const query of ['', '  ,', 'laptop', 'constructor', '__proto__']) assert.deepEqual(found(query), []);
});

test("a person's own food comes first among equal matches, but not ahead of a better match", () => {
  const ownFoods = [
    { id: 'own:1', nameEn: 'Coffee' },
    { id: 'own:2', nameEn: "Mum's slow chicken stew" },
    { id: 'own:3', nameEn: 'Борщ' },
  ];
  const foods = sampleFoods.withPersonal({ ownFoods });
  assert.equal(foods.search('coffee', { lang: 'nl' })[0].food, ownFoods[0]);
  assert.deepEqual(found('chicken', 'en', foods).slice(0, 2), ['Chicken', "Mum's slow chicken stew"]);
  assert.deepEqual(found('борщ', 'en', foods), ['Борщ']);
  assert.deepEqual(found('toffee', 'en', foods), ['Toffee']);
  assert.equal(foods.byId('own:2'), ownFoods[1]);
  assert.equal(sampleFoods.byId('own:2'), null);
});

test('often logged foods move up among equal matches', () => {
  const usage = new Map([
    ['test:Beer', 30],
    ['deleted', 4],
  ]);
  const foods = sampleFoods.withPersonal({ usage });
  assert.deepEqual(found('bee', 'en', foods), ['Beer', 'Beef']);
  assert.deepEqual(found('beef', 'en', foods), ['Beef']);
});

test('a name that denies the word comes last, unless the denial is typed too', () => {
  assert.deepEqual(found('sugar'), ['Brown sugar', 'Sugar-free gum']);
  assert.deepEqual(found('azucar', 'es'), ['Brown sugar', 'Sugar-free gum']);
  assert.deepEqual(found('sin azucar', 'es'), ['Sugar-free gum']);
});

test('a regional word counts like a plural', () => {
  const [first] = sampleFoods.search('crema de maní', { lang: 'es' });
  assert.equal(first.food.nameEn, 'Peanut butter');
  assert.ok(first.score > 0.95);
});
