// Scores the language model in LLM_BASE_URL and LLM_MODEL beside the built-in parser, one meal at a time.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { dateOf } from '../../model/basics/dates.js';
import { bundledFoods } from '../../model/foods/bundled.js';
import { newDraft } from '../../model/meals/draft.js';
import { applyParsedText } from '../../model/meals/parsedText.js';
import { parseMeal } from '../../model/parsing/parseMeal.js';
import { serverContext } from '../../model/replies/builtIn.js';
import { MealReply } from '../../model/replies/contract.js';
import { mergeReply } from '../../model/replies/mergeReply.js';
import { amountFor, linkReplyItem, readReply } from '../../model/replies/readReply.js';
import { readConfig } from '../../server/config.js';
import { askModel } from '../../server/model.js';
import { percentile } from '../bench/statistics.js';
import { scoreMeals } from './mealScoring.js';
import { shareLine } from './searchScoring.js';

const USAGE = 'Usage: LLM_BASE_URL=... LLM_MODEL=... node tools/eval/model.js [--every N] [--verbose] meals.jsonl';
// Every answer is waited for, so that accuracy does not depend on the machine.
const PATIENCE_MS = 120000;

const timed = async (job) => {
  const start = performance.now();
  return [await job(), performance.now() - start];
};

const modelPhrases = (answer, context) =>
  (MealReply.safeParse(answer).data?.items ?? [])
    .map((item) => linkReplyItem(item, context))
    .map((item) => ({ ...item, linkUnsure: item.unsure, ...amountFor(item.food, item) }));

const tryMeal = async (row, config) => {
  const { text, lang } = row;
  const now = new Date();
  const context = { foods: bundledFoods(), lang, newId: randomUUID, now, today: dateOf(now) };
  const [parsed, parserMs] = await timed(() => parseMeal(text, context));
  const blank = { ...newDraft({ id: 'trial', date: context.today, now }), sourceText: text };
  const draft = applyParsedText(blank, parsed, parseMeal('', context), context);

  const [{ answer, failure }, modelMs] = await timed(() => askModel({ ...config, LLM_TIMEOUT_MS: PATIENCE_MS }, text));
  const server = serverContext(context.foods);
  const problem = failure ?? readReply(answer, parseMeal(text, server).phrases, server).refusal;
  const merged = problem ? draft : mergeReply(draft, parsed.phrases, answer, context);
  const outcome = problem ?? (merged === draft ? 'accepted, draft unchanged' : 'accepted, draft changed');
  return { ...row, draft, merged, alone: modelPhrases(answer, context), outcome, parserMs, modelMs };
};

const timeLine = (trials, field) => {
  const times = trials.map((trial) => trial[field]);
  const at = (share) => percentile(times, share).toFixed(1);
  return `  time: median ${at(0.5)} ms, 95th percentile ${at(0.95)} ms`;
};

const report = (trials, config, options) => [
  `Built-in parser\n${scoreMeals(trials, ({ draft }) => draft.items, options)}`,
  timeLine(trials, 'parserMs'),
  `${config.LLM_MODEL} alone, its labels linked by the app\n${scoreMeals(trials, ({ alone }) => alone, options)}`,
  timeLine(trials, 'modelMs'),
  shareLine(`within ${config.LLM_TIMEOUT_MS} ms`, trials, ({ modelMs }) => modelMs <= config.LLM_TIMEOUT_MS),
  `The draft after the model's checked reply\n${scoreMeals(trials, ({ merged }) => merged.items, options)}`,
  ...[...new Set(trials.map(({ outcome }) => outcome))].map((kind) =>
    shareLine(kind, trials, ({ outcome }) => outcome === kind),
  ),
];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { every: { type: 'string', default: '1' }, verbose: { type: 'boolean', default: false } },
});
const config = readConfig(process.env);
if (positionals.length !== 1 || !config.LLM_BASE_URL || !/^[1-9]\d*$/.test(values.every)) {
  console.error(USAGE);
  process.exit(1);
}
const lines = readFileSync(positionals[0], 'utf8').trim().split('\n');
const sample = lines.filter((_, index) => (index + 1) % Number(values.every) === 0).map((line) => JSON.parse(line));

// The first call loads the model and reads the instructions.
await tryMeal({ text: 'an apple', lang: 'en' }, config);
const trials = [];
for (const row of sample) trials.push(await tryMeal(row, config));
console.log(report(trials, config, values).join('\n'));
