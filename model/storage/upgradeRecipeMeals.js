const INGREDIENT = ['label', 'foodId', 'food', 'quantity', 'unit', 'grams', 'overrides']
  .map((field) => `'${field}', value->'${field}'`)
  .join(', ');

/**
 * A meal of version 1 only points to its recipe. This gives it a copy, in the migration and after a restore, and leaves
 * its items as they are: model/recipes/mealColumns.js reads the two together.
 */
export const COPY_RECIPES_INTO_MEALS = `UPDATE Meal SET recipeAtUpgrade = (
    SELECT json_object('id', id, 'name', name, 'servings', servings, 'cookedGrams', cookedGrams, 'estimatedGrams', NULL,
      'ingredients', json((
        SELECT json_group_array(json_object(${INGREDIENT})) FROM json_each(Recipe.items) WHERE value->>'kind' = 'food')))
    FROM Recipe WHERE Recipe.id = Meal.recipeId)
  WHERE recipeShare IS NOT NULL AND recipeAtUpgrade IS NULL AND recipeId IN (SELECT id FROM Recipe)`;
