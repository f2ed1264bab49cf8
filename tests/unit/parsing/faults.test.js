// Kinds of fault that real entries showed, each with its right values.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertBetween, assertFoods, onlyPhrase, phrasesOf, summedPhrases } from './meals.js';

const assertGrams = (cases) => {
  for (const [text, lang, least, most = least] of cases) {
    const { grams, food } = onlyPhrase(text, lang);
    assert.ok(food && grams >= least && grams <= most, `"${text}" weighs ${grams} g`);
  }
};

const amountOf = ({ quantity, unit }) => `${quantity} ${unit}`;

test('a bare number is a count or a weight, whichever is plausible', () => {
  assert.equal(amountOf(onlyPhrase('coke 330')), '330 ml');
  assert.equal(amountOf(onlyPhrase('200 de arroz', 'es')), '200 g');
  assert.equal(amountOf(onlyPhrase('20 almonds')), '20 piece');
});

test('a time, a size, a price, a list number and a number in a name count nothing', () => {
  for (const text of ['12.30 sandwich', '12" pizza', 'a 12in pizza', 'pizza €12', 'pizza 12 euros', '3 cheese pizza'])
    assert.equal(onlyPhrase(text).quantity, 1, text);
  assert.deepEqual(phrasesOf('1) pizza 2) salad 3) cola').map(amountOf), ['1 serving', '1 serving', '1 can']);
});

test('amounts multiply and add up', () =>
  assertGrams([
    ['sriracha 36g x 4', 'en', 144],
    ['100 + 30 g rice', 'en', 130],
    ['1 pint 7fl oz stock', 'en', 760, 780],
    ['1/3rd cup honey', 'en', 106, 108],
    ['¾ C brown sugar', 'en', 165],
  ]));

test('an amount stays with its food', () => {
  assertGrams([
    ['chicken breast 200g raw', 'en', 200],
    ['un latte sans sucre de 360 g', 'fr', 360],
  ]);
  assertFoods('chicken breast 200g raw', 'en', [/^Raw chicken breast/]);
  assert.deepEqual(phrasesOf('bread 4 slices tea').map(amountOf), ['4 slice', '1 mug']);
});

test('an implausible amount is marked, and none passes 20 kg', () => {
  assert.deepEqual(
    ['2 pizzas', '12 pizzas', '3000 g rice', '2 g rice'].map((text) => onlyPhrase(text).amountUnsure),
    [false, true, true, true],
  );
  for (const text of ['900 kg rice', '999999 apples', '50 kg blorf']) {
    const { grams, amountUnsure } = onlyPhrase(text);
    assert.deepEqual([grams, amountUnsure], [20000, true], text);
  }
});

test('stated nutrients belong to their food', () => {
  assert.deepEqual(onlyPhrase('pizza 800 kcal').nutrients, { kcal: 800 });
  assert.deepEqual(onlyPhrase('protein bar 210 cal 20g protein').nutrients, { kcal: 210, protein: 20 });
  assert.deepEqual(onlyPhrase('sandwich 1.500 kJ').nutrients, { kcal: 359 });
  assertFoods('yoghurt, 10 g sugar', 'en', [/yog/i, /^Sugar/]);
});

test('no typed food vanishes', () => {
  assertFoods('for lunch I had a steak rice broccoli.', 'en', [/steak/, /rice/, /Broccoli/]);
  assertFoods('Boost', 'en', [/./]);
  assertFoods('a glass of milk and a bowl of cereal with milk', 'en', [/milk/, /cereal/, /milk/]);
  assertFoods('pasta with not much cheese', 'en', [/^Pasta$/, /^Cheese$/]);
  assertFoods('hamburger no cheese / fries', 'en', [/^Hamburger/, /fries/]);
  assertFoods('200 g no fat yoghurt, banana', 'en', [/^Fat-free yoghurt/, /^Banana/]);
  assert.equal(phrasesOf('200 g no fat yoghurt, banana')[0].grams, 200);
});

test('an emoji is a food, unless it adorns the word for it', () => {
  assertFoods('2 🥚, toast', 'en', [/egg/, /Toast/]);
  assert.equal(phrasesOf('2 🥚, toast')[0].quantity, 2);
  assertFoods('pizza 🍕 😋', 'en', [/^Pizza$/]);
});

