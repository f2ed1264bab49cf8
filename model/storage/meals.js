import { addItems, draftKey } from '../meals/draft.js';
import { mealRows, mealsFromRows } from '../meals/mealRows.js';
import { isTextSection } from '../meals/sections.js';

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

export const loadSavedMeals = (session, firstDate, lastDate) =>
  loadMeals(session, "WHERE status = 'saved' AND date BETWEEN ? AND ? ORDER BY date, createdAt", [firstDate, lastDate]);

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

/**
 * Stores what `separateMeals` made of one draft. Items that were moved to a saved meal join it, unless their section
 * was given another day, slot or time. Of the other meals the first takes the draft's place, and a saved meal whose items
 * have all left goes.
 */
export const saveMeals = async (session, meals, newId) => {
  const own = [];
  for (const meal of meals) {
    const joined = isTextSection(meal) ? null : await loadMeal(session, meal.key);
    const joins = joined && ['date', 'slot', 'time'].every((field) => joined[field] === meal[field]);
    if (joins) await putMeal(session, { ...addItems(joined, meal.items), updatedAt: meal.updatedAt });
    else own.push(meal);
  }
  const [first, ...others] = own;
  await (first ? saveDraft(session, first) : removeMeal(session, draftKey(meals[0])));
  for (const meal of others) await saveDraft(session, { ...meal, id: newId(), editsMealId: null });
};

export const loadLoggedSlots = async (session, date) =>
  (await session.query("SELECT slot FROM Meal WHERE status = 'saved' AND date = ?", [date])).map((meal) => meal.slot);
