// What `npm run train` learned from the corpus.
import learned from '../../assets/parser/weights.json' with { type: 'json' };
import { once } from '../basics/memo.js';
import { unpackWeights } from './decode/weights.js';
import { contextOf, everydayIn, prepare, readPrepared } from './reading.js';

export const learnedModel = once(() => ({
  weights: unpackWeights(learned.weights),
  doubt: unpackWeights(learned.doubt),
  threshold: learned.threshold,
  everyday: everydayIn(learned.everyday),
}));

export const readWords = (text, options) => contextOf(text, options, learnedModel().everyday);

export const readContext = (context) => readPrepared(prepare(context), learnedModel());

export const readMeal = (text, options) => readContext(readWords(text, options));
