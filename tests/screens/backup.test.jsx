import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { formatDate } from '../../model/basics/format.js';
import { regionUnits } from '../../model/basics/regionUnits.js';
import { DEFAULT_SETTINGS } from '../../model/basics/schemas/app.js';
import { TABLES } from '../../model/storage/tables.js';
import { sampleBackup } from '../../tools/sample/diary.js';
import { autosave, flushAutosaves } from '../../viewmodel/drafts/autosave.js';
import { diaryStore } from '../../viewmodel/common/diary.js';
import {
  daysAgo,
  hold,
  launchApp,
  logMeal,
  openTab,
  press,
  settle,
  storedRows,
  tap,
  today,
  typeInto,
} from './support/app.jsx';
import { filesIn, fillDisk, pickFolder } from './support/files.js';
import { disk } from './support/nativeSqlite.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const sample = (lastDay = today()) => sampleBackup(0.01, lastDay);

const seedOf =
  ({ tables }) =>
  async (session) => {
    for (const table of Object.keys(TABLES)) await session.put(table, tables[table]);
  };

const allRows = async () => {
  await settle();
  const tables = Object.keys(TABLES).map((table) => [table, [table]]);
  return diaryStore().read((session) => session.selectMany(Object.fromEntries(tables)));
};

const openBackup = async () => {
  await openTab('Settings');
  await tap('Backup and restore');
};

const exportWith = async (button) => {
  await tap(button);
  await screen.findByText(/^Backup file made/);
  return new File(shareAsync.mock.lastCall[0]).text();
};

/** As the real picker, which makes a copy in the cache. */
const choose = async (text, size = text.length) => {
  getDocumentAsync.mockImplementationOnce(async () => {
    const file = new File(Paths.cache, 'DocumentPicker', 'DOC-7');
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return { canceled: false, assets: [{ uri: file.uri, size }] };
  });
  await tap('Restore from a file');
};

const draftJob = (session) =>
  session.put('FormDraft', [
    { id: 'typing', form: 'Mood', date: today(), fields: {}, updatedAt: new Date().toISOString() },
  ]);

test('acceptance 10: export, delete all data and restore brings every entry back', async () => {
  await launchApp(seedOf(sample(daysAgo(1))));
  await hold(/^Water, /);
  await logMeal('2 eggs, toast and crème brûlée');
  await openBackup();
  const text = await exportWith('Export a backup');
  expect(shareAsync.mock.lastCall[0]).toMatch(`food-diary-${today()}.json`);
  const lastExport = `Last export: ${formatDate(today(), 'd MMM yyyy')}`;
  expect(screen.getByText('Last export: none')).toBeOnTheScreen();
  const before = await allRows();

  await tap('Delete all data');
  await tap('Delete everything');
  expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
  expect(screen.getByText('In the diary: no entries')).toBeOnTheScreen();
  // The tests' phone is American.
  expect(Object.values(await allRows()).flat()).toEqual([{ ...DEFAULT_SETTINGS, ...regionUnits('US') }]);
  expect(filesIn(Paths.cache)).toEqual([]);

  await choose(text);
  expect(await screen.findByLabelText(/^Meals: \d+ in the backup, 0 now$/)).toBeOnTheScreen();
  await tap('Replace my diary');
  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  const Settings = [{ ...before.Settings[0], lastExportAt: JSON.parse(text).exportedAt }];
  expect(await allRows()).toEqual({ ...before, Settings });
  expect(screen.getByText(lastExport)).toBeOnTheScreen();
  expect(filesIn(Paths.cache)).toEqual([]);
  await openTab('Home');
  expect(await screen.findByRole('button', { name: /^Meals, .*kcal/ })).toBeOnTheScreen();
  expect(screen.getAllByText(/crème brûlée/i)).not.toHaveLength(0);
});

test('a refused, cancelled or unconfirmed file changes nothing', async () => {
  await launchApp(seedOf(sample()));
  await openBackup();
  const before = await allRows();
  const text = JSON.stringify(sample(daysAgo(30)));

  await choose(text.slice(0, 500));
  expect(await screen.findByText("This file isn't a valid backup")).toBeOnTheScreen();
  expect(screen.getByText('The file is cut short or damaged.')).toBeOnTheScreen();
  await choose(JSON.stringify({ schemaVersion: 99 }));
  expect(await screen.findByText('Update the app to restore it.')).toBeOnTheScreen();
  await choose(text, 1e9);
  expect(await screen.findByText(/^The file is too large/)).toBeOnTheScreen();

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Restore from a file');
  expect(screen.queryByText(/valid backup|Replace your diary/)).toBeNull();

  await choose(text);
  expect(await screen.findByText(/^This backup ends on .* deletes what you logged since\.$/)).toBeOnTheScreen();
  await tap('Close');
  expect(await allRows()).toEqual(before);
  expect(filesIn(Paths.cache).filter((uri) => uri.includes('DocumentPicker'))).toEqual([]);
});

test('an empty backup says what it would delete, and the diary can be exported first', async () => {
  await launchApp(seedOf(sample()));
  await openBackup();
  const tables = Object.fromEntries(Object.keys(TABLES).map((table) => [table, []]));
  await choose(JSON.stringify({ ...sample(), tables }));
  expect(
    await screen.findByText(/^This backup has no entries\. Restoring it deletes the \d+ entries/),
  ).toBeOnTheScreen();
  expect(JSON.parse(await exportWith('Export my diary first')).tables.Meal).toEqual(sample().tables.Meal);
  await tap('Replace my diary');
  await screen.findByText('Backup restored');
  expect(await storedRows('Meal')).toEqual([]);
  expect(await storedRows('Settings')).toMatchObject([{ weightKg: null, stepGoal: 8000 }]);
});

