// Word-level access to the search index, for the meal parser. Every word that goes in or comes out is folded, as
// `words()` gives it. A food is known here by its position, own foods after the catalogue's, so that many can be
// weighed without decoding any.
import { namesWithin } from './candidates.js';
import { splitCompound } from './compounds.js';
import { isLinkingWord } from './grammar.js';
import { HIDDEN } from './layout.js';
import { remembering } from './memo.js';
import { rankName } from './rankName.js';
import { corrections } from './spelling.js';
import { termsFor, wholeWordTerm } from './terms.js';

/** How many foods use this very word, in a name or among their hidden words. */
export const foodCountWith = (indexes, word) => {
  let count = 0;
  for (const index of indexes) {
    const id = index.wordId(word);
    if (id >= 0) count += Math.max(1, index.foodCountWith(id));
  }
  return count;
};

export const createLexicon = (indexes) => {
  const [catalogueIndex, ownIndex] = indexes;
  const size = indexes.reduce((sum, index) => sum + index.foodCount, 0);
  const offsetOf = (index) => (index.own ? catalogueIndex.foodCount : 0);
  const atPosition = (read) => (position) => {
    const index = position < catalogueIndex.foodCount ? catalogueIndex : ownIndex;
    return read(index, position - offsetOf(index));
  };
  const describe = (index, entry) => ({
    position: offsetOf(index) + entry.position,
    lang: entry.lang,
    isShown: entry.place === 0 && entry.lang !== HIDDEN,
    words: entry.wordIds.map((id) => index.vocabulary[id]),
  });
  const wholeTerms = (index, someWords) => termsFor(index, someWords).map(wholeWordTerm);

  const forms = remembering((word) => [
    ...new Set(indexes.flatMap((index) => index.formIds(word).map((id) => index.vocabulary[id]))),
  ]);
  const foodsWith = remembering((word) => {
    const positions = new Set();
    for (const index of indexes) {
      const offset = offsetOf(index);
      for (const wordId of index.formIds(word)) {
        for (const id of index.entriesWith(wordId)) positions.add(offset + index.positionOfEntry(id));
      }
    }
    return positions;
  });

  return {
    /** The number of positions. */
    size,
    foodAt: atPosition((index, position) => index.foodAt(position)),
    popularity: atPosition((index, position) => index.popularity(position)),
    timesLogged: atPosition((index, position) => index.timesLogged().get(position) ?? 0),
    isOwn: (position) => position >= catalogueIndex.foodCount,
    isLinkingWord,

    /** The indexed words that are this word, its plural, diminutive, gender or regional twin. Empty if unknown. */
    forms,
    /** Whether a name (not just a hidden description) uses a form of this word; with `lang`, a name in that language. */
    isNameWord: (word, lang = null) =>
      indexes.some((index) =>
        index.formIds(word).some((id) => (lang ? index.isUsedIn(id, lang) : index.bestEntryWith(id) < index.nameCount)),
      ),
    /** The Set of positions of the foods that use a form of this word, plain and popular foods first. Read only. */
    foodsWith,
    /** Inverse document frequency: about 2 for "cheese", and 8 for a word of one food or none. */
    rarity: (word) => {
      const count = forms(word).reduce((sum, form) => sum + foodCountWith(indexes, form), 0);
      return Math.log(1 + size / Math.max(1, count));
    },
    /** A food's names and then its hidden texts (lang 'hidden'), as [{position, lang, isShown, words}]. Read only. */
    entriesOf: remembering(
      atPosition((index, position) => index.entriesOf(position).map((id) => describe(index, index.entry(id)))),
    ),

    /** Every name that is made of some of these words, in any form and order, and of linking words. */
    namesWithin: (someWords) =>
      indexes.flatMap((index) =>
        namesWithin(index, wholeTerms(index, someWords)).map((entry) => describe(index, entry)),
      ),
    /**
     * The names that these words spell out in full, best first. Each also has `score` and `match`: 'exact', 'plural'
     * (another form, or other linking words) or 'reordered'.
     */
    named: (someWords, { lang = 'en' } = {}) => {
      if (someWords.length === 0 || someWords.some((word) => forms(word).length === 0 && !isLinkingWord(word)))
        return [];
      return indexes
        .flatMap((index) => {
          const terms = wholeTerms(index, someWords);
          return namesWithin(index, terms).map((entry) => rankName(index, entry, terms, { lang, respacing: null }));
        })
        .filter((found) => found?.band.match)
        .sort((a, b) => b.score - a.score)
        .map(({ index, entry, band, score }) => ({
          ...describe(index, entry),
          score,
          match: band.match,
        }));
    },

    /** What a misspelt word may stand for, as [{word, cost}], likeliest first. An ordinary typo costs 1. */
    corrections: (typed) =>
      indexes
        .flatMap((index) => corrections(index, typed).map(({ id, cost }) => ({ word: index.vocabulary[id], cost })))
        .sort((a, b) => a.cost - b.cost),
    /** The known words that a run-together word is made of, or null. */
    split: (word) => splitCompound(word, (part) => foodCountWith(indexes, part)),
  };
};
