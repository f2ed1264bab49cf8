import { isOfSort } from '../../foods/facts.js';
import { learnedModel } from '../../parsing/learned.js';
import { readText } from '../../parsing/text/readText.js';
import { MAX_RECIPE_TEXT } from '../form.js';
import { readLine } from './line/readLine.js';
import { splitLine } from './line/splitLine.js';
import { readPage } from './page/readPage.js';
import { readShared } from './page/readShared.js';

const LANGUAGE_SAMPLE = 600;

/** The lines with a digit tell best, since a page may open with a menu in any language. */
export const languageOfLines = (lines, options) => {
  const sample = [...lines.filter((line) => /^\W*\d/.test(line)), ...lines].join('\n').slice(0, LANGUAGE_SAMPLE);
  return readText(sample, options, learnedModel().everyday).lang;
};

/** The questions about a line that its look cannot answer. */
const judges = (options) => {
  const sureFood = ({ text }) => {
    const phrase = readLine(text, options);
    return phrase?.linkUnsure ? null : phrase?.food;
  };
  // "Pancakes" heads a list, and "Spinach" is in it.
  const mayBeName = (line, standsApart) => {
    if (line.isBulleted || line.text.endsWith(':')) return false;
    const food = line.words.length <= 2 && sureFood(line);
    if (standsApart || !food || food.ingredients) return true;
    const isMade = isOfSort(food, 'made', options.foods.catalogue) && food.group !== 'fats';
    return isMade && line.text[0] !== line.text[0].toLowerCase();
  };
  return {
    namesFood: sureFood,
    mayNameFood: ({ text }) => readLine(text, options)?.food,
    mayBeName: options.isNamed ? (_, standsApart) => standsApart : mayBeName,
  };
};

/**
 * Reads a pasted or typed recipe as `{ name, servings, cookedGrams, ingredients, method, notes }`. An ingredient is
 * `{ line, heading, phrase }`. The options are those of `parseMeal`, `isNamed` for a recipe that has its name,
 * and the `knownLines` that are ingredients whatever they look like.
 */
export const readRecipe = (text, given) => {
  if (text.length > MAX_RECIPE_TEXT)
    throw new RangeError(`A recipe's text holds at most ${MAX_RECIPE_TEXT} characters.`);
  const shared = readShared(text);
  const options = { ...given, lang: languageOfLines(shared?.list.map((line) => line.text) ?? text.split('\n'), given) };
  const { list, ...parts } = shared ?? readPage(text, { ...options, ...judges(options) });
  const piecesOf = (line) =>
    given.knownLines?.includes(line) ? [line] : splitLine(line, !shared && list.length === 1, options);
  const ingredients = list
    .flatMap(({ text: typed, heading }) =>
      piecesOf(typed).map((line) => ({ line, heading, phrase: readLine(line, options) })),
    )
    .filter(({ phrase }) => phrase);
  return { ...parts, ingredients };
};
