import { readFileSync } from 'node:fs';
import { bundledFoods } from '../../model/foods/bundled.js';
import { LANGUAGES } from '../../model/foods/names.js';
import { words } from '../../model/foods/text.js';
import { LANGUAGE_FILES } from '../../model/parsing/languages/index.js';
import { contextOf, prepare } from '../../model/parsing/reading.js';
import { isListed } from '../../model/parsing/text/phrasebook.js';
import { tokenize } from '../../model/parsing/text/tokens.js';
import { costsOf } from './costs.js';

const unmarkedWords = ({ text, labels }) =>
  tokenize(text)
    .filter(
      ({ type, start, end }) => type === 'word' && !labels.some((label) => start < label.end && end > label.start),
    )
    .map((token) => token.text);

const MANY_FOODS = 5;

/** "Tart" may describe a taste, but it is too much of a food to be set aside. */
const namesManyFoods = (word, lang) => {
  const [index] = bundledFoods().indexes;
  const id = index.wordId(word);
  const ends = (entry) =>
    entry.lang === lang && !entry.regions && entry.wordIds.at(LANGUAGE_FILES[lang].headFirst ? 0 : -1) === id;
  return id >= 0 && index.entriesWith(id).map(index.entry).filter(ends).length >= MANY_FOODS;
};

/** A word that one entry alone leaves unmarked stays unlisted, so that the trainer also meets words that are new. */
const everydayWords = (lang, entries) => {
  const unmarked = entries
    .filter((entry) => entry.lang === lang)
    .flatMap(unmarkedWords)
    .sort();
  const written = words(readFileSync(new URL(`./everyday/${lang}.txt`, import.meta.url), 'utf8'));
  const all = new Set([...written, ...unmarked.filter((word, place) => word === unmarked[place + 1])]);
  return [...all].filter((word) => !isListed(word, lang) && !namesManyFoods(word, lang)).sort();
};

/** By language, the words that are no food and that no language file lists, sorted and with spaces between. */
export const everydayLists = (entries) =>
  Object.fromEntries(LANGUAGES.map((lang) => [lang, everydayWords(lang, entries).join(' ')]));

/** Each entry with its lattice and its costs. */
export const examplesOf = (entries, everyday) =>
  entries.map((entry) => {
    const prepared = prepare(contextOf(entry.text, { foods: entry.foods, lang: entry.lang }, everyday));
    return { ...prepared, entry, costs: costsOf(entry, prepared.context.tokens) };
  });