test('a restore shows that it is working, and one that fails says so and can be tried again', async () => {
  await launchApp(seedOf(sample()));
  await openBackup();
  const before = await allRows();
  await choose(JSON.stringify(sample(daysAgo(30))));
  disk.failure = (sql) => sql.startsWith('INSERT INTO MoodEntry') && new Error('database or disk is full');
  await tap('Replace my diary');
  expect(await screen.findByText(/^The backup was not restored, and the diary is unchanged\..*full/)).toBeOnTheScreen();
  disk.failure = null;
  expect(await allRows()).toEqual(before);

  let release;
  diaryStore().read(() => new Promise((resolve) => (release = resolve)));
  press(screen.getByRole('button', { name: 'Replace my diary' }));
  press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByText('Restoring the backup…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace my diary' })).toBeDisabled();
  await act(async () => release());
  await screen.findByText('Backup restored');
  expect(await storedRows('Meal')).toEqual(sample(daysAgo(30)).tables.Meal);
});

test('an export that cannot be shared says why, and notes no date', async () => {
  await launchApp();
  await openBackup();
  shareAsync.mockRejectedValueOnce(new Error('No app can receive the file.'));
  await tap('Export a backup');
  expect(await screen.findByText('The backup could not be made. No app can receive the file.')).toBeOnTheScreen();
  expect(screen.getByText('Last export: none')).toBeOnTheScreen();
});

test('a backup saved to a folder notes its date, and a cancelled choice does nothing', async () => {
  await launchApp(seedOf(sample()));
  await openBackup();
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code }));
  await tap('Save to a folder');
  expect(screen.queryByText(/could not be saved/)).toBeNull();
  expect(screen.getByText('Last export: none')).toBeOnTheScreen();

  const folder = pickFolder('Kept');
  await tap('Save to a folder');
  expect(await screen.findByText(`Last export: ${formatDate(today(), 'd MMM yyyy')}`)).toBeOnTheScreen();
  expect(JSON.parse(await folder.list()[0].text()).tables.Meal).toEqual(sample().tables.Meal);
});

test('an export to a full disk says so, and leaves no half file', async () => {
  await launchApp();
  await openBackup();
  const folder = pickFolder('Full');
  const failing = fillDisk();
  await tap('Save to a folder');
  failing.mockRestore();
  expect(await screen.findByText('The backup could not be saved. No space left on device.')).toBeOnTheScreen();
  expect(filesIn(folder)).toEqual([]);
  expect(screen.getByText('Last export: none')).toBeOnTheScreen();
});

test('a damaged unfinished entry is repaired, which is said, and then opens', async () => {
  await launchApp();
  await openBackup();
  const backup = sample();
  Object.assign(backup.tables.FormDraft[0], { form: 'Activity', fields: { minutes: '40', note: null } });
  await choose(JSON.stringify(backup));
  expect(await screen.findByText(/^1 damaged unfinished entry will be repaired\./)).toBeOnTheScreen();
  await tap('Replace my diary');
  await screen.findByText('Backup restored');
  await openTab('Home');
  await tap(/Resume: Activity/);
  expect(screen.getByLabelText('Duration (minutes)')).toHaveDisplayValue('40');
});

test('what is still being typed goes into an export, and does not outlive deleting all data', async () => {
  await launchApp();
  await openBackup();
  autosave('typing', { job: draftJob });
  expect(JSON.parse(await exportWith('Export a backup')).tables.FormDraft).toMatchObject([{ id: 'typing' }]);
  await tap('Delete all data');
  autosave('typing', { job: draftJob });
  await tap('Delete everything');
  await screen.findByText('All data deleted');
  await act(flushAutosaves);
  expect(await storedRows('FormDraft')).toEqual([]);
});

test('when the file cannot be cleaned after deleting, the app says so and offers Retry', async () => {
  await launchApp(seedOf(sample()));
  await openBackup();
  await tap('Delete all data');
  disk.failure = (sql) => sql === 'VACUUM' && new Error('database or disk is full');
  await tap('Delete everything');
  expect(await screen.findByText(/^The diary was deleted, but traces of it may remain/)).toBeOnTheScreen();
  disk.failure = null;
  await tap('Retry');
  expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
});

test('deleting all data also clears half-typed feedback', async () => {
  await launchApp();
  await tap('Send feedback');
  await typeInto('Your feedback', 'Something private');
  await tap('Close');
  await openBackup();
  await tap('Delete all data');
  await tap('Delete everything');
  await screen.findByText('All data deleted');
  await tap('Send feedback');
  expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('');
});

test('a backup made in another language restores, and the language that was chosen here stays', async () => {
  const backup = sample();
  backup.tables.Settings = [{ ...DEFAULT_SETTINGS, language: 'fr' }];
  await launchApp((session) => session.put('Settings', [{ ...DEFAULT_SETTINGS, language: 'en' }]));
  await openBackup();
  await choose(JSON.stringify(backup));
  await tap('Replace my diary');
  await screen.findByText('Backup restored');
  expect(await storedRows('Settings')).toMatchObject([{ language: 'en' }]);
  expect(await storedRows('Meal')).toHaveLength(backup.tables.Meal.length);
});
