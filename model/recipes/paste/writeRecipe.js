import { writeNumber } from './line/scaleLine.js';
import { pageWord } from './words/index.js';
import { listText } from './writeLines.js';

/**
 * A recipe as plain text that `readRecipe` reads back. `lines` are those of `writeLines` for the same `factor`. The
 * headings are the reader's own words, so that no translation can break the way back.
 */
export const writeRecipe = ({ name, servings, cookedGrams, method, notes }, lines, factor, lang) => {
  const word = (kind) => pageWord(kind, lang);
  const head = [
    name,
    servings && `${word('servings')}: ${writeNumber(servings * factor, lang)}`,
    cookedGrams && `${word('cookedWeight')}: ${writeNumber(cookedGrams * factor, lang)} g`,
  ];
  const sections = Object.entries({ ingredients: listText(lines, '- '), method, notes })
    .filter(([, text]) => text)
    .map(([kind, text]) => `${word(kind)}\n${text}`);
  return [head.filter(Boolean).join('\n'), ...sections].join('\n\n');
};
