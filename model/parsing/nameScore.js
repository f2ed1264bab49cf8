// How well one food name fits a stretch of terms. Scores are in matched words, so that stretches can be compared.
import { LANGUAGES } from './languages/index.js';
import { maySpanJoiners, orderWorth } from './nameOrder.js';
import { rolesOfWord } from './phrasebook.js';
import { isDescribing, isFoodTerm, isWord, joinerOf } from './terms.js';
import { ingredientWords, isAlteredFood, wordFacts } from './wordFacts.js';

const WORTH = {
  inName: { word: 1, soft: 0.6 },
  elsewhereInFood: { word: 0.7, soft: 0.35 },
  inIngredients: 0.45,
  missing: { food: -0.95, word: -0.6, soft: -0.3, alteration: -0.45 },
  unexplainedAlteration: -0.4,
  untypedAlteration: -0.5,
  otherForm: -0.04,
  otherWordForIt: -0.2,
  // "Pâté" is not pâtes, however popular pasta is.
  onlyWordInOtherForm: -0.25,
  otherSort: -0.5,
  perTypo: -0.3,
  otherLanguage: -0.3,
  description: -0.35,
  unpopular: -0.27,
  ownFood: 0.3,
  perDoublingOfUse: 0.03,
  timesForHead: 1.6,
};

/** The least share of a name's words, weighted by rarity, that must have been typed. */
const LEAST_COVERAGE = 0.5;
export const SURE_TYPO_COST = 0.8;
const MOST_FOODS_FOR_ONE_WORD = 25;

/** A food word is never absorbed by another food's name, unless it is only a guess at a typo. */
export const mustBeNamed = (term) => isWord(term) && term.facts.isFood && !(term.typoCost > SURE_TYPO_COST);

export const placeIn = (nameWords, term, taken = 0) => {
  for (let place = 0; place < nameWords.length; place += 1) {
    if (!(taken & (1 << place)) && term.facts.forms.includes(nameWords[place])) return place;
  }
  return -1;
};

/** The name's words that were not typed: their cost, their summed rarity, and the joiners among them. */
const weighMissing = (name, taken, { lexicon }) => {
  const missing = { worth: 0, rarity: 0, joiners: [] };
  name.words.forEach((word, place) => {
    if (taken & (1 << place)) return;
    const is = rolesOfWord(word, name.lang);
    if (joinerOf(is)) missing.joiners.push(joinerOf(is));
    else if (isDescribing(is)) missing.worth += WORTH.missing[is.alteration ? 'alteration' : 'soft'];
    // A name that opens with a linking word does not mean it as one: "dés de jambon".
    else if ((place === 0 || !lexicon.isLinkingWord(word)) && !is.the) {
      const facts = wordFacts(lexicon, word);
      missing.worth += WORTH.missing[facts.isFood ? 'food' : 'word'];
      missing.rarity += facts.rarity;
    }
  });
  return missing;
};

const standing = (name, { lexicon, lang }) => {
  const use = WORTH.perDoublingOfUse * Math.min(4, Math.log2(1 + lexicon.timesLogged(name.position)));
  if (lexicon.isOwn(name.position)) return WORTH.ownFood + use;
  const language = name.lang === lang ? 0 : WORTH.otherLanguage;
  return (
    language +
    use +
    (name.isDescription ? WORTH.description : 0) +
    WORTH.unpopular * (1 - lexicon.popularity(name.position) / 100)
  );
};

/** One word stands for a longer name only if all foods with that word are alike: "basmati" does, "table" does not. */
const isTelling = ({ name, named }, { lexicon, lang }) => {
  if (named.length > 1 || named[0].facts.isFood) return true;
  const positions = lexicon.foodsWith(named[0].word);
  if (name.lang !== lang || positions.size > MOST_FOODS_FOR_ONE_WORD) return false;
  const { group } = lexicon.foodAt(name.position);
  return [...positions].filter((position) => lexicon.foodAt(position).group === group).length >= 0.6 * positions.size;
};

