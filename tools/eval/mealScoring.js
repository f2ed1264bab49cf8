import { describePhrases, nutrientOf } from './parseScoring.js';
import { outcomeLines, shareLine, shareLinesBy } from './searchScoring.js';

const isWithin = (value, [least, most]) => value >= least && value <= most;

const isLinked = ({ food }, item) => {
  const name = food?.nameEn.toLowerCase();
  const holds = (text) => name.includes(text);
  return Boolean(name) && item.name.some(holds) && !item.not?.some(holds);
};

const isRight = (phrase, item) =>
  isLinked(phrase, item) &&
  (item.quantity === undefined || Math.abs(phrase.quantity - item.quantity) < 0.01) &&
  isWithin(phrase.grams, item.grams) &&
  isWithin(Math.round(nutrientOf(phrase, 'kcal100')), item.kcal);

/** Whether phrases and items pair off one to one, in any order. */
const pairOff = (phrases, [item, ...rest], fits) =>
  item === undefined
    ? phrases.length === 0
    : phrases.some(
        (phrase) =>
          fits(phrase, item) &&
          pairOff(
            phrases.filter((other) => other !== phrase),
            rest,
            fits,
          ),
      );

/** Scores what `read(row)` makes of each row of meals.jsonl: phrases, or a draft's items. */
export const scoreMeals = (rows, read, { verbose }) => {
  const outcomes = rows.map((row) => {
    const { text, lang, items, alt = [] } = row;
    const phrases = read(row);
    const holds = (fits) => [items, ...alt].some((list) => pairOff(phrases, list, fits));
    return { lang, linked: holds(isLinked), right: holds(isRight), detail: `${text} => ${describePhrases(phrases)}` };
  });
  return [
    ...(verbose ? outcomeLines(outcomes) : []),
    shareLine('wholly right', outcomes),
    ...shareLinesBy('lang', outcomes),
    shareLine('right foods, whatever the amounts', outcomes, ({ linked }) => linked),
  ].join('\n');
};
