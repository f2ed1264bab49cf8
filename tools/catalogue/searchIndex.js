import { namesIn } from '../../model/foods/names.js';
import { buildIndex } from '../../model/foods/match/index/buildIndex.js';
import { splitCompound } from '../../model/foods/match/words/compounds.js';
import { words } from '../../model/foods/text.js';
import { SAME_WORDS } from './sameWords.js';

const SHORTEST_COMPOUND = 7;

const dutchWords = (food) => new Set(namesIn(food, 'nl').flatMap(words));

// Dutch writes compounds as one word. With their parts as hidden words, "kaas" also finds geitenkaas.
const compoundPartsFinder = (foods) => {
  const foodCounts = new Map();
  for (const food of foods) {
    for (const word of dutchWords(food)) foodCounts.set(word, (foodCounts.get(word) ?? 0) + 1);
  }
  return (food) => {
    const whole = dutchWords(food);
    const parts = [...whole]
      .filter((word) => word.length >= SHORTEST_COMPOUND)
      .flatMap((word) => splitCompound(word, (part) => foodCounts.get(part) ?? 0) ?? []);
    return [...new Set(parts)].filter((part) => !whole.has(part));
  };
};

/** The search index of the catalogue's foods, in asset order, each with its table's `description`. */
export const buildSearchIndex = (foods) => {
  const compoundParts = compoundPartsFinder(foods);
  const hiddenTexts = (food) => [food.description ?? '', compoundParts(food).join(' ')];
  return buildIndex(foods, { hiddenTexts, sameWords: SAME_WORDS });
};
