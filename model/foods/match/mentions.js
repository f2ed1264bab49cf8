// Finds foods in running text, with the terms, candidates and ranking that Search uses for a query.
import { words } from '../text.js';
import { namesWithin } from './candidates.js';
import { remembering } from '../../basics/memo.js';
import { rankName } from './rankName.js';
import { createResults } from './search/results.js';
import { isLinkingWord } from './words/grammar.js';
import { PLAIN_SLIP_COST } from './words/spelling.js';
import { FIT, termFor, withCorrections } from './words/terms.js';

const SHORTEST_CUT_OFF = 3;
const MOST_COMPLETIONS = 6;
const MOST_SKIPPED_WORDS = 4;
const LIKELY_COST_GAP = 0.8;
const PARTLY_NAMED_FOODS = 3;

/** A correction that is far less likely than the best one is not worth a span. */
const withLikelyFits = (term) => {
  const best = Math.min(...term.fits.values());
  return { ...term, fits: new Map([...term.fits].filter(([, fit]) => fit <= best + LIKELY_COST_GAP)) };
};

const withCompletions = (index, term) => {
  const ids = [];
  for (let id = term.from; id < term.to && term.text.length >= SHORTEST_CUT_OFF; id++) ids.push(id);
  const likeliest = ids.sort((a, b) => index.bestEntryWith(a) - index.bestEntryWith(b)).slice(0, MOST_COMPLETIONS);
  return { ...term, fits: new Map([...term.fits, ...likeliest.map((id) => [id, FIT.prefix])]) };
};

const finished = (term) => ({ ...term, from: 0, to: 0 });

const memos = new WeakMap();

// Kept with the vocabulary, which outlasts every change to what a person has logged.
const memoOf = (index) => {
  if (!memos.has(index.vocabulary)) {
    const term = (text) => termFor(index, text, isLinkingWord(text));
    memos.set(index.vocabulary, {
      asTyped: remembering((text) => finished(term(text))),
      respelt: remembering((text) =>
        finished(withCompletions(index, withLikelyFits(withCorrections(index, term(text), { inContext: true })))),
      ),
      termsOf: remembering((name) =>
        words(name).flatMap((text) => (isLinkingWord(text) ? [] : termOf(index, { text }))),
      ),
      wordIdsOf: remembering(
        (position) =>
          new Set(
            index
              .entriesOf(position)
              .map(index.entry)
              .flatMap(({ regions, wordIds }) => (regions ? [] : wordIds)),
          ),
      ),
    });
  }
  return memos.get(index.vocabulary);
};

// A typed word is `{ from, to, text, mayBeMisspelt }`, where `from` and `to` are its places in the text's words.

const termOf = (index, { text, mayBeMisspelt }) => memoOf(index)[mayBeMisspelt ? 'respelt' : 'asTyped'](text);

/** Whether a word that no index holds is nearly sure to be a slip for one that it does. */
export const isPlainSlip = (index, text) =>
  [...memoOf(index).respelt(text).fits.values()].some((fit) => fit >= FIT.typo && fit <= FIT.typo + PLAIN_SLIP_COST);

/** A name's words without its linking ones. */
const keyIdsOf = ({ vocabulary }, { size, wordIds }) =>
  size === wordIds.length ? wordIds : wordIds.filter((id) => !isLinkingWord(vocabulary[id]));

const gapTo = (word, from, to) => Math.max(word.from - to, from - word.to, 0);

/** The typed words that spell a name around its anchor: for each word of the name, the nearest that is still free. */
const wordsAround = (anchor, anchorPlace, ids, typedById) => {
  const used = [anchor];
  let { from, to } = anchor;
  for (let place = 0; place < ids.length; place++) {
    if (place === anchorPlace) continue;
    let nearest = null;
    let least = MOST_SKIPPED_WORDS;
    for (const word of typedById.get(ids[place])) {
      const gap = gapTo(word, from, to) + (word.from < anchor.from === place < anchorPlace ? 0 : 0.5);
      if (gap >= least || used.some((other) => other.from < word.to && word.from < other.to)) continue;
      nearest = word;
      least = gap;
    }
    if (!nearest) return null;
    used.push(nearest);
    from = Math.min(from, nearest.from);
    to = Math.max(to, nearest.to);
  }
  return { from, to, used };
};

/**
 * Every name whose words all stand close together among `typed`, as `{ from, to, used, match }` with the match of
 * `rankName`. `canSpan(mention, entry)` refuses one before it is ranked.
 */
export const namesAmong = (index, typed, { lang, canSpan }) => {
  const typedById = new Map();
  for (const word of typed) {
    termOf(index, word).fits.forEach((_, id) => typedById.get(id)?.push(word) ?? typedById.set(id, [word]));
  }
  const isTyped = (id) => typedById.has(id);
  const links = typed.filter(({ text }) => isLinkingWord(text));
  const found = [];
  typedById.forEach((anchors, anchorId) => {
    index.anchoredAt(anchorId).forEach((id) => {
      const entry = index.entry(id);
      const ids = keyIdsOf(index, entry);
      if (!ids.every(isTyped)) return;
      for (const anchor of anchors) {
        const mention = wordsAround(anchor, ids.indexOf(anchorId), ids, typedById);
        if (!mention || !canSpan(mention, entry)) continue;
        const inside = links.filter(({ from, to }) => from > mention.from && to < mention.to);
        const terms = [...mention.used, ...inside].sort((a, b) => a.from - b.from).map((word) => termOf(index, word));
        const match = rankName(index, entry, terms, { lang, respacing: null });
        if (match) found.push(Object.assign(mention, { match }));
      }
    });
  });
  return found;
};

/** The best matches that have all these words, in a longer name, in several names or in a table's description. */
export const foodsNamedInPart = (indexes, typed, lang) => {
  const results = createResults({ lang, limit: PARTLY_NAMED_FOODS });
  results.addMatches(indexes.map((index) => ({ index, terms: typed.map((word) => termOf(index, word)) })));
  return results.best();
};

/** Whether a generic name of the food at this position, or its table's description, has the word. */
export const describesFood = (index, position, text) => {
  const ids = memoOf(index).wordIdsOf(position);
  return index.formIds(text).some((id) => ids.has(id));
};

/**
 * The English names that are made of one of `heads` and one of `modifiers`, each a list of English names, as
 * `{ entry, head, modifier, endsInHead }` with their places in those lists.
 */
export const namesJoining = (index, heads, modifiers) => {
  const { termsOf } = memoOf(index);
  const [headTerms, modifierTerms] = [heads, modifiers].map((names) => names.map(termsOf));
  return namesWithin(index, headTerms.concat(modifierTerms).flat()).flatMap((entry) => {
    if (entry.lang !== 'en' || entry.size < 2) return [];
    const ids = keyIdsOf(index, entry);
    for (const [head, terms] of headTerms.entries()) {
      const rest = ids.filter((id) => !terms.some((term) => term.fits.has(id)));
      if (rest.length !== ids.length - terms.length) continue;
      const spellsRest = (others) =>
        others.length === rest.length && others.every((term) => rest.some((id) => term.fits.has(id)));
      const modifier = modifierTerms.findIndex(spellsRest);
      if (modifier >= 0) return [{ entry, head, modifier, endsInHead: !rest.includes(ids[ids.length - 1]) }];
    }
    return [];
  });
};
