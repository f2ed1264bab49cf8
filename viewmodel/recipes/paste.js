// The recipe editor's text: typed or pasted, read into the draft, and written out again to be edited.
import { t } from '@lingui/core/macro';
import { formatNumber } from '../../model/basics/format.js';
import { hasUnparsedText, releaseItems } from '../../model/meals/parsedText.js';
import { applyRecipe, readDraftText, withItemsInText } from '../../model/recipes/paste/applyRecipe.js';
import { MAX_RECIPE_TEXT } from '../../model/recipes/form.js';
import { mealContext } from '../meal/foods.js';

export const recipeTextProblem = (text) => {
  const [max, length] = [formatNumber(MAX_RECIPE_TEXT), formatNumber(text?.length ?? 0)];
  return text?.length > MAX_RECIPE_TEXT ? t`Use at most ${max} characters; this is ${length}.` : null;
};

/** `lines` are the ingredients as the box showed them before the first keystroke. */
export const typeRecipeText = (meal, text, lines) =>
  meal.edit(
    (draft) => ({
      ...(draft.sourceText == null ? withItemsInText(draft, lines) : draft),
      sourceText: text || draft.items.length > 0 ? text : null,
    }),
    'text',
  );

/** Reads the draft's text into it. False when the text stays in its box: it is too long, or holds no recipe. */
export const takeInRecipeText = (meal) => {
  const draft = meal.current();
  if (draft.sourceText == null) return true;
  if (recipeTextProblem(draft.sourceText)) return false;
  if (!draft.sourceText.trim() || !hasUnparsedText(draft)) {
    meal.edit(releaseItems);
    return true;
  }
  const context = mealContext(meal);
  const recipe = readDraftText(draft, context);
  if (recipe.ingredients.length > 0) meal.edit((present) => applyRecipe(present, recipe, context));
  return recipe.ingredients.length > 0;
};
