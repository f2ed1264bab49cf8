// Every span of the text that could be something: a food, an amount, a listed aside or an unknown. A span is
// {kind, from, to, evidence}, over tokens. Its evidence is lists of features, which spans share where they can.
import { BRAND } from '../../foods/match/index/layout.js';
import { COUNTED_UNITS } from '../../foods/units.js';
import { LANGUAGE_FILES } from '../languages/index.js';
import { classOfListing, textOf } from '../text/readText.js';
import { amountsAt } from './amounts.js';
import { foodSpans } from './foodSpans.js';
import { isExact } from './names.js';
import { withPersonalSpans } from './personal.js';
import { amountFeatures, asideFeatures, neighbourFeatures, unknownFeatures } from './spanFeatures.js';

const LONGEST_UNKNOWN = 4;
const JOINERS = ['without', 'madeOf', 'with', 'on', 'plus', 'and', 'or', 'nor', 'of', 'like', 'from'];
const PASSED_OVER = ['the', 'one', 'descriptor', 'alteration', 'diet', 'whole', 'praise', 'shop', 'size', 'unit'];
const ALWAYS_ASIDE = [...JOINERS, 'the', 'one'];
const OF_A_FOOD = ['shop', 'descriptor', 'alteration', 'diet'];
const COUNTING = ['number', 'multiplier', 'fraction'];
const MARK_JOINERS = { dash: 'comma' };
const PARTING = ['edge', 'and', 'plus', 'with', 'on', 'one', 'number'];

/** What an aside does between the foods around it; null if nothing. */
const joinerOf = (is) => {
  const kind = classOfListing(is);
  if (JOINERS.includes(kind)) return kind;
  return ['like', 'from'].find((joiner) => is[joiner]) ?? (PASSED_OVER.includes(kind) ? null : 'chatter');
};

const isParted = (tokens, place) => PARTING.includes(tokens[place]?.wordClass ?? 'edge') || tokens[place].is.and;

export const endOfWord = (tokens, from) => {
  let to = from + 1;
  while (tokens[to]?.glue === 'compound') to += 1;
  return to;
};

/** The longest listing is what the words are, but "no sugar" may be a diet or leave the sugar out. */
const listedAsides = ({ listings, wordClass }, from) => {
  const usable = listings.filter(({ to, is }) => !(wordClass === 'diet' && is.diet && to > from + 1));
  const longest = usable.find(({ isForeign }) => !isForeign)?.to ?? 0;
  return usable
    .filter(({ to, is }) => to >= longest || !is.without)
    .map((listing) => ({ from, to: listing.to, listing, joiner: joinerOf(listing.is) }));
};

/** The "danone" of "café, un danone" is a food, but a colon or "with" goes on to say what it was. */
const isCountedBrand = (tokens, from) => {
  const before = tokens[tokens[from - 1]?.is.of ? from - 2 : from - 1];
  if (tokens[from].wordClass !== 'shop' || !['one', 'number', 'unit'].includes(before?.wordClass)) return false;
  const next = tokens[tokens[from].listings[0].to];
  return !next || next.is.and || (next.type === 'mark' && ['comma', 'stop'].includes(next.text));
};

