// Sentences hold words that are no foods and that no list can name in full. This sets the certain ones aside, and
// unlinks the doubtful ones, which stay in sight.
import { isLiquid } from '../foods/portions.js';
import { follows, isUnweighed, wordsOf } from './compounds.js';
import { mergeAmounts } from './items.js';
import { hasNonFoodEnding } from './phrasebook.js';
import { isWord } from './terms.js';

const FEWEST_CHATTER_TERMS = 2;
const FEWEST_GRAMMAR_TERMS = 2;

/** The foods that the words for a class link to, each with a test for that class. */
const CLASSES = new Map([
  ['Soft drink', isLiquid],
  ['Fresh fruit', ({ group }) => group === 'fruit'],
  ['Dessert', ({ group }) => group === 'sweets'],
  ['Sweets', ({ group }) => group === 'sweets'],
  ['Cereal bar', ({ nameEn }) => nameEn.endsWith(' bar')],
  ['Sandwich', ({ nameEn }) => / (sandwich|toastie|sub)\b/.test(nameEn)],
]);

/** Whether the text is written out, as against a note such as "lunch: steak egg mushroom". */
export const isSentence = (terms) => {
  const count = (test) => terms.filter(test).length;
  const endsWithStop = /^[.;]$/.test(terms[terms.length - 1]?.text ?? '');
  const signs = count(({ is }) => is.one || is.of || is.the || is.praise) + (endsWithStop ? FEWEST_GRAMMAR_TERMS : 0);
  return count(({ kind }) => kind === 'chatter') >= FEWEST_CHATTER_TERMS && signs >= FEWEST_GRAMMAR_TERMS;
};

const isGuess = ({ match }) => match && !match.isComplete && !match.named.some(({ facts }) => facts.isFood);

/** "Beautifully presented", "from frozen": only describing words, or words whose ending no food has. */
const namesNothing = (item, { lang }) =>
  !item.match && wordsOf(item).every(({ text, is }) => is.part || hasNonFoodEnding(text, lang));

/** The "hefty" of "a hefty 300 g steak". */
const describesAmount = (item, next) =>
  !item.match && item.amount?.isArticle && isUnweighed(item) && next?.joiner === null && Boolean(next.amount?.measure);

/** "Coffee, and a biscuit with my coffee" holds one coffee. */
const refersBack = (item, earlier, { foodOf }) =>
  item.match &&
  !item.amount &&
  (item.article.definite || ['with', 'on'].includes(item.joiner)) &&
  earlier.some(
    (other) =>
      foodOf(other) === foodOf(item) &&
      (item.article.definite || (other.joiner !== 'with' && other.joiner !== 'on' && other.joiner !== 'and')),
  );

/** "A bean burrito, and salsa for my burrito" holds one burrito, though the bare word links to another. */
const refersBackBySort = (item, earlier, { isSentence }) =>
  isSentence &&
  item.article.definite &&
  !item.amount &&
  wordsOf(item).length === 1 &&
  earlier.some((other) => wordsOf(other).pop()?.word === wordsOf(item)[0].word);

/** "A Fanta, a fizzy orange drink" and "crackers, specifically Ritz" name one food twice. */
const restates = (item, previous, { foodOf, lexicon, isSentence }) => {
  if (!isSentence || !item.match || !previous?.match || !previous.amount) return false;
  if (follows(item) && foodOf(item) === foodOf(previous)) return true;
  const isAside = item.amount ? item.joiner === 'comma' : ['comma', 'break', 'like'].includes(item.joiner);
  if (!isAside || !isUnweighed(item)) return false;
  const isKnown = ({ word }) => lexicon.foodsWith(word).has(previous.match.name.position);
  const isOfSort = foodOf(item).group === foodOf(previous).group && item.match.named.filter(isWord).every(isKnown);
  return isOfSort || foodOf(item) === foodOf(previous);
};

/** "A mojito, just the one drink": a word for a whole class, after a food of that class. */
const namesClassAgain = (item, earlier, { foodOf, isSentence }) => {
  const isOfClass = isSentence && item.match?.named.length === 1 && CLASSES.get(foodOf(item).nameEn);
  const isAside = [null, 'comma', 'break', 'like'].includes(item.joiner) && !(item.amount?.count > 1);
  const isBare = !item.amount?.measure && !item.amount?.unit && wordsOf(item).length === 1;
  return Boolean(isOfClass) && isAside && isBare && earlier.slice(-2).map(foodOf).filter(Boolean).some(isOfClass);
};

/** "A cake that had a rich icing" was weighed with it. */
const isPartOfSweet = (item, previous, { foodOf, isSentence }) =>
  isSentence &&
  isUnweighed(item) &&
  Boolean(wordsOf(item).pop()?.is.part) &&
  Boolean(previous?.amount?.measure) &&
  foodOf(previous)?.group === 'sweets';

/** "Milk, measured at 30 ml": what an aside says of amounts belongs to the food before it. */
const takeOver = (item, aside) => ({
  ...item,
  amount: aside.amount?.measure ? mergeAmounts(item.amount, aside.amount) : item.amount,
  denied: [...item.denied, ...aside.denied],
});

export const setAside = (allItems, context) => {
  const items = allItems.map((item) =>
    context.isSentence && isGuess(item) && isUnweighed(item) ? { ...item, match: null } : item,
  );
  const kept = [];
  for (const [index, item] of items.entries()) {
    const isAside = context.isSentence
      ? namesNothing(item, context) || describesAmount(item, items[index + 1])
      : !item.match && !item.amount && wordsOf(item).length === 0;
    const previous = kept[kept.length - 1];
    const isRepeat =
      refersBack(item, kept, context) ||
      refersBackBySort(item, kept, context) ||
      namesClassAgain(item, kept, context) ||
      restates(item, previous, context) ||
      isPartOfSweet(item, previous, context);
    if (!isAside && !isRepeat) kept.push(item);
    else if (kept.length > 0) kept.push(takeOver(kept.pop(), item));
  }
  return kept.length > 0 ? kept : items;
};
