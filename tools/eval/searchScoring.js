// What the search scorers share.
import { bundledFoods } from '../../model/foods/bundled.js';

export const firstResult = (query, lang = 'en') => bundledFoods().search(query, { lang })[0] ?? null;

export const describeResult = (result) =>
  result ? `${result.food.nameEn} <${result.matchedName}> ${result.score.toFixed(2)}` : 'nothing';

export const shareLine = (label, outcomes, counts = (outcome) => outcome.right) => {
  const count = outcomes.filter(counts).length;
  const percent = outcomes.length > 0 ? ((100 * count) / outcomes.length).toFixed(1) : '-';
  return `  ${label}: ${percent}% (${count} of ${outcomes.length})`;
};

export const shareLinesBy = (field, outcomes) =>
  [...new Set(outcomes.map((outcome) => outcome[field]))].map((value) =>
    shareLine(
      value,
      outcomes.filter((outcome) => outcome[field] === value),
    ),
  );

export const outcomeLines = (outcomes) =>
  outcomes.map(({ skipped, right, detail }) => `  ${skipped ? 'skip' : right ? 'hit ' : 'MISS'} ${detail}`);

/** Compares a query's first result with that of the English words it should mean. If those find nothing, skips. */
export const compareWithEnglish = (query, lang, english) => {
  const expected = firstResult(english);
  const found = firstResult(query, lang);
  return {
    lang,
    skipped: expected === null,
    right: expected !== null && found?.food.id === expected.food.id,
    detail: `${lang} ${query}: ${describeResult(found)} | ${english}: ${describeResult(expected)}`,
  };
};

export const comparisonLines = (outcomes) => [
  shareLine(
    'same first result',
    outcomes.filter(({ skipped }) => !skipped),
  ),
  shareLine('skipped, as the reference finds nothing', outcomes, ({ skipped }) => skipped),
];
