import { words } from '../foods/text.js';
import { isMeasure } from '../foods/units.js';
import { NO_RECIPE, freshItems, recipeSource, scaleItems, shareOfServings, wholeGrams } from './recipes.js';
import { replaceItems } from './tree.js';

// What a recipe's name in a typed meal stands for.

const shareOf = ({ food: { recipe }, quantity, unit, grams, amountAssumed }) => {
  if (isMeasure(unit))
    return grams != null && wholeGrams(recipe) > 0 ? grams / wholeGrams(recipe) : shareOfServings(recipe, 1);
  return shareOfServings(recipe, amountAssumed ? 1 : (quantity ?? 1));
};

const LIKELY_FOODS = 3;

/** "without milk" also leaves out the oat milk, and "zonder honing" the honey. */
const isLeftOut = (label, { foods, lang }) => {
  const likely = foods.search(label, { lang, limit: LIKELY_FOODS }).map(({ food }) => food.id);
  const wanted = words(label);
  return (item) => {
    const named = words([item.label, item.food?.name, item.food?.nameEn].join(' '));
    return likely.includes(item.foodId) || wanted.every((word) => named.includes(word));
  };
};

export const recipeItemsOfPhrase = (phrase, context) =>
  phrase.without.reduce(
    (items, label) => replaceItems(items, isLeftOut(label, context), () => []),
    freshItems(scaleItems(phrase.food.recipe.items, shareOf(phrase)), context.newId),
  );

/** The meal comes from the first recipe that its text names, for as long as it does. */
export const followRecipePhrase = (draft, phrases, phrasesBefore) => {
  const [named, namedBefore] = [phrases, phrasesBefore].map((list) => list.find((phrase) => phrase.food?.recipe));
  const followsText = draft.recipeId == null || draft.recipeId === namedBefore?.food.recipe.id;
  if (named?.key === namedBefore?.key || !followsText || draft.editsRecipeId) return draft;
  return { ...draft, ...(named ? recipeSource(named.food.recipe, shareOf(named)) : NO_RECIPE) };
};
