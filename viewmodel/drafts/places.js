import { dateOf } from '../../model/basics/dates.js';
import { mapKeys } from '../../model/basics/objects.js';
import { mendFormDraft } from '../../model/diary/forms/draftFields.js';
import { putFormDraft, removeFormDraft } from '../../model/storage/formDrafts.js';
import { putMealDraft, removeMealDraft } from '../../model/storage/meals.js';

// Where a draft is kept: `{ id, put(session, { value, startedFrom }), remove(session) }`.
// `key` is that of the row that it will become, so one thing never has two drafts.

/** For a meal or a recipe. */
export const mealPlace = (key) => ({
  id: `Meal:${key}`,
  put: (session, { value, startedFrom }) =>
    putMealDraft(session, { ...value, startedFrom, updatedAt: new Date().toISOString() }),
  remove: (session) => removeMealDraft(session, key),
});

/** For flat fields. `dayOf(fields)` is the date that the draft is listed on. */
export const formPlace = (form, key, dayOf = () => dateOf(new Date())) => ({
  id: `${form}:${key}`,
  put: (session, { value: fields, startedFrom }) =>
    putFormDraft(session, { form, key, date: dayOf(fields), fields, startedFrom, now: new Date() }),
  remove: (session) => removeFormDraft(session, form, key),
});

/** A FormDraft row as an unfinished draft. A field that the form has gained since, or a damaged one, starts as in `original`. */
export const unfinishedForm = (row, original) => {
  if (!row) return null;
  const stored = { ...original, ...mendFormDraft(row)?.fields, date: row.date };
  return { value: mapKeys(Object.keys(original), (name) => stored[name]), startedFrom: row.startedFrom };
};
