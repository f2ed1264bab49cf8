import { singulars } from '../../foods/match/words/grammar.js';
import { LANGUAGES } from '../../foods/names.js';
import { wordsKey } from '../../foods/text.js';
import { replaceItems } from '../tree.js';

// An item is tied to the phrase that made it by its `phraseKey`.

/** Words that match no food are in no known language: they are the same as any singular that they could have. */
export const formsOf = (label) => [wordsKey(label), ...LANGUAGES.flatMap((lang) => singulars(wordsKey(label), lang))];

export const keysOf = (phrases) => phrases.map((phrase) => phrase.key);

/** Gives each phrase a key of its own, so that "toast, toast" stays two. */
export const keyedPhrases = (phrases) => {
  const seen = new Map();
  return phrases.map((phrase) => {
    seen.set(phrase.key, (seen.get(phrase.key) ?? 0) + 1);
    return { ...phrase, key: `${phrase.key}#${seen.get(phrase.key)}` };
  });
};

/** `rename(key)` gives the new key. Items that keep theirs stay the same objects. */
export const rekeyItems = (items, rename) =>
  items.map((item) => {
    const phraseKey = item.phraseKey && rename(item.phraseKey);
    const children = rekeyItems(item.children, rename);
    const same = phraseKey === item.phraseKey && children.every((child, place) => child === item.children[place]);
    return same ? item : { ...item, phraseKey, children };
  });

export const withoutPhrases = (items, keys) =>
  replaceItems(
    items,
    (item) => keys.includes(item.phraseKey),
    () => [],
  );

/**
 * Typing or deleting the breakfast's coffee changes the number of the lunch's. Gives the new key for each old one.
 * Of the phrases `before`, those that start at `unchangedFrom` or later stand after what was edited.
 */
export const renumbering = (phrases, before, unchangedFrom) => {
  const renamed = new Map();
  for (const key of new Set(keysOf(before))) {
    const [twins, twinsBefore] = [phrases, before].map((list) => list.filter((phrase) => phrase.key === key));
    const gained = twins.length - twinsBefore.length;
    const after = Math.min(twins.length, twinsBefore.filter(({ start }) => start >= unchangedFrom).length);
    for (let number = 1; number <= twinsBefore.length; number++) {
      const isAfter = number > twinsBefore.length - after;
      const isDeleted = !isAfter && number > twins.length - after;
      renamed.set(`${key}#${number}`, `${key}#${number + (isAfter ? gained : isDeleted ? after : 0)}`);
    }
  }
  return (key) => renamed.get(key) ?? key;
};
