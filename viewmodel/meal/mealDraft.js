import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { mealsOf } from '../../model/meals/sections.js';

/** The draft of the meal or recipe that the screen is writing. The meal's actions take it as `meal`. */
export const MealDraftContext = createContext(null);

export const useMeal = () => use(MealDraftContext);

/** `select(draft, state)` picks from the draft's value, or from its history and revision. */
export const useMealDraft = (select) => useStore(useMeal().store, (state) => select(state.value, state));

const mealFields = ({ value: { items, sections, slot, date, time } }) => ({ items, sections, slot, date, time });

/** The draft's meals. A keystroke leaves them the same, so it draws no row. */
export const useDraftMeals = () => {
  const fields = useStore(useMeal().store, useShallow(mealFields));
  return useMemo(() => mealsOf(fields), [fields]);
};
