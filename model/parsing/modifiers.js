// Foods side by side are a list ("steak egg mushroom") unless the first ones describe the last: "parsnip and leek
// soup", or any "marshmallow cookie" in a written-out sentence.
import { defaultPortion } from '../foods/portions.js';
import {
  explainsEveryFood,
  follows,
  headOf,
  isPlural,
  isSalad,
  joinBackwards,
  joinItems,
  joinUnderHead,
  linkAsOne,
  mayContain,
  wordsOf,
} from './compounds.js';
import { isBareArticle } from './items.js';
import { LANGUAGES } from './languages/index.js';
import { joinPair } from './pairs.js';

const MOST_MODIFIERS = 4;
const MOST_SEASONING_KCAL = 15;
const MOST_TERMS = 14;
const ANIMAL_GROUPS = ['meat', 'fish'];
const PLANT_GROUPS = ['vegetables', 'pulses', 'sauces'];

const isFilling = (item, context) =>
  mayContain({ isSavoury: true }, item, context) && context.foodOf(item)?.group !== 'bread';

const mayDescribe = (item, context) =>
  !LANGUAGES[context.lang].headFirst && !isPlural(item, context) && !isSalad(item, context);

/** A herb, spice or hot sauce: leaving its own portion out changes no total. */
const isSeasoning = (food) =>
  food.group === 'sauces' && (defaultPortion(food)?.grams * food.kcal100) / 100 <= MOST_SEASONING_KCAL;

const asGuess = (match) => ({ ...match, isComplete: false });

const areAlike = (a, b, { foodOf }) => {
  const groups = [foodOf(a)?.group, foodOf(b)?.group];
  return groups[0] === groups[1] || groups.every((group) => PLANT_GROUPS.includes(group));
};

/** How many of the items before a head describe it, in a short note. */
const countInNote = (before, main, next, head, context) => {
  const isGlued = Boolean(main.terms[0].isGlued);
  if (!head.kind || (LANGUAGES[context.lang].headFirst && !isGlued)) return 0;
  if (isGlued && context.lang === 'nl') return 1;
  // In a list with no separators, "banana yoghurt granola", each word is a food of its own.
  if (next && follows(next)) return 0;
  let after = main;
  let count = 0;
  for (; count < Math.min(MOST_MODIFIERS, before.length) && !after.amount; count += 1) {
    const part = before[before.length - 1 - count];
    const isPaired = after.joiner === 'and' && count === 1 && head.kind === 'dishes';
    if (
      after.joiner !== null &&
      !(
        isPaired &&
        (areAlike(part, after, context) || (head.isBare && isFilling(part, context) && isFilling(after, context)))
      )
    )
      break;
    // A plural is eaten, not a flavour: "eggs soup" is a list.
    if (!mayContain(head, part, context) || isPlural(part, context)) return after.joiner === null ? 0 : count;
    after = part;
  }
  return count;
};

/** In a sentence, everything from the amount to the head is one food: "a 400 g meat and cheese calzone". */
const countInSentence = (before, main, context) => {
  if (LANGUAGES[context.lang].headFirst) return 0;
  const isDish = context.foodOf(main)?.group === 'dishes';
  const first = before.findLastIndex((item) => item.amount || !['and', 'comma', 'nor', null].includes(item.joiner));
  const parts = before.slice(Math.max(0, first));
  const isOneName =
    parts.length <= MOST_MODIFIERS && parts[0]?.amount && !parts.some((part) => isPlural(part, context));
  const fillsDish = isDish && parts.every((part) => mayContain({ kind: 'dishes' }, part, context));
  if (isOneName && fillsDish) return parts.length;
  const last = before[before.length - 1];
  return last.amount || !isPlural(last, context) ? 1 : 0;
};

const joinInNote = (parts, head, context) => {
  const main = parts[parts.length - 1];
  const match = linkAsOne(parts, head, context, { keepsHead: true });
  const needsEveryFood = !head.kind || head.isShell || (!head.isBare && !main.terms[0].isGlued);
  // The cod of "cod fish stew" is that stew's fish.
  const isSpecified = ({ kind, facts }) =>
    kind !== 'word' ||
    !facts.isFood ||
    (head.kind &&
      match.named.some(
        (term) => term !== head.term && term.facts.group === facts.group && ANIMAL_GROUPS.includes(facts.group),
      ));
  return match && (!needsEveryFood || match.leftOver.every(isSpecified)) ? joinItems(parts, match) : null;
};

