import { screen } from '@testing-library/react-native';
import { putFormDraft } from '../../model/storage/formDrafts.js';
import { changeSettings } from '../../model/storage/settings.js';
import {
  button,
  clockMoment,
  daysAgo,
  hold,
  launchApp,
  openTab,
  pickMoment,
  restartApp,
  setClock,
  settle,
  storedRows,
  tap,
  today,
  typeInto,
} from './support/app.jsx';

test('acceptance 8: a regular activity prefills type, intensity and minutes', async () => {
  await launchApp((session) => changeSettings(session, { weightKg: 70 }));
  await tap(/^Activity, /);
  await tap('Cycling');
  await tap('Vigorous');
  await typeInto('Duration (minutes)', '30');
  await tap('Save as regular', 'checkbox');
  await tap('Save activity');
  await tap(/^Activity, 30 min/);
  await tap('Regular: Cycling · Vigorous · 30 min');
  expect(screen.getByLabelText('Type')).toHaveDisplayValue('Cycling');
  expect(screen.getByRole('button', { name: 'Vigorous' })).toBeSelected();
  expect(screen.getByLabelText('Duration (minutes)')).toHaveDisplayValue('30');
  expect(screen.getByText('350 kcal')).toBeOnTheScreen();
  await tap('Save activity');
  expect(await storedRows('ActivityEntry')).toMatchObject([{ kcalOut: 350 }, { kcalOut: 350 }]);
  expect(await storedRows('SavedActivity')).toMatchObject([{ useCount: 2 }]);
});

test('acceptance 9: bedtime 23:30 and wake time 07:00 give 7 h 30 m', async () => {
  await launchApp();
  await tap(/^Sleep, /);
  // A date with no clock change anywhere, so that this holds on any day.
  await tap(/change date$/);
  await pickMoment('Wake date', new Date(2025, 5, 11, 12));
  await pickMoment('Bedtime', clockMoment(23, 30));
  await pickMoment('Wake time', clockMoment(23, 30));
  await tap('Save sleep');
  expect(screen.getByText('Bedtime and wake time are the same.')).toBeOnTheScreen();
  await pickMoment('Wake time', clockMoment(7, 0));
  expect(screen.getByText('7 h 30 m')).toBeOnTheScreen();
  await tap('Quality, good, 4 of 5');
  await tap('Save sleep');
  expect(await storedRows('SleepEntry')).toMatchObject([{ date: '2025-06-11', minutes: 450, quality: 4 }]);
});

test('a long press on the water tile adds a glass, with Undo', async () => {
  await launchApp();
  await hold(/^Water, nothing/);
  expect(await storedRows('WaterEntry')).toMatchObject([{ date: today(), ml: 250 }]);
  await tap('Undo');
  expect(await storedRows('WaterEntry')).toEqual([]);
});

test('water adds a bottle at once, and a custom amount up to 3,000 ml', async () => {
  await launchApp();
  await tap(/^Water, /);
  await tap('Add a bottle, 500 ml');
  expect(screen.getByText('500 ml on this day')).toBeOnTheScreen();
  await typeInto('Custom amount (ml)', '3001');
  await tap('Save water');
  expect(screen.getByText('Enter 1 to 3,000 ml.')).toBeOnTheScreen();
  await typeInto('Custom amount (ml)', '3000');
  await tap('Save water');
  expect(screen.getByRole('button', { name: 'Water, 3,500 ml' })).toBeOnTheScreen();
});

test('0 steps is a record, blank is none, and the goal can be changed and removed', async () => {
  await launchApp();
  await tap(/^Steps, /);
  await typeInto('Number of steps', '0');
  await typeInto('Daily goal', '0');
  await tap('Save steps');
  expect(screen.getByText('Enter 1 to 100,000 steps.')).toBeOnTheScreen();
  await typeInto('Daily goal', '6.000');
  await tap('Save steps');
  await tap('Steps, 0, of 6,000');
  await typeInto('Number of steps', '');
  await tap('Remove goal');
  await tap(/^Save /);
  expect(await storedRows('StepsEntry')).toEqual([]);
  expect(await storedRows('Settings')).toMatchObject([{ stepGoal: null }]);
});

const TWO_DAYS_OF_STEPS = [
  { date: daysAgo(1), steps: 4000 },
  { date: today(), steps: 900 },
];

const pickYesterday = async () => {
  await tap(/change date$/);
  await pickMoment('Date', new Date(`${daysAgo(1)}T12:00`));
};

test('picking a date in Steps shows that date’s figure, and touches no other', async () => {
  await launchApp((session) => session.put('StepsEntry', TWO_DAYS_OF_STEPS));
  await tap(/^Steps, 900/);
  await pickYesterday();
  expect(screen.getByLabelText('Number of steps')).toHaveDisplayValue('4000');
  await typeInto('Number of steps', '4500');
  await tap('Save steps');
  expect(await storedRows('StepsEntry')).toEqual([{ date: daysAgo(1), steps: 4500 }, TWO_DAYS_OF_STEPS[1]]);
});

