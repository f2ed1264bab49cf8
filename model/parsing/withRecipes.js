import { parseMeal } from './parseMeal.js';

/**
 * As `parseMeal`, for `foods` that know the `ownFoods`, saved recipes among them. A recipe may be named like a list
 * of foods, and then a count or weight before it is the first food's: "2 eggs and toast" is no two servings of
 * "Eggs and toast". "Half my…" and "2 servings of…" still mean the recipe.
 */
export const parseWithRecipes = (text, context) => {
  const parsed = parseMeal(text, context);
  const without = (hidden) => {
    const ownFoods = context.ownFoods.filter((food) => !hidden.includes(food));
    return { ...context, foods: context.foods.withPersonal({ ownFoods, usage: context.foods.usage }) };
  };
  const countsFirstFood = ({ food, label, key, quantity, amountAssumed }) => {
    if (!food?.recipe || amountAssumed || !(quantity >= 1) || key.split(' ').includes('serving')) return false;
    const { phrases } = parseMeal(label, without([food]));
    return phrases.length > 1 && phrases.every((phrase) => phrase.food && !phrase.linkUnsure);
  };
  const lists = parsed.phrases.filter(countsFirstFood).map((phrase) => phrase.food);
  return lists.length === 0 ? parsed : parseMeal(text, without(lists));
};
