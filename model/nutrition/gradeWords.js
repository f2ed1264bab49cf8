import { NUTRIENTS } from '../basics/nutrients.js';
import { generalScore, gradeLabel } from './mealGrade.js';

/** "2 Super Healthy, 1 Not rated" */
export const describeGradeMix = (mix) =>
  Object.entries(mix)
    .filter(([, count]) => count > 0)
    .map(([grade, count]) => `${count} ${gradeLabel(grade)}`)
    .join(', ') || 'no foods logged';

const TOWARDS_E = { energy: 'energy', sugar: 'sugars', satFat: 'saturated fat', salt: 'salt', sweetener: 'sweetener' };
const TOWARDS_A = { fibre: 'fibre', protein: 'protein', fruitVeg: 'fruit or vegetable share' };

const movers = (names, points) =>
  Object.entries(names)
    .map(([key, name]) => ({ name, points: points[key] }))
    .filter((mover) => mover.points > 0)
    .sort((one, other) => other.points - one.points);

/** The nutrients that earned points each way, most first. */
export const nutrientMovers = ({ points }) => ({
  towardsE: movers(TOWARDS_E, points),
  towardsA: movers(TOWARDS_A, points),
});

/** "Mostly saturated fat and salt": what weighed most in a food's grade, on the side where it ended up. */
export const mainReason = (rating) => {
  const { towardsA, towardsE } = nutrientMovers(rating);
  const names = (rating.grade <= 'B' ? towardsA : towardsE).slice(0, 2).map((mover) => mover.name);
  return names.length > 0 ? `Mostly ${names.join(' and ')}` : null;
};

/** The counted items on each side of a meal's mean, those that pull hardest first. */
export const itemMovers = ({ counted, mean }) => {
  const pull = (item) => (mean == null ? 0 : (generalScore(item) - mean) * item.gradeWeight);
  const ranked = [...counted].sort((one, other) => Math.abs(pull(other)) - Math.abs(pull(one)));
  const side = (item) => (Math.abs(pull(item)) < 0.01 ? 0 : Math.sign(pull(item)));
  return {
    towardsE: ranked.filter((item) => side(item) > 0),
    towardsA: ranked.filter((item) => side(item) < 0),
    level: ranked.filter((item) => side(item) === 0),
  };
};

const NOT_RATED_BECAUSE = {
  unlinked: 'Not linked to a food',
  weight: 'Typed values need a weight to be graded',
  alcohol: 'Alcoholic drinks are outside the method',
  unlabelled: 'Foods that need no nutrition label are outside the method',
  special: 'Supplements and meal replacements are outside the method',
  noRatedItem: 'None of the items is rated',
  unratedDrink: 'One of the drinks is not rated',
  mostlyUnrated: 'Over half of the energy comes from items that are not rated',
};

const nutrientName = (per100) =>
  Object.values(NUTRIENTS)
    .find((nutrient) => nutrient.per100 === per100)
    .name.toLowerCase();

/** Why a food's or a meal's rating has no grade. */
export const notRatedReason = ({ reason, missing }) =>
  NOT_RATED_BECAUSE[reason] ?? `No value for ${missing.map(nutrientName).join(', ')}`;

/** "Based on 2 of 3 items", or null when no item was left out as unrated. */
export const gradeBasis = ({ grade, counted, considered }) =>
  grade && counted.length < considered.length ? `Based on ${counted.length} of ${considered.length} items` : null;
