export const MEAL_PROBLEMS = {};