/** Without an article or a weight to open it, a row of foods may still be a list: "I had steak egg mushroom." */
const joinInSentence = (parts, head, context) => {
  const whole = joinUnderHead(parts, head, context);
  const { amount } = parts[0];
  const isOpened = amount && (amount.measure || amount.unit || !(amount.count > 1));
  return isOpened || !whole.match || explainsEveryFood(whole.match) ? whole : null;
};

/**
 * Two foods that stand alone between separators are one, as in "rice, sweet potato pakora", if the first is a singular
 * flavour or filling and the second is made of such things.
 */
const joinLonePair = (previous, item, next, head, context) => {
  const [part, food] = [previous, item].map(context.foodOf);
  if ((next && follows(next)) || !part || !food || !mayDescribe(previous, context)) return null;
  if (isSeasoning(part) && food.group !== 'sauces') return joinItems([previous, item], asGuess(item.match));
  const isMade = food.group === 'dishes' || (head.kind === 'flavoured' && !head.isBare);
  const fits = mayContain(head, previous, context) || (food.group === 'dishes' && part.group === 'starches');
  const match = isMade && fits ? linkAsOne([previous, item], head, context, { keepsHead: true }) : null;
  return (
    match &&
    joinItems(
      [previous, item],
      item.match.named.every((term) => match.named.includes(term)) ? match : asGuess(item.match),
    )
  );
};

/** "Pork and lentil stew" and "carrot lentil stew" are one stew, though the catalogue knows lentil stew. */
const joinFirstFilling = (before, item, next, context) => {
  const previous = before[before.length - 1];
  if (item.amount || !previous.match || !item.match) return null;
  const isLonePair = follows(item) && !(next && follows(next)) && (before.length === 1 || previous.joiner !== null);
  const groups = [context.foodOf(previous).group, wordsOf(item).find(({ facts }) => facts.isFood)?.facts.group];
  if (item.joiner !== 'and' && !(isLonePair && groups.every((group) => PLANT_GROUPS.includes(group)))) return null;
  const head = headOf(item, context);
  const [first] = wordsOf(item);
  const opensWithFilling = first !== head.term && first?.facts.isFood && !head.isBare && !head.isShell;
  const isCounted = previous.amount && !isBareArticle(previous.amount);
  const isBareFilling =
    wordsOf(previous).length === 1 && mayDescribe(previous, context) && isFilling(previous, context);
  if (head.kind !== 'dishes' || !opensWithFilling || !isBareFilling || isCounted) return null;
  const standsApart = ['with', 'on', 'madeOf'].includes(previous.joiner) || context.foodOf(previous).group === 'eggs';
  if (standsApart) return null;
  const match = linkAsOne([previous, item], head, context, { keepsHead: true });
  return match && joinItems([previous, item], match);
};

/** The item joined with those before it that belong to it, and how many those are; or null. */
const joinBack = (before, item, next, context) => {
  const previous = before[before.length - 1];
  if (!previous || previous.terms.length >= MOST_TERMS) return null;
  const pair = joinPair(previous, item, context) ?? joinFirstFilling(before, item, next, context);
  if (pair) return { whole: pair, count: 1 };
  if (!follows(item)) return null;

  const head = headOf(item, context);
  const inSentence = context.isSentence ? countInSentence(before, item, context) : 0;
  const count = inSentence || countInNote(before, item, next, head, context);
  const parts = [...before.slice(before.length - count), item];
  const whole =
    count > 0 && ((inSentence > 0 && joinInSentence(parts, head, context)) || joinInNote(parts, head, context));
  if (whole) return { whole, count };
  const opensClause = before.length === 1 || previous.joiner !== null;
  const between = opensClause && joinLonePair(previous, item, next, head, context);
  return between && { whole: between, count: 1 };
};

export const joinModifiers = (items, context) =>
  joinBackwards(items, (before, item, next) => joinBack(before, item, next, context));
