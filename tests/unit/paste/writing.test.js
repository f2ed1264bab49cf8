import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { LANGUAGES } from '../../../model/foods/names.js';
import { blankItem, itemFromFood } from '../../../model/meals/items.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { linkKey } from '../../../model/parsing/linking.js';
import { applyRecipe, readDraftText, withItemsInText } from '../../../model/recipes/paste/applyRecipe.js';
import { listText, writeLines } from '../../../model/recipes/paste/writeLines.js';
import { writeRecipe } from '../../../model/recipes/paste/writeRecipe.js';
import { blankRecipe, recipeAsFood } from '../../../model/recipes/recipe.js';
import { recipeOfText } from '../../../tools/lib/recipeOfText.js';
import { weightAmount } from '../../support/items.js';
import { writtenRecipes } from './writtenRecipes.js';

const foods = bundledFoods();
const contextOf = (lang = 'en') => ({ foods, lang, newId: randomUUID });

const shared = (recipe, lang = 'en') => writeRecipe(recipe, writeLines(recipe.items, 1, contextOf(lang)), 1, lang);

const essence = ({ name, servings, cookedGrams, method, notes, items }) => ({
  ...{ name, servings, cookedGrams, method, notes },
  items: items.map((item) => [
    item.food?.nameEn ?? item.label,
    item.grams,
    itemFigures(item).kcal,
    item.heading ?? null,
  ]),
});

const assertPastesBack = (recipe, lang) =>
  assert.deepEqual(essence(recipeOfText(shared(recipe, lang), lang)), essence(recipe));

test('every written recipe, once shared, pastes back the same', () => {
  for (const { text, lang } of ['nl', 'es', 'fr'].flatMap(writtenRecipes))
    assertPastesBack(recipeOfText(text, lang), lang);
});

test('a recipe of any foods, under any name and method, pastes back the same in each language', () => {
  const ingredient = fc.tuple(fc.nat(foods.catalogue.size - 1), fc.integer({ min: 1, max: 20000 }));
  const anyRecipe = fc.record({
    name: fc.constantFrom(
      'Stew',
      'Easy',
      '5 minute bread',
      'Dinner for 2 people',
      'By the sea',
      'Tips',
      '🍲',
      '2 eggs',
    ),
    servings: fc.constantFrom(null, 0.5, 1, 2.5, 12),
    cookedGrams: fc.constantFrom(null, 1450),
    method: fc.constantFrom(null, 'Stir.', '2 eggs go in last\n\nTip: stir.\nEquipment\nA pan\nSave'),
    notes: fc.constantFrom(null, 'Serves 9 at a push.', 'Nutrition\nGood'),
    parts: fc.array(ingredient, { minLength: 1, maxLength: 5 }),
  });
  fc.assert(
    fc.property(anyRecipe, fc.constantFrom(...LANGUAGES), ({ parts, ...recipe }, lang) => {
      const items = parts.map(([position, tenths]) => ({
        ...itemFromFood(foods.catalogue.at(position), contextOf(lang)),
        ...weightAmount(tenths / 10),
      }));
      assertPastesBack({ ...recipe, items }, lang);
    }),
    { seed: 21, numRuns: process.env.FULL_COUNTS ? 2000 : 100 },
  );
});

test('typed values and unlinked items paste back too', () => {
  const overrides = { kcal: { value: 200, grams: 50, quantity: 50 } };
  const items = [
    { ...blankItem('a', 'Zxqv'), ...weightAmount(50), overrides },
    { ...blankItem('b', 'Wvutq'), ...weightAmount(30) },
  ];
  assertPastesBack({ ...blankRecipe('id', new Date()), name: 'Mine', items }, 'en');
});

test('scaled lines keep their words, and the size of a tin', () => {
  const { items } = recipeOfText(
    '1½ cups (180 g) flour\n2 (14 oz) cans tomatoes\n2-3 onions, in 1 cm dice\n1 lb ground beef ($6.99)\nsalt, to taste',
  );
  assert.deepEqual(
    writeLines(items, 1.5, contextOf()).map(({ line }) => line),
    [
      '2¼ cups (270 g) flour',
      '3 (14 oz) cans tomatoes',
      '3-4½ onions, in 1 cm dice',
      '1½ lb ground beef ($6.99)',
      'salt, to taste',
    ],
  );
});

