import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openJson } from '../../../model/storage/backupFile/jsonReader.js';
import { wellFormedJson } from '../../../model/storage/rowSql.js';
import { runs } from './diaries.js';

const walk = async (json) => {
  const [first, found] = [await json.peek(), []];
  if (first === '[') await json.eachBatch((values) => found.push(...values));
  else if (first === '{') await json.eachField(async (name) => found.push([name, await walk(json)]));
  else return json.value();
  return first === '[' ? found : Object.fromEntries(found);
};

const readInPieces = async (text, length) => {
  let at = 0;
  const json = openJson(async () => (at < text.length ? text.slice(at, (at += length)) : null));
  const value = await walk(json);
  await json.end();
  return value;
};

const outcome = async (read) => {
  try {
    return { value: await read() };
  } catch (error) {
    return { error: error.name };
  }
};

const marks = fc.constantFrom(...'{}[]",:\\ \n1e.-', '', 'null', '\u00a0');
const value = fc.jsonValue({ maxDepth: 4, stringUnit: marks.filter((mark) => mark.length === 1) });
const sound = fc
  .tuple(fc.array(value), value, fc.nat(2))
  .map(([rows, other, indent]) => JSON.stringify({ rows, other, inner: { rows } }, null, indent));
const changed = fc.tuple(sound, fc.nat(), fc.nat(2), marks).map(([text, place, length, mark]) => {
  const at = 1 + (place % text.length);
  return text.slice(0, at) + mark + text.slice(at + length);
});

test('in pieces of any length, the reader accepts, reads and refuses what JSON.parse does', async () => {
  const agrees = async (text, length) =>
    assert.deepEqual(
      await outcome(() => readInPieces(text, length)),
      await outcome(() => JSON.parse(wellFormedJson(text))),
    );
  const property = fc.asyncProperty(fc.oneof(sound, changed, changed), fc.integer({ min: 1, max: 80 }), agrees);
  await fc.assert(property, { seed: 4, numRuns: runs(1000, 10000) });
});
