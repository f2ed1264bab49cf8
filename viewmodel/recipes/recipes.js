import { newId } from '../../model/device/ids.js';
import {
  blankRecipe,
  freeName,
  freshItems,
  markFromRecipe,
  recipeForm,
  recipeSource,
  settledItems,
  tweakedRecipe,
} from '../../model/meals/recipes.js';
import { removeMeal } from '../../model/storage/meals.js';
import { loadRecipe, putRecipe, removeRecipe } from '../../model/storage/recipes.js';
import { perform } from '../common/diary.js';
import { usePersonalFoods } from '../meal/foods.js';
import { completedDraft, storeWhatDraftTaught } from '../meal/mealActions.js';
import { closeDraft, editDraft, undoEdit, useMealDraft } from '../meal/mealDraft.js';
import { showNotice, useNotice } from '../common/notice.js';

export const useRecipes = () => usePersonalFoods((personal) => personal.recipes);

export const useRecipe = (id) => useRecipes().find((recipe) => recipe.id === id) ?? null;

/** Stores a recipe made from the open meal, which then comes from that recipe. */
const keepAsRecipe = async (recipeOf, done) => {
  const { draft, original } = useMealDraft.getState();
  const { recipe, share } = recipeOf(draft);
  if (!(await perform((session) => putRecipe(session, recipe), { done }))) return false;
  // A saved meal that was only opened to be kept as a recipe must not turn into an unfinished edit.
  if (draft.editsMealId && draft === original) return true;
  const { notice } = useNotice.getState();
  editDraft((present) => ({ ...present, ...recipeSource(recipe, share), items: markFromRecipe(present.items, true) }));
  const undo = async () => (await notice.action.run()) && undoEdit();
  showNotice(notice.text, { ...notice.action, run: undo });
  return true;
};

export const saveAsRecipe = (name) =>
  keepAsRecipe(
    (draft) => ({
      recipe: { ...blankRecipe(newId(), new Date()), name, items: settledItems(draft.items, newId) },
      share: 1,
    }),
    `Saved as the recipe ${name}`,
  );

export const saveAsVariant = (original, name) =>
  keepAsRecipe((draft) => {
    const { items, servings, cookedGrams } = tweakedRecipe(original, draft, newId);
    const recipe = {
      ...blankRecipe(newId(), new Date()),
      name,
      items,
      servings,
      cookedGrams,
      variantOfId: original.id,
    };
    return { recipe, share: draft.recipeShare };
  }, `Saved as the variant ${name}`);

export const updateRecipe = (recipe) =>
  keepAsRecipe(
    (draft) => ({ recipe: tweakedRecipe(recipe, draft, newId), share: draft.recipeShare }),
    `${recipe.name} updated`,
  );

export const duplicateRecipe = (recipe) => {
  const name = freeName(recipe.name, usePersonalFoods.getState().recipes);
  const copy = {
    ...recipe,
    id: newId(),
    name,
    items: freshItems(recipe.items, newId),
    lastUsed: null,
    createdAt: new Date().toISOString(),
  };
  return perform((session) => putRecipe(session, copy), { done: `Copied as ${name}` });
};

export const deleteRecipe = (recipe) =>
  perform((session) => removeRecipe(session, recipe.id), { done: `${recipe.name} deleted` });

export const recipeFormFor = (recipeId) =>
  recipeForm(usePersonalFoods.getState().recipes.filter(({ id }) => id !== recipeId));

export const typeRecipeFields = (fields) => editDraft((draft) => ({ ...draft, recipeFields: fields }), 'recipeFields');

/** Ends the recipe editor's draft as a recipe. Nothing is logged. */
export const saveRecipeDraft = (fields) => {
  const completed = completedDraft();
  const { id, editsRecipeId, items } = completed.draft;
  return closeDraft(
    async (session) => {
      const before = (await loadRecipe(session, editsRecipeId)) ?? blankRecipe(editsRecipeId, new Date());
      await storeWhatDraftTaught(session, completed);
      await removeMeal(session, id);
      await putRecipe(session, { ...before, ...fields, items: settledItems(items, newId) });
    },
    { done: `${fields.name} saved`, failed: 'The recipe was not saved.' },
  );
};
