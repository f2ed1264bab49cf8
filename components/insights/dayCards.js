import { formatNumber } from '../../model/basics/format.js';
import { SALT_REFERENCE_G } from '../../model/diary/insights.js';
import { lacksText, measureWords, valueText } from './measureWords.js';
import {
  ESTIMATE_NOTE,
  PORTION_NOTE,
  assumedNote,
  foodGroupCard,
  intensityBars,
  macroCard,
  needsWeight,
  partBars,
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
  const against = (key, label, value, mark) => {
    const amount = measures[key].value;
    const said = `${valueText(words[key], measures[key])} against ${value}`;
    return { label, value, amount, mark, scale: scalePast(mark, [amount]), said };
  };
  const { stepGoal } = settings;
  return {
    calories: [
      {
        title: 'Calories',
        figures: [figure('kcalIn'), figure('kcalOut')],
        needsWeight: needsWeight(insights, settings),
      },
    ],
    food: [
      macroCard(insights, words, lacks, 'Percentages are shares of the energy from protein, carbs and fat.'),
      card('salt', 'meals', {
        bars: [against('salt', 'Daily reference', words.salt.reference, SALT_REFERENCE_G)],
        notes: [measures.salt.estimated && ESTIMATE_NOTE],
      }),
      foodGroupCard(insights),
      card('fruitVeg', 'meals', { notes: [PORTION_NOTE] }),
    ],
    habits: [
      card('activity', 'activity', { bars: intensityBars(insights, words), notes: [assumedNote(insights, words)] }),
      card('water', 'water', {
        bars: partBars(words.water, [
          ['Logged as water', measures.water.loggedMl],
          ['Plain water in meals', measures.water.mealMl],
        ]),
      }),
      card('sleep', 'sleep', {
        bars: [
          { label: 'Quality', value: figure('sleepQuality').value, amount: measures.sleepQuality.value, scale: 5 },
        ],
      }),
      card('steps', 'steps', {
        bars: stepGoal == null ? [] : [against('steps', 'Your goal', formatNumber(stepGoal), stepGoal)],
      }),
    ],
  };
};
