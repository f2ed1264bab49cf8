import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, namesIn } from '../../../model/foods/names.js';
import { assertFoods, foods, labelsOf, onlyPhrase, phrasesOf, summedPhrases } from './meals.js';

test('every separator parts foods', () => {
  const separators = [', ', ',', ' and ', ' with ', '\n', '; ', ' + ', '+', ' & ', ' ', '. ', ' - ', '\n- ', ' / '];
  for (const separator of separators) assertFoods(`salmon${separator}broccoli`, 'en', [/salmon/i, /broccoli/i]);
});

test('each language has its own "and" and "with"', () => {
  assertFoods('zalm met broccoli en rijst', 'nl', [/salmon/i, /broccoli/i, /rice/i]);
  assertFoods('salmón con brócoli y pan', 'es', [/salmon/i, /broccoli/i, /bread/i]);
  assertFoods('saumon avec brocoli et riz', 'fr', [/salmon/i, /broccoli/i, /rice/i]);
});

test('languages mix, whatever the phone is set to', () => {
  for (const lang of [...LANGUAGES, undefined, 'de']) {
    assertFoods('twee appels, una naranja et du fromage with bread', lang, [/apple/i, /orange/i, /cheese/i, /bread/i]);
  }
});

test('foods need no separator', () => {
  assertFoods('steak egg mushroom', 'en', [/steak/i, /egg/i, /mushroom/i]);
  assertFoods('banana toast coffee', 'en', [/banana/i, /toast/i, /coffee/i]);
  assertFoods('chicken rice broccoli', 'en', [/^chicken$/i, /rice/i, /broccoli/i]);
  assertFoods('peanut butter toast', 'en', [/peanut butter/i, /toast/i]);
  assertFoods('kipfilet rijst broccoli', 'nl', [/chicken/i, /rice/i, /broccoli/i]);
  assertFoods('For lunch I had steak egg mushroom.', 'en', [/steak/i, /egg/i, /mushroom/i]);
  assertFoods('salmonbroccolipotatoes', 'en', [/salmon/i, /broccoli/i, /potato/i]);
});

test('the longest known dish is one food', () => {
  assertFoods('mac and cheese', 'en', [/macaroni/i]);
  assertFoods('mac & cheese', 'en', [/macaroni/i]);
  assertFoods('café con leche', 'es', [/lait|milk/i]);
  assertFoods('pain au chocolat', 'fr', [/pain au chocolat/i]);
  assertFoods('atún en aceite', 'es', [/tuna.*oil/i]);
  assertFoods('a splash of half and half', 'en', [/half and half/i]);
  assertFoods('bacon, egg and cheese biscuit', 'en', [/bacon.*biscuit/i]);
});

test('what is no dish is two foods', () => {
  assertFoods('pain et beurre', 'fr', [/bread/i, /butter/i]);
  assert.match(summedPhrases('tartine de beurre', 'fr').at(-1).food.nameEn, /^Butter/);
  assertFoods('du pain du fromage', 'fr', [/^bread/i, /cheese/i]);
  assertFoods('vodka and orange juice', 'en', [/vodka/i, /orange juice/i]);
  assertFoods('boterham met kaas', 'nl', [/bread/i, /cheese/i]);
  assertFoods('strawberries and cream cheese', 'en', [/strawberr/i, /cream cheese/i]);
  assertFoods('yoghurt with 100 g strawberries', 'en', [/plain yog/i, /strawberr/i]);
  assertFoods('I had 150 g of yoghurt with a few walnuts.', 'en', [/plain yog/i, /walnut/i]);
});

test('a comma between digits is a decimal, and before a digit a separator', () => {
  assert.deepEqual(labelsOf('1,5 dl melk', 'nl'), ['melk']);
  assert.deepEqual(labelsOf('toast,2 eggs'), ['toast', 'eggs']);
  assert.equal(phrasesOf('toast ,2 eggs')[1].quantity, 2);
});

