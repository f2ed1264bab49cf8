import { z } from 'zod';
import { fieldText, numberField } from '../../basics/numbers.js';
import { date } from '../../basics/schemas/fields.js';
import { stepGoalField } from '../stepGoal.js';
import { LIMITS } from '../../basics/vocabulary.js';

const stepsField = numberField({ max: LIMITS.steps, whole: true, unit: 'steps' });

// The goal is only stored once it is `goalTyped`, so that an old draft cannot put back an old goal.
const fieldsOf = (entry) => ({ date: entry.date, steps: fieldText(entry.steps), goal: '', goalTyped: false });

export const stepsForm = {
  newFields: (opened) => fieldsOf({ date: opened.date }),
  fieldsOf: ({ entry }) => fieldsOf(entry),
  // Clearing a stored figure is a change: blank is no record.
  isBlank: (fields, { entry }) => !entry && fields.steps.trim() === '' && !fields.goalTyped,
  schema: () => z.object({ date, steps: stepsField, goal: stepGoalField, goalTyped: z.boolean() }),
  rowOf: (values) => ({ date: values.date, steps: values.steps }),
};
