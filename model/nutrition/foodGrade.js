import { KJ_PER_KCAL } from '../basics/energy.js';
import { UNGRADED_CATEGORIES } from '../basics/foodCategories.js';
import { nutriScore } from './nutriScore.js';
import { saltGrams } from './salt.js';

const GRADE_INPUTS = ['kcal100', 'sugar100', 'satFat100', 'sodiumMg100', 'fibre100', 'protein100'];

const notRated = (reason, missing = []) => ({ score: null, grade: null, reason, missing });

const missingInputs = (food, category) =>
  (category === 'fat' ? [...GRADE_INPUTS, 'fat100'] : GRADE_INPUTS).filter(
    (input) => food[input] == null || (input === 'kcal100' && food.kcalEstimated),
  );

/** A food's {score, grade, points}, or a null grade with the reason. An estimate never earns a grade. */
export const gradeFood = (food) => {
  const category = food.category ?? 'general';
  if (UNGRADED_CATEGORIES.includes(category)) return notRated(category);

  const missing = missingInputs(food, category);
  if (missing.length > 0) return notRated('missing', missing);

  return nutriScore(category, {
    energyKj: food.kj100 ?? food.kcal100 * KJ_PER_KCAL,
    sugar: food.sugar100,
    satFat: food.satFat100,
    fat: food.fat100,
    saltG: saltGrams(food.sodiumMg100),
    fibre: food.fibre100,
    protein: food.protein100,
    fruitVegPct: food.fruitVegPct,
    sweetener: food.sweetener,
  });
};
