import { typoCount } from '../../foods/match/words/spelling.js';
import { words as wordsIn } from '../../foods/text.js';
import { LANGUAGE_FILES } from '../languages/index.js';
import { endOfWord } from '../lattice/lattice.js';
import { isContent, isExact } from '../lattice/names.js';
import { textOf } from '../text/readText.js';

const NO_LISTING = { is: {} };
const POSSESSIVE = /['’]s$/i;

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

/** The tokens and times in order, a listing as one word. Each gains `parting`, `isFood` and its place in a `name`. */
export const wordsOf = (context) => {
  const { text, tokens, times, cores } = context;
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
    words.push({
      ...token,
      end,
      is: listing.is,
      parting: partingOf(token, listing.is),
      isFood: token.type === 'emoji' || (listing === NO_LISTING && (isContent(token) || named.length > 0)),
      isPossessive: POSSESSIVE.test(text.slice(token.start, end)),
      name: name && name.to >= to && (name.from < from ? 'goes on' : 'opens'),
    });
  }
  const clocks = times.map((time) => ({ ...time, is: { clock: time.clock }, parting: 0 }));
  return words.concat(clocks).sort((a, b) => a.start - b.start);
};