test('steps that were just typed go along to the picked date, and say what they replace', async () => {
  await launchApp((session) => session.put('StepsEntry', TWO_DAYS_OF_STEPS));
  await tap(/^Steps, 900/);
  await typeInto('Number of steps', '7000');
  await pickYesterday();
  expect(screen.getByText('Saving replaces 4,000 steps on this day.')).toBeOnTheScreen();
  await tap('Save steps');
  await restartApp();
  expect(await storedRows('StepsEntry')).toEqual([{ date: daysAgo(1), steps: 7000 }, TWO_DAYS_OF_STEPS[1]]);
  expect(await storedRows('FormDraft')).toEqual([]);
});

test('an emptied Steps field does not go along, so it cannot delete the picked date’s figure', async () => {
  await launchApp((session) => session.put('StepsEntry', TWO_DAYS_OF_STEPS));
  await tap(/^Steps, 900/);
  await typeInto('Number of steps', ' ');
  await pickYesterday();
  expect(screen.getByLabelText('Number of steps')).toHaveDisplayValue('4000');
  await tap('Save steps');
  expect(await storedRows('StepsEntry')).toEqual(TWO_DAYS_OF_STEPS);
});

test('typed steps never take the place of the picked date’s unfinished ones', async () => {
  await launchApp();
  await tap(/^Steps, /);
  await pickYesterday();
  await typeInto('Number of steps', '4500');
  await tap('Back');
  await tap(/^Steps, /);
  await typeInto('Number of steps', '7000');
  await pickYesterday();
  expect(screen.getByLabelText('Number of steps')).toHaveDisplayValue('4500');
  await restartApp();
  const drafts = (await storedRows('FormDraft')).map(({ date, fields }) => [date, fields.steps]);
  expect(Object.fromEntries(drafts)).toEqual({ [daysAgo(1)]: '4500', [today()]: '7000' });
});

test('version 1 steps that were moved to another date name, and delete, that date’s figure alone', async () => {
  const fields = { date: daysAgo(1), steps: '8100', goal: '', goalTyped: false };
  await launchApp(async (session) => {
    await session.put('StepsEntry', TWO_DAYS_OF_STEPS);
    await putFormDraft(session, { form: 'Steps', key: today(), date: fields.date, fields, now: new Date() });
  });
  await tap(/Resume: Steps/);
  expect(screen.getByText('Saving replaces 4,000 steps on this day.')).toBeOnTheScreen();
  await tap('Delete entry');
  expect(await storedRows('StepsEntry')).toEqual([TWO_DAYS_OF_STEPS[1]]);
});

test('a tap on the tile never mixes an unfinished edit into a new entry', async () => {
  const walk = { id: 'walk', date: today(), type: 'Walking', minutes: 20, createdAt: '2027-01-06T08:00:00Z' };
  await launchApp((session) => session.put('ActivityEntry', [walk]));
  await tap(/^Activity, 20 min/);
  await tap(/Walking, 20 min/);
  await typeInto('Duration (minutes)', '25');
  await restartApp();
  await tap(/^Activity, 20 min/);
  expect(screen.getByLabelText('Duration (minutes)')).toHaveDisplayValue('');
  await tap(/Walking, 20 min/);
  expect(screen.getByText('These changes are not saved yet.')).toBeOnTheScreen();
  await tap('Save activity');
  expect(await storedRows('ActivityEntry')).toMatchObject([{ id: 'walk', minutes: 25 }]);
});

test('eight glasses of 8 fl oz are 64 in the logger, on Home and in Insights', async () => {
  await launchApp((session) => changeSettings(session, { waterUnit: 'oz', glassMl: 237 }));
  await tap(/^Water, /);
  for (let glass = 0; glass < 8; glass++) await tap('Add a glass, 8 fl oz');
  expect(screen.getByText('64 fl oz on this day')).toBeOnTheScreen();
  await tap('Done');
  expect(button('Water, 64 fl oz')).toBeOnTheScreen();
  await openTab('Insights');
  expect(await screen.findByLabelText('Water: 64 fl oz')).toBeOnTheScreen();
});

test('an untouched logger follows the day, and one that was opened for another day does not', async () => {
  setClock(new Date(2027, 5, 10, 23, 50));
  await launchApp();
  await tap(/^Water, /);
  setClock(new Date(2027, 5, 11, 7, 0));
  await settle();
  await tap(/^Add a glass/);
  await tap('Done');
  await tap('Previous day');
  await tap(/^Water, /);
  setClock(new Date(2027, 5, 12, 7, 0));
  await settle();
  await tap(/^Add a glass/);
  expect((await storedRows('WaterEntry')).map((entry) => entry.date)).toEqual(['2027-06-11', '2027-06-10']);
});
