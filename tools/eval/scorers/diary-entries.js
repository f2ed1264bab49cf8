// These entries have no labels. This counts links; whether they are the right ones takes reading the --verbose list.
import { describePhrases, phrasesOf } from '../parseScoring.js';
import { outcomeLines, shareLine } from '../searchScoring.js';

export default (rows, { verbose }) => {
  const outcomes = rows.map(({ text, count }) => {
    const phrases = phrasesOf(text);
    const right = phrases.length > 0 && phrases.every(({ food }) => food);
    const sure = right && !phrases.some(({ linkUnsure }) => linkUnsure);
    return { count, right, sure, detail: `${text} => ${describePhrases(phrases)}` };
  });
  return [
    ...(verbose ? outcomeLines(outcomes) : []),
    shareLine('every item linked', outcomes),
    shareLine(
      'the same, by times logged',
      outcomes.flatMap((outcome) => Array(outcome.count).fill(outcome)),
    ),
    shareLine('every item linked, none marked unsure', outcomes, ({ sure }) => sure),
  ].join('\n');
};
