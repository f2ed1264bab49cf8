import { plural, t } from '@lingui/core/macro';
import { details } from '../../../model/basics/format.js';
import { MACROS, MORE_NUTRIENTS } from '../../../model/basics/nutrients.js';
import { FRUIT_VEG_PORTION_G } from '../../../model/diary/insights.js';
import { sumKnown } from '../../../model/nutrition/totals.js';
import { groupName } from '../../../viewmodel/foods/catalogueWords.js';
import { intensityNames } from '../../../viewmodel/language/vocabulary.js';
import { valueText } from '../measureWords.js';

// The parts that Day and Week word alike. A card is what FigureCard takes.

/** A scale that holds every amount, and is never 0. */
export const scaleFor = (amounts) => Math.max(...amounts.map((amount) => amount ?? 0)) || 1;

const asShares = (bars) => {
  const scale = scaleFor([sumKnown(bars.map(({ amount }) => amount))]);
  return bars.map((bar) => ({ ...bar, scale }));
};

/** Leaves room beyond a reference, so that it reads as a mark and not as a bar to fill. */
export const scalePast = (mark, amounts) => scaleFor([mark * 1.25, ...amounts]);

export const portionNote = () =>
  t`A portion is ${FRUIT_VEG_PORTION_G} g, from each food’s share of fruit, vegetables and pulses.`;

export const estimateNote = () => t`≈ includes salt that is estimated from a food’s group.`;

/** `detailOf(key)` says what one macronutrient's figure rests on. */
export const macroCard = ({ measures, macroSplit }, words, detailOf, note) => ({
  title: t`Macronutrients`,
  category: 'meals',
  bars: MACROS.map((key) => ({
    label: words[key].name,
    value: details(valueText(words[key], measures[key]), macroSplit && `${macroSplit[key]}%`, detailOf(key)),
    amount: macroSplit?.[key],
    scale: 100,
    macro: key,
  })),
  lines: MORE_NUTRIENTS.map((key) => ({
    label: words[key].name,
    value: details(valueText(words[key], measures[key]), detailOf(key)),
  })),
  notes: [macroSplit && note],
});

export const foodGroupCard = ({ foodGroups }) => ({
  title: t`Food groups`,
  category: 'meals',
  bars: asShares(
    foodGroups.map(({ group, count }) => ({
      label: groupName(group),
      value: plural(count, { one: '# item', other: '# items' }),
      amount: count,
    })),
  ),
  notes: [foodGroups.length === 0 && t`No foods logged.`],
});

/** Bars for the parts of one measure, from `[label, amount]` pairs. */
export const partBars = (word, parts) =>
  asShares(parts.map(([label, amount]) => ({ label, amount, value: valueText(word, { value: amount }) })));

export const intensityBars = ({ intensity }, words) =>
  partBars(
    words.activity,
    Object.entries(intensityNames()).map(([level, label]) => [label, intensity[level]]),
  );

export const assumedNote = ({ intensity }, words) => {
  const duration = words.activity.format(intensity.assumed);
  return intensity.assumed != null && t`Moderate includes ${duration} without an intensity.`;
};

export const needsWeight = ({ measures }, { weightKg }) => weightKg == null && measures.kcalOut.value == null;
