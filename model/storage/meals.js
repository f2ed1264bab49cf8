import { mealRows, mealsFromRows } from '../meals/mealRows.js';
import { among } from './rowSql.js';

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

export const loadMealDrafts = (session) => loadMeals(session, DRAFT_MEALS, []);

/** Stores the meal as it is, draft or saved, in place of any with its id. */
export const putMeal = async (session, meal) => {
  const rows = mealRows(meal);
  await session.removeWhere('MealItem', 'WHERE mealId = ?', [meal.id]);
  await session.put('Meal', [rows.meal]);
  await session.put('MealItem', rows.items);
};

/** Removes the meal with its items, and any unfinished edit of it. */
export const removeMeal = async (session, id) => {
  const edits = await session.query("SELECT id FROM Meal WHERE status = 'draft' AND editsMealId = ?", [id]);
  const ids = [id, ...edits.map((edit) => edit.id)];
  // The cascade would remove the items too, but unseen by Undo.
  await session.removeWhere('MealItem', ...among('mealId', ids));
  await session.remove('Meal', ids);
};

/** Undo brings back the draft of a new meal. It takes an edit back wholly, so that draft goes unnoted. */
const removeDraft = async (session, { id, editsMealId }) => {
  const noted = session.changes.length;
  await removeMeal(session, id);
  if (editsMealId) session.changes.length = noted;
};

/** The draft becomes a saved meal, or replaces the contents of the one that it edits. */
export const saveDraft = async (session, draft) => {
  await removeDraft(session, draft);
  await putMeal(session, { ...draft, id: draft.editsMealId ?? draft.id, editsMealId: null, status: 'saved' });
};

/** Removes the draft, and the saved meal that it edits. */
export const deleteDraftedMeal = async (session, draft) => {
  await removeDraft(session, draft);
  if (draft.editsMealId) await removeMeal(session, draft.editsMealId);
};

export const loadLoggedSlots = async (session, date) =>
  (await session.query("SELECT slot FROM Meal WHERE status = 'saved' AND date = ?", [date])).map((meal) => meal.slot);
