import { subjectsOfRecipe } from './subjects.js';
import { asPart, fitsOne, foodsNamedWith, termsOf } from './terms.js';
import { openSubject } from './wordIndex.js';

/**
 * A meal or recipe is found when each typed word fits one of its subjects. `fitsOf(subject)` has a bit for each word
 * that fits, and `all` has every bit. Null when no word is typed.
 */
export const mealSearchOf = (typed, foods) => {
  const tests = termsOf(typed, foods).map((term) => {
    const hasName = foodsNamedWith([term], foods);
    return (subject) => fitsOne(subject.names, [term], asPart) || hasName(subject.foodId);
  });
  if (tests.length === 0) return null;
  return {
    all: 2 ** tests.length - 1,
    fitsOf: (subject) => tests.reduce((bits, fits, place) => (fits(subject) ? bits | (1 << place) : bits), 0),
  };
};

export const findsRecipe = ({ all, fitsOf }, recipe) =>
  subjectsOfRecipe(recipe).reduce((bits, { key }) => bits | fitsOf(openSubject(key)), 0) === all;

/** The ids of the first `count` meals that are found or came from `recipeIds`, latest first, and one of identical ones. */
export const findMeals = ({ months, subjects }, { all, fitsOf }, recipeIds, count) => {
  const fits = new Map();
  for (const subject of subjects.values()) fits.set(subject.key, fitsOf(subject));
  const found = new Map();
  for (const { keys, meals } of months.values()) {
    const fitsAt = keys.map((key) => fits.get(key));
    for (const [id, same, recipeId, places] of meals) {
      const isFound = places.reduce((bits, place) => bits | fitsAt[place], 0) === all || recipeIds.includes(recipeId);
      if (isFound && !found.has(same)) found.set(same, id);
    }
    if (found.size >= count) break;
  }
  return [...found.values()].slice(0, count);
};
