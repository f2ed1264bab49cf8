import { t } from '@lingui/core/macro';
import { formatNumber } from '../../../model/basics/format.js';
import { SALT_REFERENCE_G } from '../../../model/diary/insights.js';
import { lacksText, measureWords, valueText } from '../measureWords.js';
import {
  assumedNote,
  estimateNote,
  foodGroupCard,
  intensityBars,
  macroCard,
  needsWeight,
  partBars,
  portionNote,
  scalePast,
} from './sharedCards.js';

/** A day's figures as the cards that FigureCard lays out. */
export const dayCards = (insights, format, settings) => {
  const { measures } = insights;
  const words = measureWords(format);
  const lacks = (key) => lacksText(words[key], measures[key]);
  const figure = (key) => ({
    name: words[key].name,
    caption: words[key].caption,
    value: valueText(words[key], measures[key]),
    detail: lacks(key),
  });
  const card = (key, category, rest) => ({ title: words[key].name, category, figures: [figure(key)], ...rest });
  const against = (key, label, reference, mark) => {
    const amount = measures[key].value;
    const total = valueText(words[key], measures[key]);
    const said = t`${total} against ${reference}`;
    return { label, value: reference, amount, mark, scale: scalePast(mark, [amount]), said };
  };
  const { stepGoal } = settings;
  return {
    calories: [
      {
        title: t`Calories`,
        figures: [figure('kcalIn'), figure('kcalOut')],
        needsWeight: needsWeight(insights, settings),
      },
    ],
    food: [
      macroCard(insights, words, lacks, t`Percentages are shares of the energy from protein, carbs and fat.`),
      card('salt', 'meals', {
        bars: [against('salt', t`Daily reference`, words.salt.reference, SALT_REFERENCE_G)],
        notes: [measures.salt.estimated && estimateNote()],
      }),
      foodGroupCard(insights),
      card('fruitVeg', 'meals', { notes: [portionNote()] }),
    ],
    habits: [
      card('activity', 'activity', { bars: intensityBars(insights, words), notes: [assumedNote(insights, words)] }),
      card('water', 'water', {
        bars: partBars(words.water, [
          [t`Logged as water`, measures.water.loggedMl],
          [t`Plain water in meals`, measures.water.mealMl],
        ]),
      }),
      card('sleep', 'sleep', {
        bars: [
          { label: t`Quality`, value: figure('sleepQuality').value, amount: measures.sleepQuality.value, scale: 5 },
        ],
      }),
      card('steps', 'steps', {
        bars: stepGoal == null ? [] : [against('steps', t`Your goal`, formatNumber(stepGoal), stepGoal)],
      }),
    ],
  };
};
