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
