// What it takes to make one item of several, when the catalogue has no name for the whole. The words stay in the label.
import { isLiquid } from '../foods/portions.js';
import { words as wordsIn } from '../foods/text.js';
import { isBareArticle, mergeAmounts } from './items.js';
import { LANGUAGES } from './languages/index.js';
import { bestOfNames, namesOfFoods, namesWithin } from './matching.js';
import { nearestDish } from './nearestDish.js';
import { headKind } from './phrasebook.js';
import { isFoodTerm, isWord } from './terms.js';

const FOODS_TRIED = 16;
const FLAVOUR_GROUPS = ['fruit', 'vegetables', 'nuts', 'sauces', 'sweets', 'pulses', 'starches'];
const FILLING_GROUPS = ['meat', 'fish', 'eggs', 'vegetables', 'pulses', 'nuts', 'sauces', 'fats', 'bread'];
const SAVOURY_GROUPS = ['meat', 'fish', 'eggs', 'vegetables'];
const MOST_SAVOURY_SUGAR = 2;
const NO_FILLING_GROUPS = ['drinks', 'dishes', 'snacks'];

export const wordsOf = (item) => item.terms.filter(isWord);
export const isPlural = (item, { lang }) => {
  const { headFirst, pluralEnding } = LANGUAGES[lang];
  const term = headFirst ? wordsOf(item)[0] : wordsOf(item).pop();
  return (
    Boolean(term) && pluralEnding.test(term.text) && term.facts.forms.some((form) => form.length < term.text.length)
  );
};

/** Whether the item stands right after the one before, with nothing between them. */
export const follows = (item) => item.joiner === null && (!item.amount || item.amount.isAfterthought);

export const isUnweighed = (item) => !item.amount || isBareArticle(item.amount) || Boolean(item.amount.isAfterthought);

/**
 * The word that says what sort of food an item is: {term, kind, isBare}. `kind` is 'dishes' or 'flavoured' for sorts
 * that are named after their contents, and `isBare` says that the item does not name its contents yet.
 */
export const headOf = (item, { foodOf, lang: textLang }) => {
  const named = item.match?.named.filter(isWord) ?? [];
  const words = named.length > 0 ? named : wordsOf(item);
  const lang = item.match?.name.lang ?? textLang;
  const term = (LANGUAGES[lang].headFirst ? words[0] : words[words.length - 1]) ?? item.terms[0];
  const wholeKind = headKind(words.map(({ word }) => word).join(' '), lang);
  const isDish = foodOf(item)?.group === 'dishes';
  const listedKind = wholeKind ?? term.facts.forms.map((form) => headKind(form, lang)).find(Boolean);
  const kind = listedKind ?? (isDish && words.length === 1 ? 'dishes' : null);
  // A bare "wrap" links to the tortilla, which cannot stand for its filling.
  const isShell = kind === 'dishes' && foodOf(item)?.group === 'bread';
  return {
    term,
    kind,
    isShell,
    isLiquid: isLiquid(foodOf(item)),
    isSavoury: isDish || isShell,
    isBare: words.length === 1 || wholeKind !== null,
  };
};

/** Cheese and unsweet fruit, such as avocado, go in savoury dishes too. */
const isFilling = ({ group, category, sugar100 }) =>
  FILLING_GROUPS.includes(group) || category === 'cheese' || (group === 'fruit' && sugar100 < MOST_SAVOURY_SUGAR);

/** A salad is served beside a dish, though it is in a group of fillings. */
export const isSalad = (item, { foodOf }) => /salad|slaw/i.test(foodOf(item)?.nameEn ?? '');

/** Whether a food of this sort could be named after the part. */
export const mayContain = (head, part, context) => {
  const group = context.foodOf(part)?.group;
  if (!group) return true;
  const partKind = headOf(part, context).kind;
  if (head.isSavoury) return partKind !== 'dishes' && isFilling(context.foodOf(part));
  if (head.kind === 'dishes') return partKind !== 'dishes' && !NO_FILLING_GROUPS.includes(group);
  return FLAVOUR_GROUPS.includes(group) && (partKind === null || group === 'nuts');
};

