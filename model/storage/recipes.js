import { recipeItemsOf } from '../recipes/recipeItem.js';
import { recipeFromRow, recipeRow } from '../recipes/rows.js';
import { among } from './rowSql.js';

/** Last used or made first. */
export const loadRecipes = async (session) =>
  (await session.select('Recipe', 'ORDER BY coalesce(lastUsed, createdAt) DESC')).map(recipeFromRow);

export const loadRecipe = async (session, id) => {
  const row = await session.get('Recipe', id);
  return row && recipeFromRow(row);
};

export const putRecipe = (session, recipe) => session.put('Recipe', [recipeRow(recipe)]);

/** Meals hold copies of its items and variants hold their own, so nothing goes with it. */
export const removeRecipe = (session, id) => session.remove('Recipe', [id]);

export const markRecipesUsed = async (session, items, now) => {
  const ids = recipeItemsOf(items).map((item) => item.recipe.id);
  const rows = ids.length > 0 ? await session.select('Recipe', ...among('id', ids)) : [];
  await session.put(
    'Recipe',
    rows.map((row) => ({ ...row, lastUsed: now.toISOString() })),
  );
};
