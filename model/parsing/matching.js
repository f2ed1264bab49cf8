// Which food a stretch of terms names, and how well. Scores are in matched words, so that stretches can be compared.
import { headKind, rolesOfWord } from './phrasebook.js';
import { isDescribing, joinerOf } from './terms.js';
import { wordFacts } from './wordFacts.js';

const WORTH = {
  inName: { word: 1, soft: 0.6 },
  elsewhereInFood: { word: 0.7, soft: 0.35 },
  missing: { food: -0.95, word: -0.6, soft: -0.3 },
  unexplainedAlteration: -0.1,
  otherForm: -0.04,
  reordered: -0.25,
  joinerLeftOut: -0.6,
  otherLanguage: -0.22,
  unpopular: -0.18,
  ownFood: 0.3,
  perDoublingOfUse: 0.03,
};
const LEAST_COVERAGE = 0.5;
const FOODS_TRIED = 24;

export const isFoodTerm = (term) => term.facts !== undefined;

const placeIn = (nameWords, term, taken) => {
  const { forms } = term.facts;
  for (let place = 0; place < nameWords.length; place += 1) {
    if (!(taken & (1 << place)) && forms.includes(nameWords[place])) return place;
  }
  return -1;
};

/** The cost of the name's words that were not typed, and how much of the name they are. */
const weighMissing = (name, taken, { lexicon }) => {
  const missing = { worth: 0, rarity: 0, hasJoiner: false };
  name.words.forEach((word, place) => {
    if (taken & (1 << place)) return;
    const is = rolesOfWord(word, name.lang);
    if (joinerOf(is)) missing.hasJoiner = true;
    else if (isDescribing(is)) missing.worth += WORTH.missing.soft;
    else if (!lexicon.isLinkingWord(word) && !is.the) {
      const facts = wordFacts(lexicon, word);
      missing.worth += facts.isFood ? WORTH.missing.food : WORTH.missing.word;
      missing.rarity += facts.rarity;
    }
  });
  return missing;
};

const standing = (name, { lexicon, lang }) => {
  const use = WORTH.perDoublingOfUse * Math.min(4, Math.log2(1 + lexicon.timesLogged(name.position)));
  if (lexicon.isOwn(name.position)) return WORTH.ownFood + use;
  const language = name.lang === lang ? 0 : WORTH.otherLanguage;
  return language + use + WORTH.unpopular * (1 - lexicon.popularity(name.position) / 100);
};

export const isDishName = (name) => name.words.some((word) => headKind(word, name.lang) === 'dishes');

/**
 * Scores one name against the terms. Null if it leaves out a typed food, unless `isLenient`.
 * `leftOver` lists the typed words that the food does not account for.
 */
const scoreName = (name, terms, context, isLenient) => {
  const { lexicon } = context;
  const match = { name, score: 0, named: [], leftOver: [], isComplete: true };
  let taken = 0;
  let previous = -1;
  let rarity = 0;
  let isReordered = false;
  let hasJoiner = false;
  for (const term of terms) {
    hasJoiner ||= term.kind === 'joiner';
    if (!isFoodTerm(term)) continue;
    const place = placeIn(name.words, term, taken);
    if (place >= 0) {
      taken |= 1 << place;
      isReordered ||= place < previous && term.kind === 'word';
      if (term.kind === 'word') previous = place;
      rarity += term.facts.rarity;
      match.score += WORTH.inName[term.kind] + (name.words[place] === term.word ? 0 : WORTH.otherForm);
      match.named.push(term);
      continue;
    }
    const isElsewhere = term.facts.forms.length > 0 && lexicon.foodsWith(term.word).has(name.position);
    const isOtherFood = term.kind === 'word' && term.facts.isFood;
    if (isOtherFood && !isLenient && !(isElsewhere && isSecondName(term, name, context))) return null;
    if (isElsewhere) match.score += WORTH.elsewhereInFood[term.kind];
    else match.leftOver.push(term);
    if (!isElsewhere && term.is.alteration) match.score += WORTH.unexplainedAlteration;
  }
  if (match.named.length === 0) return null;

  const missing = weighMissing(name, taken, context);
  if (rarity < LEAST_COVERAGE * (rarity + missing.rarity)) return null;
  const isFreelyWorded = isDishName(name) || lexicon.isOwn(name.position);
  if (hasJoiner && !isLenient) {
    const isSpelledOut = missing.rarity === 0 && match.leftOver.every(({ kind }) => kind === 'soft');
    const mayJoin = missing.hasJoiner ? !isReordered || isFreelyWorded : isFreelyWorded && match.named.length > 2;
    if (!isSpelledOut || !(mayJoin || lexicon.isOwn(name.position))) return null;
  }
  if (missing.hasJoiner && !hasJoiner && !isFreelyWorded) match.score += WORTH.joinerLeftOut;
  if (isReordered)
    match.score += WORTH.reordered * (match.named.every(({ facts }) => facts.isFood) && !isFreelyWorded ? 2.4 : 1);
  match.isComplete = missing.rarity === 0;
  match.score += missing.worth + standing(name, context);
  return match;
};

