import { gradeOfScore } from './nutriScore.js';
import { sumKnown, tidy } from './totals.js';

const BEVERAGE_ON_GENERAL_SCALE = { 2: 2, 3: 4, 4: 6, 5: 8, 6: 10, 7: 12, 8: 15, 9: 18 };

/** An item's score on the scale for general foods, where it keeps its letter. */
const generalScore = ({ category, rating: { score } }) => {
  if (category === 'fat') return score <= -6 ? score + 6 : Math.max(score, 1);
  if (category !== 'beverage') return score;
  return score >= 10 ? score + 9 : (BEVERAGE_ON_GENERAL_SCALE[score] ?? 1);
};

const kcalOf = (items) => sumKnown(items.map((item) => item.kcal)) ?? 0;

const worstGrade = (items) => items.reduce((worst, { grade }) => (grade > worst ? grade : worst), 'A');

/**
 * The meal rule (docs/grades.md) over leaf items' figures. `counted` are the figures that the grade rests on,
 * out of `considered`: all but the light drinks, unless the meal is nothing else.
 */
export const mealGrade = (figures) => {
  const substantial = figures.filter((item) => !item.lightDrink);
  const onlyLightDrinks = substantial.length === 0;
  const considered = onlyLightDrinks ? figures : substantial;
  const counted = considered.filter((item) => item.grade);
  const basis = { counted, considered, onlyLightDrinks, mean: null, reason: null };
  if (counted.length === 0) return { ...basis, grade: null, reason: 'noRatedItem' };
  // The worst grade is unknown while one of them has none, and water must not turn that into an A.
  if (onlyLightDrinks && counted.length < considered.length) return { ...basis, grade: null, reason: 'unratedDrink' };
  if (onlyLightDrinks) return { ...basis, grade: worstGrade(counted) };
  if (kcalOf(counted) * 2 < kcalOf(considered)) return { ...basis, grade: null, reason: 'mostlyUnrated' };

  const weighed = counted.some((item) => item.gradeWeight > 0);
  const weights = counted.map((item) => (weighed ? item.gradeWeight : 1));
  const weighted = counted.reduce((sum, item, index) => sum + generalScore(item) * weights[index], 0);
  const mean = tidy(weighted / weights.reduce((sum, weight) => sum + weight));
  return { ...basis, mean, grade: gradeOfScore('general', Math.floor(mean + 0.5)) };
};

export const emptyGradeMix = () => ({ A: 0, B: 0, C: 0, D: 0, E: 0, unrated: 0 });

/** Leaf items counted by letter, without plain water. */
export const gradeMix = (figures) => {
  const mix = emptyGradeMix();
  for (const item of figures) if (!item.water) mix[item.grade ?? 'unrated'] += 1;
  return mix;
};
