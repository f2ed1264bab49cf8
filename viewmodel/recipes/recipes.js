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
import { loadRecipe, putRecipe, removeRecipe } from '../../model/storage/recipes.js';
import { perform } from '../common/diary.js';
import { discardDraft } from '../drafts/lifecycle.js';
import { mealPlace } from '../drafts/places.js';
import { completedDraft, storeWhatDraftTaught } from '../meal/mealActions.js';
import { showNotice, useNotice } from '../common/notice.js';
import { personalFoods, usePersonalFoods } from '../meal/personalFoods.js';

export const useRecipes = () => usePersonalFoods((personal) => personal.recipes);

export const useRecipe = (id) => useRecipes().find((recipe) => recipe.id === id) ?? null;

/** Stores a recipe made from the open meal, which then comes from that recipe. */
const keepAsRecipe = async (meal, recipeOf, done) => {
  const draft = meal.current();
  const { recipe, share } = recipeOf(draft);
  if (!(await perform((session) => putRecipe(session, recipe), { done }))) return false;
  // A saved meal that was only opened to be kept as a recipe must not turn into an unfinished edit.
  if (draft.editsMealId && meal.isUntouched()) return true;
  const { notice } = useNotice.getState();
  meal.edit((present) => ({ ...present, ...recipeSource(recipe, share), items: markFromRecipe(present.items, true) }));
  const undo = async () => (await notice.action.run()) && meal.undo();
  showNotice(notice.text, { ...notice.action, run: undo });
  return true;
};

export const saveAsRecipe = (meal, name) =>
  keepAsRecipe(
    meal,
    (draft) => ({
      recipe: { ...blankRecipe(newId(), new Date()), name, items: settledItems(draft.items, newId) },
      share: 1,
    }),
    `Saved as the recipe ${name}`,
  );

export const saveAsVariant = (meal, original, name) =>
  keepAsRecipe(
    meal,
    (draft) => {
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
    },
    `Saved as the variant ${name}`,
  );

export const updateRecipe = (meal, recipe) =>
  keepAsRecipe(
    meal,
    (draft) => ({ recipe: tweakedRecipe(recipe, draft, newId), share: draft.recipeShare }),
    `${recipe.name} updated`,
  );

export const duplicateRecipe = (recipe) => {
  const name = freeName(recipe.name, personalFoods().recipes);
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
  discardDraft(mealPlace(recipe.id), {
    job: (session) => removeRecipe(session, recipe.id),
    done: `${recipe.name} deleted`,
    failed: 'The recipe was not deleted.',
  });

export const recipeFormFor = (recipeId) => recipeForm(personalFoods().recipes.filter(({ id }) => id !== recipeId));

export const typeRecipeFields = (meal, fields) =>
  meal.edit((draft) => ({ ...draft, recipeFields: fields }), 'recipeFields');

/** Ends the recipe editor's draft as a recipe. Nothing is logged. */
export const saveRecipeDraft = async (meal, fields) => {
  const completed = await completedDraft(meal);
  if (!completed) return false;
  const { editsRecipeId, items } = completed.draft;
  return meal.save(
    async (session) => {
      const before = (await loadRecipe(session, editsRecipeId)) ?? blankRecipe(editsRecipeId, new Date());
      await storeWhatDraftTaught(session, completed);
      await putRecipe(session, { ...before, ...fields, items: settledItems(items, newId) });
    },
    { done: `${fields.name} saved`, failed: 'The recipe was not saved.' },
  );
};
