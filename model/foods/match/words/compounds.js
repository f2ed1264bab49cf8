// Takes run-together words apart: "almondmilk", "kipfilet", "tomatensoep".
import { isLinkingWord } from './grammar.js';

const SHORTEST_PART = 3;
const SHORTEST_SURE_PART = 4;
const SHORTEST_REST = 2;
const SHORT_PARTS = new Set(['ei', 'ui']);
const LONGEST_WORD = 40;
const MOST_PARTS = 4;
// Dutch may put these letters between the parts: varken-s-haas, rijst-e-pap.
const JOINTS = ['', 's', 'e', 'en', 'n'];

const bestSplit = (word, weightOf, partsLeft) => {
  let best = null;
  for (let cut = 2; cut <= word.length - 2; cut++) {
    const head = word.slice(0, cut);
    const headWeight = partsLeft < MOST_PARTS && isLinkingWord(head) ? 1 : weightOf(head);
    if (headWeight === 0) continue;
    for (const joint of JOINTS) {
      if (!word.startsWith(joint, cut)) continue;
      const tail = word.slice(cut + joint.length);
      const tailWeight = weightOf(tail);
      let rest = tailWeight > 0 ? { parts: [tail], weight: tailWeight } : null;
      if (!rest && partsLeft > 2) rest = bestSplit(tail, weightOf, partsLeft - 1);
      if (!rest) continue;
      const split = { parts: [head, ...rest.parts], weight: (headWeight * rest.weight) / (joint ? 4 : 1) };
      const fewer = best ? best.parts.length - split.parts.length : 1;
      if (fewer > 0 || (fewer === 0 && split.weight > best.weight)) best = split;
    }
  }
  return best;
};

/**
 * The two to four known words that make up this one, or null. `foodCount(word)` says how many foods use a word; the
 * split into the fewest and then the commonest words wins.
 */
export const splitCompound = (word, foodCount) => {
  if (word.length > LONGEST_WORD) return null;
  const weightOf = (part) => (part.length >= SHORTEST_PART || SHORT_PARTS.has(part) ? foodCount(part) : 0);
  return bestSplit(word, weightOf, MOST_PARTS)?.parts ?? null;
};

/** Up to two ways to read the word as a long known word next to a rest that may be misspelt: "peanu" and "butter". */
export const looseSplits = (word, foodCount) => {
  if (word.length > LONGEST_WORD) return [];
  const longestKnown = (partsAt, known) => {
    for (let length = word.length - SHORTEST_REST; length >= SHORTEST_SURE_PART; length--) {
      const parts = partsAt(length);
      if (foodCount(parts[known]) > 0) return [parts];
    }
    return [];
  };
  return [
    ...longestKnown((length) => [word.slice(0, length), word.slice(length)], 0),
    ...longestKnown((length) => [word.slice(0, -length), word.slice(-length)], 1),
  ];
};
