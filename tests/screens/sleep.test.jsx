import { screen } from '@testing-library/react-native';
import { entryOn } from '../support/workedWeek.js';
import {
  button,
  clockMoment,
  launchApp,
  pickMoment,
  restartApp,
  setClock,
  settle,
  storedRows,
  tap,
  today,
  typeInto,
} from './support/app.jsx';

const june = (day, hour, minute = 0) => new Date(2027, 5, day, hour, minute);

const logSleep = async ({ hours, bedtime, wakeTime }) => {
  await tap(/^Sleep, /);
  if (hours) await typeInto('Hours', hours);
  if (bedtime) await pickMoment('Bedtime', bedtime);
  if (wakeTime) await pickMoment('Wake time', wakeTime);
  await tap('Save sleep');
};

const NIGHT = { bedtime: clockMoment(23, 30), wakeTime: clockMoment(7, 0) };

test('a bedtime alone in the evening is tonight’s, and the tile offers to finish it next morning', async () => {
  setClock(june(10, 23, 30));
  await launchApp();
  await logSleep({ bedtime: NIGHT.bedtime });
  expect(button('Sleep, Bed at 23:30')).toBeOnTheScreen();
  setClock(june(11, 7, 10));
  await screen.findByRole('button', { name: 'Sleep, Add wake time' });
  await logSleep({ wakeTime: NIGHT.wakeTime });
  expect(await storedRows('SleepEntry')).toMatchObject([{ date: '2027-06-11', minutes: 450 }]);
});

test('tonight’s bedtime says so when it is opened again, and takes no sleep that is still to come', async () => {
  setClock(june(10, 23, 30));
  await launchApp();
  await logSleep({ bedtime: NIGHT.bedtime });
  await logSleep({ hours: '7' });
  expect(screen.getByText('This night is still to come')).toBeOnTheScreen();
  await tap('Go back');
  expect(screen.getByText(/^This is tonight’s bedtime/)).toBeOnTheScreen();
  await tap('Log other sleep instead');
  await typeInto('Hours', '7');
  await tap('Save sleep');
  const nights = (await storedRows('SleepEntry')).map(({ date, minutes }) => [date, minutes]);
  expect(Object.fromEntries(nights)).toEqual({ '2027-06-10': 420, '2027-06-11': null });
});

test.each([
  ['left unfinished', () => restartApp().then(() => tap(/^Sleep, /))],
  ['left open', settle],
])('a bedtime that was %s overnight is still that night’s', async (_, comeBack) => {
  setClock(june(10, 23, 30));
  await launchApp();
  await tap(/^Sleep, /);
  await pickMoment('Bedtime', NIGHT.bedtime);
  setClock(june(11, 7, 10));
  await comeBack();
  await pickMoment('Wake time', NIGHT.wakeTime);
  await tap('Save sleep');
  expect(await storedRows('SleepEntry')).toMatchObject([{ date: '2027-06-11', minutes: 450 }]);
});

test.each([
  ['a bedtime alone in the morning', 8, { bedtime: NIGHT.bedtime }],
  ['a whole night in the evening', 21, NIGHT],
])('%s is last night’s', async (_, hour, times) => {
  setClock(june(10, hour));
  await launchApp();
  await logSleep(times);
  expect(await storedRows('SleepEntry')).toMatchObject([
    { date: '2027-06-10', bedtime: expect.stringMatching(/^2027-06-09T23:30/) },
  ]);
});

test('an overlapping night offers to replace, with Undo, and a nap is simply added', async () => {
  setClock(june(10, 16));
  await launchApp();
  await logSleep(NIGHT);
  await logSleep({ ...NIGHT, wakeTime: clockMoment(8, 0) });
  expect(screen.queryByText('Add this as well')).toBeNull();
  await tap('Replace it');
  expect(button('Sleep, 8 h 30 m')).toBeOnTheScreen();
  await tap('Undo');
  await logSleep({ hours: '1' });
  expect((await storedRows('SleepEntry')).map((entry) => entry.minutes)).toEqual([450, 60]);
});

test('a day holds at most 24 hours, also without times', async () => {
  await launchApp();
  await logSleep({ hours: '11' });
  await logSleep({ hours: '11' });
  await tap('Add this as well');
  await logSleep({ hours: '11' });
  expect([button('Replace them'), screen.queryByText('Add this as well')]).toEqual([expect.anything(), null]);
  await tap('Go back');
  await typeInto('Hours', '3');
  await tap('Save sleep');
  expect(screen.getByText('With this entry, the day would hold 25 h 0 m.')).toBeOnTheScreen();
  expect(await storedRows('SleepEntry')).toHaveLength(2);
});

test('a day that holds more from before can still be edited', async () => {
  await launchApp((session) =>
    session.put(
      'SleepEntry',
      [900, 960].map((minutes) => entryOn(today(), { minutes })),
    ),
  );
  await tap(/^Sleep, /);
  await tap(/Sleep, 15 h/);
  await tap('Quality, good, 4 of 5');
  await tap('Save sleep');
  expect(await storedRows('SleepEntry')).toMatchObject([{ quality: 4 }, { quality: null }]);
});

test('hours take 7:30, and the duration shows before saving', async () => {
  await launchApp();
  await tap(/^Sleep, /);
  await typeInto('Hours', '7.30');
  expect(screen.getByText('That is 7 h 18 m. For 7 h 30 m, type 7:30.')).toBeOnTheScreen();
  await typeInto('Hours', '7:30');
  expect(screen.getByText('That is 7 h 30 m.')).toBeOnTheScreen();
  await tap('Save sleep');
  expect(await storedRows('SleepEntry')).toMatchObject([{ minutes: 450 }]);
});
