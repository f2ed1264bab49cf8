import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { putMeal } from '../../model/storage/meals.js';
import { mealOf } from '../support/diary.js';
import { button, describeMeal, launchApp, restartApp, storedRows, tap, today, typeInto } from './support/app.jsx';

const openQuickAdd = async () => {
  await launchApp();
  await tap(/^Meals, /);
  await tap('Quick add', 'tab');
};

const field = (label) => screen.getByLabelText(label);

test('a number field offers the signs that its keypad lacks, and keeps the result', async () => {
  TextInput.prototype.setSelection = jest.fn();
  await launchApp();
  await tap(/^Steps, /);
  expect(screen.queryByLabelText('Plus')).toBeNull();
  await fireEvent(field('Number of steps'), 'focus');
  await typeInto('Number of steps', '4000');
  await tap('Times');
  await tap('Plus');
  expect(field('Number of steps')).toHaveDisplayValue('4000+');
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(5, 5);
  await typeInto('Number of steps', '4000+250');
  expect(screen.getByText('= 4250')).toBeOnTheScreen();
  await fireEvent(field('Number of steps'), 'blur');
  expect(field('Number of steps')).toHaveDisplayValue('4250');
  expect(screen.queryByLabelText('Plus')).toBeNull();
  await tap(/^Save/);
  expect(await storedRows('StepsEntry')).toMatchObject([{ steps: 4250 }]);
});

test('a label is given in kJ while the app shows kcal', async () => {
  await openQuickAdd();
  await typeInto('kcal', '1046');
  await typeInto('kJ', '523 x 2');
  expect(field('kcal')).toHaveDisplayValue('');
  expect(field('kcal')).toHaveProp('placeholder', '= 250');
  await tap('Save meal');
  expect(await storedRows('MealItem')).toMatchObject([{ kcal: 250 }]);
});

test('energy that was worked out stays marked, from the form to Home', async () => {
  await openQuickAdd();
  await typeInto('Protein g', '20');
  await typeInto('Carbs g', '30');
  await typeInto('Fat g', '10');
  expect(field('kcal')).toHaveProp('placeholder', '≈ 290');
  await tap('Add to meal');
  expect(screen.getByTestId('meal-total')).toHaveTextContent('≈ 290 kcal');
  await tap('Save meal');
  await tap(/^Quick add, .*≈ 290 kcal/);
  await typeInto('Fat g', '20');
  expect(field('kcal')).toHaveProp('placeholder', '≈ 380');
  await tap('Save');
  await restartApp();
  expect(button(/^Meals, ≈ 380/)).toBeOnTheScreen();
});

test('a doubt about a saved item is answered in its editor', async () => {
  const meal = mealOf('200 g chicken breast', today());
  const items = [{ ...meal.items[0], linkUnsure: true, amountUnsure: true }];
  await launchApp((session) => putMeal(session, { ...meal, items }));
  await tap(/1 entry/);
  await tap(/^Chicken breast, /);
  expect(screen.queryByRole('button', { name: 'ml' })).toBeNull();
  await tap(/^Yes/);
  await tap(/^Keep the amount/);
  await tap('Save');
  expect(await storedRows('MealItem')).toMatchObject([{ grams: 200, linkUnsure: false, amountUnsure: false }]);
});

test('a meal with wine shows the grade of its food', async () => {
  await launchApp();
  await describeMeal('salad and a glass of wine');
  expect(screen.getByText('Food: Super Healthy; wine not rated')).toBeOnTheScreen();
  await tap('Save meal');
  expect(screen.getByText(/Food: Super Healthy; wine not rated/)).toBeOnTheScreen();
});

test('Why says so when all items have one letter', async () => {
  await launchApp();
  await describeMeal('apple, broccoli, lentils');
  await tap(/^Meal grade/);
  expect(screen.getByText('Every item that counts is graded A.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Moved it/)).toBeNull();
});

test('an item of a saved meal is moved from its editor', async () => {
  await launchApp((session) => putMeal(session, mealOf('toast, apple', today(), { slot: 'lunch' })));
  await tap(/1 entry/);
  await tap(/^Apple, /);
  await tap('Move');
  await tap(/^Snack/);
  expect(screen.getByText('Apple moved')).toBeOnTheScreen();
  const slots = Object.fromEntries((await storedRows('Meal')).map(({ id, slot }) => [id, slot]));
  const placed = (await storedRows('MealItem')).map(({ label, mealId }) => [label, slots[mealId]]);
  expect(Object.fromEntries(placed)).toEqual({ Toast: 'lunch', Apple: 'snack' });
});
