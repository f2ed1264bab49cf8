// Reads a word that no food name has: as a typo, or as several words run together.
import { hasNonFoodEnding, headKind, rolesOfWord } from './phrasebook.js';
import { wordFacts } from './wordFacts.js';

const SHORTEST_TYPO = 4;
const CLOSE_TYPO = 1;
const SHORTEST_PART = 3;
const SHORTEST_HEAD = 4;
const LONGEST_RUN = 60;

/** Stricter than search, which can offer a list: here a wrong guess turns "phone" into a food. */
const greatestCost = (word) => {
  if (word.length <= 5) return 0.85;
  return word.length <= 7 ? CLOSE_TYPO : 1.6;
};

const bestCorrection = (word, { lexicon, lang }) => {
  if (word.length < SHORTEST_TYPO || hasNonFoodEnding(word, lang)) return null;
  const ranked = lexicon
    .corrections(word)
    .filter(({ cost }) => cost <= greatestCost(word))
    .map(({ word: text, cost }) => ({ text, cost, facts: wordFacts(lexicon, text) }))
    .filter(({ facts }) => facts.isName);
  const doubt = ({ cost, facts }) =>
    cost + (facts.languages.includes(lang) ? 0 : 0.5) + (facts.isFood ? 0 : 0.2) + facts.rarity / 20;
  const best = ranked.sort((a, b) => doubt(a) - doubt(b))[0];
  return best && (best.facts.languages.includes(lang) || best.cost <= 0.6) ? best : null;
};

/** "Laptop" and "hamster" are made of known words too, but not of foods. */
const isFoodRun = (parts, { lexicon, lang }) => {
  const facts = parts.map((part) => wordFacts(lexicon, part));
  const last = parts.length - 1;
  const foodCount = facts.filter(({ isFood }) => isFood).length;
  return (
    facts.every(({ isName }, place) => isName || rolesOfWord(parts[place], lang).descriptor) &&
    (facts[last].isFood ||
      headKind(parts[last], lang) !== null ||
      foodCount >= 2 ||
      (foodCount === 1 && parts[0].length > 4))
  );
};

/** The index splits a word in three at most, so foods are peeled off the front of a longer run. */
const splitRun = (word, context, failed = new Set()) => {
  if (word.length > LONGEST_RUN || failed.has(word)) return null;
  const parts = context.lexicon.split(word);
  if (parts && isFoodRun(parts, context)) return parts;
  for (let cut = word.length - 3 * SHORTEST_PART; cut >= SHORTEST_PART; cut -= 1) {
    const first = word.slice(0, cut);
    if (context.lexicon.forms(first).length === 0 || !wordFacts(context.lexicon, first).isName) continue;
    const rest = splitRun(word.slice(cut), context, failed);
    if (rest) return [first, ...rest];
  }
  failed.add(word);
  return null;
};

/** An unknown kind of a known food: "blorksoep" is still a soup. */
const splitOffHead = (word, { lang }) => {
  for (let cut = SHORTEST_PART; cut <= word.length - SHORTEST_HEAD; cut += 1) {
    if (lang === 'nl' && headKind(word.slice(cut), lang)) return [word.slice(0, cut), word.slice(cut)];
  }
  return null;
};

/** {parts} for a run of words, {correction: {text, cost}} for a typo, or null. */
export const respell = (word, context) => {
  const isDescribed = wordFacts(context.lexicon, word).forms.length > 0;
  const correction = bestCorrection(word, context);
  const closest = isDescribed && !correction?.facts.isFood ? 0.6 : CLOSE_TYPO;
  if (correction && correction.cost <= closest) return { correction };
  const parts = splitRun(word, context);
  if (parts) return { parts };
  if (isDescribed) return null;
  if (correction) return { correction };
  const withHead = splitOffHead(word, context);
  return withHead && { parts: withHead };
};
