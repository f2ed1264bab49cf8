// A feature is a short text that says one thing about a span, and knows no food by name. Each has a learned weight.
import { hasTrait, relationOf } from '../../foods/facts.js';
import { BRAND } from '../../foods/match/index/layout.js';
import { describesFood } from '../../foods/match/mentions.js';
import { singulars } from '../../foods/match/words/grammar.js';
import { classOfListing } from '../text/readText.js';

const lengthClass = (letters) => (letters <= 4 ? Math.max(2, letters) : letters <= 6 ? 6 : letters <= 8 ? 8 : 9);

const lettersIn = (tokens) => tokens.reduce((sum, { text }) => sum + text.length, 0);

const tierOf = ({ popularity = 100 }) => Math.ceil(popularity / 20);

export const isPluralWord = (text, { lang, foods }) =>
  singulars(text, lang).some((singular) => foods.indexes[0].holds(singular));

const languageOf = ({ index, entry }, { lang, phoneLanguage }) => {
  if (index.own || entry.lang === lang) return 'own';
  if (entry.lang === BRAND) return 'brand';
  return entry.lang === phoneLanguage ? 'phone' : entry.lang === 'en' ? 'english' : 'other';
};

const LINK_CLASSES = ['and', 'plus', 'with', 'on', 'of', 'edge'];
const linkIn = (classes) => LINK_CLASSES.find((name) => classes.includes(name)) ?? 'none';

/** How the span lies in what was typed as one word: all of it, its start, its end or its middle. */
const placeInWord = ({ from, to }, tokens) => {
  const [starts, ends] = [tokens[from].glue !== 'compound', tokens[to]?.glue !== 'compound'];
  return starts ? (ends ? 'all' : 'start') : ends ? 'end' : 'middle';
};

export const coreFeatures = (core, context) => {
  const { from, to, used, food, match, rank, isWhole } = core;
  const tokens = context.tokens.slice(from, to);
  const band = `${match.band.name}${isWhole ? '' : ' part'}`;
  const language = languageOf(match, context);
  const length = lengthClass(lettersIn(tokens));
  const size = Math.min(used.length, 4);
  const keys = [
    `band:${band}:${size}`,
    `band:${band}:${language}`,
    `length:${band}:${length}`,
    `language:${language}:${length}`,
    `tier:${tierOf(food)}:${isWhole}`,
    `rank:${rank}:${isWhole}`,
    `sort:${food.sort}`,
    ...(core.isFlavour ? ['sense:flavour'] : []),
    `inWord:${placeInWord(core, context.tokens)}:${length}:${match.typos > 0}`,
  ];
  if (match.typos > 0)
    keys.push(`typo:${Math.round(match.typos * 3)}`, `typo:${Math.round(match.typos * 2)}:${length}`);
  if (!isWhole) keys.push(`untyped:${Math.min(match.extraWords ?? -1, 3)}:${size}`);
  if (match.entry.regions) keys.push(`local:${Boolean(match.entry.regions & match.index.region)}:${isWhole}`);
  if (used.some((word) => word.to > word.from + 1))
    keys.push(`joined:${tokens[1].glue}:${match.typos > 0}:${language}`);
  if (size === 1 && (tokens[0].listings.length > 0 || tokens[0].isEveryday))
    keys.push(`listed:${tokens[0].wordClass}:${language}`, `listedWord:${tokens[0].text}:${context.lang}`);
  if (size > 1) {
    const typedLink = linkIn(tokens.slice(1, -1).map(({ wordClass }) => wordClass));
    const nameWords = match.entry.wordIds.map((id) => match.index.vocabulary[id]);
    const links = tokens.filter(({ isLink }) => isLink);
    const asNamed =
      links.every(({ text }) => nameWords.includes(text)) && links.length === nameWords.length - match.entry.size;
    keys.push(`links:${typedLink}:${asNamed}:${band}`, `links:${typedLink}:${asNamed}:${food.group}`);
    keys.push(
      `foodsInside:${Math.min(core.foodsInside, 3)}:${band}`,
      `foodsInside:${Math.min(core.foodsInside, 3)}:${isWhole}:${food.group}`,
    );
    keys.push(
      `opens:${tokens[0].wordClass}:${isWhole}`,
      `closes:${tokens[tokens.length - 1].wordClass}:${classAfter(core, context.tokens) === 'edge'}`,
    );
  }
  return keys;
};

export const isDescribedBy = (food, { text }, { foods: { catalogue, indexes } }) => {
  const position = catalogue.positionOf(food.id);
  return position !== undefined && text.split(' ').every((word) => describesFood(indexes[0], position, word));
};

