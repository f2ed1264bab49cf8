// The stretches of text that name a food, whole or in part. Each is a core, to which modifiers may be added:
// {from, to, food, match, rank, skipped, isWhole}, where `skipped` are the places inside it that the name lacks.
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
const RIVALS_PER_STRETCH = 3;
const SKIPPABLE = [...DESCRIBING, 'indexed', 'unknown', 'shop', 'praise', 'size'];
const GRAMMAR = ['of', 'the', 'one', 'and', 'with', 'on', 'or', 'unit', 'size', 'times'];
const EDGE = { wordClass: 'edge' };
const OPEN_ENDS = ['without', 'with'];
const JOINING = ['and', 'plus', 'with', 'madeOf'];
const LINKING = ['of', 'with', 'madeOf'];
/** A rival whose match is this much weaker than the best of its stretch is none. */
const RIVAL_SCORE_GAP = 0.09;

export const isExact = ({ match }) => match.band.floor >= BANDS.foreignPlural.floor;

const isContent = ({ wordClass, isLink }) => !isLink && (wordClass === 'indexed' || wordClass === 'unknown');

const asWord = ({ text, wordClass }, from) => ({ from, to: from + 1, text, mayBeMisspelt: wordClass === 'unknown' });

/** An everyday word is taken for a slip only when it ends a food's name: "tuna stake". */
const mayBeSlip = (tokens, place) =>
  tokens[place].wordClass === 'everyday' &&
  !tokens[place].isIndexed &&
  isContent(tokens[place - 1] ?? EDGE) &&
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
  // A link says which word heads the name: "brocolis à la crème" is no "crème de brocolis", nor "jam on a biscuit" a biscuit.
  const opensAlike = () => index.formIds(tokens[from].text).includes(entry.wordIds[0]) || !tokens[from].isIndexed;
  if (used.length > 1 && (holds('on') || (LANGUAGE_FILES[entry.lang]?.headFirst && holds('of'))) && !opensAlike())
    return false;
  if (OPEN_ENDS.includes(tokens[to - 1].wordClass) && (tokens[to]?.type ?? 'mark') !== 'mark') return false;
  // "A crisp apple" is no apple crisp.
  const isTurned =
    used.length > 1 &&
    tokens[from].wordClass === 'descriptor' &&
    entry.lang === 'en' &&
    index.wordId(tokens[from].text) === entry.wordIds.at(-1);
  if (isTurned) return false;
  if (!holds('and') && !holds('plus')) return true;
  const { name, food } = index.named(entry);
  const isJoiner = (text) => ['and', 'with'].some((kind) => listedAs([{ type: 'word', text }], 0).is[kind]);
  return (entry.size > 2 && food.group === 'dishes') || /[&+]/.test(name) || words(name).some(isJoiner);
};

const canSpanIn = (tokens, index) => (mention, entry) => {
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
    skipped.length <= MOST_SKIPPED &&
    skipped.every(canSkip) &&
    canHoldMarks(mention, tokens, nameOf) &&
    joinsAsNamed(mention, tokens, entry, index)
  );
};

const wholeNames = ({ tokens, lang, foods }, typed) =>
  foods.indexes.flatMap((index) => {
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
const partialNames = ({ tokens, lang, foods }, wholes, isInExact) => {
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
      used.push(asWord(token, to - 1));
      if (isInExact({ from, to }) || stretches.has(`${from} ${to}`) || !tokens.slice(from, to).some(isContent))
        continue;
      const matches = foodsNamedInPart(foods.indexes, used, lang);
      if (matches.length === 0) break;
      found.push(...matches.map((match) => ({ from, to, used: [...used], match, skipped: [], isWhole: false })));
    }
    return found;
  });
};

/** The best few foods of each stretch, in the order in which Search would list them. */
const ranked = (mentions) => {
  const byStretch = new Map();
  for (const mention of mentions.sort((a, b) => a.skipped.length - b.skipped.length || b.match.score - a.match.score)) {
    const { from, to, match } = mention;
    const key = `${from} ${to}`;
    if (!byStretch.has(key)) byStretch.set(key, []);
    const rivals = byStretch.get(key);
    if (rivals.length === RIVALS_PER_STRETCH || match.score < rivals[0]?.match.score - RIVAL_SCORE_GAP) continue;
    const { food } = match.index.named(match.entry);
    if (!rivals.some((rival) => rival.food.id === food.id))
      rivals.push(Object.assign(mention, { food, rank: rivals.length }));
  }
  return [...byStretch.values()].flat();
};

