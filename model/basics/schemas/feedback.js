import { z } from 'zod';
import { problem } from '../problems.js';
import { id, optional, rating, stamp } from './fields.js';

export const MAX_FEEDBACK_TEXT = 2000;

export const FeedbackForm = z.object({
  text: z
    .string()
    .trim()
    .min(1, problem('noFeedback'))
    .max(MAX_FEEDBACK_TEXT, problem('feedbackTooLong', { max: MAX_FEEDBACK_TEXT })),
  mood: optional(rating),
});

/** The body of POST /feedback: all that leaves the device. */
export const FeedbackPost = FeedbackForm.extend({
  id,
  screen: z.string().max(100),
  appVersion: z.string().max(50),
  createdAt: stamp.max(40),
});
