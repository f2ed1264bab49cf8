// What the writer and the reader of the index agree on.
import { LANGUAGES } from '../../names.js';

/** An entry is one name of a food in one language, or the food's hidden words (its table's description). */
export const HIDDEN = 'hidden';
/** A trade name is at home in every language. */
export const BRAND = 'brand';
export const ENTRY_LANGUAGES = [...LANGUAGES, HIDDEN, BRAND];

/** An entry's size and its regions share one number. */
export const SIZES_PER_REGION = 32;

export const languageBit = (lang) => 1 << ENTRY_LANGUAGES.indexOf(lang);

/** A word more in a name weighs as much as this many points of popularity: plain comes before elaborate. */
export const EXTRA_WORD_COST = 35;

export const HALF_ALPHABET = 13;

/** One bit for each letter from a to z that the word holds. */
export const letterSet = (word) => {
  let letters = 0;
  for (let place = 0; place < word.length; place++) {
    const letter = word.charCodeAt(place) - 97;
    if (letter >= 0 && letter < 26) letters |= 1 << letter;
  }
  return letters;
};
