import assert from 'node:assert/strict';
import { test } from 'node:test';
import { problem } from '../../../model/basics/problems.js';
import { MAX_BACKUP_BYTES } from '../../../model/storage/backupFile/fileText.js';
import { readBackup } from '../../../model/storage/backupFile/readBackup.js';
import { SCHEMA_VERSION } from '../../../model/storage/store.js';
import { fileOf } from '../../support/backupFile.js';
import '../../support/english.js';
import { sampleOf } from './diaries.js';

const { problemText } = await import('../../../viewmodel/language/problems/index.js');

const INVALID = "This file isn't a valid backup";
// Enough items for their schema to be compiled, as in real diaries.
const DAYS = 90;
const SAMPLE = sampleOf(DAYS);
SAMPLE.tables.MoodEntry[0].note = 'Crème brûlée 🍮\r\nline two';
const TEXT = JSON.stringify(SAMPLE);

const read = async (content, chunkBytes) => {
  const tables = {};
  const onRows = (table, rows) => (tables[table] ??= []).push(...rows);
  return { ...(await readBackup(fileOf(content, chunkBytes), { onRows })), tables };
};

const edited = (edit) => {
  const backup = JSON.parse(TEXT);
  edit(backup.tables, backup);
  return JSON.stringify(backup);
};

const withKeysReversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

