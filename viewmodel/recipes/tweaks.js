import { t } from '@lingui/core/macro';
import { newId } from '../../model/device/ids.js';
import { itemOfPhrase } from '../../model/meals/text/mergePhrases.js';
import { leavesOf } from '../../model/meals/tree.js';
import { parseMeal } from '../../model/parsing/parseMeal.js';
import { blankRecipe, settledItems } from '../../model/recipes/recipe.js';
import { addIngredients, setRecipeAmount } from '../../model/recipes/sides.js';
import { asLogged, gatherMeal, moveToRecipe, tweakedRecipe } from '../../model/recipes/tweaks.js';
import { putRecipe } from '../../model/storage/recipes.js';
import { perform } from '../common/diary.js';
import { showNotice, useNotice } from '../common/notice.js';
import { mealContext } from '../meal/foods.js';
import { asNewRecipe } from './recipes.js';

// Changing a recipe within the open `meal`, where it is the row `item`, and keeping those changes.

const editItems = (meal, edit, typing) => meal.edit((draft) => ({ ...draft, items: edit(draft.items) }), typing);

/** `typing` names the field when this is a keystroke; no `amount` then takes back what it typed so far. */
export const changeRecipeAmount = (meal, { id }, amount, typing = null) =>
  editItems(meal, (items) => (amount ? setRecipeAmount(items, id, amount) : items), typing && `${id} ${typing}`);

/** Weights are raw, as in the recipe. */
export const typedIngredients = (meal, item, text) => {
  const context = { ...mealContext(meal), raw: true, insideRecipeId: item.recipe.id };
  return leavesOf(parseMeal(text, context).phrases.map((phrase) => itemOfPhrase(phrase, context)));
};

export const addToRecipe = (meal, { id }, added) => editItems(meal, (items) => addIngredients(items, id, added));

/** Stores the recipe. `follow(items)` then makes the meal some of it, and one Undo takes back both. */
const keep = async (meal, recipe, follow, done) => {
  if (!(await perform((session) => putRecipe(session, recipe), { done }))) return false;
  // A saved meal that was only opened to be kept as a recipe must not turn into an unfinished edit.
  if (meal.current().editsMealId && meal.isUntouched()) return true;
  const { notice } = useNotice.getState();
  editItems(meal, follow);
  const undo = async () => (await notice.action.run()) && meal.undo();
  showNotice(notice.text, { ...notice.action, run: undo });
  return true;
};

export const saveMealAsRecipe = (meal, name) => {
  const recipe = { ...blankRecipe(newId(), new Date()), name, items: settledItems(meal.current().items, newId) };
  return keep(meal, recipe, (items) => gatherMeal(items, recipe, mealContext(meal)), t`Saved as the recipe ${name}`);
};

const movingTo = (recipe, meal, item, changes) => (items) =>
  moveToRecipe(items, item.id, changes, recipe, mealContext(meal).foods);

/** With no `original`, which may have been deleted since, this is a recipe of its own. */
export const saveVariant = (meal, { item, changes, original }, name) => {
  const logged = asLogged(original ?? blankRecipe(null, new Date()), item);
  const recipe = { ...asNewRecipe(tweakedRecipe(logged, item, changes, newId), name), variantOfId: logged.id };
  const done = original && changes.length > 0 ? t`Saved as the variant ${name}` : t`Saved as the recipe ${name}`;
  return keep(meal, recipe, movingTo(recipe, meal, item, changes), done);
};

/** What the recipe has gained since the meal was logged stays in it, and out of the meal. */
export const updateRecipe = (meal, { item, changes, original }) => {
  const { name } = original;
  const [updated, eaten] = [original, asLogged(original, item)].map((base) =>
    tweakedRecipe(base, item, changes, newId),
  );
  return keep(meal, updated, movingTo(eaten, meal, item, changes), t`${name} updated`);
};
