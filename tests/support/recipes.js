import { addRecipe } from '../../model/meals/reuse.js';
import { blankRecipe, recipeAsFood, settledItems } from '../../model/recipes/recipe.js';
import { describeInto, draftOf, newId, testContext } from './diary.js';

/** `ingredients` are items, or a text whose weights are raw. */
export const recipeOf = (name, ingredients, fields) => {
  const typed = (text) => describeInto(draftOf(''), text, { ...testContext(), raw: true }).items;
  const items = settledItems(Array.isArray(ingredients) ? ingredients : typed(ingredients), newId);
  return { ...blankRecipe(newId(), new Date()), name, items, ...fields };
};

export const CHILI = recipeOf('Chili', '500 g beef mince, 400 g tinned tomatoes, 1 onion', {
  servings: 4,
  cookedGrams: 1200,
});

/** The parser's context on a phone that holds these recipes. */
export const knowing = (...recipes) => {
  const ownFoods = recipes.map(recipeAsFood);
  return { ...testContext(), ownFoods, foods: testContext().foods.withPersonal({ ownFoods }) };
};

/** A draft with one serving. */
export const served = (recipe, date) => addRecipe(draftOf('', date), recipe, testContext());
