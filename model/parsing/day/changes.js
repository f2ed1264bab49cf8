// How a repeated meal differs from the earlier one: "half of…", "…without the coffee", "…plus an apple".
import { readNumber } from '../lattice/numbers.js';
import { hasFood } from './words.js';

const MOST_TIMES = 10;

const saysWhen = ({ is }) => is.day || is.slot || is.timeOfDay;
const joins = ({ is, parting }) => parting > 0 || is.with || is.without;
const adds = ({ is }) => is.and || is.plus || is.with;

/** French "mais" is "maïs" without its accent, but not in "comme hier mais sans pain". */
const withBut = (words) => {
  const place = words.findIndex(({ isFood, is }) => isFood || is.but);
  const isBut = words[place]?.is.but && place < words.length - 1 && words.slice(0, place).some(({ is }) => is.same);
  return words.map((word, at) => (isBut && at === place ? { ...word, isFood: false, parting: 1 } : word));
};

/** Runs of words that are left out of the meal. The sugar of "plus tea without sugar" is left out of the tea only. */
const omissionsIn = (words) => {
  const runs = [];
  let [run, followsFood] = [null, false];
  words.forEach((word, place) => {
    const goesOn = word.is.and && !['one', 'number'].includes(words[place + 1]?.wordClass);
    if (word.is.instead || (word.is.without && !followsFood)) runs.push((run = []));
    else if (word.is.with || (word.parting > 0 && !goesOn)) run = null;
    run?.push(word);
    followsFood = word.parting === 0 && (followsFood || (word.isFood && !run));
  });
  return runs;
};

const asPiece = ({ type, value, isFraction, is }) => {
  if (is.twice) return { is: { number: 2 } };
  return type === 'number' ? { isDigits: true, isFraction, is: { number: value } } : { is };
};

/** `times` the earlier amounts, which are `amountUnsure` after words such as "leftovers" and "a bowl of". */
const amountIn = (words) => {
  const pieces = words.map(asPiece);
  const number = pieces.map((_, place) => readNumber(pieces, place)).find((read) => read && !read.isArticle);
  const hasUnit = words.some(({ is }) => is.unit && is.unit.unit !== 'serving');
  const isShare = number?.value > 0 && number.value <= MOST_TIMES && !hasUnit;
  if (isShare) return { times: number.value };
  return number || hasUnit || words.some(({ is }) => is.leftovers || is.size || (is.some && !is.of))
    ? { amountUnsure: true }
    : {};
};

const rangeOf = (words) => ({ start: words[0].start, end: words.at(-1).end });

/**
 * `{ amount, omitted, ownEnd, addsFood, isJoined }` for the words of a meal that may repeat another. `ownEnd` is where
 * the words for that meal end, and `isJoined` says that any food stands apart from them.
 */
export const changesIn = (typed) => {
  const words = withBut(typed);
  const food = words.findIndex(({ isFood }) => isFood);
  const opening = food < 0 ? words : words.slice(0, food);
  const when = opening.findLastIndex(saysWhen);
  const joiner = opening.findLastIndex(food < 0 ? adds : joins);
  const own = opening.slice(0, joiner > when ? joiner : food < 0 ? undefined : when + 1);
  const omissions = omissionsIn(words.slice(own.length));
  return {
    amount: amountIn(own),
    omitted: omissions.filter((run) => hasFood(run)).map((run) => ({ ...rangeOf(run), foodsStart: run[0].end })),
    ownEnd: (words[own.length]?.is.but ? words[own.length] : own.at(-1))?.end ?? 0,
    addsFood: words.some((word) => word.isFood && !omissions.flat().includes(word)),
    isJoined: food < 0 || (when >= 0 && joiner > when),
  };
};
