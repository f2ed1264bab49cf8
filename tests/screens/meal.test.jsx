import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { putMeal } from '../../model/storage/meals.js';
import { mealOf } from '../support/diary.js';
import {
  button,
  daysAgo,
  describeMeal,
  launchApp,
  logMeal,
  openTab,
  press,
  restartApp,
  settle,
  storedRows,
  tap,
  today,
  typeInto,
} from './support/app.jsx';
import { disk } from './support/nativeSqlite.js';

const sumOfItems = async () => (await storedRows('MealItem')).reduce((sum, item) => sum + (item.kcal ?? 0), 0);
const storedItem = async (label) => (await storedRows('MealItem')).find((item) => item.label === label);

const openDayWith = async (text, date = today()) => {
  await launchApp((session) => putMeal(session, mealOf(text, date)));
  if (date !== today()) await tap('Previous day');
  await tap(/open Day view/);
};

test('acceptance 3: offline, a parsed breakfast is there after a restart', async () => {
  NetInfo.fetch.mockResolvedValue({ isConnected: false });
  await launchApp();
  await logMeal('2 eggs, toast and coffee');
  const items = await storedRows('MealItem');
  expect(items.map(({ label, quantity }) => [label, quantity])).toEqual([
    ['Eggs', 2],
    ['Toast', 1],
    ['Coffee', 1],
  ]);
  expect(items.every((item) => item.foodId && item.kcal > 0)).toBe(true);
  expect(screen.getByRole('heading', { name: 'Day' })).toBeOnTheScreen();
  expect(button(/^Eggs, Boiled egg, 2 pieces · 100 g, \d+ kcal/)).toBeOnTheScreen();
  await restartApp();
  expect(button(`Meals, ${await sumOfItems()} kcal, 1 meal`)).toBeOnTheScreen();
});

test('acceptance 4: an item tapped in Day view is overridden and saved from its editor', async () => {
  await openDayWith('2 eggs and toast');
  const toast = await storedItem('Toast');
  await tap(/^Eggs, Boiled/);
  await typeInto('kcal', '150');
  await tap('Save');
  expect(button(/^Eggs, .*150 kcal.*overridden$/)).toBeOnTheScreen();
  expect(button(`Meals, ${150 + toast.kcal} kcal, 1 meal`)).toBeOnTheScreen();
  expect(await storedItem('Eggs')).toMatchObject({ kcal: 150, overridden: true });
});

test('acceptance 5: a sandwich splits into two parts that are edited on their own', async () => {
  await launchApp();
  await describeMeal('sandwich');
  await tap(/^Sandwich, /);
  await tap('Split');
  await typeInto('Type the parts', 'bread and cheese');
  await tap('Split into these');
  await tap(/^Cheese, /);
  await typeInto('kcal', '99');
  await tap('Done');
  await tap('Done');
  await tap('Save meal');
  const [sandwich, bread, cheese, ...others] = await storedRows('MealItem');
  expect(others).toEqual([]);
  expect([sandwich.kcal, bread.parentItemId, cheese.parentItemId, cheese.kcal]).toEqual([
    null,
    sandwich.id,
    sandwich.id,
    99,
  ]);
  expect(button(new RegExp(`^Sandwich, 2 parts, .* ${bread.kcal + 99} kcal`))).toBeOnTheScreen();
});

test('acceptance 6: a food with no sodium value shows salt with ≈ and is not rated', async () => {
  await launchApp();
  await logMeal('100 g sherbet sweets');
  expect(button(/^Sherbet sweets, .*Not rated, salt ≈ [\d.]+ g$/)).toBeOnTheScreen();
  expect(screen.getByText(/Salt\s≈\s[\d.]+\sg/)).toBeOnTheScreen();
});

test('Save takes in text that was not parsed and a quick add that was not added, once', async () => {
  await launchApp();
  await tap(/^Meals, /);
  await typeInto('Describe your meal', 'banana, laptop');
  await tap('Quick add', 'tab');
  await typeInto('kcal', '2,5');
  press(button('Save meal'));
  press(button('Save meal'));
  expect((await storedRows('MealItem')).map(({ label, foodId }) => [label, foodId != null])).toEqual([
    ['Banana', true],
    ['Laptop', false],
    ['Quick add', false],
  ]);
  expect(await storedRows('Meal')).toMatchObject([{ status: 'saved' }]);
  expect(screen.getByText(/Partial/)).toBeOnTheScreen();
});

test('a draft survives a restart, counts in no total, and is offered but never merged', async () => {
  await launchApp();
  await describeMeal('apple');
  await restartApp();
  await tap('Meals, 1 unfinished');
  expect(screen.getByLabelText('Describe your meal')).toHaveDisplayValue('');
  await tap(/Resume: /);
  expect(screen.getByLabelText('Describe your meal')).toHaveDisplayValue('apple');
  await tap('Save meal');
  expect(await storedRows('Meal')).toMatchObject([{ status: 'saved', sourceText: 'apple' }]);
});

test('a relink takes two taps, is remembered, and can be forgotten', async () => {
  await launchApp();
  await describeMeal('2 eggs');
  await tap('Relink Eggs');
  await tap(/^Link to Fried egg/);
  await tap('Save meal');
  await describeMeal('3 EGGS');
  expect(button(/^EGGS, Fried egg, 3 pieces/)).toBeOnTheScreen();
  await restartApp();
  await openTab('Settings');
  await tap(/Remembered links/);
  await tap('Remove the link for eggs');
  expect(await storedRows('FoodLink')).toEqual([]);
});

