import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { assertBetween, assertFoods, onlyPhrase, summedPhrases } from './meals.js';

const from = (region) => ({ foods: bundledFoods(region) });
const kcalOf = (...entry) =>
  summedPhrases(...entry).reduce((sum, { food, grams }) => sum + (food.kcal100 * grams) / 100, 0);
const gramsOf = (...entry) => summedPhrases(...entry).map(({ grams }) => grams);

test('a name is counted whichever of its words takes the plural', () => {
  for (const [plural, singular, lang] of [
    ['2 petits beurre', '1 petit beurre', 'fr'],
    ['2 grands crème', '1 grand crème', 'fr'],
    ['2 panes de hamburguesa', '1 pan de hamburguesa', 'es'],
    ['2 tés helados', '1 té helado', 'es'],
    ['2 g&ts', '1 g&t', 'en'],
    ['2 pb&js', '1 pb&j', 'en'],
  ]) {
    const [two, one] = [plural, singular].map((text) => onlyPhrase(text, lang));
    assert.deepEqual([two.food.id, two.grams], [one.food.id, 2 * one.grams], plural);
  }
});

test('the juice of counted fruit is one drink', () => {
  for (const [text, lang, name, least, most] of [
    ['juice of 2 oranges', 'en', /orange juice/i, 140, 220],
    ['juice from 3 apples', 'en', /apple juice/i, 220, 350],
    ['zumo de 2 naranjas', 'es', /orange juice/i, 140, 220],
    ['zumo de medio limón', 'es', /lemon juice/i, 12, 30],
    ["le jus d'un citron", 'fr', /lemon juice/i, 25, 55],
    ['sap van 4 sinaasappels', 'nl', /orange juice/i, 280, 440],
  ]) {
    assertFoods(text, lang, [name]);
    assertBetween(onlyPhrase(text, lang).grams, least, most);
  }
  assertFoods('juice and 2 oranges', 'en', [/juice/i, /^orange$/i]);
});

test('a dish without a main part is the rest of it', () => {
  for (const [dish, omission, lang] of [
    ['burger', 'without the bun', 'en'],
    ['burger', 'sans pain', 'fr'],
    ['hot dog', 'no bun', 'en'],
    ['caesar salad', 'no dressing', 'en'],
    ['pizza', 'sin queso', 'es'],
    ['cappuccino', 'zonder melk', 'nl'],
    ['big mac meal', 'no bun', 'en'],
  ]) {
    assertBetween(kcalOf(`${dish} ${omission}`, lang) / kcalOf(dish, lang), 0.02, 0.9);
  }
});

test('a small omission leaves the dish whole, and one that cannot be weighed is a doubt', () => {
  for (const text of ['cheeseburger no pickles', 'pizza without olives', 'latte no sugar'])
    assert.deepEqual(onlyPhrase(text).parts, []);
  assert.equal(onlyPhrase('egg without yolk').linkUnsure, true);
});

test("a product's size is no count of it", () => {
  for (const [text, least, most] of [
    ['4 finger kitkat', 190, 230],
    ['kitkat 4 finger', 190, 230],
    ['2 finger kitkat', 95, 115],
    ['6 inch subway tuna', 350, 600],
    ['6 inch subway turkey', 250, 450],
    ['6 piece nuggets', 240, 340],
  ]) {
    assertBetween(kcalOf(text, 'en', from('GB')), least, most);
  }
});

test("a meal deal's size is that of its sides", () => {
  for (const [large, usual, lang, region] of [
    ['large big mac meal', 'big mac meal', 'en', 'GB'],
    ['whopper meal large', 'whopper meal', 'en', 'US'],
    ['2 large cheeseburger meals', '2 cheeseburger meals', 'en', 'GB'],
    ['grand menu big mac', 'menu big mac', 'fr', 'FR'],
  ]) {
    const [more, less] = [large, usual].map((text) => gramsOf(text, lang, from(region)));
    assert.deepEqual(
      more.map((grams, place) => Math.sign(grams - less[place])),
      [0, 1, 1],
      large,
    );
  }
});

test("everyday foods have their country's usual figure", () => {
  assertBetween(kcalOf('café con leche', 'es', from('ES')), 60, 100);
  assertBetween(kcalOf('café con leche desnatada', 'es', from('ES')), 35, 60);
  for (const text of ['omelet', 'cheese omelet', 'veggie omelet'])
    assertBetween(kcalOf(text, 'en', from('US')), 180, 400);
});

test('a wrap in the singular is one, though a helping is several', () => {
  for (const name of ['soft taco', 'chicken taco', 'enchilada']) assert.deepEqual(gramsOf(name), gramsOf(`1 ${name}`));
});

test('a salad that the catalogue has keeps its helping when more is put in it', () => {
  for (const [salad, more, lang] of [
    ['ensalada de tomate', 'con atún', 'es'],
    ['salade de tomates', 'avec du thon', 'fr'],
    ['spinach salad', 'with feta', 'en'],
  ]) {
    assert.equal(gramsOf(`${salad} ${more}`, lang)[0], gramsOf(salad, lang)[0], salad);
  }
});

test('meat or fish in a mixed dish is less than a helping', () => {
  for (const [dish, meat] of [
    ['lasagne', 'salmon'],
    ['pumpkin soup', 'chicken'],
  ]) {
    assert.ok(kcalOf(`${dish} with ${meat}`) < kcalOf(dish) + kcalOf(meat), dish);
  }
});

test('two contents before a dish are one dish, but a food beside it is another', () => {
  for (const text of ['spinach and fruit smoothie', 'kale and mango smoothie', 'cucumber and berry smoothie'])
    assertFoods(text, 'en', [/smoothie/i]);
  assertFoods('croissant and berry smoothie', 'en', [/croissant/i, /smoothie/i]);
});

test('a filling takes in no bread, and a vegetable stands in for no typed meat', () => {
  for (const text of ['SalamiBaguette', 'brie ciabatta', 'HamBagel'])
    assert.ok(
      summedPhrases(text).some(({ food }) => ['bread', 'dishes'].includes(food.group)),
      text,
    );
  for (const [text, lang] of [['chicken broccoli pie'], ['beef barley stew'], ['burrito de pollo y verduras', 'es']])
    assert.ok(
      summedPhrases(text, lang).some(({ food }) => food.traits.includes('meat')),
      text,
    );
});

test('a word for its sort can be the unit of a food, and a can of fruit is tinned', () => {
  for (const [text, plain] of [
    ['2 biscuits custard creams', '2 custard creams'],
    ['3 cookies Oreo', '3 Oreo'],
    ['a can of pears', 'a can of tinned pears'],
    ['a can of peaches', 'a can of tinned peaches'],
  ]) {
    assert.equal(kcalOf(text), kcalOf(plain), text);
  }
});

test('a name after "of" leaves none of its foods unlinked', () => {
  for (const [text, lang] of [
    ['salade de pâtes aux tomates', 'fr'],
    ['potaje de garbanzos con espinacas', 'es'],
  ])
    assert.ok(
      summedPhrases(text, lang).every(({ food }) => food),
      text,
    );
});

test('a sandwich is not counted beside the bread that it is on', () => {
  for (const text of ['i had a sandwich. on two slices of toast i had ham', 'a sandwich with ham, on rye bread'])
    assert.equal(summedPhrases(text).filter(({ food }) => ['bread', 'dishes'].includes(food.group)).length, 1, text);
});
