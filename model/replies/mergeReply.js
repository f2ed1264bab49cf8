import { ADDITION_UNITS } from '../foods/units.js';
import { relinkItem } from '../meals/itemEdits.js';
import { itemFromPhrase } from '../meals/items.js';
import { keyedPhrases } from '../meals/text/phraseKeys.js';
import { allItems, isParent } from '../meals/tree.js';
import { rememberedFood } from '../parsing/linking.js';
import { builtInReply, serverContext } from './builtIn.js';
import { hasAllWordsOf, isDoubtful, sameLabel } from './pairing.js';
import { amountFor, hasStatedAmount, readReply, sameCount, sameWeight } from './readReply.js';

const PERSONAL_TABLES = ['own', 'saved'];

/** The server knows neither what the person taught the app, nor where they live, nor nutrients that the text states. */
const knowsBetter = (phrase, context) =>
  PERSONAL_TABLES.includes(phrase.food?.source.table) ||
  rememberedFood(phrase.label, context) ||
  phrase.amountUsual ||
  phrase.isLocal ||
  Object.keys(phrase.nutrients).length > 0;

/** The one row of a phrase, if it is still the parser's own work and a reply could improve on it. */
const openRow = (draft, phrase, context) => {
  if (knowsBetter(phrase, context)) return null;
  const rows = allItems(draft.items).filter((item) => item.phraseKey === phrase.key);
  const [row] = rows;
  const isOpen = rows.length === 1 && !row.touched && !isParent(row) && !PERSONAL_TABLES.includes(row.food?.table);
  return isOpen ? row : null;
};

/** Other words replace a doubtful link. A sure one gives way only to a closer kind of the same food. */
const namesBetterFood = (phrase, item) => {
  if (!item.food || sameLabel(phrase, item)) return false;
  if (isDoubtful(phrase)) return !phrase.food || !item.unsure;
  return !item.unsure && item.food.group === phrase.food.group && hasAllWordsOf(item.label, phrase.label);
};

/** The link is the server's guess and not the person's choice, so it is never remembered. */
const linkedByReply = (row, food, linkUnsure) => ({
  ...relinkItem(row, food),
  linkChosen: false,
  linkUnsure,
});

const withReplyFood = (row, phrase, item) =>
  namesBetterFood(phrase, item) && item.food.id !== row.foodId ? linkedByReply(row, item.food, true) : row;

/** Not for a stated amount, a regional portion, a splash or spread that the text implies, or an amount of some other food. */
const takesAmount = (row, phrase, item) =>
  row.food != null &&
  !hasStatedAmount(phrase) &&
  !phrase.food?.hasRegionalPortions &&
  !ADDITION_UNITS.includes(phrase.unit) &&
  (item.food?.id === row.foodId || sameLabel(phrase, item));

/** The reply's amount is a guess too, so it stays marked as one. */
const withReplyAmount = (row, phrase, item) => {
  const amount = takesAmount(row, phrase, item) && amountFor(row.food, item);
  if (!amount) return row;
  const agrees = (row.unit === item.unit && sameCount(row, item)) || sameWeight(row, amount);
  return agrees ? row : { ...row, ...amount, amountAssumed: true };
};

const partsOf = (row, phrase, items, context) => {
  if (!isDoubtful(phrase) || hasStatedAmount(phrase) || !items.every((item) => item.food)) return [row];
  return items.map((item) => {
    const blank = itemFromPhrase({ label: item.label, unit: null, amountAssumed: true }, context);
    const part = linkedByReply({ ...blank, phraseKey: phrase.key, section: row.section }, item.food, item.unsure);
    return withReplyAmount(part, phrase, item);
  });
};

const rowsFor = (row, { phrase, items }, context) =>
  items.length > 1
    ? partsOf(row, phrase, items, context)
    : [withReplyAmount(withReplyFood(row, phrase, items[0]), phrase, items[0])];

/**
 * The draft with what a server's `reply` adds to it, or the very same draft when the reply is refused or agrees.
 * `phrases` is the device's parse of `draft.parsedText`, and `context` is `{ foods, lang, links, newId }`.
 */
export const mergeReply = (draft, phrases, reply, context) => {
  const { pairs = [] } = readReply(reply, keyedPhrases(phrases), context);
  if (pairs.length === 0) return draft;
  // Where the server only ran our own parser, it knew less than the device did.
  const echoes = builtInReply(draft.parsedText, serverContext(context.foods)).items;
  const isEcho = (item) => echoes.some((echo) => Object.keys(echo).every((key) => echo[key] === item[key]));
  const changes = new Map();
  for (const pair of pairs) {
    const row = pair.items.every(isEcho) ? null : openRow(draft, pair.phrase, context);
    if (row) changes.set(row, rowsFor(row, pair, context));
  }
  const items = draft.items.flatMap((row) => changes.get(row) ?? [row]);
  return items.every((row, index) => row === draft.items[index]) ? draft : { ...draft, items };
};
