// The named stretches that are worth a span, each with its `food` and its `rank`. Modifiers are added to these cores.
import { BANDS } from '../../foods/match/scores.js';
import { COUNTED_UNITS } from '../../foods/units.js';
import { DESCRIBING } from './modifiers.js';
import { isContent, isExact, partialNames, wholeNames } from './names.js';
import { isPluralWord } from './spanFeatures.js';

/** A rival whose match is this much weaker than the best of its stretch is none. */
const RIVAL_SCORE_GAP = 0.09;
const IN_ANY_NAME = [...DESCRIBING, 'of'];
const GRAMMAR = ['of', 'the', 'one', 'and', 'with', 'on', 'or', 'unit', 'size', 'times'];
const RIVALS_PER_STRETCH = 3;

/** The best few foods of each stretch, in the order in which Search would list them. */
const ranked = (mentions) => {
  const byStretch = new Map();
  for (const mention of mentions.sort((a, b) => a.skipped.length - b.skipped.length || b.match.score - a.match.score)) {
    const { from, to, match } = mention;
    const key = `${from} ${to} ${match.index.own}`;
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
const exactNamesOver = (wholes, context) => {
  const { tokens, lang } = context;
  const over = tokens.map(() => []);
  wholes.forEach((whole) => {
    const { from, to, skipped, match } = whole;
    if (to - from < 2 || !isExact(whole) || skipped.length > 0 || match.entry.lang !== lang) return;
    const isPlain = match.band === BANDS.exact && !match.entry.regions;
    const isCounted = ['number', 'one', 'fraction', 'size'].includes(tokens[from - 1]?.wordClass);
    const mayMeasure = ({ is }) => isCounted && is.unit && !COUNTED_UNITS.includes(is.unit.unit);
    // With nothing but a name between two separators, no other cut is worth a look.
    whole.standsAlone =
      !isContent(tokens[tokens[from - 1]?.is.of ? from - 2 : from - 1]) &&
      !isContent(tokens[to]) &&
      tokens
        .slice(from, to)
        .every(
          (token) =>
            isContent(token) ||
            IN_ANY_NAME.includes(token.wordClass) ||
            (token.is.size && match.band === BANDS.plural && isPluralWord(token.text, context)) ||
            (isPlain && (token.isLink || (token.isIndexed && !mayMeasure(token)))),
        );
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
const isFarFetched = (core, wholes, tokens) => {
  if (core.isWhole || core.match.extraWords !== null || core.used.length < 2) return false;
  const named = wholes.filter((whole) => whole.food && isExact(whole) && isInside(whole, core));
  const isOutdone = named.some(
    ({ from, to }) =>
      to - from > 1 || tokens[core.from].listings.some((one) => one.is.shop && one.to === from && to === core.to),
  );
  return isOutdone || (named.length > 0 && !named.some(({ food }) => food.sort === core.food.sort));
};

/** Beside another food, "chilli" is the pepper and not the dish. */
const withFlavourSense = (core, { foods }) => {
  const id = core.used.length === 1 && core.rank === 0 && core.food.twins?.flavour;
  return id ? [core, { ...core, food: foods.byId(id), isFlavour: true }] : core;
};

/**
 * A part of an exact name is offered as it stands, since the words may be a list, but it neither takes modifiers nor is
 * one (`isFree`). Inside a name that stands alone it `isHidden`: no span, but still a food that the name mentions. The
 * second coffee of "a coffee, and a biscuit with my coffee" `pointsBack`.
 */
export const coresOf = (context) => {
  const wholes = wholeNames(context).filter(
    (whole) => !isGrammarWord(whole, context) && !isInListing(whole, context.tokens),
  );
  const over = exactNamesOver(wholes, context);
  const isInExact = (stretch) => over[stretch.from].some((name) => isInside(stretch, name));
  const cutsExact = ({ from, to }) =>
    over[from].some((name) => name.from < from && name.to < to) ||
    over[to - 1].some((name) => name.to > to && name.from > from);
  const isFoodWord = context.tokens.map(() => false);
  wholes.forEach((whole) => (isFoodWord[whole.from] ||= whole.to === whole.from + 1 && isExact(whole)));
  const firstAt = new Map();
  const kept = wholes.filter((whole) => isExact(whole) || !isInExact(whole));
  return ranked(kept.concat(partialNames(context, wholes, isInExact)))
    .filter(
      (core) =>
        (core.rank === 0 || !isInExact(core)) &&
        !isInListing(core, context.tokens) &&
        !isFarFetched(core, wholes, context.tokens),
    )
    .sort((a, b) => a.from - b.from)
    .map((core) => {
      core.foodsInside = isFoodWord.slice(core.from, core.to).filter(Boolean).length;
      core.isHidden = over[core.from].some((name) => name.standsAlone && isInside(core, name));
      core.pointsBack = Boolean(context.tokens[core.from - 1]?.is.definite) && firstAt.get(core.food.id) < core.from;
      if (!firstAt.has(core.food.id)) firstAt.set(core.food.id, core.from);
      core.isFree = !isInExact(core) && (isExact(core) || !cutsExact(core));
      return core;
    })
    .flatMap((core) => withFlavourSense(core, context));
};
