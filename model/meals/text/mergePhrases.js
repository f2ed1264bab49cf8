import { capitalise } from '../../basics/format.js';
import { isMeasure } from '../../foods/units.js';
import { followRecipeInMeal, recipeItemOfPhrase } from '../../recipes/phrases.js';
import { freshItems } from '../../recipes/recipe.js';
import { gramsOf, scaleItem, setQuantity, setUnit } from '../amounts.js';
import { itemFromPhrase, phraseAmount } from '../items.js';
import { inSection, textSectionKey } from '../sections.js';
import { allItems, replaceItems } from '../tree.js';
import { isNotAFood } from './ignoredWords.js';
import { formsOf, keysOf, withoutPhrases } from './phraseKeys.js';

// From the phrases of a changed text to the draft's items, keeping what the person corrected.

export const itemOfPhrase = (phrase, context) =>
  (phrase.food?.recipe ? recipeItemOfPhrase : itemFromPhrase)(phrase, context);

/** A recipe stays as it was logged, whatever has become of the saved one. */
const isKept = (item) => item.touched || item.recipe != null;

const contentsOf = ({ food, parts, nutrients }) => (food?.recipe ? null : JSON.stringify([keysOf(parts), nutrients]));

/** "1 egg" and "2 eggs" are about the same food. A dish with other parts is written out afresh, but no recipe is. */
const sameFood = (one, other) =>
  !one.repeats &&
  contentsOf(one) === contentsOf(other) &&
  (one.food ? one.food.id === other.food?.id : formsOf(one.label).some((form) => formsOf(other.label).includes(form)));

const saysSameAmount = (one, other) =>
  one.amountAssumed === other.amountAssumed &&
  (one.amountAssumed || ['quantity', 'unit', 'grams'].every((field) => one[field] === other[field]));

/** A corrected item whose phrase now has another amount: the amount follows the text, the corrections stay. */
const followAmount = (item, phrase, earlier) => {
  const renamed = { ...item, label: item.labelTyped ? capitalise(phrase.label) : item.label };
  if (saysSameAmount(phrase, earlier) || phrase.quantity == null) return renamed;
  // A count is of the whole, whatever the parts that it was split into weigh.
  const grams = isMeasure(phrase.unit) ? gramsOf(item) : item.grams;
  if (item.foodId === phrase.food?.id && phrase.grams != null && grams > 0) {
    return { ...scaleItem(renamed, phrase.grams / grams), ...phraseAmount(phrase) };
  }
  return setQuantity(setUnit(renamed, phrase.unit ?? item.unit), phrase.quantity);
};

/** A dish that is written out afresh keeps the corrections of those parts whose words did not change. */
const withCorrectedParts = (dish, phrase, dropped, items) => {
  const earlier = dropped.find(({ food, parts }) => parts.length > 0 && food?.id === phrase.food?.id);
  const before = earlier && allItems(items).find(({ phraseKey }) => phraseKey === earlier.key);
  if (!before || phrase.parts.length === 0) return dish;
  const correctionOf = (part, place) =>
    keysOf(earlier.parts).includes(phrase.parts[place].key) &&
    before.children.find(({ touched, label }) => touched && label === part.label);
  return { ...dish, children: dish.children.map((part, place) => correctionOf(part, place) || part) };
};

const PLACE_IN_TEXT = ['key', 'meal', 'start', 'end'];

/** The same words can read differently beside others: milk is a glass alone, and a splash in coffee. */
const readingOf = (phrase) =>
  JSON.stringify(phrase, (name, value) =>
    PLACE_IN_TEXT.includes(name) ? undefined : name === 'food' ? value && [value.id, value.portions] : value,
  );

/** An item that was moved by hand stays, until its words come under another meal. */
const placed = (item, phrase, earlier) =>
  earlier.meal === phrase.meal ? item : inSection(item, textSectionKey(phrase.meal));

const followSameWords = (items, phrase, earlier, context) => {
  const isOwn = (item) => item.phraseKey === phrase.key;
  const readsDifferently = readingOf(phrase) !== readingOf(earlier) && allItems(items).filter(isOwn).length === 1;
  const renewed = ({ id, phraseKey, section }) => ({ ...itemOfPhrase(phrase, context), id, phraseKey, section });
  return items.map((item) =>
    isOwn(item) ? placed(readsDifferently && !isKept(item) ? renewed(item) : item, phrase, earlier) : item,
  );
};

