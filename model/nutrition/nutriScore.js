import { GRADED_CATEGORIES } from '../basics/foodCategories.js';
import { GRADES } from '../basics/vocabulary.js';

// The updated Nutri-Score algorithm (foods 2022, drinks 2023). A lower score is better.

const FOOD_STEPS = {
  energy: [335, 670, 1005, 1340, 1675, 2010, 2345, 2680, 3015, 3350],
  sugar: [3.4, 6.8, 10, 14, 17, 20, 24, 27, 31, 34, 37, 41, 44, 48, 51],
  protein: [2.4, 4.8, 7.2, 9.6, 12, 14, 17],
  fruitVegPoints: [0, 1, 2, 5],
};
const DRINK_STEPS = {
  energy: [30, 90, 150, 210, 240, 270, 300, 330, 360, 390],
  sugar: [0.5, 2, 3.5, 5, 6, 7, 8, 9, 10, 11],
  protein: [1.2, 1.5, 1.8, 2.1, 2.4, 2.7, 3],
  fruitVegPoints: [0, 2, 4, 6],
};
const SAT_FAT_STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const SAT_FAT_ENERGY_STEPS = [120, 240, 360, 480, 600, 720, 840, 960, 1080, 1200];
const SAT_FAT_SHARE_STEPS = [10, 16, 22, 28, 34, 40, 46, 52, 58, 64];
const SALT_STEPS = [0.2, 0.4, 0.6, 0.8, 1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.4, 2.6, 2.8, 3, 3.2, 3.4, 3.6, 3.8, 4];
const FIBRE_STEPS = [3, 4.1, 5.2, 6.3, 7.4];
const FRUIT_VEG_STEPS = [40, 60, 80];
const KJ_PER_G_FAT = 37;
const SWEETENER_POINTS = 4;

// gradeLimits are the highest scores that still earn A, B, C and D.
// Protein counts only while the unfavourable points stay under proteinCutoff.
const GENERAL = { steps: FOOD_STEPS, gradeLimits: [0, 2, 10, 18], proteinCutoff: 11, maxProtein: Infinity };
const RULES = {
  general: GENERAL,
  cheese: { ...GENERAL, proteinCutoff: Infinity },
  redMeat: { ...GENERAL, maxProtein: 2 },
  fat: { ...GENERAL, gradeLimits: [-6, 2, 10, 18], proteinCutoff: 7 },
  beverage: { ...GENERAL, steps: DRINK_STEPS, gradeLimits: [-Infinity, 2, 6, 9], proteinCutoff: Infinity },
};

const NO_POINTS = { energy: 0, sugar: 0, satFat: 0, salt: 0, sweetener: 0, protein: 0, fibre: 0, fruitVeg: 0 };

const rulesOf = (category) => {
  if (!GRADED_CATEGORIES.includes(category)) throw new RangeError(`Unknown Nutri-Score category: ${category}`);
  return RULES[category];
};

// A computed value that lies on a step must not cross it through floating-point noise.
const withoutNoise = (value) => Math.round(value * 1e6) / 1e6;

const stepsPassed = (steps, value) => steps.filter((step) => value > step).length;
const stepsReached = (steps, value) => steps.filter((step) => value >= step).length;

/** Fats and oils are judged by how saturated they are, in place of their energy and saturated fat. */
const fatQualityPoints = ({ satFat, fat }) => ({
  energy: stepsPassed(SAT_FAT_ENERGY_STEPS, withoutNoise(satFat * KJ_PER_G_FAT)),
  satFat: stepsReached(SAT_FAT_SHARE_STEPS, fat > 0 ? withoutNoise((satFat / fat) * 100) : 0),
});

const unfavourablePoints = (category, steps, per100) => ({
  energy: stepsPassed(steps.energy, withoutNoise(per100.energyKj)),
  sugar: stepsPassed(steps.sugar, per100.sugar),
  satFat: stepsPassed(SAT_FAT_STEPS, per100.satFat),
  salt: stepsPassed(SALT_STEPS, withoutNoise(per100.saltG)),
  sweetener: category === 'beverage' && per100.sweetener ? SWEETENER_POINTS : 0,
  ...(category === 'fat' && fatQualityPoints(per100)),
});

const total = (points) => Object.values(points).reduce((sum, value) => sum + value, 0);

export const gradeOfScore = (category, score) =>
  category === 'water' ? 'A' : GRADES[stepsPassed(rulesOf(category).gradeLimits, score)];

/**
 * Scores {energyKj, sugar, satFat, fat, saltG, fibre, protein, fruitVegPct, sweetener}, all per 100 g.
 * `points` holds what was counted: protein is 0 there when the rules leave it out.
 */
export const nutriScore = (category, per100) => {
  if (category === 'water') return { score: 0, grade: 'A', points: { ...NO_POINTS } };

  const { steps, proteinCutoff, maxProtein } = rulesOf(category);
  const unfavourable = unfavourablePoints(category, steps, per100);
  const proteinCounts = total(unfavourable) < proteinCutoff;
  const favourable = {
    protein: proteinCounts ? Math.min(stepsPassed(steps.protein, per100.protein), maxProtein) : 0,
    fibre: stepsPassed(FIBRE_STEPS, per100.fibre),
    fruitVeg: steps.fruitVegPoints[stepsPassed(FRUIT_VEG_STEPS, per100.fruitVegPct ?? 0)],
  };
  const score = total(unfavourable) - total(favourable);
  return { score, grade: gradeOfScore(category, score), points: { ...unfavourable, ...favourable } };
};
