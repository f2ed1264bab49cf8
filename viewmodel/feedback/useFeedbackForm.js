import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FeedbackForm } from '../../model/basics/schemas/feedback.js';
import { closeFeedback, useFeedbackSheet } from './feedbackSheet.js';
import { queueFeedback } from './outbox.js';

const BLANK = { text: '', mood: null };

/** Held by a component that outlives the sheet, so that closing the sheet loses nothing. */
export const useFeedbackForm = () => {
  const { control, handleSubmit, reset } = useForm({ defaultValues: BLANK, resolver: zodResolver(FeedbackForm) });
  const send = handleSubmit(async (fields) => {
    if (!(await queueFeedback(fields, useFeedbackSheet.getState().screen))) return;
    closeFeedback();
    reset(BLANK);
  });
  return { control, send };
};