test('scaled amounts have the decimal sign of their language, and paste back', () => {
  const recipe = recipeOfText('Stamppot\n3 personen\n1,2 kg aardappelen\n1.000 g boerenkool\n0,5 l melk', 'nl');
  const text = writeRecipe(recipe, writeLines(recipe.items, 1.5, contextOf('nl')), 1.5, 'nl');
  assert.equal(
    text,
    'Stamppot\nPorties: 4,5\n\nIngrediënten\n- 1,8 kg aardappelen\n- 1500 g boerenkool\n- 0,75 l melk',
  );
  const { servings, items } = recipeOfText(text, 'en');
  assert.deepEqual([servings, items[0].grams], [4.5, 1800]);
});

test('a line that no longer tells the truth is written anew', () => {
  const [rice] = recipeOfText('300 g rice, rinsed').items;
  assert.equal(listText(writeLines([{ ...rice, ...weightAmount(450) }], 1, contextOf())), '450 g Dry white rice');
});

test('a shared line does not rest on a link that only this phone remembers', () => {
  const couscous = { ...recipeOfText('300 g couscous').items[0], line: '300 g rice' };
  const context = { ...contextOf(), links: new Map([[linkKey('rice'), couscous.foodId]]) };
  assert.deepEqual(
    [false, true].map((isShared) => listText(writeLines([couscous], 1, { ...context, isShared }))),
    ['300 g rice', '300 g Dry couscous'],
  );
});

test('editing the text keeps the items of unchanged lines, and what was typed in the fields', () => {
  const { items } = recipeOfText('300 g rice\n2 onions\n1 leek');
  const lines = writeLines(items, 1, contextOf());
  const opened = withItemsInText({ items, recipeFields: { name: 'Mine', servings: '2', method: 'Chop.' } }, lines);
  const draft = { ...opened, sourceText: '1 leek\n300 g rice\n3 onions\nMethod\nBoil.' };
  const edited = applyRecipe(draft, readDraftText(draft, contextOf()), contextOf());
  assert.deepEqual(
    edited.items.map(({ id, grams }) => [items.findIndex((item) => item.id === id), grams]),
    [
      [2, 140],
      [0, 300],
      [-1, 330],
    ],
  );
  assert.deepEqual(
    [edited.recipeFields.name, edited.recipeFields.method, edited.sourceText],
    ['Mine', 'Chop.\n\nBoil.', null],
  );
});

test('a line may name another recipe, but a spice is not the recipe of that name', () => {
  const saved = (name, text) =>
    recipeAsFood({ ...blankRecipe(name, new Date()), name, items: recipeOfText(text).items }, foods);
  const ownFoods = [saved('House sauce', '100 g mayonnaise, 100 g ketchup'), saved('Chili', '500 g beef mince')];
  const context = { ...contextOf(), foods: foods.withPersonal({ ownFoods }), insideRecipeId: 'new' };
  const draft = {
    items: [],
    phraseKeys: [],
    recipeFields: { name: '' },
    sourceText: '50 g house sauce\n1 tsp chili powder\n1 red chili, sliced',
  };
  const { items } = applyRecipe(draft, readDraftText(draft, context), context);
  assert.deepEqual(
    writeLines(items, 1, context).map(({ item }) => item.food.nameEn),
    ['Mayonnaise', 'Ketchup', 'Chilli powder', 'Chilli pepper'],
  );
});

test('no text breaks the reader or the writer', () => {
  const pieces = [
    '1',
    '1/0',
    '½',
    '0',
    '99999999',
    '(',
    ')',
    ',',
    '-',
    'x',
    'or',
    'and',
    'of',
    'g',
    'can',
    'large',
    'juice',
    'salt',
    'rice',
    'cloves',
    'Serves',
    'Ingredients',
    'Method',
    ':',
    '“',
    '”',
    '🥚',
    'kcal',
    'constructor',
    '\n',
    '\n',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 25, size: 'max' }), (words) => {
      const { items } = recipeOfText(words.join(' '));
      assert.ok(items.every(({ grams }) => grams === null || (grams >= 0 && grams <= 20000)));
      assert.equal(writeLines(items, 2, contextOf()).length, items.length);
    }),
    { seed: 21, numRuns: process.env.FULL_COUNTS ? 5000 : 300 },
  );
});
