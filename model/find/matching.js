import { isLinkingWord } from '../foods/match/words/grammar.js';
import { LANGUAGES, namesIn, shownName } from '../foods/names.js';
import { words, wordsKey } from '../foods/text.js';
import { FOOD_KINDS, kindCalled, kindStarting } from './foodKinds.js';
import { looseReading } from './readings.js';
import {
  asAnyWord,
  asIngredient,
  asPart,
  asStart,
  asWord,
  fitsOne,
  foodCalled,
  foodsCalled,
  foodsNamedWith,
  termsOf,
} from './terms.js';

// Which of the diary's subjects a search means, as a Map from key to `{ subject, ingredient }`, where `ingredient` is
// the food inside a dish that it was found by. `context` is `{ foods, nameOf }`, and `nameOf(subject)` gives the name
// that a tag, an activity or a kind has in the interface.

const ITSELF = { ingredient: null };

const matchEach = ({ subjects }, match) => {
  const matches = new Map();
  for (const subject of subjects.values()) {
    const found = subject.kind !== 'typed' && match(subject);
    if (found) matches.set(subject.key, { subject, ...found });
  }
  return matches;
};

/** A dish that was split has its own parts, which may differ from the catalogue's. */
const inside = (subject, dish, { catalogue }, isMeant) => {
  const found = subject.place !== 'whole' && dish?.ingredients?.find(({ foodId }) => isMeant(catalogue.byId(foodId)));
  return found && { ingredient: catalogue.byId(found.foodId) };
};

const foodsOfSubjects = new WeakMap();

/** A quick add called "Beer" is beer. An own food is of its own group and category, whatever it is called. */
const foodOf = (subject, foods) => {
  if (!foodsOfSubjects.has(subject)) {
    const { foodId, label, nameEn, group, category, place } = subject;
    const called = () => (place === 'whole' ? null : foodCalled(termsOf(nameEn || label, foods), foods));
    const stated = { ...(group && { group }), ...(category && category !== 'general' && { category }) };
    foodsOfSubjects.set(subject, foods.catalogue.byId(foodId) ?? { ...called(), ...stated });
  }
  return foodsOfSubjects.get(subject);
};

const ofKind = (kindId, { foods }) => {
  const { has, inDishes } = FOOD_KINDS[kindId];
  return (subject) => {
    if (subject.kind !== 'food' || (subject.place === 'ingredient' && !inDishes)) return null;
    const food = foodOf(subject, foods);
    return has(food) ? ITSELF : inDishes && inside(subject, food, foods, has);
  };
};

export const matchKind = (index, kindId, context) => matchEach(index, ofKind(kindId, context));

/** Stops at the first food of the kind, which is nearly always in the latest months. */
export const holdsKind = ({ subjects }, kindId, context) => {
  const isOfKind = ofKind(kindId, context);
  for (const subject of subjects.values()) if (isOfKind(subject)) return true;
  return false;
};

const PLANT_GROUPS = ['fruit', 'vegetables'];

/** Whether a food whose name holds that of `meant` has to do with it, as a "pomme de terre" has not with a "pomme". */
const kinshipWith = (meant, terms, foods) => {
  const english = [...terms, ...termsOf(meant.nameEn, foods)].filter(({ text }) => !isLinkingWord(text));
  const isAlike = (food) => food.id === meant.id || (food.sort === meant.sort && !PLANT_GROUPS.includes(meant.group));
  return (food) =>
    isAlike(food) ||
    english.some((term) => asAnyWord(term, words(food.nameEn))) ||
    food.ingredients?.some(({ foodId }) => isAlike(foods.catalogue.byId(foodId)));
};

/** The same for a dish that says so in one language only, as "patatas fritas" and "café con leche" do. */
const dishesOf = (terms, foods) => {
  const groups = foodsCalled(terms, foods).map(({ group }) => group);
  return (food) =>
    (groups.includes(food.group) && !PLANT_GROUPS.includes(food.group)) ||
    LANGUAGES.some((lang) => asIngredient(terms[0], words(shownName(food, lang))));
};

/** Tells of a food id whether the term is half of its Dutch name, as "ei" of "roerei", and its English name agrees. */
const compoundsWith = (meant, terms, foods) => {
  const englishWord = terms.length === 1 && meant && namesIn(meant, 'en').find((name) => words(name).length === 1);
  if (!englishWord) return () => false;
  const hasEnglishWord = foodsNamedWith(termsOf(englishWord, foods), foods);
  const isCompound = (word) => [...terms[0].forms].some((form) => word.startsWith(form) || word.endsWith(form));
  return (id) => hasEnglishWord(id) && words(shownName(foods.catalogue.byId(id), 'nl')).some(isCompound);
};

