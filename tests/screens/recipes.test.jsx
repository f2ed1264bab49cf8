import { fireEvent, screen } from '@testing-library/react-native';
import { blankRecipe, settledItems } from '../../model/recipes/recipe.js';
import { putMeal } from '../../model/storage/meals.js';
import { putRecipe } from '../../model/storage/recipes.js';
import { draftOf, mealOf, newId } from '../support/diary.js';
import {
  daysAgo,
  describeMeal,
  hold,
  launchApp,
  restartApp,
  storedRows,
  tap,
  today,
  typeInto,
} from './support/app.jsx';

const withYesterdaysBreakfast = () =>
  launchApp((session) => putMeal(session, mealOf('2 eggs and toast', daysAgo(1), { id: 'original' })));

const withPorridge = () =>
  launchApp((session) =>
    putRecipe(session, {
      ...blankRecipe('porridge', new Date()),
      name: 'Morning porridge',
      items: settledItems(draftOf('40 g oats, 10 g honey').items, newId),
    }),
  );

const recipeOutline = async () =>
  (await storedRows('Recipe')).map(({ name, items }) => `${name}: ${items.map((item) => item.label)}`);

test('acceptance 7: a past meal is reused with half an amount, and the original stays', async () => {
  await withYesterdaysBreakfast();
  const original = await storedRows('MealItem');
  await tap(/^Meals, /);
  await tap('Past meals');
  await typeInto('Search past meals', 'EGG');
  await tap(/^Use Eggs, toast/);
  await tap(/^Eggs, /);
  await tap('Halve');
  await tap('Done');
  await tap('Save meal');
  expect(await storedRows('Meal')).toMatchObject([{ date: daysAgo(1) }, { date: today(), slot: 'breakfast' }]);
  const items = await storedRows('MealItem');
  expect(items.slice(0, 2)).toEqual(original);
  expect(items[2]).toMatchObject({ label: 'Eggs', quantity: 1, grams: 50 });
});

test('yesterday’s breakfast is repeated with one tap from Home, with Undo; holding opens it first', async () => {
  await withYesterdaysBreakfast();
  await tap('Log again: Eggs, toast');
  expect(screen.getByText('Breakfast logged for today')).toBeOnTheScreen();
  expect((await storedRows('Meal')).map((meal) => meal.date)).toEqual([daysAgo(1), today()]);
  await tap('Undo');
  await hold('Log again: Eggs, toast');
  expect(screen.getByRole('heading', { name: 'Log a meal' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Eggs, Boiled egg/ })).toBeOnTheScreen();
  expect(await storedRows('Meal')).toHaveLength(1);
});

test('a double tap on Log again logs one meal, also when the second tap lands on another', async () => {
  await launchApp(async (session) => {
    for (const text of ['apple', 'pear']) await putMeal(session, mealOf(text, daysAgo(1)));
  });
  for (const chip of screen.getAllByRole('button', { name: /^Log again: / })) fireEvent.press(chip);
  expect(await storedRows('Meal')).toHaveLength(3);
});

test('Log again adds water at once, and opens an activity prefilled', async () => {
  const yesterday = { date: daysAgo(1), createdAt: new Date().toISOString() };
  await launchApp(async (session) => {
    await session.put('WaterEntry', [{ ...yesterday, id: 'water', ml: 330 }]);
    await session.put('ActivityEntry', [
      { ...yesterday, id: 'ride', type: 'Cycling', intensity: 'vigorous', minutes: 35 },
    ]);
  });
  await tap('Log again: 330 ml of water');
  expect((await storedRows('WaterEntry')).at(-1)).toMatchObject({ date: today(), ml: 330 });
  await tap('Log again: Cycling 35 min');
  expect(screen.getByLabelText('Duration (minutes)')).toHaveDisplayValue('35');
  await tap('Save activity');
  expect((await storedRows('ActivityEntry')).at(-1)).toMatchObject({
    date: today(),
    type: 'Cycling',
    intensity: 'vigorous',
  });
});

test('Log again on an older entry logs to today and says so', async () => {
  await withYesterdaysBreakfast();
  await tap('Previous day');
  await tap(/open Day view/);
  await tap('Log again, Breakfast');
  expect(screen.getByText('Breakfast logged for today')).toBeOnTheScreen();
  expect((await storedRows('Meal')).at(-1).date).toBe(today());
});

test('recipe tweak: a changed recipe shows its difference and is saved as a variant', async () => {
  await withPorridge();
  await describeMeal('morning porridge without honey, 15 g walnuts');
  await tap('Save tweak');
  expect(screen.getByLabelText('Added: Walnuts, 15 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Removed: Honey, 10 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning porridge, with walnuts');
  await typeInto('Name', 'MORNING porridge');
  await tap('Save as a variant');
  expect(screen.getByText('Another recipe has this name.')).toBeOnTheScreen();
  await typeInto('Name', 'Nutty porridge');
  await tap('Save as a variant');
  expect(await recipeOutline()).toEqual(['Morning porridge: Oats,Honey', 'Nutty porridge: Oats,Walnuts']);
  await tap('Past meals');
  expect(
    screen.getByRole('button', { name: /^Use variant Nutty porridge, With walnuts and without honey/ }),
  ).toBeOnTheScreen();
});

test('recipe tweak: Save never asks, and updating or deleting the recipe leaves past meals alone', async () => {
  await withPorridge();
  await describeMeal('morning porridge, banana');
  await tap('Save meal');
  expect(await recipeOutline()).toEqual(['Morning porridge: Oats,Honey']);
  const logged = await storedRows('MealItem');
  await describeMeal('morning porridge without honey');
  await tap('Save tweak');
  await tap('Update Morning porridge');
  expect(await recipeOutline()).toEqual(['Morning porridge: Oats']);
  await tap('Discard');
  await tap('Past meals');
  await tap('Open Morning porridge');
  await tap('Duplicate');
  await tap('Delete recipe');
  expect(await recipeOutline()).toEqual(['Morning porridge 2: Oats']);
  await tap('Undo');
  expect(await recipeOutline()).toHaveLength(2);
  expect(await storedRows('MealItem')).toEqual(logged);
});

test('a new recipe takes raw weights and logs nothing, while the meal below it waits', async () => {
  await launchApp();
  await describeMeal('apple');
  await tap('Past meals');
  await tap('New recipe');
  await typeInto('Describe the ingredients', '300 g rice');
  await tap('Save recipe');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  await typeInto('Recipe name', 'Rice pot');
  await typeInto('Servings it makes', '4');
  await typeInto('Cooked weight g', '750');
  await tap('Save recipe');
  const [{ items }] = await storedRows('Recipe');
  expect(items[0].food.kcal100).toBeGreaterThan(330);
  await tap(/^Use recipe Rice pot/);
  await tap('Amount of Rice pot: 1 serving');
  await typeInto('Grams eaten', '250');
  await tap('Done');
  await tap('Save meal');
  expect(await storedRows('Meal')).toHaveLength(1);
  expect(await storedRows('MealItem')).toMatchObject([
    { label: 'Apple' },
    { label: 'Rice pot' },
    { label: 'Rice', grams: 100 },
  ]);
});

test('a half-written recipe survives a restart', async () => {
  await withPorridge();
  await tap('Past meals');
  await tap('Open Morning porridge');
  await tap('Edit or rename');
  await typeInto('Recipe name', 'Winter porridge');
  await restartApp();
  await tap(/Resume: Winter porridge/);
  await tap('Save recipe');
  expect(await recipeOutline()).toEqual(['Winter porridge: Oats,Honey']);
  expect(await storedRows('Meal')).toEqual([]);
});
