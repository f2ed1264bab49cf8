import { mealsFromRows } from '../meals/mealRows.js';
import { mealSelections } from './meals.js';

/** Everything that is unfinished, latest first. */
export const loadDrafts = async (session) => {
  const { meals, items, formDrafts } = await session.selectMany({
    ...mealSelections("WHERE status = 'draft' ORDER BY updatedAt DESC"),
    formDrafts: ['FormDraft', 'ORDER BY updatedAt DESC'],
  });
  return { mealDrafts: mealsFromRows(meals, items), formDrafts };
};
