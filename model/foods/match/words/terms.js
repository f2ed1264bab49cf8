// A term is one typed word together with the indexed words that it can stand for.
import { isLinkingWord } from './grammar.js';
import { corrections } from './spelling.js';

/** How a term fits an indexed word, best first. A typo's fit is TYPO plus its cost. */
export const FIT = { same: 0, form: 1, prefix: 2, typo: 3, none: Infinity };

export const termFor = (index, text, optional) => {
  const fits = new Map();
  for (const id of index.formIds(text)) fits.set(id, index.vocabulary[id] === text ? FIT.same : FIT.form);
  const { from, to } = optional ? { from: 0, to: 0 } : index.prefixRange(text);
  return { text, optional, fits, from, to };
};

/** Linking words need not match, except a last one: it may be the start of the next word. */
export const termsFor = (index, queryWords) =>
  queryWords.map((word, place) => termFor(index, word, place < queryWords.length - 1 && isLinkingWord(word)));

export const withCorrections = (index, term, options) => {
  const fits = new Map(term.fits);
  for (const { id, cost } of corrections(index, term.text, options)) {
    if (!fits.has(id)) fits.set(id, FIT.typo + cost);
    for (const form of index.otherForms(id)) if (!fits.has(form)) fits.set(form, FIT.typo + cost + 0.1);
  }
  return { ...term, fits };
};

/** A word that an index holds is spelt correctly and is never corrected: "beer" is not read as "beef". */
export const isHeld = (indexes, word) => indexes.some((index) => index.holds(word));

/** How many foods use this very word, in a name or among their hidden words. */
export const foodCountWith = (indexes, word) =>
  indexes.reduce((count, index) => {
    const id = index.wordId(word);
    return id < 0 ? count : count + Math.max(1, index.foodCountWith(id));
  }, 0);

export const isKnown = (term) => term.optional || term.fits.size > 0 || term.to > term.from;

const fitOf = (term, wordId) => {
  const fit = term.fits.get(wordId) ?? FIT.none;
  return fit > FIT.prefix && wordId >= term.from && wordId < term.to ? FIT.prefix : fit;
};

/** The best fit of a term among some words, and the place of that word. `taken` has a bit for each used place. */
export const bestFit = (term, wordIds, taken = 0) => {
  let fit = FIT.none;
  let at = -1;
  for (let place = 0; place < wordIds.length; place++) {
    const candidate = place < 31 && taken & (1 << place) ? FIT.none : fitOf(term, wordIds[place]);
    if (candidate >= fit) continue;
    fit = candidate;
    at = place;
  }
  return { fit, at };
};
