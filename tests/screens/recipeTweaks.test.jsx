import { screen } from '@testing-library/react-native';
import { putMeal } from '../../model/storage/meals.js';
import { putRecipe } from '../../model/storage/recipes.js';
import { mealOf } from '../support/diary.js';
import { CHILI, recipeOf, served } from '../support/recipes.js';
import {
  button,
  daysAgo,
  describeMeal,
  hold,
  launchApp,
  logMeal,
  restartApp,
  storedRows,
  tap,
  today,
  typeInto,
} from './support/app.jsx';

const RISOTTO = recipeOf('Risotto', '300 g risotto rice, 50 g parmesan', { servings: 4 });

const withRecipes = (...meals) =>
  launchApp(async (session) => {
    for (const recipe of [CHILI, RISOTTO]) await putRecipe(session, recipe);
    for (const meal of meals) await putMeal(session, { ...meal, status: 'saved' });
  });

const weights = (rows) => rows.filter(({ kind }) => kind === 'food').map(({ label, grams }) => `${label} ${grams}`);
const storedRecipe = async (name) => (await storedRows('Recipe')).find((recipe) => recipe.name === name);

const swapBeefForTofu = async () => {
  await tap(/^Chili, 1 serving/);
  await tap(/^Relink Beef mince/);
  await typeInto('Search foods', 'tofu');
  await tap(/^Link to Tofu,/);
};

test('a recipe is one row that opens for a swap, which follows a new amount in the text', async () => {
  await withRecipes();
  await describeMeal('chili');
  expect(screen.queryByText('Beef mince')).toBeNull();
  await swapBeefForTofu();
  const typed = '2 servings ';
  for (let length = 1; length <= typed.length; length++)
    await typeInto('Describe your meal', `${typed.slice(0, length)}chili`);
  await tap('Save meal');
  expect(weights(await storedRows('MealItem'))).toEqual(['Tofu 250', 'Tinned tomatoes 200', expect.any(String)]);
  expect(button(/^Chili, 2 servings, Tofu for beef mince/)).toBeOnTheScreen();
});

test('kcal typed for a tweaked recipe keep the tweak, and read as one more change', async () => {
  await withRecipes();
  await describeMeal('chili');
  await swapBeefForTofu();
  await typeInto('Describe your meal', 'chili 600 kcal');
  await tap('Save meal');
  expect(button(/^Chili, 1 serving, Tofu for beef mince and own values, 600 kcal/)).toBeOnTheScreen();
});

test('a replacement and an added ingredient scale with the recipe, and a side does not', async () => {
  await withRecipes();
  await describeMeal('chili without beef, 83 g turkey mince, 30 g bread');
  await tap(/^Chili, 1 serving/);
  await tap('Add an ingredient');
  await typeInto('Ingredients to add', '40 g sweetcorn');
  await tap('Add');
  await tap('Amount of Chili: 1 serving');
  await typeInto('Servings eaten', '500');
  await tap('Done');
  expect(screen.getByText('Correct the marked value first.')).toBeOnTheScreen();
  await typeInto('Servings eaten', '2');
  expect(screen.getByLabelText('Grams eaten')).toHaveDisplayValue('600');
  await tap('Done');
  await tap('Save meal');
  expect(weights(await storedRows('MealItem'))).toEqual(
    expect.arrayContaining(['Turkey mince 166', 'Sweetcorn 80', 'Bread 30']),
  );
});

test('a variant holds the ticked changes and no sides, and Undo takes it back', async () => {
  await withRecipes();
  await describeMeal('chili without onion and a beer');
  await swapBeefForTofu();
  await tap('Save tweak');
  expect(screen.getByRole('checkbox', { name: /^Added: Beer/ })).not.toBeChecked();
  await tap(/^Removed: Onion/, 'checkbox');
  await tap('Save as a variant');
  const variant = await storedRecipe('Chili, with tofu');
  expect(weights(variant.items)).toEqual(['Tofu 500', ...weights(CHILI.items).slice(1)]);
  expect(variant).toMatchObject({ variantOfId: CHILI.id, servings: 4, cookedGrams: 1200 });
  expect(button(/^Chili, with tofu, 1 serving, Without onion/)).toBeOnTheScreen();
  await tap('Undo');
  expect(await storedRows('Recipe')).toHaveLength(2);
  expect(button(/^Chili, 1 serving, Tofu for beef mince and without onion/)).toBeOnTheScreen();
});

