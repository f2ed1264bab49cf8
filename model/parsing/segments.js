// Cuts a run of words into foods. Every way to cut is weighed, so the longest known name wins without swallowing
// the start of the next: "peanut butter toast" is two foods, and so is "strawberries and cream cheese".
import { LANGUAGES } from './languages/index.js';
import { matchTerms, namesWithin } from './matching.js';
import { headKind } from './phrasebook.js';
import { isFoodTerm, isWord } from './terms.js';

const LONGEST_SEGMENT = 9;
const LONGEST_RUN = 18;
const SEGMENT_COST = 0.65;
/** Settles "butter bean soup" as a soup of butter beans, not as butter and bean soup. */
const BARE_HEAD_WORTH = 0.22;

/** Where both readings fit, "and" parts foods: "vodka and orange juice". */
const JOINER_COST = 0.3;

const UNLINKED_COST = 1.6;

const isUnknown = (term) => isWord(term) && term.facts.forms.length === 0 && !term.isGlued;

/**
 * A word that no food has may be a brand or an adjective, but only where those stand: before an English food and after
 * a French one. Elsewhere, and between two foods, it is an item of its own.
 */
const swallowsUnknown = (run, start, end, { lang, isSentence }) => {
  const words = run.slice(start, end).filter(isWord);
  if (isSentence || words.every(isUnknown)) return false;
  const [opens, closes] = [isUnknown(words[0]), isUnknown(words[words.length - 1])];
  return LANGUAGES[lang].headFirst
    ? opens || (closes && isWord(run[end]))
    : closes || (opens && isWord(run[start - 1]));
};

const weighSpan = (run, start, end, names, context) => {
  const terms = run.slice(start, end);
  if (!isFoodTerm(terms[0]) || !isFoodTerm(terms[terms.length - 1])) return null;
  // "Cocido" and "decaf" are foods only where they have no food to describe.
  const isOnlySoft = !terms.some(isWord);
  if (isOnlySoft && (isFoodTerm(run[start - 1]) || isFoodTerm(run[end]))) return null;
  if (terms.some(({ is }) => is.some) || swallowsUnknown(run, start, end, context)) return null;
  const found = matchTerms(terms, names, context);
  const isName =
    found && (found.named.length > 1 || (found.named[0]?.facts.isExactFood && !found.named[0].is.alteration));
  const match = !isOnlySoft || isName ? found : null;

  const isHead = terms.length === 1 && terms[0].facts.forms.some((form) => headKind(form, context.lang));
  const cost = SEGMENT_COST + (terms.some(({ kind }) => kind === 'joiner') ? JOINER_COST : 0);
  if (match) return { terms, match, worth: match.score - cost + (isHead ? BARE_HEAD_WORTH : 0) };
  const namesNoFood = terms.every((term) => term.kind !== 'joiner' && !(isWord(term) && term.facts.isFood));
  return namesNoFood ? { terms, match: null, worth: -UNLINKED_COST } : null;
};

const foodPiece = ({ terms, match }) => ({ kind: 'food', is: {}, terms, match });

/** Most runs are one name, word for word, which no way of cutting can beat. */
const isBeyondDoubt = (segment) => {
  const named = segment?.match?.named ?? [];
  const mostWorth = named.reduce((sum, term) => sum + (isWord(term) ? 1 : 0.6), 0);
  return (
    named.length > 0 &&
    named.length === segment.terms.filter(isFoodTerm).length &&
    segment.match.score > mostWorth - SEGMENT_COST / 2
  );
};

const cutWords = (terms, context) => {
  const names = namesWithin(terms, context);

  const whole = terms.length <= LONGEST_SEGMENT ? weighSpan(terms, 0, terms.length, names, context) : null;
  if (isBeyondDoubt(whole)) return [foodPiece(whole)];

  const best = [{ worth: 0, from: -1, segment: null }];
  for (let end = 1; end <= terms.length; end += 1) {
    const last = terms[end - 1];
    // Links and joiners may fall between segments; a word never may, and a soft word only as a last resort.
    const skipCost = isFoodTerm(last) ? (isWord(last) ? Infinity : UNLINKED_COST * 2) : 0;
    best[end] = { worth: best[end - 1].worth - skipCost, from: end - 1, segment: null };
    for (let start = Math.max(0, end - LONGEST_SEGMENT); start < end && isFoodTerm(last); start += 1) {
      const segment = weighSpan(terms, start, end, names, context);
      // On a tie the later start wins, which gives "fresh" to the food after it.
      const worth = segment ? best[start].worth + segment.worth : -Infinity;
      if (worth > best[end].worth + 1e-9) best[end] = { worth, from: start, segment };
    }
    if (best[end].worth === -Infinity) {
      best[end] = {
        worth: best[end - 1].worth - UNLINKED_COST,
        from: end - 1,
        segment: { terms: [last], match: null },
      };
    }
  }
  const pieces = [];
  for (let end = terms.length; end > 0; end = best[end].from) {
    const { segment } = best[end];
    pieces.unshift(segment ? foodPiece(segment) : terms[end - 1]);
  }
  return pieces;
};

const cutRun = (terms, context) => {
  // Links and joiners at either end are no part of any name.
  const [first, last] = [terms.findIndex(isFoodTerm), terms.findLastIndex(isFoodTerm)];
  if (first < 0) return terms;
  return [...terms.slice(0, first), ...cutWords(terms.slice(first, last + 1), context), ...terms.slice(last + 1)];
};

/** Long runs are cut in parts first, at a joiner where there is one, which keeps the time linear. */
const endOfPart = (terms, start) => {
  if (terms.length - start <= LONGEST_RUN) return terms.length;
  for (let end = start + LONGEST_RUN; end > start + LONGEST_RUN / 2; end -= 1) {
    if (terms[end].kind === 'joiner') return end;
  }
  return start + LONGEST_RUN;
};

/** The run as pieces of the kind 'food', {terms, match}, with the links and joiners that stand between them. */
export const segmentRun = (terms, context) => {
  const pieces = [];
  for (let start = 0; start < terms.length;) {
    const end = endOfPart(terms, start);
    pieces.push(...cutRun(terms.slice(start, end), context));
    start = end;
  }
  return pieces;
};
