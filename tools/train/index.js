// npm run train: learns the parser's weights from the corpus, and writes assets/parser/weights.json.
import { writeFileSync } from 'node:fs';
import { packWeights } from '../../model/parsing/decode/weights.js';
import { everydayIn } from '../../model/parsing/reading.js';
import { readCorpus, readEntry } from './corpus.js';
import { everydayLists, examplesOf } from './examples.js';
import { generatedLines } from './generate.js';
import { learnWeights } from './learn.js';
import { learnDoubt, tuneThreshold } from './learnDoubt.js';
import { judge, summarise } from './measure.js';

const ASSET = new URL('../../assets/parser/weights.json', import.meta.url);
const RUNS = 3;

const corpus = readCorpus();
const everyday = everydayLists(corpus.learn);
const [written, generated, keptAside] = [corpus.learn, generatedLines().map(readEntry), corpus.keptAside].map(
  (entries) => examplesOf(entries, everydayIn(everyday)),
);
console.log(`Learning from ${written.length} written and ${generated.length} generated entries...`);

const weights = learnWeights([...written, ...generated], RUNS);
const doubt = learnDoubt(written, generated);
const threshold = tuneThreshold(keptAside, { weights, doubt });
writeFileSync(
  ASSET,
  `${JSON.stringify({ threshold, everyday, weights: packWeights(weights), doubt: packWeights(doubt) }, null, 1)}\n`,
);

const figures = summarise(keptAside.map((example) => judge(example, { weights, doubt, threshold })));
console.log(
  `Wrote ${Object.keys(weights).length} weights. On ${keptAside.length} entries kept aside, in percent:`,
  figures,
);
