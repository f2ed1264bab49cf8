export { freeName, namesakeOf } from '../recipes/names.js';
export { blankRecipe, freshItems, inFamilies, recipeAsFood, servingItems, settledItems } from '../recipes/recipe.js';
export { recipeFromRow, recipeRow } from '../recipes/rows.js';
