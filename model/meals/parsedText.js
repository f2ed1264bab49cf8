import { shiftDate } from '../diary/dates.js';
import { words } from '../foods/text.js';
import { gramsOf, scaleItem, setQuantity, setUnit } from './amounts.js';
import { moveDraft } from './draft.js';
import { itemFromPhrase, phraseAmount } from './items.js';
import { followRecipePhrase, recipeItemsOfPhrase } from './recipePhrases.js';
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

const sameWords = (one, other) => words(one).join(' ') === words(other).join(' ');

/** A corrected item whose phrase now has another amount: the amount follows the text, the corrections stay. */
const followAmount = (item, phrase) => {
  const rekeyed = { ...item, phraseKey: phrase.key };
  if (phrase.amountAssumed || phrase.quantity == null) return rekeyed;
  if (item.foodId === phrase.food?.id && phrase.grams != null && gramsOf(item) > 0) {
    return { ...scaleItem(rekeyed, phrase.grams / gramsOf(item)), ...phraseAmount(phrase) };
  }
  return setQuantity(setUnit(rekeyed, phrase.unit ?? item.unit), phrase.quantity);
};

/** An assumed amount depends on the neighbours: milk is a glass alone, and a splash in coffee. */
const followNeighbours = (item, phrase) =>
  !item.touched && !isParent(item) && item.amountAssumed && item.foodId === phrase.food?.id && item.unit !== phrase.unit
    ? { ...item, ...phraseAmount(phrase) }
    : item;

/** After the item of the nearest earlier phrase, so that rows keep the text's order. */
const insertAfter = (items, earlierKeys, added) => {
  const holdsEarlier = (item) => allItems([item]).some((part) => earlierKeys.includes(part.phraseKey));
  const after = items.findLastIndex(holdsEarlier);
  const firstFromText = items.findIndex((item) => item.phraseKey != null);
  const at = after >= 0 ? after + 1 : firstFromText >= 0 ? firstFromText : items.length;
  return [...items.slice(0, at), ...added, ...items.slice(at)];
};

const mergePhrases = (draft, phrases, context) => {
  const keys = phrases.map((phrase) => phrase.key);
  const isGone = (item) => draft.phraseKeys.includes(item.phraseKey) && !keys.includes(item.phraseKey);
  let { items } = draft;
  phrases.forEach((phrase, index) => {
    if (draft.phraseKeys.includes(phrase.key)) {
      const fromPhrase = (item) => item.phraseKey === phrase.key;
      items = replaceItems(items, fromPhrase, (item) => [followNeighbours(item, phrase)]);
      return;
    }
    const corrected = allItems(items).find(
      (item) => isGone(item) && item.touched && sameWords(item.label, phrase.label),
    );
    if (corrected && !phrase.food?.recipe) {
      items = replaceItems(
        items,
        (item) => item === corrected,
        (item) => [followAmount(item, phrase)],
      );
      return;
    }
    const added = itemsOfPhrase(phrase, context).map((item) => ({ ...item, phraseKey: phrase.key }));
    items = insertAfter(items, keys.slice(0, index), added);
  });
  return { ...draft, phraseKeys: keys, items: replaceItems(items, isGone, () => []) };
};

/**
 * Brings the draft in line with its parsed text, changing only the items of phrases that changed.
 * `before` is the parse of the text as it was last time: a slot or day is set only when it is newly said,
 * so that parsing again never undoes a choice made since.
 * `context` is `{ newId, lang, today, foods }`.
 */
export const applyParsedText = (draft, parsed, before, context) => {
  let next = { ...mergePhrases(draft, keyedPhrases(parsed.phrases), context), parsedText: draft.sourceText };
  next = followRecipePhrase(next, parsed.phrases, before.phrases);
  if (parsed.slot && parsed.slot !== before.slot) next = { ...next, slot: parsed.slot };
  if (parsed.dayOffset != null && parsed.dayOffset !== before.dayOffset) {
    const date = shiftDate(context.today, parsed.dayOffset);
    if (date !== next.date) next = moveDraft(next, date, null);
  }
  return next;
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
