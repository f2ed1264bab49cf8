import { z } from 'zod';
import { FOOD_CATEGORIES } from '../foodCategories.js';
import { MAIN_NUTRIENTS, NUTRIENT_KEYS, PER_100_FIELDS } from '../nutrients.js';
import { mapKeys } from '../objects.js';
import { GRADES, SLOT_CODES } from '../vocabulary.js';
import { amount, date, flag, id, optional, stamp, startedFrom, text, typedFields } from './fields.js';

const known = optional(amount);

const foodValues = {
  nameEn: text,
  group: optional(text),
  category: z.enum(FOOD_CATEGORIES),
  sweetener: flag,
  fruitVegPct: optional(amount.max(100)),
  ...mapKeys(PER_100_FIELDS, () => known),
  kj100: known,
  estimatedSodiumMg100: known,
  density: known,
  portions: z.array(z.object({ unit: text, grams: amount })),
};

/** What an item keeps of its food, so that no later catalogue rewrites history. */
export const FoodSnapshot = z.object({ ...foodValues, name: text, table: text, kcalEstimated: z.boolean().optional() });

export const OwnFood = z.object({ id, ...foodValues, updatedAt: stamp });

export const FoodLink = z.object({ words: text.min(1), foodId: id, foodName: text, updatedAt: stamp });

const role = z.enum(['alone', 'added']);

const portion = z.object({ quantity: amount, unit: text, grams: amount });

export const RememberedAmount = z.object({
  id: text.min(1),
  foodId: id,
  foodName: text,
  role: optional(role),
  typed: optional(portion),
  amount: optional(portion),
  latest: optional(portion),
  updatedAt: stamp,
});

/** A typed value, with the amount that it was typed for. An `estimated` one was worked out from others. */
const override = z
  .object({ value: amount, grams: known, quantity: known, estimated: z.boolean().optional() })
  .optional();

const foodAndAmount = {
  foodId: optional(id),
  food: optional(FoodSnapshot),
  quantity: known,
  unit: optional(text),
  grams: known,
  overrides: z.object(mapKeys(NUTRIENT_KEYS, () => override)),
};

const recipeYield = { servings: optional(amount.positive()), cookedGrams: optional(amount.positive()) };

/** What a meal keeps of a whole recipe, so that no later edit rewrites history. */
const RecipeCopy = z.object({
  id,
  name: text,
  ...recipeYield,
  estimatedGrams: optional(amount.positive()),
  ingredients: z.array(z.object({ label: text, ...foodAndAmount })),
});

const Item = z.object({
  id,
  parentItemId: optional(id),
  position: z.int().min(0),
  kind: z.enum(['food', 'split', 'combined']),
  label: text,
  labelTyped: flag,
  ...foodAndAmount,
  amountAssumed: flag,
  amountUnsure: flag,
  amountUsual: flag,
  linkUnsure: flag,
  linkChosen: flag,
  phraseKey: optional(text),
  touched: flag,
  role: optional(role),
  section: optional(text),
  line: optional(text),
  heading: optional(text),
  recipe: optional(RecipeCopy),
  fromRecipe: flag,
  ...mapKeys(MAIN_NUTRIENTS, () => known),
  saltEstimated: flag,
  overridden: flag,
  grade: optional(z.enum(GRADES)),
});

export const MealItem = Item.extend({ mealId: id });

export const Meal = z.object({
  id,
  date,
  slot: z.enum(SLOT_CODES),
  time: optional(stamp),
  sourceText: optional(text),
  parsedText: optional(text),
  phraseKeys: z.array(text).default([]),
  quickAdd: optional(typedFields),
  recipeId: optional(id),
  recipeName: optional(text),
  recipeShare: known,
  recipeAtUpgrade: optional(RecipeCopy),
  sections: optional(z.array(z.object({ key: id, slot: z.enum(SLOT_CODES), date, time: optional(stamp) }))),
  notFoods: optional(z.array(text)),
  status: z.enum(['draft', 'saved']),
  editsMealId: optional(id),
  editsRecipeId: optional(id),
  recipeFields: optional(typedFields),
  startedFrom,
  signature: optional(text),
  searchText: optional(text),
  createdAt: stamp,
  updatedAt: stamp,
});

export const Recipe = z.object({
  id,
  name: text.min(1),
  items: z.array(Item),
  variantOfId: optional(id),
  ...recipeYield,
  method: optional(text),
  notes: optional(text),
  lastUsed: optional(stamp),
  createdAt: stamp,
});
