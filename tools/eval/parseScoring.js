// What the parser's scorers share.
import { bundledFoods } from '../../model/foods/bundled.js';
import { leafPhrases, parseMeal } from '../../model/parsing/parseMeal.js';
import { outcomeLines, shareLine, shareLinesBy } from './searchScoring.js';

const CARB_TOLERANCE_G = 7.5;

export const phrasesOf = (text, lang = 'en', region = null) =>
  leafPhrases(parseMeal(text, { foods: bundledFoods(region), lang }).phrases);

export const nutrientOf = ({ food, grams }, field) => ((food?.[field] ?? 0) * (grams ?? 0)) / 100;

/** "?" marks an unsure link and "~" an assumed amount. */
export const describePhrases = (phrases) =>
  phrases
    .map(({ label, food, linkUnsure, amountAssumed, quantity, unit, grams }) =>
      food
        ? `[${label}] ${food.nameEn}${linkUnsure ? '?' : ''} ${amountAssumed ? '~' : ''}${quantity} ${unit}=${grams}`
        : `[${label}] unlinked`,
    )
    .join(' | ');

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** NutriBench's labels count fibre as carbohydrate, and our catalogue does not. Its WWEIA meals are American. */
export const scoreCarbohydrate = (rows, groupField, { verbose }) => {
  const outcomes = rows.map((row) => {
    const phrases = phrasesOf(row.text, 'en', row.subset?.startsWith('wweia') ? 'US' : null);
    const total = (field) => phrases.reduce((sum, phrase) => sum + nutrientOf(phrase, field), 0);
    const carb = total('carbs100') + total('fibre100');
    const carbError = Math.abs(carb - row.carb);
    return {
      group: row[groupField],
      right: carbError < CARB_TOLERANCE_G && phrases.some(({ food }) => food),
      carbError,
      kcalError: Math.abs(total('kcal100') - row.kcal),
      detail: `${carb.toFixed(0)} for ${row.carb.toFixed(0)} g: ${row.text} => ${describePhrases(phrases)}`,
    };
  });
  return [
    ...(verbose ? outcomeLines(outcomes) : []),
    shareLine('Acc@7.5', outcomes),
    ...shareLinesBy('group', outcomes),
    `  mean absolute error: ${mean(outcomes.map(({ carbError }) => carbError)).toFixed(1)} g of carbohydrate, ` +
      `${mean(outcomes.map(({ kcalError }) => kcalError)).toFixed(0)} kcal`,
  ].join('\n');
};
