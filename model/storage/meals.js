import { draftKey } from '../meals/draft.js';
import { mealRows, mealsFromRows } from '../meals/mealRows.js';

export const mealSelections = (clause, parameters) => ({
  meals: ['Meal', clause, parameters],
  items: ['MealItem', `WHERE mealId IN (SELECT id FROM Meal ${clause})`, parameters],
});

/** The meals that `clause` selects, each with its tree of items. */
export const loadMeals = async (session, clause, parameters) => {
  const { meals, items } = await session.selectMany(mealSelections(clause, parameters));
  return mealsFromRows(meals, items);
};

export const loadMeal = async (session, id) => (await loadMeals(session, 'WHERE id = ?', [id]))[0] ?? null;

export const DRAFT_MEALS = "WHERE status = 'draft' ORDER BY updatedAt DESC";

const DRAFT_OF_KEY = "WHERE status = 'draft' AND coalesce(editsMealId, editsRecipeId, id) = ?";

/** `key` is a `draftKey`. */
export const loadMealDraft = async (session, key) => (await loadMeals(session, DRAFT_OF_KEY, [key]))[0] ?? null;

/** Stores the meal as it is, draft or saved, in place of any with its id. */
export const putMeal = async (session, meal) => {
  const rows = mealRows(meal);
  await session.removeWhere('MealItem', 'WHERE mealId = ?', [meal.id]);
  await session.put('Meal', [rows.meal]);
  await session.put('MealItem', rows.items);
};

const removeMeals = async (session, clause, parameters) => {
  // The cascade would remove the items too, but unseen by Undo.
  await session.removeWhere(...mealSelections(clause, parameters).items);
  await session.removeWhere('Meal', clause, parameters);
};

export const removeMeal = (session, id) => removeMeals(session, 'WHERE id = ?', [id]);

export const removeMealDraft = (session, key) => removeMeals(session, DRAFT_OF_KEY, [key]);

export const putMealDraft = async (session, draft) => {
  await removeMealDraft(session, draftKey(draft));
  await putMeal(session, draft);
};

/** Stores the draft as a saved meal, or as the contents of the one that it edits. */
export const saveDraft = (session, draft) =>
  putMeal(session, { ...draft, id: draftKey(draft), editsMealId: null, startedFrom: null, status: 'saved' });

export const loadLoggedSlots = async (session, date) =>
  (await session.query("SELECT slot FROM Meal WHERE status = 'saved' AND date = ?", [date])).map((meal) => meal.slot);
