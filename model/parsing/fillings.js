// What follows "of", "with" or "on" is a food of its own, unless it says what the food before it is made of:
// "zumo de kiwi", "a sandwich filled with tuna, on rye bread". Counting it again would double the dish.
import { defaultPortion, listedGrams } from '../foods/portions.js';
import { words } from '../foods/text.js';
import {
  explainsEveryFood,
  headOf,
  isSalad,
  isUnweighed,
  joinItems,
  linkAsOne,
  mayContain,
  wordsOf,
} from './compounds.js';
import { ingredientWords } from './wordFacts.js';

const MOST_PARTS = 5;
const MADE_GROUPS = ['dishes', 'sweets', 'snacks'];
const SIDE_GROUPS = ['bread', 'starches', 'drinks', 'snacks'];
const TIES = ['with', 'madeOf', 'of', 'on', 'like'];

/** "100 g of sausage on a bun" is the weight of the whole only if it is near that of a whole one. */
const LEAST_SHARE_OF_WHOLE = 0.7;

/** Tea "made with" milk is still tea and milk. */
const WATERY_KCAL = 10;

const isDish = (food) => food?.group === 'dishes';
const isHandHeld = (food) => isDish(food) && defaultPortion(food)?.unit === 'piece';
const isEatenByPiece = (food) => isDish(food) && ['piece', 'slice'].includes(defaultPortion(food)?.unit);
const hasTie = ({ terms }) => terms.some(({ kind }) => kind === 'joiner');

/** Peas go in a pasta dish, but beside a burger. */
const isPartOfDish = (part, dish, context) =>
  Boolean(part.match) &&
  !part.article.some &&
  !isSalad(part, context) &&
  mayContain({ isSavoury: true }, part, context) &&
  (!isHandHeld(dish) || listedGrams(context.foodOf(part), 'topping') !== null);

const gramsOf = ({ amount }) => (amount?.measure?.unit === 'g' ? amount.measure.quantity : 0);

/** "Caesar salad with chicken", where the salad that was found is the Chicken Caesar salad. */
const isNamedIn = (food, part) => {
  const nameWords = words(food.nameEn);
  return (
    wordsOf(part).length > 0 && wordsOf(part).every(({ facts }) => facts.forms.some((form) => nameWords.includes(form)))
  );
};

/** Whether the food's names, description or ingredients already hold the part. */
const holds = (match, part, { lexicon, foods, foodOf }) => {
  const food = foodOf({ match });
  if (part.joiner === 'on' && foodOf(part)?.group === 'bread' && isHandHeld(food)) return true;
  const inside = ingredientWords(food, foods);
  const isInside = ({ word, facts }) =>
    lexicon.foodsWith(word).has(match.name.position) || facts.forms.some((form) => inside.has(form));
  if (wordsOf(part).pop()?.is.part) return true;
  const foodWords = wordsOf(part).filter(({ facts }) => facts.isFood);
  return foodWords.length > 0 && isInside(foodWords[foodWords.length - 1]);
};

/** "Zumo de kiwi" and "soupe aux orties" are one food even where the catalogue has only the plain sort. */
const matchForSort = (host, parts, head, context) => {
  const isNamedAfter =
    parts.every((part) => mayContain(head, part, context)) || (head.kind === 'flavoured' && parts.length === 1);
  if (!head.kind || !head.isBare || !isNamedAfter || context.foodOf(host).group === 'bread') return null;
  return linkAsOne([host, ...parts], head, context, { keepsHead: true });
};

