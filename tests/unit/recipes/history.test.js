import fc from 'fast-check';
import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { summariseDay } from '../../../model/diary/daySummary.js';
import { draftToEdit } from '../../../model/meals/draft.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { addPastMeal } from '../../../model/meals/reuse.js';
import { leavesOf } from '../../../model/meals/tree.js';
import { tweaksOf } from '../../../model/recipes/difference.js';
import { scaleItems, settledItems } from '../../../model/recipes/recipe.js';
import { amountIn, recipeItemsOf } from '../../../model/recipes/recipeItem.js';
import { asLogged, tweakChoices, tweakedRecipe } from '../../../model/recipes/tweaks.js';
import { loadDay } from '../../../model/storage/days.js';
import { loadMeal, loadMeals, saveDraft } from '../../../model/storage/meals.js';
import { loadPastMeals } from '../../../model/storage/pastMeals.js';
import { loadRecipes, putRecipe, removeRecipe } from '../../../model/storage/recipes.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { draftOf, newId } from '../../support/diary.js';
import { anyEdit } from '../../support/edits.js';
import '../../support/english.js';
import { CHILI, recipeOf, served } from '../../support/recipes.js';
import { restoreText, scratchPath } from '../backup/diaries.js';

const { fullMealName } = await import('../../../viewmodel/recipes/mealWords.js');
const { differenceLine } = await import('../../../viewmodel/recipes/tweakWords.js');

/** The words and figures that the screens make of a meal. */
const shown = (meal) => ({
  name: fullMealName(meal),
  recipes: recipeItemsOf(meal.items).map((row) => [amountIn(row, 'serving'), row.grams, differenceLine(tweaksOf(row))]),
  foods: leavesOf(meal.items).map(({ label, quantity, unit }) => [label, quantity, unit]),
  totals: summariseItems(meal.items),
});

const PORRIDGE = recipeOf('Porridge', '40 g oats, 200 ml milk');

const keepTweak =
  (recipeFor) =>
  async ({ session, recipes, meal, edit, number }) => {
    const { items } = edit(draftToEdit(meal, newId));
    const [row] = recipeItemsOf(items);
    const original = recipes.find(({ id }) => id === row?.recipe.id);
    if (!original) return;
    const changes = tweakChoices(items, row.id).filter((_, place) => (number >> place) % 2 === 1);
    await putRecipe(session, tweakedRecipe(recipeFor(original, row), row, changes, newId));
  };

const editRecipe = (change) => (step) => putRecipe(step.session, { ...step.recipe, ...change(step) });

const ACTIONS = {
  log: ({ log, edit, recipe }) => log(edit(served(recipe))),
  logAgain: ({ log, edit, meal }) => log(edit(addPastMeal(draftOf(''), meal, newId))),
  update: keepTweak((original) => original),
  variant: keepTweak((original, row) => ({ ...asLogged(original, row), id: newId(), variantOfId: original.id })),
  rename: editRecipe(({ number }) => ({ name: `Pot ${number}` })),
  changeYield: editRecipe(({ number }) => ({ servings: number, cookedGrams: number % 2 ? number * 100 : null })),
  doubleBatch: editRecipe(({ recipe }) => ({
    items: scaleItems(recipe.items, 2),
    servings: (recipe.servings ?? 1) * 2,
  })),
  changeIngredients: editRecipe(({ recipe, edit }) => ({
    items: settledItems(edit({ ...draftOf(''), items: recipe.items }).items, newId),
  })),
  delete: ({ session, recipe }) => removeRecipe(session, recipe.id),
};

test('no sequence of recipe edits, tweaks, renames and deletions changes what a past meal shows', async () => {
  const anyStep = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    edit: anyEdit,
    number: fc.integer({ min: 1, max: 31 }),
  });
  const run = async (session, steps) => {
    const past = [];
    const look = async ({ id, date }) => {
      const meal = await loadMeal(session, id);
      return { meal, shown: shown(meal), day: summariseDay(await loadDay(session, date)) };
    };
    const log = async (draft) => {
      const dated = { ...draft, date: `2027-01-${10 + past.length}` };
      await saveDraft(session, dated);
      past.push(await look(dated));
      assert.deepEqual(past.at(-1).shown, shown(draft));
    };
    for (const recipe of [CHILI, PORRIDGE]) {
      await putRecipe(session, recipe);
      await log(served(recipe));
    }
    for (const step of steps) {
      const recipes = (await loadRecipes(session)).filter(({ items }) => items.length > 0);
      const pick = (list) => list[step.number % list.length];
      await ACTIONS[step.action]({
        ...step,
        session,
        log,
        recipes,
        recipe: pick(recipes) ?? CHILI,
        meal: pick(past).meal,
      });
      for (const seen of past) assert.deepEqual(await look(seen.meal), seen);
    }
  };
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 14, size: 'max' }), async (steps) => {
      await (await openStore(openSqlite())).write((session) => run(session, steps));
    }),
    { seed: 2027, numRuns: process.env.FULL_COUNTS ? 1000 : 60 },
  );
});

const fixture = (name) => new URL(`../../fixtures/${name}`, import.meta.url);

const chilis = (store) => store.read((session) => loadMeals(session, "WHERE recipeName = 'Sunday chili'"));

const restored = async (changeChili = (recipe) => recipe) => {
  const backup = JSON.parse(readFileSync(fixture('version1.json'), 'utf8'));
  backup.tables.Recipe = backup.tables.Recipe.flatMap((row) => (row.name === 'Sunday chili' ? changeChili(row) : row));
  const store = await openStore(openSqlite());
  await restoreText(store, JSON.stringify(backup));
  return store;
};

const upgraded = (context) => {
  const path = scratchPath(context);
  copyFileSync(fixture('version1.db'), path);
  return openStore(openSqlite(path));
};

for (const [source, open] of Object.entries({ database: upgraded, backup: () => restored() })) {
  test(`a meal in a version 1 ${source} keeps its recipe from then on, also when it is saved again`, async (context) => {
    const store = await open(context);
    const [meal] = await chilis(store);
    assert.deepEqual(
      [shown(meal).name, shown(meal).recipes],
      ['Sunday chili, 1 serving', [[1, 425, 'The same items']]],
    );
    await store.write((session) => removeRecipe(session, meal.recipeId));
    assert.deepEqual(shown((await chilis(store))[0]), shown(meal));
    await store.write((session) => saveDraft(session, draftToEdit(meal, newId)));
    assert.deepEqual(shown((await chilis(store))[0]), shown(meal));
  });
}

test('a version 1 meal and its repeat fold into one row of Past meals', async () => {
  const store = await restored();
  const meals = await chilis(store);
  await store.write((session) => saveDraft(session, addPastMeal(draftOf('', '2027-02-01'), meals[0], newId)));
  const [latest] = (await store.read((session) => loadPastMeals(session))).rows;
  assert.deepEqual([fullMealName(latest.meal), latest.times], ['Sunday chili, 1 serving', meals.length + 1]);
});

test('a version 1 meal is still one serving if its recipe was doubled or deleted before the upgrade', async () => {
  const [{ items }] = await chilis(await restored());
  const doubled = (recipe) => ({
    ...recipe,
    servings: 8,
    items: recipe.items.map((item) => ({ ...item, quantity: item.quantity * 2, grams: item.grams * 2 })),
  });
  for (const change of [doubled, () => []]) {
    const [meal] = await chilis(await restored(change));
    assert.deepEqual([shown(meal).name, shown(meal).totals], ['Sunday chili, 1 serving', summariseItems(items)]);
  }
});
