import { freshItems } from '../recipes/recipe.js';
import { sectionsOf, withSections } from './sections.js';
import { asidesOf } from './text/ignoredWords.js';
import { mergePhrases, withRepeatedItems } from './text/mergePhrases.js';
import { keyedPhrases, keysOf, rekeyItems, renumbering, withoutPhrases } from './text/phraseKeys.js';
import { repeatedMeal, repeatPhrases } from './text/repeats.js';
import { earlierPlaces, followMeals } from './text/textSections.js';
import { unchangedTail } from './text/typing.js';
import { allItems, mapItems } from './tree.js';

const phrasesOf = ({ meals, phrases }) => [...repeatPhrases(meals), ...phrases].sort((a, b) => a.meal - b.meal);

const renumberingOf = ({ sourceText, parsedText }, parsed, before) => {
  const [text, textBefore] = [sourceText, parsedText].map((typed) => (typed ?? '').normalize('NFC'));
  return renumbering(parsed.phrases, before.phrases, textBefore.length - unchangedTail(textBefore, text));
};

const contentOf = (item) => JSON.stringify(mapItems([item], () => ({ id: null })));

/** Where `draft` has made an item anew that `shown` has already, it takes that one, whose row is then not drawn again. */
export const withShownItems = (draft, shown) => {
  const ids = new Set(allItems(draft.items).map((item) => item.id));
  const unused = new Set(shown.items);
  const isTwin = (item, other) =>
    (other.id === item.id || (!ids.has(other.id) && other.phraseKey === item.phraseKey)) &&
    contentOf(other) === contentOf(item);
  const items = draft.items.map((item) => {
    const twin = [...unused].find((other) => isTwin(item, other));
    unused.delete(twin);
    return twin ?? item;
  });
  return { ...draft, items };
};

const repeatsIn = ({ meals }) => keyedPhrases(repeatPhrases(meals));

/** A repeat is copied when it is new, and again when it comes to mean other foods, unless it was saved or corrected. */
const followRepeats = (draft, parsed, earlier, before, context) => {
  const sourceIn = (whole, { repeats, meal }) =>
    repeatedMeal(repeats, sectionsOf(whole)[meal] ?? whole, whole, context);
  const gistOf = (source) => JSON.stringify({ ...source, items: freshItems(source.items, () => null) });
  const followed = repeatsIn(parsed).reduce((present, phrase) => {
    const source = sourceIn(present, phrase);
    const known = repeatsIn(before).find(({ key }) => key === phrase.key);
    const isCorrected = allItems(present.items).some((item) => item.touched && item.phraseKey === phrase.key);
    const stays = known && (draft.editsMealId || isCorrected || gistOf(sourceIn(earlier, known)) === gistOf(source));
    return stays ? present : withRepeatedItems(present, phrase, source.items, context);
  }, draft);
  return withSections(followed, sectionsOf(draft));
};

/**
 * Brings the draft in line with its parsed text, changing only what the changed words are about. `before` is the parse
 * of the text as it was last time. `context` is `{ newId, lang, today, foods }`, and may have the person's `links`, the
 * draft as it was `opened`, and the `earlierMeals` that the text repeats.
 */
export const applyParsedText = (draft, parsed, before, context) => {
  const { sections, items } = followMeals(draft, parsed.meals, before.meals, context);
  const places = earlierPlaces(parsed.meals, before.meals);
  const renumber = renumberingOf(draft, parsed, before);
  const phrasesBefore = keyedPhrases(phrasesOf(before)).map((phrase) => ({
    ...phrase,
    key: renumber(phrase.key),
    meal: places.indexOf(phrase.meal),
  }));
  const asides = keysOf(asidesOf(parsed));
  const deletedAsides = keysOf(asidesOf(before)).filter((key) => !asides.includes(key));
  const aligned = {
    ...draft,
    sections,
    parsedText: draft.sourceText,
    phraseKeys: draft.phraseKeys.map(renumber),
    items: rekeyItems(withoutPhrases(items, deletedAsides), renumber),
  };
  const merged = mergePhrases(aligned, keyedPhrases(phrasesOf(parsed)), phrasesBefore, context);
  return withShownItems(followRepeats(merged, parsed, draft, before, context), draft);
};

/** Applies `change(draft)`, an edit of slots, days or times, after which "same as yesterday" may be another meal. */
export const applyWhen = (draft, change, parsed, context) =>
  followRepeats(change(draft), parsed, draft, parsed, context);

/** Cuts the items loose from the text that they came from, as if they were added by hand. */
export const releaseItems = (draft) => ({
  ...draft,
  sourceText: null,
  parsedText: null,
  phraseKeys: [],
  items: mapItems(draft.items, () => ({ phraseKey: null })),
});

export const hasUnparsedText = (draft) => (draft.sourceText ?? '').trim() !== (draft.parsedText ?? '').trim();
