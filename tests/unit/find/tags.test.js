import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tagCalled } from '../../../model/diary/tags.js';
import { reverseChanges } from '../../../model/storage/session.js';
import { openStore } from '../../../model/storage/store.js';
import { loadTags, nameTag, removeTag, saveMoodEntry } from '../../../model/storage/tags.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { entryOn } from '../../support/workedWeek.js';
import { tablesIn } from '../backup/diaries.js';

const save = (store, tagIds) =>
  store.write((session) => saveMoodEntry(session, entryOn('2027-01-05', { mood: 3, tagIds })));

const diaryOf = async (...entries) => {
  const store = await openStore(openSqlite());
  await store.write((session) => nameTag(session, 'own', 'Choir'));
  for (const tagIds of entries) await save(store, tagIds);
  return store;
};

const storedTags = async (store) => (await tablesIn(store)).MoodEntry.map((entry) => entry.tagIds);

test('tags come most used first, and a starter is stored without a name', async () => {
  const store = await diaryOf(['own', 'travel'], ['own']);
  const tags = (await store.read(loadTags)).map(({ id, name, uses }) => [id, name, uses]);
  assert.deepEqual(tags.slice(0, 3), [
    ['own', 'Choir', 2],
    ['travel', null, 1],
    ['work', null, 0],
  ]);
});

test('a merge or a deletion changes tags alone, and Undo gives back every row', async () => {
  for (const [into, expected] of [
    ['own', [['own'], ['own'], ['family']]],
    [null, [['own'], [], ['family']]],
  ]) {
    const store = await diaryOf(['work', 'own'], ['work'], ['family']);
    const before = await tablesIn(store);
    const changes = await store.write((session) => removeTag(session, 'work', into));
    const entries = before.MoodEntry.map((entry, place) => ({ ...entry, tagIds: expected[place] }));
    assert.deepEqual((await tablesIn(store)).MoodEntry, entries);
    assert.ok((await store.read(loadTags)).every((tag) => tag.id !== 'work'));
    await store.write((session) => reverseChanges(session, changes));
    assert.deepEqual(await tablesIn(store), before);
  }
});

test('a draft follows its tags through merges, and loses a deleted one', async () => {
  const store = await diaryOf();
  for (const [id, into] of [['work', 'friends'], ['friends', 'own'], ['travel']]) {
    await store.write((session) => removeTag(session, id, into));
  }
  await save(store, ['work', 'travel', 'own', 'unknown']);
  assert.deepEqual(await storedTags(store), [['own']]);
});

test('a name is the same tag in any case, and another with other accents', () => {
  const tags = [{ name: 'Peña' }];
  assert.deepEqual([tagCalled(tags, 'PEÑA'), tagCalled(tags, 'pena')], [tags[0], null]);
});
