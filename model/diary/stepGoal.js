import { numberField } from '../basics/numbers.js';
import { LIMITS } from '../basics/vocabulary.js';

/** Blank removes the goal. */
export const stepGoalField = numberField({ min: 1, max: LIMITS.steps, whole: true, unit: 'steps' });