test('"and one with ham" is one more of the same', () => {
  const text = '2 boterhammen met kaas en 1 met ham';
  assertFoods(text, 'nl', [/^Bread/, /^Cheese/, /^Bread/, /^Ham/]);
  assert.deepEqual(
    phrasesOf(text, 'nl').map(({ quantity }) => quantity),
    [2, 2, 1, 1],
  );
});

test('a diet word gives the diet twin, or else a doubt', () => {
  assertFoods('no sugar cola', 'en', [/^Diet cola/]);
  assertFoods('no alcohol beer', 'en', [/^Alcohol-free beer/]);
  for (const [text, lang] of [
    ['vegetarian burrito', 'en'],
    ['tajine de légumes', 'fr'],
    ['quornworst', 'nl'],
    ['meatless patty', 'en'],
  ])
    assert.ok(!onlyPhrase(text, lang).food.traits.includes('meat'), text);
  assert.equal(onlyPhrase('sugar free baklava').linkUnsure, true);
});

test('a dish whose contents make the whole of it is split into them', () => {
  const partsOf = (text) => onlyPhrase(text).parts.map(({ food }) => food.nameEn);
  assert.deepEqual(partsOf('omelette (3 eggs, bacon, cheese)'), ['Boiled egg', 'Bacon', 'Cheese']);
  assert.deepEqual(partsOf('a smoothie with a cup of yogurt and a banana'), ['Plain yoghurt', 'Banana']);
  assert.deepEqual(partsOf('protein shake with 2 scoops whey and almond milk'), ['Protein powder', 'Almond milk']);
  assert.deepEqual(partsOf('a sandwich with 2 slices of salami and some brie'), ['Bread', 'Salami', 'Brie']);
});

test('otherwise it is one dish, which holds what it is made with', () => {
  for (const text of ['smoothie with banana', 'pizza with mushrooms'])
    assert.equal(summedPhrases(text).length, 1, text);
});

test('one food is not read as two', () => {
  for (const [text, lang, name] of [
    ['volkoren penne', 'nl', /^Wholemeal pasta/],
    ['lamb steak', 'en', /lamb/i],
    ['flat white coffee', 'en', /^Flat white/],
    ['lait 1/2 écrémé', 'fr', /^Semi-skimmed milk/],
    ['chilli cashews', 'en', /cashews/i],
    ['salade de lentilles', 'fr', /^Lentil salad/],
    ['2 lomos de pollo empanados', 'es', /chicken/i],
    ["10 M&M's", 'en', /chocolates/],
  ])
    assertFoods(text, lang, [name]);
});

test('ordinary words do not become foods', () => {
  for (const [text, lang, names] of [
    ['2 egg(s)', 'en', [/egg/]],
    ['2 c.s. de sucre', 'fr', [/^Sugar/]],
    ["2 cuill. à soupe d'huile", 'fr', [/oil/]],
    ['tomates bien mûres', 'fr', [/^Tomato/]],
    ['1 ui, fijngesneden', 'nl', [/^Onion/]],
    ['eggs, room temperature', 'en', [/egg/]],
    ['que dejó el niño', 'es', []],
    ['je ne sais pas', 'fr', []],
    ['estoy comiendo una manzana', 'es', [/^Apple/]],
    ['raisin', 'en', [/^Raisins/]],
    ['2 pintes et des chips', 'fr', [/^Beer/, /crisps/]],
  ])
    assertFoods(text, lang, names);
});

test('one of a food is a usual portion of it', () => {
  assertGrams([
    ['een patatje', 'nl', 120, 250],
    ['une salade verte', 'fr', 40, 150],
    ['1 Strip steak', 'en', 150, 300],
    ['a whole packet of biscuits', 'en', 150, 400],
  ]);
  assertFoods('un chocolat et un croissant', 'fr', [/^Hot chocolate/, /^Croissant/]);
  assert.equal(onlyPhrase('a baguette').grams, 2 * onlyPhrase('half a baguette').grams);
  assertBetween(onlyPhrase('a cheese pizza').grams / onlyPhrase('a margherita pizza').grams, 0.85, 1.2);
});

test('"with" does not run on', () => {
  assertBetween(phrasesOf('chicken with rice and a yoghurt')[2].grams, 100, 200);
  const counts = phrasesOf('3 slices of toast with butter and an apple with peanut butter').map(
    ({ quantity }) => quantity,
  );
  assert.deepEqual(counts, [3, 3, 1, 1]);
  assertBetween(phrasesOf('6 crackers, peanut butter')[1].grams, 10, 35);
});
