// The shipped weights, on the part of our corpus that they did not learn from.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { learnedModel } from '../../../model/parsing/learned.js';
import { readCorpus } from '../../../tools/train/corpus.js';
import { examplesOf } from '../../../tools/train/examples.js';
import { judge, summarise } from '../../../tools/train/measure.js';

// Percent. Raise these when `npm run train` reports better.
const LEAST_RIGHT = 81;
const MOST_SILENT = 7.5;
const MOST_NEEDLESS = 20;

test('accuracy on the kept-aside entries does not fall', () => {
  const { learn, keptAside } = readCorpus();
  assert.ok(learn.length + keptAside.length >= 6000);
  const model = learnedModel();
  const { right, silent, needless } = summarise(examplesOf(keptAside, model.everyday).map((one) => judge(one, model)));
  assert.ok(right >= LEAST_RIGHT, `${right}% are right`);
  assert.ok(silent <= MOST_SILENT, `${silent}% are wrong with no mark`);
  assert.ok(needless <= MOST_NEEDLESS, `${needless}% of the right ones are marked`);
});
