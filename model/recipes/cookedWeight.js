import { isDrink } from '../foods/portions.js';
import { leavesOf } from '../meals/tree.js';
import { sumKnown } from '../nutrition/totals.js';

/** Cooked grams per raw gram: the usual figure for a food with no cooked twin, and the range of believable ones. */
const SHRINKS = { state: /^Raw /, usual: 0.75, least: 0.4, most: 1 };
const SWELLS = { state: /^Dry /, usual: 2.7, least: 1.5, most: 4.9 };
const COOKING = { meat: SHRINKS, fish: SHRINKS, starches: SWELLS, pulses: SWELLS };

/** What stays in the pot of its vegetables and free liquid. */
const LEFT_AFTER_STEAM = 0.85;
const MOST_KCAL100_OF_STOCK = 25;

/**
 * Cooking moves water and fat but keeps protein, so that gives the yield. Oats and cornmeal fall outside the range on
 * purpose: they are baked as often as boiled, and swell only in liquid that the recipe lists.
 */
const yieldOf = ({ foodId, food }, { catalogue }) => {
  const cooking = COOKING[food?.group];
  if (!cooking) return 1;
  const measured = food.protein100 / catalogue.cookedFrom(foodId)?.protein100;
  if (measured >= cooking.least && measured <= cooking.most) return measured;
  return cooking.state.test(food.nameEn) ? cooking.usual : 1;
};

const isWatery = (food) => isDrink(food) || (food?.group === 'sauces' && food.kcal100 <= MOST_KCAL100_OF_STOCK);

/** What the ingredients weigh on the plate, or null when none has a weight. With nothing raw or dry, that is their sum. */
export const estimateCookedGrams = (items, foods) => {
  const parts = leavesOf(items)
    .filter(({ grams }) => grams > 0)
    .map((leaf) => ({ ...leaf, factor: yieldOf(leaf, foods) }));
  if (parts.length === 0) return null;
  const total = (gramsOfPart) => sumKnown(parts.map(gramsOfPart));
  const left = parts.some(({ factor }) => factor !== 1) ? LEFT_AFTER_STEAM : 1;
  const liquid = total(({ food, grams }) => (isWatery(food) ? grams * left : 0));
  const soakedUp = total(({ grams, factor }) => grams * Math.max(0, factor - 1));
  const solid = total(({ food, grams, factor }) =>
    isWatery(food) ? 0 : grams * (food?.group === 'vegetables' ? left : Math.min(1, factor)),
  );
  // Rice takes its water from the listed stock before any from the tap.
  return Math.max(1, Math.round(solid + Math.max(liquid, soakedUp)));
};
