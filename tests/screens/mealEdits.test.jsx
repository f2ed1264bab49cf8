import { screen } from '@testing-library/react-native';
import { putMeal } from '../../model/storage/meals.js';
import { mealOf } from '../support/diary.js';
import { madeUpItem } from '../support/items.js';
import { button, describeMeal, launchApp, openTab, storedRows, tap, today, typeInto } from './support/app.jsx';

const start = async (text) => {
  await launchApp();
  await describeMeal(text);
};

const reparse = async (text) => {
  await typeInto('Describe your meal', text);
  await tap('Parse');
};

const splitInto = async (item, parts) => {
  await tap(item);
  await tap('Split');
  await typeInto('Type the parts', parts);
  await tap('Split into these');
  await tap('Done');
};

const fill = async (fields) => {
  for (const [label, text] of Object.entries(fields)) await typeInto(label, text);
};

const openQuickAdd = async (seed) => {
  await launchApp(seed);
  await tap(/^Meals, /);
  await tap('Quick add', 'tab');
};

const expectTotal = (kcal) => expect(screen.getByTestId('meal-total')).toHaveTextContent(`${kcal} kcal`);

const seedBar = async (session) => {
  const updatedAt = new Date().toISOString();
  await session.put('OwnFood', [
    { id: 'own:bar', nameEn: 'Zorbo bar', category: 'general', kcal100: 400, portions: [], updatedAt },
  ]);
  await session.put('FoodLink', [{ words: 'snack', foodId: 'own:bar', foodName: 'Zorbo bar', updatedAt }]);
};

test('the parts of a split item follow its count in the text, and back again', async () => {
  await start('sandwich');
  await splitInto(/^Sandwich, /, '2 slices of bread and 1 slice of cheese');
  for (const [text, bread, cheese] of [
    ['2 sandwiches', 4, 2],
    ['sandwich', 2, 1],
  ]) {
    await reparse(text);
    expect(button(new RegExp(`^Bread, .*, ${bread} slices`))).toBeOnTheScreen();
    expect(button(new RegExp(`^Cheese, .*, ${cheese} slice`))).toBeOnTheScreen();
  }
});

test.each(['bread and cheese', '2 slices of bread and 1 slice of cheese', 'bread and zorbo'])(
  '%s share a quick add’s 500 kcal',
  async (parts) => {
    await openQuickAdd();
    await typeInto('kcal', '500');
    await tap('Add to meal');
    await splitInto(/^Quick add, /, parts);
    expectTotal(500);
  },
);

test.each([
  ['Replace it', [['Zorbo Bar', 300]]],
  [
    'Keep both, this one as Zorbo Bar 2',
    [
      ['Zorbo bar', 400],
      ['Zorbo Bar 2', 300],
    ],
  ],
])('keeping a second food of one name offers: %s', async (answer, foods) => {
  await openQuickAdd(seedBar);
  await fill({ Name: 'Zorbo Bar', kcal: '300' });
  await tap('More');
  await tap('Per 100 g');
  await tap(/Keep in My foods/, 'checkbox');
  await tap('Save meal');
  await tap(answer);
  expect((await storedRows('OwnFood')).map(({ nameEn, kcal100 }) => [nameEn, kcal100])).toEqual(foods);
  expect(await storedRows('Meal')).toMatchObject([{ status: 'saved' }]);
});

test('a field that is out of sight neither blocks Save nor counts', async () => {
  await openQuickAdd();
  await typeInto('kcal', '120');
  await tap('More');
  await typeInto('Amount eaten g', '250 g');
  await tap('Per portion');
  await tap('Save meal');
  expect(await storedRows('MealItem')).toMatchObject([{ kcal: 120, grams: null }]);
});

test('values that the weight cannot hold get a message that names the cause', async () => {
  await start('100 g rice');
  await tap(/^Rice, /);
  await fill({ kcal: '9000', 'Protein g': '90', 'Fat g': '90' });
  expect(screen.getByText('This is more than 100 g can hold.')).toBeOnTheScreen();
  expect(screen.getByText('Protein, carbs and fat add up to more than 100 g.')).toBeOnTheScreen();
  await tap('Done');
  expect(screen.getByText('Correct the marked value first.')).toBeOnTheScreen();
});

test('a change of unit stops at 20 kg', async () => {
  const rice = madeUpItem('Rice', 15, {
    portions: [
      { unit: 'tbsp', grams: 15 },
      { unit: 'cup', grams: 190 },
    ],
  });
  const items = [{ ...rice, quantity: 200, unit: 'tbsp', grams: 3000 }];
  await launchApp((session) => putMeal(session, mealOf('', today(), { items })));
  await tap(/open Day view/);
  await tap(/^Rice, /);
  await tap(/^cup/);
  expect(screen.getByText('That would be 38 kg, and an item can weigh at most 20 kg.')).toBeOnTheScreen();
  expect(button(/^tbsp/)).toBeSelected();
});

test('a combined item cannot lose its name', async () => {
  await start('apple, banana');
  await tap(/^Apple, /);
  await tap('Combine');
  await tap(/Banana/, 'checkbox');
  await tap('Combine these');
  await tap(/^Apple, banana, 2 parts/);
  await typeInto('Name', '  ');
  await tap('Done');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  await tap('Back');
  expect(button(/^Apple, banana, 2 parts/)).toBeOnTheScreen();
});

test('kcal that contradict the macronutrients get a question, in Quick add and in the editor', async () => {
  await openQuickAdd();
  await fill({ kcal: '0', 'Protein g': '50' });
  await tap('Add to meal');
  expect(screen.getByText(/come to about 200 kcal/)).toBeOnTheScreen();
  await tap('Go back');
  await typeInto('kcal', '210');
  await tap('Add to meal');
  await tap(/^Quick add, /);
  await typeInto('kcal', '5');
  await tap('Done');
  await tap('Keep 5 kcal');
  expectTotal(5);
});

test('relinking 2 eggs to an omelette keeps the weight eaten, which then follows the text', async () => {
  await start('2 eggs');
  const weightShown = () => Number(/ · (\d+) g/.exec(button(/^Eggs, /).props.accessibilityLabel)[1]);
  const eaten = weightShown();
  await tap('Relink Eggs');
  await typeInto('Search foods', 'omelette');
  await tap(/^Link to Omelette, /);
  expect(weightShown()).toBe(eaten);
  await reparse('4 eggs');
  expect(weightShown()).toBe(2 * eaten);
});

test('deleting an own food takes its remembered links along, with Undo', async () => {
  await launchApp(seedBar);
  await openTab('Settings');
  await tap('My foods');
  await tap(/Zorbo bar/);
  await tap('Delete food');
  expect(await storedRows('FoodLink')).toEqual([]);
  await tap('Undo');
  expect(await storedRows('FoodLink')).toMatchObject([{ foodId: 'own:bar' }]);
});
