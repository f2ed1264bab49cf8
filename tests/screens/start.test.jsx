import { screen } from '@testing-library/react-native';
import { closeApp, launchApp, renderApp, tap } from './support/app.jsx';
import { disk } from './support/nativeSqlite.js';

test('acceptance 1: a first launch opens on an empty Home for today, with no sign-in', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: /^Today, .*open Month/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, nothing logged$/ })).toHaveLength(7);
  expect(screen.getByText('Nothing logged yet—tap a tile.')).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
});

test('a diary that cannot be opened says why, and Retry opens it', async () => {
  disk.failure = () => new Error('disk I/O error');
  renderApp();
  expect(await screen.findByText('disk I/O error')).toBeOnTheScreen();
  disk.failure = null;
  await tap('Retry');
  expect(await screen.findByRole('button', { name: /^Meals, / })).toBeOnTheScreen();
});

test('a diary from a newer version is left as it is', async () => {
  await launchApp();
  await closeApp();
  disk.database.exec('PRAGMA user_version = 99');
  renderApp();
  expect(await screen.findByText(/newer version of the app/)).toBeOnTheScreen();
  expect(disk.database.exec('PRAGMA user_version')[0].values).toEqual([[99]]);
});
