import { NUTRIENTS, NUTRIENT_KEYS } from '../basics/nutrients.js';
import { defaultPortion } from '../foods/portions.js';
import { gradeFood } from './foodGrade.js';
import { saltGrams, sodiumMg } from './salt.js';
import { tidy } from './totals.js';

const LIGHT_DRINK_KCAL100 = 20;

const ratio = (now, then) => (now != null && then > 0 ? now / then : null);

/** A typed value follows the weight, or the quantity where there is no weight. */
export const overrideValue = (item, key) => {
  const typed = item.overrides[key];
  if (!typed) return null;
  return tidy(typed.value * (ratio(item.grams, typed.grams) ?? ratio(item.quantity, typed.quantity) ?? 1));
};

const foodValue = ({ food, grams }, key) => {
  if (!food || grams == null) return null;
  const per100 =
    key === 'saltG' ? saltGrams(food.sodiumMg100 ?? food.estimatedSodiumMg100) : food[NUTRIENTS[key].per100];
  return per100 == null ? null : tidy((per100 * grams) / 100);
};

/** The food with the typed values in place of its own, or null when there is no weight to relate them to. */
const editedFood = (item) => {
  const edited = { category: 'general', ...item.food };
  for (const [key, typed] of Object.entries(item.overrides)) {
    if (!(typed.grams > 0)) return null;
    const per100 = (typed.value / typed.grams) * 100;
    edited[NUTRIENTS[key].per100] = tidy(key === 'saltG' ? sodiumMg(per100) : per100);
    if (key === 'kcal') Object.assign(edited, { kj100: null, kcalEstimated: typed.estimated });
  }
  // Water with something typed into it is a drink like any other.
  if (edited.category === 'water' && Object.values(item.overrides).some((typed) => typed.value > 0)) {
    edited.category = 'beverage';
  }
  return edited;
};

const derive = (item) => {
  const overridden = Object.keys(item.overrides).length > 0;
  const graded = overridden ? editedFood(item) : item.food;
  const rating = graded ? gradeFood(graded) : { score: null, grade: null, reason: overridden ? 'weight' : 'unlinked' };
  const figures = {};
  for (const key of NUTRIENT_KEYS) figures[key] = overrideValue(item, key) ?? foodValue(item, key);
  const water = graded?.category === 'water';
  return Object.assign(figures, {
    // Whole numbers, so that the rows that people see add up to the total that they see.
    kcal: figures.kcal == null ? null : Math.round(figures.kcal),
    kcalEstimated: Boolean(item.overrides.kcal ? item.overrides.kcal.estimated : item.food?.kcalEstimated),
    saltEstimated: figures.saltG != null && !item.overrides.saltG && item.food.sodiumMg100 == null,
    overridden,
    rating,
    grade: rating.grade,
    category: graded?.category ?? null,
    water,
    lightDrink: water || (graded?.category === 'beverage' && (graded.kcal100 ?? Infinity) <= LIGHT_DRINK_KCAL100),
    gradeWeight: item.grams ?? defaultPortion(item.food)?.grams ?? 0,
  });
};

const derived = new WeakMap();

/** All that follows from a leaf item's food, amount and typed values. Items never change, so it is worked out once. */
export const itemFigures = (item) => {
  if (!derived.has(item)) derived.set(item, derive(item));
  return derived.get(item);
};
