import { z } from 'zod';
import { fieldText, numberField, textField } from '../basics/numbers.js';
import { MACROS, NUTRIENTS, NUTRIENT_KEYS } from '../basics/nutrients.js';
import { mapKeys } from '../basics/objects.js';
import { LIMITS } from '../basics/vocabulary.js';
import { saltGrams, sodiumMg } from '../nutrition/salt.js';
import { sumKnown, tidy } from '../nutrition/totals.js';
import { MAX_ITEM_GRAMS } from './amounts.js';

// A nutrition label as people type it, for Quick add and for their own foods.

export const LABEL_BASES = { eaten: 'All I ate', per100: 'Per 100 g', portion: 'Per portion' };

export const LABEL_CATEGORIES = {
  general: 'Food',
  beverage: 'Drink',
  cheese: 'Cheese',
  redMeat: 'Red meat',
  fat: 'Fat, nuts or seeds',
  alcohol: 'Alcohol',
};

const GROUP_OF_CATEGORY = { beverage: 'drinks', alcohol: 'drinks', cheese: 'dairy', redMeat: 'meat', fat: 'fats' };

export const BLANK_LABEL = {
  name: '',
  ...mapKeys(NUTRIENT_KEYS, () => ''),
  basis: 'eaten',
  portionGrams: '',
  eatenGrams: '',
  portions: '',
  category: 'general',
  sweetener: false,
  fruitVegPct: '',
  keep: false,
};

const MAX_KCAL = 10000;
const MAX_NUTRIENT_GRAMS = 2000;
// Pure fat holds 900; labels round, and so may add up to a little over 100 g.
const MAX_KCAL100 = 950;
const MAX_MACROS100 = 105;

/** The most of a nutrient that one item can hold, given its weight where that is known. */
export const nutrientLimit = (key, grams) =>
  key === 'kcal' ? Math.max(MAX_KCAL, ((grams ?? 0) * MAX_KCAL100) / 100) : (grams ?? MAX_NUTRIENT_GRAMS);

export const nutrientField = (key, grams = null) =>
  numberField({ max: nutrientLimit(key, grams), unit: NUTRIENTS[key].unit });

const weightField = numberField({ min: 0.1, max: MAX_ITEM_GRAMS, unit: 'g' });

/** The weight that the label's values are for, or null when it is not known. */
export const labelGrams = (label) =>
  ({ eaten: label.eatenGrams, per100: 100, portion: label.portionGrams })[label.basis];

const impossibleValues = (label) => {
  const grams = labelGrams(label);
  const problems = {};
  for (const [key, { partOf }] of Object.entries(NUTRIENTS)) {
    if (label[partOf] != null && label[key] > label[partOf]) {
      problems[key] = `This is more than the ${NUTRIENTS[partOf].name.toLowerCase()}.`;
    }
  }
  if (grams == null) return problems;
  const tooMuch = `This is more than ${grams} g can hold.`;
  for (const key of NUTRIENT_KEYS) {
    if (label[key] > (key === 'kcal' ? (grams * MAX_KCAL100) / 100 : grams)) problems[key] = tooMuch;
  }
  if (sumKnown(MACROS.map((key) => label[key])) > (grams * MAX_MACROS100) / 100) {
    problems.fat ??= `Protein, carbs and fat add up to more than ${grams} g.`;
  }
  return problems;
};

const missingValues = (label) => {
  const problems = {};
  if (label.name == null && NUTRIENT_KEYS.every((key) => label[key] == null))
    problems.name = 'Enter a name or any one value.';
  if (!label.keep) return problems;
  if (label.name == null) problems.name = 'A food of your own needs a name.';
  if (labelGrams(label) == null) {
    problems[label.basis === 'eaten' ? 'eatenGrams' : 'portionGrams'] = 'A food of your own needs a weight.';
  }
  return problems;
};

export const LabelForm = z
  .object({
    name: textField(LIMITS.name),
    ...mapKeys(NUTRIENT_KEYS, nutrientField),
    basis: z.enum(Object.keys(LABEL_BASES)),
    portionGrams: weightField,
    eatenGrams: weightField,
    portions: numberField({ min: 0.01, max: 100 }),
    category: z.enum(Object.keys(LABEL_CATEGORIES)),
    sweetener: z.boolean(),
    fruitVegPct: numberField({ max: 100, unit: '%' }),
    keep: z.boolean(),
  })
  .superRefine((label, context) => {
    for (const [field, message] of Object.entries({ ...impossibleValues(label), ...missingValues(label) })) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

/** An OwnFood row from a label whose weight is known. */
export const labelAsFood = (label, { id, now }) => {
  const per100 = NUTRIENT_KEYS.map((key) => {
    const value = label[key] == null ? null : (label[key] / labelGrams(label)) * 100;
    return [NUTRIENTS[key].per100, tidy(key === 'saltG' ? sodiumMg(value) : value)];
  });
  const servingGrams = (label.basis === 'eaten' ? null : label.portionGrams) ?? label.eatenGrams ?? 100;
  return {
    id,
    nameEn: label.name ?? 'Quick add',
    group: GROUP_OF_CATEGORY[label.category] ?? null,
    category: label.category,
    sweetener: label.category === 'beverage' && label.sweetener,
    fruitVegPct: label.fruitVegPct,
    ...Object.fromEntries(per100),
    kj100: null,
    estimatedSodiumMg100: null,
    density: null,
    portions: [{ unit: 'serving', grams: servingGrams }],
    updatedAt: now.toISOString(),
  };
};

/** The form's fields for a stored own food. */
export const foodAsLabel = (food) => ({
  ...BLANK_LABEL,
  name: food.nameEn,
  ...mapKeys(NUTRIENT_KEYS, (key) => fieldText(food[NUTRIENTS[key].per100])),
  saltG: fieldText(saltGrams(food.sodiumMg100)),
  basis: 'per100',
  portionGrams: fieldText(food.portions[0]?.grams),
  category: food.category,
  sweetener: food.sweetener,
  fruitVegPct: fieldText(food.fruitVegPct),
  keep: true,
});
