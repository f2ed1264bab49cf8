// A whole and what it holds are counted once.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { onlyPhrase, summedPhrases } from './meals.js';

const namesOf = (text, lang, options) => summedPhrases(text, lang, options).map(({ food }) => food.nameEn);

const gramsOf = (text, lang, name, options) =>
  summedPhrases(text, lang, options).reduce((sum, { food, grams }) => sum + (name.test(food.nameEn) ? grams : 0), 0);

test('kcal after a list of contents are those of the whole dish', () => {
  for (const text of ['omelette (3 eggs, bacon, cheese) 500 kcal', 'big mac meal 500 kcal']) {
    const { nutrients, parts } = onlyPhrase(text);
    assert.deepEqual([nutrients, parts], [{ kcal: 500 }, []], text);
  }
});

test('kcal for each are multiplied by the count', () => {
  assert.equal(onlyPhrase('3 biscuits 50 cal each').nutrients.kcal, 150);
  assert.equal(onlyPhrase('2 koekjes 40 kcal per stuk', 'nl').nutrients.kcal, 80);
  assert.equal(onlyPhrase('3 biscuits 150 kcal').nutrients.kcal, 150);
});

test('the sides of a meal deal give way to those that the text names or leaves out', () => {
  assert.deepEqual(namesOf('big mac meal with diet coke'), ['Double hamburger', 'French fries', 'Diet cola']);
  assert.deepEqual(namesOf('big mac meal no fries'), ['Double hamburger', 'Cola']);
});

test('sides come with each helping, and not with each piece', () => {
  assert.equal(gramsOf('2 big mac meals', 'en', /fries/), 2 * gramsOf('big mac meal', 'en', /fries/));
  assert.equal(gramsOf('6 churros con chocolate', 'es', /chocolate/, { foods: bundledFoods('ES') }), 200);
});

test('a count after "of" is of what the dish is made from', () => {
  assert.equal(gramsOf('omelet van 3 eieren', 'nl', /egg|omelette/i), 150);
  assert.equal(gramsOf('omelette de 3 oeufs', 'fr', /egg|omelette/i), 150);
});

test('a total that the text goes on to spell out is not counted again', () =>
  assert.equal(gramsOf('4 boterhammen, 2 met kaas en 2 met ham', 'nl', /bread/i), gramsOf('4 boterhammen', 'nl', /./)));

test('a large count of pieces stays a count, and is asked about', () => {
  const { quantity, unit, amountUnsure } = onlyPhrase('15 eggs');
  assert.deepEqual([quantity, unit, amountUnsure], [15, 'piece', true]);
});

test('a sauce does not take in the fish after it', () => {
  assert.match(namesOf('piri piri salmon fillets').join(), /salmon/i);
});

test('a meal deal that is spelt out is what was listed', () => {
  const names = (text) => summedPhrases(text, 'en', { foods: bundledFoods('GB') }).map(({ food }) => food.nameEn);
  for (const text of ['meal deal: chicken sandwich, crisps, coke', 'meal deal - chicken sandwich, crisps, coke'])
    assert.deepEqual(names(text), ['Chicken sandwich', 'Potato crisps', 'Cola']);
  assert.equal(names('big mac meal with coke and a cheeseburger').length, 4);
});

test('nutrients per 100 g follow the weight, and kcal need no food', () => {
  for (const text of ['yoghurt 150g, 60 kcal per 100g', 'yoghurt 150g (60 kcal/100g)'])
    assert.deepEqual(onlyPhrase(text).nutrients, { kcal: 90 });
  assert.deepEqual(onlyPhrase('lunch 650 kcal').nutrients, { kcal: 650 });
});

test('a share of fat is no amount', () => {
  assert.ok(onlyPhrase('ground beef 90/10').amountAssumed);
  assert.equal(onlyPhrase('kaas 48+ 2 plakken', 'nl').quantity, 2);
});

test('a loose match hides no food that is named', () => {
  assert.deepEqual(namesOf('two burger king whoppers'), namesOf('two whoppers'));
  assert.match(namesOf('quinoa with enhanced turkey').join(), /turkey/i);
});

test('a local name counts its own portions, unless it names the whole', () => {
  for (const [region, lang, text, grams] of [
    ['FR', 'fr', '2 tartines beurrées', 60],
    ['FR', 'fr', 'une demi baguette beurrée', 125],
    ['FR', 'fr', 'une planche de charcuterie', 90],
    ['FR', 'fr', 'une raclette', 480],
    ['FR', 'fr', 'une demi tablette de chocolat', 50],
    ['US', 'en', '6 Bagel Bites', 132],
    ['US', 'en', 'a Sicilian pizza', 400],
    ['GB', 'en', "a Nando's quarter chicken", 150],
    ['GB', 'en', 'a fishless finger', 28],
    ['NL', 'nl', '1 pizzapunt', 90],
    ['BE', 'nl', '3 stuutjes', 96],
    ['BE', 'nl', "halve kip aan 't spit", 375],
  ]) {
    assert.equal(summedPhrases(text, lang, { foods: bundledFoods(region) })[0].grams, grams, text);
  }
});

test('in France, poulet frites is not poulet frit', () => {
  const inFrance = { foods: bundledFoods('FR') };
  assert.deepEqual(namesOf('un poulet frites', 'fr', inFrance), ['Roast chicken', 'Thick-cut fries']);
  assert.deepEqual(namesOf('du poulet frit', 'fr', inFrance), ['Fried chicken']);
});

test('a brand that is counted in a list is never dropped', () => {
  assert.deepEqual(
    summedPhrases('café, un danone et une pomme', 'fr').map(({ label }) => label),
    ['café', 'danone', 'pomme'],
  );
});

test('a size counts without an article too', () => {
  assert.equal(onlyPhrase('small risotto').grams, onlyPhrase('a small risotto').grams);
  assert.ok(onlyPhrase('large lasagne').grams > onlyPhrase('lasagne').grams);
  assert.equal(gramsOf('boulgour aux petits légumes', 'fr', /Bulgur/), gramsOf('boulgour', 'fr', /Bulgur/));
});