const namesOf = (subject, { nameOf }) =>
  subject.kind === 'tag' || subject.kind === 'activity' ? [...subject.names, words(nameOf(subject))] : subject.names;

/** Foods by whole words. The rest also by a word's start, unless a food is `meant`: "tea" is not "team". */
const matchWords = (index, terms, meant, context) => {
  const { foods } = context;
  const [hasWords, hasHalf] = [foodsNamedWith(terms, foods), compoundsWith(meant, terms, foods)];
  const hasName = (foodId) => hasWords(foodId) || hasHalf(foodId);
  const isKin = meant ? kinshipWith(meant, terms, foods) : () => true;
  const isDish = dishesOf(terms, foods);
  const english = meant && termsOf(meant.nameEn, foods);
  // A pizza's "tomato pasta sauce" is made of tomato, and holds no pasta.
  const isMadeOfIt = ({ group, nameEn }) =>
    !meant || group === meant.group || english.some((term) => term.forms.has(words(nameEn)[0]));
  const isJustThat = (name) => name.filter((word) => !isLinkingWord(word)).length === terms.length;
  const isCalledThat = (food, { label }) =>
    fitsOne([label, ...LANGUAGES.flatMap((lang) => namesIn(food, lang))].map(words).filter(isJustThat), terms, asWord);
  return matchEach(index, (subject) => {
    if (subject.kind !== 'food')
      return fitsOne(namesOf(subject, context), terms, meant ? asAnyWord : asStart) && ITSELF;
    const food = foods.catalogue.byId(subject.foodId);
    const isNamed = hasName(subject.foodId) || fitsOne(subject.names, terms, asWord);
    if (isNamed && (!food || isKin(food) || isDish(food) || isCalledThat(food, subject))) return ITSELF;
    return inside(subject, food, foods, (part) => hasName(part.id) && isKin(part) && isMadeOfIt(part));
  });
};

/** Accents may be left out, but those that are typed tell "pâtés" from "pâtes". */
const isSpeltAs = (typed, name) => [name.toLowerCase(), wordsKey(name)].includes(typed.trim().toLowerCase());

/** The kind that is named as the interface shows it, outright, or by another form of its name, as in "a beer" or "wijntje". */
const kindNamed = (typed, terms, meant, { nameOf }) => {
  const shown = Object.keys(FOOD_KINDS).find((label) => isSpeltAs(typed, nameOf({ kind: 'kind', label })));
  const spellings = meant && terms.length === 1 ? [...terms[0].forms] : [];
  const isOfMeant = (kindId) => kindId && FOOD_KINDS[kindId].has(meant);
  return shown ?? kindCalled(wordsKey(typed)) ?? spellings.map(kindStarting).find(isOfMeant);
};

const matchAsTyped = (index, typed, asWords, context) => {
  const terms = termsOf(typed, context.foods);
  if (terms.length === 0) return { kindId: null, matches: new Map() };
  const byKind = (kindId) => kindId && !asWords && { kindId, matches: matchKind(index, kindId, context) };
  const meant = foodCalled(terms, context.foods);
  const named = byKind(kindNamed(typed, terms, meant, context));
  if (named) return named;
  const matches = wordsKey(typed).length > 1 ? matchWords(index, terms, meant, context) : new Map();
  if (meant || matches.size > 0) return { kindId: null, matches };
  const isPart = (subject) => fitsOne(namesOf(subject, context), terms, asPart) && ITSELF;
  return byKind(kindStarting(wordsKey(typed))) || { kindId: null, matches: matchEach(index, isPart) };
};

/**
 * `{ kindId, matches }` for what is typed: the kind of food that it names, unless it is to be taken `asWords`; else what
 * has its words; while it is no word yet, what it is the start or a part of; and last, the food that it loosely names.
 */
export const matchTyped = (index, typed, asWords, context) => {
  const found = matchAsTyped(index, typed, asWords, context);
  const isFood = (text) => kindCalled(text) || foodCalled(termsOf(text, context.foods), context.foods);
  if (found.kindId || found.matches.size > 0 || isFood(typed)) return found;
  const loose = looseReading(typed, context.foods);
  return isFood(loose) ? matchAsTyped(index, loose, asWords, context) : found;
};
