import { plural, select, t } from '@lingui/core/macro';
import { capitalise, formatDate, formatGrams, formatNumber } from '../../model/basics/format.js';
import { tweaksOf } from '../../model/recipes/difference.js';
import { amountIn } from '../../model/recipes/recipeItem.js';
import { inSentence, itemName } from '../foods/foodNames.js';
import { tweakedName } from './tweakWords.js';

// What a meal is called. Nothing here reads the saved recipes, so no change to one can reach a past meal.

const FRACTIONS = { 0.13: '⅛', 0.17: '⅙', 0.2: '⅕', 0.25: '¼', 0.33: '⅓', 0.5: '½', 0.67: '⅔', 0.75: '¾' };

export const fractionText = (part) => FRACTIONS[Number(part.toFixed(2))] ?? formatNumber(part, 2);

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

export const nameWithAmount = (name, amount) => (amount ? `${name}, ${amount}` : name);

const listItems = (items, amountOf) =>
  items
    .map((item, place) => {
      if (item.recipe) return nameWithAmount(tweakedName(item.label, tweaksOf(item)), amountOf?.(item));
      return place === 0 ? itemName(item) : inSentence(itemName(item));
    })
    .join(', ');

/** "Chili, with tofu, beer" */
export const mealName = ({ items }) => listItems(items);

/** "Chili, with tofu, 2 servings, beer" */
export const fullMealName = ({ items }) => listItems(items, recipeAmountText);

/** How much of its recipes the meal holds; null for a meal of none. */
export const mealAmount = ({ items }) =>
  items
    .filter((item) => item.recipe)
    .map(recipeAmountText)
    .join(' + ') || null;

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
