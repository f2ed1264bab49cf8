import { typoCount } from '../../foods/match/words/spelling.js';
import { fold, words as wordsIn } from '../../foods/text.js';
import { LANGUAGE_FILES } from '../languages/index.js';
import { endOfWord } from '../lattice/lattice.js';
import { isContent, isExact } from '../lattice/names.js';
import { textOf } from '../text/readText.js';
import { dayOfListing, isOtherDay } from './days.js';

const NO_LISTING = { is: {} };
const POSSESSIVE = /['’]s$/i;

const hintsIn = ({ hints }) =>
  Object.entries(hints).flatMap(([kind, list]) =>
    list.split(', ').flatMap((word) => [word, fold(word)].map((typed) => [typed, { [kind]: true }])),
  );

/** Unlike listings, these change nothing about how foods are read. */
const HINTS = Object.fromEntries(Object.entries(LANGUAGE_FILES).map(([lang, file]) => [lang, new Map(hintsIn(file))]));

export const hasFood = (words, from, to) => words.slice(from, to).some(({ isFood }) => isFood);

/** How well a word parts two meals. */
const partingOf = ({ type, text }, is) => {
  if (type === 'mark') return { stop: 3, dot: 3, comma: 1.1 }[text] ?? 0;
  return is.then ? 2 : Number(Boolean(is.and || is.plus));
};

/** A slot's name with a slip in it, or its initial before a colon. */
const guessedSlot = ({ tokens, lang }, from) => {
  const to = endOfWord(tokens, from);
  const typed = textOf(tokens, from, to, '');
  const isInitial = typed.length === 1 && tokens[to]?.sign === ':' && (tokens[from - 1]?.text.length ?? 2) > 1;
  if (tokens[from].glue || !(isInitial || to > from + 1 || tokens[from].wordClass === 'unknown')) return null;
  const isMeant = (name) => (isInitial ? name[0] === typed : typoCount(typed, name) === 1);
  const namesIn = (list) => list.split(',', isInitial ? 1 : undefined).map((name) => wordsIn(name).join(''));
  const slot = Object.entries(LANGUAGE_FILES[lang].slots).find(([, list]) => namesIn(list).some(isMeant))?.[0];
  return slot && { to, is: { slot, guess: true } };
};

/** "Comme hier" compares, but "comme goûter" names the meal. */
const withLikeAsSame = (word, place, words) => {
  if (!word.is.like) return word;
  const next = words.slice(place + 1).find(({ is }) => !is.of && !is.the && !is.on)?.is ?? {};
  const compares = isOtherDay(next.day) || next.timeOfDay || (next.slot && words[place + 1].is.of);
  return compares ? { ...word, is: { ...word.is, same: true } } : word;
};

/** The tokens and times in order, a listing as one word. Each gains `parting`, `isFood` and its place in a `name`. */
export const wordsOf = (context) => {
  const { text, tokens, times, cores, lang } = context;
  const names = cores.filter(isExact);
  const words = [];
  for (let from = 0, to; from < tokens.length; from = to) {
    const token = tokens[from];
    const named = names.filter((name) => name.from <= from && from < name.to);
    const listed = token.listings.find((one) => !one.isForeign || named.every((name) => name.to < one.to));
    const listing = (named.length === 0 && guessedSlot(context, from)) || listed || NO_LISTING;
    to = listing.to ?? from + 1;
    const { end } = tokens[to - 1];
    const name = named.find((one) => one.from < from || one.to > to);
    const typed = text.slice(token.start, end).toLowerCase();
    const hint = HINTS[lang].get(typed);
    // A Sunday roast is eaten on any day.
    const day = named.some((one) => one.to >= to) ? listing.is.day : dayOfListing(listing.is);
    words.push({
      ...token,
      end,
      is: { ...listing.is, ...hint, day },
      parting: partingOf(token, listing.is),
      isFood:
        token.type === 'emoji' ||
        (listing === NO_LISTING && !hint?.leftovers && !hint?.made && (isContent(token) || named.length > 0)),
      isPossessive: POSSESSIVE.test(typed),
      name: name && name.to >= to && (name.from < from ? 'goes on' : 'opens'),
    });
  }
  const marks = times.map((time) => ({ ...time, is: { clock: time.clock, day: time.day }, parting: 0 }));
  return words
    .concat(marks)
    .sort((a, b) => a.start - b.start)
    .map(withLikeAsSame);
};
