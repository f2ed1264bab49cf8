import assert from 'node:assert/strict';
import { test } from 'node:test';
import { candidateFoods, linkKey, linkLabel } from '../../../model/parsing/linking.js';
import { assertFoods, foods, onlyPhrase, phrasesOf } from './meals.js';

const recipe = (nameEn, grams) => ({
  id: `saved:${nameEn}`,
  nameEn,
  aliases: {},
  group: 'dishes',
  source: { table: 'saved' },
  portions: [{ unit: 'serving', grams }],
});

const RECIPES = ['Morning porridge', 'Chili', 'Oats, banana and honey', '5 minute noodles', 'Ham & eggs', 'Usual'];
const mine = {
  foods: foods.withPersonal({ ownFoods: [...RECIPES.map((name) => recipe(name, 300)), recipe('Zork', null)] }),
};

const keysOf = (text) => phrasesOf(text).map(({ key }) => key);

test('a recipe is found by its name, whatever the name holds', () => {
  for (const name of RECIPES) {
    assertFoods(`${name.toLowerCase()} and a coffee`, 'en', [new RegExp(`^${name}$`), /coffee/i], mine);
  }
});

test('a recipe takes amounts and omissions', () => {
  const half = onlyPhrase('half my chili', 'en', mine);
  assert.deepEqual([half.food.id, half.quantity, half.unit, half.grams], ['saved:Chili', 0.5, 'serving', 150]);
  assert.deepEqual(onlyPhrase('morning porridge without honey', 'en', mine).without, ['honey']);
  const unweighed = onlyPhrase('2 zork', 'en', mine);
  assert.deepEqual([unweighed.quantity, unweighed.unit, unweighed.grams], [2, 'serving', null]);
});

test('a remembered link wins, unless its food is gone', () => {
  const skimmed = onlyPhrase('skimmed milk').food;
  const links = new Map([
    [linkKey('Milk'), skimmed.id],
    [linkKey('blorf'), skimmed.id],
    [linkKey('tea'), 'own:deleted'],
  ]);
  assertFoods('MILK, blorf, tea', 'en', [/^skimmed/i, /^skimmed/i, /tea/i], { links });
  assert.deepEqual(linkLabel('milk', { foods, lang: 'en', links }), { food: skimmed, unsure: false });
});

test('raw takes weighed staples as uncooked, unless the text says otherwise', () => {
  const cooked = onlyPhrase('rice').food;
  assert.equal(onlyPhrase('200 g rice', 'en', { raw: true }).food.id, cooked.rawId);
  assert.equal(onlyPhrase('200 g cooked rice', 'en', { raw: true }).food, cooked);
  assert.equal(onlyPhrase('a bowl of rice', 'en', { raw: true }).food, cooked);
});

test('a key changes with its own phrase only', () => {
  const [eggs, toast, tea] = keysOf('2 eggs, toast and tea');
  assert.deepEqual(
    keysOf('Tea,  2 EGGS; an apple + toast').filter((key) => [eggs, toast, tea].includes(key)),
    [tea, eggs, toast],
  );
  assert.notEqual(keysOf('3 eggs')[0], eggs);
  assert.notEqual(keysOf('tea without milk')[0], tea);
});

test('one label links to one food, or to none', () => {
  const options = { foods, lang: 'en' };
  assert.match(linkLabel('Scrambled eggs', options).food.nameEn, /scrambled/i);
  assert.equal(linkLabel('salmon and broccoli', options).unsure, true);
  assert.deepEqual(linkLabel('laptop', options), { food: null, unsure: false });
});

test('candidates start with the link, and hold no food twice', () => {
  const candidates = candidateFoods('blorf cheese', { foods, lang: 'en', limit: 5 });
  assert.equal(candidates[0], onlyPhrase('blorf cheese').food);
  assert.equal(new Set(candidates).size, 5);
});

const knowing = (...names) => ({
  foods: foods.withPersonal({ ownFoods: names.map((name) => ({ ...recipe(name, 300), recipe: { id: name } })) }),
});

test('any name that the app accepts can be typed, with an amount before or after it', () => {
  const odd = ['Chili, with tofu', 'Chicken and rice', 'Soup (big batch)', 'No-bake bars', '7:30 shake', '£3 lunch'];
  for (const name of [...odd, '50/50 toast', 'Half & half', 'Oma’s stoofpot 2', '寿司', '???', '🍕🍕', 'For lunch']) {
    for (const text of [`300 g ${name}`, `${name} 300 g`, `tea, ${name} (300 g)`]) {
      const { food, grams } = phrasesOf(text, 'en', knowing('Chili', name)).at(-1);
      assert.deepEqual([text, food?.nameEn, grams], [text, name, 300]);
    }
  }
});

test('a recipe is no ingredient of another food, nor of itself', () => {
  assertFoods('2 eggs with chili', 'en', [/egg/, /pepper/], knowing('Chili'));
  assertFoods('2 chilies', 'en', [/pepper/], { ...knowing('Chili'), insideRecipeId: 'Chili' });
  assertFoods('chili', 'en', [/^Chili$/], knowing('Chili'));
  assertFoods('rice with my chili', 'en', [/rice/, /^Chili$/], knowing('Chili'));
  assertFoods('chili con carne', 'en', [/^Chilli con carne/], knowing('Chili'));
});

test('a count keeps its weight under a remembered link to a food that comes in other pieces', () => {
  const links = new Map([[linkKey('eggs'), onlyPhrase('omelette').food.id]]);
  const { food, grams } = onlyPhrase('2 eggs', 'en', { links });
  assert.deepEqual([food.nameEn, grams], ['Omelette', onlyPhrase('2 eggs').grams]);
});
