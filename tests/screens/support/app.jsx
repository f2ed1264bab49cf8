import { act, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openDatabase } from '../../../model/device/database.js';
import { dateOf, shiftDate } from '../../../model/basics/dates.js';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { loadCatalogue } from '../../../model/storage/foods.js';
import { openStore } from '../../../model/storage/store.js';
import { noticeNewDay } from '../../../viewmodel/common/today.js';
import { flushAutosaves } from '../../../viewmodel/drafts/autosave.js';
import { diaryStore } from '../../../viewmodel/common/diary.js';
import { dismissNotice } from '../../../viewmodel/common/notice.js';
import { queryClient } from '../../../viewmodel/common/queries.js';
import { categoryName } from '../../../viewmodel/language/vocabulary.js';
import { disk, fillDisk } from './nativeSqlite.js';
import { phone } from './phone.js';

// A test taps faster than anyone, and the app would take two of its taps for a double tap.
const PAUSE_BETWEEN_TAPS_MS = 500;
const runningClock = Date.now;
let pausedMs = 0;
performance.now = () => runningClock() + pausedMs;
const pause = () => (pausedMs += PAUSE_BETWEEN_TAPS_MS);

export const today = () => dateOf(new Date());

export const daysAgo = (days) => shiftDate(today(), -days);

/** Lets queued reads and writes, and the screens that wait for them, finish. */
export const settle = async () => {
  for (let round = 0; round < 2; round++) {
    await act(async () => {
      await diaryStore()?.read(() => {});
      await new Promise((resolve) => setTimeout(resolve));
    });
  }
};

let App;
let prepareCatalogue;

export const loadApp = () => {
  // Required here, so that a test file's own mocks are in place first.
  App = require('../../../App.js').default;
  require('../../../RootTabs.jsx');
  require('../../../components/screens.js').SCREEN_LOADERS.forEach((load) => load());
  prepareCatalogue = jest.spyOn(require('../../../viewmodel/meal/foods.js'), 'prepareCatalogue');
};

export const renderApp = () => {
  render(<App />);
};

let emptyDiary = null;

/** The app would load the catalogue on a timer, in the middle of a test. Later tests start from a copy, which is quicker. */
const openStoreWithCatalogue = async () => {
  if (!emptyDiary) {
    await loadCatalogue(await openStore(await openDatabase()), bundledFoods().catalogue);
    emptyDiary = disk.database.export();
    // Exporting ends the connection.
    phone.process += 1;
  }
  if (!disk.database) await fillDisk(emptyDiary);
  return openStore(await openDatabase());
};

/** Starts the whole app on Home. `seed(session)` fills the diary first. */
export const launchApp = async (seed) => {
  pause();
  const store = await openStoreWithCatalogue();
  if (seed) await store.write(seed);
  renderApp();
  await waitFor(() => button(new RegExp(`^${categoryName('meals')}, `)));
  await settle();
};

export const closeApp = async () => {
  await act(flushAutosaves);
  await settle();
  await cleanupAsync();
  // The parser's warm-up would otherwise run on into the next test.
  await Promise.all(prepareCatalogue.mock.results.map(({ value }) => value));
  dismissNotice();
  queryClient.clear();
  phone.process += 1;
};

export const restartApp = async () => {
  await closeApp();
  await launchApp();
};

/** A single tap that waits for nothing. */
export const press = (control) => {
  pause();
  fireEvent.press(control);
};

export const tap = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => press(control));
  await settle();
};

/** Two taps on one spot, 100 ms apart; the second lands on what `second()` finds there once the first has acted. */
export const doubleTap = async (name, second = () => button(name)) => {
  pause();
  const timeStamp = performance.now();
  await act(async () => void fireEvent.press(button(name), { timeStamp }));
  await settle();
  await act(async () => void fireEvent.press(second(), { timeStamp: timeStamp + 100 }));
  await settle();
};

/** Moves the clock alone; timers keep running. */
export const setClock = (now) => {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((timer) => [`set${timer}`, `clear${timer}`]);
  const others = ['nextTick', 'queueMicrotask', 'performance', 'requestAnimationFrame', 'cancelAnimationFrame'];
  jest.useFakeTimers({ now, doNotFake: [...timers, ...others] });
  act(noticeNewDay);
};

export const button = (name) => screen.getByRole('button', { name });

export const hold = async (name) => {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
  await settle();
};

/** The tab bar ends its change of tab on a timer. */
export const tabBarAtRest = () => act(() => new Promise((resolve) => setTimeout(resolve, 60)));

export const openTab = async (title) => {
  press(screen.getByLabelText(title));
  await tabBarAtRest();
  await settle();
};

export const typeInto = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
};

/** A time of day as the phone's picker gives it. */
export const clockMoment = (hour, minute) => new Date(Date.UTC(2001, 0, 15, hour, minute));

/** Picks `moment`, a Date, in the phone's picker behind a date or time field. */
export const pickMoment = async (label, moment) => {
  await tap(new RegExp(`^${label}, `));
  fireEvent(screen.getByTestId(`${label} picker`), 'valueChange', {}, moment);
  if (screen.queryByRole('button', { name: 'Set' })) await tap('Set');
  await settle();
};

export const storedRows = async (table) => {
  await settle();
  return diaryStore().read((session) => session.select(table));
};

export const describeMeal = async (text) => {
  await tap(/^Meals, /);
  await typeInto('Describe your meal', text);
  await tap('Parse');
};

/** From Home or Day view: types a meal, parses and saves it, and lands in Day view. */
export const logMeal = async (text) => {
  await describeMeal(text);
  await tap('Save meal');
};