test('editing a saved meal changes nothing until Save, keeps its date, and every step has Undo', async () => {
  await openDayWith('100 g rice, apple', daysAgo(1));
  const before = await storedRows('MealItem');
  await tap(/Breakfast, \d+ kcal/);
  await tap(/^Rice, /);
  await tap('Halve');
  await tap('Double');
  await tap('Undo last edit');
  await tap('Done');
  expect(await storedRows('MealItem')).toEqual(expect.arrayContaining(before));
  await tap('Save meal');
  expect(await storedRows('Meal')).toMatchObject([{ date: daysAgo(1), status: 'saved' }]);
  expect((await storedItem('Rice')).grams).toBe(50);
  await tap(/Breakfast, \d+ kcal/);
  await tap('Delete meal');
  expect(await storedRows('MealItem')).toEqual([]);
  await tap('Undo');
  expect(await storedRows('MealItem')).toHaveLength(2);
});

test('Undo of an item removed from Day view leaves no unfinished edit behind', async () => {
  await openDayWith('apple, banana');
  await tap(/^Banana, /);
  await tap('Remove');
  expect(screen.getByText('Banana removed')).toBeOnTheScreen();
  await tap('Undo');
  expect(await storedRows('Meal')).toMatchObject([{ status: 'saved' }]);
  expect(await storedRows('MealItem')).toHaveLength(2);
});

test('a bad value gets its message, changes nothing and holds back Save', async () => {
  await openDayWith('100 g rice');
  await tap(/^Rice, /);
  await typeInto('Protein g', '10');
  await typeInto('Protein g', '101');
  expect(screen.getByText('This is more than 100 g can hold.')).toBeOnTheScreen();
  await tap('Save');
  expect(screen.getByText('Correct the marked value first.')).toBeOnTheScreen();
  expect(screen.queryByText('overridden')).toBeNull();
});

test('text past 2,000 characters gets a message and is kept', async () => {
  await launchApp();
  await tap(/^Meals, /);
  await typeInto('Describe your meal', 'egg '.repeat(500));
  expect(button('Parse')).toBeEnabled();
  await typeInto('Describe your meal', `${'egg '.repeat(500)}x`);
  expect(screen.getByText('Use at most 2,000 characters; this is 2,001.')).toBeOnTheScreen();
  await tap('Save meal');
  await restartApp();
  expect(await storedRows('Meal')).toMatchObject([{ status: 'draft' }]);
});

test('a failed save says why and keeps the meal, which then saves', async () => {
  await launchApp();
  await describeMeal('apple');
  disk.failure = (sql) => sql.startsWith('INSERT INTO MealItem') && new Error('database or disk is full');
  await tap('Save meal');
  expect(screen.getByText('The meal was not saved. database or disk is full')).toBeOnTheScreen();
  disk.failure = null;
  await tap('Save meal');
  expect(await storedRows('Meal')).toMatchObject([{ status: 'saved' }]);
});

test('Search adds a default portion and stays, and two items combine and come apart', async () => {
  await launchApp();
  await tap(/^Meals, /);
  await tap('Search', 'tab');
  await tap('Dutch');
  expect(await screen.findAllByRole('button', { name: /^Add / })).toHaveLength(15);
  await typeInto('Search foods', 'pindakaas');
  await tap(/^Add Pindakaas, Peanut butter,/);
  await typeInto('Search foods', 'manzana');
  await tap(/^Add Manzana, Apple,/);
  const total = screen.getByTestId('meal-total').props.children;
  await tap(/^Apple, /);
  await tap('Combine');
  await tap(/Peanut butter/, 'checkbox');
  await typeInto('Name of the combination', 'Snack plate');
  await tap('Combine these');
  expect(screen.getByTestId('meal-total')).toHaveTextContent(total);
  await tap(/^Snack plate, 2 parts/);
  await tap('Take apart');
  await settle();
  expect(screen.queryByText('Snack plate')).toBeNull();
  expect(screen.getByTestId('meal-total')).toHaveTextContent(total);
});

test('a label kept as an own food is parsed next time, and editing it leaves earlier meals alone', async () => {
  await launchApp();
  await tap(/^Meals, /);
  await tap('Quick add', 'tab');
  await typeInto('Name', 'Zorbo bar');
  await typeInto('kcal', '400');
  await tap('More');
  await tap('Per 100 g');
  await typeInto('Amount eaten g', '50');
  await tap(/Keep in My foods/, 'checkbox');
  await tap('Add to meal');
  await tap('Save meal');
  await openTab('Settings');
  await tap(/My foods/);
  await tap(/Zorbo bar/);
  await typeInto('kcal', '300');
  await tap('Save food');
  await openTab('Home');
  await logMeal('2 zorbo bars');
  expect((await storedRows('MealItem')).map(({ grams, kcal }) => [grams, kcal])).toEqual([
    [50, 200],
    [100, 300],
  ]);
});

test('an implausible amount asks on its row, and one tap answers it', async () => {
  await launchApp();
  await describeMeal('2000 g rice, 12 pizzas, 2 eggs');
  expect(screen.getAllByText('Is this amount right?')).toHaveLength(2);
  expect(button(/^Rice, .*unsure amount/)).toBeOnTheScreen();
  await tap('Rice: 200 g');
  await tap('Keep the amount of Pizzas');
  expect(screen.queryByText('Is this amount right?')).toBeNull();
  await tap('Save meal');
  expect((await storedRows('MealItem')).map(({ quantity, amountUnsure }) => [quantity, Boolean(amountUnsure)])).toEqual(
    [
      [200, false],
      [12, false],
      [2, false],
    ],
  );
});

test('a dish with its contents is split, and stated nutrients override', async () => {
  await launchApp();
  await describeMeal('omelette (3 eggs, bacon, cheese)\npizza 800 kcal');
  expect(button(/^Omelette, 3 parts/)).toBeOnTheScreen();
  expect(button(/^Pizza, .*800 kcal.*overridden/)).toBeOnTheScreen();
});