/** About a food as the modifier of another. */
const pairFeatures = ({ modifier, side, link, how }, outcome, span, place, context) => {
  const { food, text } = modifier;
  const head = span.food;
  const toward = (side === 'after') === (context.order === 'first') || link !== 'none' ? 'head' : 'tail';
  const isSame = how === 'same';
  const keys = [
    `pairGroups:${food.group}:${head.group}:${place}`,
    `pairHead:${head.sort}:${toward}:${isSame}`,
    `pairHead:${head.sort}:${link}`,
    `pairHeadWord:${span.core.used[0].text}:${span.core.used.length}:${side}`,
    `pairModifier:${food.sort}:${toward}:${isSame}`,
    `pairPlural:${isPluralWord(text, context)}:${place}:${context.order}`,
    `pairNamed:${modifier.isFarSlip}:${modifier.isBrand}:${isSame}:${side}`,
    `pairMeat:${hasTrait(food, 'meat')}:${hasTrait(outcome, 'meat')}:${isSame}`,
  ];
  if (!isSame)
    return keys.concat(`becomesKin:${outcome.sort === head.sort}:${toward}`, `becomesBy:${how}:${food.sort}`);
  return keys.concat(
    `pair:${food.sort}:${head.sort}:${toward}`,
    `pairFlavour:${hasTrait(food, 'flavour')}:${head.group}:${toward}`,
    `pairRelation:${relationOf(head, food, context.foods.catalogue)}:${toward}`,
  );
};

/** About one more modifier of a span, which makes its food the `outcome`. */
export const modifierFeatures = (applied, outcome, span, context) => {
  const { modifier, kind, side, link, how } = applied;
  const glue = context.tokens[side === 'after' ? modifier.from : modifier.to]?.glue;
  const place = `${side}:${link === 'none' ? (glue ?? link) : link}`;
  const keys = [
    `modifier:${kind}`,
    `modifier:${kind}:${place}:${context.order}`,
    `modifierCount:${kind}:${span.modifiers.length}`,
    `modified:${kind}:${span.core.match.band.name}:${span.core.isWhole}`,
    kind === 'unknown'
      ? `modifierLength:${lengthClass(modifier.text.length)}:${glue}`
      : `modifierWord:${modifier.text}:${side}`,
    `described:${kind}:${isDescribedBy(outcome, modifier, context)}:${how === 'same'}`,
  ];
  if (how !== 'same')
    keys.push(`becomes:${how}:${modifier.diet ?? link}`, `becomesOf:${how}:${modifier.diet}:${span.food.sort}`);
  return keys.concat(
    modifier.food ? pairFeatures(applied, outcome, span, place, context) : `modified:${kind}:${span.food.group}`,
  );
};

const classBefore = ({ from }, tokens) => tokens[from - 1]?.wordClass ?? 'edge';
export const classAfter = ({ to }, tokens) => tokens[to]?.wordClass ?? 'edge';

export const neighbourFeatures = (span, { tokens }) => [
  `before:${span.kind}:${classBefore(span, tokens)}`,
  `after:${span.kind}:${classAfter(span, tokens)}`,
];

export const unknownFeatures = (span, context) =>
  context.tokens
    .slice(span.from, span.to)
    .flatMap(({ wordClass, text }, place) => [
      `unknown:${wordClass}`,
      `unknown:${wordClass}:${place > 0}:${context.isProse}`,
      `unknownLength:${lengthClass(text.length)}:${span.to - span.from > 1}`,
    ])
    .concat(
      neighbourFeatures(span, context),
      `unknownInWord:${placeInWord(span, context.tokens)}`,
      span.isInName ? 'unknown:inName' : [],
    );

export const asideFeatures = (span, { tokens, isProse, lang }) => {
  const kind = span.listing ? classOfListing(span.listing.is) : span.basis;
  const text = tokens
    .slice(span.from, span.to)
    .map((token) => (token.type === 'word' ? token.text : token.type))
    .join(' ');
  return [
    `aside:${kind}:${Math.min(span.to - span.from, 3)}`,
    `aside:${kind}:${isProse}:${Boolean(span.listing?.isForeign)}`,
    `asideBefore:${kind}:${classBefore(span, tokens)}`,
    `asideAfter:${kind}:${classAfter(span, tokens)}`,
    `asideWord:${text}:${lang}`,
  ];
};

/** 'article', 'count', 'unit', 'measure' and so on: the most that an amount says. */
export const shapeOf = (amount) => {
  if (!amount) return 'none';
  const { count, isArticle, unit, size, measure, nutrients } = amount;
  if (measure) return 'measure';
  if (unit) return count === null ? 'bare unit' : 'unit';
  if (count === null) return size ? 'size' : Object.keys(nutrients)[0];
  return isArticle ? 'article' : 'count';
};

export const amountFeatures = (span, { tokens, lang }) => {
  const { amount, pieces } = span;
  const shape = shapeOf(amount);
  const last = tokens[span.to - 1];
  return [
    `amount:${shape}:${Math.min(pieces.length, 4)}`,
    `amount:${shape}:${pieces.some(({ isForeign }) => isForeign)}:${pieces.some(({ isDigits }) => isDigits)}`,
    `amountAfter:${shape}:${classAfter(span, tokens)}`,
    `amountBefore:${shape}:${classBefore(span, tokens)}`,
    `amountWord:${last.type === 'word' ? last.text : last.type}:${lang}`,
    ...pieces
      .filter(({ is }) => is.plus || is.times || is.and || is.open)
      .map(({ is }) => `amountHolds:${Object.keys(is)[0]}:${shape}`),
  ];
};
