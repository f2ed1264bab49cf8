// A reading is a path of steps, each of which gives one span a role. This says which roles a span may take after what
// was read so far, and what must be remembered for the next.
import { hasTrait, isOfSort, relationOf, sortFacts } from '../../foods/facts.js';
import { isLiquid, listedGrams } from '../../foods/portions.js';
import { BANDS } from '../../foods/match/scores.js';
import { canMerge, isBareArticle, mergeAmounts } from '../lattice/amounts.js';
import { isContent, isExact } from '../lattice/names.js';
import { isDescribedBy } from '../lattice/spanFeatures.js';

/** A food is eaten by itself, added to the one before, added to the next, said again, or left out. */
export const FOOD_ROLES = ['item', 'added', 'leading', 'repeat', 'denied'];

/** An amount is of the next food, of the one before, of one more like the one before, or of nothing. */
export const AMOUNT_ROLES = ['next', 'previous', 'another', 'lone'];

/**
 * `last` is the latest food as `{ span, role, amount }`, and `host` the latest that is eaten by itself. `joiner` is
 * the strongest thing that has stood since `last`, and `waiting` an amount that has no food yet.
 */
export const START = { last: null, host: null, joiner: 'stop', joinWord: '', article: '', waiting: null };

const WEAK_TO_STRONG = 'none of chatter close comma plus and or nor like from colon open on with madeOf'.split(' ');
const LIST_OPENERS = ['with', 'madeOf', 'open', 'colon', 'like', 'chatter'];
const SEPARATING = ['comma', 'stop', 'and', 'plus', 'with', 'chatter'];
const PARTING = ['plus', 'and', 'with', 'stop'];

export const foodOf = (item) => item.span.like ?? item.span.food;

/** After "with", a comma goes on with the list. Otherwise what follows it stands by itself, as after a full stop. */
const isInList = ({ last }) => Boolean(last?.isListed);

export const standsApart = (state) => state.joiner === 'stop' || (state.joiner === 'comma' && !isInList(state));

const joinerAfter = ({ joiner, last }, next) => {
  if (next === 'stop' || next === 'without') return next;
  if (joiner === 'stop') return WEAK_TO_STRONG.indexOf(next) >= WEAK_TO_STRONG.indexOf('on') ? next : joiner;
  if (next === 'comma' && (joiner === 'close' || !last)) return 'stop';
  if (joiner === 'without') return next === 'of' ? joiner : next;
  return WEAK_TO_STRONG.indexOf(next) >= WEAK_TO_STRONG.indexOf(joiner) ? next : joiner;
};

/** Null where the aside would part an amount from its food, or a food from the one that it is added to. */
export const afterAside = (state, span, { tokens }) => {
  const { listing } = span;
  const next = span.joiner === 'dot' ? (state.waiting ? null : 'stop') : span.joiner;
  const article = listing?.is.definite ? 'definite' : listing?.is.some ? 'some' : state.article;
  // "A little" and "un peu de" count nothing.
  if (listing?.is.some && state.waiting && isBareArticle(state.waiting)) return { ...state, article, waiting: null };
  if (state.waiting)
    return PARTING.includes(next)
      ? null
      : { ...state, article, isAmountApart: state.isAmountApart || (next && next !== 'of') };
  if (state.last?.role === 'leading' && next === 'stop') return null;
  if (!next) return article === state.article ? state : { ...state, article };
  const joiner = joinerAfter(state, next);
  const joinWord = joiner !== next ? state.joinWord : listing ? tokens[span.from].text : '';
  return { ...state, joiner, joinWord, article: listing?.is.some ? article : '' };
};

const mayBeDenied = ({ joiner, last, waiting }) =>
  joiner === 'without' || (last?.role === 'denied' && !waiting && ['nor', 'or', 'and'].includes(joiner));

/** Whether a food could follow, for this one to be added to. */
const leadsOn = ({ to }, { tokens }) =>
  to < tokens.length && !['edge', 'with', 'madeOf'].includes(tokens[to].wordClass);

/** "Coke Zero, a diet cola" is one drink, but "an apple, a pear" two fruits. */
const namesSortOf = (food, { core }, context) =>
  Boolean(core) &&
  core.used.every(
    ({ text }) =>
      sortFacts(food, context.foods.catalogue).words.includes(text) || isDescribedBy(food, { text }, context),
  );

/** A food gets no row only if the one before can have it in it already. */
const mayRepeat = (state, span, context) => {
  const { food } = span;
  const { catalogue } = context.foods;
  const { joiner, waiting } = state;
  const host = foodOf(state.host);
  const relation = relationOf(host, food, catalogue);
  const isOneMore = ['and', 'plus'].includes(joiner) && !isInList(state) && state.article !== 'definite';
  if (isOneMore) return false;
  if (relation === 'same') return true;
  if (relation === 'kin')
    return (
      !SEPARATING.includes(joiner) || namesSortOf(host, span, context) || namesSortOf(food, state.host.span, context)
    );
  // After "and" comes one more food, unless it goes on with a list of contents.
  if (joiner === 'stop' || (!isInList(state) && joiner === 'comma')) return false;
  if (relation === 'ingredient') return true;
  if (waiting && !isBareArticle(waiting)) return false;
  const isMadeWith = joiner === 'madeOf' || state.last.role === 'repeat' || Boolean(state.host.amount?.measure);
  const isInside = isOfSort(host, 'made', catalogue) && (!isLiquid(host) || isLiquid(food) || joiner === 'madeOf');
  return (relation === 'held' && isInside) || (isMadeWith && (isInside || isOfSort(food, 'trimming', catalogue)));
};

