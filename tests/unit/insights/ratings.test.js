import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { datesFrom } from '../../../model/basics/dates.js';
import { emptyDay } from '../../../model/diary/days.js';
import { dayInsights, weekInsights } from '../../../model/diary/insights.js';
import { PART_OF_DAY_CODES } from '../../../model/basics/vocabulary.js';

const DATES = datesFrom('2027-01-04', 7);

const weekOf = (entries) =>
  DATES.map((date, at) => ({
    ...emptyDay(date),
    moods: entries.filter(({ day = 0 }) => day === at).map((entry) => ({ partOfDay: null, ...entry })),
  }));

test('mood 4 in the morning, energy 1 at noon and mood 2 at night give mood 3.0 and energy 1.0', () => {
  const [day] = weekOf([
    { mood: 4, partOfDay: 'morning' },
    { energy: 1, partOfDay: 'afternoon' },
    { mood: 2, partOfDay: 'night' },
  ]);
  const { mood, energy } = dayInsights(day);
  assert.deepEqual(mood.ratings, { mean: 3, min: 2, max: 4, count: 2, recordedDays: 1 });
  assert.deepEqual(energy.ratings, { mean: 1, min: 1, max: 1, count: 1, recordedDays: 1 });
  const ratedParts = ({ byPart }) => byPart.filter((point) => point.ratings).map((point) => point.part);
  assert.deepEqual([ratedParts(mood), ratedParts(energy)], [['morning', 'night'], ['afternoon']]);
});

test('a busy day weighs as much as a quiet one, in the week and in a part of day', () => {
  const busy = Array.from({ length: 9 }, () => ({ day: 0, mood: 1, partOfDay: 'evening' }));
  const { mood } = weekInsights(weekOf([...busy, { day: 3, mood: 5, partOfDay: 'evening' }]));
  const expected = { mean: 3, min: 1, max: 5, count: 10, recordedDays: 2 };
  assert.deepEqual(mood.ratings, expected);
  assert.deepEqual(mood.byPart.find(({ part }) => part === 'evening').ratings, expected);
});

test("a point holds its track's entries and notes that stand alone, and a note changes no figure", () => {
  const [day] = weekOf([
    { id: 'mood', mood: 4 },
    { id: 'energy', energy: 2 },
    { id: 'note', note: 'Rain' },
  ]);
  const [point] = dayInsights(day).mood.byDay;
  assert.deepEqual(
    point.entries.map(({ id }) => id),
    ['mood', 'note'],
  );
  assert.equal(point.ratings.count, 1);
});

const rating = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 3 });
const entry = fc.record({
  day: fc.nat(6),
  mood: rating,
  energy: rating,
  partOfDay: fc.constantFrom(null, ...PART_OF_DAY_CODES),
});
const edit = fc.record({ action: fc.constantFrom('add', 'change', 'delete'), at: fc.nat(), entry });

/** Adds, changes, clears or deletes a rating of the track that is not `kept`. */
const applyEdit =
  (kept, edited) =>
  (entries, { action, at, entry: fresh }) => {
    if (action === 'add' || entries.length === 0) return [...entries, { ...fresh, [kept]: null }];
    const target = entries[at % entries.length];
    if (action === 'delete' && target[kept] == null) return entries.filter((each) => each !== target);
    return entries.map((each) =>
      each === target ? { ...each, [edited]: action === 'change' ? fresh[edited] : null } : each,
    );
  };

const figuresOf = (entries, track) => {
  const days = weekOf(entries);
  return [weekInsights(days), ...days.map(dayInsights)].map(({ [track]: { ratings, byDay, byPart } }) => [
    ratings,
    ...[...byDay, ...byPart].map((point) => point.ratings),
  ]);
};

for (const [kept, edited] of [
  ['mood', 'energy'],
  ['energy', 'mood'],
]) {
  test(`adding, editing or deleting ${edited} ratings never changes a day's or a week's ${kept} figure`, () => {
    const unchanged = (entries, edits) =>
      assert.deepEqual(figuresOf(edits.reduce(applyEdit(kept, edited), entries), kept), figuresOf(entries, kept));
    const entries = fc.array(entry, { maxLength: 30, size: 'max' });
    fc.assert(fc.property(entries, fc.array(edit, { minLength: 1 }), unchanged), { seed: 8, numRuns: 200 });
  });
}
