import { z } from 'zod';
import { DAY_STATUS_CODES, INTENSITY_CODES, LIMITS, PART_OF_DAY_CODES } from '../vocabulary.js';
import { amount, date, flag, id, optional, rating, stamp, text } from './fields.js';

const activity = {
  type: optional(text),
  intensity: optional(z.enum(INTENSITY_CODES)),
  minutes: optional(z.int().min(1).max(LIMITS.activityMinutes)),
};

export const ActivityEntry = z.object({
  id,
  date,
  time: optional(stamp),
  ...activity,
  kcalOut: optional(amount),
  weightKg: optional(amount),
  note: optional(text),
  savedActivityId: optional(id),
  createdAt: stamp,
});

export const SavedActivity = z.object({ id, ...activity, useCount: z.int().min(0) });

export const WaterEntry = z.object({
  id,
  date,
  time: optional(stamp),
  ml: z.int().min(1).max(LIMITS.waterMl),
  createdAt: stamp,
});

export const SleepEntry = z.object({
  id,
  date,
  minutes: optional(z.int().min(1).max(LIMITS.sleepMinutes)),
  quality: optional(rating),
  bedtime: optional(stamp),
  wakeTime: optional(stamp),
  createdAt: stamp,
});

export const MoodEntry = z.object({
  id,
  date,
  time: optional(stamp),
  mood: optional(rating),
  energy: optional(rating),
  partOfDay: optional(z.enum(PART_OF_DAY_CODES)),
  tagIds: z.array(id).default([]),
  note: optional(text),
  createdAt: stamp,
});

/** A starter tag has no row until it is changed. A removed tag keeps one, so that a draft can follow its merge. */
export const Tag = z.object({ id, name: optional(text.min(1)), removed: flag, mergedIntoId: optional(id) });

export const StepsEntry = z.object({ date, steps: z.int().min(0).max(LIMITS.steps) });

export const DayStatus = z.object({ date, status: z.enum(DAY_STATUS_CODES) });
