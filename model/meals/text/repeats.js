import { shiftDate } from '../../basics/dates.js';
import { allItems } from '../tree.js';

// "Same as yesterday" and "yesterday's dinner" stand for the items of an earlier meal.

const PREFIX = '=';

export const isRepeatKey = (key) => key.startsWith(PREFIX);

export const lacksRepeatedMeal = ({ phraseKeys, items }) =>
  phraseKeys.some((key) => isRepeatKey(key) && !allItems(items).some((item) => item.phraseKey === key));

const keyOf = ({ slot, repeats }) => `${PREFIX}${repeats.dayOffset} ${repeats.slot ?? slot}`;

/** A phrase for each meal of the text that repeats another. */
export const repeatPhrases = (meals) =>
  meals.flatMap((meal, place) =>
    meal.repeats
      ? { key: keyOf(meal), label: keyOf(meal), parts: [], meal: place, start: meal.start, repeats: meal.repeats }
      : [],
  );

/** Counted from the day of the `section` that repeats them, and of its slot unless the words name another. */
export const repeatedItems = ({ slot, dayOffset }, section, { earlierMeals = [] }) =>
  earlierMeals
    .filter((meal) => meal.date === shiftDate(section.date, dayOffset) && meal.slot === (slot ?? section.slot))
    .flatMap((meal) => meal.items);
