import { screen } from '@testing-library/react-native';
import { entryOn } from '../support/workedWeek.js';
import { button, daysAgo, launchApp, restartApp, storedRows, tap, typeInto } from './support/app.jsx';

const openLogger = async (...tagIds) => {
  await launchApp((session) =>
    session.put(
      'MoodEntry',
      tagIds.map((id) => entryOn(daysAgo(1), { mood: 3, tagIds: [id] })),
    ),
  );
  await tap(/^Mood/);
};

const storedTags = async () => (await storedRows('MoodEntry')).map((entry) => entry.tagIds);

const name = async (typed, action) => {
  await typeInto('Tag name', typed);
  await tap(action);
};

test('tags alone are an entry, outlast a restart as a draft, and show in Day view', async () => {
  await openLogger();
  await tap('Work');
  await tap('New tag');
  await name('  Choir   night ', 'Add tag');
  await restartApp();
  await tap(/^Mood/);
  expect(button('Choir night')).toBeSelected();
  await tap('Save entry');
  const [tag] = await storedRows('Tag');
  expect(await storedTags()).toEqual([['work', tag.id]]);
  await tap(/open Day view/);
  expect(screen.getByText(/Work, Choir night/)).toBeOnTheScreen();
});

test('a blank or long name is refused, and a known one chooses that tag', async () => {
  await openLogger();
  await tap('New tag');
  await name(' ', 'Add tag');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  await name('x'.repeat(31), 'Add tag');
  expect(screen.getByText('Use at most 30 characters.')).toBeOnTheScreen();
  await name('TRAVEL', 'Add tag');
  expect(button('Travel')).toBeSelected();
  expect(await storedRows('Tag')).toEqual([]);
});

test('a tag is renamed, merged and deleted, each with Undo, and the open form follows', async () => {
  await openLogger('work', 'family');
  await tap('Work');
  await tap('Edit tags');
  await tap(/^Work.+1 entry/);
  await name('family', 'Rename');
  expect(screen.getByText(/^Another tag has this name/)).toBeOnTheScreen();
  await name('Office', 'Rename');
  expect(button(/^Office.+1 entry/)).toBeOnTheScreen();
  await tap('Undo');

  await tap(/^Work.+1 entry/);
  await tap(/^Delete tag/);
  expect(await storedTags()).toEqual([[], ['family']]);
  await tap('Undo');
  expect(await storedTags()).toEqual([['work'], ['family']]);

  await tap(/^Work.+1 entry/);
  await tap('Merge into Family');
  expect(button(/^Family.+2 entries/)).toBeOnTheScreen();
  await tap('Close');
  expect(button('Family')).toBeSelected();
  await tap('Save entry');
  expect(await storedTags()).toEqual([['family'], ['family'], ['family']]);
});
