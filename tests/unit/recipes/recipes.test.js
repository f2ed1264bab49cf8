import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setQuantity } from '../../../model/meals/amounts.js';
import { addItems, editItem, removeItem, scaleDraft } from '../../../model/meals/draft.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { relinkItem } from '../../../model/meals/itemEdits.js';
import { compareWithRecipe, differenceLine, variantName } from '../../../model/meals/recipeDifference.js';
import {
  blankRecipe,
  freeName,
  inFamilies,
  recipeAsFood,
  recipeNameField,
  settledItems,
  suggestedName,
  tweakedRecipe,
} from '../../../model/meals/recipes.js';
import { addPastMeal, addRecipe, setRecipeShare } from '../../../model/meals/reuse.js';
import { loadMeal, saveDraft } from '../../../model/storage/meals.js';
import { putRecipe, removeRecipe } from '../../../model/storage/recipes.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { describeInto, draftOf, newId, testContext } from '../../support/diary.js';
import { anyEdit } from '../../support/edits.js';
import { foodNamed, madeUpItem } from '../../support/items.js';

const recipeOf = (name, items, fields) => ({
  ...blankRecipe(newId(), new Date()),
  name,
  items: settledItems(items, newId),
  ...fields,
});
const porridge = recipeOf('Morning porridge', draftOf('40 g oats, 200 ml whole milk, 10 g honey').items);
const chili = recipeOf('Chili', [madeUpItem('Beans', 1000), madeUpItem('Mince', 400, { kcal100: 200 })], {
  servings: 4,
  cookedGrams: 1200,
});

const knowing = (...recipes) => {
  const ownFoods = recipes.map(recipeAsFood);
  return { ...testContext(), ownFoods, foods: testContext().foods.withPersonal({ ownFoods }) };
};
const withRecipes = knowing(porridge, chili);
const described = (text, draft = draftOf('')) => describeInto(draft, text, withRecipes);
const served = (recipe) => addRecipe(draftOf(''), recipe, newId);
const kcalOf = (draft) => summariseItems(draft.items).kcal;
const labels = (draft) => draft.items.map((item) => item.label);

test('an 1,800 kcal recipe for 4 logs 450 kcal a serving', () => {
  assert.equal(kcalOf(chili), 1800);
  assert.equal(kcalOf(served(chili)), 450);
});

test('a 900 kcal recipe that cooks to 750 g logs 300 kcal for 250 g', () => {
  const rice = recipeOf('Rice pot', [madeUpItem('Dry rice', 250, { kcal100: 360 })], { cookedGrams: 750 });
  assert.equal(kcalOf(setRecipeShare(served(rice), 250 / 750)), 300);
  assert.equal(kcalOf(described('200 g chili')), 300);
});

test('another number of servings is no tweak, and leaves what was added beside the recipe alone', () => {
  for (const draft of [
    setRecipeShare(served(chili), 1 / 3),
    scaleDraft(served(chili), 0.75),
    addRecipe(served(chili), chili, newId),
  ]) {
    assert.deepEqual(compareWithRecipe(draft, chili).changes, []);
  }
  const withBread = setRecipeShare(addItems(served(chili), [madeUpItem('Bread', 50)]), 0.5);
  assert.deepEqual(
    withBread.items.map((item) => item.grams),
    [500, 200, 50],
  );
});

test('Describe finds recipes ahead of the catalogue, with amounts and things left out', () => {
  const breakfast = described('morning porridge and a coffee');
  assert.deepEqual([labels(breakfast), breakfast.recipeId], [['Oats', 'Whole milk', 'Honey', 'Coffee'], porridge.id]);
  assert.equal(kcalOf(described('half my chili')), 225);
  assert.deepEqual(labels(described('morning porridge without honey')), ['Oats', 'Whole milk']);
  assert.deepEqual(labels(described('morning porridge zonder honing')), ['Oats', 'Whole milk']);
  assert.deepEqual(labels(described('Morning Porridge with walnuts')), ['Oats', 'Whole milk', 'Honey', 'Walnuts']);
  const rewritten = described('a coffee', breakfast);
  assert.deepEqual([labels(rewritten), rewritten.recipeId], [['Coffee'], null]);
});

test('a spoon of a recipe goes by weight, and a bowl is a serving', () => {
  assert.ok(kcalOf(described('2 tbsp chili')) < 60);
  assert.equal(kcalOf(described('2 bowls of chili')), 900);
});

test('a count before a recipe that is named like a list of foods is the first food’s', () => {
  const usual = recipeOf('Eggs and toast', draftOf('2 eggs and toast').items);
  const eggs = (text) => describeInto(draftOf(''), text, knowing(usual)).items[0].quantity;
  assert.deepEqual(
    ['2 eggs and toast', 'eggs and toast', 'half my eggs and toast', '2 servings of eggs and toast'].map(eggs),
    [2, 2, 1, 4],
  );
});

test('the suggested name is found again, and is no list of foods', () => {
  const usual = recipeOf(suggestedName({ date: '2027-01-06', slot: 'breakfast' }), draftOf('2 eggs and toast').items);
  assert.deepEqual(labels(describeInto(draftOf(''), 'wednesday breakfast and an apple', knowing(usual))), [
    'Eggs',
    'Toast',
    'Apple',
  ]);
});

