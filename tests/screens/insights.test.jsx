import { screen, within } from '@testing-library/react-native';
import { firstOfWeek, shiftDate } from '../../model/basics/dates.js';
import { formatDate } from '../../model/basics/format.js';
import { changeSettings } from '../../model/storage/settings.js';
import { WORKED_MONDAY_SPOKEN, WORKED_WEEK_SPOKEN, seedWorkedWeek } from '../support/workedWeek.js';
import { launchApp, openTab, press, tabBarAtRest, tap, today } from './support/app.jsx';

const lastMonday = () => shiftDate(firstOfWeek(today(), 1), -7);

const openWorkedWeek = async (settings = {}) => {
  await launchApp(async (session) => {
    await seedWorkedWeek(session, lastMonday());
    await changeSettings(session, settings);
  });
  await openTab('Insights');
  await tap('Week', 'tab');
  await tap('Previous week');
};

const openWorkedMonday = async (settings) => {
  await openWorkedWeek(settings);
  await tap('Day', 'tab');
  for (let date = shiftDate(today(), -7); date > lastMonday(); date = shiftDate(date, -1)) await tap('Previous day');
};

const unheard = (labels) => labels.filter((label) => !screen.queryByLabelText(label));

test('without data the charts are blank and say why, and there is no next day or week', async () => {
  await launchApp();
  await openTab('Insights');
  expect(screen.getByText(/^Nothing was logged on this day/)).toBeOnTheScreen();
  expect(unheard(['Calories in: not recorded', 'Protein: not recorded', 'Grade mix: no foods logged'])).toEqual([]);
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  await tap('Week', 'tab');
  expect(screen.getByText(/^Nothing was logged in this week/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories in by day: not recorded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('without a weight, calories out points to Settings', async () => {
  await launchApp();
  await openTab('Insights');
  expect(screen.getByLabelText('Calories out: not recorded')).toBeOnTheScreen();
  press(screen.getByRole('button', { name: /^Add your weight in Settings/ }));
  await tabBarAtRest();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the worked week matches every figure, and marks the days with Partial meals', async () => {
  await openWorkedWeek();
  expect(unheard(WORKED_WEEK_SPOKEN)).toEqual([]);
  const calories = within(screen.getByLabelText(/^Calories in by day/));
  expect(calories.getAllByText(/\*$/)).toEqual([calories.getByText('Mon*'), calories.getByText('Thu*')]);
  expect(screen.getByText('≈ 1.33 g')).toBeOnTheScreen();
  await tap('Back to this week');
  expect(screen.getByText('This week')).toBeOnTheScreen();
});

test("the worked week's Monday matches every figure", async () => {
  await openWorkedMonday();
  expect(unheard(WORKED_MONDAY_SPOKEN)).toEqual([]);
  expect(screen.getByText('Moderate includes 20 min without an intensity.')).toBeOnTheScreen();
});

test('figures follow the water and salt units', async () => {
  await openWorkedMonday({ waterUnit: 'oz', saltUnit: 'sodium' });
  expect(unheard(['Water: 32.2 fl oz', 'Daily reference: about 1,200 mg against 2,400 mg'])).toEqual([]);
  await tap('Week', 'tab');
  expect(screen.getByLabelText(/^Sodium: about 533 mg, /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Water by day: Monday 32.2 fl oz; Wednesday 35.5 fl oz')).toBeOnTheScreen();
});

test('a week starts on the day that Settings names', async () => {
  await openWorkedWeek({ weekStart: 6 });
  expect(screen.getByText(/^Sat .* to Fri /)).toBeOnTheScreen();
});

test('Month opens on the date in view', async () => {
  await openWorkedMonday();
  await tap('Month');
  expect(await screen.findByText(formatDate(lastMonday(), 'MMMM yyyy'))).toBeOnTheScreen();
});

test('mood and energy: a day has two tracks across its parts, and a point opens its own entries', async () => {
  await openWorkedMonday();
  expect(screen.getAllByRole('button', { name: /^(Mood|Energy), / })).toHaveLength(3);
  expect(screen.getByLabelText('Mood, Afternoon: not recorded')).toBeOnTheScreen();
  await tap('Energy, Afternoon: 1.0, 1 entry');
  expect(screen.getByLabelText('Energy entries, Afternoon')).toHaveTextContent(/Drained, 1 of 5.*Long meeting/s);
  await tap('Energy, Afternoon: 1.0, 1 entry');
  expect(screen.queryByText(/Long meeting/)).toBeNull();
});

test("mood and energy: a week's point lists its entries and notes, which open for editing", async () => {
  await openWorkedWeek();
  expect(screen.getByLabelText(/^Mood, Tuesday .*: not recorded$/)).toBeOnTheScreen();
  await tap(/^Mood, Monday .*: 3.0, range 2 to 4, 2 entries$/);
  const entries = screen.getByLabelText(/^Mood entries, Monday/);
  expect(entries).toHaveTextContent(/Good, 4 of 5.*Breakfast at the CAFÉ.*Low, 2 of 5/s);
  expect(entries).not.toHaveTextContent(/Long meeting/);
  await tap(/Good, 4 of 5/);
  expect(await screen.findByDisplayValue('Breakfast at the CAFÉ')).toBeOnTheScreen();
});