test('a kind of dish that the catalogue lacks is one item with all its words', () => {
  for (const [text, lang, name] of [
    ['swede and fennel soup', 'en', /soup/i],
    ['turkey and leek pie', 'en', /^(?!fruit).*pie/i],
    ['koolraapsoep', 'nl', /soup/i],
    ['zumo de higo', 'es', /juice/i],
    ['soupe aux radis', 'fr', /soup/i],
  ]) {
    const phrase = onlyPhrase(text, lang);
    assert.match(phrase.food.nameEn, name);
    assert.equal(phrase.label, text);
  }
});

test('between commas, a flavour and a made food are one', () => {
  assert.deepEqual(labelsOf('rice, potato pakora, hazelnut banana bread'), [
    'rice',
    'potato pakora',
    'hazelnut banana bread',
  ]);
  assert.deepEqual(labelsOf('tea, salmon rice'), ['tea', 'salmon', 'rice']);
});

test('what a dish is made of is not counted again', () => {
  assertFoods('sandwich with ham and cheese', 'en', [/ham and cheese sandwich/i]);
  assertFoods('a hamburger on a bun', 'en', [/burger/i]);
  assertFoods('a slice of carrot cake with icing', 'en', [/carrot cake/i]);
  assertFoods('omelette de 3 oeufs', 'fr', [/omelette/i]);
  assertFoods('filete de pollo a la plancha', 'es', [/chicken/i]);
  assertFoods('turkey avocado sandwich', 'en', [/(turkey|club).*sandwich/i]);
  assertFoods('cod fish stew', 'en', [/fish stew/i]);
  assertFoods('parmesan cheese', 'en', [/parmesan/i]);
  assert.equal(
    summedPhrases('a wrap with falafel from the market').filter(({ food }) => /falafel/i.test(food.nameEn)).length,
    1,
  );
  assertFoods('soup with bread', 'en', [/soup/i, /bread/i]);
});

test('describing words stay with their food', () => {
  assert.deepEqual(labelsOf('coffee, black, toast'), ['coffee, black', 'toast']);
  assertFoods('a crisp apple', 'en', [/^apple$/i]);
  assertFoods('hoy he comido cocido y pan.', 'es', [/./, /bread/i]);
  assertFoods('bread wholemeal', 'en', [/wholemeal bread/i]);
  assertFoods('lemon flavoured yoghurt', 'en', [/yog/i]);
});

test('a word that is grammar in one language and a food in another follows the text', () => {
  assertFoods('the soup', 'en', [/soup/i]);
  assertFoods('un the et une pomme', 'fr', [/tea/i, /apple/i]);
  assertFoods('toast and thé', 'en', [/toast/i, /tea/i]);
  assertFoods('quince', 'en', [/quince/i]);
  assert.equal(onlyPhrase('quince uvas', 'es').quantity, 15);
  assertFoods('pâté', 'fr', [/pâté/i]);
  assertFoods('jambon', 'fr', [/^ham$/i]);
});

test('typos and split words still link', () => {
  assertFoods('brocolli and tomatos', 'en', [/broccoli/i, /tomato/i]);
  assertFoods('cheese burger', 'en', [/cheeseburger/i]);
  assertFoods('pinda kaas', 'nl', [/peanut butter/i]);
});

test('the names of common foods parse back to those foods', () => {
  const common = foods.catalogue.all().filter(({ popularity }) => popularity >= 60);
  const cases = common.flatMap((food) => LANGUAGES.map((lang) => ({ food, lang, name: namesIn(food, lang)[0] })));
  const misses = cases.filter(({ food, lang, name }) => {
    const phrases = phrasesOf(name, lang);
    return phrases.length !== 1 || phrases[0].food !== food;
  });
  assert.ok(misses.length <= cases.length / 200, misses.map(({ name }) => name).join(', '));
});