const matchForContents = (host, parts, head, context) => {
  const { foodOf, isSentence } = context;
  const tie = parts[0].joiner;
  const isSide = (part) => part.joiner !== 'on' && SIDE_GROUPS.includes(foodOf(part)?.group);
  const isFillable = head.kind === 'dishes' && head.isBare && !parts.some(isSide);
  const isInSauce = foodOf(parts[0])?.group === 'sauces' && foodOf(host).group === 'starches' && !parts[0].article.some;
  const isDescribedWhole = isSentence && host.amount && (isInSauce || MADE_GROUPS.includes(foodOf(host).group));
  if (parts.length === 1 && wordsOf(parts[0]).pop()?.is.part && !isDescribedWhole) return host.match;
  const isInItsName = (isDish(foodOf(host)) || tie === 'on') && parts.every((part) => isNamedIn(foodOf(host), part));
  if (isInItsName) return host.match;
  const isOnItsBread = parts.length === 1 && tie === 'on' && foodOf(parts[0])?.group === 'bread';
  if (tie !== 'madeOf' && !isFillable && !isDescribedWhole && !(isOnItsBread && isDish(foodOf(host)))) return null;

  const relinked = linkAsOne([host, ...parts], head, context, { keepsHead: true });
  const isSameSort =
    relinked && (foodOf({ match: relinked }).group === foodOf(host).group || isDish(foodOf({ match: relinked })));
  const keepsName =
    relinked && wordsOf(host).every((term) => !host.match.named.includes(term) || relinked.named.includes(term));
  const matches = isSameSort && keepsName ? [relinked, host.match] : [host.match];
  const holding = matches.find((match) => parts.every((part) => holds(match, part, context)));
  // A weight takes in the filling, also where the catalogue's dish has another.
  const isMeasured = host.amount?.measure || (isSentence && host.amount && foodOf(host).kcal100 > WATERY_KCAL);
  const isWeighedWhole = tie === 'madeOf' && isMeasured && parts.every((part) => part.joiner !== 'with');
  // So does that of a pizza or burrito for its toppings, and that of a dish for the rest of the list in its name.
  const isTopped =
    isEatenByPiece(foodOf(host)) || (isDish(foodOf({ match: matches[0] })) && (!isDish(foodOf(host)) || hasTie(host)));
  const isWeighedWithParts =
    isSentence &&
    (host.amount?.measure || host.amount?.unit) &&
    isTopped &&
    parts.every((part) => isPartOfDish(part, foodOf(host), context));
  return holding ?? (isWeighedWhole || isWeighedWithParts ? matches[0] : null);
};

const matchForSandwich = (host, parts, context) => {
  const all = [host, ...parts];
  const bread =
    all.find((item) => context.foodOf(item)?.group === 'bread') ?? parts.find(({ joiner }) => joiner === 'on');
  if (!context.isSentence || !bread || gramsOf(host) === 0) return null;
  const match = linkAsOne(all, headOf(bread, context), context, { keepsHead: false });
  const food = context.foodOf({ match });
  const isWhole = isHandHeld(food) && gramsOf(host) >= LEAST_SHARE_OF_WHOLE * defaultPortion(food).grams;
  return isWhole && explainsEveryFood(match) ? match : null;
};

const matchForWhole = (host, parts, context) => {
  const head = headOf(host, context);
  // The list in "250 g of pasta with cream sauce, ham and peas" began inside the dish's name.
  const goesOn =
    context.isSentence && host.terms.some(({ is }) => is.with) && ['comma', 'and'].includes(parts[0].joiner);
  const tie = goesOn ? 'with' : parts[0].joiner;
  // "Vegetables like peas and leek" are one helping.
  if (tie === 'like')
    return parts.every((part) => context.foodOf(part)?.group === context.foodOf(host).group) ? host.match : null;
  return (
    (tie === 'of' ? matchForSort(host, parts, head, context) : null) ??
    (TIES.includes(tie) ? matchForContents(host, parts, head, context) : null) ??
    matchForSandwich(host, parts, context)
  );
};

/** The items after a host that have no amount of their own and stand in the same sentence. */
const followers = (items, start) => {
  const parts = [];
  for (const item of items.slice(start, start + MOST_PARTS)) {
    const isTied = TIES.includes(item.joiner);
    const isDescribed = isUnweighed(item) || (item.amount.isArticle && !item.amount.unit && !item.amount.measure);
    if (!(isTied ? isDescribed : ['and', 'comma', 'nor'].includes(item.joiner) && !item.amount)) break;
    parts.push(item);
  }
  return parts;
};

export const joinFillings = (items, context) => {
  const result = [];
  for (let index = 0; index < items.length;) {
    const host = items[index];
    const mayHaveParts = host.match && !context.lexicon.isOwn(host.match.name.position);
    const parts = mayHaveParts ? followers(items, index + 1) : [];
    let match = null;
    while (parts.length > 0 && !(match = matchForWhole(host, parts, context))) parts.pop();
    result.push(match ? joinItems([host, ...parts], match) : host);
    index += 1 + parts.length;
    // What is left of "filled with ham and cheese" is still a filling.
    if (match && ['and', 'comma'].includes(items[index]?.joiner) && parts[0].joiner !== 'of' && !items[index].amount)
      items[index].joiner = 'with';
  }
  return result;
};
