import { t } from '@lingui/core/macro';
import { UNKNOWN, details, formatDate, formatNumber } from '../../../model/basics/format.js';
import { SALT_REFERENCE_G } from '../../../model/diary/insights.js';
import { averageText, lacksText, measureWords, spoken, valueText } from '../measureWords.js';
import {
  assumedNote,
  estimateNote,
  foodGroupCard,
  intensityBars,
  macroCard,
  needsWeight,
  portionNote,
  scaleFor,
  scalePast,
} from './sharedCards.js';

const INCOMPLETE = '*';

const coverage = ({ recordedDays }) => t`${recordedDays} of 7 days`;

const dailyChart = (word, { daily }) => {
  const { name } = word;
  const short = word.short ?? ((value) => formatNumber(value));
  const said = daily
    .filter((day) => day.value != null || day.missing > 0)
    .map((day) => {
      const lacks = day.missing > 0 ? ` (${word.lacks(day.missing)})` : '';
      return `${formatDate(day.date, 'EEEE')} ${valueText(word, day)}${lacks}`;
    });
  return {
    name,
    summary: spoken(t`${name} by day`, said.join('; ') || UNKNOWN),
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
    detail: averageText(measures[key].recordedDays),
  });
  const chart = (key, category, rest) => ({
    ...dailyChart(words[key], measures[key]),
    category,
    scale: scaleFor(amounts(key)),
    note: lacks(key) && `${INCOMPLETE} ${lacks(key)}. ${t`Only known values count.`}`,
    ...rest,
  });
  const card = (key, category, drawing) => ({
    title: words[key].name,
    figures: [figure(key)],
    charts: [chart(key, category, drawing)],
  });
  const { reference } = words.salt;
  const kcalScale = scaleFor([...amounts('kcalIn'), ...amounts('kcalOut')]);
  return {
    calories: [
      {
        title: t`Calories`,
        figures: [figure('kcalIn'), figure('kcalOut')],
        charts: [
          chart('kcalIn', 'meals', { caption: t`In, by day`, scale: kcalScale }),
          chart('kcalOut', 'activity', { caption: t`Out, by day`, scale: kcalScale }),
        ],
        needsWeight: needsWeight(insights, settings),
      },
    ],
    food: [
      macroCard(
        insights,
        words,
        (key) => details(coverage(measures[key]), lacks(key)),
        t`Daily averages. Percentages are shares of the energy from protein, carbs and fat.`,
      ),
      {
        ...card('salt', 'meals', { mark: SALT_REFERENCE_G, scale: scalePast(SALT_REFERENCE_G, amounts('salt')) }),
        notes: [t`The line is the daily reference of ${reference}.`, measures.salt.estimated && estimateNote()],
      },
      foodGroupCard(insights),
      { ...card('fruitVeg', 'meals'), notes: [portionNote()] },
    ],
    habits: [
      card('activity', 'activity'),
      {
        title: t`Minutes by intensity, whole week`,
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
