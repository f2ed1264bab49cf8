import { isOfSort } from '../../foods/facts.js';
import { learnedModel } from '../../parsing/learned.js';
import { MAX_MEAL_TEXT } from '../../parsing/parseMeal.js';
import { readText } from '../../parsing/text/readText.js';
import { MAX_RECIPE_TEXT } from '../form.js';
import { readLine } from './line/readLine.js';
import { splitLine } from './line/splitLine.js';
import { readPage } from './page/readPage.js';

/** The lines with a digit tell best, since a page may open with a menu in any language. */
export const languageOfRecipe = (text, options) => {
  const lines = text.split('\n');
  const sample = [...lines.filter((line) => /^\W*\d/.test(line)), ...lines].join('\n').slice(0, MAX_MEAL_TEXT / 2);
  return readText(sample, options, learnedModel().everyday).lang;
};

/**
 * Reads a pasted or typed recipe as `{ name, servings, cookedGrams, ingredients, method, notes }`. An ingredient is
 * `{ line, heading, phrase }`. The options are those of `parseMeal`, `isNamed` for a recipe that has its name,
 * and the `knownLines` that are ingredients whatever they look like.
 */
export const readRecipe = (text, given) => {
  if (text.length > MAX_RECIPE_TEXT)
    throw new RangeError(`A recipe's text holds at most ${MAX_RECIPE_TEXT} characters.`);
  const options = { ...given, lang: languageOfRecipe(text, given) };
  const mayBeName = (line) => {
    if (given.isNamed || line.isBulleted || line.text.endsWith(':')) return false;
    const { food, linkUnsure } = readLine(line.text, options) ?? {};
    const isSeasoning = food && !linkUnsure && isOfSort(food, 'trimming', given.foods.catalogue);
    return !isSeasoning || line.text[0] !== line.text[0].toLowerCase();
  };
  const { list, ...parts } = readPage(text, { ...options, mayBeName });
  const ingredients = list
    .flatMap(({ text: typed, heading }) =>
      (given.knownLines?.includes(typed) ? [typed] : splitLine(typed, list.length === 1, options)).map((line) => ({
        line,
        heading,
      })),
    )
    .map((ingredient) => ({ ...ingredient, phrase: readLine(ingredient.line, options) }))
    .filter(({ phrase }) => phrase);
  return { ...parts, ingredients };
};
