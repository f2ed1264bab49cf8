import { compareWithEnglish, comparisonLines, outcomeLines } from '../searchScoring.js';

export default (rows, { verbose }) => {
  const outcomes = rows.map(({ typed, meant }) => compareWithEnglish(typed, 'en', meant));
  return [...(verbose ? outcomeLines(outcomes) : []), ...comparisonLines(outcomes)].join('\n');
};
