// Which items of a reply speak of which phrase of the text.
import { LANGUAGES } from '../foods/names.js';
import { isLinkingWord, singulars } from '../foods/match/words/grammar.js';
import { words } from '../foods/text.js';
import { linkKey } from '../parsing/linking.js';

/** Each word that matters, as a list of its forms, so that "egg" meets "eggs". */
const formsOf = (text) =>
  words(text)
    .filter((word) => !isLinkingWord(word))
    .map((word) => [word, ...LANGUAGES.flatMap((lang) => singulars(word, lang))]);

const wordsFoundIn = (text, other) => {
  const known = new Set(formsOf(other).flat());
  return formsOf(text).map((forms) => forms.some((form) => known.has(form)));
};

export const hasAllWordsOf = (text, other) => wordsFoundIn(other, text).every(Boolean);

const sharesWord = (text, other) => wordsFoundIn(text, other).some(Boolean);

export const sameLabel = (one, other) => hasAllWordsOf(one.label, other.label) && hasAllWordsOf(other.label, one.label);

/** The device found no food for the phrase, or is not sure of the one that it found. */
export const isDoubtful = (phrase) => !phrase.food || phrase.linkUnsure;

// Surest first, so that a loose match never takes an item from its own phrase.
const MATCHES = [
  (phrase, item) => linkKey(phrase.label) === linkKey(item.label),
  sameLabel,
  (phrase, item) => phrase.food != null && phrase.food.id === item.food?.id,
  (phrase, item) => sharesWord(item.label, phrase.label),
  (phrase, item) => phrase.food != null && sharesWord(item.label, phrase.food.nameEn),
];

const isLeftOut = (item, phrases) =>
  phrases.some(({ without }) => without.some((label) => hasAllWordsOf(label, item.label)));

/** `{ pairs: [{ phrase, items }], invented }`. A phrase with no items is a food that the reply lost. */
export const pairItems = (phrases, replyItems) => {
  const pairs = phrases.map((phrase) => ({ phrase, items: [] }));
  const unpaired = new Set(replyItems);
  const join = (pair, item) => {
    pair.items = replyItems.filter((other) => other === item || pair.items.includes(other));
    unpaired.delete(item);
  };
  const waiting = () => pairs.filter(({ items }) => items.length === 0);

  for (const matches of MATCHES) {
    for (const pair of waiting()) {
      const item = [...unpaired].find((candidate) => matches(pair.phrase, candidate));
      if (item) join(pair, item);
    }
  }
  // A phrase may name several foods, but no word of it counts twice.
  for (const item of [...unpaired]) {
    const pair = pairs.find(
      ({ phrase, items }) =>
        items.length > 0 &&
        hasAllWordsOf(phrase.label, item.label) &&
        !items.some((other) => sharesWord(other.label, item.label)),
    );
    if (pair) join(pair, item);
  }
  // Words that the device does not know come back translated or corrected, so only their order can pair them.
  const unknown = waiting().filter(({ phrase }) => isDoubtful(phrase));
  const renamed = [...unpaired].filter((item) => !isLeftOut(item, phrases));
  if (unknown.length === renamed.length) unknown.forEach((pair, index) => join(pair, renamed[index]));

  return { pairs, invented: [...unpaired] };
};