const isInside = (one, other) =>
  other.from <= one.from && one.to <= other.to && other.to - other.from > one.to - one.from;

/** For each token, the names of several words over it that were typed just as the catalogue has them. */
const exactNamesOver = (wholes, { tokens, lang }) => {
  const over = tokens.map(() => []);
  wholes.forEach((whole) => {
    const { from, to, skipped, match } = whole;
    if (to - from < 2 || !isExact(whole) || skipped.length > 0 || match.entry.lang !== lang) return;
    // With nothing but a name between two separators, no other cut is worth a look.
    whole.standsAlone =
      !isContent(tokens[from - 1] ?? EDGE) &&
      !isContent(tokens[to] ?? EDGE) &&
      tokens
        .slice(from, to)
        .every((token) => isContent(token) || token.wordClass === 'of' || DESCRIBING.includes(token.wordClass));
    for (let place = from; place < to; place++) over[place].push(whole);
  });
  return over;
};

/** "De" and "met" are no foods in their own language, whatever they are in another. */
const isGrammarWord = ({ from, to, match }, { tokens, lang }) =>
  to === from + 1 && GRAMMAR.includes(tokens[from].wordClass) && !tokens[from].is.definite && match.entry.lang !== lang;

/** Neither the pizza of "Pizza Hut" nor the café of "cuillère à café" was eaten. */
const isInListing = (core, tokens) =>
  [0, 1, 2].some((back) =>
    tokens[core.from - back]?.listings.some(({ is, to, isForeign }) =>
      is.shop ? isInside(core, { from: core.from - back, to }) : is.unit && !isForeign && back > 0 && core.from < to,
    ),
  );

/** Words from several of a food's names make that food only if it is like one that they name themselves. */
const isFarFetched = (core, wholes) => {
  if (core.isWhole || core.match.extraWords !== null || core.used.length < 2) return false;
  const named = wholes.filter((whole) => whole.food && isExact(whole) && isInside(whole, core));
  const isOutdone = named.some(({ from, to }) => to - from > 1);
  return isOutdone || (named.length > 0 && !named.some(({ food }) => food.sort === core.food.sort));
};

/** Beside another food, "chilli" is the pepper and not the dish. */
const withFlavourSense = (core, { foods }) => {
  const id = core.used.length === 1 && core.rank === 0 && core.food.twins?.flavour;
  return id ? [core, { ...core, food: foods.byId(id), isFlavour: true }] : core;
};

/**
 * A part of an exact name is offered as it stands, since the words may be a list, but it neither takes modifiers nor is
 * one (`isFree`). Inside a name that stands alone it `isHidden`: no span, but still a food that the name mentions.
 */
export const coresOf = (context) => {
  const wholes = wholeNames(context, typedWords(context.tokens, context.foods.indexes)).filter(
    (whole) => !isGrammarWord(whole, context),
  );
  const over = exactNamesOver(wholes, context);
  const isInExact = (stretch) => over[stretch.from].some((name) => isInside(stretch, name));
  const cutsExact = ({ from, to }) =>
    over[from].some((name) => name.from < from && name.to < to) ||
    over[to - 1].some((name) => name.to > to && name.from > from);
  const isFoodWord = context.tokens.map(() => false);
  wholes.forEach((whole) => (isFoodWord[whole.from] ||= whole.to === whole.from + 1 && isExact(whole)));
  const kept = wholes.filter((whole) => isExact(whole) || !isInExact(whole));
  return ranked(kept.concat(partialNames(context, wholes, isInExact)))
    .filter(
      (core) =>
        (core.rank === 0 || !isInExact(core)) && !isInListing(core, context.tokens) && !isFarFetched(core, wholes),
    )
    .map((core) => {
      core.foodsInside = isFoodWord.slice(core.from, core.to).filter(Boolean).length;
      core.isHidden = over[core.from].some((name) => name.standsAlone && isInside(core, name));
      core.isFree = !isInExact(core) && (isExact(core) || !cutsExact(core));
      return core;
    })
    .flatMap((core) => withFlavourSense(core, context));
};
