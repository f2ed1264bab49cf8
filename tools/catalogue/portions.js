import { isDrink, isLiquid, listedGrams } from '../../model/foods/portions.js';
import { ML_PER_VOLUME_UNIT, SIZE_UNITS } from '../../model/foods/units.js';
import { readMeasures } from './measures.js';
import { roundTo } from './numbers.js';

const MILLILITRES = { cup: 240, floz: 30, tbsp: 15, tsp: 5 };
const COUNTED_UNITS = ['piece', 'slice', 'fillet', 'bar', 'stick', 'wedge'];
const NOT_OFFERED = ['floz', 'usual'];
const SMALL_PIECE_GRAMS = 30;

// Elsewhere USDA's piece is a morsel of the dish, and "a sweet and sour chicken" would weigh 18 g.
const GROUPS_WITH_TABLE_PIECES = ['fruit', 'vegetables', 'nuts', 'snacks', 'bread'];

// How a size may compare with the food's ordinary one, and still be called that size.
const SIZE_RANGES = { small: [0.35, 0.95], large: [1.05, 2.6], mini: [0.05, 0.7] };

const tidy = (grams) => roundTo(grams, grams < 10 ? 1 : 0);

/** The weight of an ordinary one of this unit: medium where the table says so, else its first of no stated size. */
const ordinaryGrams = (measures, unit) => {
  const ofUnit = measures.filter((measure) => measure.unit === unit);
  return (ofUnit.find(({ size }) => size === 'medium') ?? ofUnit.find(({ size }) => size === null))?.grams ?? null;
};

const tablePortions = (entry, measures) => {
  const usual = entry.portions[0];
  const takesPieces = GROUPS_WITH_TABLE_PIECES.includes(entry.group) && usual.unit !== 'slice';
  const portions = [...new Set(measures.map(({ unit }) => unit))]
    .filter((unit) => !NOT_OFFERED.includes(unit) && (takesPieces || unit !== 'piece'))
    .map((unit) => ({ unit, grams: ordinaryGrams(measures, unit) }));

  // A serving of what is eaten by the several (olives, nuggets) is more than the one that is its default.
  const usualGrams = ordinaryGrams(measures, 'usual');
  if (COUNTED_UNITS.includes(usual.unit) && usual.grams <= SMALL_PIECE_GRAMS && usualGrams >= 1.8 * usual.grams) {
    portions.push({ unit: 'serving', grams: usualGrams });
  }
  // USDA also lists toy loaves and cakes, which are no "whole" to something that is eaten by the slice.
  return portions.filter(({ unit, grams }) => grams !== null && (unit !== 'whole' || grams >= 2 * usual.grams));
};

/**
 * Small, large and mini, as sizes of the counted piece, or of the default portion where nothing is counted.
 * USDA's sizes run large: one that does not fit around our own weight keeps only its ratio to the table's medium.
 */
const sizePortions = (portions, measures) => {
  const base = portions.find(({ unit }) => COUNTED_UNITS.includes(unit)) ?? portions[0];
  const hasSizes = (unit) => measures.some((measure) => measure.unit === unit && SIZE_RANGES[measure.size]);
  const sizedUnit = [base.unit, 'piece', 'glass'].find(hasSizes);
  const medium = ordinaryGrams(measures, sizedUnit);

  const sizes = Object.entries(SIZE_RANGES).flatMap(([size, [least, most]]) => {
    const stated = measures.find((measure) => measure.unit === sizedUnit && measure.size === size)?.grams;
    if (!stated) return [];
    const candidates = medium ? [stated, (stated / medium) * base.grams] : [stated];
    const grams = candidates.find((weight) => weight >= least * base.grams && weight <= most * base.grams);
    return grams ? [{ unit: size, grams }] : [];
  });
  const gramsOf = (size) => [...portions, ...sizes].find(({ unit }) => unit === size)?.grams;
  return gramsOf('mini') >= gramsOf('small') ? sizes.filter(({ unit }) => unit === 'large') : sizes;
};

const withNewUnits = (portions, more) =>
  more.reduce(
    (all, { unit, grams }) =>
      all.some((portion) => portion.unit === unit) || tidy(grams) === 0 ? all : [...all, { unit, grams: tidy(grams) }],
    portions,
  );

const densityOf = (entry, row, measures) => {
  // A drink's cans and glasses are curated at a gram a millilitre, unless its density is curated with them.
  const stated = entry.density ?? (isDrink(entry) ? 1 : row.density);
  if (stated !== null) return stated;
  const volume = Object.keys(MILLILITRES).find((unit) => ordinaryGrams(measures, unit) !== null);
  if (volume) return roundTo(ordinaryGrams(measures, volume) / MILLILITRES[volume], 2);
  return isLiquid(entry) ? 1 : null;
};

/** USDA weighs a drink's measures by a rounded fluid ounce. At the drink's own density, 12 of them read 355 ml. */
const measuresOf = (food, row) => {
  const measures = readMeasures(row);
  const ounceGrams = isDrink(food) && ordinaryGrams(measures, 'floz');
  if (!ounceGrams) return measures;
  const factor = (ML_PER_VOLUME_UNIT.floz * (food.density ?? 1)) / ounceGrams;
  return measures.map((measure) => ({ ...measure, grams: measure.grams * factor }));
};

/** The curated portions, then the table's household measures for units that they lack; and grams per ml. */
export const portionsAndDensity = (entry, row) => {
  const measures = measuresOf(entry, row);
  const portions = withNewUnits(entry.portions, tablePortions(entry, measures));
  return {
    portions: withNewUnits(portions, sizePortions(portions, measures)),
    density: densityOf(entry, row, measures),
  };
};

// A table's "piece" may be a morsel or a party size of the food that ours is.
const SAME_THING_RATIO = 2.6;
const SURVEY_UNITS = ['piece', 'slice', 'cup', 'can', 'bottle', 'packet', 'pot', 'bar', 'stick', 'scoop', 'fillet'];

/** What the food's units and sizes weigh in the American survey, where its row is from there. */
export const surveyPortions = (food, row) => {
  if (food.source.table !== 'fndds') return [];
  const measures = measuresOf(food, row);
  const isSameThing = ({ unit, grams }) => {
    const ours = listedGrams(food, unit);
    return grams !== null && ours !== null && grams < ours * SAME_THING_RATIO && ours < grams * SAME_THING_RATIO;
  };
  const portions = SURVEY_UNITS.map((unit) => ({ unit, grams: ordinaryGrams(measures, unit) })).filter(isSameThing);
  const sizedUnit = [food.portions[0].unit, 'piece', 'glass', 'serving'].find((unit) =>
    measures.some((measure) => measure.unit === unit && measure.size),
  );
  const sizes = SIZE_UNITS.flatMap((size) => {
    const grams = measures.find((measure) => measure.unit === sizedUnit && measure.size === size)?.grams;
    return grams ? [{ unit: size, grams }] : [];
  });
  return [...portions, ...sizes].map(({ unit, grams }) => ({ unit, grams: tidy(grams) }));
};
