// Joins items that together name one food which has no name of its own in the catalogue: "parsnip and leek soup",
// "zumo de kiwi", "a sandwich filled with tuna, on rye bread". The words stay in the label.
import { isBareArticle } from './items.js';
import { LANGUAGES } from './languages/index.js';
import { bestOfNames, isFoodTerm, namesAround, namesWithin } from './matching.js';
import { headKind } from './phrasebook.js';

const MOST_PARTS = 4;
const FLAVOUR_GROUPS = ['fruit', 'vegetables', 'nuts', 'sauces', 'sweets', 'pulses'];
const NO_FILLING_GROUPS = ['drinks', 'dishes', 'snacks', 'bread'];
const PLANT_GROUPS = ['vegetables', 'pulses', 'sauces'];

const hardWords = (item) => item.terms.filter(({ kind }) => kind === 'word');
const isUnweighed = (item) => !item.amount || isBareArticle(item.amount);

/** The word that says what kind of food an item is, if it is a kind that is named after its contents. */
const headOf = (item) => {
  if (!item.match) return null;
  const { lang } = item.match.name;
  const named = item.match.named.filter(({ kind }) => kind === 'word');
  const term = LANGUAGES[lang]?.headFirst ? named[0] : named[named.length - 1];
  const names = term ? [named.map(({ word }) => word).join(' '), ...term.facts.forms] : [];
  const kind = names.map((word) => headKind(word, lang)).find(Boolean);
  return kind ? { term, kind, isBare: named.length === 1 || Boolean(headKind(names[0], lang)) } : null;
};

/** The best food of the head's kind for all of the items' words. */
const relink = (items, main, headTerm, context) => {
  const terms = items.flatMap((item) => item.terms).filter(isFoodTerm);
  const others = items
    .filter((item) => item !== main)
    .flatMap(hardWords)
    .filter(({ facts }) => facts.forms.length > 0);
  const names = [...namesWithin(terms, context), ...others.flatMap((term) => namesAround([headTerm, term], context))];
  const ofKind = names.filter(({ words }) => words.some((word) => headTerm.facts.forms.includes(word)));
  const group = context.foodOf(main).group;
  const alike = ofKind.filter(({ position }) =>
    group === 'dishes' ? context.lexicon.foodAt(position).group === group : true,
  );
  return bestOfNames([main.match.name, ...alike], terms, context, true);
};

const joined = (items, main, match) => ({
  ...main,
  terms: items.flatMap((item) => item.terms),
  match: match ?? main.match,
  amount: items[0].amount ?? items.find((item) => !isUnweighed(item))?.amount ?? null,
  joiner: items[0].joiner,
  denied: items.flatMap((item) => item.denied),
});

const fitsIn = (part, head, { foodOf }) => {
  const group = foodOf(part)?.group;
  if (!group) return true;
  if (headOf(part)?.kind === 'dishes') return false;
  return head.kind === 'dishes' ? !NO_FILLING_GROUPS.includes(group) : FLAVOUR_GROUPS.includes(group) && !headOf(part);
};

const areAlike = (a, b, { foodOf }) => {
  const groups = [foodOf(a)?.group, foodOf(b)?.group];
  return groups[0] === groups[1] || groups.every((group) => PLANT_GROUPS.includes(group));
};

/** A plural is eaten, not a flavour: "eggs soup" is a list. */
const isPlural = (item) =>
  hardWords(item).some(
    ({ word, facts }) => facts.forms.includes(word.replace(/e?s$/, '-').replace('-', '')) && /s$/.test(word),
  );

/** How many of the items before a head describe it, as in "leek and potato soup". */
const countModifiers = (before, main, next, head, context) => {
  const isGlued = main.terms[0].isGlued;
  if (main.joiner !== null || main.amount || !(head.isBare || isGlued || head.kind === 'dishes')) return 0;
  let count = 0;
  for (let after = main; count < Math.min(MOST_PARTS, before.length); count += 1) {
    const part = before[before.length - 1 - count];
    const isTied = after.joiner === null || (after.joiner === 'and' && count === 1 && areAlike(part, after, context));
    if (!isTied || after.amount) break;
    const isSure = after.terms[0].isGlued && count === 0 && context.lang === 'nl';
    if (!isSure && (!fitsIn(part, head, context) || isPlural(part)))
      return after.joiner === null && !isGlued ? 0 : count;
    after = part;
  }
  // In a list with no separators, "banana yoghurt granola", each word is a food of its own.
  return next?.joiner === null && !next.amount && !isGlued ? 0 : count;
};

