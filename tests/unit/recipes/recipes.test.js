import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../model/basics/vocabulary.js';
import { estimateCookedGrams } from '../../../model/recipes/cookedWeight.js';
import { recipeNameField } from '../../../model/recipes/form.js';
import { freeName } from '../../../model/recipes/names.js';
import { inFamilies } from '../../../model/recipes/recipe.js';
import { testContext } from '../../support/diary.js';
import { CHILI, knowing, recipeOf } from '../../support/recipes.js';

test('Search finds a recipe first', () => {
  assert.equal(knowing(CHILI).foods.search('chili')[0].food.recipe, CHILI);
});

test('a name in use is refused whatever its case or accents, and suggestions avoid it', () => {
  const accepts = (name) => recipeNameField([CHILI]).safeParse(name).success;
  assert.deepEqual([' CHÍLI ', '', 'Mild chili'].map(accepts), [false, false, true]);
  assert.equal(freeName('Chili', [CHILI]), 'Chili 2');
});

test('a suggested name is shortened only where it must be, and between words', () => {
  const name = 'Grandmother’s slow-cooked Sunday beef and barley stew, with wholegrain basmati rice';
  assert.equal(freeName(name, []), name);
  const longer = `${name}, with roasted chestnuts, without horseradish`;
  assert.equal(freeName(longer, []), `${name}, with roasted chestnuts, without`);
  const unbroken = freeName(`a${'🍲'.repeat(100)}`, []);
  assert.ok(unbroken.length <= LIMITS.name && unbroken.isWellFormed());
});

test('variants are listed under their recipe, and stay when it is deleted', () => {
  const [mild, soup, chili] = [{ id: 'mild', variantOfId: 'chili' }, { id: 'soup' }, { id: 'chili' }];
  const outline = (recipes) => inFamilies(recipes).map(({ recipe, depth }) => `${recipe.id} ${depth}`);
  assert.deepEqual(outline([mild, soup, chili]), ['soup 0', 'chili 0', 'mild 1']);
  assert.deepEqual(outline([mild, soup]), ['mild 0', 'soup 0']);
});

for (const [why, ingredients, least, most] of [
  ['pasta takes up water', '200 g spaghetti', 450, 620],
  ['so does rice with no cooked twin', '300 g risotto rice', 720, 950],
  ['listed stock is not counted twice', '300 g risotto rice, 1 l chicken stock', 1000, 1300],
  ['meat shrinks', '400 g chicken breast', 270, 330],
  ['a salad weighs what went in', '100 g lettuce, 200 g cucumber, 50 g feta', 350, 350],
  ['baked oats stay dry', '200 g oats, 100 g butter', 300, 300],
]) {
  test(`the cooked weight: ${why}`, () => {
    const grams = estimateCookedGrams(recipeOf('Pot', ingredients).items, testContext().foods);
    assert.ok(grams >= least && grams <= most, `${grams} g`);
  });
}
