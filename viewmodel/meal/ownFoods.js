import { t } from '@lingui/core/macro';
import { newId } from '../../model/device/ids.js';
import { BLANK_LABEL, foodAsLabel, labelAsFood } from '../../model/meals/label.js';
import { loadFormDraft } from '../../model/storage/formDrafts.js';
import { loadOwnFoods, putOwnFood, removeOwnFood } from '../../model/storage/ownFoods.js';
import { currentFormat } from '../common/format.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';
import { openDraft } from '../drafts/lifecycle.js';
import { formPlace, unfinishedForm } from '../drafts/places.js';
import { useOpenDraft } from '../drafts/useOpenDraft.js';
import { settleLabel } from './labelQuestions.js';

export const useOwnFoods = () => useStored(diaryQuery(['own foods'], loadOwnFoods));

const FORM = 'OwnFood';
const NEW_FOOD = { ...BLANK_LABEL, basis: 'per100', keep: true };

const RULES = { contentOf: (fields) => fields, isBlank: () => false, textsOf: ({ name }) => [name] };

export const OWN_FOOD_OPENER = {
  find: async (session, { entryId: id = `own:${newId()}` }) => ({
    id,
    food: await session.get('OwnFood', id),
    stored: await loadFormDraft(session, FORM, id),
  }),
  open: ({ id, food, stored }) => {
    const original = food ? foodAsLabel(food, currentFormat().energyUnit) : NEW_FOOD;
    const unfinished = unfinishedForm(stored, original);
    return {
      id,
      food,
      draft: openDraft({ place: formPlace(FORM, id), rules: RULES, original, saved: food, unfinished }),
    };
  },
};

/** `{ id, food, draft }`, where `food` is the stored one, if there is one. */
export const useOpenOwnFood = () => useOpenDraft(OWN_FOOD_OPENER);

export const saveOwnFood = async ({ id, draft }, typed) => {
  const label = await settleLabel(typed, id);
  if (!label) return false;
  const food = labelAsFood(label, { id: label.replacesId ?? id, now: new Date() });
  const { name } = label;
  return draft.save((session) => putOwnFood(session, food, id), { done: t`${name} saved` });
};

export const deleteOwnFood = ({ food: { id, nameEn: name }, draft }) =>
  draft.deleteSaved((session) => removeOwnFood(session, id), { done: t`${name} deleted` });
