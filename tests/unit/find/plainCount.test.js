// Find days against a count that reads the rows of a backup one by one, with no index and none of its rules.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foundAround, foundOnDay } from '../../../model/find/findDays.js';
import { LANGUAGES, shownName } from '../../../model/foods/names.js';
import { loadDays } from '../../../model/storage/days.js';
import { loadTags } from '../../../model/storage/tags.js';
import { loadWordIndex } from '../../../model/storage/wordIndex.js';
import { TAG_IDS } from '../../../tools/sample/menu.js';
import { runs, sampleOf, storeWith, tablesIn } from '../backup/diaries.js';
import { CONTEXT, datesFound, find } from './finding.js';

const store = await storeWith(sampleOf(400));
const { Meal, MealItem, MoodEntry, ActivityEntry } = await tablesIn(store);
const index = await loadWordIndex(store.read);
const { byId } = CONTEXT.foods.catalogue;

const savedDates = new Map(Meal.filter((meal) => meal.status === 'saved').map((meal) => [meal.id, meal.date]));
const itemsById = new Map(MealItem.map((item) => [item.id, item]));
const items = MealItem.filter((item) => savedDates.has(item.mealId)).map((item) => ({
  ...item,
  date: savedDates.get(item.mealId),
  listed: byId(item.foodId),
  parent: itemsById.get(item.parentItemId),
}));

const datesOf = (rows) => [...new Set(rows.map((row) => row.date))].sort();

const isCookedIn = ({ parent }) => parent?.kind === 'split' && parent.food?.group && parent.food.group !== 'drinks';
const served = (has) => items.filter((item) => item.listed && has(item.listed) && !isCookedIn(item));
const eaten = (has) =>
  items.filter(
    ({ listed, kind }) =>
      listed && (has(listed) || (kind === 'food' && listed.ingredients?.some(({ foodId }) => has(byId(foodId))))),
  );
const noted = (pattern) => [...MoodEntry, ...ActivityEntry].filter(({ note }) => pattern.test(note ?? ''));
const tagged = (id) => MoodEntry.filter(({ tagIds }) => tagIds.includes(id));

const ASKED = [
  [{ kindId: 'alcohol' }, served((food) => food.category === 'alcohol')],
  [{ typed: 'wijn' }, served((food) => food.sort === 'wine' && !food.traits.includes('alcoholFree'))],
  [{ typed: 'fromage' }, eaten((food) => /cheese/i.test(food.sort))],
  [{ typed: 'broccoli' }, eaten((food) => /broccoli/i.test(food.nameEn))],
  [{ typed: 'Sunday chili' }, Meal.filter((meal) => meal.recipeName === 'Sunday chili')],
  [{ typed: 'canteen' }, items.filter(({ label }) => label === 'Canteen special')],
  [{ typed: 'cycling' }, ActivityEntry.filter(({ type }) => type === 'Cycling')],
  [{ typed: 'ZOE' }, noted(/Zoë/)],
  [{ typed: 'headache' }, [...noted(/Headache/), ...tagged('headache')]],
].map(([search, rows]) => ({ search, dates: datesOf(rows) }));

const loggedFoods = [...new Set(items.map((item) => item.listed).filter(Boolean))];

const anyFood = fc.tuple(fc.constantFrom(...loggedFoods), fc.constantFrom(...LANGUAGES)).map(([food, lang]) => ({
  search: { typed: shownName(food, lang), asWords: true, topicIds: [`food ${food.id}`] },
  dates: datesOf(items.filter((item) => item.listed === food)),
}));

const EVERYTHING = { search: {}, dates: datesOf([...items, ...MoodEntry, ...ActivityEntry]) };

const isRated = (date, track, wanted) => {
  const ratings = MoodEntry.filter((entry) => entry.date === date && entry[track] != null).map((entry) => entry[track]);
  return wanted.includes(Math.round(ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length));
};

test('the sample has days for every question', () => {
  for (const { search, dates } of ASKED) assert.ok(dates.length > 0, JSON.stringify(search));
});

test('every set of days, and every figure of it, agrees with a plain count', async () => {
  const anyRatings = fc.oneof(fc.constant([]), fc.subarray([1, 2, 3, 4, 5]));
  const narrowing = fc.record({
    mood: anyRatings,
    energy: anyRatings,
    tagId: fc.option(fc.constantFrom(...TAG_IDS), { freq: 2 }),
  });
  const anyMonth = fc.constantFrom(...EVERYTHING.dates).map((date) => date.slice(0, 7));
  const asked = fc.oneof(fc.constantFrom(EVERYTHING, ...ASKED), anyFood);
  const agrees = async (question, { mood, energy, tagId }, month) => {
    fc.pre(question !== EVERYTHING || tagId != null || mood.length + energy.length > 0);
    const search = { ...question.search, mood, energy, tagId };
    const withTag = datesOf(tagged(tagId));
    const dates = question.dates
      .filter((date) => !tagId || withTag.includes(date))
      .filter((date) => mood.length === 0 || isRated(date, 'mood', mood))
      .filter((date) => energy.length === 0 || isRated(date, 'energy', energy));
    assert.deepEqual(datesFound(index, search), dates);

    const found = find(index, search);
    const around = foundAround(found, month);
    assert.deepEqual(
      around.dates,
      dates.filter((date) => date.startsWith(month)),
    );
    assert.equal(around.inYear, dates.filter((date) => date.startsWith(month.slice(0, 4))).length);
    assert.equal(around.last, dates.at(-1) ?? null);
    const days = found.matches ? await store.read((session) => loadDays(session, around.dates)) : [];
    for (const day of days) assert.ok(foundOnDay(day, found.matches).length > 0, day.date);
  };
  await fc.assert(fc.asyncProperty(asked, narrowing, anyMonth, agrees), { seed: 22, numRuns: runs(500, 10000) });
});

test('every logged food is found by its name in each language', () => {
  for (const food of loggedFoods) {
    for (const typed of LANGUAGES.map((lang) => shownName(food, lang))) {
      assert.ok(
        find(index, { typed, asWords: true }).topics.some(({ id }) => id === `food ${food.id}`),
        typed,
      );
    }
  }
});

test('the uses of each tag agree with a plain count', async () => {
  const tags = await store.read(loadTags);
  assert.deepEqual(tags.map((tag) => tag.id).sort(), [...TAG_IDS].sort());
  for (const { id, uses } of tags) assert.equal(uses, tagged(id).length);
});
