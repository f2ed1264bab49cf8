// Foods side by side are a list ("steak egg mushroom") unless the first ones describe the last: "parsnip and leek
// soup", "stout beer", or any "marshmallow cookie" in a written-out sentence.
import {
  explainsEveryFood,
  headOf,
  isPlural,
  isUnweighed,
  joinItems,
  linkAsOne,
  mayContain,
  wordsOf,
} from './compounds.js';
import { LANGUAGES } from './languages/index.js';

const MOST_MODIFIERS = 4;
const MOST_TERMS = 14;
const CUT_GROUPS = ['fruit', 'vegetables'];
const PLANT_GROUPS = ['vegetables', 'pulses', 'sauces'];

const follows = (item) => item.joiner === null && (!item.amount || item.amount.isAfterthought);

const areAlike = (a, b, { foodOf }) => {
  const groups = [foodOf(a)?.group, foodOf(b)?.group];
  return groups[0] === groups[1] || groups.every((group) => PLANT_GROUPS.includes(group));
};

/** "Prosciutto ham", "Doritos tortilla chips": the second only says what sort of food the first is. */
const saysItAgain = (first, second, context) => {
  if (!first?.match || !second.match || !follows(second)) return false;
  const [food, sort] = [first, second].map(context.foodOf);
  if (food === sort) return first.terms[0].word !== second.terms[0].word;
  if (food.group !== sort.group && !(food.group === 'dishes' && sort.group === 'starches')) return false;
  const { forms } = headOf(second, context).term.facts;
  const isOfSort = ({ words, lang }) =>
    forms.includes(lang === 'hidden' || LANGUAGES[lang].headFirst ? words[0] : words[words.length - 1]) &&
    !words.some((word) => word === 'with' || word === 'and');
  const { position } = first.match.name;
  const isKnown = ({ word }) => context.lexicon.foodsWith(word).has(position);
  return wordsOf(second).every(isKnown) && context.lexicon.entriesOf(position).some(isOfSort);
};

/** The "wedges" of "lime wedges" are no potato wedges. */
const isCutOf = (first, second, context) =>
  Boolean(first) &&
  follows(second) &&
  second.terms.every(({ is }) => is.namedUnit) &&
  CUT_GROUPS.includes(context.foodOf(first)?.group) &&
  !headOf(second, context).kind;

/** How many of the items before a head describe it, in a short note. */
const countInNote = (before, main, next, head, context) => {
  const isGlued = Boolean(main.terms[0].isGlued);
  if (!head.kind || !follows(main) || (LANGUAGES[context.lang].headFirst && !isGlued)) return 0;
  if (isGlued && context.lang === 'nl') return 1;
  // In a list with no separators, "banana yoghurt granola", each word is a food of its own.
  if (next && follows(next)) return 0;
  let after = main;
  let count = 0;
  for (; count < Math.min(MOST_MODIFIERS, before.length) && !after.amount; count += 1) {
    const part = before[before.length - 1 - count];
    const isPaired = after.joiner === 'and' && count === 1 && head.kind === 'dishes';
    if (after.joiner !== null && !(isPaired && areAlike(part, after, context))) break;
    // A plural is eaten, not a flavour: "eggs soup" is a list.
    if (!mayContain(head, part, context) || isPlural(part, context)) return after.joiner === null ? 0 : count;
    after = part;
  }
  return count;
};

/** In a sentence, everything from the amount to the head is one food: "a 400 g meat and cheese calzone". */
const countInSentence = (before, main, head, context) => {
  if (!follows(main) || LANGUAGES[context.lang].headFirst) return 0;
  const isDish = context.foodOf(main)?.group === 'dishes';
  const first = before.findLastIndex((item) => item.amount || !['and', 'comma', 'nor', null].includes(item.joiner));
  const parts = before.slice(Math.max(0, first));
  const isOneName =
    parts.length <= MOST_MODIFIERS && parts[0]?.amount && !parts.some((part) => isPlural(part, context));
  const fillsDish = isDish && parts.every((part) => mayContain({ kind: 'dishes' }, part, context));
  if (isOneName && fillsDish) return parts.length;
  const last = before[before.length - 1];
  return last && last.terms.length < MOST_TERMS && (last.amount || !isPlural(last, context)) ? 1 : 0;
};

const joinInNote = (parts, head, context) => {
  const main = parts[parts.length - 1];
  const match = linkAsOne(parts, head, context, { keepsHead: true });
  const needsEveryFood = !head.kind || head.isShell || (!head.isBare && !main.terms[0].isGlued);
  return match && (!needsEveryFood || explainsEveryFood(match)) ? joinItems(parts, match) : null;
};

const joinInSentence = (parts, head, context) =>
  joinItems(parts, linkAsOne(parts, head, context, { keepsHead: false }));

/** Without an article or a weight to open it, a row of foods may still be a list: "I had steak egg mushroom." */
const joinIfOne = (parts, head, context) => {
  const whole = joinInSentence(parts, head, context);
  const { amount } = parts[0];
  const isOpened = amount && (amount.measure || amount.unit || !(amount.count > 1));
  return isOpened || !whole.match || explainsEveryFood(whole.match) ? whole : null;
};

/** "A cereal or granola bar" and "a layer of icing" are one food, named by their last words. */
const isOneWithPrevious = (previous, item, { isSentence, lang }) =>
  !LANGUAGES[lang].headFirst &&
  isUnweighed(item) &&
  previous.terms.length < MOST_TERMS &&
  (item.joiner === 'of' || (item.joiner === 'nor' && isSentence && Boolean(previous.amount)));

/** "A wrap from the bakery", "pan de Mercadona": where a food came from is no second food. */
const isSource = (item, { isSentence }) => {
  const namesFood = wordsOf(item).some(({ facts }) => facts.isFood);
  if (item.amount?.measure) return false;
  return item.joiner === 'from' ? isSentence || !namesFood : item.joiner === 'of' && !item.match && !item.amount;
};

export const joinModifiers = (items, context) => {
  const result = [];
  items.forEach((item, index) => {
    const previous = result[result.length - 1];
    if (saysItAgain(previous, item, context) || isCutOf(previous, item, context)) {
      result[result.length - 1] = joinItems([previous, item], previous.match);
      return;
    }
    if (previous?.match && isSource(item, context)) {
      const parts = [previous, { ...item, amount: null }];
      const match = linkAsOne(parts, headOf(previous, context), context, { keepsHead: true });
      const isBetter =
        match &&
        context.foodOf({ match }).group === context.foodOf(previous).group &&
        match.named.length > previous.match.named.length;
      result[result.length - 1] = joinItems(parts, isBetter ? match : previous.match);
      return;
    }
    if (previous && isOneWithPrevious(previous, item, context)) {
      result[result.length - 1] = joinInSentence([previous, item], headOf(item, context), context);
      return;
    }
    const head = follows(item) && previous ? headOf(item, context) : null;
    const inSentence = head && context.isSentence ? countInSentence(result, item, head, context) : 0;
    const count = inSentence || (head ? countInNote(result, item, items[index + 1], head, context) : 0);
    const parts = [...result.slice(result.length - count), item];
    const whole = count > 0 && ((inSentence && joinIfOne(parts, head, context)) || joinInNote(parts, head, context));
    if (whole) result.splice(result.length - count, count, whole);
    else result.push(item);
  });
  return result;
};
