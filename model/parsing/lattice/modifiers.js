// The words beside a core that may belong to it: "fresh", "Tesco", "vegan" or "mango" before, "à la plancha" after.
// A modifier is {from, to, kind, text}, with the `food` that it names or the `diet` that it asks for.
import { hasTrait } from '../../foods/facts.js';
import { BRAND } from '../../foods/match/index/layout.js';
import { PLAIN_SLIP_COST } from '../../foods/match/words/spelling.js';
import { LANGUAGE_FILES } from '../languages/index.js';
import { classOfListing, textOf } from '../text/readText.js';

const MOST_LINK_WORDS = 2;
const NO_CORE = {};
export const DESCRIBING = ['descriptor', 'alteration', 'diet', 'whole', 'part', 'percent'];
const LISTED = [...DESCRIBING, 'shop', 'praise', 'unit', 'size', 'slot', 'nutrient'];
const UNLISTED = ['indexed', 'unknown', 'everyday', 'percent', 'number', 'without'];
const LINKS = {
  of: 'of',
  the: 'of',
  with: 'with',
  madeOf: 'with',
  on: 'on',
  and: 'and',
  open: 'open',
  close: 'close',
  comma: 'comma',
};

const modifiersAt = (tokens, from, cores, isInName) => {
  const token = tokens[from];
  const found = [];
  const add = (to, kind, diet, core) => {
    const text = to === from + 1 ? token.text : textOf(tokens, from, to);
    const { food, match } = core ?? NO_CORE;
    const isPreparation =
      kind !== 'diet' && to === from + 1 && Boolean(token.is.cooked || token.is.uncooked || token.is.alteration);
    const [isBrand, isFarSlip] = [match?.entry.lang === BRAND, match?.typos > PLAIN_SLIP_COST];
    found.push({ from, to, kind, text, diet, food, isBrand, isFarSlip, isPreparation });
  };
  cores.forEach((core) => (core.to > from + 1 || token.wordClass !== 'unit') && add(core.to, 'food', undefined, core));
  for (const { to, is, isForeign } of token.listings) {
    const kind = is.diet ? 'diet' : classOfListing(is);
    if (LISTED.includes(kind) && !(isForeign && cores.length > 0)) add(to, kind, is.diet);
  }
  const isCovered = isInName || found.some(({ to, isFarSlip }) => to === from + 1 && !isFarSlip);
  const kind = token.wordClass === 'chatter' && token.isIndexed ? 'everyday' : token.wordClass;
  const deniesAbroad = token.listings.some(({ is, isForeign }) => isForeign && is.without);
  if (!isCovered && !token.isLink && !deniesAbroad && UNLISTED.includes(kind))
    add(from + 1, kind, kind === 'percent' && token.text === '0' ? 'zero' : undefined);
  return found;
};

/** For each place between tokens, the modifiers that end there (`before`) and those that start there (`after`). */
export const modifierTable = (tokens, cores) => {
  const coresFrom = tokens.map(() => []);
  cores.forEach(
    (core) => core.isWhole && core.isFree && core.rank === 0 && !core.skipped.length && coresFrom[core.from].push(core),
  );
  const isInName = tokens.map(() => false);
  cores.forEach((core) => core.isWhole && !core.isFree && isInName.fill(true, core.from, core.to));
  const after = [...tokens.map((_, from) => modifiersAt(tokens, from, coresFrom[from], isInName[from])), []];
  const before = after.map(() => []);
  after.forEach((modifiers) => modifiers.forEach((modifier) => before[modifier.to].push(modifier)));
  return { before, after };
};

const linkOf = (token) => token && LINKS[token.type === 'mark' ? token.text : token.wordClass];

/** Whether a dish's name has a content on this side, which the food may be paired with. */
const hasContentOn = (side, { food: dish, core }, food) => {
  if (core.foodsInside < 2) return false;
  if (!LANGUAGE_FILES[core.match.entry.lang]?.headFirst) return side === 'before' && hasTrait(dish, 'parts');
  return side === 'after' && dish.group === 'dishes' && food.sort === 'vegetable';
};

const mayLink = (link, side, { kind, from, to, food }, span, tokens) => {
  const last = span.modifiers[span.modifiers.length - 1];
  // "Swede and fennel soup", and "kale and fruit smoothie", whose name has the other food in it already.
  if (link === 'and')
    return kind === 'food' && (last ? last.side === side && last.kind === 'food' : hasContentOn(side, span, food));
  // "Du pain du fromage" is some of each.
  const between = tokens[side === 'after' ? span.to : to];
  if (link === 'of' && between.is.some && between.text === tokens[Math.min(span.from, from) - 1]?.text) return false;
  if (link === 'comma') return side === 'after' && DESCRIBING.includes(kind) && (tokens[to]?.type ?? 'mark') === 'mark';
  if (kind === 'number' || kind === 'without') return side === 'before' && link === 'none' && span.to - span.from > 1;
  if (link === 'close') return side === 'before' && kind !== 'number';
  if (link === 'with') return side === 'after' && DESCRIBING.includes(kind);
  return side === 'after' || link === 'none' || link === 'of';
};

/** Calls `visit(modifier, link)` for the modifiers on one side of a span. A link is 'none', 'of', 'with' and so on. */
export const eachModifierBeside = (span, side, table, tokens, visit) => {
  const isAfter = side === 'after';
  let link = 'none';
  for (let skipped = 0; skipped <= MOST_LINK_WORDS && link; skipped++) {
    const place = isAfter ? span.to + skipped : span.from - skipped;
    const modifiers = table[side][place];
    for (let at = 0; at < modifiers.length; at++) {
      if (mayLink(link, side, modifiers[at], span, tokens)) visit(modifiers[at], link);
    }
    const next = linkOf(tokens[isAfter ? place : place - 1]);
    link = link === 'none' ? next : next === 'of' && link;
  }
};
