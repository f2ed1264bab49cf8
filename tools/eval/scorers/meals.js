import { describePhrases, nutrientOf, phrasesOf } from '../parseScoring.js';
import { outcomeLines, shareLine, shareLinesBy } from '../searchScoring.js';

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

export default (rows, { verbose }) => {
  const outcomes = rows.map(({ text, lang, items, alt = [] }) => {
    const phrases = phrasesOf(text, lang);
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
