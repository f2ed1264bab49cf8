import { problem } from '../basics/problems.js';
import { MAX_ITEM_GRAMS, WATER, gramsPerUnit, isDrink, isPourable } from '../foods/portions.js';
import { isMeasure } from '../foods/units.js';
import { overrideValue } from '../nutrition/itemFigures.js';
import { sumKnown, tidy } from '../nutrition/totals.js';
import { isParent, leavesOf } from './tree.js';

export const MIN_QUANTITY = 0.01;

const MAX_UNWEIGHED_QUANTITY = 100;

/** An amount that the person gave leaves nothing assumed and no doubt. */
export const STATED_AMOUNT = { amountAssumed: false, amountUnsure: false };

const times = (value, factor) => (value == null ? null : tidy(value * factor));

export const tooHeavy = (grams) => problem('tooHeavy', { grams, maxGrams: MAX_ITEM_GRAMS });

export const gramsOf = (item) => sumKnown(leavesOf([item]).map((leaf) => leaf.grams));

/** Grams in one of `unit`. The unit in use keeps its weight, which may be a stated size or a server's estimate. */
export const unitGrams = (item, unit) => {
  const grams = gramsOf(item);
  if (unit === item.unit && grams > 0 && item.quantity > 0) return grams / item.quantity;
  // With no food to give a density, a millilitre weighs a gram.
  return gramsPerUnit(item.food ?? (isMeasure(unit) ? WATER : null), unit);
};

export const maxQuantity = (item) => {
  const perUnit = unitGrams(item, item.unit);
  return perUnit > 0 ? Math.max(1, Math.floor(MAX_ITEM_GRAMS / perUnit)) : MAX_UNWEIGHED_QUANTITY;
};

/** In a weight or volume, the quantity follows from the grams. */
export const measuredQuantity = (item) =>
  isMeasure(item.unit) && gramsOf(item) != null
    ? tidy(gramsOf(item) / unitGrams({ ...item, unit: null }, item.unit))
    : item.quantity;

/** A parent's parts may have changed since, so its weight is theirs. A recipe's is that of the cooked dish. */
export const quantityOf = (item) => (isParent(item) && !item.recipe ? measuredQuantity(item) : item.quantity);

/** Gives the item another amount while its typed values stay what they are now. */
export const withAmountOnly = (item, amount) => {
  const { grams, quantity } = { ...item, ...amount };
  const overrides = Object.keys(item.overrides).map((key) => [
    key,
    { ...item.overrides[key], value: overrideValue(item, key), grams, quantity },
  ]);
  return { ...item, ...amount, overrides: Object.fromEntries(overrides) };
};

export const scaleItem = (item, factor) => {
  const countable = item.quantity == null ? withAmountOnly(item, { quantity: 1, unit: item.unit ?? 'serving' }) : item;
  return {
    ...countable,
    quantity: times(countable.quantity, factor),
    grams: times(countable.grams, factor),
    ...STATED_AMOUNT,
    children: item.children.map((child) => scaleItem(child, factor)),
  };
};

/** False where scaling would take the item, or a part of it, out of what can be typed. */
export const canScale = (item, factor) =>
  leavesOf([item]).every((leaf) => {
    const quantity = (leaf.quantity ?? 1) * factor;
    return factor < 1 ? quantity >= MIN_QUANTITY : quantity <= maxQuantity(leaf);
  });

export const setQuantity = (item, quantity) => {
  const present = quantityOf(item);
  // A parent or typed values with no amount yet count as one serving.
  const scalable = present > 0 || isParent(item) || Object.keys(item.overrides).length > 0;
  if (scalable) return { ...scaleItem(item, quantity / (present || 1)), quantity: tidy(quantity) };
  const unit = item.unit ?? 'serving';
  return withAmountOnly(item, { quantity, unit, grams: times(unitGrams(item, unit), quantity), ...STATED_AMOUNT });
};

/** The first weight that is typed for typed values says what they were for, and does not scale them. */
export const typeQuantity = (item, quantity) =>
  !item.food && !isParent(item) && item.amountAssumed && isMeasure(item.unit)
    ? withAmountOnly(item, { quantity, grams: times(unitGrams(item, item.unit), quantity), ...STATED_AMOUNT })
    : setQuantity(item, quantity);

const scaleToGrams = (item, grams, amount) => ({ ...scaleItem(item, grams / gramsOf(item)), ...amount });

/**
 * To or from a weight or volume, the amount eaten stays and is counted anew: 2 pieces become 100 g, never 2 g.
 * Between portions the count stays: 2 slices become 2 cups.
 */
export const setUnit = (before, unit) => {
  if (unit === before.unit) return before;
  const item = { ...before, amountUnsure: false };
  const grams = gramsOf(item);
  const perUnit = unitGrams(item, unit);
  if (perUnit == null) return withAmountOnly(item, { quantity: 1, unit });
  if (!(grams > 0)) {
    const quantity = isMeasure(unit) ? Math.max(1, Math.round(100 / perUnit)) : (item.quantity ?? 1);
    return withAmountOnly(item, { quantity, unit, grams: times(perUnit, quantity), amountAssumed: true });
  }
  if (isMeasure(unit) || isMeasure(item.unit)) return { ...item, quantity: tidy(grams / perUnit), unit };
  return scaleToGrams(item, perUnit * item.quantity, { quantity: item.quantity, unit });
};

const measuresFor = (food) => {
  if (isDrink(food)) return ['ml', 'floz', 'g'];
  return !food || isPourable(food) ? ['g', 'ml', 'oz'] : ['g', 'oz'];
};

/** The units that the editor offers: the weights and volumes that suit the food, then its own portions. */
export const unitsFor = (item) => {
  const portions = item.food?.portions.map((portion) => portion.unit) ?? [];
  const weighable = !isParent(item) || gramsOf(item) > 0;
  // A combination pours only if all of it does.
  const solidPart = leavesOf([item]).find(({ food }) => food && !isPourable(food));
  const measures = weighable ? measuresFor(item.food ?? solidPart?.food) : [];
  const own = portions.length > 0 ? portions : ['serving'];
  const units = [...new Set([...measures, ...own])];
  return item.unit == null || units.includes(item.unit) ? units : [item.unit, ...units];
};

/** The next quantity up (+1) or down (-1), always above zero. */
export const stepQuantity = (item, direction) => {
  const quantity = quantityOf(item) ?? 0;
  const fine = direction < 0 ? quantity <= 1 : quantity > 0 && quantity < 1;
  const small = direction < 0 ? quantity <= 20 : quantity < 20;
  const step = ['g', 'ml'].includes(item.unit) ? (small ? 1 : 10) : fine ? 0.25 : 1;
  const steps = tidy(quantity / step);
  const next = (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step;
  return next > 0 ? next : quantity || 1;
};
