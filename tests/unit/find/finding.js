import { NO_SEARCH, findDays } from '../../../model/find/findDays.js';
import { datesIn } from '../../../model/find/wordIndex.js';
import { bundledFoods } from '../../../model/foods/bundled.js';

export const CONTEXT = { foods: bundledFoods(), nameOf: ({ label }) => label };

export const find = (index, { context, ...search }) =>
  findDays(index, { ...NO_SEARCH, ...search }, { ...CONTEXT, ...context });

export const datesFound = (index, search) =>
  [...find(index, search).months].flatMap(([month, days]) => datesIn(month, days)).sort();
