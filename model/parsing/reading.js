// Text to its one best reading: the stages that parseMeal, linkLabel and the trainer share.
import { firstNotBefore } from '../foods/match/index/openIndex.js';
import { remembering } from '../basics/memo.js';
import { bestSteps, searchReadings } from './decode/beam.js';
import { doubtsOf, missesDiet } from './decode/doubt.js';
import { itemsOf } from './decode/items.js';
import { sumOf } from './decode/weights.js';
import { latticeOf } from './lattice/lattice.js';
import { coresOf } from './lattice/cores.js';
import { readText } from './text/readText.js';

/** From a sorted list of words for each language, with spaces between, to a function that asks for one. */
export const everydayIn = (lists) => {
  const sorted = remembering((lang) => lists[lang].split(' '));
  return (word, lang) => sorted(lang)[firstNotBefore(sorted(lang), word)] === word;
};

/** The text's tokens and the names among them. `everyday(word, lang)` knows the words that are no food. */
export const contextOf = (text, options, everyday) => {
  const context = { ...options, ...readText(text, options, everyday) };
  return Object.assign(context, { cores: coresOf(context) });
};

/** What the weights are applied to. */
export const prepare = (context) => ({ context, lattice: latticeOf(context) });

/** `{ context, steps, items, doubtOf(item) }`, by a `model` of `{ weights, doubt, threshold }`. */
export const readPrepared = ({ context, lattice }, model) => {
  const graph = searchReadings(lattice, context, model.weights);
  const steps = bestSteps(graph);
  const doubts = doubtsOf(graph, steps, context);
  const doubtOf = ({ step }) => {
    const { keys = [], rivals = [] } = doubts.get(step) ?? {};
    const isGuess = keys.length > 0 && !step.span.isPersonal;
    const isUnsure = isGuess && (missesDiet(step.span) || sumOf(keys, model.doubt) > model.threshold);
    return { keys, rivals, isUnsure };
  };
  return { context, steps, items: itemsOf(steps), doubtOf };
};
