import { useEffect, useState } from 'react';
import { newId } from '../../model/device/ids.js';
import { dateOf } from '../../model/basics/dates.js';
import { BLANK_LABEL, foodAsLabel, labelAsFood } from '../../model/meals/label.js';
import { loadFormDraft, putFormDraft, removeFormDraft } from '../../model/storage/formDrafts.js';
import { autosave, flushAutosave } from '../drafts/autosave.js';
import { perform } from '../common/diary.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';

const loadOwnFoods = (session) => session.select('OwnFood', 'ORDER BY nameEn COLLATE NOCASE');
const loadLinks = (session) => session.select('FoodLink', 'ORDER BY words');

export const useOwnFoods = () => useStored(diaryQuery(['own foods'], loadOwnFoods));

export const useRememberedLinks = () => useStored(diaryQuery(['links'], loadLinks));

const FORM = 'OwnFood';
const NEW_FOOD = { ...BLANK_LABEL, basis: 'per100', keep: true };

/** `{ id, food, fields }`: the stored food, if there is one, and its form as it was last left. */
export const useOwnFoodForm = (entryId) => {
  const [id] = useState(() => entryId ?? `own:${newId()}`);
  useEffect(() => () => void flushAutosave(id), [id]);
  return useStored(
    diaryQuery(
      ['own food', id],
      async (session) => {
        const food = await session.get('OwnFood', id);
        const draft = await loadFormDraft(session, FORM, id);
        return { id, food, fields: { ...(food ? foodAsLabel(food) : NEW_FOOD), ...draft?.fields } };
      },
      // A form takes its fields once, so it must not start from a kept result.
      { gcTime: 0 },
    ),
  );
};

export const typeOwnFood = (id, fields) => {
  const now = new Date();
  autosave(id, (session) =>
    putFormDraft(session, { form: FORM, key: id, fields: { ...fields, date: dateOf(now) }, now }),
  );
};

const closeForm = async (id, job, done) => {
  await flushAutosave(id);
  return perform(
    async (session) => {
      await removeFormDraft(session, FORM, id);
      await job(session);
    },
    { done },
  );
};

export const saveOwnFood = (id, label) =>
  closeForm(
    id,
    (session) => session.put('OwnFood', [labelAsFood(label, { id, now: new Date() })]),
    `${label.name} saved`,
  );

export const deleteOwnFood = (food) =>
  closeForm(food.id, (session) => session.remove('OwnFood', [food.id]), `${food.nameEn} deleted`);

export const forgetLink = (link) =>
  perform((session) => session.remove('FoodLink', [link.words]), { done: `Link for “${link.words}” removed` });
