// From a food's span and its amount to a portion: {quantity, unit, grams}.
import { BANDS } from '../../foods/match/scores.js';
import { isOfSort } from '../../foods/facts.js';
import {
  MAX_ITEM_GRAMS,
  defaultPortion,
  gramsPerUnit,
  isLiquid,
  listedGrams,
  listsUnit,
  measuredAmount,
  plausibleRange,
  sizeFactor,
} from '../../foods/portions.js';
import { words } from '../../foods/text.js';
import { COUNTED_UNITS } from '../../foods/units.js';
import { isPlural } from './plurals.js';

const LARGEST_EATEN_IN_PAIRS = 60;
const DRINK_UNITS = ['glass', 'cup', 'mug', 'can', 'serving', 'bottle'];
const BULK_UNITS = ['serving', 'handful', 'bowl', 'plate', 'cup', 'tbsp', 'tsp', 'packet', 'topping', 'spread'];
/** A piece that is less than this share of the usual portion is a crumb of it: one chip, one leaf. */
const CRUMB_SHARE = 0.22;
/** Nobody says "an eighth" of a slice. */
const LARGEST_SHARE_OF_WHOLE = 0.3;
const EATEN_ONE_BY_ONE = ['sweets', 'snacks'];
const OTHER_NUMBER = [BANDS.plural, BANDS.foreignPlural];
const MOST_PORTIONS_COUNTED = 4;
const COUNTED_IN_PORTIONS = ['snacks', 'starches'];
/** USDA's bags of crisps. The usual bag is the small one, so sizes cannot be taken as shares of it. */
const SNACK_BAG_GRAMS = { mini: 18, small: 28, medium: 57, large: 85 };
const FEWEST_GRAMS_TYPED_BARE = 15;
const MOST_SERVINGS_IN_POT = 12;
const MOST_UNWEIGHED = 1e6;

const round = (value, digits) => Number(value.toFixed(digits));

/** 'low', 'plausible' or 'high'. */
export const plausibilityOf = (food, grams) => {
  if (!food || grams === null) return 'plausible';
  const [least, most] = plausibleRange(food);
  return grams < least ? 'low' : grams > most ? 'high' : 'plausible';
};

/** A recipe's amounts are for the whole pot. */
export const isTooMuchForPot = (food, grams) => plausibilityOf(food, grams / MOST_SERVINGS_IN_POT) === 'high';

/** No portion passes what the editor takes. */
export const portionOf = (food, quantity, unit, gramsEach = gramsPerUnit(food, unit)) => {
  const capped = Math.min(quantity, gramsEach > 0 ? MAX_ITEM_GRAMS / gramsEach : MOST_UNWEIGHED);
  return { quantity: round(capped, 3), unit, grams: gramsEach === null ? null : round(capped * gramsEach, 1) };
};

/** The row of a food that a dish brings with it, untyped. */
export const impliedRow = (food, grams) => ({
  food,
  ...measuredAmount(food, Math.round(grams)),
  amountAssumed: true,
  covers: [],
});

/** A local name counts its own portions: "2 tartines beurrées" are no two baguettes. Null where the food's decide. */
const unitOfLocalName = ({ food, core, from, to }, count, { tokens }) => {
  const { unitsOfName: units = [] } = food;
  const hasWhole = listsUnit(food, 'whole');
  if (units.length === 0 || units.includes('whole')) return null;
  if (units.includes('piece')) return hasWhole ? 'piece' : null;
  // "A Sicilian pizza" is still a pizza.
  const namesWhole = tokens.slice(from, to).some(({ text }) => text === words(food.nameEn).at(-1));
  if (!BULK_UNITS.includes(units[0])) return hasWhole && namesWhole ? null : units[0];
  const counted = units.find((unit) => COUNTED_UNITS.includes(unit));
  if (counted) return hasWhole && namesWhole ? null : count > 1 ? counted : units[0];
  if (hasWhole) return count < 1 ? null : units[0];
  // "A Haribo" may be one sweet, and "a fishless finger" is one of the fingers.
  const isOneOfThem = EATEN_ONE_BY_ONE.includes(food.group) || OTHER_NUMBER.includes(core?.match.band);
  return count > 1 || isOneOfThem ? null : units[0];
};

