import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, restartApp, settle, storedRows, tap, today, typeInto } from './support/app.jsx';
import { disk } from './support/nativeSqlite.js';

const GOOD = 'Mood, good, 4 of 5';
const LOW = 'Energy, low, 2 of 5';

const button = (name) => screen.getByRole('button', { name });

const openLogger = () => tap(/^Mood, (nothing logged|Good)$/);

const stored = () => ({
  id: 'one',
  date: today(),
  time: `${today()}T00:00:07+05:45`,
  mood: 4,
  energy: 2,
  partOfDay: 'night',
  note: null,
  createdAt: `${today()}T00:00:07Z`,
});

const openStoredEntry = async () => {
  await launchApp((session) => session.put('MoodEntry', [stored()]));
  await openLogger();
  await tap(/Mood: Good · Energy: Low/);
};

test('one rating takes 3 taps and both take 4', async () => {
  await launchApp();
  await tap('Energy, nothing logged');
  await tap(LOW);
  expect(button(LOW)).toBeSelected();
  await tap('Save energy');
  expect(button('Mood, nothing logged')).toBeOnTheScreen();
  await tap('Energy, Low');
  await tap(GOOD);
  await tap(LOW);
  await tap('Save mood and energy');
  expect(await storedRows('MoodEntry')).toMatchObject([
    { mood: null, energy: 2 },
    { mood: 4, energy: 2 },
  ]);
});

test('nothing is preselected, a second tap clears, and an untouched form saves nothing', async () => {
  await launchApp();
  await openLogger();
  expect(screen.queryAllByRole('button', { name: /of 5$/, selected: true })).toEqual([]);
  await tap(GOOD);
  await tap(GOOD);
  await tap('Save entry');
  expect(screen.getByText('Choose a rating or write a note.')).toBeOnTheScreen();
  await tap('Back');
  expect([await storedRows('MoodEntry'), await storedRows('FormDraft')]).toEqual([[], []]);
});

test('a double tap saves once', async () => {
  await launchApp();
  await openLogger();
  await tap(GOOD);
  const save = button('Save mood');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(await storedRows('MoodEntry')).toHaveLength(1);
  expect(button('Mood, Good')).toBeOnTheScreen();
});

test('a failed write says so and keeps the form filled', async () => {
  await launchApp();
  await openLogger();
  await typeInto('Note', 'Long day');
  disk.failure = (sql) => sql.includes('INSERT INTO MoodEntry') && new Error('The disk is full.');
  await tap('Save note');
  expect(screen.getByText(/This was not saved.*disk is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long day');
  disk.failure = null;
  await tap('Save note');
  expect(await storedRows('MoodEntry')).toMatchObject([{ mood: null, energy: null, note: 'Long day' }]);
  expect(await storedRows('FormDraft')).toEqual([]);
});

test('clearing energy touches nothing else of the entry', async () => {
  await openStoredEntry();
  await tap(LOW);
  await tap('Save mood');
  expect(await storedRows('MoodEntry')).toEqual([{ ...stored(), energy: null }]);
});

test('delete has Undo', async () => {
  await openStoredEntry();
  await tap('Delete entry');
  expect(await storedRows('MoodEntry')).toEqual([]);
  await tap('Undo');
  expect(await storedRows('MoodEntry')).toEqual([stored()]);
});

test('a half-written entry survives a restart, and a new one leaves it alone', async () => {
  await launchApp();
  await openLogger();
  await tap(GOOD);
  await typeInto('Note', 'Half a thou');
  await restartApp();
  await openLogger();
  expect(screen.getByText('This is the entry that you left unfinished.')).toBeOnTheScreen();
  await tap('Keep it and start another');
  expect(button(GOOD)).not.toBeSelected();
  await tap(LOW);
  await tap('Save energy');
  await tap(/Resume: Mood and energy/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thou');
  await tap('Save mood');
  expect(await storedRows('MoodEntry')).toMatchObject([
    { mood: null, energy: 2, note: null },
    { mood: 4, energy: null, note: 'Half a thou' },
  ]);
  expect(await storedRows('FormDraft')).toEqual([]);
});

test('unsaved changes to an entry can be resumed and discarded', async () => {
  await openStoredEntry();
  await tap('Mood, great, 5 of 5');
  await restartApp();
  await tap(/Resume: Mood and energy/);
  expect(button('Mood, great, 5 of 5')).toBeSelected();
  await tap('Discard');
  expect([await storedRows('MoodEntry'), await storedRows('FormDraft')]).toEqual([[stored()], []]);
});
