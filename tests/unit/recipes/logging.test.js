import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editItem } from '../../../model/meals/draft.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { relinkItem } from '../../../model/meals/itemEdits.js';
import { addRecipe, scaleMeal } from '../../../model/meals/reuse.js';
import { leavesOf } from '../../../model/meals/tree.js';
import { tweaksOf } from '../../../model/recipes/difference.js';
import { amountIn, potOrServing } from '../../../model/recipes/recipeItem.js';
import { setRecipeAmount } from '../../../model/recipes/sides.js';
import { foodForSwap } from '../../../model/recipes/swaps.js';
import { ingredientsWith } from '../../../model/recipes/tweaks.js';
import { describeInto, draftOf, testContext } from '../../support/diary.js';
import { foodNamed, madeUpItem } from '../../support/items.js';
import { CHILI, knowing, recipeOf, served } from '../../support/recipes.js';

const porridge = recipeOf('Morning porridge', '40 g oats, 200 ml whole milk, 10 g honey');
const risotto = recipeOf('Risotto', '300 g risotto rice, 50 g parmesan, 30 g butter', { servings: 4 });
const hotpot = recipeOf('Hotpot', [madeUpItem('Beans', 1000), madeUpItem('Mince', 400, { kcal100: 200 })], {
  servings: 4,
  cookedGrams: 1200,
});

const withRecipes = knowing(porridge, CHILI, risotto, hotpot);
const described = (text, draft = draftOf('')) => describeInto(draft, text, withRecipes);
const rowOf = (text) => described(text).items[0];
const kcalOf = (draft) => summariseItems(draft.items).kcal;
const labels = (items) => items.map((item) => item.label);
const withAmount = (draft, quantity, unit = 'serving') => ({
  ...draft,
  items: setRecipeAmount(draft.items, draft.items[0].id, { quantity, unit }),
});

test('an 1,800 kcal recipe for 4 that cooks to 1,200 g is logged by servings, weight or the pot', () => {
  assert.deepEqual([hotpot, served(hotpot), withAmount(served(hotpot), 400, 'g')].map(kcalOf), [1800, 450, 600]);
  const typed = ['200 g hotpot', '2 bowls of hotpot', 'half a serving of hotpot', 'the whole hotpot'];
  assert.deepEqual(
    typed.map((text) => kcalOf(described(text))),
    [300, 900, 225, 1800],
  );
  assert.equal(kcalOf(described('hotpot 500 kcal')), 500);
  assert.ok(kcalOf(described('2 tbsp hotpot')) < 60);
});

test('each recipe in a meal is one row, with no fraction of a piece in it', () => {
  const { items } = described('2 servings chili, morning porridge and a coffee');
  assert.deepEqual(labels(items), ['Chili', 'Morning porridge', 'Coffee']);
  const onionOf = ({ children }) => `${children[2].quantity} ${children[2].unit}`;
  const pot = described('4 servings chili');
  assert.equal(onionOf(pot.items[0]), '1 piece');
  assert.equal(onionOf(scaleMeal(pot, 0.5).items[0]), onionOf(items[0]));
  assert.equal(onionOf(rowOf('chili')), `${CHILI.items[2].grams / 4} g`);
});

test('another amount of a recipe is no tweak', () => {
  const twice = addRecipe(served(CHILI), CHILI, testContext());
  assert.deepEqual(
    twice.items.map((item) => item.quantity),
    [2],
  );
  for (const draft of [
    withAmount(served(CHILI), 4 / 3),
    withAmount(served(CHILI), 7, 'g'),
    scaleMeal(served(CHILI), 0.75),
    twice,
  ])
    assert.deepEqual(tweaksOf(draft.items[0]), []);
});

test('grams of a recipe with no cooked weight go by an estimate of it', () => {
  const row = rowOf('300 g risotto');
  assert.deepEqual([row.quantity, row.unit, row.recipe.cookedGrams], [300, 'g', null]);
  assert.ok(amountIn(row, 'serving') > 1.1 && amountIn(row, 'serving') < 1.6);
});

test('a fraction of a recipe is a doubt between the pot and a serving, unless the text settles it', () => {
  const draft = described('a quarter of the chili');
  const [row] = draft.items;
  assert.deepEqual([row.amountUnsure, amountIn(row, 'serving')], [true, 1]);
  const answered = potOrServing(row).map(({ quantity, unit }) => withAmount(draft, quantity, unit).items[0]);
  assert.deepEqual(
    answered.map((item) => `${item.amountUnsure} ${item.children[0].grams}`),
    ['false 125', 'false 31.25'],
  );
  assert.equal(amountIn(rowOf('half my chili'), 'serving'), 0.5);
  for (const text of ['half a serving of chili', 'half a pot of chili', 'half my morning porridge', '2 chili'])
    assert.equal(rowOf(text).amountUnsure, false, text);
});

