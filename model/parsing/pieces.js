// Turns terms into pieces: each run of food words becomes pieces of the kind 'food', and the rest passes through.
import { isFoodTerm } from './matching.js';
import { segmentRun } from './segments.js';
import { foodTerm } from './terms.js';

const isSoft = (term) => term?.kind === 'soft';
const isWord = (term) => term?.kind === 'word';
const isComma = (term) => term?.text === ',';
const isBracket = (term) => term.text === '(' || term.text === ')';

/** The first term from `index` on, going by `step`, that is no soft word. */
const beyondSofts = (terms, index, step) => {
  let at = index;
  while (isSoft(terms[at]) && Math.abs(at - index) < 6) at += step;
  return terms[at];
};

/** A unit with no food after it is itself a food word: "ham slices", "a date bar", "2 bolletjes". */
const withUnitsAsWords = (terms, context) =>
  terms.flatMap((term, index) => {
    if (term.kind !== 'amount' || !term.unitTerm || term.measure) return [term];
    const next = terms[index + 1];
    if (next && (isFoodTerm(next) || next.kind === 'link' || next.kind === 'amount')) return [term];
    const { unitTerm } = term;
    const followsFood = index > 0 && isFoodTerm(terms[index - 1]);
    const word = foodTerm('word', unitTerm, context, { namedUnit: term.unit });
    const isBare = term.count === null && term.size === null;
    if (followsFood) return isBare ? [{ ...word, kind: word.facts.isFood ? 'word' : 'soft' }] : [term];
    const isFood = word.facts.isFood && word.facts.languages.includes(context.lang);
    return isFood ? [...(isBare ? [] : [{ ...term, unit: null, end: unitTerm.start }]), word] : [term];
  });

/** Commas and "and" between describing words part no foods: "coffee, black", "a hot and spicy soup". */
const partsNothing = (terms, index) => {
  const term = terms[index];
  if (!isComma(term) && !term.is.and) return false;
  if (!isSoft(terms[index + 1]) && !isSoft(terms[index - 1])) return false;
  const before = beyondSofts(terms, index - 1, -1);
  const after = beyondSofts(terms, index + 1, 1);
  const isLoneFood = (soft) => isSoft(soft) && soft.facts.isFood;
  if (isWord(before))
    return isSoft(terms[index + 1]) && !isWord(after) && after?.kind !== 'amount' && !isLoneFood(terms[index + 1]);
  const leadsOn = isSoft(terms[index - 1]) && (isSoft(terms[index + 1]) || !isLoneFood(terms[index - 1]));
  return leadsOn && !isComma(before) && (isWord(after) || isSoft(terms[index + 1]));
};

const tidied = (allTerms, context) => {
  const terms = withUnitsAsWords(
    allTerms.filter((term) => !isBracket(term)),
    context,
  ).flatMap((term) => (term.kind === 'amount' ? [term, ...term.softs.filter(({ is }) => !is.praise)] : [term]));
  return terms.filter((term, index) => !partsNothing(terms, index) && !term.is.praise);
};

/** The words of "a sweet treat" or "a light lunch" describe nothing that is eaten. */
const isEmptyRun = (run, next) => run.every((term) => !isWord(term)) && next?.kind === 'chatter';

const isInRun = (term) => isFoodTerm(term) || term.kind === 'link' || term.kind === 'joiner';

export const readPieces = (allTerms, context) => {
  const pieces = [];
  let run = [];
  for (const term of [...tidied(allTerms, context), null]) {
    if (term && isInRun(term)) {
      run.push(term);
      continue;
    }
    const hasFood = run.some(isFoodTerm) && !isEmptyRun(run, term);
    pieces.push(...(hasFood ? segmentRun(run, context) : run).filter((piece) => !isFoodTerm(piece)));
    if (term) pieces.push(term);
    run = [];
  }
  return pieces;
};