const joinModifiers = (items, context) => {
  const result = [];
  items.forEach((item, index) => {
    const head = headOf(item);
    const isHeadLast = head && (!LANGUAGES[context.lang].headFirst || item.terms[0].isGlued);
    const count = isHeadLast ? countModifiers(result, item, items[index + 1], head, context) : 0;
    const parts = [...result.splice(result.length - count, count), item];
    result.push(count > 0 ? joined(parts, item, relink(parts, item, head.term, context)) : item);
  });
  return result;
};

const isIngredient = (part, host, { foodOf, foods, lexicon }) => {
  const words = hardWords(part).filter(({ facts }) => facts.isFood);
  if (words.length > 0 && words.every(({ word }) => lexicon.foodsWith(word).has(host.match.name.position))) return true;
  const food = foodOf(part);
  return (foodOf(host).ingredients ?? []).some(
    ({ foodId }) => foodId === food?.id || (food?.group === 'bread' && foods.byId(foodId)?.group === 'bread'),
  );
};

/** The host with the part joined to it, or null if the part is a food of its own. */
const withFilling = (host, part, joiner, context) => {
  if (!host.match || !isUnweighed(part) || context.lexicon.isOwn(host.match.name.position)) return null;
  const head = headOf(host);
  const hostFood = context.foodOf(host);
  const isDish = hostFood.group === 'dishes' || head?.kind === 'dishes';
  const isBread = context.foodOf(part)?.group === 'bread';
  if (joiner === 'on' && isBread) {
    const isSandwich = isDish && (isIngredient(part, host, context) || defaultsToPiece(hostFood));
    return isSandwich ? joined([host, part], host, null) : null;
  }
  const headTerm = head?.term ?? host.match.named.filter(({ kind }) => kind === 'word').pop();
  const match = headTerm && relink([host, part], host, headTerm, context);
  const isExplained = match?.isComplete && !match.leftOver.some((term) => term.kind === 'word' && term.facts.isFood);
  const isSpelledOut = isExplained && hardWords(part).some((term) => match.named.includes(term));

  if (
    joiner === 'of' &&
    head &&
    (head.isBare || isDish) &&
    (head.kind === 'flavoured' || fitsIn(part, head, context)) &&
    hostFood.group !== 'bread'
  ) {
    return joined([host, part], host, match);
  }
  const isContents = joiner === 'madeOf' || (head?.kind === 'dishes' && head.isBare && fitsIn(part, head, context));
  const isWeighedWhole = Boolean(host.amount?.measure) || ['cup'].includes(host.amount?.unit);
  if (isSpelledOut && (isContents || (isWeighedWhole && context.foodOf({ match }).group === 'dishes')))
    return joined([host, part], host, match);
  const isCounted = isIngredient(part, host, context) && (isContents || (isDish && isWeighedWhole));
  return isCounted || (joiner === 'madeOf' && host.amount?.measure)
    ? joined([host, part], host, isExplained ? match : null)
    : null;
};

const defaultsToPiece = (food) => food.portions[0]?.unit === 'piece';

const joinFillings = (items, context) => {
  const result = [];
  let tie = null;
  let count = 0;
  for (const item of items) {
    const continues = tie && (item.joiner === 'and' || item.joiner === 'comma') && !item.amount && count < MOST_PARTS;
    const joiner = continues ? tie : item.joiner;
    const host = result[result.length - 1];
    const mayJoin = host && ['with', 'madeOf', 'of', 'on'].includes(joiner) && host.terms.length < 20;
    const whole = mayJoin ? withFilling(host, item, continues && tie !== 'madeOf' ? 'more' : joiner, context) : null;
    if (whole) result[result.length - 1] = whole;
    else result.push({ ...item, joiner });
    count = whole ? count + 1 : 0;
    tie = whole && joiner !== 'on' ? joiner : null;
  }
  return result;
};

export const joinDishes = (items, context) => joinFillings(joinModifiers(items, context), context);