/** Only what is listed can be set aside: in a language file, as an everyday word, or by its ending. */
const asidesAt = ({ tokens, cores, lang, isProse }, from, amounts) => {
  const token = tokens[from];
  const alone = { from, to: from + 1 };
  if (token.type === 'mark') return [{ ...alone, basis: token.text, joiner: MARK_JOINERS[token.text] ?? token.text }];
  if (token.type === 'emoji') return [];
  if (token.type === 'percent') return [{ ...alone, basis: token.type, joiner: null }];
  if (token.is.point && amounts[0]?.amount.measure) return [];
  if (COUNTING.includes(token.wordClass) && amounts.length > 0) {
    // A number is an amount, unless it has no unit and the words around it say otherwise.
    const mayCountNothing = isProse || tokens[from - 1]?.wordClass === 'slot';
    return mayCountNothing && !amounts[0].amount.measure && !amounts.at(-1).amount.nutrients?.kcal
      ? [{ from, to: amounts[0].to, basis: 'number', joiner: null }]
      : [];
  }
  // With no food in the text, "Popeyes" or "fat free" is all that says what was eaten.
  if (cores.length === 0 && OF_A_FOOD.includes(token.wordClass) && !isProse) return [];
  if (isCountedBrand(tokens, from)) return [];
  const listed = listedAsides(token, from);
  if (token.glue === 'compound') return listed.filter(({ joiner }) => JOINERS.includes(joiner));
  const to = endOfWord(tokens, from);
  const own = listed.filter((aside) => aside.to >= to);
  // A word with no others around it may be a food that we do not know.
  const isAlone =
    isParted(tokens, from - 1) && isParted(tokens, to) && !['one', 'number'].includes(tokens[to]?.wordClass);
  if (isAlone || own.some((aside) => aside.to === to && !aside.listing.isForeign)) return own;
  const basis = token.isEveryday
    ? 'everyday'
    : LANGUAGE_FILES[lang].nonFoodEnding.test(textOf(tokens, from, to, '')) && 'ending';
  return basis ? [...own, { from, to, basis, joiner: 'chatter' }] : own;
};

/** An unknown never takes in a word that names a food by itself. */
const unknownsAt = ({ tokens }, from, { isNamed, hidden }) => {
  const found = [];
  if (tokens[from].type === 'mark' || tokens[from].type === 'emoji') return found;
  for (let to = endOfWord(tokens, from); found.length < LONGEST_UNKNOWN; to = endOfWord(tokens, to)) {
    found.push({ from, to, isInName: hidden.has(from) });
    if (isNamed[to] || tokens[from].wordClass === 'chatter' || tokens[to]?.listings.some(({ is }) => is.and)) break;
    if (!['unknown', 'indexed', 'everyday', 'of', 'descriptor'].includes(tokens[to]?.wordClass)) break;
  }
  return found;
};

/** An emoji is a food, unless it only adorns the word for it. */
const emojiSpans = ({ tokens, foods }, cores) =>
  tokens.flatMap(({ type, text }, from) => {
    if (type !== 'emoji') return [];
    const span = { from, to: from + 1, evidence: [{ keys: ['emoji:food'] }] };
    const food = foods.byId(foods.catalogue.emoji[text] ?? '');
    const adorns = cores.some((core) => (core.to === from || core.from === span.to) && core.food.sort === food?.sort);
    return { ...span, ...(food && !adorns ? { kind: 'food', food, modifiers: [] } : { kind: 'aside', joiner: null }) };
  });

/** A food's own name that stands by itself in a list is never set aside, whatever else the word can be. */
const loneNames = (cores, { tokens, lang }) => {
  // "Sweet, red peppers"
  const describesNext = ({ from }) =>
    tokens[from].is.descriptor && tokens[from + 1]?.text === 'comma' && tokens[from + 2]?.is.descriptor;
  const isLone = (core) =>
    isExact(core) && isParted(tokens, core.from - 1) && isParted(tokens, core.to) && !describesNext(core);
  const isMeant = ({ from, match }) =>
    tokens[from].is.slot === undefined &&
    !(tokens[from].is.chatter && tokens[from + 1]?.text === 'colon') &&
    ([lang, BRAND].includes(match.entry.lang) || tokens[from].is.definite || tokens[from].wordClass === 'indexed');
  return new Set(cores.filter((core) => isLone(core) && isMeant(core)).map(({ from, to }) => `${from} ${to}`));
};

const isOwnWord = ({ core, modifiers, from, to }, { tokens, lang }) =>
  core &&
  modifiers.length === 0 &&
  isExact(core) &&
  core.match.entry.lang === lang &&
  !tokens[from].isEveryday &&
  tokens[to]?.glue !== 'compound';

const withFeatures = (kind, from, found, featuresOf, context) =>
  found.map((span) => {
    span.kind = kind;
    span.from = from;
    span.evidence = [{ keys: featuresOf(span, context) }];
    return span;
  });

