import { LANGUAGES, namesIn } from '../../foods/names.js';
import { wordsKey } from '../../foods/text.js';
import { canScale } from '../amounts.js';
import { removeItem } from '../draft.js';
import { scaleMeal } from '../reuse.js';
import { allItems } from '../tree.js';

/** The items that "without the cheese" means: that very food, or else the one named like it, or the one of its sort. */
const meantBy = ({ label, food }, items, foods) => {
  const foodOf = (item) => item.foodId && foods.byId(item.foodId);
  const namesOf = (item) => [
    item.label,
    ...(foodOf(item) ? LANGUAGES.flatMap((lang) => namesIn(foodOf(item), lang)) : []),
  ];
  const isThatFood = (item) =>
    (food && item.foodId === food.id) || namesOf(item).map(wordsKey).includes(wordsKey(label));
  const same = allItems(items).filter(isThatFood);
  if (same.length > 0) return same;
  // Only a word for the whole sort: an apple is no banana.
  const namesSort = food?.sort && namesIn(food, 'en').map(wordsKey).includes(food.sort);
  return namesSort ? allItems(items).filter((item) => foodOf(item)?.sort === food.sort) : [];
};

/** An earlier meal's items as the words that repeat it change them. */
export const withRepeatChanges = (earlier, { times = 1, amountUnsure, without = [] }, foods) => {
  const omitted = without.flatMap((words) => meantBy(words, earlier, foods));
  const kept = omitted.reduce((meal, { id }) => removeItem(meal, id), { items: earlier });
  const scales = times !== 1 && kept.items.every((item) => canScale(item, times));
  const { items } = scales ? scaleMeal(kept, times) : kept;
  const isUnsure = amountUnsure || (times !== 1 && !scales);
  return isUnsure ? items.map((item) => ({ ...item, amountUnsure: true })) : items;
};
