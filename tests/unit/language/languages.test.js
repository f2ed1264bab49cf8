import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { INTERFACE_LANGUAGES } from '../../../locales/index.js';
import { LANGUAGES } from '../../../model/foods/names.js';
import { PROJECT_DIR } from '../../../tools/lib/expo.js';
import { locales } from '../../../tools/messages/catalogue.js';
import '../../support/english.js';

const { PROBLEM_TABLES } = await import('../../../viewmodel/language/problems/index.js');

const read = (...path) => readFileSync(join(PROJECT_DIR, ...path), 'utf8');

const found = (text, pattern) => [...text.matchAll(pattern)].map(([, part]) => part);

test('every list of the languages names the same ones', () => {
  const { expo } = JSON.parse(read('app.json'));
  for (const list of [
    Object.keys(INTERFACE_LANGUAGES),
    locales,
    ['en', ...Object.keys(expo.locales)],
    expo.plugins.find(([name]) => name === 'expo-localization')[1].supportedLocales,
    found(read('locales/pluralRules.js'), /locale-data\/(\w+)/g),
  ]) {
    assert.deepEqual(new Set(list), new Set(LANGUAGES));
  }
});

test('every problem has exactly one sentence', () => {
  const worded = PROBLEM_TABLES.flatMap(Object.keys);
  const raised = ['model', 'viewmodel', 'components'].flatMap((folder) =>
    readdirSync(join(PROJECT_DIR, folder), { recursive: true })
      .filter((name) => /\.jsx?$/.test(name))
      .flatMap((name) => found(read(folder, name), /\bproblem\('(\w+)'/g)),
  );
  assert.ok(raised.includes('sleepTooLong'));
  assert.deepEqual(
    raised.filter((code) => worded.filter((other) => other === code).length !== 1),
    [],
  );
});