test('“without” leaves an ingredient out, in any language, and taking the word back returns it', () => {
  for (const text of ['morning porridge without honey', 'morning porridge zonder honing'])
    assert.deepEqual(labels(rowOf(text).children), ['Oats', 'Whole milk']);
  const without = described('morning porridge zonder honing', withAmount(described('morning porridge'), 2));
  assert.deepEqual(
    leavesOf(without.items).map((leaf) => leaf.quantity),
    [80, 400],
  );
  assert.deepEqual(
    leavesOf(described('morning porridge', without).items).map((leaf) => leaf.quantity),
    [80, 400, 20],
  );
});

test('a swap outlasts a change of the amount in the text, and scales with it', () => {
  const typed = described('chili');
  const swapped = editItem(typed, typed.items[0].children[0].id, (beef) => relinkItem(beef, foodNamed('tofu'), 'en'));
  const { items } = described('2 servings chili', swapped);
  const [{ label, grams, linkChosen }] = items[0].children;
  assert.deepEqual([items.length, items[0].quantity, label, grams, linkChosen], [1, 2, 'Tofu', 250, false]);
});

test('a swap outlasts kcal that are typed, changed and taken back', () => {
  const typed = described('chili');
  const swapped = editItem(typed, typed.items[0].children[0].id, (beef) => relinkItem(beef, foodNamed('tofu')));
  let draft = swapped;
  for (const [text, kcal] of [
    ['chili 600 kcal', 600],
    ['2 servings chili 700 kcal', 700],
    ['chili', kcalOf(swapped)],
  ]) {
    draft = described(text, draft);
    assert.deepEqual([draft.items[0].children[0].label, kcalOf(draft)], ['Tofu', kcal], text);
  }
});

test('the tweaks of typed kcal add up to them, down to a share of one', () => {
  const kcal = kcalOf(described('chili')) + 20;
  const row = rowOf(`chili ${kcal} kcal`);
  assert.equal(kcalOf({ items: ingredientsWith(row, tweaksOf(row)) }), kcal);
});

test('a dry ingredient is swapped for a dry one, unless its own cooked form is picked', () => {
  const draft = described('risotto, 50 g dry rice');
  const [rice, side] = [draft.items[0].children[0], draft.items[1]];
  const swap = ({ id }, name) => foodForSwap(draft, id, foodNamed(name), withRecipes.foods).nameEn;
  assert.deepEqual(
    [swap(rice, 'couscous'), swap(rice, 'white rice'), swap(side, 'couscous')],
    ['Dry couscous', 'White rice', 'Couscous'],
  );
});

test('a size is more or less than a serving', () => {
  const typed = ['a large bowl of chili', 'small risotto', 'grote portie risotto', '3 plates of chili'];
  assert.deepEqual(
    typed.map((text) => amountIn(rowOf(text), 'serving')),
    [1.4, 0.7, 1.4, 3],
  );
});

test('a food that is typed with a recipe is counted, and “without” spares a mere namesake', () => {
  const context = knowing(risotto, recipeOf('Beef stew', '500 g beef, 500 ml beef stock, 1 onion'));
  const rows = (text) => describeInto(draftOf(''), text, context).items;
  assert.deepEqual(labels(rows('beef stew with potatoes')), ['Beef stew', 'Potatoes']);
  assert.equal(rows('risotto met extra kaas').length, 2);
  assert.deepEqual(labels(rows('beef stew without beef')[0].children), ['Beef stock', 'Onion']);
});

test('a count before a recipe that is named like a list of foods is the first food’s', () => {
  const usual = recipeOf('Eggs and toast', draftOf('2 eggs and toast').items);
  const eggs = (text) => leavesOf(describeInto(draftOf(''), text, knowing(usual)).items)[0].quantity;
  assert.deepEqual(
    ['2 eggs and toast', 'eggs and toast', 'half my eggs and toast', '2 servings of eggs and toast'].map(eggs),
    [2, 2, 1, 4],
  );
});

test('adding words to a meal leaves its items alone, whatever has happened to recipes since', () => {
  const logged = described('morning porridge');
  const extended = describeInto(logged, 'morning porridge and an apple', knowing());
  assert.deepEqual(
    extended.items.filter((item) => item.label !== 'Apple'),
    logged.items,
  );
  assert.deepEqual(labels(describeInto(logged, 'an apple', knowing()).items), ['Apple']);

  const plain = draftOf('rice and chicken');
  const later = describeInto(plain, 'rice and chicken, coffee', knowing(recipeOf('Rice and chicken', porridge.items)));
  assert.deepEqual(labels(later.items).sort(), ['Chicken', 'Coffee', 'Rice']);
});

test('another amount in an old meal’s text is of the recipe as it was logged', () => {
  const since = { ...CHILI, items: porridge.items, servings: 8 };
  const [row] = describeInto(described('chili'), '2 servings chili', knowing(since)).items;
  assert.deepEqual([row.recipe.servings, row.children[0].grams], [4, 250]);
  const [ofDeleted] = describeInto(described('chili'), '600 g chili', knowing()).items;
  assert.equal(ofDeleted.children[0].grams, 250);
});
