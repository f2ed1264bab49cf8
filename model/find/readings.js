import { isLinkingWord } from '../foods/match/words/grammar.js';
import { corrections } from '../foods/match/words/spelling.js';
import { words } from '../foods/text.js';
import { readUnit } from '../parsing/text/readUnit.js';

// Stricter than food search, since the box also takes words that are no food: "sick" is no "stick".
const SHORTEST_MISSPELT = 5;
const LONG_WORD = 8;
const greatestCost = (word) => (word.length < LONG_WORD ? 0.7 : 1);

// A "0% beer" is no amount of beer.
const isAmount = (word) => /^[1-9]/.test(word) || readUnit(word) != null;

const afterAmount = (list) => {
  const rest = list.slice(list.slice(0, -1).map(isAmount).lastIndexOf(true) + 1);
  return rest.length > 1 && isLinkingWord(rest[0]) ? rest.slice(1) : rest;
};

const respelt = (word, index) => {
  if (word.length < SHORTEST_MISSPELT || index.formIds(word).length > 0) return word;
  const [best] = corrections(index, word);
  return best?.cost <= greatestCost(word) ? index.vocabulary[best.id] : word;
};

/** Folded text without an amount before it and with plain slips mended: "2 cups of cofee" is "coffee". */
export const looseReading = (typed, { indexes: [index] }) =>
  afterAmount(words(typed))
    .map((word) => respelt(word, index))
    .join(' ');
