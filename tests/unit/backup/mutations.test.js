import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summariseDay } from '../../../model/diary/daySummary.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { recipeFromRow } from '../../../model/recipes/rows.js';
import { gradeFood } from '../../../model/nutrition/foodGrade.js';
import { readBackup } from '../../../model/storage/backupFile/readBackup.js';
import { RefusedBackup } from '../../../model/storage/backupFile/refusals.js';
import { loadDayAndDrafts, loadDays } from '../../../model/storage/days.js';
import { TABLES } from '../../../model/storage/tables.js';
import { chanceFrom } from '../../../tools/sample/chance.js';
import { fileOf } from '../../support/backupFile.js';
import { exportText, restoreText, runs, sampleOf, storeWith, tablesIn } from './diaries.js';

const TEXT = JSON.stringify(sampleOf(4));
const VALUES = [null, true, 0, -1, 3, 1.5, 1e300, '', 'text', '12', [], [[]], {}, { id: 'x' }, 'x'.repeat(5000)];
const DATES = ['2027-02-30', '2027-13-01', '27-01-06', '2027-1-6', '2027-01-06T25:00:00Z', '2027-01-06T12:00:00'];

/** Every `[holder, key]` under a value. */
const placesIn = (holder) =>
  Object.entries(holder).flatMap(([key, value]) => [
    [holder, key],
    ...(typeof value === 'object' && value !== null ? placesIn(value) : []),
  ]);

const editing = (edit) => (chance) => {
  const backup = JSON.parse(TEXT);
  edit(backup, chance);
  return JSON.stringify(backup);
};

const atPlace = (edit, fits = () => true) =>
  editing((backup, chance) => edit(...chance.pick(placesIn(backup).filter(([, key]) => fits(key))), chance));

const inItems = (edit) =>
  editing(({ tables }, chance) =>
    edit(chance.happens(0.7) ? tables.MealItem : chance.pick(tables.Recipe).items, chance),
  );

const inTable = (edit) => editing(({ tables }, chance) => edit(chance.pick(Object.values(tables)), chance));

const MUTATIONS = {
  'cut short': (chance) => TEXT.slice(0, chance.between(0, TEXT.length - 1)),
  'a changed character': (chance) => {
    const at = chance.between(0, TEXT.length - 1);
    return TEXT.slice(0, at) + chance.pick([...'{}[]",:\\0 9e-\u0000é']) + TEXT.slice(at + 1);
  },
  'a wrong type': atPlace((holder, key, chance) => (holder[key] = chance.pick(VALUES))),
  'a missing field': atPlace((holder, key) => delete holder[key]),
  'a renamed field': atPlace((holder, key) => (holder[`${key}_`] = holder[key]), isNaN),
  'an impossible date': atPlace(
    (holder, key, chance) => (holder[key] = chance.pick(DATES)),
    (key) => /^date$|time$|At$/i.test(key),
  ),
  'a duplicate id': inTable((rows, chance) => rows.push(chance.pick(rows))),
  'a missing row': inTable((rows, chance) => rows.splice(chance.between(0, rows.length - 1), 1)),
  'another parent': inItems(
    (items, chance) => (chance.pick(items).parentItemId = chance.pick([...items, { id: 'gone' }]).id),
  ),
  'a parent loop': inItems((items, chance) => {
    const loop = Array.from({ length: chance.between(1, 3) }, () => chance.pick(items));
    loop.forEach((item, at) => Object.assign(item, { kind: 'split', parentItemId: loop.at(at - 1).id }));
  }),
  'deeply nested items': inItems((items, chance) => {
    for (let levels = chance.pick([5, 48, 49, 50, 2000]), inner = items[0]; levels > 0; levels--) {
      const outer = { ...inner, id: chance.newId(), kind: 'combined' };
      inner.parentItemId = outer.id;
      items.push(outer);
      inner = outer;
    }
  }),
  'deeply nested JSON': (chance) => {
    const depth = chance.pick([10, 1001, 100000]);
    const marked = atPlace((holder, key) => (holder[key] = 'DEEP'))(chance);
    return marked.replace('"DEEP"', '['.repeat(depth) + ']'.repeat(depth));
  },
};

/** Whatever the file says is in the diary; a field that it leaves out may have gained its default. */
const assertHolds = (stored, given, where) => {
  if (typeof given === 'number') return assert.ok(Math.abs(stored - given) <= Math.abs(given) * 1e-14, where);
  if (typeof given !== 'object' || given === null) return assert.equal(stored, given, where);
  if (Array.isArray(given)) assert.equal(stored.length, given.length, where);
  return Object.keys(given).forEach((key) => assertHolds(stored[key], given[key], `${where}.${key}`));
};

const withoutDrafts = (tables) => {
  const draftIds = new Set(tables.Meal.filter((meal) => meal.status === 'draft').map((meal) => meal.id));
  const Meal = tables.Meal.filter((meal) => meal.status !== 'draft');
  return { ...tables, Meal, MealItem: tables.MealItem.filter((item) => !draftIds.has(item.mealId)), FormDraft: [] };
};

const assertReadable = async (session, tables) => {
  tables.OwnFood.forEach(gradeFood);
  const dates = Object.values(tables).flatMap((rows) => rows.flatMap((row) => row.date ?? []));
  (await loadDays(session, [...new Set(dates)])).forEach(summariseDay);
  await loadDayAndDrafts(session, '2020-06-01');
  tables.Recipe.forEach((row) => summariseItems(recipeFromRow(row).items));
  assert.deepEqual(await session.query('PRAGMA foreign_key_check'), []);
};

test('a damaged backup restores whole, or is refused with the diary unchanged', async (t) => {
  const store = await storeWith(sampleOf(1, '2020-06-01'));
  const before = await exportText(store);
  const kinds = Object.entries(MUTATIONS);
  const outcomes = { restored: 0, refused: 0 };
  for (let run = 0; run < runs(360, 5000); run++) {
    const [kind, mutate] = kinds[run % kinds.length];
    const text = mutate(chanceFrom(`mutation ${run}`));
    const where = `${kind}, run ${run}`;
    const refusal = await restoreText(store, text).catch((error) => error);
    outcomes[refusal ? 'refused' : 'restored'] += 1;
    if (refusal) {
      assert.ok(refusal instanceof RefusedBackup && refusal.reason, `${where}: ${refusal.stack}`);
      assert.equal(await exportText(store), before, where);
      continue;
    }
    const tables = await tablesIn(store);
    // Only a draft may differ, and only when that is said.
    const { repaired, leftOut } = (await readBackup(fileOf(text))).drafts;
    const [stored, given] = [tables, JSON.parse(text).tables].map((all) =>
      repaired + leftOut > 0 ? withoutDrafts(all) : all,
    );
    for (const table of Object.keys(TABLES)) assertHolds(stored[table], given[table], where);
    await store.read((session) => assertReadable(session, tables));
    await restoreText(store, before);
  }
  t.diagnostic(JSON.stringify(outcomes));
  assert.ok(outcomes.restored > 0 && outcomes.refused > outcomes.restored);
});
