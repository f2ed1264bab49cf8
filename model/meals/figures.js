import { itemFigures } from '../nutrition/itemFigures.js';
import { mealGrade } from '../nutrition/mealGrade.js';
import { sumKnown, totalOf } from '../nutrition/totals.js';
import { leavesOf } from './tree.js';

/** The totals, weight and grade of a meal's items, or of one parent. */
export const summariseItems = (items) => {
  const leaves = leavesOf(items);
  const figures = leaves.map(itemFigures);
  const total = totalOf(figures);
  const rating = mealGrade(figures);
  return {
    ...total,
    grams: sumKnown(leaves.map((leaf) => leaf.grams)),
    rating,
    grade: rating.grade,
    partial: leaves.length === 0 || total.unknown.kcal > 0,
  };
};
