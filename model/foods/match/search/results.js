// Gathers the matches of one search, keeping the best for each food.
import { foodsMatching, namesMatching, namesWithin } from '../candidates.js';
import { rankFood, rankPart } from './rankLoose.js';
import { rankName } from '../rankName.js';
import { isKnown } from '../words/terms.js';

const FEWEST_CANDIDATES = 30;
const CANDIDATES_PER_RESULT = 3;
const FOODS_TRIED = 120;

const keyOf = (index, position) => (index.own ? ~position : position);

/** A `reading` is one way to take the query: [{index, terms}], with its terms for each index. */
export const createResults = ({ lang, limit }) => {
  const most = Math.max(FEWEST_CANDIDATES, CANDIDATES_PER_RESULT * limit);
  const bestPerFood = new Map();
  let topScore = 0;

  const add = (match) => {
    if (!match) return;
    const key = keyOf(match.index, match.entry.position);
    if (!(bestPerFood.get(key)?.score >= match.score)) bestPerFood.set(key, match);
    if (match.score > topScore) topScore = match.score;
  };

  return {
    isEmpty: () => bestPerFood.size === 0,
    genericCountFrom: (band) =>
      [...bestPerFood.values()].filter(({ score, entry }) => score >= band.floor && !entry.regions).length,
    reaches: (band) => topScore >= band.floor,

    /** Adds the foods that match every term. */
    addMatches: (reading, respacing = null) => {
      const context = { lang, respacing };
      const possible = reading.filter(({ terms }) => terms.every(isKnown));
      for (const { index, terms } of possible) {
        for (const entry of namesMatching(index, terms, most)) add(rankName(index, entry, terms, context));
      }
      if (bestPerFood.size >= limit) return;
      for (const { index, terms } of possible) {
        for (const food of foodsMatching(index, terms, FOODS_TRIED)) {
          if (!bestPerFood.has(keyOf(index, food.position))) add(rankFood(index, food, terms, context));
        }
      }
    },

    /** Adds the foods whose name is only a part of the query. */
    addParts: (reading) => {
      for (const { index, terms } of reading) {
        for (const entry of namesWithin(index, terms)) add(rankPart(index, entry, terms, { lang }));
      }
    },

    /** The best matches, as `rankName` gives them. */
    best: () => [...bestPerFood.values()].sort((a, b) => b.score - a.score || a.entry.id - b.entry.id).slice(0, limit),
  };
};