/** "Cola soft drink", "baguette bread": a food word that only says again what the food is. */
const isSecondName = (term, name, { lexicon, lang }) =>
  lexicon.entriesOf(name.position).some(({ words, lang: nameLang }) => {
    if (nameLang !== lang) return false;
    const place = words.findIndex((word) => term.facts.forms.includes(word));
    return (
      place >= 0 &&
      (words.length === 1 || (place === words.length - 1 && words.length === 2 && words[0] === name.words[0]))
    );
  });

/** The most popular foods that use all of these words, in a name or in their table's description. */
const foodsWithAll = (terms, lexicon) => {
  const [fewest, ...others] = terms.map(({ word }) => lexicon.foodsWith(word)).sort((a, b) => a.size - b.size);
  const found = [];
  for (const position of fewest ?? []) {
    if (others.every((positions) => positions.has(position)) && found.push(position) === FOODS_TRIED) break;
  }
  return found;
};

/** The names of foods that hold more words than were typed. */
export const namesAround = (terms, { lexicon }) =>
  foodsWithAll(terms, lexicon).flatMap((position) =>
    lexicon.entriesOf(position).filter(({ lang }) => lang !== 'hidden'),
  );

export const namesWithin = (terms, { lexicon }) =>
  lexicon.namesWithin(terms.filter(isFoodTerm).map(({ word }) => word));

export const bestOfNames = (names, terms, context, isLenient = false) => {
  let best = null;
  for (const name of names) {
    const match = scoreName(name, terms, context, isLenient);
    if (match && (!best || match.score > best.score)) best = match;
  }
  return best;
};

/** A word that only a table's description has, such as a brand, stands for the most popular of its few foods. */
const matchByDescription = (terms, known, context) => {
  const { lexicon } = context;
  const hard = known.filter(({ kind }) => kind === 'word');
  const isTelling =
    hard.reduce((sum, { facts }) => sum + facts.rarity, 0) >= 6.5 && hard.some(({ facts }) => !facts.isName);
  const [position] = isTelling ? foodsWithAll(hard, lexicon) : [];
  if (position === undefined) return null;
  const leftOver = terms.filter((term) => isFoodTerm(term) && !hard.includes(term));
  const [name] = lexicon.entriesOf(position);
  return { name, score: 0.3 * hard.length - 0.4, named: [], leftOver, isComplete: false };
};

/** The best food for all of these terms, or null. `within` holds the names made of their words. */
export const matchTerms = (terms, within, context) => {
  const best = bestOfNames(within, terms, context);
  if (best?.leftOver.every(({ facts, is }) => facts.forms.length === 0 || is.praise)) return best;
  if (terms.some(({ kind }) => kind === 'joiner')) return best;

  const known = terms.filter((term) => isFoodTerm(term) && term.facts.forms.length > 0 && !term.is.praise);
  const hard = known.filter(({ kind }) => kind === 'word');
  const withSofts = known.filter(({ kind }) => kind === 'soft').map((soft) => [...hard, soft]);
  const groups = hard.length === 0 ? [] : best && hard.length === 1 ? withSofts : [hard, ...withSofts];
  const around = bestOfNames(
    groups.flatMap((group) => namesAround(group, context)),
    terms,
    context,
  );
  if (around && (!best || around.score > best.score)) return around;
  return best ?? matchByDescription(terms, known, context);
};
