import { act, screen } from '@testing-library/react-native';
import { diaryStore } from '../../viewmodel/common/diary.js';
import { button, describeMeal, launchApp, logMeal, press, settle, storedRows, tap } from './support/app.jsx';
import { disk } from './support/nativeSqlite.js';

/** Runs `meanwhile` after a tap on `save`, while the diary is still busy with something else. */
const duringSlowSave = async (save, meanwhile) => {
  let finish;
  const busy = new Promise((resolve) => (finish = resolve));
  diaryStore().read(() => busy);
  try {
    await act(async () => press(button(save)));
    await meanwhile();
  } finally {
    finish();
    await settle();
  }
};

test('a meal that is being saved takes no taps', async () => {
  await launchApp();
  await describeMeal('rice and an apple');
  await duringSlowSave('Save meal', async () => {
    await act(async () => press(button(/^Rice, /)));
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
  expect(await storedRows('MealItem')).toHaveLength(2);
});

test('an item is not said to be removed while its meal is being saved', async () => {
  await launchApp();
  await logMeal('rice and an apple');
  await tap(/^Rice, .*kcal/);
  await tap('Halve');
  await duringSlowSave('Save', async () => {
    await act(async () => press(button(/^Remove/)));
    expect(screen.queryByText('Rice removed')).toBeNull();
  });
  expect(await storedRows('MealItem')).toHaveLength(2);
});

test('after a failed Save the meal takes taps again', async () => {
  await launchApp();
  await describeMeal('rice and an apple');
  disk.failure = (sql) => sql.startsWith('INSERT INTO Meal') && new Error('The disk is full.');
  await tap('Save meal');
  expect(screen.getByText(/The meal was not saved/)).toBeOnTheScreen();
  disk.failure = null;
  await tap(/^Rice, /);
  await tap(/^Remove/);
  expect(screen.getByText('Rice removed')).toBeOnTheScreen();
});
