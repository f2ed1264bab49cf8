import { bundledFoods } from '../../model/foods/bundled.js';
import { newDraft } from '../../model/meals/draft.js';
import { applyParsedText } from '../../model/meals/parsedText.js';
import { parseMeal } from '../../model/parsing/parseMeal.js';

let ids = 0;

export const newId = () => `test-${++ids}`;

export const testContext = (today = '2027-01-06') => ({ foods: bundledFoods(), lang: 'en', newId, today });

/** Types `text` into the draft and parses it, as the logger does. */
export const describeInto = (draft, text, context = testContext(draft.date)) =>
  applyParsedText(
    { ...draft, sourceText: text },
    parseMeal(text, context),
    parseMeal(draft.parsedText ?? '', context),
    context,
  );

export const draftOf = (text, date = '2027-01-06') =>
  describeInto(newDraft({ id: newId(), date, now: new Date('2030-06-01T12:00:00Z') }), text);

/** A saved meal for `putMeal`. */
export const mealOf = (text, date, fields = {}) => ({ ...draftOf(text, date), status: 'saved', ...fields });
