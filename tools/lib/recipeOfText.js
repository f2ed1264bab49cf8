import { randomUUID } from 'node:crypto';
import { bundledFoods } from '../../model/foods/bundled.js';
import { applyRecipe, readDraftText } from '../../model/recipes/paste/applyRecipe.js';

const BLANK_DRAFT = { recipeFields: { name: '' }, phraseKeys: [], items: [] };

/** What the recipe editor makes of a paste: the reading, with its ingredients as `items`. */
export const recipeOfText = (text, lang = 'en', region = null) => {
  const context = { foods: bundledFoods(region), lang, newId: randomUUID };
  const recipe = readDraftText({ ...BLANK_DRAFT, sourceText: text }, context);
  return { ...recipe, items: applyRecipe(BLANK_DRAFT, recipe, context).items };
};