/** What is counted in "3 eggs", "half a pizza" or "2 coffees". One and a half of a food count the same thing. */
const countedUnit = (span, count, context) => {
  const { food } = span;
  const { catalogue } = context.foods;
  const usual = defaultPortion(food);
  if (!usual || isLiquid(food) || food.recipe) return usual?.unit ?? 'piece';
  const local = unitOfLocalName(span, count, context);
  if (local) return local;
  if (listsUnit(food, 'whole') && usual.unit !== 'piece') {
    if (!isOfSort(food, 'portioned', catalogue) || (count < LARGEST_SHARE_OF_WHOLE && food.group !== 'bread'))
      return 'whole';
  }
  const candidates = BULK_UNITS.includes(usual.unit) ? COUNTED_UNITS : ['piece'];
  const unit = candidates.find((counted) => listsUnit(food, counted)) ?? usual.unit;
  if (listedGrams(food, unit) >= CRUMB_SHARE * usual.grams) return unit;
  if (isOfSort(food, 'counted', catalogue)) return count > 1 || !isPlural(span, context) ? unit : usual.unit;
  // "2 fries" are two portions, and "20 fries" twenty chips.
  return count > (COUNTED_IN_PORTIONS.includes(food.group) ? MOST_PORTIONS_COUNTED : 1) ? unit : usual.unit;
};

const weighMeasure = (span, { count, isArticle, unit, measure, isEach }, context) => {
  const { food } = span;
  const measureUnit = measure.unit === 'oz' && isLiquid(food) ? 'floz' : measure.unit;
  const one = portionOf(food, measure.quantity, measureUnit);
  if (count === null || isArticle || count === 1) return one;
  if (isEach && !unit && count < 1) return portionOf(food, measure.quantity * count, measureUnit);
  const counted = unit ?? countedUnit(span, count, context);
  if (one.grams === null) return portionOf(food, count, counted);
  // "2 cans (330 ml)" weighs each, and "2 eggs (100 g)" both: whichever is nearer to the usual weight of one.
  const distance = (grams) => Math.abs(Math.log(grams / gramsPerUnit(food, counted)));
  const weighsEach = isEach || distance(one.grams) < distance(one.grams / count);
  const each = weighsEach || count === 0 ? one.grams : one.grams / count;
  // "36 g x 4" counts nothing that the food comes in.
  if (!unit && distance(each) > Math.log(2))
    return portionOf(food, measure.quantity * (weighsEach ? count : 1), measureUnit);
  return portionOf(food, count, counted, each);
};

/** A food's sizes are those of its piece, or else of its usual portion; a drink's are of any glass or cup. */
const isSizedUnit = (food, unit) =>
  isLiquid(food)
    ? DRINK_UNITS.includes(unit)
    : unit === 'piece' || unit === defaultPortion(food)?.unit || (unit === 'packet' && food?.group === 'snacks');

const weighSized = (food, count, unit, size, isUnitStated) => {
  // A large piece of pizza is no large pizza.
  const isPartOfWhole =
    listsUnit(food, 'whole') &&
    (unit === 'piece' || unit === 'slice') &&
    listedGrams(food, size) > 2 * gramsPerUnit(food, unit);
  const isSized = isUnitStated
    ? isSizedUnit(food, unit) && unit !== 'bottle' && !isPartOfWhole
    : unit !== 'whole' || listsUnit(food, size);
  if (isSized && listsUnit(food, size)) return portionOf(food, count, size);
  if (unit === 'packet' && food?.sort === 'crisps') return portionOf(food, count, unit, SNACK_BAG_GRAMS[size]);
  if (isSized && !isUnitStated && size !== 'medium') return portionOf(food, count, size);
  const each = gramsPerUnit(food, unit);
  return portionOf(food, count, unit, each && each * sizeFactor(size));
};

