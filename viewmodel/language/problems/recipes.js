export const RECIPE_PROBLEMS = {};
