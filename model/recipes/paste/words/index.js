// The word lists of pasted recipes, compiled into two tables: a phrase, and what it is in each language.
import { capitalise } from '../../../basics/format.js';
import { once } from '../../../basics/memo.js';
import { isLinkingWord } from '../../../foods/match/words/grammar.js';
import { wordsKey } from '../../../foods/text.js';
import { en } from './en.js';
import { es } from './es.js';
import { fr } from './fr.js';
import { nl } from './nl.js';

const WORD_FILES = { en, nl, es, fr };
const LONGEST_PHRASE = 6;
/** A phrase of up to this many letters is too easily another language's food: "four", "pan", "mou". */
const LONGEST_FALSE_FRIEND = 6;

const compile = (part) => {
  const table = new Map();
  for (const [lang, file] of Object.entries(WORD_FILES)) {
    const add = (list, kind, value) => {
      for (const key of list.split(',').map(wordsKey)) {
        const known = table.get(key);
        table.set(key, { ...known, [lang]: { ...known?.[lang], [kind]: value } });
      }
    };
    const { units = {}, ...lists } = file[part];
    Object.entries(lists).forEach(([kind, list]) => add(list, kind, true));
    Object.entries(units).forEach(([key, list]) => {
      const [unit, factor = 1] = key.split(' ');
      add(list, 'unit', { unit, factor: Number(factor) });
    });
  }
  return table;
};

const pageTable = once(() => compile('page'));
const lineTable = once(() => compile('line'));

const phrasesIn = (words, table, meaningOf) =>
  words.flatMap((_, from) => {
    const found = [];
    for (let to = Math.min(words.length, from + LONGEST_PHRASE); to > from; to--) {
      const key = words.slice(from, to).join(' ');
      const is = table.has(key) && meaningOf(table.get(key), key);
      if (is) found.push({ from, to, is });
    }
    return found;
  });

const inAnyLanguage = (byLanguage) => Object.assign({}, ...Object.values(byLanguage));

/** `{ from, to, is }` for each phrase among these folded words that says what part of a page they are. */
export const pagePhrases = (words) => phrasesIn(words, pageTable(), inAnyLanguage);

/** The usual word for a part of a page. */
export const pageWord = (kind, lang) => capitalise(WORD_FILES[lang].page[kind].split(',')[0]);

/** The same as `pagePhrases` for the words of an ingredient line, as `lang` reads them. */
export const linePhrases = (words, lang) =>
  phrasesIn(
    words,
    lineTable(),
    (byLanguage, key) => byLanguage[lang] ?? (key.length > LONGEST_FALSE_FRIEND && inAnyLanguage(byLanguage)),
  );

/** Pantry names are compared without "of" and "the". An "and" stays, so that "onion and salt" is no onion salt. */
export const countsInName = (word, lang) => !isLinkingWord(word) || Boolean(lineTable().get(word)?.[lang]?.company);
