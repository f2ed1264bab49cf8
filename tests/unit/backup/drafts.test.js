import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SETTINGS } from '../../../model/basics/schemas/app.js';
import { activityForm } from '../../../model/diary/forms/activity.js';
import { mendFormDraft } from '../../../model/diary/forms/draftFields.js';
import { moodForm } from '../../../model/diary/forms/mood.js';
import { sleepForm } from '../../../model/diary/forms/sleep.js';
import { stepsForm } from '../../../model/diary/forms/steps.js';
import { waterForm } from '../../../model/diary/forms/water.js';
import { readBackup } from '../../../model/storage/backupFile/readBackup.js';
import { fileOf } from '../../support/backupFile.js';
import { sampleOf, storeWith, tablesIn } from './diaries.js';

const restored = async (edit) => {
  const backup = JSON.parse(JSON.stringify(sampleOf(3)));
  edit(
    backup.tables,
    backup.tables.Meal.find((meal) => meal.status === 'draft'),
  );
  const { drafts } = await readBackup(fileOf(JSON.stringify(backup)));
  return { drafts, tables: await tablesIn(await storeWith(backup)) };
};

const WHOLE = (await restored(() => {})).tables;

test('every field of every logger’s form is sound as it starts, and is checked', () => {
  const forms = { Water: waterForm, Activity: activityForm, Sleep: sleepForm, Mood: moodForm, Steps: stepsForm };
  for (const [form, { newFields }] of Object.entries(forms)) {
    const row = { form, fields: newFields({ date: '2027-01-06', now: new Date(), settings: DEFAULT_SETTINGS }) };
    assert.equal(mendFormDraft(row), row);
    const wrong = Object.fromEntries(Object.keys(row.fields).map((name) => [name, 0.5]));
    assert.deepEqual(mendFormDraft({ form, fields: wrong }).fields, {});
  }
});

test('a damaged field is taken out of its draft, and the rest of it stays', async () => {
  const { drafts, tables } = await restored(({ FormDraft }, meal) => {
    Object.assign(FormDraft[0], { form: 'Activity', fields: { type: 'Rowing', note: null } });
    meal.quickAdd = { name: 'Bar', kcal: null };
  });
  assert.deepEqual(drafts, { repaired: 2, leftOut: 0 });
  assert.deepEqual(tables.FormDraft[0].fields, { type: 'Rowing' });
  const { name, kcal } = tables.Meal.find((meal) => meal.status === 'draft').quickAdd;
  assert.deepEqual([name, kcal], ['Bar', '']);
});

test('a form draft beyond repair is left out, and all else is restored', async () => {
  for (const damage of [{ form: 'Moo' }, { fields: null }, { date: 'soon' }]) {
    const { drafts, tables } = await restored(({ FormDraft }) => Object.assign(FormDraft[0], damage));
    assert.deepEqual(
      [drafts, tables],
      [
        { repaired: 0, leftOut: 1 },
        { ...WHOLE, FormDraft: [] },
      ],
    );
  }
});

test('a meal draft beyond repair is left out with its items, wherever they stand in the file', async () => {
  const { id } = WHOLE.Meal.find((meal) => meal.status === 'draft');
  const Meal = WHOLE.Meal.filter((meal) => meal.id !== id);
  const MealItem = WHOLE.MealItem.filter((item) => item.mealId !== id);
  const item = { ...MealItem.find(({ kind }) => kind === 'food'), id: 'added', mealId: id, parentItemId: null };
  for (const [ofMeal, ofItem] of [
    [{ slot: null }, {}],
    [{}, { grams: 'a lot' }],
    [{}, { parentItemId: 'gone' }],
  ]) {
    const { drafts, tables } = await restored((given, meal) => {
      Object.assign(meal, ofMeal);
      given.MealItem.push({ ...item, ...ofItem });
      const meals = given.Meal;
      delete given.Meal;
      given.Meal = meals;
    });
    assert.deepEqual(
      [drafts, tables],
      [
        { repaired: 0, leftOut: 1 },
        { ...WHOLE, Meal, MealItem },
      ],
    );
  }
});
