import { readProblem } from '../../../model/basics/problems.js';
import { ENTRY_PROBLEMS } from './entries.js';
import { FIELD_PROBLEMS } from './fields.js';
import { RECIPE_PROBLEMS } from './recipes.js';
import { STORAGE_PROBLEMS } from './storage.js';

export const PROBLEM_TABLES = [ENTRY_PROBLEMS, FIELD_PROBLEMS, RECIPE_PROBLEMS, STORAGE_PROBLEMS];

const SENTENCES = Object.assign({}, ...PROBLEM_TABLES);

/** The sentence for a `problem` of the model. Other text, such as the phone's own error, stays as it is. */
export const problemText = (text) => {
  const found = text && readProblem(text);
  return found ? SENTENCES[found.code](found) : text;
};
