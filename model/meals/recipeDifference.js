import { changesBetween } from '../recipes/difference.js';

export const compareWithRecipe = (meal, recipe) => changesBetween(recipe.items, meal.items);