const RESAVED = {
  're-indented': JSON.stringify(SAMPLE, null, '\t'),
  'with its keys reordered': JSON.stringify(SAMPLE, withKeysReversed),
  'with a byte-order mark and CRLF': `\ufeff${JSON.stringify(SAMPLE, null, 2).replaceAll('\n', '\r\n')}\r\n`,
  'with escapes for all but ASCII': TEXT.replace(
    /[^ -~]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`,
  ),
  'without its null fields': JSON.stringify(SAMPLE, (_, value) => value ?? undefined),
};

for (const [change, text] of Object.entries(RESAVED)) {
  test(`a backup ${change} reads the same`, async () => assert.deepEqual(await read(text), await read(TEXT)));
}

test('a backup reads the same wherever its chunks end, and its progress only rises', async () => {
  const text = JSON.stringify(sampleOf(2)).replaceAll('Slept in', 'Crème 🍮');
  assert.deepEqual(await read(text, 17), await read(text));
  const shares = [];
  await readBackup(fileOf(text, 1000), { onProgress: (share) => shares.push(share) });
  assert.deepEqual(
    shares,
    shares.toSorted((a, b) => a - b),
  );
  assert.deepEqual([shares[0] < 0.1, shares.at(-1)], [true, 1]);
});

const partIn = (items) => items.find((item) => item.parentItemId);
const parentIn = (items) => items.find((item) => item.id === partIn(items).parentItemId);

const REFUSED = [
  ['', /^The file is empty\.$/],
  ['\ufeff \r\n', /^The file is empty\.$/],
  [TEXT.slice(0, -40), /cut short or damaged/],
  ['date,meal\n2027-01-06,toast', /another kind of file/],
  ['null', /another kind of file/],
  ['[]', /another kind of file/],
  ['{}', /no valid schemaVersion/],
  [Buffer.from('ffd8ffe000104a464946', 'hex'), /^It is a photo/],
  [Buffer.from('504b03041400e9ff', 'hex'), /^It is a zip/],
  [Buffer.from('9c01ff', 'hex'), /another kind of file/],
  [Buffer.from(TEXT.slice(0, TEXT.indexOf('🍮') + 2)).subarray(0, -1), /cut short or damaged/],
  [`${TEXT}${TEXT}`, /More follows/],
  [TEXT.replace('"tables":{', '"tables":{"Settings":[],'), /table “Settings” twice/],
  [Buffer.from(TEXT.replace(/[^ -ÿ]/g, '?'), 'latin1'), /not UTF-8 text/],
  [Buffer.from(`\ufeff${TEXT}`, 'utf16le'), /not UTF-8 text/],
  [edited((_, backup) => (backup.schemaVersion = '1')), /no valid schemaVersion/],
  [edited((_, backup) => (backup.exportedAt = 'today')), /no valid exportedAt/],
  [edited((_, backup) => delete backup.tables), /no tables/],
  [edited((_, backup) => (backup.tables = {})), /^The Meal table is missing\.$/],
  [edited((tables) => delete tables.WaterEntry), /^The WaterEntry table is missing\.$/],
  [edited((tables) => (tables.WaterEntry = null)), /not a list of rows/],
  [edited((tables) => (tables.Weights = [{ kg: 70 }])), /unknown table “Weights”/],
  [edited((tables) => (tables.MoodEntry[1].notes = 'typed')), /^MoodEntry row 2 has the unknown field “notes”\.$/],
  [edited((tables) => (tables.MealItem[0].overrides.iron = { value: 1 })), /unknown field “overrides.iron”/],
  [edited((tables) => (tables.Recipe[0].items[0].children = [])), /unknown field “items.0.children”/],
  [TEXT.replace('"ml":', '"__proto__":{},"ml":'), /unknown field “__proto__”/],
  [edited((tables) => (tables.WaterEntry[2].ml = 3001)), /^WaterEntry row 3 has an invalid “ml”\.$/],
  [edited((tables) => delete tables.WaterEntry[0].ml), /^WaterEntry row 1 has no “ml”\.$/],
  [edited((tables) => (tables.Meal[0].date = '2027-02-29')), /^Meal row 1 has an invalid “date”\.$/],
  [edited(({ MealItem }) => (MealItem[0].grams = '12')), /^MealItem row 1 has an invalid “grams”\.$/],
  [
    edited(({ MealItem }) => (partIn(MealItem).food.category = 'soup')),
    /^MealItem row \d+ has an invalid “food.category”/,
  ],
  [
    edited(({ Recipe }) => (Recipe[0].items[1].food.category = '')),
    /^Recipe row 1 has an invalid “items.1.food.category”/,
  ],
  [edited(({ OwnFood }) => (OwnFood[0].category = 'constructor')), /^OwnFood row 1 has an invalid “category”/],
  [edited((tables) => (tables.Meal[0] = 7)), /^Meal row 1 is not a set of fields\.$/],
  [edited((tables) => tables.StepsEntry.push(tables.StepsEntry[0])), /same date as an earlier row/],
  [edited((tables) => tables.Settings.push({})), /^Settings row 2 has the same id/],
  [edited(({ Meal }) => ([Meal[0].id, Meal[1].id] = ['\ud800', '\ud801'])), /^Meal row 2 has the same id/],
  [edited((tables) => tables.Meal.shift()), /^MealItem row 1 belongs to a meal that is not in the file\.$/],
  [edited(({ MealItem }) => (partIn(MealItem).parentItemId = 'gone')), /not in the same meal/],
  [edited(({ Meal, MealItem }) => (partIn(MealItem).mealId = Meal.at(-1).id)), /not in the same meal/],
  [edited(({ MealItem }) => (parentIn(MealItem).parentItemId = partIn(MealItem).id)), /a part of itself/],
  [edited(({ MealItem }) => (parentIn(MealItem).kind = 'food')), /has parts but is not split or combined/],
  [edited(({ MealItem }) => (partIn(MealItem).kind = 'split')), /is split but has no parts/],
  [
    edited(({ Recipe }) => (Recipe[1].items[0].parentItemId = 'gone')),
    /^Recipe row 2 has an item that is a part of an/,
  ],
  [edited(({ Recipe }) => Recipe[0].items.push(Recipe[0].items[0])), /has an item that has the same id/],
];

test('a corrupt file is refused with its cause', async () => {
  for (const [content, cause] of REFUSED) {
    const refusal = await read(content).catch((error) => error);
    const [message, reason, detail] = [refusal.message, refusal.reason, refusal.detail].map(problemText);
    assert.equal(message, INVALID, String(cause));
    assert.ok(cause.test(reason) || cause.test(detail), `${cause}: ${reason} ${detail}`);
    assert.doesNotMatch(reason, /UTF|JSON|schemaVersion|exportedAt|table|row/);
  }
});

test('a file from a newer version asks for an update, whatever else it holds', () =>
  assert.rejects(
    read(JSON.stringify({ tables: { Meal: [7], Pantry: [] }, schemaVersion: SCHEMA_VERSION + 1, diary: [] })),
    {
      message: problem('newerBackup'),
      reason: problem('updateToRestore'),
    },
  ));

test('a file over the size limit is refused before it is read', () =>
  assert.rejects(readBackup({ size: MAX_BACKUP_BYTES + 1, read: () => assert.fail('It was read.') }), {
    message: problem('invalidBackup'),
    reason: problem('fileTooLarge', { megabytes: 251, max: 250 }),
  }));

test('the size limit is well above twenty years of use', () => {
  const twentyYears = (Buffer.byteLength(TEXT) / DAYS) * 365.25 * 20;
  assert.ok(MAX_BACKUP_BYTES > 2 * twentyYears, `Twenty years take ${twentyYears} bytes.`);
});

test('ids of foods, recipes and regular activities may point to nothing', async () => {
  const text = edited((tables) => Object.assign(tables, { Recipe: [], OwnFood: [], SavedActivity: [] }));
  assert.ok((await read(text)).tables.Meal.some((meal) => meal.recipeId));
});
