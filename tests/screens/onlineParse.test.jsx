import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { changeSettings } from '../../model/storage/settings.js';
import { flushAutosaves } from '../../viewmodel/drafts/autosave.js';
import * as onlineParse from '../../viewmodel/meal/onlineParse.js';
import { heldAnswer, replyOf, startServer, startStandIn } from '../support/server.js';
import { launchApp, settle, storedRows, tap, typeInto } from './support/app.jsx';
import { connectTo, setOnline } from './support/network.js';

// A region has its own slice of toast, which no reply may change.
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageCode: 'en', regionCode: null }],
}));

const MEAL = '2 eggs, toast and coffee';
const TWO_TOASTS = { json: replyOf(['egg', 2, 'piece', 100], ['toast', 2, 'slice', 60], ['coffee', 1, 'cup', 240]) };

const refineOnline = jest.spyOn(onlineParse, 'refineOnline');

/** Until the request of the last Parse has ended, one way or another. */
const replyHandled = async () => {
  await act(() => refineOnline.mock.results.at(-1).value);
  await settle();
};

const describeMeal = async (seed) => {
  await launchApp(seed);
  await tap(/^Meals, /);
  await typeInto('Describe your meal', MEAL);
};

const rowNames = () =>
  screen.getAllByRole('button', { name: /^(Eggs|Toast|Coffee), .* kcal/ }).map((row) => row.props.accessibilityLabel);

const toastRow = () => rowNames().find((name) => name.startsWith('Toast'));

/** Parses against a stand-in that answers only when the returned function is called. */
const parseAndHold = async () => {
  const held = heldAnswer();
  connectTo(await startStandIn(held.answer));
  await describeMeal();
  await tap('Parse');
  return async (answer) => {
    if (answer) held.release(answer);
    await replyHandled();
  };
};

test('acceptance 2: online, the text parses into three linked items whose kcal add up', async () => {
  connectTo(await startServer());
  const sent = jest.spyOn(globalThis, 'fetch');
  await describeMeal();
  await tap('Parse');
  await replyHandled();
  expect((await sent.mock.results[0].value).status).toBe(200);
  sent.mockRestore();

  const kcal = rowNames().map((name) => Number(/(\d+) kcal/.exec(name)[1]));
  expect(kcal).toHaveLength(3);
  expect(rowNames()[0]).toMatch(/egg, 2 pieces/i);
  expect(screen.getByTestId('meal-total')).toHaveTextContent(new RegExp(`\\b${kcal[0] + kcal[1] + kcal[2]} kcal`));
  await tap('Save meal');
  expect((await storedRows('MealItem')).map((item) => item.foodId)).toEqual(Array(3).fill(expect.any(String)));
});

test('only Parse sends, and only the text, as the line under the box says', async () => {
  const server = connectTo(await startStandIn(() => TWO_TOASTS));
  await describeMeal();
  expect(screen.getByText(/Parse also sends this text/)).toBeTruthy();
  expect(server.requests).toEqual([]);
  await tap('Parse');
  await replyHandled();
  expect(server.requests.map(({ path, body }) => [path, body])).toEqual([['/parse-meal', { text: MEAL }]]);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('the device’s draft shows at once, and a differing valid reply then changes it', async () => {
  const answer = await parseAndHold();
  expect(toastRow()).toMatch(/about 28 g/);
  await answer(TWO_TOASTS);
  expect(toastRow()).toMatch(/about 60 g/);
});

test.each([
  ['a 500', { ...TWO_TOASTS, status: 500 }],
  ['bad JSON', { raw: '{"items": [' }],
  ['a reply of another shape', { json: { foods: [] } }],
  ['an absurd reply', { json: replyOf(['egg', 2, 'piece', 100], ['toast', 400, 'slice', 12000], ['coffee']) }],
  ['no answer within 8 s', null],
])('%s changes nothing and shows no error', async (_, reply) => {
  const timeout = jest.spyOn(AbortSignal, 'timeout');
  const answer = await parseAndHold();
  const before = rowNames();
  await answer(reply);
  expect(timeout).toHaveBeenLastCalledWith(8000);
  expect(rowNames()).toEqual(before);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a reply that arrives after the text was edited is dropped', async () => {
  const answer = await parseAndHold();
  await typeInto('Describe your meal', `${MEAL} and a pear`);
  await answer(TWO_TOASTS);
  expect(toastRow()).toMatch(/about 28 g/);
});

test('a reply that arrives after a row was edited leaves that row', async () => {
  const answer = await parseAndHold();
  await tap(/^Toast, /);
  await typeInto('Amount', '3');
  await answer(TWO_TOASTS);
  await tap('Done');
  expect(toastRow()).toMatch(/3 slices/);
});

test('Save does not wait, and a reply after it changes neither that meal nor the next', async () => {
  const answer = await parseAndHold();
  await tap('Save meal');
  const saved = await storedRows('MealItem');
  expect(saved).toHaveLength(3);
  await setOnline(false);
  const late = refineOnline.mock.results.at(-1).value;
  await tap(/^Meals, /);
  await typeInto('Describe your meal', MEAL);
  await tap('Parse');
  await answer(TWO_TOASTS);
  await act(() => late);
  expect(toastRow()).toMatch(/about 28 g/);
  expect(await storedRows('MealItem')).toEqual(expect.arrayContaining(saved));
});

test.each([
  ['offline, the device’s draft stands', false, 0],
  ['a phone that wrongly says that it is offline still asks', true, 1],
])('%s', async (_, reachable, requests) => {
  const server = connectTo(await startStandIn(() => TWO_TOASTS));
  await setOnline(false, reachable);
  await describeMeal();
  await tap('Parse');
  await replyHandled();
  expect(rowNames()).toHaveLength(3);
  expect(server.requests).toHaveLength(requests);
});

test.each([
  ['with "Parse on this device only"', () => {}, (session) => changeSettings(session, { parseOnDeviceOnly: true })],
  ['in a build with no server address', () => delete process.env.EXPO_PUBLIC_API_URL, null],
])('nothing is sent %s', async (_, prepare, seed) => {
  connectTo(await startStandIn(() => TWO_TOASTS));
  const sent = jest.spyOn(globalThis, 'fetch');
  await prepare();
  await describeMeal(seed);
  await tap('Parse');
  await replyHandled();
  expect(rowNames()).toHaveLength(3);
  expect(sent).not.toHaveBeenCalled();
  sent.mockRestore();
});

test('a reply that arrives after Back and Discard does not bring the draft back', async () => {
  const answer = await parseAndHold();
  await tap('Back');
  await tap(/^Discard unfinished/);
  await answer(TWO_TOASTS);
  await act(flushAutosaves);
  expect(await storedRows('Meal')).toEqual([]);
});
