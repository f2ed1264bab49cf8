import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** The draft of the meal or recipe that the screen is writing. The meal's actions take it as `meal`. */
export const MealDraftContext = createContext(null);

export const useMeal = () => use(MealDraftContext);

/** `select(draft, state)` picks from the draft's value, or from its history and revision. */
export const useMealDraft = (select) => useStore(useMeal().store, (state) => select(state.value, state));
