import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { changeSettings } from '../../model/storage/settings.js';
import { APP_VERSION } from '../../viewmodel/common/appVersion.js';
import { entryOn } from '../support/workedWeek.js';
import { launchApp, openTab, settle, storedRows, tap, today, typeInto } from './support/app.jsx';
import { disk } from './support/nativeSqlite.js';

const openSettings = async (seed) => {
  await launchApp(seed);
  await openTab('Settings');
};

const leaveField = async (label) => {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
  await settle();
};

const enter = async (label, text) => {
  await typeInto(label, text);
  await leaveField(label);
};

const stored = async () => (await storedRows('Settings'))[0];

test('a weight is stored once it is whole, and only then fills in earlier activities', async () => {
  const walk = { id: 'walk', date: today(), minutes: 30, createdAt: new Date().toISOString() };
  await openSettings((session) => session.put('ActivityEntry', [walk]));
  await typeInto('Body weight (kg)', '72');
  await enter('Body weight (kg)', '72,5');
  expect(await storedRows('ActivityEntry')).toMatchObject([{ weightKg: 72.5 }]);
  await tap('Undo');
  expect(screen.getByLabelText('Body weight (kg)')).toHaveDisplayValue('');
  expect(await storedRows('ActivityEntry')).toMatchObject([{ weightKg: null, kcalOut: null }]);
});

test('a typed setting survives leaving the screen, the app or its unit', async () => {
  await openSettings();
  await typeInto('Step goal', '10.000');
  await openTab('Home');
  expect(await stored()).toMatchObject({ stepGoal: 10000 });

  AppState.addEventListener.mockClear();
  await openTab('Settings');
  await typeInto('Glass size (ml)', '330');
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(await stored()).toMatchObject({ glassMl: 330 });

  await typeInto('Body weight (kg)', '70');
  await tap('lb');
  expect(await stored()).toMatchObject({ weightKg: expect.closeTo(31.75), weightUnit: 'lb' });
  expect(screen.getByLabelText('Body weight (lb)')).toHaveDisplayValue('70');
});

test('a refused value stays in its field with the reason, which is repeated on leaving', async () => {
  await openSettings();
  await enter('Glass size (ml)', '3001');
  expect(screen.getByText('Enter 1 to 3,000 ml.')).toBeOnTheScreen();
  await openTab('Home');
  expect(screen.getByText('Glass size was not changed. Enter 1 to 3,000 ml.')).toBeOnTheScreen();
  expect(await stored()).toBeUndefined();
});

test('a failed save says so, keeps the text and is tried again', async () => {
  await openSettings();
  disk.failure = (sql) => sql.includes('INSERT INTO Settings') && new Error('disk full');
  await enter('Step goal', '');
  expect(screen.getByText('Step goal was not saved. disk full')).toBeOnTheScreen();
  disk.failure = null;
  await leaveField('Step goal');
  expect(await stored()).toMatchObject({ stepGoal: null });
});

test('units, week start and on-device parsing are stored, and ounces do not change the glass', async () => {
  await openSettings();
  for (const choice of ['fl oz', 'Sodium (mg)', 'Sunday']) await tap(choice);
  await tap('Parse on this device only', 'checkbox');
  await leaveField('Glass size (fl oz)');
  expect(await stored()).toMatchObject({
    waterUnit: 'oz',
    glassMl: 250,
    saltUnit: 'sodium',
    weekStart: 0,
    parseOnDeviceOnly: true,
  });
  await enter('Glass size (fl oz)', '8');
  await tap('As my region');
  expect(await stored()).toMatchObject({ glassMl: 237, weekStart: null });
});

test('Settings gives the last backup, the version and the credits', async () => {
  await openSettings((session) => session.put('Settings', [{ lastExportAt: '2021-03-02T23:30:00+13:00' }]));
  expect(screen.getByText('Last backup 2 March 2021')).toBeOnTheScreen();
  expect(screen.getByText(`Version ${APP_VERSION}`)).toBeOnTheScreen();
  expect(screen.getByText(/public beta/)).toBeOnTheScreen();
  await tap('Credits');
  for (const credit of [/^Ionicons/, /Open Government Licence/, /^Ainsworth/, /neither official nor endorsed/]) {
    expect(screen.getByText(credit)).toBeOnTheScreen();
  }
});

const walkOn = (date, fields) => entryOn(date, { type: 'Walking', minutes: 60, ...fields });

const kcalOuts = async () => (await storedRows('ActivityEntry')).map((entry) => entry.kcalOut);

test('a number just typed keeps its digits in another unit, also once it has filled in activities', async () => {
  await openSettings((session) => session.put('ActivityEntry', [walkOn(today())]));
  await enter('Body weight (kg)', '154');
  await tap('lb');
  expect(screen.getByLabelText('Body weight (lb)')).toHaveDisplayValue('154');
  expect(await kcalOuts()).toEqual([244]);
  await enter('Glass size (ml)', '8');
  await tap('fl oz');
  expect(await stored()).toMatchObject({ glassMl: 237 });

  await openTab('Home');
  await openTab('Settings');
  await tap('kg');
  expect(screen.getByLabelText('Body weight (kg)')).toHaveDisplayValue('69.85');
});

test('a number that cannot be meant in the other unit is converted', async () => {
  await openSettings();
  await typeInto('Glass size (ml)', '330');
  await tap('fl oz');
  expect(await stored()).toMatchObject({ glassMl: 330, waterUnit: 'oz' });
  expect(screen.getByLabelText('Glass size (fl oz)')).toHaveDisplayValue('11.2');
});

test('Correct a mistake redoes the entries of one weight, naming their count and dates, with Undo', async () => {
  const wrong = { weightKg: 154, kcalOut: 539 };
  await openSettings(async (session) => {
    await changeSettings(session, { weightKg: 154 });
    await session.put('ActivityEntry', [
      walkOn('2026-01-05', { weightKg: 80, kcalOut: 280 }),
      walkOn('2026-03-02', wrong),
      walkOn('2026-03-09', wrong),
    ]);
  });
  await tap('Correct a mistake');
  await tap('154 kg, 2 entries, 2 Mar 2026 to 9 Mar 2026', 'radio');
  await typeInto('Right weight (kg)', '70');
  await tap('Redo 2 entries');
  expect(await kcalOuts()).toEqual([280, 245, 245]);
  expect(await stored()).toMatchObject({ weightKg: 70 });
  await tap('Undo');
  expect(await kcalOuts()).toEqual([280, 539, 539]);
});
