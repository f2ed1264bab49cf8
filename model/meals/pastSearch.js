import { words } from '../foods/text.js';
import { allItems } from './tree.js';

/** The folded words that a meal or recipe is found by, each after a space. */
export const searchTextOf = (texts, items) => {
  const names = allItems(items).flatMap((item) => [item.label, item.food?.name, item.food?.nameEn]);
  return ` ${[...new Set(words([...texts, ...names].join(' ')))].join(' ')}`;
};

const SHORT_WORD = 3;
const MOST_TERMS = 8;

/** What a search text must contain. A longer word also counts inside another, as "soep" in "tomatensoep". */
export const searchTerms = (query) =>
  words(query)
    .slice(0, MOST_TERMS)
    .map((word) => (word.length > SHORT_WORD ? word : ` ${word}`));

export const holdsTerms = (searchText, terms) => terms.every((term) => searchText.includes(term));
