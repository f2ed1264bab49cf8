import { t } from '@lingui/core/macro';
import { newId } from '../../model/device/ids.js';
import { findsRecipe } from '../../model/find/findMeals.js';
import { freeName } from '../../model/recipes/names.js';
import { freshItems, inFamilies } from '../../model/recipes/recipe.js';
import { putRecipe, removeRecipe } from '../../model/storage/recipes.js';
import { perform } from '../common/diary.js';
import { discardDraft } from '../drafts/lifecycle.js';
import { mealPlace } from '../drafts/places.js';
import { personalFoods, usePersonalFoods } from '../meal/personalFoods.js';
import { useMealSearch } from './pastMeals.js';

export const useRecipes = () => usePersonalFoods((personal) => personal.recipes);

export const useRecipe = (id) => useRecipes().find((recipe) => recipe.id === id) ?? null;

/** The recipes whose name or ingredients hold the words, as `inFamilies` lists them. */
export const useRecipeFamilies = (query) => {
  const search = useMealSearch(query);
  return inFamilies(useRecipes().filter((recipe) => !search || findsRecipe(search, recipe)));
};

export const asNewRecipe = (recipe, name) => ({
  ...recipe,
  id: newId(),
  name,
  lastUsed: null,
  createdAt: new Date().toISOString(),
});

export const duplicateRecipe = (recipe) => {
  const name = freeName(recipe.name, personalFoods().recipes);
  const copy = { ...asNewRecipe(recipe, name), items: freshItems(recipe.items, newId) };
  return perform((session) => putRecipe(session, copy), { done: t`Copied as ${name}` });
};

export const deleteRecipe = ({ id, name }) =>
  discardDraft(mealPlace(id), {
    job: (session) => removeRecipe(session, id),
    done: t`${name} deleted`,
    failed: t`The recipe was not deleted.`,
  });
