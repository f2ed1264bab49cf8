import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startServer } from '../../support/server.js';
import { feedbackPost, serverFor } from './requests.js';

test('POST /parse-meal answers with the built-in parser’s items', async (t) => {
  const { post } = await serverFor(t);
  const { status, json } = await post('/parse-meal', { text: '2 eggs, 30 g de fromage en laptop' });
  assert.equal(status, 200);
  assert.deepEqual(json.items, [
    { label: 'eggs', quantity: 2, unit: 'piece', grams: 100 },
    { label: 'fromage', quantity: 30, unit: 'g', grams: 30 },
    { label: 'laptop', quantity: null, unit: null, grams: null },
  ]);
  assert.deepEqual((await post('/parse-meal', { text: ' ' })).json, { items: [] });
});

test('meal text is checked, just inside and just outside each limit', async (t) => {
  const { post } = await serverFor(t);
  const cases = [
    [200, { text: 'egg,'.repeat(500) }],
    [200, { text: '\u0001'.repeat(2000) }],
    [400, { text: `${'egg,'.repeat(500)}x` }],
    [400, { text: '🍎'.repeat(1001) }],
    [400, { text: 2 }],
    [400, {}],
    [400, 'null'],
    [400, '{"text":'],
    [413, { text: 'x'.repeat(40000) }],
  ];
  for (const [status, body] of cases) assert.equal((await post('/parse-meal', body)).status, status);
});

test('neither meal text nor a client’s address is stored or logged', async (t) => {
  const server = await serverFor(t);
  const from = { 'X-Forwarded-For': '203.0.113.9' };
  await server.post('/parse-meal', { text: 'rhubarb crumble' }, from);
  await server.post('/parse-meal', '{"text": rhubarb', from);
  await server.post('/feedback', feedbackPost({ meal: 'rhubarb' }), from);
  await server.kill();
  const files = readdirSync(server.dataDir).map((file) => readFileSync(join(server.dataDir, file), 'latin1'));
  const kept = [server.output(), ...files].join('\n');
  assert.match(kept, /Month view/);
  assert.doesNotMatch(kept, /rhubarb|203\.0\.113/);
});

test('only the health route can be read', async (t) => {
  const { url } = await serverFor(t);
  assert.deepEqual(await (await fetch(`${url}/health`)).json(), { ok: true });
  for (const path of ['/', '/feedback', '/parse-meal', '/feedback.db']) {
    assert.equal((await fetch(url + path)).status, 404);
  }
});

test('a web build on another origin may post', async (t) => {
  const { url, post } = await serverFor(t);
  const origin = { Origin: 'http://localhost:8081' };
  const asks = { 'Access-Control-Request-Method': 'POST', 'Access-Control-Request-Headers': 'content-type' };
  const preflight = await fetch(`${url}/feedback`, { method: 'OPTIONS', headers: { ...origin, ...asks } });
  assert.equal(preflight.status, 204);
  assert.equal(preflight.headers.get('Access-Control-Allow-Headers'), 'content-type');
  assert.equal((await post('/parse-meal', { text: 'tea' }, origin)).headers.get('Access-Control-Allow-Origin'), '*');
});

const statusesFor = async ({ post }, clients) => {
  const statuses = [];
  for (const client of clients) {
    statuses.push((await post('/parse-meal', { text: 'tea' }, { 'X-Forwarded-For': client })).status);
  }
  return statuses;
};

test('behind a trusted proxy, each client has a limit of its own', async (t) => {
  const server = await serverFor(t, { RATE_LIMIT: '2' });
  const clients = ['203.0.113.1', '203.0.113.1', '203.0.113.1', '203.0.113.2', '203.0.113.7, 203.0.113.1'];
  assert.deepEqual(await statusesFor(server, clients), [200, 200, 429, 200, 429]);
  for (let round = 0; round < 3; round++) assert.equal((await fetch(`${server.url}/health`)).status, 200);
});

test('a forwarded address from anyone else is ignored', async (t) => {
  const server = await serverFor(t, { RATE_LIMIT: '2', TRUST_PROXY: '192.0.2.1' });
  assert.deepEqual(await statusesFor(server, ['203.0.113.1', '203.0.113.2', '203.0.113.3']), [200, 200, 429]);
});

test('a wrong setting stops the start and is named', async (t) => {
  const { dataDir } = await serverFor(t);
  await assert.rejects(startServer({ DATA_DIR: dataDir, PORT: 'eighty' }), /did not start[^]*PORT/);
  await assert.rejects(startServer({ DATA_DIR: dataDir, LLM_MODEL: 'small' }), /Set both LLM_BASE_URL and LLM_MODEL/);
});
