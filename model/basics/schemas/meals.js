import { z } from 'zod';
import { FOOD_CATEGORIES } from '../foodCategories.js';
import { MAIN_NUTRIENTS, NUTRIENT_KEYS, PER_100_FIELDS } from '../nutrients.js';
import { mapKeys } from '../objects.js';
import { SLOTS } from '../vocabulary.js';
import { amount, date, flag, id, oneOf, optional, stamp, startedFrom, text, typedFields } from './fields.js';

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
export const FoodSnapshot = z.object({ ...foodValues, name: text, table: text });

export const OwnFood = z.object({ id, ...foodValues, updatedAt: stamp });

export const FoodLink = z.object({ words: text.min(1), foodId: id, foodName: text, updatedAt: stamp });

/** A typed value, with the amount that it was typed for. */
const override = z.object({ value: amount, grams: known, quantity: known }).optional();

const Item = z.object({
  id,
  parentItemId: optional(id),
  position: z.int().min(0),
  kind: z.enum(['food', 'split', 'combined']),
  label: text,
  labelTyped: flag,
  foodId: optional(id),
  food: optional(FoodSnapshot),
  quantity: known,
  unit: optional(text),
  grams: known,
  overrides: z.object(mapKeys(NUTRIENT_KEYS, () => override)),
  amountAssumed: flag,
  amountUnsure: flag,
  linkUnsure: flag,
  linkChosen: flag,
  phraseKey: optional(text),
  touched: flag,
  fromRecipe: flag,
  ...mapKeys(MAIN_NUTRIENTS, () => known),
  saltEstimated: flag,
  overridden: flag,
  grade: optional(z.enum(['A', 'B', 'C', 'D', 'E'])),
});

export const MealItem = Item.extend({ mealId: id });

export const Meal = z.object({
  id,
  date,
  slot: oneOf(SLOTS),
  time: optional(stamp),
  sourceText: optional(text),
  parsedText: optional(text),
  phraseKeys: z.array(text).default([]),
  quickAdd: optional(typedFields),
  recipeId: optional(id),
  recipeName: optional(text),
  recipeShare: known,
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
  servings: optional(amount.positive()),
  cookedGrams: optional(amount.positive()),
  lastUsed: optional(stamp),
  createdAt: stamp,
});
