// Finds food names that hold a number, a unit or other grammar ("pizza 4 fromages", "half and half", "cerveza sin
// alcohol", "my morning porridge"), and marks that grammar `isName`, so that nothing else is read into it.
import { namesIn } from '../foods/names.js';
import { isMeasure } from '../foods/units.js';
import { numberSpellings, phrasesAt, rolesOfWord } from './phrasebook.js';
import { wordFacts } from './wordFacts.js';

const WINDOW = 32;
const LONGEST_NAME = 9;
const CONTAINERS = new Set('cup glass mug bowl plate can bottle pint slice piece serving tbsp tsp handful'.split(' '));

/** Matching copes with these by itself, and with "and" and "with" as the index knows them. */
const HARMLESS_ROLES = ['of', 'descriptor', 'alteration', 'cooked', 'whole', 'suffix', 'part'];
const HARMLESS_IN_LINKS = [...HARMLESS_ROLES, 'and', 'with', 'on', 'range', 'clock'];

const isGrammar = (tokens, index, { lexicon }) => {
  const { type, text } = tokens[index];
  const harmless = text === '&' || lexicon.isLinkingWord(text) ? HARMLESS_IN_LINKS : HARMLESS_ROLES;
  const hasRole = (roles) => Object.keys(roles).some((role) => !harmless.includes(role));
  return type !== 'word' || phrasesAt(tokens, index).some(({ roles }) => Object.values(roles).some(hasRole));
};

const spells = ({ text }, word, lexicon) =>
  text === word || wordFacts(lexicon, text).forms.includes(word) || numberSpellings(text).includes(word);

/** A comma parts foods, except where the name of a dish or of a person's recipe has one too. */
const hasComma = ({ position, lang }, lexicon) => {
  const food = lexicon.foodAt(position);
  return (lexicon.isOwn(position) || food.group === 'dishes') && namesIn(food, lang).some((name) => name.includes(','));
};

/** Where the name ends if it starts at this token, else -1. "&" stands for "and", or for nothing. */
const endOfName = (tokens, start, name, { lexicon, lang }) => {
  let index = start;
  for (const word of name.words) {
    const between = index > start ? tokens[index]?.text : null;
    if (between === '&' || between === 'n' || (between === ',' && hasComma(name, lexicon))) {
      index += 1;
      if (between !== ',' && rolesOfWord(word, lang).and) continue;
    }
    if (!tokens[index] || !spells(tokens[index], word, lexicon)) return -1;
    index += 1;
  }
  return index;
};

/** "Glass of wine", "1 cup noodles" and "2 milk" (against "2% milk") are amounts, whatever names there are. */
const readsAsAmount = (tokens, start, end, { lexicon, lang }) => {
  const [first, second] = [tokens[start], tokens[start + 1]];
  const is = rolesOfWord(first.text, lang);
  if (first.type === 'number' || is.number) return end - start === 2 && wordFacts(lexicon, second.text).isFood;
  if (!CONTAINERS.has(is.unit?.unit) && !isMeasure(is.unit?.unit)) return false;
  return tokens[start - 1]?.type === 'number' || (end - start <= 3 && Boolean(rolesOfWord(second.text, lang).of));
};

const namesAmong = (tokens, { lexicon }) => {
  const spellings = tokens.flatMap(({ text }) =>
    numberSpellings(text).length > 0 ? [text, ...numberSpellings(text)] : text,
  );
  const keyWords = spellings.filter((word) => !lexicon.isLinkingWord(word) && wordFacts(lexicon, word).isName);
  return lexicon.namesWithin(keyWords).filter(({ words }) => words.length > 1);
};

const longestNameAt = (tokens, start, names, context) => {
  let longest = null;
  for (const name of names) {
    const end = endOfName(tokens, start, name, context);
    if (end > (longest?.end ?? 0)) longest = { ...name, end };
  }
  return longest;
};

const isMeantAsName = (tokens, start, { words, position, end }, context) => {
  // A longer piece of grammar keeps its words: the "café" of "cuillère à café de sucre" starts no name.
  if (phrasesAt(tokens, start)[0]?.end > end) return false;
  if (context.lexicon.isOwn(position)) return true;
  // A "4 cheese pizza" is one, but "4 cheese pizzas" are four.
  const isCounted = numberSpellings(tokens[start].text).length > 0 && tokens[end - 1].text !== words[words.length - 1];
  return !isCounted && !readsAsAmount(tokens, start, end, context);
};

const markNames = (tokens, context) => {
  const grammar = tokens.map((_, index) => isGrammar(tokens, index, context));
  if (tokens.length < 2 || !grammar.includes(true)) return;
  const names = namesAmong(tokens, context);
  for (let start = 0; start < tokens.length && names.length > 0; start += 1) {
    const name = longestNameAt(tokens, start, names, context);
    if (!name || !grammar.slice(start, name.end).includes(true) || !isMeantAsName(tokens, start, name, context))
      continue;
    tokens.slice(start, name.end).forEach((token, place) => {
      token.isName ||= grammar[start + place];
      token.text = numberSpellings(token.text).find((spelling) => name.words.includes(spelling)) ?? token.text;
    });
  }
};

export const markFixedNames = (tokens, context) => {
  let start = 0;
  for (let index = 0; index <= tokens.length; index += 1) {
    const token = tokens[index];
    const atEnd = !token || (token.type === 'mark' && token.text !== ',');
    if (!atEnd && index - start < WINDOW) continue;
    markNames(tokens.slice(start, index), context);
    start = atEnd ? index + 1 : index - LONGEST_NAME;
  }
  return tokens;
};
