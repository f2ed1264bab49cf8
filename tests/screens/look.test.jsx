import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';
import { changeSettings } from '../../model/storage/settings.js';
import { PALETTES } from '../../styles/palettes.js';
import { entryOn } from '../support/workedWeek.js';
import {
  button,
  daysAgo,
  launchApp,
  logMeal,
  openTab,
  press,
  settle,
  storedRows,
  tap,
  typeInto,
} from './support/app.jsx';

const launchWith = (settings) => launchApp((session) => changeSettings(session, settings));

const quickAdd = async () => {
  await tap(/^Meals, /);
  await tap('Quick add', 'tab');
};

test('a chosen theme shows at once, also in the phone’s own parts', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp();
  await openTab('Settings');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: PALETTES.light.colors.text });
  await tap('Dark');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: PALETTES.dark.colors.text });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await tap('System');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('layouts follow a change of text size while the app runs', async () => {
  const window = Dimensions.get('window');
  const setTextScale = (fontScale) => act(() => Dimensions.set({ window: { ...window, fontScale } }));
  await launchApp();
  await openTab('Insights');
  setTextScale(1);
  expect(screen.getByRole('tab', { name: 'Week' })).toHaveStyle({ flexBasis: 0 });
  setTextScale(3.5);
  expect(screen.getByRole('tab', { name: 'Week' })).toHaveStyle({ flexBasis: 'auto' });
  setTextScale(window.fontScale);
});

test('a sheet slides away before it closes, unless the phone reduces motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  await launchApp();
  await tap(/Mark done/);
  act(() => screen.UNSAFE_getByType('Modal').props.onRequestClose());
  expect(button('Rest day')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Rest day' })).toBeNull());
});

test('a sheet that is sliding away takes no more taps', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  await launchApp();
  await tap(/Mark done/);
  act(() => screen.UNSAFE_getByType('Modal').props.onRequestClose());
  press(button('Rest day'));
  await waitFor(() => expect(screen.UNSAFE_queryByType('Modal')).toBeNull());
  await settle();
  expect(button(/^Day open/)).toBeOnTheScreen();
});

test('energy is typed and shown in kJ, and stored in kcal', async () => {
  await launchWith({ energyUnit: 'kJ' });
  await quickAdd();
  await typeInto('kJ', '50000');
  await tap('Add to meal');
  expect(screen.getByText('Enter 0 to 41,840 kJ.')).toBeOnTheScreen();
  await typeInto('kJ', '1046');
  await tap('Add to meal');
  expect(screen.getByTestId('meal-total')).toHaveTextContent('1,046 kJ');
  await tap(/^Quick add, /);
  expect(screen.getByLabelText('kJ')).toHaveDisplayValue('1046');
  await typeInto('kJ', '2092');
  await tap('Done');
  await tap('Save meal');
  expect(button('Meals, 2,092 kJ, 1 meal')).toBeOnTheScreen();
  expect(await storedRows('MealItem')).toMatchObject([{ kcal: 500 }]);
});

test('half-typed energy keeps its unit when the setting changes', async () => {
  await launchApp();
  await quickAdd();
  await typeInto('kcal', '200');
  await tap('Back');
  await openTab('Settings');
  await tap('kJ');
  await openTab('Home');
  await tap(/^Resume: /);
  await tap('Quick add', 'tab');
  expect(screen.getByLabelText('kcal')).toHaveDisplayValue('200');
  await tap('Add to meal');
  expect(screen.getByTestId('meal-total')).toHaveTextContent('837 kJ');
});

test('with energy hidden, the Meals tile has meals and grades', async () => {
  await launchWith({ energyUnit: 'hidden' });
  await logMeal('apple');
  expect(button('Meals, 1 meal, 1 Super Healthy')).toBeOnTheScreen();
  expect(screen.queryByText(/kcal/)).toBeNull();
});

test('Glass on Home adds at once, and Day folds the glasses into a card that opens', async () => {
  await launchApp();
  for (let glass = 0; glass < 3; glass++) await tap('Add a glass of water, 250 ml');
  await tap(/open Day view/);
  expect(screen.queryByText('Water, 250 ml')).toBeNull();
  await tap('3 entries of water, 750 ml');
  expect(screen.getAllByText('Water, 250 ml')).toHaveLength(3);
});

test('Sleep and Activity offer the last duration and usual ones', async () => {
  await launchApp((session) =>
    session.put('SleepEntry', [entryOn(daysAgo(2), { minutes: 300 }), entryOn(daysAgo(1), { minutes: 405 })]),
  );
  await tap(/^Sleep, /);
  await tap('Last: 6 h 45 m');
  await tap('Save sleep');
  expect(button('Sleep, 6 h 45 m')).toBeOnTheScreen();
  await tap(/^Activity, /);
  await tap('45 min');
  await tap('Save activity');
  await tap(/^Activity, 45 min/);
  expect(button('Last: 45 min')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '45 min' })).toBeNull();
});

test('Insights has food before mood, with fibre, sugars and saturated fat', async () => {
  await launchApp();
  await logMeal('100 g apple');
  await openTab('Insights');
  const titles = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(titles.indexOf('Fruit and vegetables')).toBeLessThan(titles.indexOf('Mood'));
  for (const name of ['Fibre', 'Sugars', 'Saturated fat'])
    expect(screen.getByLabelText(new RegExp(`^${name}: [\\d.]+ g`))).toBeOnTheScreen();
});
