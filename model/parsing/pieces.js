// Turns terms into pieces: each run of food words becomes pieces of the kind 'food', and the rest passes through.
import { headKind } from './phrasebook.js';
import { segmentRun } from './segments.js';
import { foodTerm, isFoodTerm, isWord } from './terms.js';

const isSoft = (term) => term?.kind === 'soft';

const isComma = (term) => term?.text === ',';
const isBracket = (term) => term.text === '(' || term.text === ')';

/** The first term from `index` on, going by `step`, that is no soft word. */
const beyondSofts = (terms, index, step) => {
  let at = index;
  while (isSoft(terms[at]) && Math.abs(at - index) < 6) at += step;
  return terms[at];
};

/** A unit with no food after it is itself a food word: "ham slices", "a date bar", "2 bolletjes". */
const unitAsWord = (amount, before, next, context) => {
  const { unitTerm } = amount;
  const isBare = amount.count === null && amount.size === null;
  const word = foodTerm('word', unitTerm, context, { namedUnit: amount.unit });
  const isFood = word.facts.foodLanguages.includes(context.lang);
  const isSort = word.facts.forms.some((form) => headKind(form, context.lang));
  if (
    isFoodTerm(before) &&
    isBare &&
    next?.kind !== 'link' &&
    (!isFoodTerm(next) || isFood || unitTerm.text.endsWith('s'))
  ) {
    return [{ ...word, kind: isFood || isSort ? 'word' : 'soft' }];
  }
  const standsAlone = !isFoodTerm(before) && !isFoodTerm(next) && next?.kind !== 'link' && next?.kind !== 'amount';
  if (!standsAlone || !isFood) return [amount];
  return isBare ? [word] : [{ ...amount, unit: null, end: unitTerm.start }, word];
};

const expandAmounts = (terms, context) =>
  terms.flatMap((term, index) => {
    if (term.kind !== 'amount') return [term];
    const parts =
      term.unitTerm && !term.measure ? unitAsWord(term, terms[index - 1], terms[index + 1], context) : [term];
    return [...parts, ...term.softs];
  });

const shareAFood = (a, b, { lexicon }) => {
  const positions = lexicon.foodsWith(a.word);
  return [...lexicon.foodsWith(b.word)].some((position) => positions.has(position));
};

/** Commas and "and" beside describing words part no foods: "coffee, black", "a hot and spicy soup". */
const partsNothing = (terms, index, context) => {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if ((!isComma(term) && !term.is.and) || (!isSoft(previous) && !isSoft(next))) return false;
  const before = beyondSofts(terms, index - 1, -1);
  const after = beyondSofts(terms, index + 1, 1);
  if (isWord(before)) {
    const describesBefore = isSoft(next) && !isWord(after) && after?.kind !== 'amount';
    return describesBefore && (!next.facts.isFood || shareAFood(before, next, context));
  }
  const leadsOn = isSoft(previous) && (isSoft(next) || !previous.facts.isFood || before?.kind === 'amount');
  return leadsOn && !isComma(before) && (isWord(after) || isSoft(next));
};

const tidied = (allTerms, context) => {
  const terms = expandAmounts(
    allTerms.filter((term) => !isBracket(term)),
    context,
  );
  return terms.filter((term, index) => !term.is.praise && !partsNothing(terms, index, context));
};

/** The words of "a sweet treat" or "a light lunch" describe nothing that is eaten. */
const isEmptyRun = (run, before, next, { isSentence }) =>
  !run.some((term) => isWord(term) || term.facts?.isExactFood) &&
  (next?.kind === 'chatter' || (isSentence && (before?.kind !== 'amount' || next?.kind === 'amount')));

const isInRun = (term) => isFoodTerm(term) || term.kind === 'link' || term.kind === 'joiner';

export const readPieces = (allTerms, context) => {
  const pieces = [];
  let run = [];
  for (const term of [...tidied(allTerms, context), null]) {
    if (term && isInRun(term)) {
      run.push(term);
      continue;
    }
    // "From a fast food place" may say which sort of the food before it is meant.
    const isSource = pieces.slice(-2).some(({ is }) => is.from);
    const hasFood = run.some(isFoodTerm) && (isSource || !isEmptyRun(run, pieces[pieces.length - 1], term, context));
    pieces.push(...(hasFood ? segmentRun(run, context) : run).filter((piece) => !isFoodTerm(piece)));
    if (term) pieces.push(term);
    run = [];
  }
  return pieces;
};
