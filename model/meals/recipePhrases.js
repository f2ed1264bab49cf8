import { LANGUAGES, namesIn } from '../foods/names.js';
import { isMeasure } from '../foods/units.js';
import { holdsTerms, searchTerms, searchTextOf } from './pastSearch.js';
import { freshItems, markFromRecipe, recipeSource, scaleItems, shareOfServings, wholeGrams } from './recipes.js';
import { replaceItems } from './tree.js';

// What a recipe's name in a typed meal stands for.

/** These have a size of their own. A bowl, plate, glass or piece of a recipe is a serving. */
const SMALL_MEASURES = ['cup', 'tbsp', 'tsp', 'pinch', 'handful', 'scoop', 'sip', 'bite'];

const shareOf = ({ food: { recipe }, quantity, unit, grams, amountAssumed }) => {
  if (amountAssumed || quantity == null) return shareOfServings(recipe, 1);
  if (unit === 'whole') return quantity;
  if (!isMeasure(unit) && !SMALL_MEASURES.includes(unit)) return shareOfServings(recipe, quantity);
  return grams != null && wholeGrams(recipe) > 0 ? grams / wholeGrams(recipe) : shareOfServings(recipe, 1);
};

/** "without milk" also leaves out the oat milk, and "zonder bonen" the kidney beans. */
const isLeftOut = (label, { foods, lang }) => {
  const meant = foods.search(label, { lang, limit: 1 })[0]?.food.id;
  const terms = searchTerms(label);
  return (item) => {
    const food = item.foodId && foods.byId(item.foodId);
    const names = food ? LANGUAGES.map((language) => namesIn(food, language)[0]) : [];
    return item.foodId === meant || (terms.length > 0 && holdsTerms(searchTextOf([item.label, ...names], []), terms));
  };
};

export const recipeItemsOfPhrase = (phrase, context) => {
  const scaled = scaleItems(phrase.food.recipe.items, phrase.share ?? shareOf(phrase));
  return phrase.without.reduce(
    (items, label) => replaceItems(items, isLeftOut(label, context), () => []),
    markFromRecipe(freshItems(scaled, context.newId), phrase.share != null),
  );
};

/**
 * The meal comes from the first recipe that its text newly names, unless it comes from another already.
 * Gives the draft's new source, and the phrases with the `share` that that one stands for.
 */
export const sourceOfPhrases = (draft, phrases, phrasesBefore) => {
  const [named, namedBefore] = [phrases, phrasesBefore].map((list) => list.find((phrase) => phrase.food?.recipe));
  const recipeBefore = namedBefore?.food.recipe;
  const followsText =
    draft.recipeId == null ||
    (draft.recipeId === recipeBefore?.id && !phrases.some(({ key }) => key === namedBefore.key));
  if (!named || !followsText || draft.editsRecipeId || phrasesBefore.some(({ key }) => key === named.key))
    return { source: {}, phrases };
  // Servings that were set by hand outlast a change to the phrase that leaves its amount alone.
  const sameAmount = draft.recipeId === named.food.recipe.id && shareOf(named) === shareOf(namedBefore);
  const share = sameAmount ? draft.recipeShare : shareOf(named);
  return {
    source: recipeSource(named.food.recipe, share),
    phrases: phrases.map((phrase) => (phrase === named ? { ...phrase, share } : phrase)),
  };
};
