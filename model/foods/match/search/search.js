// Search tries ever looser readings of the query, and stops as soon as a stricter one has answered.
import { LANGUAGES, namesIn } from '../../names.js';
import { words, wordsKey } from '../../text.js';
import { looseSplits, splitCompound } from '../words/compounds.js';
import { BANDS } from '../scores.js';
import { createResults } from './results.js';
import { FIT, foodCountWith, isHeld, termsFor, withCorrections } from '../words/terms.js';

const MOST_QUERY_WORDS = 16;
const LONGEST_CHANCE_PREFIX = 5;
const LIKELY_TYPO_COST = 1;
const SHORTEST_TELLING_PART = 5;
const FEW_RESULTS = 3;

const read = (indexes, queryWords) => indexes.map((index) => ({ index, terms: termsFor(index, queryWords) }));

const replaced = (queryWords, place, count, others) => [
  ...queryWords.slice(0, place),
  ...others,
  ...queryWords.slice(place + count),
];

const doubtfulPlaces = (reading) => {
  const indexes = reading.map(({ index }) => index);
  return reading[0].terms.flatMap(({ text, optional }, place) => (optional || isHeld(indexes, text) ? [] : [place]));
};

const corrected = (reading, places) =>
  reading.map(({ index, terms }) => ({
    index,
    terms: terms.map((term, place) =>
      places.includes(place)
        ? withCorrections(index, term, { unfinished: place === terms.length - 1, inContext: terms.length > 1 })
        : term,
    ),
  }));

// "Drpepper" is two words in the catalogue, and "kip filet" is one.
const addRespaced = (results, indexes, queryWords) => {
  const spacings = indexes.flatMap((index) => index.spacingsOf(queryWords.join('')));
  for (let place = 0; place + 1 < queryWords.length; place++) {
    const joined = queryWords[place] + queryWords[place + 1];
    if (indexes.some((index) => index.wordId(joined) >= 0)) spacings.push(replaced(queryWords, place, 2, [joined]));
  }
  const others = new Set(spacings.map((spacing) => spacing.join(' ')));
  others.delete(queryWords.join(' '));
  others.forEach((spacing) => results.addMatches(read(indexes, spacing.split(' ')), 'respaced'));
};

const hasLikelyCorrection = (reading, place) =>
  reading.some(({ terms }) => [...terms[place].fits.values()].some((fit) => fit <= FIT.typo + LIKELY_TYPO_COST));

const addGuesses = (results, indexes, queryWords, asTyped) => {
  const foodCount = (word) => foodCountWith(indexes, word);
  const doubtful = doubtfulPlaces(asTyped);
  const parts = queryWords.flatMap(
    (word, place) => ((doubtful.length === 0 || doubtful.includes(place)) && splitCompound(word, foodCount)) || [word],
  );
  const splits = parts.length > queryWords.length ? [read(indexes, parts)] : [];
  splits.forEach((split) => results.addMatches(split, 'split'));
  if (results.reaches(BANDS.prefix)) return;

  const respelt = corrected(asTyped, doubtful);
  if (doubtful.length > 0) results.addMatches(respelt);
  // A rare word that is in no generic match may be a slip too: the "brest" of "chicken brest".
  if (results.genericCountFrom(BANDS.typo) === 0)
    results.addMatches(
      corrected(
        asTyped,
        [...queryWords.keys()].filter((place) => foodCount(queryWords[place]) < FEW_RESULTS),
      ),
    );
  const puzzling = doubtful.find((place) => !hasLikelyCorrection(respelt, place));
  for (const halves of puzzling === undefined ? [] : looseSplits(queryWords[puzzling], foodCount)) {
    const split = read(indexes, replaced(queryWords, puzzling, 1, halves));
    results.addMatches(corrected(split, doubtfulPlaces(split)), 'split');
    if (halves.some((half) => half.length >= SHORTEST_TELLING_PART && foodCount(half) > 0)) splits.push(split);
  }

  if (doubtful.length > 0 && results.isEmpty()) splits.forEach(results.addParts);
  if (queryWords.length > 1) results.addParts(respelt);
};

// A short typo is often the start of some rare name by chance ("mik", mikado), so its corrections are listed below.
const mayBeSlip = (results, queryWords) =>
  queryWords.length === 1 &&
  queryWords[0].length <= LONGEST_CHANCE_PREFIX &&
  results.genericCountFrom(BANDS.prefix) < FEW_RESULTS &&
  !results.reaches(BANDS.wholeWord);

/** In Dutch, "tofu" matches the word in Tofu sedoso, but Zijdentofu holds it as well. */
const nameToShow = (matched, food, queryWords, lang) => {
  const own = namesIn(food, lang);
  if (own.length === 0 || own.includes(matched)) return matched;
  const letters = wordsKey(own[0]);
  const isForeign = () => LANGUAGES.some((other) => namesIn(food, other).includes(matched));
  return queryWords.every((word) => letters.includes(word)) && isForeign() ? own[0] : matched;
};

/** [{food, matchedName, score}], best first and each food once. Scores run from 0.6 to 1. */
export const searchIndexes = (indexes, query, options) => {
  const queryWords = words(query).slice(0, MOST_QUERY_WORDS);
  if (queryWords.length === 0) return [];
  const results = createResults(options);
  const asTyped = read(indexes, queryWords);
  results.addMatches(asTyped);
  if (!results.reaches(BANDS.exact)) addRespaced(results, indexes, queryWords);
  if (!results.reaches(BANDS.prefix)) addGuesses(results, indexes, queryWords, asTyped);
  else if (mayBeSlip(results, queryWords)) results.addMatches(corrected(asTyped, doubtfulPlaces(asTyped)));
  return results.best().map(({ index, entry, score }) => {
    const { name, food } = index.named(entry);
    return { food, matchedName: nameToShow(name, food, queryWords, options.lang), score };
  });
};
