import { SLOT_CODES } from '../../model/basics/vocabulary.js';
import { newId } from '../../model/device/ids.js';
import { mealsOf, moveItem } from '../../model/meals/sections.js';
import { useStored } from '../common/useStored.js';
import { dayQuery } from '../day/day.js';
import { useMealDraft } from './mealDraft.js';

/** A part moves with its dish, and a recipe has no other meal. */
export const useCanMove = (item) =>
  useMealDraft((draft) => !draft.editsRecipeId && draft.items.some(({ id }) => id === item.id));

/** `{ key, slot, date, time, items }`: the other meals of the draft and of its day, and a new one for each free slot. */
export const useMoveTargets = (item) => {
  const draft = useMealDraft((whole) => whole);
  const drafted = mealsOf(draft);
  const own = drafted.find(({ items }) => items.some(({ id }) => id === item.id)) ?? drafted[0];
  const saved = useStored(dayQuery(own.date))?.day.meals;
  if (!saved) return [];
  const isDrafted = ({ id }) => id === draft.editsMealId || drafted.some(({ key }) => key === id);
  const meals = [...drafted, ...saved.filter((meal) => !isDrafted(meal)).map((meal) => ({ ...meal, key: meal.id }))];
  return SLOT_CODES.flatMap((slot) => {
    const ofSlot = meals.filter((meal) => meal.slot === slot);
    const isFree = !ofSlot.some(({ date }) => date === own.date);
    const fresh = { key: null, slot, date: own.date, time: null, items: [] };
    return [...ofSlot.filter((meal) => meal !== own), ...(isFree ? [fresh] : [])];
  });
};

export const moveToMeal = (meal, item, target) =>
  meal.edit((draft) => moveItem(draft, item.id, { ...target, key: target.key ?? newId() }));