/** Whether a name of several words starts here, typed as it is. */
const opensName = (place, { tokens, lang }, foodsFrom) =>
  foodsFrom[place].some(({ core, modifiers, to }) => {
    if (!core?.isWhole || modifiers.length > 0 || to === place + 1 || tokens[place + 1].isLink || !isExact(core))
      return false;
    const { index, entry } = core.match;
    const goesOn = tokens[place].wordClass === 'one' && !isParted(tokens, to);
    return [lang, BRAND].includes(entry.lang) && index.wordId(tokens[to - 1].text) === entry.wordIds.at(-1) && !goesOn;
  });

/**
 * An amount stops early only where a food could start, and never takes the first word of a name such as "strip steak".
 * "1 cup noodles" is still a cupful.
 */
const amountSpansAt = (context, from, foodsFrom) => {
  const isFoodAt = (place) => foodsFrom[place].some(({ core }) => core?.from === place && isExact(core));
  const takesNameStart = ({ to, amount }) =>
    context.tokens
      .slice(from, to)
      .some(
        ({ is }, at) =>
          is.unit &&
          (COUNTED_UNITS.includes(amount.unit) || (at === 0 && amount.measure)) &&
          opensName(from + at, context, foodsFrom),
      );
  const hasFoodIn = (start, end) => foodsFrom.slice(start, end).some((_, at) => isFoodAt(start + at));
  // "Rice 100 g + 30 g cheese" may hold a sum or two amounts.
  const mayStop = ({ to, amount }, next) =>
    amount.nutrients ||
    next.amount.nutrients ||
    hasFoodIn(to, next.to) ||
    context.tokens[to].type === 'mark' ||
    context.tokens[to].is.plus ||
    context.tokens[to].is.and ||
    context.tokens[to].is.times;
  const all = amountsAt(context.tokens, from);
  return (all.at(-1)?.amount.nutrients?.kcal ? all.slice(-1) : all)
    .filter((span) => !takesNameStart(span))
    .filter((span, place, all) => !all[place + 1] || mayStop(span, all[place + 1]))
    .map((span) =>
      Object.assign(span, { endsInFood: span.to > from + 1 && !span.amount.measure && isFoodAt(span.to - 1) }),
    );
};

const otherSpansAt = (context, from, names) => {
  const { foodsFrom, lone, isNamed } = names;
  const { wordClass } = context.tokens[from];
  // "3 cheese pizza" and "un chocolat" are names.
  if ((wordClass === 'number' || wordClass === 'one') && opensName(from, context, foodsFrom)) return [];
  const amounts = amountSpansAt(context, from, foodsFrom);
  const asides = asidesAt(context, from, amounts).filter(({ to }) => !lone.has(`${from} ${to}`));
  // A reading can always go on by an aside, an amount or an unknown.
  const isGrammar =
    (ALWAYS_ASIDE.includes(wordClass) && asides.length > 0) || (COUNTING.includes(wordClass) && amounts.length > 0);
  return withFeatures('aside', from, asides, asideFeatures, context).concat(
    withFeatures('amount', from, amounts, amountFeatures, context),
    withFeatures(
      'unknown',
      from,
      isGrammar || isNamed[from] ? [] : unknownsAt(context, from, names),
      unknownFeatures,
      context,
    ),
  );
};

/** A function from a token's place to the spans that start there. Places that no reading reaches cost nothing. */
export const latticeOf = (context) => {
  const { tokens, cores } = context;
  const foodsFrom = tokens.map(() => []);
  const surroundings = new Map();
  withPersonalSpans(foodSpans(context), cores, context).forEach((span) => {
    const key = span.from * (tokens.length + 1) + span.to;
    if (!surroundings.has(key)) surroundings.set(key, { keys: neighbourFeatures(span, context) });
    span.evidence = span.evidence.concat(surroundings.get(key));
    foodsFrom[span.from].push(span);
  });
  emojiSpans(context, cores).forEach((span) => foodsFrom[span.from].push(span));
  const lone = loneNames(cores, context);
  const isNamed = foodsFrom.map((spans) => spans.some((span) => isOwnWord(span, context) && !span.isOnlyAdded));
  const hidden = new Set(cores.filter((core) => core.isHidden).map((core) => core.from));
  const names = { foodsFrom, lone, isNamed, hidden };
  const known = [];
  return (from) => (known[from] ??= foodsFrom[from].concat(otherSpansAt(context, from, names)));
};
