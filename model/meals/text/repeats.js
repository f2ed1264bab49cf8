import { wordsKey } from '../../foods/text.js';
import { dateOfDay } from '../../parsing/day/days.js';
import { mealsOf } from '../sections.js';
import { allItems } from '../tree.js';
import { withRepeatChanges } from './repeatChanges.js';

// "Same as yesterday" and "yesterday's dinner" stand for the items of an earlier meal.

const PREFIX = '=';

const isRepeatKey = (key) => key.startsWith(PREFIX);

export const lacksRepeatedMeal = ({ phraseKeys, items }) =>
  phraseKeys.some((key) => isRepeatKey(key) && !allItems(items).some((item) => item.phraseKey === key));

const keyOf = ({ slot, repeats }) => {
  const { dayOffset, weekday, times, amountUnsure, without = [] } = repeats;
  const changes = [times && `x${times}`, amountUnsure && '?', ...without.map(({ label }) => `-${wordsKey(label)}`)];
  return [`${PREFIX}${dayOffset} ${repeats.slot ?? slot}`, weekday, ...changes]
    .filter((part) => part != null)
    .join(' ');
};

/** A phrase for each meal of the text that repeats another. */
export const repeatPhrases = (meals) =>
  meals.flatMap((meal, place) =>
    meal.repeats
      ? { key: keyOf(meal), label: keyOf(meal), parts: [], meal: place, start: meal.start, repeats: meal.repeats }
      : [],
  );

/**
 * The `{ date, slot, items }` that a section of the draft repeats: counted from its day, and of its slot unless the words
 * name another. "Dinner same as lunch" may mean a lunch of the same text.
 */
export const repeatedMeal = (repeats, section, draft, { earlierMeals = [], foods }) => {
  const [date, slot] = [dateOfDay(repeats, section.date), repeats.slot ?? section.slot];
  const typedAbove = mealsOf(draft).filter(({ key }) => Number(key) < Number(section.key));
  const items = [...earlierMeals.filter(({ id }) => id !== draft.editsMealId), ...typedAbove]
    .filter((meal) => meal.date === date && meal.slot === slot)
    .flatMap((meal) => meal.items);
  return { date, slot, items: withRepeatChanges(items, repeats, foods) };
};
