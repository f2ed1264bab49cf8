import { z } from 'zod';

/** Unknown is null; a backup may also leave the field out. */
export const optional = (schema) => schema.nullable().default(null);

export const oneOf = (labels) => z.enum(Object.keys(labels));

export const id = z.string().min(1).max(200);

export const date = z.iso.date();

export const stamp = z.iso.datetime({ offset: true });

export const amount = z.number().min(0).max(1e12);

export const rating = z.int().min(1).max(5);

export const flag = z.boolean().default(false);

export const text = z.string();

/** A half-written form's fields, as they were typed. */
export const typedFields = z.record(text, z.union([text, z.number(), z.boolean(), z.null()]));

/** In a draft of changes: what was saved when they began, as text that is only ever compared. */
export const startedFrom = optional(text);
