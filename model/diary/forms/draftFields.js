import { z } from 'zod';
import { FOOD_CATEGORIES } from '../../basics/foodCategories.js';
import { mapKeys } from '../../basics/objects.js';
import { date, oneOf, rating, stamp, text } from '../../basics/schemas/fields.js';
import { INTENSITY_CODES, PART_OF_DAY_CODES } from '../../basics/vocabulary.js';
import { BLANK_LABEL, LABEL_BASIS_CODES } from '../../meals/label.js';
import { WATER_FIELDS } from '../waterAmount.js';
import { clockField } from './when.js';

// What each field of a half-written form can hold, however wrongly it was typed. Anything else is damage.

const flag = z.boolean();
const anyValue = z.union([text, z.number(), flag, z.null()]);

const WHEN = { date, clock: clockField, stamp: stamp.nullable() };

const LABEL = {
  ...mapKeys(Object.keys(BLANK_LABEL), (name) => (typeof BLANK_LABEL[name] === 'boolean' ? flag : text)),
  basis: z.enum(LABEL_BASIS_CODES),
  category: z.enum(FOOD_CATEGORIES),
};

const BLANK_RECIPE = { name: '', servings: '', cookedGrams: '' };
const RECIPE = mapKeys(Object.keys(BLANK_RECIPE), () => text);

const FORMS = {
  Water: { ...WHEN, amount: text, unit: oneOf(WATER_FIELDS) },
  Activity: {
    ...WHEN,
    type: text,
    intensity: z.enum(INTENSITY_CODES).nullable(),
    minutes: text,
    note: text,
    savedActivityId: text.nullable(),
    regular: flag,
  },
  Sleep: {
    date,
    hours: text,
    minutes: text,
    quality: rating.nullable(),
    bedtime: clockField,
    wakeTime: clockField,
    pickedOnEvening: date.nullable(),
  },
  Mood: {
    ...WHEN,
    mood: rating.nullable(),
    energy: rating.nullable(),
    partOfDay: z.enum(PART_OF_DAY_CODES).nullable(),
    note: text,
    tags: text,
    partChosen: flag,
    movedBack: flag,
  },
  Steps: { date, steps: text, goal: text, goalTyped: flag },
  OwnFood: LABEL,
};

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** The very same `fields` when none is damaged; otherwise the sound ones, over `blank`. */
const soundFields = (shape, fields, blank = {}) => {
  const entries = Object.entries(fields);
  const sound = entries.filter(
    ([name, value]) => (Object.hasOwn(shape, name) ? shape[name] : anyValue).safeParse(value).success,
  );
  return sound.length === entries.length ? fields : { ...blank, ...Object.fromEntries(sound) };
};

/** A FormDraft row without its damaged fields, which its form then starts afresh. Null when no form can open it. */
export const mendFormDraft = (row) => {
  if (typeof row?.form !== 'string' || !Object.hasOwn(FORMS, row.form) || !isRecord(row.fields)) return null;
  const fields = soundFields(FORMS[row.form], row.fields);
  return fields === row.fields ? row : { ...row, fields };
};

/** A draft Meal row whose Quick add and recipe fields can be shown. */
export const mendMealDraft = (row) => {
  const quickAdd = isRecord(row.quickAdd) ? soundFields(LABEL, row.quickAdd, BLANK_LABEL) : row.quickAdd;
  const given = row.editsRecipeId == null ? row.recipeFields : (row.recipeFields ?? BLANK_RECIPE);
  const recipeFields = isRecord(given) ? soundFields(RECIPE, given, BLANK_RECIPE) : given;
  return quickAdd === row.quickAdd && recipeFields === row.recipeFields ? row : { ...row, quickAdd, recipeFields };
};
