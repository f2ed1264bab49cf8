import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_MEAL_TEXT } from '../../../model/parsing/parseMeal.js';
import { assertBetween, assertFoods, labelsOf, onlyPhrase, parse, phrasesOf } from './meals.js';

const unitsOf = (text, lang) => phrasesOf(text, lang).map(({ unit }) => unit);

test('milk in coffee is a splash, and butter on toast a spread', () => {
  assert.equal(unitsOf('soya milk in coffee')[0], 'splash');
  assert.equal(unitsOf('espresso with oat milk')[1], 'splash');
  assert.equal(unitsOf('butter on toast')[0], 'spread');
  assert.equal(unitsOf('toast with a little butter')[1], 'spread');
  assert.equal(unitsOf('pain et beurre', 'fr')[1], 'spread');
  assertBetween(phrasesOf('cornflakes with milk')[1].grams, 100, 200);
});

test('each slice gets its own spread', () => {
  const [, butter, jam] = phrasesOf('two slices of toast with butter and jam');
  for (const { quantity, unit, amountAssumed } of [butter, jam]) {
    assert.deepEqual([quantity, unit, amountAssumed], [2, 'spread', true]);
  }
});

test('a food beside another, or with its own amount, stays whole', () => {
  assert.equal(unitsOf('biscuits with milk')[1], 'glass');
  for (const text of ['pasta and milk', 'coffee and orange juice', 'tea, water']) {
    assert.equal(unitsOf(text)[1], 'glass', text);
  }
  assert.equal(unitsOf('coffee and a glass of milk')[1], 'glass');
  assert.equal(unitsOf('steak with salad')[1], 'serving');
  assert.equal(phrasesOf('toast with 30 g butter')[1].grams, 30);
});

test('what is left out adds nothing', () => {
  for (const [text, lang, without] of [
    ['tea no sugar', 'en', ['sugar']],
    ['burger without cheese or onion', 'en', ['cheese', 'onion']],
    ['thee zonder melk en suiker', 'nl', ['melk', 'suiker']],
    ['ensalada sin cebolla ni tomate', 'es', ['cebolla', 'tomate']],
    ['crêpe sans beurre', 'fr', ['beurre']],
  ]) {
    assert.deepEqual(onlyPhrase(text, lang).without, without);
  }
});

test('a sweet food without sugar is its sugarless sort', () => {
  assertFoods('iced tea without sugar', 'en', [/unsweetened|diet/i]);
  assertFoods('bebida energética sin azúcar', 'es', [/sugar-free/i]);
});

test('a negation ends before the next real food', () => {
  assertFoods('coffee no sugar and toast', 'en', [/coffee/i, /toast/i]);
  assertFoods('tea no milk banana', 'en', [/tea/i, /banana/i]);
  assertFoods('friet zonder mayonaise en cola', 'nl', [/fries|chips/i, /cola/i]);
  assertFoods('a no-bake cookie', 'en', [/cookie/i]);
  assertFoods('cerveza sin alcohol', 'es', [/alcohol-free/i]);
});

test('whole sentences give their foods, slot and day', () => {
  for (const [text, lang, labels, slot, dayOffset] of [
    ['for lunch I had a pear', 'en', ['pear'], 'lunch', null],
    ['Yesterday we really enjoyed a lovely risotto for dinner.', 'en', ['risotto'], 'dinner', -1],
    ['a snack this morning: grapes', 'en', ['grapes'], 'snack', null],
    ['gisteravond heb ik lasagne gegeten', 'nl', ['lasagne'], 'dinner', -1],
    ['eergisteren als ontbijt muesli', 'nl', ['muesli'], 'breakfast', -2],
    ['hoy he desayunado dos magdalenas', 'es', ['magdalenas'], 'breakfast', 0],
    ["hier midi j'ai mangé une omelette", 'fr', ['omelette'], 'lunch', -1],
    ['breakfast burrito', 'en', ['breakfast burrito'], null, null],
    ['no breakfast, just coffee', 'en', ['coffee'], null, null],
  ]) {
    const {
      phrases,
      meals: [meal],
    } = parse(text, lang);
    assert.deepEqual([phrases.map(({ label }) => label), meal.slot, meal.dayOffset], [labels, slot, dayOffset]);
  }
});

test('a food that is mentioned again is not eaten again', () => {
  assertFoods('a coffee, and a biscuit with my coffee', 'en', [/coffee/i, /biscuit/i]);
  assertFoods('coffee, coffee', 'en', [/coffee/i, /coffee/i]);
});

test('what matches nothing stays, unlinked and without a weight', () => {
  for (const word of ['laptop', 'table', 'keyboard', 'hamster', 'carpet', '寿司']) {
    const { label, food, grams, linkUnsure } = onlyPhrase(word);
    assert.deepEqual([label, food, grams, linkUnsure], [word, null, null, false]);
  }
  assertFoods('I had some blorf and a banana for lunch.', 'en', [null, /banana/i]);
  assertFoods('steak, blorf, mushroom', 'en', [/steak/i, null, /mushroom/i]);
  assert.equal(onlyPhrase('200 g blorf').grams, 200);
  assert.deepEqual(labelsOf('2 slices'), ['2 slices']);
});

test('an assumed amount and an unsure link are marked', () => {
  const marks = ({ amountAssumed, linkUnsure }) => [amountAssumed, linkUnsure];
  assert.deepEqual(marks(onlyPhrase('2 bananas')), [false, false]);
  assert.deepEqual(marks(onlyPhrase('fresh banana')), [true, false]);
  assert.deepEqual(marks(onlyPhrase('blorf banana')), [true, true]);
  assert.deepEqual(marks(onlyPhrase('a vegan croissant')), [false, true]);
  assert.equal(onlyPhrase('Blorf  Banana').label, 'Blorf Banana');
});

test('text with no food gives no phrases', () => {
  for (const text of ['', '  \n', ', and ;', 'for lunch I had', 'a little']) assert.deepEqual(phrasesOf(text), []);
});

test('text past the limit is refused', () => {
  assert.equal(phrasesOf('rice, pea,'.repeat(MAX_MEAL_TEXT / 10)).length, MAX_MEAL_TEXT / 5);
  assert.throws(() => parse('a'.repeat(MAX_MEAL_TEXT + 1)), RangeError);
});
