import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { runs, sampleOf, scratchPath } from './diaries.js';

// Held whole, three years would not fit the quick run's heap.
const [YEARS, HEAP_MB] = runs([3, 48], [40, 128]);

test(`${YEARS} years restore and export in a heap of ${HEAP_MB} MB`, (t) => {
  const path = scratchPath(t);
  const backup = sampleOf(YEARS * 365);
  writeFileSync(path, JSON.stringify(backup));
  const args = [`--max-old-space-size=${HEAP_MB}`, 'tools/query.js', 'backup', path];
  const { tables } = JSON.parse(execFileSync(process.execPath, args, { maxBuffer: 2 ** 28 }));
  for (const [table, rows] of Object.entries(backup.tables)) assert.equal(tables[table].length, rows.length);
});
