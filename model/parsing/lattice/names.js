// The stretches of text that name a food, whole or in part: {from, to, used, match, skipped, isWhole}, where `skipped`
// are the places inside it that the name lacks.
import { foodsNamedInPart, namesAmong } from '../../foods/match/mentions.js';
import { BANDS } from '../../foods/match/scores.js';
import { words } from '../../foods/text.js';
import { LANGUAGE_FILES } from '../languages/index.js';
import { listedAs, numberSpellings } from '../text/phrasebook.js';
import { DESCRIBING } from './modifiers.js';

// Long texts are read in overlapping windows, which keeps the work linear.
const WINDOW = 40;
const LONGEST_NAME = 12;
const MOST_JOINED_TOKENS = 4;
const LONGEST_PARTIAL = 5;
const MOST_SKIPPED = 2;
const SKIPPABLE = [...DESCRIBING, 'indexed', 'unknown', 'shop', 'praise', 'size'];
const JOINING = ['and', 'plus', 'with', 'madeOf'];
const LINKING = ['of', 'with', 'madeOf'];

export const isExact = ({ match }) => match.band.floor >= BANDS.foreignPlural.floor;

export const isContent = (token) => Boolean(token) && !token.isLink && ['indexed', 'unknown'].includes(token.wordClass);

const asWord = ({ text, wordClass }, from) => ({ from, to: from + 1, text, mayBeMisspelt: wordClass === 'unknown' });

/** An everyday word is taken for a slip only when it ends a food's name: "tuna stake". */
const mayBeSlip = (tokens, place) =>
  tokens[place].wordClass === 'everyday' &&
  !tokens[place].isIndexed &&
  isContent(tokens[place - 1]) &&
  !tokens[place + 1]?.isEveryday;

const neverJoins = ({ isLink, wordClass }) => isLink || ['one', 'the', 'chatter'].includes(wordClass);

/** "Cheese burger" and "7 up" may be one word, and a word that was cut may be a misspelt whole after all. */
const joinedWordsAt = (tokens, from, indexes) => {
  const found = [];
  let { text } = tokens[from];
  let isOneWord = !tokens[from].glue;
  for (let to = from + 2; to <= Math.min(tokens.length, from + MOST_JOINED_TOKENS); to++) {
    const token = tokens[to - 1];
    if (token.type === 'mark' || token.type === 'emoji' || (to > from + 2 && !token.glue)) break;
    if (!token.glue && [token, tokens[from]].some(neverJoins)) break;
    text += token.text;
    isOneWord &&= Boolean(token.glue);
    const isIndexed = indexes.some(
      (index) => index.wordId(text) >= 0 || (token.text.endsWith('s') && index.wordId(text.slice(0, -1)) >= 0),
    );
    if (isIndexed || (isOneWord && !tokens[to]?.glue)) found.push({ from, to, text, mayBeMisspelt: !isIndexed });
  }
  return found;
};

const typedWords = (tokens, indexes) =>
  tokens.map((token, from) =>
    token.type === 'mark' || token.type === 'emoji'
      ? []
      : [
          mayBeSlip(tokens, from) ? { ...asWord(token, from), mayBeMisspelt: true } : asWord(token, from),
          ...numberSpellings(token.text).map((text) => ({ from, to: from + 1, text })),
          ...joinedWordsAt(tokens, from, indexes),
        ],
  );

const skippedIn = ({ from, to, used }, tokens) => {
  const skipped = [];
  for (let place = from + 1; place < to - 1; place++) {
    const { isLink, type, wordClass } = tokens[place];
    const isUsed = used.some((word) => word.from <= place && place < word.to);
    if (!isUsed && !isLink && type !== 'mark' && !LINKING.includes(wordClass)) skipped.push(place);
  }
  return skipped;
};

/** A comma parts foods, unless the name has one too or only a description follows: "milk, skimmed". */
const canHoldMarks = ({ from, to }, tokens, nameOf) => {
  for (let place = from + 1; place < to; place++) {
    const { type, text } = tokens[place];
    if (type !== 'mark' || text === 'dot' || text === 'open') continue;
    if (text === 'stop') return false;
    const describes = tokens.slice(place + 1, to).every(({ wordClass }) => DESCRIBING.includes(wordClass));
    if (!(describes && (tokens[to]?.type ?? 'mark') === 'mark') && !/[,()/]/.test(nameOf())) return false;
  }
  return true;
};

