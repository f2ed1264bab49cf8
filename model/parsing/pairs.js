// Two neighbouring items that are one food said in two parts. Each rule gives the joined item, or null.
import { follows, headOf, isPlural, isUnweighed, joinItems, joinUnderHead, linkAsOne, wordsOf } from './compounds.js';
import { mergeAmounts } from './items.js';
import { LANGUAGES } from './languages/index.js';

const CUT_GROUPS = ['fruit', 'vegetables'];
const SHAPE_GROUPS = ['eggs', 'meat', 'fish'];

const isOnlyUnit = (item) => item.terms.every(({ is }) => is.namedUnit);

/** "Prosciutto ham", "Doritos tortilla chips": the second only says what sort of food the first is. */
const sortAfterName = (first, second, context) => {
  if (!first.match || !second.match || !follows(second)) return null;
  const [food, sort] = [first, second].map(context.foodOf);
  if (food === sort)
    return first.terms[0].word === second.terms[0].word ? null : joinItems([first, second], first.match);
  if (food.group !== sort.group && !(food.group === 'dishes' && sort.group === 'starches')) return null;

  const { position } = first.match.name;
  const { forms } = headOf(second, context).term.facts;
  const isOfSort = ({ words, lang }) =>
    forms.includes(lang === 'hidden' || LANGUAGES[lang].headFirst ? words[0] : words[words.length - 1]) &&
    !words.some(context.lexicon.isLinkingWord);
  const isKnown = ({ word }) => context.lexicon.foodsWith(word).has(position);
  const isSame = wordsOf(second).every(isKnown) && context.lexicon.entriesOf(position).some(isOfSort);
  return isSame ? joinItems([first, second], first.match) : null;
};

/** "Juice orange", "bread rye": one of the two words already links to the food that both name. */
const nameAfterSort = (first, second, context) => {
  if (!first.match || !second.match || !follows(second) || wordsOf(first).length !== 1) return null;
  if (!headOf(first, context).kind) return null;
  const [name] = context.lexicon.named(
    [second, first].flatMap(wordsOf).map(({ word }) => word),
    context,
  );
  const linked = [first, second].find(({ match }) => match.name.position === name?.position);
  return linked ? joinItems([first, second], linked.match) : null;
};

/** "A Tropicana carton of orange juice": the brand and the contents are one drink. */
const contentsAfterBrand = (first, second, context) => {
  const isBetween = second.joiner === null && second.amount?.unit && second.amount.count === null;
  if (!first.match || !second.match || !isBetween || !first.amount || first.amount.unit) return null;
  const isKnown = ({ word }) => context.lexicon.foodsWith(word).has(first.match.name.position);
  if (context.foodOf(first) !== context.foodOf(second) && !wordsOf(second).every(isKnown)) return null;
  return { ...joinItems([first, second], first.match), amount: mergeAmounts(first.amount, second.amount) };
};

/** "Peaches in syrup": the liquid is in the tin, and is no drink beside it. */
const liquidOfTin = (first, second, context) => {
  const [fruit, liquid] = [first, second].map(context.foodOf);
  if (second.joiner !== 'on' || second.amount || fruit?.group !== 'fruit' || wordsOf(second).length !== 1) return null;
  if (!/^Syrup$| juice$/.test(liquid?.nameEn ?? '')) return null;
  if (fruit.nameEn.startsWith('Tinned')) return joinItems([first, second], first.match);
  const [name] = context.lexicon.named(['tinned', ...wordsOf(first).map(({ word }) => word)]);
  return name ? joinItems([first, second], { ...first.match, name, isComplete: false }) : null;
};

/** "A burger, the Whopper": the second says which one. */
const nameInApposition = (first, second, context) => {
  const isApposed = context.isSentence && second.joiner === 'comma' && second.article.definite && !second.amount;
  if (!isApposed || !first.amount || wordsOf(first).length !== 1 || !first.match || !second.match) return null;
  const isOfSort = context.lexicon.foodsWith(wordsOf(first)[0].word).has(second.match.name.position);
  return isOfSort ? joinItems([first, second], second.match) : null;
};

/** The "wedges" of "lime wedges" are no potato wedges. */
const cutAfterFood = (first, second, context) =>
  follows(second) &&
  isOnlyUnit(second) &&
  !isPlural(first, context) &&
  CUT_GROUPS.includes(context.foodOf(first)?.group) &&
  !headOf(second, context).kind
    ? joinItems([first, second], first.match)
    : null;

/** A "chocolate egg" and a "huevo de chocolate" are chocolate. Fruit in the plural is eaten beside it. */
const mouldedSweet = (first, second, context) => {
  const { headFirst, moulded } = LANGUAGES[context.lang];
  const [sweet, shape] = headFirst ? [second, first] : [first, second];
  const isTied = headFirst ? ['of', 'on'].includes(second.joiner) && !second.amount : follows(second);
  if (!isTied || !sweet.match || sweet.terms.length > 1 || !moulded.test(sweet.terms[0].word)) return null;
  const group = context.foodOf(shape)?.group;
  const isShape = SHAPE_GROUPS.includes(group) || (group === 'fruit' && !headFirst && !isPlural(shape, context));
  return isShape ? joinItems([first, second], { ...sweet.match, isComplete: false }) : null;
};

/** The "filete" of "filete de pollo a la plancha" is no steak. */
const cutBeforeFood = (first, second) =>
  second.joiner === 'of' && second.match && !second.amount && isOnlyUnit(first)
    ? joinItems([first, second], second.match)
    : null;

/** "A wrap from the bakery", "pan de Mercadona": where a food came from is no second food, but may say which sort. */
const sourceAfterFood = (first, second, context) => {
  const namesFood = wordsOf(second).some(({ facts }) => facts.isFood);
  const isSource =
    second.joiner === 'from'
      ? context.isSentence || !namesFood
      : second.joiner === 'of' && !second.match && !second.amount;
  if (!first.match || !isSource || second.amount?.measure) return null;
  const parts = [first, { ...second, amount: null }];
  const match = linkAsOne(parts, headOf(first, context), context, { keepsHead: true });
  const isCloser =
    match?.named.length > first.match.named.length && context.foodOf({ match }).group === context.foodOf(first).group;
  return joinItems(parts, isCloser ? match : first.match);
};

/** "A cereal or granola bar" and "a layer of icing" are named by their last words. */
const foodAfterLeadIn = (first, second, context) => {
  const isAlternative = second.joiner === 'nor' && context.isSentence;
  const isOne = !LANGUAGES[context.lang].headFirst && isUnweighed(second) && (second.joiner === 'of' || isAlternative);
  return isOne ? joinUnderHead([first, second], headOf(second, context), context) : null;
};

const RULES = [
  sortAfterName,
  nameAfterSort,
  contentsAfterBrand,
  liquidOfTin,
  nameInApposition,
  cutAfterFood,
  mouldedSweet,
  cutBeforeFood,
  sourceAfterFood,
  foodAfterLeadIn,
];

export const joinPair = (first, second, context) =>
  RULES.reduce((joined, rule) => joined ?? rule(first, second, context), null);
