import { UNKNOWN, details, formatDate, formatNumber } from '../../model/diary/format.js';
import { measureWords, spoken, valueText } from './measureWords.js';
import {
  ESTIMATE_NOTE,
  PORTION_NOTE,
  assumedNote,
  foodGroupCard,
  intensityBars,
  macroCard,
  needsWeight,
  scaleFor,
} from './sharedCards.js';

const INCOMPLETE = '*';

const coverage = ({ recordedDays, daily }) => `${recordedDays} of ${daily.length} days`;

const dailyChart = (word, { daily }, scale = scaleFor(daily.map((day) => day.value))) => {
  const short = word.short ?? ((value) => formatNumber(value));
  const said = daily
    .filter((day) => day.value != null || day.missing > 0)
    .map((day) => {
      const lacks = day.missing > 0 ? ` (${word.lacks(day.missing)})` : '';
      return `${formatDate(day.date, 'EEEE')} ${valueText(word, day)}${lacks}`;
    });
  return {
    summary: spoken(`${word.name} by day`, said.join('; ') || UNKNOWN),
    scale,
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
export const weekCards = (insights, settings) => {
  const { measures } = insights;
  const words = measureWords(settings);
  const lacks = (key) => measures[key].missing > 0 && words[key].lacks(measures[key].missing);
  const card = (key, category, { notes = [], scale, ...rest } = {}) => ({
    title: words[key].name,
    category,
    figures: [
      {
        name: words[key].name,
        value: valueText(words[key], measures[key]),
        detail: `daily average over ${coverage(measures[key])}`,
      },
    ],
    daily: dailyChart(words[key], measures[key], scale),
    notes: [lacks(key) && `${INCOMPLETE} ${lacks(key)}. Only known values are counted.`, ...notes],
    ...rest,
  });
  return {
    calories: [card('kcalIn', 'meals'), card('kcalOut', 'activity', { needsWeight: needsWeight(insights, settings) })],
    food: [
      macroCard(
        insights,
        words,
        (key) => details(coverage(measures[key]), lacks(key)),
        'Daily averages. Percentages are shares of the energy from these three.',
      ),
      card('salt', 'meals', {
        notes: [`The daily reference is ${words.salt.reference}.`, measures.salt.estimated && ESTIMATE_NOTE],
      }),
      foodGroupCard(insights),
      card('fruitVeg', 'meals', { notes: [PORTION_NOTE] }),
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
