// These rows have no labels, so this measures coverage. Whether the food fits shows only by reading --verbose.
import { BANDS } from '../../../model/foods/match/scores.js';
import { describeResult, firstResult, outcomeLines, shareLine } from '../searchScoring.js';

export default (rows, { verbose }) => {
  const outcomes = rows.map(({ phrase }) => {
    const found = firstResult(phrase);
    const score = found?.score ?? 0;
    return { score, right: score >= BANDS.scattered.floor, detail: `${phrase}: ${describeResult(found)}` };
  });
  return [
    ...(verbose ? outcomeLines(outcomes) : []),
    shareLine('is a food’s whole name', outcomes, ({ score }) => score >= BANDS.reordered.floor),
    shareLine('finds a food with all its words', outcomes),
    shareLine('finds anything', outcomes, ({ score }) => score > 0),
  ].join('\n');
};
