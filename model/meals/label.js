import { z } from 'zod';
import { kcalOfKj, kjOf } from '../basics/energy.js';
import { fieldText, numberField, textField } from '../basics/numbers.js';
import { MACROS, NUTRIENTS, NUTRIENT_KEYS } from '../basics/nutrients.js';
import { mapKeys } from '../basics/objects.js';
import { problem } from '../basics/problems.js';
import { LIMITS } from '../basics/vocabulary.js';
import { macroKcal, macrosGiveAllEnergy } from '../nutrition/macroEnergy.js';
import { saltGrams, sodiumMg } from '../nutrition/salt.js';
import { sumKnown, tidy } from '../nutrition/totals.js';
import { UNNAMED_FOOD } from '../foods/names.js';
import { MAX_ITEM_GRAMS } from '../foods/portions.js';
import { tooHeavy } from './amounts.js';

// A nutrition label as people type it, for Quick add and for their own foods.

export const LABEL_BASIS_CODES = ['eaten', 'per100', 'portion'];

const LABEL_CATEGORIES = ['general', 'beverage', 'cheese', 'redMeat', 'fat', 'alcohol'];

const GROUP_OF_CATEGORY = { beverage: 'drinks', alcohol: 'drinks', cheese: 'dairy', redMeat: 'meat', fat: 'fats' };

