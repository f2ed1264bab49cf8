import { UNKNOWN, details, formatDate, formatNumber } from '../../model/basics/format.js';
import { SALT_REFERENCE_G } from '../../model/diary/insights.js';
import { lacksText, measureWords, spoken, valueText } from './measureWords.js';
import {
  ESTIMATE_NOTE,
  PORTION_NOTE,
  assumedNote,
  foodGroupCard,
  intensityBars,
  macroCard,
  needsWeight,
  scaleFor,
  scalePast,
} from './sharedCards.js';

const INCOMPLETE = '*';

const coverage = ({ recordedDays, daily }) => `${recordedDays} of ${daily.length} days`;

const dailyChart = (word, { daily }) => {
  const short = word.short ?? ((value) => formatNumber(value));
  const said = daily
    .filter((day) => day.value != null || day.missing > 0)
    .map((day) => {
      const lacks = day.missing > 0 ? ` (${word.lacks(day.missing)})` : '';
      return `${formatDate(day.date, 'EEEE')} ${valueText(word, day)}${lacks}`;
    });
  return {
    name: word.name,
    summary: spoken(`${word.name} by day`, said.join('; ') || UNKNOWN),
    days: daily.map((day) => ({
      date: day.date,
      amount: day.value,
      value: valueText(word, day),
      short: day.value == null ? UNKNOWN : short(day.value, day.estimated),
      flag: day.missing > 0 ? INCOMPLETE : '',
    })),
  };
};

/** A week's figures as the cards that FigureCard lays out. */
export const weekCards = (insights, format, settings) => {
  const { measures } = insights;
  const words = measureWords(format);
  const amounts = (key) => measures[key].daily.map((day) => day.value);
  const lacks = (key) => lacksText(words[key], measures[key]);
  const figure = (key) => ({
    name: words[key].name,
    caption: words[key].caption,
    value: valueText(words[key], measures[key]),
    detail: `daily average over ${coverage(measures[key])}`,
  });
  const chart = (key, category, rest) => ({
    ...dailyChart(words[key], measures[key]),
    category,
    scale: scaleFor(amounts(key)),
    note: lacks(key) && `${INCOMPLETE} ${lacks(key)}. Only known values count.`,
    ...rest,
  });
  const card = (key, category, drawing) => ({
    title: words[key].name,
    figures: [figure(key)],
    charts: [chart(key, category, drawing)],
  });
  const kcalScale = scaleFor([...amounts('kcalIn'), ...amounts('kcalOut')]);
  return {
    calories: [
      {
        title: 'Calories',
        figures: [figure('kcalIn'), figure('kcalOut')],
        charts: [
          chart('kcalIn', 'meals', { caption: 'In, by day', scale: kcalScale }),
          chart('kcalOut', 'activity', { caption: 'Out, by day', scale: kcalScale }),
        ],
        needsWeight: needsWeight(insights, settings),
      },
    ],
    food: [
      macroCard(
        insights,
        words,
        (key) => details(coverage(measures[key]), lacks(key)),
        'Daily averages. Percentages are shares of the energy from protein, carbs and fat.',
      ),
      {
        ...card('salt', 'meals', { mark: SALT_REFERENCE_G, scale: scalePast(SALT_REFERENCE_G, amounts('salt')) }),
        notes: [
          `The line is the daily reference of ${words.salt.reference}.`,
          measures.salt.estimated && ESTIMATE_NOTE,
        ],
      },
      foodGroupCard(insights),
      { ...card('fruitVeg', 'meals'), notes: [PORTION_NOTE] },
    ],
    habits: [
      card('activity', 'activity'),
      {
        title: 'Minutes by intensity, whole week',
        category: 'activity',
        bars: intensityBars(insights, words),
        notes: [assumedNote(insights, words)],
      },
      card('water', 'water'),
      card('sleep', 'sleep'),
      card('sleepQuality', 'sleep', { scale: 5 }),
      card('steps', 'steps'),
    ],
  };
};
