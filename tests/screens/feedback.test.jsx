import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as api from '../../model/network/api.js';
import { APP_VERSION } from '../../viewmodel/common/appVersion.js';
import { startServer, startStandIn } from '../support/server.js';
import { closeApp, launchApp, openTab, restartApp, storedRows, tap, typeInto } from './support/app.jsx';
import { disk } from './support/nativeSqlite.js';
import { connectTo, setOnline } from './support/network.js';

const THANKS = 'Thanks—will send when online.';
const OK = { json: { ok: true } };

// Posts really go out, but the app sees each answer only when the test is ready for the redraw.
const { postFeedback } = api;
const posts = [];
jest
  .spyOn(api, 'postFeedback')
  .mockImplementation((row) => new Promise((release) => posts.push({ outcome: postFeedback(row), release })));

const letAnswersIn = () =>
  act(async () => {
    for (const { outcome, release } of posts.splice(0)) release(await outcome);
    await new Promise((resolve) => setTimeout(resolve));
  });

const write = async (text) => {
  await tap('Send feedback');
  await typeInto('Your feedback', text);
};

const send = async (text) => {
  await write(text);
  await tap('Send');
};

const states = async () => (await storedRows('FeedbackOutbox')).map((row) => row.state);

const listed = async (state) => {
  await letAnswersIn();
  await tap('Send feedback');
  await screen.findByText(`${state} · Today`);
  await tap('Close');
};

test('acceptance 11: feedback written offline is sent at the next start online', async () => {
  const server = connectTo(await startServer());
  await setOnline(false);
  await launchApp();
  await openTab('Journal');
  await write('Grades are easy to read.');
  await tap('Good');
  await tap('Send');
  expect(screen.getByText(THANKS)).toBeTruthy();
  await listed('Queued');
  expect(server.feedback()).toEqual([]);

  await closeApp();
  await setOnline(true);
  await launchApp();
  await listed('Sent');
  const [{ state, ...row }] = await storedRows('FeedbackOutbox');
  expect(state).toBe('sent');
  expect(row).toMatchObject({ text: 'Grades are easy to read.', mood: 4, screen: 'Journal', appVersion: APP_VERSION });
  expect(server.feedback()).toEqual([{ ...row, receivedAt: expect.any(String) }]);
});

test('online, it is stored as queued first and posted at once, with nothing else attached', async () => {
  const server = connectTo(await startStandIn(() => OK));
  await launchApp();
  await send('Hello');
  expect(screen.getByText(THANKS)).toBeTruthy();
  expect(await states()).toEqual(['queued']);
  expect(posts).toHaveLength(1);
  await setOnline(false);
  await setOnline(true);
  await listed('Sent');
  expect(server.requests).toHaveLength(1);
  expect(Object.keys(server.requests[0].body)).toEqual(['id', 'text', 'screen', 'appVersion', 'createdAt']);
});

test('a refused post is failed, and is tried again at each start and on reconnecting until it is sent', async () => {
  const server = connectTo(await startStandIn(() => (server.requests.length < 3 ? { status: 503, json: {} } : OK)));
  await launchApp();
  await send('Hello');
  await listed('Failed, will try again');
  await restartApp();
  await listed('Failed, will try again');
  expect(server.requests).toHaveLength(2);
  await setOnline(false);
  await setOnline(true);
  await listed('Sent');
  await restartApp();
  await letAnswersIn();
  expect(new Set(server.requests.map(({ body }) => body.id)).size).toBe(1);
  expect(server.requests).toHaveLength(3);
});

test('feedback is sent while the phone wrongly says that it is offline', async () => {
  connectTo(await startStandIn(() => OK));
  await setOnline(false, true);
  await launchApp();
  await send('Hello');
  await listed('Sent');
});

test('the text needs 1 to 2,000 characters', async () => {
  connectTo(await startStandIn(() => OK));
  await setOnline(false);
  await launchApp();
  await send('  ');
  expect(screen.getByText('Write a few words first.')).toBeTruthy();
  await typeInto('Your feedback', 'x'.repeat(2001));
  await tap('Send');
  expect(screen.getByText('Feedback can be up to 2,000 characters.')).toBeTruthy();
  expect(await states()).toEqual([]);
  await typeInto('Your feedback', 'x'.repeat(2000));
  await tap('Send');
  expect(await states()).toEqual(['queued']);
});

test('half-typed feedback survives closing the sheet and a failed save, and is cleared by Send', async () => {
  connectTo(await startStandIn(() => OK));
  await setOnline(false);
  await launchApp();
  await write('Half a thought');
  await tap('Low');
  await tap('Close');
  await tap('Send feedback');
  disk.failure = (sql) => sql.startsWith('INSERT INTO FeedbackOutbox') && new Error('The disk is full.');
  await tap('Send');
  expect(screen.getByText(/^Your feedback was not saved/)).toBeTruthy();
  disk.failure = null;
  await tap('Send');
  expect(await storedRows('FeedbackOutbox')).toMatchObject([{ text: 'Half a thought', mood: 2 }]);
  await tap('Send feedback');
  expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('');
});

test('a build with no server address says that it cannot send, and keeps the feedback', async () => {
  await launchApp();
  await write('Hello');
  expect(screen.getByText('This build has no server address, so it cannot send feedback.')).toBeTruthy();
  await tap('Keep on this device');
  expect(screen.queryByText(THANKS)).toBeNull();
  expect(await states()).toEqual(['queued']);
});

test('failed feedback is tried again on returning to the app', async () => {
  const server = connectTo(await startStandIn(() => (server.requests.length < 2 ? { status: 503, json: {} } : OK)));
  AppState.addEventListener.mockClear();
  await launchApp();
  await send('Hello');
  await listed('Failed, will try again');
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await listed('Sent');
});
