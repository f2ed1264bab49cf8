import { LANGUAGES, namesIn } from '../foods/names.js';
import { sizeFactor } from '../foods/portions.js';
import { words } from '../foods/text.js';
import { isMeasure } from '../foods/units.js';
import { splitItem } from '../meals/itemEdits.js';
import { phraseOverrides } from '../meals/items.js';
import { findItem, mapItems, replaceItems } from '../meals/tree.js';
import { sameFood, tweaksOf, untweakedIngredients } from './difference.js';
import { freshItems, servingsOf } from './recipe.js';
import { ONE_SERVING, plateGrams, potOrServing, recipeItem, withPlateWeight, withRecipeAmount } from './recipeItem.js';
import { addIngredients, replacementsOf } from './sides.js';

// What a recipe's name in a typed meal stands for.

/** These have a size of their own. A bowl, plate, glass or piece of a recipe is a serving. */
const SMALL_MEASURES = ['cup', 'tbsp', 'tsp', 'pinch', 'handful', 'scoop', 'sip', 'bite'];
const WHOLE_UNITS = ['whole', 'pot'];
const SHORT_WORD = 3;

/** `{ quantity, unit, amountUnsure }` of the copied recipe. */
const amountOfPhrase = (phrase, recipe) => {
  const { quantity, unit, grams, amountUnsure = false } = phrase;
  if (phrase.amountAssumed || !(quantity > 0)) return { ...ONE_SERVING, amountUnsure: quantity === 0 };
  if (isMeasure(unit) || SMALL_MEASURES.includes(unit)) {
    return grams > 0 && plateGrams(recipe)
      ? { quantity: grams, unit: 'g', amountUnsure }
      : { ...ONE_SERVING, amountUnsure: true };
  }
  const [pot, serving] = phrase.unitStated ? [] : potOrServing({ recipe, quantity });
  // Until the person answers, it is whichever is nearer to one serving.
  if (pot) return { ...(quantity * quantity * servingsOf(recipe) < 1 ? pot : serving), amountUnsure: true };
  if (WHOLE_UNITS.includes(unit)) return { quantity, unit: 'whole', amountUnsure };
  return { quantity: quantity * sizeFactor(phrase.size), unit: 'serving', amountUnsure };
};

/** "without milk" also leaves out the oat milk, and "zonder bonen" the kidney beans. */
const isLeftOut = (label, recipe, { foods, lang }) => {
  const meant = foods.search(label, { lang, limit: 1 })[0]?.food;
  // A longer word also counts inside another.
  const terms = words(label).map((word) => (word.length > SHORT_WORD ? word : ` ${word}`));
  const isCalledSo = (item) => {
    const food = item.foodId && foods.byId(item.foodId);
    const names = food ? LANGUAGES.map((language) => namesIn(food, language)[0]) : [];
    const text = ['', ...words([item.label, ...names].join(' '))].join(' ');
    return item.foodId === meant?.id || (terms.length > 0 && terms.every((term) => text.includes(term)));
  };
  // Where there is beef, "without beef" spares the beef stock.
  const isOfItsGroup = (item) => meant != null && item.food?.group === meant.group && isCalledSo(item);
  return recipe.ingredients.some(isOfItsGroup) ? isOfItsGroup : isCalledSo;
};

/** A recipe with nothing left in it could not be shown, so its last ingredient stays. */
const leaveOut = ({ recipe, children: ingredients }, labels, context) =>
  labels.reduce((items, label) => {
    const left = replaceItems(items, isLeftOut(label, recipe, context), () => []);
    return left.length > 0 ? left : items;
  }, ingredients);

/** The ingredients share what the text states, as in "chili 500 kcal". */
const sharingStated = (item, ingredients, { nutrients }) =>
  splitItem({ ...item, overrides: phraseOverrides({ nutrients }) }, ingredients).children;

/** The ingredients without their shares of what the text stated. One with no food has nothing else to go by. */
const withoutStated = (item, { nutrients }) => {
  const stated = Object.keys(phraseOverrides({ nutrients }));
  if (stated.length === 0) return item.children;
  const originals = untweakedIngredients(item);
  const valuesOf = (one, isStated) =>
    Object.entries(one?.overrides ?? {}).filter(([key]) => stated.includes(key) === isStated);
  return mapItems(item.children, (part) => {
    const original = originals.find((one) => sameFood(one, part));
    return (
      (original || part.food) && {
        overrides: Object.fromEntries([...valuesOf(part, false), ...valuesOf(original, true)]),
      }
    );
  });
};

/** `context` is `{ newId, foods, lang }`. */
export const recipeItemOfPhrase = (phrase, context) => {
  const item = recipeItem(phrase.food.recipe, context, (copy) => amountOfPhrase(phrase, copy));
  const { amountUnsure } = amountOfPhrase(phrase, item.recipe);
  return { ...item, amountUnsure, children: sharingStated(item, leaveOut(item, phrase.without, context), phrase) };
};

/** A tweaked recipe whose phrase has changed: what the text newly says is applied, and the tweaks stay. */
const followRecipePhrase = (logged, phrase, earlier, context) => {
  const item = withPlateWeight(logged, context.foods);
  const [amount, amountBefore] = [phrase, earlier].map((said) => amountOfPhrase(said, item.recipe));
  const resized =
    amount.quantity === amountBefore.quantity && amount.unit === amountBefore.unit
      ? { ...item, amountUnsure: item.amountUnsure && amount.amountUnsure }
      : { ...withRecipeAmount(item, amount), amountUnsure: amount.amountUnsure };
  const onlyIn = (one, other) => one.without.filter((label) => !other.without.includes(label));
  const isBack = (ingredient) =>
    onlyIn(earlier, phrase).some((label) => isLeftOut(label, item.recipe, context)(ingredient));
  const returning = tweaksOf(resized).flatMap(({ kind, before }) =>
    kind === 'removed' && isBack(before) ? before : [],
  );
  const children = [...withoutStated(resized, earlier), ...freshItems(returning, context.newId)];
  const left = leaveOut({ ...resized, children }, phrase.without, context);
  return { ...resized, children: sharingStated(resized, left, phrase) };
};

/**
 * The `followed` row, and the meal's `items` to put it in. A replacement that was added by hand goes along; a typed one
 * weighs what the text says.
 */
export const followRecipeInMeal = (items, id, phrase, earlier, context) => {
  const byHand = replacementsOf(items, id).filter(({ phraseKey }) => phraseKey == null);
  const joined = byHand.length > 0 ? addIngredients(items, id, byHand) : items;
  return { items: joined, followed: followRecipePhrase(findItem(joined, id), phrase, earlier, context) };
};
