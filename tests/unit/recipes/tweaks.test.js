import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setQuantity } from '../../../model/meals/amounts.js';
import { addItems, editItem, removeItem } from '../../../model/meals/draft.js';
import { relinkItem } from '../../../model/meals/itemEdits.js';
import { leavesOf } from '../../../model/meals/tree.js';
import { tweaksOf } from '../../../model/recipes/difference.js';
import { scaleItems } from '../../../model/recipes/recipe.js';
import { setRecipeAmount } from '../../../model/recipes/sides.js';
import { asLogged, moveToRecipe, tweakChoices, tweakedRecipe } from '../../../model/recipes/tweaks.js';
import { describeInto, draftOf, newId, testContext } from '../../support/diary.js';
import '../../support/english.js';
import { foodNamed, madeUpItem } from '../../support/items.js';
import { CHILI, knowing, recipeOf, served } from '../../support/recipes.js';

const { differenceLine, tweakedName } = await import('../../../viewmodel/recipes/tweakWords.js');
const { suggestedName } = await import('../../../viewmodel/recipes/mealWords.js');

const porridge = recipeOf('Morning porridge', '40 g oats, 200 ml whole milk, 10 g honey');
const stew = recipeOf('Beef stew', '900 g beef, 300 g rice, 120 ml red wine', { servings: 6, cookedGrams: 1800 });

const described = (text) => describeInto(draftOf(''), text, knowing(CHILI, stew, porridge));
const idOf = (draft, label) => leavesOf(draft.items).findLast((leaf) => leaf.label === label).id;
const swap = (draft, label, food) =>
  editItem(draft, idOf(draft, label), (item) => relinkItem(item, foodNamed(food), 'en'));
const resize = (draft, label, quantity) => editItem(draft, idOf(draft, label), (item) => setQuantity(item, quantity));
const without = (draft, label) => removeItem(draft, idOf(draft, label));
const choicesOf = ({ items }) => tweakChoices(items, items[0].id);
const outline = (items) => leavesOf(items).map(({ label, quantity }) => `${label} ${quantity}`);

for (const [text, removed, other, scales] of [
  ['chili, 83 g turkey mince', 'Beef mince', 'Turkey mince', true],
  ['chili, tofu', 'Beef mince', 'Tofu', true],
  ['chili, 100 g mushrooms', 'Beef mince', 'Mushrooms', true],
  ['chili, an apple', 'Beef mince', 'Apple', false],
  ['beef stew, 330 ml beer', 'Red wine', 'Beer', false],
]) {
  test(`“${text}” less its ${removed}: ${other} ${scales ? 'scales with the recipe' : 'stays beside it'}`, () => {
    const { items } = without(described(text), removed);
    const doubled = setRecipeAmount(items, items[0].id, { quantity: 2, unit: 'serving' });
    const [before, after] = [items, doubled].map((all) => leavesOf(all).find(({ label }) => label === other).grams);
    assert.deepEqual([after / before, doubled.length], scales ? [2, 1] : [1, 2]);
  });
}

test('a replacement that was picked follows the servings in the text, and a typed one weighs what it says', () => {
  const picked = addItems(described('chili'), [madeUpItem('Turkey', 83, { group: 'meat' })]);
  const turkey = (draft, text) =>
    outline(describeInto(without(draft, 'Beef mince'), text, knowing(CHILI)).items).at(-1);
  assert.equal(turkey(picked, '2 servings chili'), 'Turkey 166');
  assert.equal(turkey(described('chili, 83 g turkey'), '2 servings chili, 83 g turkey'), 'Turkey 83');
});

test('a tweak is told as amounts, swaps, additions and removals', () => {
  const typed = described('morning porridge without honey, 15 g walnuts');
  const changes = choicesOf(swap(resize(typed, 'Oats', 60), 'Whole milk', 'oat milk'));
  assert.deepEqual(
    changes.map(({ kind }) => kind),
    ['amount', 'swapped', 'added', 'removed'],
  );
  assert.equal(differenceLine(changes), 'More oats, oat milk for whole milk, with walnuts and 1 other change');
  assert.equal(tweakedName(porridge.name, changes.slice(2)), 'Morning porridge, with walnuts');
});

test('a variant leaves out the sides, which stay in the meal', () => {
  const { items } = swap(described('beef stew and a beer'), 'Rice', 'couscous');
  const choices = choicesOf({ items });
  assert.deepEqual(
    choices.map(({ after, isSide }) => `${after.label} ${Boolean(isSide)}`),
    ['Couscous false', 'Beer true'],
  );
  const variant = { ...tweakedRecipe(stew, items[0], [choices[0]], newId), name: 'Couscous stew' };
  assert.deepEqual([outline(variant.items), variant.cookedGrams], [['Beef 900', 'Couscous 300', 'Red wine 120'], 1800]);
  const moved = moveToRecipe(items, items[0].id, [choices[0]], variant, testContext().foods);
  assert.deepEqual([moved.map(({ label }) => label), tweaksOf(moved[0])], [['Couscous stew', 'Beer'], []]);
  assert.deepEqual(outline(moved), outline(items));
});

test('in a whole day, only the foods of the recipe’s own meal are beside it', () => {
  const { items } = addItems(described('breakfast toast. dinner 2 servings chili'), [madeUpItem('Bread', 40)]);
  assert.deepEqual(
    tweakChoices(items, items[1].id).map(({ after }) => after.label),
    ['Bread'],
  );
});

test('only the chosen changes are kept, for the whole recipe and in their place', () => {
  const [dough, filling] = ['Dough', 'Filling'].map((heading, place) => ({
    ...madeUpItem('Butter', 200 - place * 160),
    heading,
  }));
  const pie = recipeOf('Pie', [dough, madeUpItem('Apples', 760), filling], {
    servings: 4,
    cookedGrams: 900,
    method: 'Bake.',
  });
  const draft = without(resize(served(pie), 'Butter', 35), 'Apples');
  const tweaked = tweakedRecipe(pie, draft.items[0], choicesOf(draft).slice(0, 1), newId);
  assert.deepEqual(outline(tweaked.items), ['Butter 200', 'Apples 760', 'Butter 140']);
  assert.deepEqual([tweaked.items[2].heading, tweaked.method, tweaked.cookedGrams], ['Filling', 'Bake.', 990]);
});

test('from an old meal, an update keeps what the recipe has gained, and a variant is what was eaten', () => {
  const draft = swap(served(stew), 'Rice', 'couscous');
  const [row] = draft.items;
  const since = { ...stew, servings: 12, items: [...scaleItems(stew.items, 2), madeUpItem('Leek', 100)] };
  const keptIn = (recipe) => outline(tweakedRecipe(recipe, row, choicesOf(draft), newId).items);
  assert.deepEqual(keptIn(since), ['Beef 1800', 'Couscous 600', 'Red wine 240', 'Leek 100']);
  assert.deepEqual(keptIn({ ...stew, servings: 12 }), ['Beef 900', 'Couscous 300', 'Red wine 120']);
  assert.deepEqual(keptIn(asLogged(since, row)), ['Beef 900', 'Couscous 300', 'Red wine 120']);
});

test('the suggested name is found again, and is no list of foods', () => {
  const usual = recipeOf(suggestedName({ date: '2027-01-06', slot: 'breakfast' }), draftOf('2 eggs and toast').items);
  const { items } = describeInto(draftOf(''), 'wednesday breakfast and an apple', knowing(usual));
  assert.deepEqual(
    items.map(({ label }) => label),
    ['Wednesday breakfast', 'Apple'],
  );
});
