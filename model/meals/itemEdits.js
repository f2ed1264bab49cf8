import { NUTRIENT_KEYS } from '../basics/nutrients.js';
import { mapKeys } from '../basics/objects.js';
import { gramsPerUnit, listedGrams, measuredAmount } from '../foods/portions.js';
import { ADDITION_UNITS, isMeasure } from '../foods/units.js';
import { itemFigures, overrideValue } from '../nutrition/itemFigures.js';
import { sumKnown, tidy } from '../nutrition/totals.js';
import { gramsOf, measuredQuantity, withAmountOnly } from './amounts.js';
import { summariseItems } from './figures.js';
import { defaultAmount, itemFromFood, linkTo } from './items.js';
import { leavesOf, replaceItems } from './tree.js';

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

const additionLike = ({ quantity, unit: before }, food) => {
  const unit = [before, ...ADDITION_UNITS].find((one) => listedGrams(food, one) != null);
  return unit && { unit, grams: tidy(listedGrams(food, unit) * quantity), amountUsual: false };
};

const amountFor = (item, food) => {
  // Another milk in the coffee is still a splash, and not a glass.
  const addition = item.amountAssumed && ADDITION_UNITS.includes(item.unit) && additionLike(item, food);
  if (addition) return addition;
  if (item.amountAssumed || item.quantity == null) return defaultAmount(food);
  // The weight eaten stays, unless it was only the portion of a doubtful food. "2 x 125 g" states its own.
  const usualGrams = (gramsPerUnit(item.food, item.unit) ?? 0) * item.quantity;
  const restsOnDoubt = item.linkUnsure && Math.abs(item.grams - usualGrams) <= 0.5;
  if (!isMeasure(item.unit) && item.grams != null && !restsOnDoubt) return {};
  const unit =
    item.unit ?? (food.portions.some((portion) => portion.unit === 'piece') ? 'piece' : defaultAmount(food).unit);
  const perUnit = gramsPerUnit(food, unit);
  return { unit, grams: perUnit == null ? item.grams : tidy(perUnit * item.quantity) };
};

/** A stated amount is kept, an assumed one becomes the new food's default, and typed values stay as typed. */
export const relinkItem = (item, food) => {
  // Relinking typed words corrects them, and is remembered. Relinking a food that was picked or reused swaps it.
  const ownWords = item.labelTyped || item.food == null;
  return {
    ...withAmountOnly(item, amountFor(item, food)),
    ...linkTo(food),
    label: ownWords ? item.label : food.nameEn,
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
    ...measuredAmount(foods.byId(foodId), grams * share),
    amountAssumed: item.amountAssumed,
  }));
};

/** The weight that is left for the `open` parts: of the item's, or else as much as holds the kcal that are left. */
const weightLeft = (item, open, stated) => {
  if (item.grams != null) return item.grams - (sumKnown(stated.map(gramsOf)) ?? 0);
  const { kcal, grams } = summariseItems(open);
  return kcal > 0 ? (grams * (itemFigures(item).kcal - summariseItems(stated).kcal)) / kcal : 0;
};

/** Parts with no stated amount share what the others leave of the item, in proportion to their portions. */
export const shareWeight = (item, parts) => {
  const open = parts.filter((part) => part.amountAssumed && part.grams > 0);
  const remaining = weightLeft(
    item,
    open,
    parts.filter((part) => !open.includes(part)),
  );
  if (remaining <= 0) return parts;
  const usual = sumKnown(open.map((part) => part.grams));
  return parts.map((part) =>
    open.includes(part) ? { ...part, ...measuredAmount(part.food, (remaining * part.grams) / usual) } : part,
  );
};

/** `total` in proportion to `own` values. Where some are unknown, those share what the others leave. */
const sharesOf = (total, own) => {
  const known = sumKnown(own) ?? 0;
  const unknown = own.filter((value) => value == null).length;
  if (unknown > 0 && known <= total) return own.map((value) => value ?? (total - known) / unknown);
  return own.map((value) => (known > 0 ? (total * value) / known : total / own.length));
};

/** Whole numbers with the same sum. */
const roundedShares = (shares) => {
  const upTo = (count) => Math.round(sumKnown(shares.slice(0, count)));
  return shares.map((_, index) => upTo(index + 1) - upTo(index));
};

const shareNutrient = (parts, key, total) => {
  const leaves = leavesOf(parts);
  const exact = sharesOf(
    total,
    leaves.map((leaf) => itemFigures(leaf)[key]),
  );
  const shares = key === 'kcal' ? roundedShares(exact) : exact.map(tidy);
  return replaceItems(
    parts,
    (part) => leaves.includes(part),
    (leaf) => {
      const share = shares[leaves.indexOf(leaf)];
      return [share === itemFigures(leaf)[key] ? leaf : overrideNutrient(leaf, key, share)];
    },
  );
};

/**
 * What the person typed for the whole, here or on a label, is shared among the parts. The item keeps its food, amount
 * and typed values, unused, so that the split can be undone later.
 */
export const splitItem = (item, parts) => {
  const figures = itemFigures(item);
  const typed = NUTRIENT_KEYS.filter(
    (key) => figures[key] != null && (item.overrides[key] || item.food?.table === 'own'),
  );
  return {
    ...item,
    kind: 'split',
    children: typed.reduce((shared, key) => shareNutrient(shared, key, figures[key]), parts),
  };
};

export const unsplitItem = (item) => {
  const whole = { ...item, kind: 'food', children: [] };
  return { ...whole, quantity: measuredQuantity(whole) };
};
