import { HIDDEN } from '../foods/match/index/layout.js';
import { deniesNext, deniesPrevious, isLinkingWord } from '../foods/match/words/grammar.js';
import { words } from '../foods/text.js';

// A term is a typed word with its other forms, such as its singular, as far as the catalogue knows them.

const MOST_TERMS = 8;
const SHORT_WORD = 3;
// The catalogue's hidden text that holds the parts of a food's Dutch compounds.
const COMPOUND_PARTS = 1;
const OF = ['de', 'd'];

const isDenied = (list, at) => deniesNext(list[at - 1]) || deniesPrevious(list[at + 1]);

export const termsOf = (typed, { indexes: [index] }) => {
  const all = words(typed).map((text, at, list) => ({ text, denied: isDenied(list, at) }));
  const telling = all.filter(({ text }) => !isLinkingWord(text));
  return (telling.length > 0 ? telling : all).slice(0, MOST_TERMS).map(({ text, denied }) => {
    const ids = index.formIds(text);
    const others = ids.length > 0 ? ids.map((id) => index.vocabulary[id]) : [text.replace(/(...)s$/, '$1')];
    return { text, denied, ids, forms: new Set([text, ...others].flatMap((form) => [form, `${form}s`])) };
  });
};

// How a term can fit a name, which is a list of words. The strictest comes first.

/** "Sugar-free" has no sugar, and "eggplant" no egg. */
export const asWord = (term, name) =>
  name.some((word, at) => term.forms.has(word) && isDenied(name, at) === term.denied);

/** Named as what a dish is made of or comes with: "tortilla de patatas", but not the "pommes" of "pommes de terre". */
export const asIngredient = (term, name) =>
  name.some((word, at) => term.forms.has(word) && isLinkingWord(name[at - 1]) && !OF.includes(name[at + 1]));

export const asAnyWord = (term, name) => name.some((word) => term.forms.has(word));

export const asStart = (term, name) => name.some((word) => term.forms.has(word) || word.startsWith(term.text));

/** A longer term also counts inside a word, as "soep" in "tomatensoep". */
export const asPart = (term, name) =>
  asStart(term, name) || (term.text.length > SHORT_WORD && name.some((word) => word.includes(term.text)));

export const fitsOne = (names, terms, fits) => names.some((name) => terms.every((term) => fits(term, name)));

const entriesWithAll = (terms, index) => {
  const lists = terms.map(({ ids }) => ids.flatMap((id) => index.entriesWith(id)));
  const nameOf = ({ wordIds }) => wordIds.map((id) => index.vocabulary[id]);
  return lists
    .reduce((shortest, list) => (list.length < shortest.length ? list : shortest), lists[0] ?? [])
    .map((id) => index.entry(id))
    .filter((entry) => fitsOne([nameOf(entry)], terms, asWord));
};

const isWholeName = (entry, terms) => entry.lang !== HIDDEN && entry.size === terms.length;

/** The catalogue's foods that have just these words as a name, best-known first. */
export const foodsCalled = (terms, { catalogue, indexes: [index] }) =>
  entriesWithAll(terms, index)
    .filter((entry) => isWholeName(entry, terms))
    .sort((one, other) => one.id - other.id)
    .map((entry) => catalogue.at(entry.position));

export const foodCalled = (terms, foods) => foodsCalled(terms, foods)[0] ?? null;

/**
 * Tells of a food id whether its name in one of the four languages has all the terms. Its other names count only in
 * full, or "red" would find every apple by "red apple".
 */
export const foodsNamedWith = (terms, { catalogue, indexes: [index] }) => {
  const isMainName = ({ lang, place, regions }) => !regions && place === (lang === HIDDEN ? COMPOUND_PARTS : 0);
  const entries = entriesWithAll(terms, index).filter((entry) => isMainName(entry) || isWholeName(entry, terms));
  const positions = new Set(entries.map((entry) => entry.position));
  return (foodId) => positions.has(catalogue.positionOf(foodId));
};
