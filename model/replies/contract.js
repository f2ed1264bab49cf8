// What travels to and from POST /parse-meal. The app and the server both check against these.
import { z } from 'zod';
import { optional } from '../basics/schemas/fields.js';
import { MAX_ITEM_GRAMS } from '../foods/portions.js';
import { MAX_MEAL_TEXT } from '../parsing/parseMeal.js';

export const MealText = z.object({
  text: z.string().refine((text) => text.length <= MAX_MEAL_TEXT, `At most ${MAX_MEAL_TEXT} characters`),
});

const size = optional(z.number().positive().max(MAX_ITEM_GRAMS));

const ReplyItem = z.object({
  label: z.string().trim().min(1).max(200),
  quantity: size,
  unit: optional(z.string().max(40)),
  grams: size,
});

export const MealReply = z.object({ items: z.array(ReplyItem).max(100) });

export const replyItemOf = ({ label, quantity, unit, grams }) => ({ label, quantity, unit, grams });
