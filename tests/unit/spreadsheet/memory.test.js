import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { sampleOf, scratchPath } from '../backup/diaries.js';

test('two years are written whole, without being held in memory', (t) => {
  const path = scratchPath(t);
  const backup = sampleOf(730);
  writeFileSync(path, JSON.stringify(backup));
  const args = ['tools/query.js', 'spreadsheet', path, 'entries'];
  const { stdout, stderr } = spawnSync(process.execPath, args, { maxBuffer: 2 ** 26, encoding: 'utf8' });
  const rows = parse(stdout, { bom: true, columns: true });
  assert.equal(rows.filter((row) => row['Kind of entry'] === 'Water').length, backup.tables.WaterEntry.length);
  assert.ok(JSON.parse(stderr).peakHeapMb < 8, stderr);
});
