import { mapKeys } from '../basics/objects.js';
import { shownName } from '../foods/names.js';
import { gramsPerUnit } from '../foods/portions.js';
import { isMeasure } from '../foods/units.js';
import { overrideValue } from '../nutrition/itemFigures.js';
import { sumKnown, tidy } from '../nutrition/totals.js';
import { gramsOf, measuredQuantity, withAmountOnly } from './amounts.js';
import { defaultAmount, itemFromFood, linkTo, weightAmount } from './items.js';

// Each edit takes an item and gives a new one.

/** A null value hands the nutrient back to the food. */
export const overrideNutrient = (item, key, value) => {
  const { [key]: _replaced, ...others } = item.overrides;
  const typed = value == null ? {} : { [key]: { value, grams: item.grams, quantity: item.quantity } };
  return { ...item, overrides: { ...others, ...typed } };
};

/** What was typed for the item, at its present amount. */
export const typedValues = (item) => mapKeys(Object.keys(item.overrides), (key) => overrideValue(item, key));

export const resetNutrients = (item) => ({ ...item, overrides: {} });

const amountFor = (item, food) => {
  if (item.amountAssumed || item.quantity == null) return defaultAmount(food);
  // "2 x 125 g" states a weight of its own, which no food's portion replaces.
  const usualGrams = (gramsPerUnit(item.food, item.unit) ?? 0) * item.quantity;
  if (!isMeasure(item.unit) && item.grams != null && Math.abs(item.grams - usualGrams) > 0.5) return {};
  const unit =
    item.unit ?? (food.portions.some((portion) => portion.unit === 'piece') ? 'piece' : defaultAmount(food).unit);
  const perUnit = gramsPerUnit(food, unit);
  return { unit, grams: perUnit == null ? item.grams : tidy(perUnit * item.quantity) };
};

/** A stated amount is kept, an assumed one becomes the new food's default, and typed values stay as typed. */
export const relinkItem = (item, food, lang) => {
  // Relinking typed words corrects them, and is remembered. Relinking a food that was picked or reused swaps it.
  const ownWords = item.labelTyped || item.food == null;
  return {
    ...withAmountOnly(item, amountFor(item, food)),
    ...linkTo(food, lang),
    label: ownWords ? item.label : shownName(food, lang),
    linkUnsure: false,
    linkChosen: item.labelTyped,
  };
};

/** The dish's ingredients as parts, scaled to the item's weight; none when the catalogue lists none. */
export const ingredientParts = (item, foods, context) => {
  const dish = item.foodId && foods.byId(item.foodId);
  if (!dish?.ingredients) return [];
  const grams = item.grams ?? defaultAmount(dish).grams;
  return dish.ingredients.map(({ foodId, share }) => ({
    ...itemFromFood(foods.byId(foodId), context),
    ...weightAmount(grams * share),
    amountAssumed: item.amountAssumed,
  }));
};

/** Parts with no stated amount share what the others leave of the item's weight, in proportion to their portions. */
export const shareWeight = (item, parts) => {
  const open = parts.filter((part) => part.amountAssumed && part.grams > 0);
  const stated = sumKnown(parts.filter((part) => !open.includes(part)).map(gramsOf)) ?? 0;
  const remaining = (item.grams ?? 0) - stated;
  if (remaining <= 0) return parts;
  const usual = sumKnown(open.map((part) => part.grams));
  return parts.map((part) =>
    open.includes(part) ? { ...part, ...weightAmount((remaining * part.grams) / usual) } : part,
  );
};

/** The item keeps its food, amount and typed values, unused, so that the split can be undone later. */
export const splitItem = (item, parts) => ({ ...item, kind: 'split', children: parts });

export const unsplitItem = (item) => {
  const whole = { ...item, kind: 'food', children: [] };
  return { ...whole, quantity: measuredQuantity(whole) };
};
