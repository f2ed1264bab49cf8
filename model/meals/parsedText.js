import { sectionsOf, withSections } from './sections.js';
import { asidesOf } from './text/ignoredWords.js';
import { mergePhrases } from './text/mergePhrases.js';
import { keyedPhrases, keysOf, rekeyItems, renumbering, withoutPhrases } from './text/phraseKeys.js';
import { isRepeatKey, repeatPhrases } from './text/repeats.js';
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
  return withShownItems(withSections(merged, sections), draft);
};

/** After a change of slot or day, "same as yesterday" is another meal, unless its items were corrected already. */
export const repeatAnew = (draft, parsed, context) => {
  const phrases = keyedPhrases(phrasesOf(parsed));
  const isCorrected = (key) => allItems(draft.items).some((item) => item.touched && item.phraseKey === key);
  const stale = keysOf(phrases).filter((key) => isRepeatKey(key) && !isCorrected(key));
  const isKept = (key) => !stale.includes(key);
  const cleared = { ...draft, phraseKeys: draft.phraseKeys.filter(isKept), items: withoutPhrases(draft.items, stale) };
  const kept = phrases.filter(({ key }) => isKept(key));
  return withSections(mergePhrases(cleared, phrases, kept, context), sectionsOf(draft));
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
