// Pieces to items: {terms, match, amount, joiner, isNegated}. Each amount goes to the food that it belongs to.
// `joiner` is what stands between an item and the one before: 'and', 'with', 'madeOf', 'on', 'of', 'from', 'like', 'nor', 'comma',
// 'break', or null for nothing at all.
import { joinerOf } from './terms.js';

const MOST_ADDITIONS = 4;

export const mergeAmounts = (first, second) => {
  if (!first || !second) return first ?? second;
  const counted = first.count === null || (first.isArticle && second.count !== null) ? second : first;
  return {
    ...first,
    count: counted.count,
    isArticle: counted.isArticle,
    unit: first.unit ?? second.unit,
    size: first.size ?? second.size,
    measure: first.measure ?? second.measure,
    isEach: first.measure ? first.isEach && counted === first : second.measure && counted === second && second.isEach,
  };
};

export const isBareArticle = (amount) => amount.isArticle && !amount.unit && !amount.size && !amount.measure;

/** Within one clause, amounts all stand before their foods or all after: "rice 150 g chicken 100 g". */
const itemsOfClause = (clause) => {
  const last = clause[clause.length - 1];
  const endsInAmount = last.kind === 'amount' && !isBareArticle(last);
  const amountsFollow =
    clause[0].kind === 'food' && (endsInAmount || clause.filter(({ measure }) => measure).length > 1);
  const items = [];
  let waiting = null;
  let joiner = null;
  let article = {};
  for (const piece of clause) {
    const previous = items[items.length - 1];
    if (piece.kind === 'food') {
      items.push({ terms: piece.terms, match: piece.match, amount: waiting, joiner, article, isNegated: false });
      article = {};
      waiting = null;
      joiner = null;
    } else if (piece.kind === 'link') {
      // "A little" and "un peu de" count nothing.
      if (piece.is.some && waiting && isBareArticle(waiting)) waiting = null;
      else if (piece.is.of && !waiting) joiner = piece.is.some ? 'and' : 'of';
      if (piece.is.the || piece.is.some) article = piece.is;
    } else if (
      previous &&
      !waiting &&
      (piece.isAfterFood || (amountsFollow && !previous.amount && !isBareArticle(piece)))
    ) {
      previous.amount = mergeAmounts(previous.amount, piece);
    } else {
      waiting = mergeAmounts(waiting, piece);
    }
  }
  if (items.length === 0) return { items, waiting };
  if (waiting && !isBareArticle(waiting))
    items[items.length - 1].amount = mergeAmounts(items[items.length - 1].amount, waiting);
  return { items, waiting: null };
};

const separatorOf = (piece) => {
  if (piece.is.nor) return 'nor';
  if (piece.kind === 'joiner') return joinerOf(piece.is);
  return piece.text === ',' ? 'comma' : 'break';
};

/** These tie an item to the one before only if nothing else follows them. */
const LEADS = ['from', 'like'];
const STRENGTH = [null, 'comma', 'break', 'nor', 'and', 'on', 'with', 'madeOf'];
const stronger = (a, b) => (STRENGTH.indexOf(b) > STRENGTH.indexOf(a) ? b : a);
const isInClause = (piece) => piece.kind === 'food' || piece.kind === 'amount' || piece.kind === 'link';

/** An amount with no food in its clause: "rice, 150 g", "a slice of cake weighing 75 g", "200 g: rice". */
const placeLoneAmount = (state, amount) => {
  if (isBareArticle(amount)) return;
  const [host, last] = [
    state.items.slice(-MOST_ADDITIONS).findLast((item) => item.amount),
    state.items[state.items.length - 1],
  ];
  // In "a pizza with ham weighing 300 g" the weight is the pizza's.
  const owner = state.joiner === 'break' && host && !host.amount.measure && last.joiner === 'with' ? host : last;
  const isAnother = ['and', 'with'].includes(state.joiner) && !amount.measure;
  const hasRoom = amount.measure ? !owner?.amount?.measure : !owner?.amount || isBareArticle(owner.amount);
  if (!owner || !hasRoom || isAnother) {
    state.waiting = amount;
    return;
  }
  // An afterthought may weigh more than the last words before it, so it does not make them a food of their own.
  const isAfterthought = state.joiner === 'break' && (!owner.amount || isBareArticle(owner.amount));
  owner.amount = { ...mergeAmounts(owner.amount, amount), isAfterthought };
};

const addClause = (state, clause) => {
  if (clause.length === 0) return;
  const { items, waiting } = itemsOfClause(clause);
  if (items.length === 0) {
    if (waiting) placeLoneAmount(state, waiting);
    return;
  }
  const [first] = items;
  first.joiner = state.joiner ?? first.joiner;
  first.isNegated = state.isNegated;
  first.followsNor = state.followsNor;
  first.amount ??= state.waiting && { ...state.waiting, isDetached: true };
  state.items.push(...items);
  Object.assign(state, { joiner: null, isNegated: false, followsNor: false, waiting: null });
};

/** Also gives `loneAmount`: an amount that no food took, such as the whole of "2 slices". */
export const readItems = (pieces) => {
  const state = { items: [], joiner: null, isNegated: false, followsNor: false, waiting: null };
  let clause = [];
  for (const piece of pieces) {
    if (isInClause(piece)) {
      clause.push(piece);
      continue;
    }
    // The amount of "a no-bake cookie" waits for its food.
    if (piece.kind === 'without' && clause.length === 1 && clause[0].kind === 'amount') state.waiting = clause[0];
    else addClause(state, clause);
    clause = [];
    state.followsNor ||= Boolean(piece.is.nor);
    if (piece.kind === 'without') state.isNegated = true;
    else if (piece.text === '.' || piece.text === ';') Object.assign(state, { joiner: 'break', isNegated: false });
    else {
      const lead = LEADS.find((role) => piece.is[role]);
      state.joiner = lead && [null, 'comma'].includes(state.joiner) ? lead : stronger(state.joiner, separatorOf(piece));
      state.isNegated &&= piece.kind === 'chatter';
    }
  }
  addClause(state, clause);
  return { items: state.items, loneAmount: state.waiting };
};
