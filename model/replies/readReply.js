// Decides whether a reply can be believed at all. The app asks this of the server, and the server of its model.
import { defaultPortion, gramsPerUnit } from '../foods/portions.js';
import { isMeasure } from '../foods/units.js';
import { tidy } from '../nutrition/totals.js';
import { linkLabel } from '../parsing/linking.js';
import { readUnit } from '../parsing/text/readUnit.js';
import { MealReply } from './contract.js';
import { pairItems } from './pairing.js';

const SAME_WEIGHT_RATIO = 1.1;
/** How far a reply's weight for a portion may be from the catalogue's before the catalogue's is used. */
const BELIEVABLE_WEIGHT_RATIO = 1.5;
/** Two units whose weights are this close count the same things. */
const SIMILAR_UNIT_RATIO = 2;
/** Where the text gives no amount, a guess outside these numbers of usual portions is absurd. */
const FEWEST_GUESSED_PORTIONS = 0.25;
const MOST_GUESSED_PORTIONS = 6;
const UNKNOWN_PORTION_GRAMS = 250;

const isWithin = (ratio, one, other) => one > 0 && other > 0 && one <= other * ratio && other <= one * ratio;

export const sameCount = (one, other) => isWithin(1.02, one.quantity, other.quantity);

export const sameWeight = (one, other) => isWithin(SAME_WEIGHT_RATIO, one.grams, other?.grams);

export const hasStatedAmount = (phrase) => phrase.quantity != null && !phrase.amountAssumed;

/** A reply item's `{ quantity, unit, grams }` in our units, as an amount of `food`; null when it gives none. */
export const amountFor = (food, { quantity, unit, grams }) => {
  if (quantity == null || unit == null) return grams == null ? null : { quantity: tidy(grams), unit: 'g', grams };
  const each = gramsPerUnit(food, unit);
  const ours = each == null ? null : each * quantity;
  const believed = ours == null || (!isMeasure(unit) && isWithin(BELIEVABLE_WEIGHT_RATIO, ours, grams));
  return { quantity: tidy(quantity), unit, grams: tidy(believed ? grams : ours) };
};

/** "2 toast" may come back as 2 slices, 2 pieces or just 2; "half a kilo" as 0.5 kg or 500 g. */
const keepsAmount = (phrase, item) => {
  if (item.unit === phrase.unit) return sameCount(phrase, item);
  if (isMeasure(phrase.unit) || isMeasure(item.unit)) return sameWeight(phrase, amountFor(phrase.food, item));
  const weights = [phrase.unit, item.unit].map((unit) => gramsPerUnit(phrase.food, unit));
  return sameCount(phrase, item) && (weights.includes(null) || isWithin(SIMILAR_UNIT_RATIO, ...weights));
};

const losesAmount = ({ phrase, items }) => hasStatedAmount(phrase) && !items.some((item) => keepsAmount(phrase, item));

const isAbsurdGuess = (phrase, item) => {
  const food = phrase.food ?? item.food;
  const usual = defaultPortion(food)?.grams ?? UNKNOWN_PORTION_GRAMS;
  const assumed = phrase.grams ?? usual;
  const grams = amountFor(food, item)?.grams ?? assumed;
  const tooMuch = Math.max(grams, item.grams ?? 0) > Math.max(usual, assumed) * MOST_GUESSED_PORTIONS;
  return tooMuch || (food != null && grams < Math.min(usual, assumed) * FEWEST_GUESSED_PORTIONS);
};

const isAbsurd = ({ phrase, items }) => !hasStatedAmount(phrase) && items.some((item) => isAbsurdGuess(phrase, item));

export const linkReplyItem = (item, context) => ({
  ...item,
  ...linkLabel(item.label, context),
  unit: readUnit(item.unit),
});

/**
 * Holds a reply against the `phrases` that our own parser found in the same text. Gives `{ pairs }`, each a phrase
 * with its linked reply items, or `{ refusal }`. `context` is `{ foods, lang, links }`.
 */
export const readReply = (reply, phrases, context) => {
  const checked = MealReply.safeParse(reply);
  if (!checked.success) return { refusal: 'malformed' };
  const items = checked.data.items.map((item) => linkReplyItem(item, context));
  const { pairs, invented } = pairItems(phrases, items);
  if (invented.length > 0) return { refusal: 'invented food' };
  if (pairs.some((pair) => pair.items.length === 0)) return { refusal: 'lost food' };
  if (pairs.some(losesAmount)) return { refusal: 'lost amount' };
  return pairs.some(isAbsurd) ? { refusal: 'absurd amount' } : { pairs };
};
