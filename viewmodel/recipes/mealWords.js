import { plural, select, t } from '@lingui/core/macro';
import { capitalise, formatDate, formatGrams, formatNumber } from '../../model/basics/format.js';
import { inSentence } from '../../model/meals/figures.js';
import { tweaksOf } from '../../model/recipes/difference.js';
import { amountIn } from '../../model/recipes/recipeItem.js';
import { tweakedName } from './tweakWords.js';

// What a meal is called. Nothing here reads the saved recipes, so no change to one can reach a past meal.

export const servingsText = (servings) => {
  const number = formatNumber(servings, 2);
  const count = Math.max(1, Number(servings.toFixed(2)));
  return plural(count, { one: `${number} serving`, other: `${number} servings` });
};

/** "2 servings" or "450 g", which is "about" that where the recipe's cooked weight is an estimate. */
export const recipeAmountText = (item) => {
  if (item.unit !== 'g') return servingsText(amountIn(item, 'serving'));
  const amount = formatGrams(item.quantity);
  return item.recipe.cookedGrams == null ? t`about ${amount}` : amount;
};

/** "Chili, with tofu, beer" */
export const mealName = ({ items }) =>
  items
    .map((item, place) => {
      if (item.recipe) return tweakedName(item.label, tweaksOf(item));
      return place === 0 ? item.label : inSentence(item.label);
    })
    .join(', ');

/** How much of its recipes the meal holds; null for a meal of none. */
export const mealAmount = ({ items }) =>
  items
    .filter((item) => item.recipe)
    .map(recipeAmountText)
    .join(' + ') || null;

export const nameWithAmount = (name, amount) => (amount ? `${name}, ${amount}` : name);

/** Never a list of the foods: Describe would then take the same words for the recipe. */
export const suggestedName = ({ date, slot }) => {
  const weekday = formatDate(date, 'EEEE');
  return capitalise(
    select(slot, {
      breakfast: `${weekday} breakfast`,
      lunch: `${weekday} lunch`,
      dinner: `${weekday} dinner`,
      other: `${weekday} snack`,
    }),
  );
};
