import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { onlyPhrase, parse, phrasesOf } from './meals.js';

// days.txt is model-written and model-labelled. A food is [text:when], with a slot's initial and a day offset, or a time.
const LABEL = /\[([^:\]]+):([^\]]+)\]/g;

const whenOf = ({ slot, dayOffset, time }) => (slot ? `${slot[0]}${dayOffset || ''}` : time);

const hasEveryFoodInItsMeal = (line) => {
  const [lang, labelled] = line.replaceAll('\\n', '\n').split('|');
  const { phrases, meals } = parse(labelled.replace(LABEL, '$1'), lang);
  const expected = [...labelled.matchAll(LABEL)];
  const mealCount = expected.filter(([, , when], place) => when !== expected[place - 1]?.[2]).length;
  const isInItsMeal = ({ 1: food, 2: when, index }) => {
    const start = labelled.slice(0, index).replace(LABEL, '$1').length;
    const phrase = phrases.findLast((one) => one.start < start + food.length);
    return phrase?.label.includes(food.split(/[ -]/).at(-1)) && whenOf(meals[phrase.meal]) === when;
  };
  return meals.length === mealCount && expected.every(isInItsMeal);
};

test('at least 95 of 100 whole days have every food in the right meal', (t) => {
  const days = readFileSync(new URL('days.txt', import.meta.url), 'utf8')
    .trim()
    .split('\n');
  const missed = days.filter((line) => !hasEveryFoodInItsMeal(line));
  t.diagnostic(`${days.length - missed.length} of ${days.length} days`);
  assert.equal(days.length, 100);
  assert.ok(missed.length <= 5, missed.join('\n'));
});

test('a meal of a day reads as it would alone', () => {
  const meals = ['coffee, toast with butter', 'cheese, milk', 'coffee with milk'];
  const figures = ({ food, grams }) => [food.id, grams];
  const day = phrasesOf(`breakfast ${meals[0]} lunch ${meals[1]} dinner ${meals[2]}`);
  assert.deepEqual(
    day.map(figures),
    meals.flatMap((text) => phrasesOf(text).map(figures)),
  );
});

test('words for an earlier meal repeat it when no food follows', () => {
  for (const [text, lang, slot, repeated, dayOffset] of [
    ['same as yesterday', 'en', null, null, -1],
    ['Yesterday’s dinner', 'en', 'dinner', 'dinner', -1],
    ["lunch: yesterday's dinner", 'en', 'lunch', 'dinner', -1],
    ["yesterday's dinner for lunch", 'en', 'lunch', 'dinner', -1],
    ['dinner same as lunch', 'en', 'dinner', 'lunch', 0],
    ['hetzelfde als gisteren', 'nl', null, null, -1],
    ['het avondeten van eergisteren', 'nl', 'dinner', 'dinner', -2],
    ['comida: lo mismo que ayer', 'es', 'lunch', 'lunch', -1],
    ['la cena de ayer', 'es', 'dinner', 'dinner', -1],
    ['comme hier', 'fr', null, null, -1],
    ["le dîner d'hier", 'fr', 'dinner', 'dinner', -1],
  ]) {
    const { phrases, meals } = parse(text, lang);
    const repeats = { slot: repeated, dayOffset };
    assert.deepEqual([phrases, meals], [[], [{ start: 0, slot, dayOffset: null, time: null, repeats }]], text);
  }
});

test('with a food they only date the meal, and where a food came from dates nothing', () => {
  const plain = { start: 0, time: null, repeats: null };
  assert.deepEqual(parse("yesterday's dinner was pizza").meals, [{ slot: 'dinner', dayOffset: -1, ...plain }]);
  assert.deepEqual(parse('lunch: chili from last night').meals, [{ slot: 'lunch', dayOffset: null, ...plain }]);
});

test('an hour is read by its meal, and is no amount', () => {
  const { meals, phrases } = parse('breakfast at 7 porridge lunch at 1 pizza dinner at 7 chili');
  assert.deepEqual(
    meals.map(({ time }) => time),
    ['07:00', '13:00', '19:00'],
  );
  assert.ok(phrases.every(({ amountAssumed }) => amountAssumed));
  assert.equal(onlyPhrase('2 à 3 oeufs', 'fr').quantity, 2.5);
});

test('words that were set aside are given with their places', () => {
  assert.deepEqual(parse('I had a pear with my brother').ignored, [{ text: 'brother', start: 21, end: 28, meal: 0 }]);
});

const outline = (text, lang) => {
  const { meals, phrases } = parse(text, lang);
  const foodsOf = (place) => phrases.filter(({ meal }) => meal === place).map(({ label }) => label);
  const repeated = ({ repeats }) => (repeats ? [`=${repeats.slot}`] : []);
  return meals
    .map((meal, place) => [whenOf(meal) ?? meal.dayOffset ?? 'now', ...repeated(meal), ...foodsOf(place)].join(' '))
    .join('|');
};

for (const [text, expected, lang = 'en'] of [
  ['porridge. lunch soup. dinner chili', 'b porridge|l soup|d chili'],
  ['toast and coffee\nlunch: soup', 'b toast coffee|l soup'],
  ['same as yesterday plus an apple', 'now =null apple'],
  ['pizza, same as yesterday', 'now pizza'],
  ["'s ochtends yoghurt 's middags soep 's avonds pasta", 'b yoghurt|l soep|d pasta', 'nl'],
  ['yesterday: dinner pizza, lunch soup', 'd-1 pizza|l-1 soup'],
  ["lunch yesterday's soup. dinner pizza", 'l soup|d pizza'],
  ["lunch yesterday's dinner. dinner pizza", 'l =dinner|d pizza'],
  ['lunch soup, after lunch a coffee, dinner pizza, after dinner ice cream', 'l soup|s coffee|d pizza|s ice cream'],
  ['breakfst toast. lunhc soup. diner pizza', 'b toast|l soup|d pizza'],
  ['B: toast L: soup D: pizza', 'b toast|l soup|d pizza'],
  ['lunch kibbeling avondeten roti', 'l kibbeling|d roti', 'nl'],
]) {
  test(`${JSON.stringify(text)} is ${expected}`, () => assert.equal(outline(text, lang), expected));
}

test('a food is added also where a bare list implies it, and once for each slice', () => {
  assert.deepEqual(
    phrasesOf('coffee, 30 ml milk').map(({ isAdded }) => isAdded),
    [false, true],
  );
  assert.deepEqual(
    phrasesOf('3 toast with butter').map(({ times }) => times),
    [1, 3],
  );
});
