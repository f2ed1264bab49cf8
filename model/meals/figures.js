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

/** A label as it reads in the middle of a sentence; "BLT" keeps its capitals. */
export const inSentence = (label) => label.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase());

/** "Eggs, toast, coffee" */
export const mealTitle = (items) =>
  items.map(({ label }, index) => (index === 0 ? label : inSentence(label))).join(', ');
