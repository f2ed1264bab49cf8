import { shiftDate } from '../basics/dates.js';
import { capitalise } from '../basics/format.js';
import { wordsKey } from '../foods/text.js';
import { isMeasure } from '../foods/units.js';
import { gramsOf, scaleItem, setQuantity, setUnit } from './amounts.js';
import { forgetSpentRecipe, moveDraft } from './draft.js';
import { itemFromPhrase, phraseAmount } from './items.js';
import { recipeItemsOfPhrase, sourceOfPhrases } from './recipePhrases.js';
import { allItems, isParent, mapItems, replaceItems } from './tree.js';

export const itemsOfPhrase = (phrase, context) =>
  phrase.food?.recipe ? recipeItemsOfPhrase(phrase, context) : [itemFromPhrase(phrase, context)];

/** Gives each phrase a key of its own, so that "toast, toast" stays two. */
export const keyedPhrases = (phrases) => {
  const seen = new Map();
  return phrases.map((phrase) => {
    seen.set(phrase.key, (seen.get(phrase.key) ?? 0) + 1);
    return { ...phrase, key: `${phrase.key}#${seen.get(phrase.key)}` };
  });
};

const keysOf = (phrases) => phrases.map((phrase) => phrase.key);

const contentsOf = ({ parts, nutrients }) => JSON.stringify([keysOf(parts), nutrients]);

/** "1 egg" and "2 eggs" are about the same food. A recipe, or a dish with other parts, is written out afresh. */
const sameFood = (one, other) =>
  contentsOf(one) === contentsOf(other) &&
  (one.food ? one.food.id === other.food?.id && !one.food.recipe : wordsKey(one.label) === wordsKey(other.label));

/** A corrected item whose phrase now has another amount: the amount follows the text, the corrections stay. */
const followAmount = (item, phrase, earlier) => {
  const rekeyed = { ...item, phraseKey: phrase.key, label: item.labelTyped ? capitalise(phrase.label) : item.label };
  if ((phrase.amountAssumed && earlier.amountAssumed) || phrase.quantity == null) return rekeyed;
  // A count is of the whole, whatever the parts that it was split into weigh.
  const grams = isMeasure(phrase.unit) ? gramsOf(item) : item.grams;
  if (item.foodId === phrase.food?.id && phrase.grams != null && grams > 0) {
    return { ...scaleItem(rekeyed, phrase.grams / grams), ...phraseAmount(phrase) };
  }
  return setQuantity(setUnit(rekeyed, phrase.unit ?? item.unit), phrase.quantity);
};

/** An assumed amount depends on the neighbours: milk is a glass alone, and a splash in coffee. */
const followNeighbours = (item, phrase) =>
  !item.touched && !isParent(item) && item.amountAssumed && item.foodId === phrase.food?.id && item.unit !== phrase.unit
    ? { ...item, ...phraseAmount(phrase) }
    : item;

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

/** After the item of the nearest earlier phrase, so that rows keep the text's order. */
const insertAfter = (items, earlierKeys, added) => {
  const holdsEarlier = (item) => allItems([item]).some((part) => earlierKeys.includes(part.phraseKey));
  const after = items.findLastIndex(holdsEarlier);
  const firstFromText = items.findIndex((item) => item.phraseKey != null);
  const at = after >= 0 ? after + 1 : firstFromText >= 0 ? firstFromText : items.length;
  return [...items.slice(0, at), ...added, ...items.slice(at)];
};

/**
 * The keys of the items that go. Recipes, links or the catalogue may have changed since the text was last parsed, so
 * that it now reads differently; its items then stay until the words that read differently are themselves changed.
 */
const keysToRemove = (storedKeys, dropped, before) => {
  const readDifferently = storedKeys.filter((key) => !keysOf(before).includes(key));
  return [...keysOf(dropped), ...(dropped.some(({ key }) => !storedKeys.includes(key)) ? readDifferently : [])];
};

const mergePhrases = (draft, phrases, before, context) => {
  const keys = keysOf(phrases);
  const dropped = before.filter(({ key }) => !keys.includes(key));
  const leaving = keysToRemove(draft.phraseKeys, dropped, before).filter((key) => !keys.includes(key));
  const known = [...draft.phraseKeys, ...keysOf(before)];
  let { items } = draft;
  phrases.forEach((phrase, index) => {
    if (known.includes(phrase.key)) {
      const fromPhrase = (item) => item.phraseKey === phrase.key;
      items = replaceItems(items, fromPhrase, (item) => [followNeighbours(item, phrase)]);
      return;
    }
    const earlierKeys = keysOf(dropped.filter((earlier) => sameFood(earlier, phrase)));
    const corrected = allItems(items).find((item) => item.touched && earlierKeys.includes(item.phraseKey));
    if (corrected) {
      const isCorrected = (item) => item === corrected;
      const earlier = dropped.find(({ key }) => key === corrected.phraseKey);
      items = replaceItems(items, isCorrected, (item) => [followAmount(item, phrase, earlier)]);
      return;
    }
    const added = itemsOfPhrase(phrase, context).map((item) => ({
      ...withCorrectedParts(item, phrase, dropped, items),
      phraseKey: phrase.key,
    }));
    items = insertAfter(items, keys.slice(0, index), added);
  });
  const isLeaving = (item) => leaving.includes(item.phraseKey);
  return { ...draft, phraseKeys: keys, items: replaceItems(items, isLeaving, () => []) };
};

/** "Yesterday" counts from today, so it moves neither a saved meal nor one that was opened for another day. */
const followDay = (draft, dayOffset, offsetBefore, today) => {
  const followsText = !draft.editsMealId && draft.date === shiftDate(today, offsetBefore ?? 0);
  const date = followsText && dayOffset != null ? shiftDate(today, dayOffset) : draft.date;
  return date === draft.date ? draft : moveDraft(draft, date, null);
};

/**
 * Brings the draft in line with its parsed text, changing only the items of phrases that changed.
 * `before` is the parse of the text as it was last time: a slot or day is set only when it is newly said,
 * so that parsing again never undoes a choice made since. `context` is `{ newId, lang, today, foods }`.
 */
export const applyParsedText = (draft, parsed, before, context) => {
  const phrasesBefore = keyedPhrases(before.phrases);
  const { source, phrases } = sourceOfPhrases(draft, keyedPhrases(parsed.phrases), phrasesBefore);
  const merged = forgetSpentRecipe({ ...mergePhrases(draft, phrases, phrasesBefore, context), ...source });
  const slot = parsed.slot && parsed.slot !== before.slot ? parsed.slot : draft.slot;
  return followDay(
    { ...merged, slot, parsedText: draft.sourceText },
    parsed.dayOffset,
    before.dayOffset,
    context.today,
  );
};

/** Cuts the items loose from the text that they came from, as if they were added by hand. */
export const releaseItems = (draft) => ({
  ...draft,
  sourceText: null,
  parsedText: null,
  phraseKeys: [],
  items: mapItems(draft.items, () => ({ phraseKey: null })),
});

export const hasUnparsedText = (draft) => (draft.sourceText ?? '').trim() !== (draft.parsedText ?? '').trim();
