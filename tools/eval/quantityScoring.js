// Scores the amount that the parser reads from a line against a labelled quantity and unit.
import { bundledFoods } from '../../model/foods/bundled.js';
import { readMeal } from '../../model/parsing/learned.js';
import { amountsAt } from '../../model/parsing/lattice/amounts.js';
import { unitInWords } from '../../model/parsing/weigh/grams.js';
import { outcomeLines, shareLine } from './searchScoring.js';

// The labels' unit spellings, as [our unit, how many of it]. Written apart from the parser's own lists on purpose.
const LABELLED_UNITS = [
  [/^(g|grams?)$/, 'g'],
  [/^(ml|millilit(re|er)s?)$/, 'ml'],
  [/^centilit(re|er)s?$/, 'cl'],
  [/^lit(re|er)s?$/, 'l'],
  [/^(fl oz|fluid ounces?)$/, 'floz'],
  [/^quarts?$/, 'floz', 32],
  [/^gallons?$/, 'floz', 128],
  [/^(oz|ounces?)$/, 'oz'],
  [/^(lbs?|pounds?)$/, 'lb'],
  [/^(tablespoons?|dollops?)$/, 'tbsp'],
  [/^(teaspoons?|tsp)$/, 'tsp'],
  [/^(rashers?|strips?)$/, 'slice'],
  [/^(ears?|stalks?|spears?|sheets?|cubes?)$/, 'piece'],
  [/^(packages?|envelopes?|bags?|box(es)?)$/, 'packet'],
  [/^(cartons?|jars?)$/, 'pot'],
  [/^(heads?|bulbs?|loaf)$/, 'whole'],
  [/^(dash(es)?|drops?)$/, 'splash'],
  [/^leaves$/, 'leaf'],
  [/^pinches$/, 'pinch'],
];
const SIZES =
  /\b(small|medium(-size)?|(extra-)?large|big|tiny|very|thin|thick|heaping|scant|level|healthy|generous|full)\b/g;
const SMALLER_UNITS = { kg: ['g', 1000], l: ['ml', 1000] };

const inSmallerUnit = ({ quantity, unit }) => {
  const [smaller, factor] = SMALLER_UNITS[unit] ?? [unit, 1];
  return { quantity: quantity * factor, unit: smaller };
};

/** "1 1/2", "1⁄2" and "½" as numbers; NaN for "to taste", which expects no amount. */
const labelledNumber = (quantity) =>
  String(quantity)
    .replace(/[¼-¾⅓-⅞]/g, (sign) => ` ${sign.normalize('NFKD')}`)
    .trim()
    .split(/\s+/)
    .map((part) => part.split(/[/⁄]/).map(Number))
    .reduce((sum, [top, bottom = 1]) => sum + top / bottom, 0);

const labelledQuantity = (quantity) => {
  const ends = String(quantity).split('-').map(labelledNumber);
  return ends.length === 2 && ends[1] > ends[0] ? (ends[0] + ends[1]) / 2 : ends.reduce((sum, end) => sum + end);
};

const labelled = (row) => {
  const spelling = (row.unit ?? '').toLowerCase().replace('unnamed', '').replace(SIZES, '').trim();
  const [, unit = spelling.replace(/([^s])s$/, '$1'), factor = 1] =
    LABELLED_UNITS.find(([pattern]) => pattern.test(spelling)) ?? [];
  return inSmallerUnit({ quantity: labelledQuantity(row.quantity) * factor, unit: unit || null });
};

const stated = ({ text, lang = 'en' }) => {
  const { items, context } = readMeal(text, { foods: bundledFoods(), lang });
  const item = items.flatMap((one) => [one, ...one.contents]).find((one) => one.amount);
  // An article or a number with no food is no item.
  const amount =
    item?.amount ?? context.tokens.flatMap((_, from) => amountsAt(context.tokens, from).slice(-1))[0]?.amount;
  if (!amount) return { quantity: NaN, unit: null };
  const { count, measure, isEach } = amount;
  const unit = amount.unit ?? (item && !measure ? unitInWords(item.span, context) : null);
  if (!measure || ((unit || !isEach) && count !== null && !amount.isArticle)) return { quantity: count ?? 1, unit };
  return inSmallerUnit({ quantity: measure.quantity * (count ?? 1), unit: measure.unit });
};

export const scoreQuantities = (rows, { verbose }) => {
  const outcomes = rows.map((row) => {
    const [want, got] = [labelled(row), stated(row)];
    const sameQuantity = Object.is(want.quantity, got.quantity) || Math.abs(want.quantity - got.quantity) < 0.01;
    return {
      sameQuantity,
      right: sameQuantity && want.unit === got.unit,
      detail: `${row.text}: ${got.quantity} ${got.unit} for ${want.quantity} ${want.unit}`,
    };
  });
  return [
    ...(verbose ? outcomeLines(outcomes) : []),
    shareLine('right quantity', outcomes, ({ sameQuantity }) => sameQuantity),
    shareLine('right quantity and unit', outcomes),
  ].join('\n');
};
