import Database from 'libsql';
import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { feedbackFile } from '../../../server/feedbackStore.js';
import { feedbackPost, serverFor } from './requests.js';
import { scratchPath } from '../backup/diaries.js';
import { startServer } from '../../support/server.js';

test('feedback survives a kill straight after its 200, and a repeated id is stored once', async (t) => {
  const first = await serverFor(t);
  assert.equal((await first.post('/feedback', feedbackPost({ mood: 4 }))).status, 200);
  await first.kill('SIGKILL');

  const second = await serverFor(t, { DATA_DIR: first.dataDir });
  const repeats = await Promise.all([1, 2, 3].map(() => second.post('/feedback', feedbackPost({ text: 'Again' }))));
  assert.ok(repeats.every(({ status }) => status === 200));
  assert.deepEqual(
    second.feedback().map(({ receivedAt, ...post }) => post),
    [feedbackPost({ mood: 4 })],
  );
});

test('feedback is checked, just inside and just outside each limit', async (t) => {
  const server = await serverFor(t);
  const taken = [{ text: 'é'.repeat(2000) }, { text: 'x' }, { mood: 1 }, { mood: 5 }, { mood: null }];
  const refused = [
    ...[{ text: 'é'.repeat(2001) }, { text: ' ' }, { mood: 0 }, { mood: 6 }, { mood: 2.5 }, { mood: '3' }],
    ...[{ id: '' }, { screen: undefined }, { screen: 'x'.repeat(101) }, { appVersion: 1 }, { createdAt: 'today' }],
  ];
  for (const [index, fields] of [...taken, ...refused].entries()) {
    const { status } = await server.post('/feedback', feedbackPost({ id: `post-${index}`, ...fields }));
    assert.equal(status, taken.includes(fields) ? 200 : 400, JSON.stringify(fields));
  }
  assert.equal(server.feedback().length, taken.length);
});

test('feedback that cannot be stored gets a 500, and its text is not logged', async (t) => {
  const server = await serverFor(t);
  const db = new Database(feedbackFile(server.dataDir));
  db.exec("CREATE TRIGGER Full BEFORE INSERT ON Feedback BEGIN SELECT RAISE(ABORT, 'disk full'); END");
  db.close();
  const { status, json } = await server.post('/feedback', feedbackPost());
  assert.deepEqual([status, json], [500, { error: 'Internal Server Error' }]);
  await server.kill();
  assert.match(server.output(), /\/feedback failed: SQLITE/);
  assert.doesNotMatch(server.output(), /Month view/);
});

test('npm run feedback shows each post, with control characters made harmless', async (t) => {
  const server = await serverFor(t);
  assert.match(server.showFeedback(), /^No feedback/);
  const text = 'Café 🙂\u001b[2J\u0000\u009b\u202e\rnext\nline';
  await server.post('/feedback', feedbackPost({ text, screen: 'Home\nDay', mood: 2 }));
  const [heading, ...lines] = server.showFeedback().trimEnd().split('\n');
  assert.match(heading, /Z · Home\\u000aDay · version 0\.1\.0 · mood 2 of 5$/);
  assert.deepEqual(lines, ['    Café 🙂\\u001b[2J\\u0000\\u009b\\u202e\\u000dnext', '    line']);
  assert.equal(server.feedback()[0].text, text);
});

test('a data folder that cannot be written to stops the start, and says what to do', async (t) => {
  const path = scratchPath(t);
  // Root may write anywhere but inside a file.
  if (process.getuid() === 0) writeFileSync(path, '');
  else mkdirSync(path, { mode: 0o500 });
  await assert.rejects(
    startServer({ DATA_DIR: path }),
    /did not start\. The data folder .* cannot be written to .* set DATA_DIR/,
  );
});
