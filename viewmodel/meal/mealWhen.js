import { moveDraft } from '../../model/meals/draft.js';
import { changeSection, changeSections } from '../../model/meals/sections.js';
import { changeWhen } from './mealText.js';

export const chooseSlot = (meal, { key }, slot) =>
  changeWhen(meal, (draft) => changeSection(draft, key, (section) => ({ ...section, slot })));

export const chooseMoment = (meal, { key }, { date, clock }) =>
  changeWhen(meal, (draft) => changeSection(draft, key, (section) => moveDraft(section, date, clock)));

/** Moves all the draft's meals of one day. */
export const chooseDay = (meal, from, to) =>
  changeWhen(meal, (draft) =>
    changeSections(draft, (section) => (section.date === from ? moveDraft(section, to) : section)),
  );