/** The items, with the one that was corrected under the phrase's earlier words brought along; null if there is none. */
const followCorrected = (items, phrase, dropped, context) => {
  const earlierKeys = keysOf(dropped.filter((earlier) => sameFood(earlier, phrase)));
  const corrected = allItems(items).find((item) => isKept(item) && earlierKeys.includes(item.phraseKey));
  if (!corrected || (phrase.food?.recipe && !corrected.recipe)) return null;
  const earlier = dropped.find(({ key }) => key === corrected.phraseKey);
  const { items: around, followed } = corrected.recipe
    ? followRecipeInMeal(items, corrected.id, phrase, earlier, context)
    : { items, followed: followAmount(corrected, phrase, earlier) };
  return replaceItems(
    around,
    (item) => item.id === corrected.id,
    () => [placed({ ...followed, phraseKey: phrase.key, section: corrected.section }, phrase, earlier)],
  );
};

const newItems = (draft, phrase, dropped, context) => {
  if (phrase.repeats) return [];
  if (isNotAFood(phrase, draft, context) && Object.keys(phrase.nutrients).length === 0) return [];
  return [withCorrectedParts(itemOfPhrase(phrase, context), phrase, dropped, draft.items)];
};

/** After the item of the nearest earlier phrase, so that what was added by hand stays below. */
const withItemsOf = ({ key, meal }, own, items, keys) => {
  const added = own.map((item) => ({ ...item, phraseKey: key, section: textSectionKey(meal) }));
  const earlierKeys = keys.slice(0, keys.indexOf(key));
  const holdsEarlier = (item) => allItems([item]).some((part) => earlierKeys.includes(part.phraseKey));
  const after = items.findLastIndex(holdsEarlier);
  const firstFromText = items.findIndex((item) => item.phraseKey != null);
  const at = after >= 0 ? after + 1 : firstFromText >= 0 ? firstFromText : items.length;
  return [...items.slice(0, at), ...added, ...items.slice(at)];
};

const inTextOrder = (items, keys) => {
  const placeOf = (item) => keys.indexOf(item.phraseKey);
  const typed = items.filter((item) => placeOf(item) >= 0).sort((one, other) => placeOf(one) - placeOf(other));
  return items.map((item) => (placeOf(item) >= 0 ? typed.shift() : item));
};

/**
 * The keys of the items that go. Recipes, links or the catalogue may have changed since the text was last parsed, so
 * that it now reads differently; its items then stay until the words that read differently are themselves changed.
 */
const keysToRemove = (storedKeys, dropped, before) => {
  const readDifferently = storedKeys.filter((key) => !keysOf(before).includes(key));
  return [...keysOf(dropped), ...(dropped.some(({ key }) => !storedKeys.includes(key)) ? readDifferently : [])];
};

/** Copies of the `repeated` items take the place of those that the phrase had. */
export const withRepeatedItems = (draft, phrase, repeated, { newId }) => {
  const others = withoutPhrases(draft.items, [phrase.key]);
  return { ...draft, items: withItemsOf(phrase, freshItems(repeated, newId), others, draft.phraseKeys) };
};

/** Both lists of phrases are keyed, and number their meals alike. A new repeat has no items yet. */
export const mergePhrases = (draft, phrases, before, context) => {
  const keys = keysOf(phrases);
  const dropped = before.filter(({ key }) => !keys.includes(key));
  const leaving = keysToRemove(draft.phraseKeys, dropped, before).filter((key) => !keys.includes(key));
  const withPhrase = (items, phrase) => {
    const earlier = before.find(({ key }) => key === phrase.key);
    if (earlier) return followSameWords(items, phrase, earlier, context);
    if (draft.phraseKeys.includes(phrase.key)) return items;
    const followed = followCorrected(items, phrase, dropped, context);
    if (followed) return followed;
    return withItemsOf(phrase, newItems({ ...draft, items }, phrase, dropped, context), items, keys);
  };
  const items = withoutPhrases(phrases.reduce(withPhrase, draft.items), leaving);
  return { ...draft, phraseKeys: keys, items: inTextOrder(items, keys) };
};
