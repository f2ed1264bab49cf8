import { z } from 'zod';
import { LIMITS } from '../vocabulary.js';
import { amount, date, flag, id, optional, rating, stamp, startedFrom, text, typedFields } from './fields.js';

export const Settings = z.object({
  id: z.literal(1).default(1),
  weightKg: optional(amount.positive()),
  weightUnit: z.enum(['kg', 'lb']).default('kg'),
  stepGoal: z.int().min(1).max(LIMITS.steps).nullable().default(8000),
  waterUnit: z.enum(['ml', 'oz']).default('ml'),
  glassMl: z.int().min(1).max(LIMITS.waterMl).default(250),
  saltUnit: z.enum(['salt', 'sodium']).default('salt'),
  energyUnit: z.enum(['kcal', 'kJ', 'hidden']).default('kcal'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  // Null follows the phone.
  language: optional(text),
  // Counted from Sunday; null follows the phone's region.
  weekStart: optional(z.int().min(0).max(6)),
  parseOnDeviceOnly: flag,
  monthLens: z
    .enum(['logged', 'mood', 'energy', 'sleep', 'grades', 'water', 'activity', 'steps', 'calories'])
    .default('logged'),
  lastExportAt: optional(stamp),
});

export const DEFAULT_SETTINGS = Settings.parse({});

export const FeedbackOutbox = z.object({
  id,
  text,
  mood: optional(rating),
  screen: text,
  appVersion: text,
  createdAt: stamp,
  state: z.enum(['queued', 'sent', 'failed']),
});

export const FormDraft = z.object({
  id,
  form: text,
  date,
  entryId: optional(id),
  fields: typedFields,
  startedFrom,
  updatedAt: stamp,
});