test('an estimated cooked weight is marked, and a fraction asks of what', async () => {
  await withRecipes();
  await describeMeal('300 g risotto, a quarter of the chili');
  expect(button('Amount of Risotto: about 300 g')).toBeOnTheScreen();
  expect(button('Save tweak of Risotto')).toBeOnTheScreen();
  await tap('¼ of a serving');
  expect(button('Amount of Chili: 0.25 serving')).toBeOnTheScreen();
  expect(screen.queryByText('¼ of the pot')).toBeNull();
});

test('Log again names the amount, on its chips and in its notice', async () => {
  await withRecipes(served(CHILI, daysAgo(1)), mealOf('100 g rice', daysAgo(1)), mealOf('200 g rice', daysAgo(2)));
  await logMeal('450 g chili');
  await restartApp();
  for (const name of ['Chili, 1 serving', 'Rice, 100 g', 'Rice, 200 g'])
    expect(button(`Log again: ${name}`)).toBeOnTheScreen();
  await tap('Log again: Chili, 450 g');
  expect(screen.getByText('Chili, 450 g logged for today')).toBeOnTheScreen();
});

test('after a rename and a new yield, Past meals, Day and the logger show the meal as it was', async () => {
  await withRecipes(served(CHILI, today()));
  await tap('Recipes');
  await tap('Open Chili');
  await tap('Edit or rename');
  await typeInto('Recipe name', 'Party pot');
  await typeInto('Servings it makes', '8');
  await tap('Save recipe');
  await restartApp();
  await tap('Past meals');
  expect(button(/^Use Chili, 1 serving/)).toBeOnTheScreen();
  await tap('Back');
  await tap(/open Day view/);
  expect(button(/^Chili, 1 serving, \d+ kcal/)).toBeOnTheScreen();
  await tap(/Breakfast, \d+ kcal/);
  expect(button(/^Chili, 1 serving, \d+ kcal/)).toBeOnTheScreen();
  await tap('Amount of Chili: 1 serving');
  expect(screen.getByLabelText('Grams eaten')).toHaveDisplayValue('300');
});

test('a deleted recipe can be saved again from a meal that held it', async () => {
  await launchApp((session) => putMeal(session, { ...served(CHILI, daysAgo(1)), status: 'saved' }));
  await hold('Log again: Chili, 1 serving');
  await tap('Save tweak');
  await tap('Save as a recipe');
  const recipe = await storedRecipe('Chili');
  expect([weights(recipe.items), recipe.servings, recipe.variantOfId]).toEqual([weights(CHILI.items), 4, null]);
});

test('Recipes is one tap from the logger, searches ingredients, and adds to the open meal', async () => {
  await withRecipes();
  await describeMeal('apple');
  expect(button('Save as a recipe')).toBeOnTheScreen();
  await tap('Recipes');
  await typeInto('Search recipes', 'PARMESAN');
  expect(screen.queryByRole('button', { name: /^Use recipe Chili/ })).toBeNull();
  await tap(/^Use recipe Risotto/);
  await tap('Save meal');
  expect((await storedRows('MealItem')).map(({ label }) => label)).toEqual([
    'Apple',
    'Risotto',
    'Risotto rice',
    'Parmesan',
  ]);
  expect((await storedRecipe('Risotto')).lastUsed).not.toBeNull();
});

test('a reused meal offers Save tweak, and then is that recipe', async () => {
  await withRecipes(mealOf('2 eggs and toast', daysAgo(1)));
  await hold('Log again: Eggs, toast');
  await tap('Save tweak');
  await typeInto('Name', 'The usual');
  await tap('Save as a recipe');
  expect((await storedRecipe('The usual')).items).toHaveLength(2);
  expect(button('Amount of The usual: 1 serving')).toBeOnTheScreen();
});
