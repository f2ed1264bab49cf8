import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { linkKey } from '../../../model/parsing/linking.js';
import { assertBetween, assertFoods, onlyPhrase } from './meals.js';

const inRegion = (region) => ({ foods: bundledFoods(region) });

test('a word means what it means where the phone is, in Describe and in Search', () => {
  for (const [text, lang, region, name] of [
    ['chips', 'en', 'US', /crisps/],
    ['chips', 'en', 'GB', /fries|chips/],
    ['biscuit', 'en', 'US', /^American biscuit/],
    ['biscuits', 'en', 'GB', /^Biscuit/],
    ['biscuits', 'en', null, /^Biscuit/],
    ['biscuits', 'en', 'JP', /^Biscuit/],
    ['jelly', 'en', 'US', /^Jam/],
    ['jelly', 'en', 'GB', /^Jelly/],
    ['iced tea', 'en', 'US', /^Unsweetened/],
    ['iced tea', 'en', 'GB', /^(?!Unsweetened).*[iI]ced tea/],
    ['tortilla', 'es', 'MX', /^Corn tortilla/],
    ['tortilla', 'es', 'ES', /omelette/i],
  ]) {
    assertFoods(text, lang, [name], inRegion(region));
    assert.match(bundledFoods(region).search(text, { lang })[0].food.nameEn, name);
  }
});

test('so does a portion', () => {
  const gramsIn = (region, text, lang = 'en') => onlyPhrase(text, lang, inRegion(region)).grams;
  assertBetween(gramsIn('US', 'a can of cola'), 355, 375);
  assertBetween(gramsIn('GB', 'a can of cola'), 325, 345);
  assertBetween(gramsIn('US', 'a pint of beer'), 465, 485);
  assertBetween(gramsIn('GB', 'a pint of beer'), 560, 575);
  assert.equal(gramsIn('ES', 'una caña', 'es'), 200);
  for (const text of ['a bottle of cola', 'a large cola', 'a slice of pizza', 'a blueberry muffin'])
    assert.ok(gramsIn('US', text) > gramsIn('GB', text), text);
  assert.ok(gramsIn('US', 'a medium piece of pepperoni pizza') < 200);
});

test('brands, short forms and home dishes link to the nearest generic food', () => {
  for (const [text, lang, region, name] of [
    ['SteakBake', 'en', 'GB', /pie|pastry/],
    ['CurlyWurly', 'en', 'GB', /caramel/i],
    ['greek yog', 'en', 'GB', /^Greek yoghurt/],
    ['redbull', 'en', null, /^Energy drink/],
    ['pain au choc', 'en', 'GB', /^Pain au chocolat/],
    ['shepards pie', 'en', 'GB', /^Shepherd/],
    ['Tesco hummus', 'en', 'GB', /^Hummus/],
    ['vegan burger', 'en', null, /in a bun/],
    ['hertog jan', 'nl', 'NL', /^Beer/],
    ['4 boterh', 'nl', 'NL', /^Bread/],
    ['boquerones fritos', 'es', 'ES', /anchov/],
    ['agua de jamaica', 'es', 'MX', /hibiscus/i],
  ])
    assertFoods(text, lang, [name], inRegion(region));
});

test('a product has its own portion, and a meal deal its sides', () => {
  assertBetween(onlyPhrase('2 Curly Wurly', 'en', inRegion('GB')).grams, 40, 55);
  const { parts } = onlyPhrase('Big Mac meal', 'en', inRegion('GB'));
  assert.deepEqual(
    parts.map(({ food }) => food.sort),
    ['burger', 'fries', 'softDrink'],
  );
});

test('Search lists generic foods before products', () => {
  for (const query of ['choc', 'chocolate', 'cheese', 'burger', 'crisps']) {
    const [{ food, matchedName }] = bundledFoods('GB').search(query);
    assert.ok([food.nameEn, ...food.aliases.en].includes(matchedName), `${query}: ${matchedName}`);
  }
});

test('a remembered link to a retired food follows it', () => {
  const { catalogue } = bundledFoods();
  const [[retiredId, successorId]] = Object.entries(catalogue.retired);
  const links = new Map([[linkKey('blorf'), retiredId]]);
  assert.equal(onlyPhrase('blorf', 'en', { links }).food.id, successorId);
});
