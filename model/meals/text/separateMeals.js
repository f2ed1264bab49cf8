import { isTextSection, mealsOf, sectionsOf, textSectionKey } from '../sections.js';
import { mapItems } from '../tree.js';
import { keyedPhrases, keysOf, rekeyItems } from './phraseKeys.js';
import { repeatPhrases } from './repeats.js';

/** The meal with its own part of the text, and its items tied to that part as if it had been typed alone. */
const withOwnWords = ({ key, items }, text, { phrases, meals }) => {
  const place = meals.findIndex((_, index) => textSectionKey(index) === key);
  const all = [...repeatPhrases(meals), ...phrases];
  const isOwn = (phrase) => phrase.meal === place;
  const keysBefore = keysOf(keyedPhrases(all).filter(isOwn));
  const phraseKeys = keysOf(keyedPhrases(all.filter(isOwn)));
  const words = place < 0 ? null : text.slice(place === 0 ? 0 : meals[place].start, meals[place + 1]?.start).trim();
  return {
    ...{ sourceText: words, parsedText: words, phraseKeys },
    items: rekeyItems(items, (before) => phraseKeys[keysBefore.indexOf(before)] ?? null),
  };
};

/** A draft of one meal for each that the draft holds, with the `key` of its section. */
export const separateMeals = (draft, parsed) => {
  const hasWholeText = (meal) => isTextSection(meal) && sectionsOf(draft).filter(isTextSection).length === 1;
  return mealsOf(draft)
    .map((meal) => ({ ...meal, items: mapItems(meal.items, () => ({ section: null, linkChosen: false })) }))
    .map((meal) => ({
      ...draft,
      ...meal,
      ...(!hasWholeText(meal) && withOwnWords(meal, (draft.parsedText ?? '').normalize('NFC'), parsed)),
      sections: null,
      notFoods: null,
    }));
};
