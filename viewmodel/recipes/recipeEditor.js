import { t } from '@lingui/core/macro';
import { newId } from '../../model/device/ids.js';
import { recipeForm } from '../../model/recipes/form.js';
import { blankRecipe, settledItems } from '../../model/recipes/recipe.js';
import { loadRecipe, putRecipe } from '../../model/storage/recipes.js';
import { completedDraft, storeWhatDraftTaught } from '../meal/mealActions.js';
import { useMeal, useMealDraft } from '../meal/mealDraft.js';
import { personalFoods } from '../meal/personalFoods.js';

export const checkRecipeFields = ({ editsRecipeId, recipeFields }) =>
  recipeForm(personalFoods().recipes.filter(({ id }) => id !== editsRecipeId)).safeParse(recipeFields);

/** Gives `bind(name)`, the props of one of the open recipe's fields. */
export const useRecipeFields = (showProblems) => {
  const meal = useMeal();
  const recipeFields = useMealDraft((draft) => draft.recipeFields);
  const editsRecipeId = useMealDraft((draft) => draft.editsRecipeId);
  const issues = showProblems ? checkRecipeFields({ editsRecipeId, recipeFields }).error?.issues : null;
  return (name) => ({
    value: recipeFields[name] ?? '',
    onChangeText: (text) =>
      meal.edit((draft) => ({ ...draft, recipeFields: { ...recipeFields, [name]: text } }), 'recipeFields'),
    problem: issues?.find((issue) => issue.path[0] === name)?.message,
  });
};

/** Ends the recipe editor's draft as a recipe. Nothing is logged. */
export const saveRecipeDraft = async (meal, fields) => {
  const completed = await completedDraft(meal);
  if (!completed) return false;
  const { editsRecipeId, items } = completed.draft;
  const { name } = fields;
  return meal.save(
    async (session) => {
      const before = (await loadRecipe(session, editsRecipeId)) ?? blankRecipe(editsRecipeId, new Date());
      await storeWhatDraftTaught(session, completed);
      await putRecipe(session, { ...before, ...fields, items: settledItems(items, newId) });
    },
    { done: t`${name} saved`, failed: t`The recipe was not saved.` },
  );
};
