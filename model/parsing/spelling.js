// Reads a word that no food name has: as a typo, or as several words run together.
import { hasNonFoodEnding, headKind, rolesOfWord } from './phrasebook.js';
import { wordFacts } from './wordFacts.js';

const SHORTEST_TYPO = 4;
const CLOSE_TYPO = 1;
const SHORTEST_PART = 3;
const SHORTEST_HEAD = 4;
const LONGEST_PART = 13;
const SHORTEST_LIST = 14;
const LONGEST_LIST = 60;
const SOUND_ALIKE = 0.7;

/** Stricter than search, which can offer a list: here a wrong guess turns "phone" into a food. */
const greatestCost = (word, lang) => {
  if (hasNonFoodEnding(word, lang)) return SOUND_ALIKE;
  if (word.length <= 5) return 0.85;
  return word.length <= 7 ? CLOSE_TYPO : 1.6;
};

export const bestCorrection = (word, { lexicon, lang }) => {
  if (word.length < SHORTEST_TYPO) return null;
  const ranked = lexicon
    .corrections(word)
    .filter(({ cost }) => cost <= greatestCost(word, lang))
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

const isPart = (part, { lexicon, lang }) =>
  (lexicon.forms(part).length > 0 && wordFacts(lexicon, part).languages.includes(lang)) || rolesOfWord(part, lang).and;

/** A whole list typed as one word, perhaps with a typo in it: cuts out the known words that cover most of it. */
const splitList = (word, context) => {
  if (word.length < SHORTEST_LIST || word.length > LONGEST_LIST) return null;
  const best = [{ worth: 0, known: 0, parts: [] }];
  for (let end = 1; end <= word.length; end += 1) {
    for (let start = Math.max(0, end - LONGEST_PART); start <= end - SHORTEST_PART; start += 1) {
      if (!best[start]) continue;
      const part = word.slice(start, end);
      const isKnown = isPart(part, context);
      const isFood = isKnown && wordFacts(context.lexicon, part).isFood;
      const worth = best[start].worth + (isKnown ? part.length - (isFood ? 1.5 : 2.8) : -2);
      if (best[end] && best[end].worth >= worth) continue;
      const foods = (best[start].foods ?? 0) + (isFood ? 1 : 0);
      best[end] = {
        worth,
        foods,
        known: best[start].known + (isKnown ? part.length : 0),
        parts: [...best[start].parts, part],
      };
    }
  }
  const whole = best[word.length];
  return whole.foods >= 2 && whole.known >= word.length / 2 ? whole.parts : null;
};

const splitRun = (word, context) => {
  const parts = context.lexicon.split(word);
  return parts && isFoodRun(parts, context) ? parts : splitList(word, context);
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
