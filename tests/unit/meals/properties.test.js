import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { combineItems, draftContent, takeApart } from '../../../model/meals/draft.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { itemRows } from '../../../model/meals/mealRows.js';
import { loadMeal, putMeal, removeMeal } from '../../../model/storage/meals.js';
import { reverseChanges } from '../../../model/storage/session.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { anyDraft, anyEdit } from '../../support/edits.js';
import '../../support/english.js';

const { connectDiary } = await import('../../../viewmodel/common/diary.js');
const { openDraft } = await import('../../../viewmodel/drafts/lifecycle.js');
const { mealPlace } = await import('../../../viewmodel/drafts/places.js');

const NO_RECIPE = { recipeId: null, recipeName: null, recipeShare: null, recipeAtUpgrade: null };
const SEEDED = { seed: 2027, numRuns: 150 };

test('after any edits, the total is the sum of the stored leaves, and parents hold nothing', () => {
  fc.assert(
    fc.property(anyDraft, ({ items }) => {
      const rows = itemRows(items);
      const total = summariseItems(items);
      for (const row of rows) {
        assert.equal(
          row.kind !== 'food',
          rows.some((other) => other.parentItemId === row.id),
        );
        assert.ok(row.kind === 'food' ? row.kcal == null || Number.isInteger(row.kcal) : row.kcal == null);
      }
      for (const key of ['kcal', 'protein', 'carbs', 'fat', 'saltG']) {
        const sum = rows.reduce((all, row) => all + (row[key] ?? 0), 0);
        assert.ok(Math.abs((total[key] ?? 0) - sum) < 1e-4, `${key}: ${total[key]} is not ${sum}`);
      }
    }),
    SEEDED,
  );
});

test('Undo restores the exact draft, edit by edit', async () => {
  await connectDiary(await openStore(openSqlite()));
  fc.assert(
    fc.property(anyDraft, fc.array(anyEdit, { maxLength: 10 }), (draft, edits) => {
      const rules = { contentOf: draftContent, isBlank: () => true };
      const meal = openDraft({ place: mealPlace(draft.id), rules, original: draft });
      meal.hold();
      const earlier = [];
      for (const edit of edits) {
        const [before, copy] = [meal.current(), structuredClone(meal.current())];
        meal.edit(edit);
        if (meal.current() !== before) earlier.push(copy);
      }
      for (const copy of earlier.toReversed()) {
        meal.undo();
        assert.deepEqual(meal.current(), copy);
      }
    }),
    SEEDED,
  );
});

test('combining and taking apart change no total and no grade', () => {
  const totals = ({ items }) => {
    const { rating, ...figures } = summariseItems(items);
    return figures;
  };
  fc.assert(
    fc.property(anyDraft, (draft) => {
      fc.pre(draft.items.length >= 2);
      const combined = combineItems(draft, [draft.items[0].id, draft.items.at(-1).id], { id: 'both', label: 'Both' });
      assert.equal(combined.items.length, draft.items.length - 1);
      assert.deepEqual(totals(combined), totals(draft));
      assert.deepEqual(totals(takeApart(combined, 'both')), totals(draft));
    }),
    SEEDED,
  );
});

test('any draft is read back as it was stored, also after deleting it and Undo', async () => {
  const store = await openStore(openSqlite());
  await fc.assert(
    fc.asyncProperty(anyDraft, async (draft) => {
      const stored = () => store.read((session) => loadMeal(session, draft.id));
      await store.write((session) => putMeal(session, draft));
      assert.deepEqual(await stored(), { ...draft, ...NO_RECIPE });
      const changes = await store.write((session) => removeMeal(session, draft.id));
      assert.equal(await stored(), null);
      await store.write((session) => reverseChanges(session, changes));
      assert.deepEqual(await stored(), { ...draft, ...NO_RECIPE });
    }),
    { ...SEEDED, numRuns: 60 },
  );
});
