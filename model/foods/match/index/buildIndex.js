// Writes the search index: at build time for the catalogue, and on the phone for a person's own foods.
import { LANGUAGES, namesIn } from '../../names.js';
import { regionBits } from '../../regions.js';
import { words } from '../../text.js';
import { baseForms, isLinkingWord, singulars } from '../words/grammar.js';
import {
  BRAND,
  ENTRY_LANGUAGES,
  EXTRA_WORD_COST,
  HALF_ALPHABET,
  HIDDEN,
  languageBit,
  letterSet,
  SIZES_PER_REGION,
} from './layout.js';
import { hashOf, packLists, packNumbers } from './packing.js';
import { soundCode, soundOf } from '../words/sounds.js';

const LOCAL_NAME_COST = 60;

const popularityOf = (food) => Math.round(food.popularity ?? 0);

const keyWords = (entryWords) => {
  const content = entryWords.filter((word) => !isLinkingWord(word));
  return content.length > 0 ? content : entryWords;
};

// Entries are numbered best first, so that a search can stop reading a word's entries once it has enough.
const listEntries = (foods, hiddenTexts) => {
  const entry = (position, lang, place, text, regions = 0) => {
    const entryWords = words(text);
    const size = Math.min(keyWords(entryWords).length, SIZES_PER_REGION - 1);
    const cost = (lang === HIDDEN ? 0 : EXTRA_WORD_COST * size) + (regions ? LOCAL_NAME_COST : 0);
    return { position, lang, place, regions, words: entryWords, size, merit: popularityOf(foods[position]) - cost };
  };
  const bestFirst = (entries) =>
    entries.filter(({ size }) => size > 0).sort((a, b) => b.merit - a.merit || a.position - b.position);
  const names = bestFirst(
    foods.flatMap((food, position) => [
      ...LANGUAGES.flatMap((lang) => namesIn(food, lang).map((name, place) => entry(position, lang, place, name))),
      ...(food.localNames ?? []).map(({ lang, name, regions }, place) =>
        entry(position, lang, place, name, regionBits(regions)),
      ),
    ]),
  );
  const hidden = bestFirst(
    foods.flatMap((food, position) => hiddenTexts(food).map((text, place) => entry(position, HIDDEN, place, text))),
  );
  return { entries: [...names, ...hidden], nameCount: names.length };
};

const newRecord = () => ({ languages: 0, entries: [], anchored: [], positions: new Set(), forms: new Set() });

const collectWords = (entries) => {
  const records = new Map();
  entries.forEach((entry, id) => {
    for (const word of new Set(entry.words)) {
      if (!records.has(word)) records.set(word, newRecord());
      const record = records.get(word);
      record.languages |= languageBit(entry.lang);
      record.entries.push(id);
      record.positions.add(entry.position);
    }
  });
  return records;
};

// Each name is also filed under its rarest word alone, which makes "which names lie within this text?" cheap.
const anchorNames = (names, records) =>
  names.forEach((entry, id) => {
    const candidates = keyWords(entry.words).map((word) => records.get(word));
    candidates.reduce((a, b) => (b.entries.length < a.entries.length ? b : a)).anchored.push(id);
  });

const ANY_LANGUAGE = languageBit(HIDDEN) | languageBit(BRAND);

// Words with one base in one language become forms of each other. A singular that no name uses joins the vocabulary.
const linkForms = (records, sameWords) => {
  const isUsedIn = (word, lang) => {
    const used = records.get(word)?.languages ?? 0;
    return (used & languageBit(lang)) !== 0 || (lang === 'en' && used > 0 && (used & ~ANY_LANGUAGE) === 0);
  };
  const families = new Map();
  for (const word of records.keys()) {
    for (const lang of LANGUAGES.filter((language) => isUsedIn(word, language))) {
      const known = baseForms(word, lang).filter(
        (base) => isUsedIn(base, lang) || (records.has(base) && word === `${base}s`),
      );
      const bases = known.length > 0 ? known : singulars(word, lang).filter((base) => !records.has(base));
      for (const base of bases.filter((candidate) => !isLinkingWord(candidate) && !isLinkingWord(word))) {
        const key = `${lang} ${base}`;
        families.set(key, (families.get(key) ?? new Set([base])).add(word));
      }
    }
  }
  for (const { lang, words: alike } of sameWords) {
    const family = new Set(alike.flatMap((word) => [word, ...(families.get(`${lang} ${word}`) ?? [])]));
    if ([...family].some((word) => records.has(word))) families.set(`${lang} ${alike[0]}`, family);
  }
  for (const family of families.values()) {
    for (const word of family) if (!records.has(word)) records.set(word, newRecord());
    const used = [...family].filter((word) => records.get(word).entries.length > 0);
    for (const word of family) used.forEach((form) => form !== word && records.get(word).forms.add(form));
  }
};

/**
 * The JSON-able index of these foods. `hiddenTexts(food)` gives texts that find a food but are never shown, and
 * `sameWords` lists groups of interchangeable words as [{lang, words}].
 */
export const buildIndex = (foods, { hiddenTexts = () => [], sameWords = [] } = {}) => {
  const { entries, nameCount } = listEntries(foods, hiddenTexts);
  const records = collectWords(entries);
  anchorNames(entries.slice(0, nameCount), records);
  linkForms(records, sameWords);

  const vocabulary = [...records.keys()].sort();
  const wordIds = new Map(vocabulary.map((word, id) => [word, id]));
  const idsOf = (someWords) => [...someWords].map((word) => wordIds.get(word));
  const perWord = (read) => vocabulary.map((word) => read(records.get(word), word));
  const foodEntries = foods.map(() => []);
  entries.forEach((entry, id) => foodEntries[entry.position].push(id));
  const lowLetters = (1 << HALF_ALPHABET) - 1;

  return {
    nameCount,
    vocabulary: vocabulary.join(' '),
    wordLanguages: packNumbers(perWord((record) => record.languages)),
    wordFoodCounts: packNumbers(perWord((record) => record.positions.size)),
    wordBestEntries: packNumbers(perWord((record) => record.entries[0] ?? entries.length)),
    wordLetters: packNumbers(
      vocabulary.map(letterSet).flatMap((letters) => [letters & lowLetters, letters >> HALF_ALPHABET]),
    ),
    wordSounds: packNumbers(vocabulary.map((word) => soundCode(soundOf(word)))),
    wordForms: packLists(perWord((record) => idsOf(record.forms))),
    wordEntries: packLists(perWord((record) => record.entries)),
    wordAnchors: packLists(perWord((record) => record.anchored)),
    entries: packLists(
      entries.map(({ lang, place, size, regions, words: entryWords }) => [
        place * ENTRY_LANGUAGES.length + ENTRY_LANGUAGES.indexOf(lang),
        size + SIZES_PER_REGION * regions,
        ...idsOf(entryWords),
      ]),
    ),
    nameHashes: packNumbers(entries.slice(0, nameCount).map((entry) => hashOf(entry.words.join('')))),
    entryFoods: packNumbers(entries.map((entry) => entry.position)),
    foodPopularity: packNumbers(foods.map(popularityOf)),
    foodEntries: packLists(foodEntries),
  };
};
