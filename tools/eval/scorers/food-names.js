import { compareWithEnglish, comparisonLines, outcomeLines, shareLinesBy } from '../searchScoring.js';

export default (rows, { verbose }) => {
  const outcomes = rows.map(({ query, lang, en }) => compareWithEnglish(query, lang, en));
  const scored = outcomes.filter(({ skipped }) => !skipped);
  return [
    ...(verbose ? outcomeLines(outcomes) : []),
    ...comparisonLines(outcomes),
    ...shareLinesBy('lang', scored),
  ].join('\n');
};
