import { screen } from '@testing-library/react-native';
import { clockOf } from '../../model/basics/dates.js';
import { button, launchApp, setClock, storedRows, tap, typeInto } from './support/app.jsx';

const setHour = (hour, minute = 0) => setClock(new Date(2027, 0, 6, hour, minute));

const openAtNine = async (tile) => {
  setHour(9);
  await launchApp();
  await tap(tile);
};

const storedClocks = async (table) => (await storedRows(table)).map(({ time }) => clockOf(time));

test('water is timed from when its amount is typed, however long the logger was open before', async () => {
  await openAtNine(/^Water, /);
  setHour(17);
  expect(button(/17:00, change date or time/)).toBeOnTheScreen();
  await typeInto('Custom amount (ml)', '300');
  setHour(17, 30);
  await tap('Save water');
  expect(await storedClocks('WaterEntry')).toEqual(['17:00']);
});

test('a new minute leaves no unfinished entry, and keeps the Undo of a glass', async () => {
  await openAtNine(/^Water, /);
  await tap(/^Add a glass, /);
  setHour(9, 1);
  expect(button('Undo')).toBeOnTheScreen();
  await tap('Back');
  expect(await storedRows('FormDraft')).toEqual([]);
});

test('the part of day of an untouched mood entry follows the clock', async () => {
  await openAtNine(/^Mood, /);
  setHour(19);
  await tap('Energy, low, 2 of 5');
  await tap('Save energy');
  expect(await storedRows('MoodEntry')).toMatchObject([{ partOfDay: 'evening' }]);
  expect(await storedClocks('MoodEntry')).toEqual(['19:00']);
});

test('an untouched meal follows the clock in its time and its slot, and a saved one does not', async () => {
  await openAtNine(/^Meals, /);
  setHour(18);
  await typeInto('Describe your meal', 'rice');
  await tap('Save meal');
  expect(await storedRows('Meal')).toMatchObject([{ slot: 'dinner' }]);
  expect(await storedClocks('Meal')).toEqual(['18:00']);
  await tap(/^Dinner, /);
  setHour(23);
  expect(screen.getByText('Edit meal')).toBeOnTheScreen();
  expect(button(/18:00, change date or time/)).toBeOnTheScreen();
});
