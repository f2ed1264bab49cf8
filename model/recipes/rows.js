import { itemRows, itemsFromRows } from '../meals/mealRows.js';

export const recipeFromRow = (row) => ({ ...row, items: itemsFromRows(row.items) });

export const recipeRow = (recipe) => ({ ...recipe, items: itemRows(recipe.items) });