/** "Bread + cheese + pear" puts the cheese on the bread, but not the pear. */
const mayBeAdded = (state, food, { foods: { catalogue } }) =>
  state.joiner === 'plus' && !isInList(state)
    ? isOfSort(food, 'trimming', catalogue) || ['spread', 'splash'].some((unit) => listedGrams(food, unit))
    : !standsApart(state);

export const foodRoles = (state, span, context) => {
  const { host, last } = state;
  if (
    span.core?.pointsBack &&
    host?.span.food &&
    last.role !== 'leading' &&
    !state.waiting &&
    ['with', 'on'].includes(state.joiner)
  )
    return ['repeat'];
  const roles = span.isOnlyAdded ? [] : ['item'];
  const isOneName =
    !span.core || (span.core.match.band !== BANDS.reordered && !span.modifiers.some(({ kind }) => kind === 'food'));
  if (mayBeDenied(state) && isOneName && last?.role !== 'leading') {
    if (host && span.core && isExact(span.core) && state.joiner === 'without' && !state.waiting) return ['denied'];
    roles.push('denied');
  }
  if (span.kind === 'unknown' || span.food.recipe) return roles;
  if (leadsOn(span, context) && !span.isOnlyAdded) roles.push('leading');
  if (!host || last.role === 'leading') return roles;
  // What comes with a meal deal is a part of it.
  if (
    host.span.food?.sides?.length > 0 &&
    (['with', 'colon', 'open'].includes(state.joiner) || (isInList(state) && !standsApart(state)))
  )
    return ['added'];
  // The apple of "toast with butter and an apple with cheese" is eaten by itself.
  const hasOwnList = state.waiting && state.joiner === 'and' && context.tokens[span.to]?.wordClass === 'with';
  if (!hasOwnList && mayBeAdded(state, span.food, context)) roles.push('added');
  // A saved recipe lists all that it holds, so a food that is named with it is extra.
  if (host.span.food?.recipe) return roles;
  if (host.span.food && (context.isProse || !standsApart(state)) && mayRepeat(state, span, context))
    roles.push('repeat');
  return roles;
};

/** "A smoothie from milk, apples and honey" lists its contents too, but "a burger in a bun, crisps" does not. */
const opensList = ({ joiner, host }) =>
  LIST_OPENERS.includes(joiner) || (['of', 'from'].includes(joiner) && hasTrait(host?.span.food, 'parts'));

export const afterFood = (state, span, role) => {
  const isListed = role !== 'item' && role !== 'leading' && (isInList(state) || opensList(state));
  const last = { span, role, amount: state.waiting, isListed };
  return { last, host: role === 'item' ? last : state.host, joiner: 'none', joinWord: '', article: '', waiting: null };
};

/** Whose amount it is when it comes after: in "a pizza with ham, weighing 300 g" the pizza's. */
export const ownerOf = ({ last, host, joiner }, amount) => {
  const isAfterthought = amount.nutrients || (amount.measure && joiner === 'chatter');
  const passesOn = last.role === 'repeat' || last.role === 'denied' || (last.role === 'added' && isAfterthought);
  return passesOn && host && canMerge(host.amount, amount) ? host : last;
};

export const amountRoles = (state, { amount, to, endsInFood }, { tokens }) => {
  const { last, host, waiting, joiner } = state;
  if (waiting) return canMerge(waiting, amount) ? ['next'] : [];
  const isLed = last?.role === 'leading';
  const roles = isBareArticle(amount) || isLed || endsInFood ? ['next'] : ['next', 'lone'];
  // In "an omelette of 3 eggs" it is the eggs that are counted.
  const countsNext =
    ['of', 'madeOf', 'from'].includes(joiner) &&
    !amount.measure &&
    !amount.unit &&
    !amount.nutrients &&
    isContent(tokens[to]);
  if (
    last &&
    !isBareArticle(amount) &&
    !countsNext &&
    (joiner === 'open' || canMerge(ownerOf(state, amount).amount, amount))
  )
    roles.push('previous');
  // "Two with cheese and one with ham"
  const isAnother =
    !isLed &&
    host?.span.food &&
    joiner !== 'none' &&
    amount.count !== null &&
    !amount.unit &&
    !amount.size &&
    tokens[to]?.wordClass === 'with';
  return isAnother ? [...roles, 'another'] : roles;
};

export const afterAmount = (state, { amount }, role) => {
  if (role === 'next') return { ...state, waiting: mergeAmounts(state.waiting, amount), isAmountApart: false };
  if (role === 'lone') return START;
  if (role === 'another') return afterFood({ ...state, waiting: amount }, state.host.span, 'item');
  const owner = ownerOf(state, amount);
  const weighed = { ...owner, amount: mergeAmounts(owner.amount, amount), hasAmountAfter: true, key: null };
  const [last, host] = [state.last, state.host].map((item) => (item === owner ? weighed : item));
  return { ...state, last, host, joiner: 'none', joinWord: '' };
};

/** Whether the text may end here. */
export const isSettled = ({ waiting, last }) => !waiting && last?.role !== 'leading';
