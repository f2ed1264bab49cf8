// What POST /parse-meal answers. The app and the server both check against this.
import { z } from 'zod';
import { optional } from '../basics/schemas/fields.js';
import { MAX_ITEM_GRAMS } from '../foods/portions.js';

const size = optional(z.number().positive().max(MAX_ITEM_GRAMS));

const ReplyItem = z.object({
  label: z.string().trim().min(1).max(200),
  quantity: size,
  unit: optional(z.string().max(40)),
  grams: size,
});

export const MealReply = z.object({ items: z.array(ReplyItem).max(100) });

export const replyItemOf = ({ label, quantity, unit, grams }) => ({ label, quantity, unit, grams });
