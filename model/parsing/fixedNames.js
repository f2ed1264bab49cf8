// Finds food names that hold a number, a unit or other grammar ("7up", "pizza 4 fromages", "half and half",
// "cerveza sin alcohol"), and marks their tokens `isName`, so that nothing reads an amount or a negation into them.
import { isMeasure } from '../foods/units.js';
import { numberSpellings, phrasesAt, rolesOfWord } from './phrasebook.js';
import { wordFacts } from './wordFacts.js';

const WINDOW = 16;
const LONGEST_NAME = 8;
const SHORTEST_JOINED_WORD = 6;
const CONTAINERS = new Set('cup glass mug bowl plate can bottle pint slice piece serving tbsp tsp handful'.split(' '));
const ROLES_THAT_NAMES_MAY_HOLD = new Set(['and', 'with', 'on', 'of', 'descriptor', 'alteration', 'whole']);

const isGrammar = (tokens, index) =>
  tokens[index].type === 'number' ||
  phrasesAt(tokens, index).some(({ roles }) =>
    Object.values(roles).some((byRole) => Object.keys(byRole).some((role) => !ROLES_THAT_NAMES_MAY_HOLD.has(role))),
  );

/** "7 up" and "cheese burger" become the one word that the catalogue has. */
const joinSplitWords = (tokens, { lexicon, lang }) => {
  const joined = [];
  for (const token of tokens) {
    const before = joined[joined.length - 1];
    const text = before && before.type !== 'mark' && token.type !== 'mark' ? before.text + token.text : '';
    const hasDigit = before?.type === 'number' || token.type === 'number';
    const mayJoin = hasDigit
      ? before?.type !== token.type && text !== ''
      : text.length >= SHORTEST_JOINED_WORD && before.text.length > 2 && token.text.length > 2;
    const is = mayJoin ? rolesOfWord(before.text, lang) : {};
    const isAmount = is.one || (is.unit && joined[joined.length - 2]?.type === 'number');
    const isWord = mayJoin && !isAmount && lexicon.forms(text).length > 0 && wordFacts(lexicon, text).isName;
    if (isWord && (hasDigit || wordFacts(lexicon, text).languages.includes(lang))) {
      const pair = [before.text, token.text];
      if (hasDigit || !lexicon.named(pair, { lang }).some(({ match }) => match !== 'reordered')) {
        joined[joined.length - 1] = { type: 'word', text, start: before.start, end: token.end };
        continue;
      }
    }
    joined.push(token);
  }
  return joined;
};

const spellingsOf = ({ text }, lexicon) => [text, ...wordFacts(lexicon, text).forms, ...numberSpellings(text)];

/** Where the name ends if it starts at this token, else -1. "&" stands for "and", or for nothing. */
const endOfName = (tokens, start, name, { lexicon, lang }) => {
  let index = start;
  for (const word of name.words) {
    if (tokens[index]?.text === '&' || tokens[index]?.text === 'n') {
      if (index === start) return -1;
      index += 1;
      if (word === 'n' || rolesOfWord(word, lang).and) continue;
    }
    const token = tokens[index];
    if (!token || !spellingsOf(token, lexicon).includes(word)) return -1;
    index += 1;
  }
  return index;
};

/** "Glass of wine", "1 cup noodles" and "2 milk" (against "2% milk") are amounts, whatever names there are. */
const readsAsAmount = (tokens, start, end, { lexicon, lang }) => {
  const first = tokens[start];
  if (numberSpellings(first.text).length > 0 || first.type === 'number') {
    return end - start === 2 && wordFacts(lexicon, tokens[start + 1].text).isFood;
  }
  const unit = rolesOfWord(first.text, lang).unit?.unit;
  if (!CONTAINERS.has(unit) && !isMeasure(unit)) return false;
  return tokens[start - 1]?.type === 'number' || Boolean(rolesOfWord(tokens[start + 1].text, lang).of);
};

const markNames = (tokens, context) => {
  const grammar = tokens.map((_, index) => isGrammar(tokens, index));
  if (tokens.length < 2 || !grammar.includes(true)) return;
  const names = context.lexicon
    .namesWithin(tokens.flatMap(({ text }, index) => (index > 0 ? [text, ...numberSpellings(text)] : [text])))
    .filter(({ words }) => words.length > 1);
  for (let start = 0; start < tokens.length; start += 1) {
    const ends = names.map((name) => endOfName(tokens, start, name, context));
    const end = Math.max(-1, ...ends);
    if (end < 0 || !grammar.slice(start, end).includes(true) || readsAsAmount(tokens, start, end, context)) continue;
    // A longer piece of grammar keeps its words: the "café" of "cuillère à café de sucre" starts no name.
    if (phrasesAt(tokens, start)[0]?.end > end) continue;
    const { words } = names[ends.indexOf(end)];
    tokens.slice(start, end).forEach((token, place) => {
      token.isName ||= grammar[start + place];
      token.text = numberSpellings(token.text).find((spelling) => words.includes(spelling)) ?? token.text;
    });
  }
};

export const markFixedNames = (allTokens, context) => {
  const tokens = joinSplitWords(allTokens, context);
  let start = 0;
  for (let index = 0; index <= tokens.length; index += 1) {
    const atMark = index === tokens.length || tokens[index].type === 'mark';
    if (!atMark && index - start < WINDOW) continue;
    markNames(tokens.slice(start, index), context);
    start = atMark ? index + 1 : index - LONGEST_NAME;
  }
  return tokens;
};