export const BLANK_LABEL = {
  name: '',
  ...mapKeys(NUTRIENT_KEYS, () => ''),
  kj: '',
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

// Sweeteners, fibre and alcohol make a label's kcal differ from what its macronutrients give.
const KCAL_LEEWAY = { share: 0.35, kcal: 25 };

/** The most of a nutrient that can be typed for one item. What its weight can hold is checked by `impossibleValues`. */
export const nutrientLimit = (key, grams = 0) =>
  key === 'kcal' ? Math.max(MAX_KCAL, (grams * MAX_KCAL100) / 100) : Math.max(MAX_NUTRIENT_GRAMS, grams);

const nutrientField = (key) => numberField({ max: nutrientLimit(key), unit: NUTRIENTS[key].unit });

export const kjField = (maxKcal) => numberField({ max: Math.floor(kjOf(maxKcal)), unit: 'kJ' });

const weightField = numberField({ min: 0.1, max: MAX_ITEM_GRAMS, unit: 'g' });

/** The weight that the label's values are for, or null when it is not known. */
export const labelGrams = (label) =>
  ({ eaten: label.eatenGrams, per100: 100, portion: label.portionGrams })[label.basis];

/** By nutrient, why its value cannot be true of `grams`, which is null when the weight is not known. */
export const impossibleValues = (label, grams) => {
  const problems = {};
  for (const [key, { partOf }] of Object.entries(NUTRIENTS)) {
    if (label[partOf] != null && label[key] > label[partOf]) {
      problems[key] = problem('moreThanItsWhole', { whole: partOf });
    }
  }
  if (grams == null) return problems;
  const tooMuch = problem('moreThanWeightHolds', { grams });
  for (const key of NUTRIENT_KEYS) {
    if (label[key] > (key === 'kcal' ? (grams * MAX_KCAL100) / 100 : grams)) problems[key] = tooMuch;
  }
  if (sumKnown(MACROS.map((key) => label[key])) > (grams * MAX_MACROS100) / 100) {
    const last = MACROS.findLast((key) => label[key] != null);
    problems[last] ??= problem('macrosOverWeight', { grams });
  }
  return problems;
};

/** The kcal that the macronutrients come to, where the stated kcal cannot go with them; otherwise null. */
export const contradictedKcal = (values) => {
  if (values.kcal == null || macroKcal(values) == null) return null;
  const expected = Math.round(macroKcal(values));
  const leeway = expected * KCAL_LEEWAY.share + KCAL_LEEWAY.kcal;
  const isTooHigh = macrosGiveAllEnergy(values) && values.kcal > expected + leeway;
  return values.kcal < expected - leeway || isTooHigh ? expected : null;
};

const excessEaten = ({ basis, portionGrams, portions }) =>
  basis === 'portion' && portionGrams * portions > MAX_ITEM_GRAMS
    ? { portions: tooHeavy(portionGrams * portions) }
    : {};

const missingValues = (label) => {
  const problems = {};
  if (label.name == null && NUTRIENT_KEYS.every((key) => label[key] == null)) problems.name = problem('emptyLabel');
  if (!label.keep) return problems;
  if (label.name == null) problems.name = problem('ownFoodNeedsName');
  if (labelGrams(label) == null) {
    problems[label.basis === 'eaten' ? 'eatenGrams' : 'portionGrams'] = problem('ownFoodNeedsWeight');
  }
  return problems;
};

const inKcal = ({ kj, ...label }) => ({ ...label, kcal: label.kcal ?? kcalOfKj(kj) });

export const LabelForm = z
  .object({
    name: textField(LIMITS.name),
    ...mapKeys(NUTRIENT_KEYS, nutrientField),
    kj: kjField(MAX_KCAL).default(null),
    basis: z.enum(LABEL_BASIS_CODES),
    portionGrams: weightField,
    eatenGrams: weightField,
    portions: numberField({ min: 0.01, max: 100 }),
    category: z.enum(LABEL_CATEGORIES),
    sweetener: z.boolean(),
    fruitVegPct: numberField({ max: 100, unit: '%' }),
    keep: z.boolean(),
  })
  .superRefine((typed, context) => {
    const label = inKcal(typed);
    for (const [field, message] of Object.entries({
      ...impossibleValues(label, labelGrams(label)),
      ...excessEaten(label),
      ...missingValues(label),
    })) {
      context.addIssue({ code: 'custom', path: [field === 'kcal' && typed.kcal == null ? 'kj' : field], message });
    }
  })
  .transform(inKcal);

/** The amounts that Quick add shows for each basis. */
export const AMOUNTS_OF_BASIS = {
  eaten: ['eatenGrams'],
  per100: ['eatenGrams'],
  portion: ['portionGrams', 'portions'],
};

/** What is typed in a field that is out of sight neither counts nor stands in the way. */
export const shownFields = (fields) => {
  const hidden = Object.values(AMOUNTS_OF_BASIS)
    .flat()
    .filter((name) => !AMOUNTS_OF_BASIS[fields.basis]?.includes(name));
  return { ...fields, ...mapKeys(hidden, () => '') };
};

export const QuickAddForm = z.preprocess(shownFields, LabelForm);

/** An OwnFood row from a label whose weight is known. */
export const labelAsFood = (label, { id, now }) => {
  const per100 = NUTRIENT_KEYS.map((key) => {
    const value = label[key] == null ? null : (label[key] / labelGrams(label)) * 100;
    return [NUTRIENTS[key].per100, tidy(key === 'saltG' ? sodiumMg(value) : value)];
  });
  const servingGrams = (label.basis === 'eaten' ? null : label.portionGrams) ?? label.eatenGrams ?? 100;
  return {
    id,
    nameEn: label.name ?? UNNAMED_FOOD,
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
export const foodAsLabel = (food, energyUnit) => ({
  ...BLANK_LABEL,
  name: food.nameEn,
  ...mapKeys(NUTRIENT_KEYS, (key) => fieldText(food[NUTRIENTS[key].per100])),
  ...(energyUnit === 'kJ' && { kcal: '', kj: fieldText(food.kcal100 && Math.round(kjOf(food.kcal100))) }),
  saltG: fieldText(saltGrams(food.sodiumMg100)),
  basis: 'per100',
  portionGrams: fieldText(food.portions[0]?.grams),
  category: food.category,
  sweetener: food.sweetener,
  fruitVegPct: fieldText(food.fruitVegPct),
  keep: true,
});
