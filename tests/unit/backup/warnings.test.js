import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TABLES } from '../../../model/storage/tables.js';
import '../../support/english.js';
import { overviewOfBackup } from './diaries.js';

const { lossText } = await import('../../../components/settings/backupWords.js');

const diary = (waterDates, others = {}) =>
  overviewOfBackup({
    tables: {
      ...Object.fromEntries(Object.keys(TABLES).map((table) => [table, []])),
      WaterEntry: waterDates.map((date) => ({ date })),
      ...others,
    },
  });

const DATES = ['2027-01-05', '2027-01-06'];

test('a backup that holds less than the diary says what would be lost', () => {
  assert.equal(
    lossText(diary([]), diary(DATES)),
    'This backup has no entries. Restoring it deletes the 2 entries in your diary.',
  );
  assert.equal(
    lossText(diary(['2020-01-01', '2020-01-02', '2020-01-03']), diary(DATES)),
    'This backup ends on 3 Jan 2020. Restoring it deletes what you logged since.',
  );
  assert.equal(lossText(diary(DATES.slice(1)), diary(DATES)), 'This backup has 1 entry fewer than your diary.');
  assert.equal(
    lossText(diary([]), diary([], { Recipe: [{}], OwnFood: [{}] })),
    'This backup holds less than your diary: recipes, own foods.',
  );
});

test('a backup that holds as much as the diary has no warning', () => {
  for (const present of [[], DATES.slice(0, 1), DATES]) assert.equal(lossText(diary(DATES), diary(present)), null);
});
