import { z } from 'zod';
import { numberField, textField } from '../basics/numbers.js';
import { problem } from '../basics/problems.js';
import { LIMITS } from '../basics/vocabulary.js';
import { namesakeOf } from './names.js';
import { MAX_SERVINGS } from './recipe.js';

/** The most characters of a paste, a method or notes. */
export const MAX_RECIPE_TEXT = 20000;

/** `others` are the recipes whose names this one may not take. */
export const recipeNameField = (others) =>
  textField(LIMITS.name)
    .refine((name) => name != null, problem('recipeNeedsName'))
    .refine((name) => name == null || !namesakeOf(name, others), problem('recipeNameTaken'));

export const recipeForm = (others) =>
  z.object({
    name: recipeNameField(others),
    servings: numberField({ min: 0.5, max: MAX_SERVINGS }),
    cookedGrams: numberField({ min: 1, max: 50000, unit: 'g' }),
    // A draft from before recipes had these lacks them.
    method: textField(MAX_RECIPE_TEXT).optional(),
    notes: textField(MAX_RECIPE_TEXT).optional(),
  });
