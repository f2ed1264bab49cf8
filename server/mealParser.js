import { bundledFoods } from '../model/foods/bundled.js';
import { parseMeal } from '../model/parsing/parseMeal.js';
import { builtInReply, serverContext } from '../model/replies/builtIn.js';
import { MealReply } from '../model/replies/contract.js';
import { readReply } from '../model/replies/readReply.js';
import { boundedModel } from './model.js';

/** A function from meal text to `{ items }`: the model's, if there is one and its answer holds, else the parser's. */
export const createMealParser = (config, log) => {
  const context = serverContext(bundledFoods());
  if (!config.LLM_BASE_URL) return (text) => builtInReply(text, context);
  const ask = boundedModel(config);
  return async (text) => {
    const { phrases } = parseMeal(text, context);
    if (phrases.length === 0) return { items: [] };
    const { answer, failure } = await ask(text);
    const problem = failure ?? readReply(answer, phrases, context).refusal;
    if (!problem) return MealReply.parse(answer);
    log(`The built-in parser answered in place of the model (${problem}).`);
    return builtInReply(text, context);
  };
};