const formWorth = ({ words }, place, term) => {
  if (words[place] === term.word) return 0;
  if (!words[place].startsWith(term.word.slice(0, 3))) return WORTH.otherWordForIt;
  return words.length === 1 && term.facts.isExactFood ? WORTH.onlyWordInOtherForm : WORTH.otherForm;
};

/** With a head, rare words count for more, and the head most. */
const weightOf = (term, head) =>
  head ? (isWord(term) ? 0.55 + term.facts.rarity / 11 : 1) * (term === head ? WORTH.timesForHead : 1) : 1;

/** What a typed word that is not in the name is worth: null if the food knows nothing of it. */
const worthOutsideName = (term, { position }, { lexicon, foods }, head) => {
  if (term.facts.forms.length === 0 || term.typoCost > SURE_TYPO_COST) return null;
  if (lexicon.foodsWith(term.word).has(position)) return WORTH.elsewhereInFood[term.kind];
  if (!head || !isWord(term)) return null;
  const inside = ingredientWords(lexicon.foodAt(position), foods);
  return term.facts.forms.some((form) => inside.has(form)) ? WORTH.inIngredients : null;
};

/**
 * {name, score, named, leftOver, isComplete}: the terms found in the name, those that the food does not account for,
 * and whether the whole name was typed. Null if the name leaves out a typed food. Given the `head` of terms that are
 * known to mean one food, it may leave foods out.
 */
export const scoreName = (name, terms, context, head) => {
  const match = { name, score: 0, named: [], leftOver: [], isComplete: true };
  let taken = 0;
  let previous = -1;
  let rarity = 0;
  let isReordered = false;
  let hasJoiner = false;
  let usesDescription = false;
  for (const term of terms) {
    hasJoiner ||= term.kind === 'joiner';
    if (!isFoodTerm(term)) continue;
    const place = placeIn(name.words, term, taken);
    if (place >= 0) {
      taken |= 1 << place;
      isReordered ||= isWord(term) && place < previous;
      if (isWord(term)) previous = place;
      rarity += term.facts.rarity;
      match.score +=
        WORTH.inName[term.kind] * weightOf(term, head) +
        formWorth(name, place, term) +
        WORTH.perTypo * (term.typoCost ?? 0);
      match.named.push(term);
      continue;
    }
    if (!head && mustBeNamed(term)) return null;
    const worth = worthOutsideName(term, name, context, head);
    if (worth === null) match.leftOver.push(term);
    else usesDescription = true;
    match.score +=
      worth === null ? (term.is.alteration ? WORTH.unexplainedAlteration : 0) : worth * weightOf(term, head);
  }
  // An English "bar" is never the French sea bass.
  if (match.named.every(({ is }) => is.namedUnit && name.lang !== context.lang)) return null;

  const missing = weighMissing(name, taken, context);
  if (rarity < LEAST_COVERAGE * (rarity + missing.rarity)) return null;
  if (missing.rarity > 0 && !head && !isTelling(match, context)) return null;
  if (hasJoiner && !head && !maySpanJoiners(terms, match, missing, isReordered, context)) return null;
  if (!head) match.score += orderWorth(match, isReordered, missing, hasJoiner, context);
  // A description that happens to fit must not bring in a sugar-free or fried food that nobody asked for.
  const mayBeAltered = (usesDescription || name.isDescription) && !terms.some(({ is }) => is.alteration);
  if (mayBeAltered && isAlteredFood(context.lexicon.foodAt(name.position))) match.score += WORTH.untypedAlteration;
  // "Vegan chocolate" is not vegan hot chocolate: what was not typed must not make it another sort of food.
  const { group } = match.named[match.named.length - 1].facts;
  if (
    missing.worth < 0 &&
    group &&
    !LANGUAGES[name.lang].headFirst &&
    group !== context.lexicon.foodAt(name.position).group
  )
    match.score += WORTH.otherSort;
  match.isComplete = missing.rarity === 0;
  match.score += missing.worth + standing(name, context);
  return match;
};
