// Text in the very layout of `writeRecipe` needs no guessing, so its name, method and notes may say anything.
import { LANGUAGES } from '../../../foods/names.js';
import { pageWord } from '../words/index.js';

const layoutIn = (lang) => {
  const word = (kind) => pageWord(kind, lang);
  return new RegExp(
    [
      `^(.+)(?:\n${word('servings')}: (\\d+[.,]?\\d*))?(?:\n${word('cookedWeight')}: (\\d+[.,]?\\d*) g)?`,
      `\n\n${word('ingredients')}((?:\n(?:- .+|(?!- ).+:))+)`,
      `(?:\n\n${word('method')}\n([^]+?))?(?:\n\n${word('notes')}\n([^]+))?$`,
    ].join(''),
  );
};

const numberOf = (typed) => Number(typed?.replace(',', '.')) || null;

/** What `readPage` gives, or null for text in any other layout. */
export const readShared = (text) => {
  const plain = text.replace(/\r\n/g, '\n').trim();
  const match = LANGUAGES.map((lang) => plain.match(layoutIn(lang))).find(Boolean);
  if (!match) return null;
  const [, name, servings, cookedGrams, lines, method = null, notes = null] = match;
  let heading = null;
  const list = [];
  for (const line of lines.trim().split('\n')) {
    if (line.startsWith('- ')) list.push({ text: line.slice(2), heading });
    else heading = line.slice(0, -1);
  }
  return { name, servings: numberOf(servings), cookedGrams: numberOf(cookedGrams), list, method, notes };
};
