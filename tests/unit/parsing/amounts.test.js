import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gramsPerUnit } from '../../../model/foods/portions.js';
import { readUnit } from '../../../model/parsing/text/readUnit.js';
import { assertBetween, onlyPhrase, phrasesOf } from './meals.js';

const assertAmounts = (lang, cases) => {
  for (const [text, quantity, unit] of cases) {
    const phrase = onlyPhrase(text, lang);
    assert.deepEqual([text, phrase.quantity, phrase.unit, phrase.amountAssumed], [text, quantity, unit, false]);
    assert.ok(phrase.food && phrase.grams > 0, text);
  }
};

const quantitiesOf = (text, lang) => phrasesOf(text, lang).map(({ quantity, unit }) => `${quantity} ${unit}`);

test('English amounts', () =>
  assertAmounts('en', [
    ['two apples', 2, 'piece'],
    ['½ avocado', 0.5, 'piece'],
    ['1½ cups rice', 1.5, 'cup'],
    ['2 1/2 tbsp of honey', 2.5, 'tbsp'],
    ['one and a half bananas', 1.5, 'piece'],
    ['a cup and a half of milk', 1.5, 'cup'],
    ['three quarters of a cup of oats', 0.75, 'cup'],
    ['half a dozen oysters', 6, 'piece'],
    ['a couple of plums', 2, 'piece'],
    ['two hundred and fifty grams of pasta', 250, 'g'],
    ['2-3 biscuits', 2.5, 'piece'],
    ['two or three dates', 2.5, 'piece'],
    ['2x apple', 2, 'piece'],
    ['apple x2', 2, 'piece'],
    ['rice, 150 g', 150, 'g'],
    ['chicken (200g)', 200, 'g'],
    ['.5 kg potatoes', 0.5, 'kg'],
    ['point five litres of milk', 0.5, 'l'],
    ['one point five cups of rice', 1.5, 'cup'],
    ['1,000 ml water', 1000, 'ml'],
    ['14.175 g butter', 14.175, 'g'],
    ['3 oz. cheddar', 3, 'oz'],
    ['8 oz milk', 8, 'floz'],
    ['a 12 fl oz can of cola', 12, 'floz'],
    ['1 lb 8 oz beef', 1.5, 'lb'],
    ['glass red wine', 1, 'glass'],
    ['2 lime wedges', 2, 'wedge'],
    ['half a pizza', 0.5, 'whole'],
    ['2 pizzas', 2, 'whole'],
    ['an almond', 1, 'piece'],
    ['1 pineapple', 1, 'whole'],
    ['a plate of 2 sausages', 2, 'piece'],
    ['2 large eggs', 2, 'large'],
  ]));

test('Dutch amounts', () =>
  assertAmounts('nl', [
    ['1,5 dl melk', 1.5, 'dl'],
    ['anderhalve banaan', 1.5, 'piece'],
    ['een halve peer', 0.5, 'piece'],
    ['een halve boterham', 0.5, 'piece'],
    ['2 ons kaas', 200, 'g'],
    ['een half pond gehakt', 250, 'g'],
    ['tweehonderdvijftig gram kwark', 250, 'g'],
    ['2 el olijfolie', 2, 'tbsp'],
    ['drie sneetjes brood', 3, 'slice'],
    ['handje amandelen', 1, 'handful'],
    ['1.500 l water', 1.5, 'l'],
  ]));

test('Spanish amounts', () =>
  assertAmounts('es', [
    ['media manzana', 0.5, 'piece'],
    ['un vaso y medio de leche', 1.5, 'glass'],
    ['treinta y cinco gramos de nueces', 35, 'g'],
    ['kilo y medio de naranjas', 1.5, 'kg'],
    ['medio kilo de fresas', 0.5, 'kg'],
    ['dos cucharaditas de azúcar', 2, 'tsp'],
    ['un par de mandarinas', 2, 'piece'],
    ['cerveza 33 cl', 33, 'cl'],
  ]));

test('French amounts', () =>
  assertAmounts('fr', [
    ['une demi-baguette', 0.5, 'whole'],
    ['2 c. à s. de miel', 2, 'tbsp'],
    ['2 cuillères à café de sucre', 2, 'tsp'],
    ['quatre-vingt-dix grammes de riz', 90, 'g'],
    ["un demi-litre d'eau", 0.5, 'l'],
    ['deux carrés de chocolat noir', 2, 'square'],
    ['une part de quiche', 1, 'slice'],
    ['une grappe de raisin', 1, 'bunch'],
    ['vingt et un grammes de beurre', 21, 'g'],
  ]));

test('amounts go to the right food in a list', () => {
  assert.deepEqual(quantitiesOf('1 banana 2 kiwis 3 dates'), ['1 piece', '2 piece', '3 piece']);
  assert.deepEqual(quantitiesOf('rice 150 g chicken 100 g'), ['150 g', '100 g']);
  assert.deepEqual(quantitiesOf('2 eggs and a half avocado'), ['2 piece', '0.5 piece']);
  assert.deepEqual(quantitiesOf('1. 2 apples\n2. 3 pears'), ['2 piece', '3 piece']);
});

test('weights come from the food itself', () => {
  const eggs = onlyPhrase('3 eieren', 'nl');
  assert.deepEqual([eggs.quantity, eggs.unit], [3, 'piece']);
  assertBetween(eggs.grams, 135, 165);
  const popcorn = onlyPhrase('a cup of popcorn');
  assert.equal(popcorn.grams, gramsPerUnit(popcorn.food, 'cup'));
  assert.ok(popcorn.grams * 5 < onlyPhrase('a cup of rice').grams);
  assertBetween(onlyPhrase('100 ml olive oil').grams, 88, 94);
  assertBetween(onlyPhrase('2 x 330 ml cans of cola').grams, 660, 700);
  assertBetween(onlyPhrase('3 egg omelette').grams, 135, 200);
});

test('small and large change the weight', () => {
  for (const food of ['banana', 'bowl of soup', 'glass of wine']) {
    const [small, usual, large] = ['small ', '', 'large '].map((size) => onlyPhrase(`a ${size}${food}`).grams);
    assert.ok(small < usual && usual < large, food);
  }
});

test('a number in a name, a time or an energy is no amount', () => {
  for (const [text, lang] of [
    ['7up', 'en'],
    ['7 up', 'en'],
    ['pizza 4 fromages', 'fr'],
    ['pizza 4 quesos', 'es'],
    ['2% milk', 'en'],
    ['30+ kaas', 'nl'],
    ['0.0 bier', 'nl'],
    ['coke zero', 'en'],
    ['coffee at 8am', 'en'],
    ['toast at 9:30', 'en'],
    ['protein shake 300 kcal', 'en'],
  ]) {
    const { food, quantity, amountAssumed } = onlyPhrase(text, lang);
    assert.deepEqual([text, Boolean(food), quantity, amountAssumed], [text, true, 1, true]);
  }
});

test('readUnit knows the spellings of a unit, and nothing else', () => {
  const written = ['Tablespoons', 'fl. oz', 'gramos', 'large slice', 'medium', 'whole', 'floz', 'tranches'];
  assert.deepEqual(written.map(readUnit), ['tbsp', 'floz', 'g', 'slice', 'piece', 'whole', 'floz', 'slice']);
  for (const text of ['', 'mg', 'ons', 'laptop', 'constructor', null, 5]) assert.equal(readUnit(text), null);
});
