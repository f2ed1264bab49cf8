import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { FeedbackForm } from '../../model/basics/schemas/feedback.js';
import { onDiaryReset } from '../common/diary.js';
import { closeFeedback, useFeedbackSheet } from './feedbackSheet.js';
import { queueFeedback } from './outbox.js';

const BLANK = { text: '', mood: null };

/** Held by a component that outlives the sheet, so that closing the sheet loses nothing. */
export const useFeedbackForm = () => {
  const { control, handleSubmit, reset } = useForm({ defaultValues: BLANK, resolver: zodResolver(FeedbackForm) });
  useEffect(() => onDiaryReset(() => reset(BLANK)), [reset]);
  const send = handleSubmit(async (fields) => {
    if (!(await queueFeedback(fields, useFeedbackSheet.getState().screen))) return;
    closeFeedback();
    reset(BLANK);
  });
  return { control, send };
};