/** "Strawberries and ice cream" is no strawberry ice cream, and "frietjes zonder" no name if something follows. */
const joinsAsNamed = ({ from, to, used }, tokens, entry, index) => {
  const holds = (wordClass) => tokens.slice(from + 1, to - 1).some((token) => token.wordClass === wordClass);
  // A link says which word heads the name: "brocolis à la crème" is no "crème de brocolis".
  const opensAlike = () => index.formIds(tokens[from].text).includes(entry.wordIds[0]) || !tokens[from].isIndexed;
  if (used.length > 1 && (holds('on') || (LANGUAGE_FILES[entry.lang]?.headFirst && holds('of'))) && !opensAlike())
    return false;
  if ((tokens[to - 1].is.without || tokens[to - 1].is.with) && (tokens[to]?.type ?? 'mark') !== 'mark') return false;
  // "Du pain du fromage" is a list.
  const opensAnother = ({ is, text }) => is.some && !entry.wordIds.includes(index.wordId(text));
  if (tokens[from - 1]?.is.some && tokens.slice(from + 1, to - 1).some(opensAnother)) return false;
  // "A crisp apple" is no apple crisp.
  const isTurned =
    used.length > 1 &&
    tokens[from].wordClass === 'descriptor' &&
    entry.lang === 'en' &&
    index.formIds(tokens[from].text).includes(entry.wordIds.at(-1));
  if (isTurned) return false;
  if (!holds('and') && !holds('plus')) return true;
  const { name, food } = index.named(entry);
  const isAnd = (text) => listedAs([{ type: 'word', text }], 0).is.and;
  return (entry.size > 2 && food.group === 'dishes') || /[&+]/.test(name) || words(name).some(isAnd);
};

const canSpanIn = (tokens, index) => (mention, entry) => {
  if (mention.to === mention.from + 1 && tokens[mention.from].type === 'word') return true;
  const nameOf = () => index.named(entry).name;
  // "2 milk" is no 2% milk, and a number alone names nothing.
  const numbers = mention.used.filter(({ from, to }) => to === from + 1 && tokens[from].type !== 'word');
  if (numbers.length === mention.used.length) return false;
  if (numbers.some(({ from }) => tokens[from].type === 'number') && /[%+]/.test(nameOf())) return false;
  const skipped = skippedIn(mention, tokens);
  // Only a name that is typed with nothing else between its words reaches over "and" or "with".
  const isJoined = () => tokens.slice(mention.from, mention.to).some(({ wordClass }) => JOINING.includes(wordClass));
  const canSkip = (place) =>
    SKIPPABLE.includes(tokens[place].wordClass) &&
    !tokens[place].is.without &&
    (DESCRIBING.includes(tokens[place].wordClass) || !isJoined());
  return (
    skipped.length <= (tokens[mention.from].wordClass === 'one' ? 0 : MOST_SKIPPED) &&
    skipped.every(canSkip) &&
    canHoldMarks(mention, tokens, nameOf) &&
    joinsAsNamed(mention, tokens, entry, index)
  );
};

export const wholeNames = ({ tokens, lang, foods }) =>
  foods.indexes.flatMap((index) => {
    const typed = typedWords(tokens, foods.indexes);
    const options = { lang, canSpan: canSpanIn(tokens, index) };
    const found = [];
    for (let from = 0; from < tokens.length; from += WINDOW) {
      const mentions = namesAmong(index, typed.slice(from, from + WINDOW + LONGEST_NAME).flat(), options);
      found.push(...mentions.filter((mention) => mention.from < from + WINDOW));
    }
    return found.map((mention) => Object.assign(mention, { skipped: skippedIn(mention, tokens), isWhole: true }));
  });

const IN_NAMES = [...DESCRIBING, 'unit', 'slot', 'shop', 'everyday'];
const mayBeInName = (token) => isContent(token) || IN_NAMES.includes(token.wordClass);

/** Words that spell no name may still all be in one: "lieu" in "filet de lieu". */
export const partialNames = ({ tokens, lang, foods }, wholes, isInExact) => {
  const stretches = new Set(wholes.map(({ from, to }) => `${from} ${to}`));
  return tokens.flatMap((first, from) => {
    const found = [];
    const used = [];
    for (
      let to = from + 1;
      to <= Math.min(tokens.length, from + LONGEST_PARTIAL) && mayBeInName(first) && first.wordClass !== 'unit';
      to++
    ) {
      const token = tokens[to - 1];
      if (!mayBeInName(token) && !['of', 'on'].includes(token.wordClass)) break;
      if (token.isLink) continue;
      if (to === from + 1 && token.glue === 'compound' && tokens[from - 1].wordClass !== 'indexed') break;
      used.push(asWord(token, to - 1));
      if (
        tokens[to]?.glue === 'compound' ||
        isInExact({ from, to }) ||
        stretches.has(`${from} ${to}`) ||
        !tokens.slice(from, to).some(isContent)
      )
        continue;
      const matches = foodsNamedInPart(foods.indexes, used, lang);
      if (matches.length === 0) break;
      const joined = matches.filter(({ entry, index }) => joinsAsNamed({ from, to, used }, tokens, entry, index));
      found.push(...joined.map((match) => ({ from, to, used: [...used], match, skipped: [], isWhole: false })));
    }
    return found;
  });
};