test('adding words to a meal leaves its items alone, whatever has happened to recipes since', () => {
  const logged = described('morning porridge');
  const extended = describeInto(logged, 'morning porridge and an apple', knowing());
  assert.deepEqual(
    extended.items.filter((item) => item.label !== 'Apple'),
    logged.items,
  );
  assert.deepEqual(labels(describeInto(logged, 'an apple', knowing())), ['Apple']);

  const plain = draftOf('rice and chicken');
  const later = describeInto(plain, 'rice and chicken, coffee', knowing(recipeOf('Rice and chicken', porridge.items)));
  assert.deepEqual(labels(later).sort(), ['Chicken', 'Coffee', 'Rice']);
});

test('a meal comes from a recipe for as long as it holds some of it', () => {
  const draft = addItems(served(chili), [madeUpItem('Apple', 100)]);
  const spent = draft.items.slice(0, 2).reduce((left, item) => removeItem(left, item.id), draft);
  assert.equal(spent.recipeId, null);
  assert.equal(kcalOf(addRecipe(spent, chili, newId)), 550);
  assert.equal(addPastMeal(served(chili), served(chili), newId).recipeShare, 0.5);
});

test('servings set by hand outlast leaving something out, in any language', () => {
  const stew = recipeOf('Stew', draftOf('100 g kidney beans, 100 g rice').items);
  const doubled = setRecipeShare(describeInto(draftOf(''), 'stew', knowing(stew)), 2);
  const { items, recipeShare } = describeInto(doubled, 'stew zonder bonen', knowing(stew));
  assert.deepEqual([items.map(({ label, grams }) => `${label} ${grams}`), recipeShare], [['Rice 200'], 2]);
});

test('Search finds a recipe first', () => {
  assert.equal(withRecipes.foods.search('chili')[0].food.recipe, chili);
});

test('a tweak is told as amounts, swaps, additions and removals', () => {
  let draft = served(porridge);
  const [oats, milk, honey] = draft.items;
  draft = editItem(draft, oats.id, (item) => setQuantity(item, 60));
  draft = editItem(draft, milk.id, (item) => relinkItem(item, foodNamed('oat milk'), 'en'));
  draft = addItems(removeItem(draft, honey.id), draftOf('15 g walnuts').items);
  const { changes, before, after } = compareWithRecipe(draft, porridge);
  assert.deepEqual(
    changes.map(({ kind }) => kind),
    ['amount', 'swapped', 'added', 'removed'],
  );
  assert.deepEqual([before.kcal, after.kcal], [kcalOf(porridge), kcalOf(draft)]);
  assert.equal(differenceLine(changes.slice(2)), 'with walnuts and without honey');
  assert.equal(variantName(porridge, changes.slice(2)), 'Morning porridge, with walnuts');
});

test('swapping a recipe’s food renames the item and teaches no link', () => {
  const swapped = relinkItem(described('morning porridge').items[1], foodNamed('oat milk'), 'en');
  assert.deepEqual([swapped.label, swapped.linkChosen], ['Oat milk', false]);
});

test('a tweak of one serving changes the whole recipe in proportion', () => {
  const tweaked = tweakedRecipe(chili, addItems(served(chili), [madeUpItem('Corn', 35)]), newId);
  assert.deepEqual(
    [tweaked.items.map((item) => item.grams), tweaked.servings, tweaked.cookedGrams],
    [[1000, 400, 140], 4, 1320],
  );
});

test('a name in use is refused whatever its case or accents, and suggestions avoid it', () => {
  assert.equal(recipeNameField([chili]).safeParse(' CHÍLI ').error.issues[0].message, 'Another recipe has this name.');
  assert.equal(freeName('Chili', [chili]), 'Chili 2');
});

test('variants are listed under their recipe, and stay when it is deleted', () => {
  const mild = { ...chili, id: 'mild', variantOfId: chili.id };
  const outline = (recipes) => inFamilies(recipes).map(({ recipe, depth }) => [recipe.id, depth]);
  assert.deepEqual(outline([mild, porridge, chili]), [
    [porridge.id, 0],
    [chili.id, 0],
    ['mild', 1],
  ]);
  assert.deepEqual(outline([mild, porridge]), [
    ['mild', 0],
    [porridge.id, 0],
  ]);
});

test('no sequence of recipe edits, deletions or reuse changes an earlier meal', async () => {
  const step = fc.record({
    action: fc.constantFrom('log', 'reuse', 'update', 'delete'),
    edit: anyEdit,
    at: fc.nat(10),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12, size: 'max' }), async (steps) => {
      const store = await openStore(openSqlite());
      const read = (id) => store.read((session) => loadMeal(session, id));
      const meals = [];
      const log = async (draft) => {
        await store.write((session) => saveDraft(session, draft));
        meals.push(await read(draft.id));
      };
      let recipe = porridge;
      await log(served(recipe));
      for (const { action, edit, at } of steps) {
        if (action === 'log') await log(edit(served(recipe)));
        if (action === 'reuse') await log(edit(addPastMeal(draftOf(''), meals[at % meals.length], newId)));
        if (action === 'update') recipe = tweakedRecipe(recipe, edit(served(recipe)), newId);
        await store.write((session) =>
          action === 'delete' ? removeRecipe(session, recipe.id) : putRecipe(session, recipe),
        );
      }
      for (const meal of meals) assert.deepEqual(await read(meal.id), meal);
    }),
    { seed: 2027, numRuns: 40 },
  );
});
