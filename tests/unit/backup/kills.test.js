import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { chanceFrom } from '../../../tools/sample/chance.js';
import { mealOf } from '../../support/diary.js';
import { exportText, runs, sampleOf, scratchPath } from './diaries.js';
import { STEPS_PER_RESTORE, takeStep } from './killedSteps.js';

const PROGRAM = fileURLToPath(new URL('./killedSteps.js', import.meta.url));
const INPUTS = {
  backups: [sampleOf(8), sampleOf(5, '2020-06-01')],
  meal: mealOf('2 eggs, toast and coffee', '2027-01-06'),
};

/** Kills the program `delayMs` after it has reported `steps` steps. Gives the last step that it reported. */
const runAndKill = async (args, steps, delayMs) => {
  const child = spawn(process.execPath, [PROGRAM, ...args], { stdio: ['ignore', 'pipe', 'inherit'] });
  let reports = '';
  let timer;
  child.stdout.on('data', (chunk) => {
    reports += chunk;
    if (reports.split('\n').length > steps) timer ??= setTimeout(() => child.kill('SIGKILL'), delayMs);
  });
  const [, signal] = await once(child, 'close');
  assert.equal(signal, 'SIGKILL');
  return Number(reports.trim().split('\n').at(-1));
};

/** The diary after `last`, had nothing been killed. */
const expectedAfter = async (store, last) => {
  for (let step = last - (last % STEPS_PER_RESTORE); step <= last; step++) await takeStep(store, step, INPUTS);
  return exportText(store);
};

/** Reads a copy, so that the next process meets the files just as the kill left them. */
const survivorOf = async (path) => {
  const copy = `${path}.${Date.now()}.copy`;
  for (const suffix of ['', '-wal']) copyFileSync(path + suffix, copy + suffix);
  const db = openSqlite(copy);
  assert.deepEqual(await db.getAllAsync('PRAGMA integrity_check', []), [{ integrity_check: 'ok' }]);
  const text = await exportText(await openStore(db));
  await db.closeAsync();
  for (const suffix of ['', '-wal', '-shm']) rmSync(copy + suffix, { force: true });
  return text;
};

test('killing the process during saves and restores loses nothing that was reported saved', async (t) => {
  const path = scratchPath(t);
  writeFileSync(`${path}.json`, JSON.stringify(INPUTS));
  const undisturbed = await openStore(openSqlite());
  const chance = chanceFrom('kills');
  const killed = { inSave: 0, inRestore: 0 };
  let next = 0;
  for (let kill = 0; kill < runs(10, 200); kill++) {
    const args = [path, `${path}.json`, String(next)];
    const reported = await runAndKill(args, chance.between(1, STEPS_PER_RESTORE), chance.between(0, 15));
    const survivor = await survivorOf(path);
    // The step under way may be stored without having been reported, but only whole.
    const stored = survivor === (await expectedAfter(undisturbed, reported)) ? reported : reported + 1;
    assert.equal(survivor, await expectedAfter(undisturbed, stored), `kill ${kill}, after step ${reported}`);
    killed[(reported + 1) % STEPS_PER_RESTORE === 0 ? 'inRestore' : 'inSave'] += 1;
    next = stored + 1;
  }
  t.diagnostic(JSON.stringify({ ...killed, steps: next }));
});
