import { t } from '@lingui/core/macro';
import { formatGrams, formatNumber } from '../../../model/basics/format.js';
import { unitLabel } from '../../foods/unitWords.js';

const outsideLimits = (limits) => {
  const min = formatNumber(limits.min, 2);
  const max = formatNumber(limits.max, 2);
  if (limits.unit === 'steps') return t`Enter ${min} to ${max} steps.`;
  if (limits.unit === 'minutes') return t`Enter ${min} to ${max} minutes.`;
  if (limits.unit === 'hours') return t`Enter ${min} to ${max} hours.`;
  const unit = unitLabel(limits.unit, limits.max);
  return unit ? t`Enter ${min} to ${max} ${unit}.` : t`Enter ${min} to ${max}.`;
};

const ANY_FIELD = {
  outsideLimits,
  notNumber: () => {
    const example = formatNumber(1.5, 1);
    return t`Enter a number, such as ${example}.`;
  },
  notWholeNumber: () => t`Enter a whole number, such as 250.`,
  negativeNumber: () => t`Enter a number that is not negative.`,
  negativeSum: () => t`This sum comes to less than zero.`,
  dividedByZero: () => t`This sum divides by zero.`,
  ambiguousNumber: ({ digits }) => t`This can be read two ways. Write ${digits}, or use fewer decimals.`,
  tooManyCharacters: (limits) => {
    const max = formatNumber(limits.max);
    return t`Use at most ${max} characters.`;
  },
};

const ITEMS_AND_LABELS = {
  itemNeedsName: () => t`Enter a name.`,
  tooHeavy: ({ grams, maxGrams }) => {
    const kg = formatNumber(grams / 1000, 1);
    const maxKg = formatNumber(maxGrams / 1000);
    return t`That would be ${kg} kg, and an item can weigh at most ${maxKg} kg.`;
  },
  moreThanItsWhole: ({ whole }) => (whole === 'fat' ? t`This is more than the fat.` : t`This is more than the carbs.`),
  moreThanWeightHolds: ({ grams }) => {
    const weight = formatGrams(grams);
    return t`This is more than ${weight} can hold.`;
  },
  macrosOverWeight: ({ grams }) => {
    const weight = formatGrams(grams);
    return t`Protein, carbs and fat add up to more than ${weight}.`;
  },
  emptyLabel: () => t`Enter a name or any one value.`,
  ownFoodNeedsName: () => t`A food of your own needs a name.`,
  ownFoodNeedsWeight: () => t`A food of your own needs a weight.`,
};

export const FIELD_PROBLEMS = { ...ANY_FIELD, ...ITEMS_AND_LABELS };
