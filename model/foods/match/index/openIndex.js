// Reads what buildIndex wrote. Words and entries are known by number; everything but the vocabulary unpacks on use.
import { LANGUAGES, namesIn } from '../../names.js';
import { regionBits } from '../../regions.js';
import { baseForms } from '../words/grammar.js';
import { BRAND, ENTRY_LANGUAGES, HALF_ALPHABET, languageBit, SIZES_PER_REGION } from './layout.js';
import { once, remembering } from '../../../basics/memo.js';
import { hashOf, numberAt, openLists, placesOf } from './packing.js';

const LAST_CHARACTER = '\uffff';

export const firstNotBefore = (sorted, text) => {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < text) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** `at(position)` gives the indexed foods, and `own` says that they are the person's. The catalogue adds the rest. */
export const openIndex = (asset, { at, localName, region = null, own = false }) => {
  const vocabulary = asset.vocabulary === '' ? [] : asset.vocabulary.split(' ');
  const otherForms = openLists(asset.wordForms);
  const anchoredAt = openLists(asset.wordAnchors);
  const positionOfEntry = (id) => numberAt(asset.entryFoods, id);
  const entry = openLists(asset.entries, (numbers, id) => ({
    id,
    position: positionOfEntry(id),
    lang: ENTRY_LANGUAGES[numbers[0] % ENTRY_LANGUAGES.length],
    place: Math.floor(numbers[0] / ENTRY_LANGUAGES.length),
    size: numbers[1] % SIZES_PER_REGION,
    // Only a local name has regions.
    regions: Math.floor(numbers[1] / SIZES_PER_REGION),
    wordIds: numbers.slice(2),
  }));

  const wordId = (word) => {
    const id = firstNotBefore(vocabulary, word);
    return vocabulary[id] === word ? id : -1;
  };
  const isUsedIn = (id, lang) => (numberAt(asset.wordLanguages, id) & languageBit(lang)) !== 0;

  const formIds = remembering((word) => {
    const id = wordId(word);
    if (id >= 0) return [id, ...otherForms(id)];
    const ids = new Set();
    for (const lang of LANGUAGES) {
      for (const base of baseForms(word, lang)) {
        const baseId = wordId(base);
        if (baseId < 0) continue;
        if (!isUsedIn(baseId, lang) && word !== `${base}s`) continue;
        ids.add(baseId);
        otherForms(baseId).forEach((form) => ids.add(form));
      }
    }
    return [...ids];
  });

  const named = remembering(({ position, lang, place, regions, wordIds }) => {
    if (!regions) return { name: namesIn(at(position), lang)[place], food: at(position) };
    const { name, food } = localName(position, place);
    const spelt = name || wordIds.map((id) => vocabulary[id]).join(' ');
    return { name: spelt.replace(lang === BRAND ? /(^| )./g : /^./, (first) => first.toUpperCase()), food };
  });

  return {
    own,
    region: regionBits([region]),
    /** An entry's `{ name, food }`. */
    named,
    vocabulary,
    /** Entries from this number on hold hidden words. */
    nameCount: asset.nameCount,
    entry,
    positionOfEntry,
    wordId,
    /** Whether a name or a hidden text has this very word. */
    holds: (word) => wordId(word) >= 0 && numberAt(asset.wordFoodCounts, wordId(word)) > 0,
    /** The languages that use a word, as bits. */
    languagesOf: (id) => numberAt(asset.wordLanguages, id),
    /** The word itself and its plurals, singulars and other forms, as far as the index has them. */
    formIds,
    otherForms,
    /** The words that start with this text are those from `from` up to, but without, `to`. */
    prefixRange: (text) => ({
      from: firstNotBefore(vocabulary, text),
      to: firstNotBefore(vocabulary, text + LAST_CHARACTER),
    }),
    /** The entries that hold a word, best first. */
    entriesWith: openLists(asset.wordEntries),
    /** The names whose rarest word this is. */
    anchoredAt,
    entriesOf: openLists(asset.foodEntries),
    bestEntryWith: (id) => numberAt(asset.wordBestEntries, id),
    foodCountWith: (id) => numberAt(asset.wordFoodCounts, id),
    popularity: (position) => numberAt(asset.foodPopularity, position),
    /** The words of each name that has just these letters, wherever its spaces fall. */
    spacingsOf: (letters) =>
      placesOf(asset.nameHashes, hashOf(letters))
        .map((id) => entry(id).wordIds.map((word) => vocabulary[word]))
        .filter((nameWords) => nameWords.join('') === letters),
    wordsWithSound: (code) => placesOf(asset.wordSounds, code),
    letterSets: once(() => {
      const sets = [];
      for (let place = 0; place < asset.wordLetters.length; place += 2) {
        sets.push(numberAt(asset.wordLetters, place) | (numberAt(asset.wordLetters, place + 1) << HALF_ALPHABET));
      }
      return sets;
    }),
  };
};
