// Search tries ever looser readings of the query, and stops as soon as a stricter one has answered.
import { namesIn } from '../names.js';
import { words } from '../text.js';
import { foodsMatching, namesMatching, namesWithin } from './candidates.js';
import { splitCompound } from './compounds.js';
import { foodCountWith } from './lexicon.js';
import { BANDS, rankFood, rankName, rankPart } from './ranking.js';
import { isKnown, termsFor, withCorrections } from './terms.js';

const MOST_QUERY_WORDS = 24;
const FEWEST_CANDIDATES = 30;
const CANDIDATES_PER_RESULT = 3;
const FOODS_TRIED = 120;

// "vanille suiker" may be written as one word in the catalogue.
const joinedReadings = (indexes, queryWords) =>
  queryWords.slice(1).flatMap((word, before) => {
    const joined = queryWords[before] + word;
    const isWord = indexes.some((index) => index.wordId(joined) >= 0);
    return isWord ? [[...queryWords.slice(0, before), joined, ...queryWords.slice(before + 2)]] : [];
  });

const splitReading = (indexes, queryWords, maySplit) => {
  const parts = queryWords.flatMap(
    (word, place) => (maySplit(place) && splitCompound(word, (part) => foodCountWith(indexes, part))) || [word],
  );
  return parts.length > queryWords.length ? parts : null;
};

const createResults = () => {
  const bestPerFood = new Map();
  const results = {
    topScore: 0,
    count: () => bestPerFood.size,
    has: (index, position) => bestPerFood.has(index.own ? ~position : position),
    add: (match) => {
      if (!match) return;
      const key = match.index.own ? ~match.entry.position : match.entry.position;
      if (!(bestPerFood.get(key)?.score >= match.score)) bestPerFood.set(key, match);
      if (match.score > results.topScore) results.topScore = match.score;
    },
    best: (limit) =>
      [...bestPerFood.values()].sort((a, b) => b.score - a.score || a.entry.id - b.entry.id).slice(0, limit),
  };
  return results;
};

/** [{food, matchedName, score}], best first and each food once. Scores run from 0.6 to 1. */
export const searchIndexes = (indexes, query, { lang, limit }) => {
  const queryWords = words(query).slice(0, MOST_QUERY_WORDS);
  if (queryWords.length === 0) return [];
  const results = createResults();
  const most = Math.max(FEWEST_CANDIDATES, CANDIDATES_PER_RESULT * limit);

  // A reading holds the query's terms for each index.
  const read = (someWords) => indexes.map((index) => ({ index, terms: termsFor(index, someWords) }));
  const correct = (reading, mayBeWrong) =>
    reading.map(({ index, terms }) => ({
      index,
      terms: terms.map((term, place) =>
        !term.optional && mayBeWrong(place)
          ? withCorrections(index, term, { unfinished: place === terms.length - 1 })
          : term,
      ),
    }));
  const collect = (reading, respacing = null) => {
    const context = { lang, respacing };
    const possible = reading.filter(({ terms }) => terms.every(isKnown));
    for (const { index, terms } of possible) {
      for (const entry of namesMatching(index, terms, most)) results.add(rankName(index, entry, terms, context));
    }
    if (results.count() >= limit) return;
    for (const { index, terms } of possible) {
      for (const food of foodsMatching(index, terms, FOODS_TRIED)) {
        if (!results.has(index, food.position)) results.add(rankFood(index, food, terms, context));
      }
    }
  };
  const collectParts = (reading) => {
    for (const { index, terms } of reading) {
      for (const entry of namesWithin(index, terms)) results.add(rankPart(index, entry, terms, { lang }));
    }
  };

  const asTyped = read(queryWords);
  const isUnknown = (place) => !asTyped.some(({ terms }) => isKnown(terms[place]));
  collect(asTyped);
  if (results.topScore < BANDS.exact.floor) {
    for (const joined of joinedReadings(indexes, queryWords)) collect(read(joined), 'joined');
  }

  if (results.topScore < BANDS.prefix.floor) {
    const hasUnknown = queryWords.some((_, place) => isUnknown(place));
    const parts = splitReading(indexes, queryWords, hasUnknown ? isUnknown : () => true);
    const split = parts && read(parts);
    if (split) collect(split, 'split');
    // A word that the index knows is taken as spelt correctly: "beer" is never read as "beef".
    const corrected = hasUnknown && results.topScore < BANDS.prefix.floor ? correct(asTyped, isUnknown) : asTyped;
    if (corrected !== asTyped) collect(corrected);
    if (results.count() === 0) {
      collectParts(corrected);
      if (split && hasUnknown) collectParts(split);
    }
  }

  return results.best(limit).map(({ index, entry, score }) => {
    const food = index.foodAt(entry.position);
    return { food, matchedName: namesIn(food, entry.lang)[entry.place], score };
  });
};
