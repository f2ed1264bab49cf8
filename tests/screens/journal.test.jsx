import { act, screen } from '@testing-library/react-native';
import { putMeal } from '../../model/storage/meals.js';
import { writeDiary } from '../../viewmodel/common/diary.js';
import { mealOf } from '../support/diary.js';
import { entryOn, seedWorkedWeek } from '../support/workedWeek.js';
import { button, daysAgo, launchApp, openTab, settle, tap, today, typeInto } from './support/app.jsx';

// The list draws rows beyond its first screen on a timer, which would fire between a test's steps.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { default: FlatList } = jest.requireActual('react-native/Libraries/Lists/FlatList');
  const UntimedList = (props) => <FlatList {...props} initialNumToRender={20} updateCellsBatchingPeriod={1e9} />;
  return { __esModule: true, default: UntimedList };
});

const openJournal = async (seed) => {
  await launchApp(seed);
  await openTab('Journal');
};

// The week's Saturday is yesterday.
const workedWeek = (session) => seedWorkedWeek(session, daysAgo(6));

const listed = () => screen.getByTestId('journal').props.data;

test('an empty Journal says what will appear', async () => {
  await openJournal();
  expect(screen.getByText(/^Nothing logged yet\. Whatever/)).toBeOnTheScreen();
});

test('days stand newest first with their grade mix, and a heading opens its day', async () => {
  await openJournal(workedWeek);
  const [first, second] = screen.getAllByRole('button', { name: /open day$/ });
  expect(first).toHaveTextContent(/^Yesterday/);
  expect(second).toHaveTextContent(/Rest day/);
  expect(screen.getByLabelText('Grade mix: 1 Super Healthy')).toBeOnTheScreen();
  expect(screen.getByText('Breakfast, 600 kcal')).toBeOnTheScreen();
  expect(screen.getByText(/Partial\sForgot to rate/)).toBeOnTheScreen();
  await tap('Yesterday, open day');
  expect(screen.getByRole('button', { name: /^Yesterday, .*open Month/ })).toBeOnTheScreen();
});

test('earlier days come a page at a time, and a change shows without losing them', async () => {
  const glasses = Array.from({ length: 16 }, (_, at) => entryOn(daysAgo(at + 1), { ml: 100 + at }));
  await openJournal((session) => session.put('WaterEntry', glasses));
  expect(listed()).toHaveLength(14);
  await tap('Show earlier days');
  await tap('Show earlier days');
  expect(listed()).toHaveLength(32);
  expect(screen.queryByText('Show earlier days')).toBeNull();
  await act(() => writeDiary((session) => session.put('StepsEntry', [{ date: today(), steps: 12 }])));
  await settle();
  expect(screen.getByText('12 steps')).toBeOnTheScreen();
  expect(listed()).toHaveLength(34);
});

test('mood and energy: Journal narrows to either track', async () => {
  await openJournal(workedWeek);
  await tap('Energy');
  expect(screen.getAllByText(/Energy: /)).toHaveLength(3);
  expect(screen.getByText('Energy 1.0 · 1 entry')).toBeOnTheScreen();
  expect(screen.queryByText(/^Mood: Good|kcal/)).toBeNull();
  await tap('Mood');
  expect(screen.getByText('Mood 3.0 · range 2 to 4 · 2 entries')).toBeOnTheScreen();
  expect(screen.queryByText(/^Energy: /)).toBeNull();
});

test('mood and energy: notes are searched whatever their case and accents', async () => {
  await openJournal(workedWeek);
  await typeInto('Search notes', 'Cafe');
  expect(screen.getAllByText(/Breakfast at the CAFÉ|To the cafe and back/)).toHaveLength(2);
  expect(listed()).toHaveLength(4);
  await tap('Energy');
  expect(screen.getByText(/^No energy entry has a note with these words/)).toBeOnTheScreen();
  await tap('Clear search');
  expect(screen.getByText(/Long meeting/)).toBeOnTheScreen();
});

test('a long note is shortened here, and whole in Day view', async () => {
  const note = `${'A long day. '.repeat(100)}The end.`;
  await openJournal((session) => session.put('MoodEntry', [entryOn(today(), { mood: 3, note })]));
  expect(screen.getByText(/A long day.*…$/s).props.children.length).toBeLessThan(200);
  await tap('Today, open day');
  expect(screen.getByText(/The end\.$/)).toBeOnTheScreen();
});

test('after saving a meal, Back returns to the Journal with the pages that it had', async () => {
  await openJournal(async (session) => {
    await putMeal(session, mealOf('apple', daysAgo(1)));
    await session.put(
      'WaterEntry',
      Array.from({ length: 16 }, (_, at) => entryOn(daysAgo(at + 2), { ml: 100 })),
    );
  });
  await tap('Show earlier days');
  await tap(/Breakfast, \d+ kcal/);
  await tap('Lunch');
  await tap('Save meal');
  await tap('Back');
  expect(button(/Lunch, \d+ kcal/)).toBeOnTheScreen();
  expect(listed()).toHaveLength(28);
});
