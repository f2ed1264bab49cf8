import { numberField } from './numbers.js';
import { LIMITS } from './vocabulary.js';

/** Blank removes the goal. */
export const stepGoalField = numberField({ min: 1, max: LIMITS.steps, whole: true, unit: 'steps' });
