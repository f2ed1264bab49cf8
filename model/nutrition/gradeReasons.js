import { isDrink } from '../foods/portions.js';
import { itemFigures } from './itemFigures.js';
import { mealGrade } from './mealGrade.js';

const ranked = (points) =>
  Object.entries(points)
    .map(([key, earned]) => ({ key, points: earned }))
    .filter((mover) => mover.points > 0)
    .sort((one, other) => other.points - one.points);

/** The nutrients that earned points each way, most first. */
export const nutrientMovers = ({ points: { energy, sugar, satFat, salt, sweetener, fibre, protein, fruitVeg } }) => ({
  towardsE: ranked({ kcal: energy, sugar, satFat, saltG: salt, sweetener }),
  towardsA: ranked({ fibre, protein, fruitVeg }),
});

/** A meal's counted items by how their letter compares with the meal's, heaviest first. */
export const itemMovers = ({ counted, grade }) => {
  const byWeight = [...counted].sort((one, other) => other.gradeWeight - one.gradeWeight);
  return {
    towardsE: byWeight.filter((item) => grade && item.grade > grade),
    towardsA: byWeight.filter((item) => grade && item.grade < grade),
    level: byWeight.filter((item) => !grade || item.grade === grade),
  };
};

/**
 * For leaves that have no grade together: the `grade` of the rated ones alone, the `unrated` ones, and whether only
 * drinks keep all the food from its grade. Null where the whole has a grade, or nothing that counts has one.
 */
export const knownPart = (leaves) => {
  const { grade, counted, considered } = mealGrade(leaves.map(itemFigures));
  if (grade || counted.length === 0) return null;
  const among = (figures) => leaves.filter((leaf) => figures.includes(itemFigures(leaf)));
  const unrated = among(considered.filter((figures) => !figures.grade));
  return {
    grade: mealGrade(counted).grade,
    unrated,
    isAllFood: unrated.every(({ food }) => isDrink(food)) && !among(counted).some(({ food }) => isDrink(food)),
  };
};
