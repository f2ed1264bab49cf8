import { create } from 'zustand';
import { onDiaryReset } from './diary.js';

export const useQuestion = create(() => ({ question: null }));

export const answerQuestion = (answer) => {
  useQuestion.getState().question?.resolve(answer);
  useQuestion.setState({ question: null });
};

/** Asks `{ title, text, answers }`, where answers is an object of value to title. Resolves to one, or to null. */
export const ask = (question) =>
  new Promise((resolve) => {
    answerQuestion(null);
    useQuestion.setState({ question: { ...question, resolve } });
  });

onDiaryReset(() => answerQuestion(null));
