import { isOfSort } from '../../../foods/facts.js';
import { MAX_ITEM_GRAMS, defaultPortion, isLiquid, listsUnit } from '../../../foods/portions.js';
import { ADDITION_UNITS, COUNTED_UNITS, isMeasure } from '../../../foods/units.js';
import { isTooMuchForPot, portionOf, weigh } from '../../../parsing/weigh/grams.js';
import { kitchenFacts } from './pantry.js';
import { eatenShare } from './state.js';

/** Food takes up a few spoonfuls of frying fat whole, and about a tenth of the rest of a panful. */
const FRYING = { takenWholeGrams: 60, shareOfRest: 0.1, panfulGrams: 450, assumedSpoons: 2 };
const FEWEST_GRAMS_TYPED_BARE = 50;

/** A cook's "1 cauliflower" is the whole head, where a diary's is a portion. */
const countedUnit = (food, ofName) => {
  const own = [...ofName.map(({ unit }) => unit), ...Object.keys(kitchenFacts(food).portions ?? {})];
  const countable = ['whole', ...COUNTED_UNITS];
  return own.find((unit) => countable.includes(unit)) ?? countable.find((unit) => listsUnit(food, unit)) ?? null;
};

/** With no amount, a seasoning or a garnish is a little, and anything else one portion. */
const assumedPortion = (food, catalogue) => {
  const isLittle = isOfSort(food, 'trimming', catalogue) || !isLiquid(food);
  const addition = isLittle && ADDITION_UNITS.find((unit) => listsUnit(food, unit));
  return portionOf(food, 1, addition || (defaultPortion(food)?.unit ?? 'serving'));
};

const statedPortion = (food, amount, { link, tokens }) => {
  const isInName =
    link.portions &&
    link.used.some(({ isOfAmount, listings }) => listings[0]?.is.unit && (isOfAmount || link.used.length === 1));
  const stated = isInName && !listsUnit(food, amount.unit) ? null : amount.unit;
  // "2 garlic cloves", "4 lemon slices"
  const trailing = tokens.map(({ own }) => own.unit?.unit).findLast((unit) => unit && !isMeasure(unit));
  const isCounted =
    listsUnit(food, trailing) || (['slice', 'wedge', 'sprig', 'leaf'].includes(trailing) && !link.portions?.length);
  const said = stated ?? (isCounted ? trailing : null);
  const unit = said && (said !== 'whole' || listsUnit(food, said)) ? said : countedUnit(food, link.portions ?? []);
  if (!unit && !amount.measure && amount.count >= FEWEST_GRAMS_TYPED_BARE) return portionOf(food, amount.count, 'g');
  const { count, measure, isEach } = amount;
  if (measure && (!unit || (isEach && count < 1)))
    return portionOf(food, (count ?? 1) * measure.quantity, measure.unit);
  // "1 cebolla grande"
  const laterSize =
    !stated &&
    tokens.find(
      (token, place) => token.own.size && !link.used.includes(token) && !tokens[place - 1]?.within.preparation,
    )?.own.size;
  return weigh(
    { food },
    {
      ...amount,
      size: unit === 'cup' ? null : (amount.size ?? (laterSize || null)),
      unit: unit ?? defaultPortion(food)?.unit ?? 'piece',
    },
    {},
  );
};

const eatenGrams = (food, grams, line, name, amount) => {
  const { takenWholeGrams, shareOfRest, panfulGrams } = FRYING;
  const isForFrying = food.group === 'fats' && (line.says.frying || (food.sort === 'oil' && grams >= panfulGrams));
  if (isForFrying && grams > takenWholeGrams) return takenWholeGrams + shareOfRest * (grams - takenWholeGrams);
  return amount.measure ? grams * eatenShare(food, line, name, amount) : grams;
};

const unlinkedPortion = (amount) => {
  if (amount?.measure)
    return portionOf(null, amount.measure.quantity * (amount.isEach ? (amount.count ?? 1) : 1), amount.measure.unit);
  return { quantity: amount?.count ?? null, unit: amount?.unit ?? null, grams: null };
};

/** `{ quantity, unit, grams, amountAssumed, amountUnsure }` of what goes into the pot and is eaten. */
export const weighLine = (food, amount, line, name, { catalogue }) => {
  if (!food) return { ...unlinkedPortion(amount), amountAssumed: !amount, amountUnsure: false };
  if (!amount && line.says.frying && food.group === 'fats')
    return { ...portionOf(food, FRYING.assumedSpoons, 'tbsp'), amountAssumed: true, amountUnsure: false };
  if (!amount) return { ...assumedPortion(food, catalogue), amountAssumed: true, amountUnsure: false };
  const stated = statedPortion(food, amount, name);
  const grams = stated.grams && !name.isQuoted ? eatenGrams(food, stated.grams, line, name, amount) : stated.grams;
  const isEstimate = grams !== stated.grams;
  return {
    ...(isEstimate ? portionOf(food, Math.round(grams), 'g') : stated),
    amountAssumed: isEstimate,
    amountUnsure: grams >= MAX_ITEM_GRAMS || isTooMuchForPot(food, grams),
  };
};
