import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ACTIVITY_TYPES, kcalOut, metOf } from '../../../model/diary/activities.js';
import { activityForm } from '../../../model/diary/forms/activity.js';
import { loadRegulars, saveActivity } from '../../../model/storage/activities.js';
import { setBodyWeight } from '../../../model/storage/bodyWeight.js';
import { loadLatestNewDraft, putFormDraft } from '../../../model/storage/formDrafts.js';
import { saveSteps } from '../../../model/storage/steps.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { submit } from './submit.js';

const RIDE = { type: 'cycling', intensity: 'vigorous', minutes: '30' };

let store;
beforeEach(async () => {
  store = await openStore(openSqlite());
});

const rows = (table) => store.read((session) => session.select(table, 'ORDER BY 1'));
const weigh = (kg) => store.write((session) => setBodyWeight(session, kg));
const log = (id, typed, options) => {
  const entry = { id, createdAt: '2027-01-06T12:00:00Z', ...submit(activityForm, typed).row };
  return store.write((session) => saveActivity(session, entry, options));
};
const figures = async () => (await rows('ActivityEntry')).map((entry) => [entry.kcalOut, entry.weightKg]);

test('at least 40 types are listed, and more effort is never a lower MET', () => {
  assert.ok(ACTIVITY_TYPES.length >= 40);
  for (const type of [...ACTIVITY_TYPES, 'Free text']) {
    const [light, moderate, vigorous] = ['light', 'moderate', 'vigorous'].map((intensity) =>
      metOf({ type, intensity }),
    );
    assert.ok(light > 1 && light <= moderate && moderate <= vigorous, type);
  }
});

test('kcal out is MET x kg x hours', () => {
  assert.equal(kcalOut({ type: 'Walking', intensity: 'moderate', minutes: 60 }, 70), 245);
  assert.equal(kcalOut({ type: ' WALKING ', intensity: null, minutes: 60 }, 70), 245);
  assert.equal(kcalOut({ type: 'constructor', intensity: 'vigorous', minutes: 30 }, 80), 240);
  assert.equal(kcalOut({ type: 'Walking', minutes: null }, 70), null);
  assert.equal(kcalOut({ type: 'Walking', minutes: 60 }, null), null);
});

test('a first weight fills in earlier entries, and a later one rewrites none', async () => {
  await log('a', RIDE);
  assert.deepEqual(await figures(), [[null, null]]);
  await weigh(70);
  await weigh(90);
  await log('b', RIDE);
  await weigh(null);
  assert.deepEqual(await figures(), [
    [350, 70],
    [450, 90],
  ]);
});

test('an edit is worked out with the weight that the entry had', async () => {
  await weigh(70);
  await log('a', { type: 'Cycling' });
  await weigh(90);
  await log('a', { ...RIDE, minutes: '60' });
  assert.deepEqual(await figures(), [[700, 70]]);
});

test('a regular is saved once, counts each entry once, and the most used comes first', async () => {
  await log('a', { type: 'Aerobics' }, { newRegularId: 'aerobics' });
  await log('b', RIDE, { newRegularId: 'ride' });
  await log('c', RIDE, { newRegularId: 'twin' });
  await log('d', { ...RIDE, minutes: '45', savedActivityId: 'ride' });
  await log('d', { ...RIDE, minutes: '50', savedActivityId: 'ride' });
  await log('e', { type: 'Yoga', savedActivityId: 'ride' });
  const regulars = await store.read(loadRegulars);
  assert.deepEqual(
    regulars.map(({ id, minutes, useCount }) => [id, minutes, useCount]),
    [
      ['ride', 30, 3],
      ['aerobics', null, 1],
    ],
  );
  assert.equal((await rows('ActivityEntry')).at(-1).savedActivityId, null);
});

test('a regular needs a name', () => {
  assert.equal(
    submit(activityForm, { minutes: '5', regular: true }).problem,
    'Name the activity to save it as regular.',
  );
});

test('steps are one figure a day, which can be 0 or cleared', async () => {
  const save = (date, steps) => store.write((session) => saveSteps(session, { date, steps }));
  await save('2027-01-05', 900);
  await save('2027-01-06', 0);
  await save('2027-01-05', null);
  assert.deepEqual(await rows('StepsEntry'), [{ date: '2027-01-06', steps: 0 }]);
});

test('drafts of one day stand side by side, and an edit is never resumed as a new entry', async () => {
  const date = '2027-01-06';
  await log('saved', RIDE);
  await store.write(async (session) => {
    for (const [second, key] of ['first', 'second', 'second', 'saved'].entries()) {
      await putFormDraft(session, { form: 'Activity', key, date, fields: { date }, now: new Date(second * 1000) });
    }
  });
  assert.equal((await rows('FormDraft')).length, 3);
  const latest = await store.read((session) => loadLatestNewDraft(session, 'Activity', 'ActivityEntry', date));
  assert.equal(latest.entryId, 'second');
});
