import { plural, t } from '@lingui/core/macro';
import { NUTRIENTS, NUTRIENT_KEYS } from '../../model/basics/nutrients.js';
import { leavesOf } from '../../model/meals/tree.js';
import { knownPart, nutrientMovers } from '../../model/nutrition/gradeReasons.js';
import { listOf } from '../language/phrases.js';
import { inSentence, itemName } from './foodNames.js';

const GRADE_LABELS = {
  A: () => t`Super Healthy`,
  B: () => t`Healthy`,
  C: () => t({ message: 'Moderate', context: 'grade' }),
  D: () => t`Unhealthy`,
  E: () => t`Very Unhealthy`,
};

export const gradeLabel = (grade) => GRADE_LABELS[grade]?.() ?? t`Not rated`;

const GRADE_COUNTS = {
  A: (count) => plural(count, { one: '# Super Healthy', other: '# Super Healthy' }),
  B: (count) => plural(count, { one: '# Healthy', other: '# Healthy' }),
  C: (count) => plural(count, { one: '# Moderate', other: '# Moderate' }),
  D: (count) => plural(count, { one: '# Unhealthy', other: '# Unhealthy' }),
  E: (count) => plural(count, { one: '# Very Unhealthy', other: '# Very Unhealthy' }),
  unrated: (count) => plural(count, { one: '# Not rated', other: '# Not rated' }),
};

/** "2 Super Healthy, 1 Not rated" */
export const describeGradeMix = (mix) =>
  Object.entries(mix)
    .filter(([, count]) => count > 0)
    .map(([grade, count]) => GRADE_COUNTS[grade](count))
    .join(', ') || t`no foods logged`;

/** What a grade is made of, as it reads inside a sentence. */
export const componentName = (key) =>
  ({
    kcal: t({ message: 'energy', context: 'nutrient in a sentence' }),
    sugar: t({ message: 'sugars', context: 'nutrient in a sentence' }),
    fat: t({ message: 'fat', context: 'nutrient in a sentence' }),
    satFat: t({ message: 'saturated fat', context: 'nutrient in a sentence' }),
    saltG: t({ message: 'salt', context: 'nutrient in a sentence' }),
    sweetener: t({ message: 'sweetener', context: 'nutrient in a sentence' }),
    fibre: t({ message: 'fibre', context: 'nutrient in a sentence' }),
    protein: t({ message: 'protein', context: 'nutrient in a sentence' }),
    fruitVeg: t({ message: 'fruit or vegetable share', context: 'nutrient in a sentence' }),
  })[key];

/** "Mostly saturated fat and salt": what weighed most in a food's grade, on the side where it ended up. */
export const mainReason = (rating) => {
  const { towardsA, towardsE } = nutrientMovers(rating);
  const movers = (rating.grade <= 'B' ? towardsA : towardsE).slice(0, 2);
  const nutrients = listOf(movers.map(({ key }) => componentName(key)));
  return movers.length > 0 ? t`Mostly ${nutrients}` : null;
};

const NOT_RATED_BECAUSE = {
  unlinked: () => t`Not linked to a food`,
  weight: () => t`Typed values need a weight to be graded`,
  alcohol: () => t`Alcoholic drinks are outside the method`,
  unlabelled: () => t`Foods that need no nutrition label are outside the method`,
  special: () => t`Supplements and meal replacements are outside the method`,
  noRatedItem: () => t`None of the items is rated`,
  unratedDrink: () => t`One of the drinks is not rated`,
  mostlyUnrated: () => t`Over half of the energy comes from items that are not rated`,
  missing: ({ missing }) => {
    const nutrients = missing
      .map((per100) => componentName(NUTRIENT_KEYS.find((key) => NUTRIENTS[key].per100 === per100)))
      .join(', ');
    return t`No value for ${nutrients}`;
  },
};

/** Why a food's or a meal's rating has no grade. */
export const notRatedReason = (rating) => NOT_RATED_BECAUSE[rating.reason](rating);

/** "Based on 2 of 3 items", or null when no item was left out as unrated. */
export const gradeBasis = ({ grade, counted, considered }) => {
  const [rated, all] = [counted.length, considered.length];
  return grade && rated < all ? t`Based on ${rated} of ${all} items` : null;
};

const MOST_NAMES = 2;

/** "Food: Super Healthy; wine not rated": what is known of items that have no grade together. Otherwise null. */
export const knownGradeText = (items) => {
  const known = knownPart(leavesOf(items));
  if (!known) return null;
  const rating = gradeLabel(known.grade);
  const count = known.unrated.length;
  const names =
    count > MOST_NAMES
      ? plural(count, { one: '# item', other: '# items' })
      : listOf(known.unrated.map((item) => inSentence(itemName(item))));
  return known.isAllFood
    ? plural(count, { one: `Food: ${rating}; ${names} not rated`, other: `Food: ${rating}; ${names} not rated` })
    : plural(count, {
        one: `The rest: ${rating}; ${names} not rated`,
        other: `The rest: ${rating}; ${names} not rated`,
      });
};
