import { t } from '@lingui/core/macro';
import { dateOf } from '../../model/basics/dates.js';
import { newId } from '../../model/device/ids.js';
import { phoneRegion } from '../../model/device/locale.js';
import { summariseItems } from '../../model/meals/figures.js';
import { itemOfPhrase } from '../../model/meals/text/mergePhrases.js';
import { WARM_UP_TEXTS } from '../../model/meals/text/warmUpTexts.js';
import { candidateFoods } from '../../model/parsing/linking.js';
import { parseMeal } from '../../model/parsing/parseMeal.js';
import { loadCatalogue } from '../../model/storage/foods.js';
import { announceChange, diaryStore } from '../common/diary.js';
import { showFailure } from '../common/notice.js';
import { currentLanguage } from '../language/language.js';
import { personalFoods, usePersonalFoods } from './personalFoods.js';

// Required on first use, so that the catalogue is not read before Home shows.
const bundledFoods = () => require('../../model/foods/bundled.js').bundledFoods(phoneRegion());

const contexts = new WeakMap();

/** `{ foods, links, amounts, lang }`: the catalogue with the person's own foods and choices, for search and the parser. */
export const foodContext = (personal = personalFoods()) => {
  const lang = currentLanguage();
  if (contexts.get(personal)?.lang !== lang) {
    const foods = bundledFoods().withPersonal(personal);
    contexts.set(personal, { foods, links: personal.links, amounts: personal.amounts, lang });
  }
  return contexts.get(personal);
};

export const useFoodContext = () => foodContext(usePersonalFoods());

/** All that the meal rules need from outside. */
export const mealContext = (meal) => {
  const now = new Date();
  const insideRecipeId = meal.current().editsRecipeId;
  return { ...foodContext(), newId, now, today: dateOf(now), insideRecipeId, raw: insideRecipeId != null };
};

const pause = () => new Promise((resolve) => setTimeout(resolve));

// The first use of each part of the parser and search is slow. Spent here in small steps, no tap has to wait for it.
export const prepareCatalogue = async () => {
  try {
    const { catalogue } = bundledFoods();
    for (const text of WARM_UP_TEXTS) {
      await pause();
      const context = { ...foodContext(), newId };
      summariseItems(parseMeal(text, context).phrases.map((phrase) => itemOfPhrase(phrase, context)));
      await pause();
      candidateFoods(text, context);
    }
    if (await loadCatalogue(diaryStore(), catalogue)) await announceChange();
  } catch (error) {
    showFailure(t`The lists of popular foods could not be prepared.`, error, prepareCatalogue);
  }
};
