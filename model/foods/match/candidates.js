// Picks the few entries that are worth ranking. Entries are numbered best first, so every scan here stops early.
import { isLinkingWord } from './words/grammar.js';
import { FIT } from './words/terms.js';

const WIDE_PREFIX = 150;

const holds = (wordIds, term) => {
  const { fits, from, to } = term;
  for (let place = 0; place < wordIds.length; place++) {
    const id = wordIds[place];
    if ((id >= from && id < to) || fits.has(id)) return true;
  }
  return false;
};

const holdsAll = (wordIds, terms) => {
  for (let place = 0; place < terms.length; place++) if (!holds(wordIds, terms[place])) return false;
  return true;
};

const reach = (index, term) => {
  if (term.to - term.from > WIDE_PREFIX) return index.nameCount + term.to - term.from;
  let foods = 0;
  term.fits.forEach((_, id) => (foods += index.foodCountWith(id)));
  for (let id = term.from; id < term.to; id++) foods += index.foodCountWith(id);
  return foods;
};

// The rarest term supplies the entries, and the others are checked against each.
const plan = (index, terms) => {
  const required = terms.filter((term) => !term.optional);
  if (required.length === 1) return { driver: required[0], others: [] };
  const [driver, ...others] = required
    .map((term) => ({ term, foods: reach(index, term) }))
    .sort((a, b) => a.foods - b.foods)
    .map(({ term }) => term);
  return { driver, others };
};

// Keeps the `most` lowest numbers, in order.
const keepLowest = (lowest, number, most) => {
  let place = Math.min(lowest.length, most - 1);
  for (; place > 0 && lowest[place - 1] > number; place--) lowest[place] = lowest[place - 1];
  lowest[place] = number;
};

const bestNames = (index, wordIds, others, most) => {
  const best = [];
  let cutoff = index.nameCount;
  for (const wordId of wordIds) {
    if (index.bestEntryWith(wordId) >= cutoff) continue;
    const ids = index.entriesWith(wordId);
    for (let place = 0; place < ids.length && ids[place] < cutoff; place++) {
      if (others.length > 0 && !holdsAll(index.entry(ids[place]).wordIds, others)) continue;
      keepLowest(best, ids[place], most);
      if (best.length === most) cutoff = best[most - 1];
    }
  }
  return best;
};

const prefixWords = ({ from, to, fits }) => {
  const ids = [];
  for (let id = from; id < to; id++) if (!(fits.get(id) < FIT.prefix)) ids.push(id);
  return ids;
};

/** The names that hold no other words than these terms' whole words and linking words. */
export const namesWithin = (index, terms) => {
  const wordIds = new Set();
  terms.forEach(({ fits }) => fits.forEach((_, id) => wordIds.add(id)));
  const isCovered = (id) => wordIds.has(id) || isLinkingWord(index.vocabulary[id]);
  const found = [];
  wordIds.forEach((wordId) =>
    index.anchoredAt(wordId).forEach((id) => {
      const entry = index.entry(id);
      if (entry.size <= terms.length && entry.wordIds.every(isCovered)) found.push(entry);
    }),
  );
  return found;
};

/** Names that match every term: those that the terms spell out, the best `most` others, and those of favourite foods. */
export const namesMatching = (index, terms, most) => {
  const { driver, others } = plan(index, terms);
  const required = [driver, ...others];
  const ids = [
    ...bestNames(index, [...driver.fits.keys()], others, most),
    ...bestNames(index, prefixWords(driver), others, most),
  ];
  const found = new Set(ids.map(index.entry));
  const addIfMatching = (entry) => holdsAll(entry.wordIds, required) && found.add(entry);
  // With fewer than `most` matches, the scans above have seen them all.
  if (ids.length < most) return [...found];
  namesWithin(index, terms).forEach(addIfMatching);
  index.favouriteNames().forEach(addIfMatching);
  return [...found];
};

const foodsHolding = (index, term) => {
  const positions = new Set();
  for (const wordId of [...term.fits.keys(), ...prefixWords(term)]) {
    for (const id of index.entriesWith(wordId)) positions.add(index.positionOfEntry(id));
  }
  return positions;
};

/**
 * Foods that match every term somewhere among their names and hidden words, as [{position, entries}]. Only the `most`
 * popular foods of the rarest term are tried.
 */
export const foodsMatching = (index, terms, most) => {
  const { driver, others } = plan(index, terms);
  if (driver.to - driver.from > WIDE_PREFIX) return [];
  const positions = [...foodsHolding(index, driver)];
  if (positions.length > most) positions.sort((a, b) => index.popularity(b) - index.popularity(a)).length = most;
  return positions
    .map((position) => ({ position, entries: index.entriesOf(position).map(index.entry) }))
    .filter(({ entries }) => others.every((term) => entries.some((entry) => holds(entry.wordIds, term))));
};
