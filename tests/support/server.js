import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

/**
 * The real server, as a process of its own on loopback, with an empty data folder unless `settings` name one.
 * It takes no settings from the developer's shell. Tests run from the project's root.
 */
export const startServer = async (settings = {}) => {
  const dataDir = settings.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'diary-server-'));
  const env = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, ...settings };
  const child = spawn(process.execPath, ['server/index.js'], { env });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const collect = (chunk) => {
      output += chunk;
      const address = /listening on (\S+),/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    closed.then(() => reject(new Error(output)), reject);
  });
  const showFeedback = (...options) =>
    execFileSync(process.execPath, ['server/showFeedback.js', ...options], { env, encoding: 'utf8', stdio: 'pipe' });
  /** Resolves to the exit code. */
  const kill = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await closed)[0];
  };
  return {
    url,
    dataDir,
    output: () => output,
    showFeedback,
    feedback: () => (showFeedback('--json').match(/.+/g) ?? []).map((line) => JSON.parse(line)),
    kill,
    stop: async () => {
      await kill();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
};

/**
 * A server on loopback for the answers that the real one, or a model, must not be relied on to give.
 * `answer(body)` resolves to `{ status?, json }` or `{ status?, raw }`, whenever it likes.
 */
export const startStandIn = async (answer) => {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = JSON.parse(await text(request));
    requests.push({ path: request.url, headers: request.headers, body });
    const { status = 200, json, raw = JSON.stringify(json) } = await answer(body);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(raw);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    stop: () => server.close().closeAllConnections(),
  };
};

/** An answer that waits until `release(answer)` is called. */
export const heldAnswer = () => {
  let release;
  const answer = new Promise((resolve) => (release = resolve));
  return { answer: () => answer, release };
};

export const replyOf = (...items) => ({
  items: items.map(([label, quantity = null, unit = null, grams = null]) => ({ label, quantity, unit, grams })),
});
