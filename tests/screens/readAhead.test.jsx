import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { monthOf } from '../../model/diary/calendar.js';
import { eraseDiary } from '../../model/storage/backup.js';
import { replaceDiary, writeDiary } from '../../viewmodel/common/diary.js';
import { monthQuery } from '../../viewmodel/month/month.js';
import { keptResult } from '../../viewmodel/common/queries.js';
import { entryOn } from '../support/workedWeek.js';
import { daysAgo, launchApp, press, settle, tap, today, typeInto } from './support/app.jsx';
import { disk } from './support/nativeSqlite.js';

const addWater = (date, ml) => (session) => session.put('WaterEntry', [entryOn(date, { ml })]);

// The month is the last thing that Home reads ahead.
const launchAndReadAhead = async (seed) => {
  await launchApp(seed);
  await waitFor(() => expect(keptResult(monthQuery(monthOf(today())))).toBeDefined());
};

/** Leaves no time for a read, so what the screen shows next is its first drawing. */
const pressAtOnce = (name) => press(screen.getByRole('button', { name }));

const button = (name) => screen.queryByRole('button', { name });

test('the day before is there in the first drawing', async () => {
  await launchAndReadAhead(addWater(daysAgo(1), 330));
  pressAtOnce('Previous day');
  expect(button('Water, 330 ml')).toBeOnTheScreen();
  await settle();
});

test.each([
  ['Meals', 'Save meal'],
  ['Water', /^Add a glass/],
  ['Activity', 'Save activity'],
  ['Sleep', 'Save sleep'],
  ['Steps', 'Save steps'],
])('the logger behind %s is whole in its first drawing', async (tile, control) => {
  await launchAndReadAhead();
  pressAtOnce(new RegExp(`^${tile}, `));
  expect(button(control)).toBeOnTheScreen();
  await settle();
});

test('a day that was read ahead never shows what it held before a change', async () => {
  await launchAndReadAhead(addWater(daysAgo(1), 330));
  await act(() => writeDiary(addWater(daysAgo(1), 100)));
  pressAtOnce('Previous day');
  expect(button('Water, 330 ml')).toBeNull();
  await settle();
  expect(button('Water, 430 ml')).toBeOnTheScreen();
});

test('nothing that was read ahead outlasts an erase', async () => {
  await launchAndReadAhead(addWater(daysAgo(1), 330));
  await act(() => replaceDiary(eraseDiary));
  pressAtOnce('Previous day');
  expect(button('Water, 330 ml')).toBeNull();
  await settle();
  expect(button('Water, nothing logged')).toBeOnTheScreen();
});

test('a logger that is opened again before its draft is stored still resumes it', async () => {
  await launchAndReadAhead();
  await tap(/^Sleep, /);
  fireEvent.changeText(screen.getByLabelText('Hours'), '7');
  pressAtOnce('Back');
  pressAtOnce(/^Sleep, /);
  await settle();
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('7');
});

test('after Save, Home comes back with the entry already counted', async () => {
  await launchAndReadAhead();
  await tap(/^Steps, /);
  await typeInto('Number of steps', '4321');
  pressAtOnce('Save steps');
  expect(await screen.findByRole('button', { name: /^Steps, / }, { interval: 1 })).toHaveAccessibleName(/4,321/);
});

test('a failed read says why, and Retry shows the day', async () => {
  await launchAndReadAhead(addWater(daysAgo(2), 330));
  disk.failure = (sql) => sql.includes('WaterEntry') && new Error('The disk is busy.');
  await tap('Previous day');
  await tap('Previous day');
  expect(screen.getByText('The diary could not be read. The disk is busy.')).toBeOnTheScreen();
  disk.failure = null;
  await tap('Retry');
  expect(button('Water, 330 ml')).toBeOnTheScreen();
});