/** The unit that stands among the food's own words: "2 lime wedges", "a whole pizza". */
export const unitInWords = ({ food, modifiers = [], from, to }, { tokens }) => {
  const units = modifiers
    .map(({ modifier }) => tokens[modifier.from].is)
    .map((is) => (is.whole ? 'whole' : is.unit?.unit));
  // A peanut butter cup is no cupful, but "une grappe de raisin" is a bunch.
  const last = tokens[to - 1].is.unit?.unit;
  const listed = units.concat(COUNTED_UNITS.includes(last) ? last : []).find((unit) => unit && listsUnit(food, unit));
  const first = to > from + 1 ? tokens[from].is.unit?.unit : null;
  return (
    listed ??
    (first &&
    (tokens[from + 1].is.of ||
      (COUNTED_UNITS.includes(first) &&
        listsUnit(food, first) &&
        !food.nameEn.toLowerCase().startsWith(tokens[from].text)))
      ? first
      : null)
  );
};

/** A "3 egg omelette" counts what the dish is made of. */
const countedBase = (span, count, context) => {
  const base = span.food?.base && context.foods.byId(span.food.base.foodId);
  const first = context.tokens[span.from].text;
  const namesBase =
    base &&
    span.to > span.from + 1 &&
    context.foods.search(first, { lang: context.lang, limit: 1 })[0]?.food.id === base.id;
  return namesBase && count > 1 && !isPlural(span, context) && listsUnit(base, 'piece')
    ? portionOf(span.food, count * listedGrams(base, 'piece'), 'g')
    : null;
};

/** A bare number is a count or a weight, whichever is plausible: "coke 330". But "20 eggs" are no grams. */
const weighBare = (span, count, context) => {
  const { food, like } = span;
  // "2 eggs" are still two eggs when the person has linked the word to an omelette.
  if (like?.sort !== food?.sort && food?.sort && like?.group === food.group && listsUnit(like, 'piece'))
    return portionOf(food, count, 'piece', listedGrams(like, 'piece'));
  const counted = countedBase(span, count, context) ?? portionOf(food, count, countedUnit(span, count, context));
  const countsPieces =
    context.tokens[span.from - 1]?.value === count && listsUnit(food, 'piece') && isPlural(span, context);
  if (plausibilityOf(food, counted.grams) !== 'high' || count < FEWEST_GRAMS_TYPED_BARE || countsPieces) return counted;
  const weighed = portionOf(food, count, isLiquid(food) ? 'ml' : 'g');
  return plausibilityOf(food, weighed.grams) === 'low' ? counted : weighed;
};

export const weigh = (span, amount, context) => {
  if (amount.measure) return weighMeasure(span, amount, context);
  const count = amount.count ?? 1;
  const stated = amount.unit === 'whole' && !listsUnit(span.food, 'whole') ? null : amount.unit;
  const unit = stated ?? unitInWords(span, context);
  if (amount.size)
    return weighSized(span.food, count, unit ?? countedUnit(span, count, context), amount.size, unit !== null);
  return unit ? portionOf(span.food, count, unit) : weighBare(span, count, context);
};

export const sizeInWords = ({ modifiers }, { tokens }) => {
  const sized = modifiers?.find(({ modifier }) => modifier.kind === 'size' && !tokens[modifier.from - 1]?.is.of);
  return sized && tokens[sized.modifier.from].is.size;
};

/** The portion of a food with no stated amount: its default in the size said, or two of a drink or a small thing in the plural. */
export const assume = (span, context) => {
  const usual = defaultPortion(span.food);
  if (!usual) return { quantity: null, unit: null, grams: null };
  // A helping of tacos is several, but "chicken taco" is one.
  if (
    span.food.sort === 'wrap' &&
    usual.unit === 'serving' &&
    !span.core?.match.entry.regions &&
    listsUnit(span.food, 'piece') &&
    !isPlural(span, context) &&
    !sizeInWords(span, context)
  )
    return portionOf(span.food, 1, 'piece');
  const comesInPairs =
    (usual.unit === 'piece' && usual.grams <= LARGEST_EATEN_IN_PAIRS) ||
    (isLiquid(span.food) && span.core?.match.band === BANDS.plural && !span.core.match.entry.regions);
  const isSeveral = comesInPairs && isPlural(span, context);
  const count = isSeveral ? 2 : 1;
  const size = sizeInWords(span, context);
  // In "small potatoes" and "riz aux petits légumes" it is not the portion that is small.
  return size && !isPlural(span, context)
    ? weighSized(span.food, count, usual.unit, size, false)
    : portionOf(span.food, count, usual.unit);
};
