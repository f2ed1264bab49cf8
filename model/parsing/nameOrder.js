// Whether typed words stand to each other as they do in a name: their order, and the joiners between them.
import { headKind } from './phrasebook.js';
import { isWord, joinerOf } from './terms.js';

const WORTH = {
  speltOut: 0.15,
  reordered: -0.15,
  // "Rice beans" and "egg tomato" are lists before they are "rice and beans" or "tomato egg".
  readsAsList: -0.8,
};

/** The joiners in a name that a typed one can stand for: "toast and egg" is not "toast with egg". */
const NAME_JOINERS = { and: ['and'], with: ['with', 'and', 'on'], madeOf: ['with'], on: ['on', 'with'] };

const isDishName = (name) => name.words.some((word) => headKind(word, name.lang) === 'dishes');

/** A name spans "and" or "with" only if it is typed in full, with some of it on either side. */
export const maySpanJoiners = (terms, match, missing, isReordered, { lexicon }) => {
  const isLoose = (term) => term.is.the || (isWord(term) && !match.named.includes(term));
  const first = terms.indexOf(match.named[0]);
  const last = terms.indexOf(match.named[match.named.length - 1]);
  const joiners = terms.filter(({ kind }) => kind === 'joiner');
  const isInside = (joiner) => terms.indexOf(joiner) > first && terms.indexOf(joiner) < last;
  if (missing.rarity > 0 || terms.slice(first).some(isLoose) || !joiners.every(isInside)) return false;
  if (lexicon.isOwn(match.name.position)) return true;
  if (isDishName(match.name) && match.named.filter(isWord).length > 2) return true;
  const isInName = ({ is }) => NAME_JOINERS[joinerOf(is)].some((joiner) => missing.joiners.includes(joiner));
  return !isReordered && joiners.length <= missing.joiners.length && joiners.every(isInName);
};

/** "Crisp apple" is no apple crisp: the word that an English name ends in must not merely describe. */
const endsInSoftWord = ({ name, named }) => {
  const isLastWord = (term) => term.facts.forms.includes(name.words[name.words.length - 1]);
  const isDescribing = (term) => !isWord(term) && !term.is.alteration;
  return (
    name.lang === 'en' &&
    !name.isDescription &&
    isWord(named[named.length - 1]) &&
    named.some((term) => isDescribing(term) && isLastWord(term))
  );
};

const isNamedAfterContents = ({ words }) => words.some((word) => word === 'milk' || headKind(word, 'en'));

/** "Eggs rice" and "greens tomato" are lists: in an English name, the foods before the last word are singular. */
const opensWithPlural = ({ name, named }) => {
  const [first] = named;
  const isPluralFood = isWord(first) && first.facts.isFood && first.word === `${name.words[0]}s`;
  return name.lang === 'en' && named.length > 1 && isPluralFood && !isNamedAfterContents(name);
};

const isSpeltOut = ({ name, named }, lexicon) =>
  named.length > 1 &&
  name.words.every((word) => lexicon.isLinkingWord(word) || named.some((term) => term.word === word));

/** People word a sandwich, a soup or a recipe of their own in any order. */
const isFreelyWorded = (name, lexicon) =>
  lexicon.isOwn(name.position) ||
  (isDishName(name) && !name.isDescription && lexicon.foodAt(name.position).group !== 'bread');

export const orderWorth = (match, isReordered, missing, hasJoiner, { lexicon }) => {
  const { name, named } = match;
  if (endsInSoftWord(match) || (!hasJoiner && opensWithPlural(match))) return WORTH.readsAsList;
  const leavesOut = (missing.joiners.length > 0 && !hasJoiner) || (missing.worth < 0 && named.length > 1);
  if (!isReordered && !leavesOut && !name.isDescription) return isSpeltOut(match, lexicon) ? WORTH.speltOut : 0;
  if (named.every((term) => isWord(term) && term.facts.isFood) && !isFreelyWorded(name, lexicon))
    return WORTH.readsAsList;
  return isReordered && !name.isDescription ? WORTH.reordered : 0;
};