/** The foods that share the most, and the rarest, words with the terms. */
const likelyFoods = (terms, required, lexicon) => {
  const allowed = required && lexicon.foodsWith(required.word);
  const shares = new Map();
  for (const { word, facts } of terms) {
    for (const position of facts.forms.length > 0 ? lexicon.foodsWith(word) : []) {
      if (allowed && !allowed.has(position)) continue;
      shares.set(position, (shares.get(position) ?? lexicon.popularity(position) / 40) + facts.rarity);
    }
  }
  return [...shares.keys()].sort((a, b) => shares.get(b) - shares.get(a)).slice(0, FOODS_TRIED);
};

/** An unknown pie of turkey or leek is nearer to any savoury pie than to the usual fruit one. */
const savouryInstead = (sweet, names, terms, head, context) => {
  const { lexicon } = context;
  const isDish = (position) => lexicon.foodAt(position).group === 'dishes';
  const closest = bestOfNames(
    names.filter(({ position }) => isDish(position)),
    terms,
    context,
    head.term,
  );
  const commonest = [...lexicon.foodsWith(head.term.word)].find(isDish);
  if (closest || commonest === undefined) return closest ?? sweet;
  return { ...sweet, name: lexicon.entriesOf(commonest)[0], isComplete: false };
};

/** In a "ham submarine sandwich" the filling says more about the food than the rarer word for its shape. */
const withFilling = (match, names, terms, head, context) => {
  if (!(match?.named.length > 1) || !headKind(match.name.words.join(' '), match.name.lang)) return match;
  const others = terms.filter((term) => term === head.term || !match.named.includes(term));
  const filled = bestOfNames(names, others, context, head.term);
  const namesFilling = filled?.named.some((term) => term !== head.term && isWord(term) && term.facts.isFood);
  return namesFilling ? { ...filled, isComplete: false } : match;
};

/** The best one food for all of the items' words. With `keepsHead`, only foods of the head's sort compete. */
export const linkAsOne = (items, head, context, { keepsHead }) => {
  const { lexicon, foodOf } = context;
  const terms = items.flatMap((item) => item.terms).filter(isFoodTerm);
  const hasHead = ({ words, position }) =>
    words.some((word) => head.term.facts.forms.includes(word)) &&
    !(head.isSavoury && lexicon.foodAt(position).group === 'bread');
  const isAsWet = ({ position }) => !head.isLiquid || isLiquid(lexicon.foodAt(position));
  const names = [
    ...namesWithin(terms, context),
    ...namesOfFoods(likelyFoods(terms, keepsHead && head.term, lexicon), terms, lexicon),
  ].filter(keepsHead ? hasHead : isAsWet);
  const best = bestOfNames(names, terms, context, head.term);
  const match = nearestDish(withFilling(best, names, terms, head, context), head, context);
  const isSweetGuess = head.kind === 'dishes' && foodOf({ match })?.group === 'sweets' && !explainsEveryFood(match);
  const isSavoury = items.some((item) => SAVOURY_GROUPS.includes(foodOf(item)?.group));
  return isSweetGuess && isSavoury ? savouryInstead(match, names, terms, head, context) : match;
};

export const explainsEveryFood = (match) =>
  Boolean(match) && !match.leftOver.some((term) => isWord(term) && term.facts.isFood);

export const joinItems = (items, match) => ({
  ...items[0],
  terms: items.flatMap((item) => item.terms),
  match,
  amount: items
    .slice(1)
    .reduce(
      (all, { amount }) => (amount?.measure || amount?.isAfterthought ? mergeAmounts(all, amount) : all),
      items[0].amount,
    ),
  denied: items.flatMap((item) => item.denied),
});

/** Offers each item those before it. `join` gives null, or the {whole} that takes the place of it and {count} of those. */
export const joinBackwards = (items, join) => {
  const result = [];
  items.forEach((item, index) => {
    const joined = join(result, item, items[index + 1]);
    if (joined) result.splice(-joined.count, joined.count, joined.whole);
    else result.push(item);
  });
  return result;
};

/** The match, moved to the catalogue food of this English name as a guess. */
export const linkTo = (nameEn, match, { lexicon }) => {
  const name = lexicon.named(wordsIn(nameEn)).find(({ position }) => lexicon.foodAt(position).nameEn === nameEn);
  return { ...match, name: name ?? match.name, isComplete: false };
};

export const joinUnderHead = (items, head, context) =>
  joinItems(items, linkAsOne(items, head, context, { keepsHead: false }));
