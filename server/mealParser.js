import { bundledFoods } from '../model/foods/bundled.js';
import { parseMeal } from '../model/parsing/parseMeal.js';
import { builtInReply, serverContext } from '../model/replies/builtIn.js';
import { MealReply } from '../model/replies/contract.js';
import { readReply } from '../model/replies/readReply.js';
import { boundedModel } from './model.js';

const FAILURES_TO_WARN = 5;

/** Takes each call's failure, or nothing for an answer, and says so when the model stops working and when it is back. */
const watchFailures = (log) => {
  let inARow = 0;
  return (failure) => {
    if (failure === 'busy') return;
    if (!failure && inARow >= FAILURES_TO_WARN) log('The model answers again.');
    inARow = failure ? inARow + 1 : 0;
    if (inARow !== FAILURES_TO_WARN) return;
    log(`The model has failed ${inARow} times in a row (${failure}). Check its server and the LLM_ settings.`);
  };
};

/** A function from meal text to `{ items }`: the model's, if there is one and its answer holds, else the parser's. */
export const createMealParser = (config, log) => {
  const context = serverContext(bundledFoods());
  if (!config.LLM_BASE_URL) return (text) => builtInReply(text, context);
  const ask = boundedModel(config);
  const noteOutcome = watchFailures(log);
  return async (text) => {
    const { phrases } = parseMeal(text, context);
    if (phrases.length === 0) return { items: [] };
    const { answer, failure } = await ask(text);
    noteOutcome(failure);
    const problem = failure ?? readReply(answer, phrases, context).refusal;
    if (!problem) return MealReply.parse(answer);
    log(`The built-in parser answered in place of the model (${problem}).`);
    return builtInReply(text, context);
  };
};
