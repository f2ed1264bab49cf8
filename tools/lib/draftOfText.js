import { randomUUID } from 'node:crypto';
import { dateOf } from '../../model/basics/dates.js';
import { bundledFoods } from '../../model/foods/bundled.js';
import { newDraft } from '../../model/meals/draft.js';
import { applyParsedText } from '../../model/meals/parsedText.js';
import { parseMeal } from '../../model/parsing/parseMeal.js';

/** The draft that the offline app makes of a described meal. */
export const draftOfText = (text, lang = 'en', region = null) => {
  const now = new Date();
  const context = { foods: bundledFoods(region), lang, newId: randomUUID, today: dateOf(now) };
  const draft = newDraft({ id: randomUUID(), date: context.today, now });
  if (text === '') return draft;
  return applyParsedText({ ...draft, sourceText: text }, parseMeal(text, context), parseMeal('', context), context);
};
