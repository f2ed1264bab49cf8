import { z } from 'zod';
import { numberField, textField } from '../basics/numbers.js';
import { LIMITS } from '../basics/vocabulary.js';
import { namesakeOf } from './names.js';
import { MAX_SERVINGS } from './recipe.js';

/** `others` are the recipes whose names this one may not take. */
export const recipeNameField = (others) =>
  textField(LIMITS.name)
    .refine((name) => name != null, 'Enter a name.')
    .refine((name) => name == null || !namesakeOf(name, others), 'Another recipe has this name.');

export const recipeForm = (others) =>
  z.object({
    name: recipeNameField(others),
    servings: numberField({ min: 0.5, max: MAX_SERVINGS }),
    cookedGrams: numberField({ min: 1, max: 50000, unit: 'g' }),
  });
