import { wordsKey } from '../../foods/text.js';
import { linkKey, linkLabel } from '../../parsing/linking.js';
import { addItems, removeItem } from '../draft.js';
import { defaultAmount, itemFromPhrase } from '../items.js';
import { sectionsOf, textSectionKey, withSections } from '../sections.js';
import { allItems } from '../tree.js';
import { formsOf, keyedPhrases } from './phraseKeys.js';

// Words of the text that have no row: those that the parser set aside, and those that the person said are no food.

/** The `foodId` of a remembered link that says so. */
export const NOT_A_FOOD = 'none';

export const isNotAFood = ({ food, label }, draft, { links }) =>
  !food && formsOf(label).some((words) => draft.notFoods?.includes(words) || links?.get(words) === NOT_A_FOOD);

export const markNotAFood = (draft, { id, label }) => ({
  ...removeItem(draft, id),
  notFoods: [...(draft.notFoods ?? []), linkKey(label)].filter(Boolean),
});

export const asidesOf = ({ ignored }) =>
  keyedPhrases(ignored.map(({ text, start, meal }) => ({ key: `~${wordsKey(text)}`, label: text, start, meal })));

/** As phrases, in the order of the text that was `parsed`. */
export const ignoredWords = (items, parsed) => {
  const shown = new Set(allItems(items).map((item) => item.phraseKey));
  return [...asidesOf(parsed), ...keyedPhrases(parsed.phrases).filter(({ food }) => !food)]
    .filter(({ key }) => !shown.has(key))
    .sort((one, other) => one.start - other.start);
};

export const bringBack = (draft, words, context) => {
  const { food, unsure } = linkLabel(words.label, context);
  const link = food && !food.recipe && { food, linkUnsure: unsure, ...defaultAmount(food) };
  const item = itemFromPhrase({ unit: null, amountAssumed: false, linkUnsure: false, ...words, ...link }, context);
  const notFoods = draft.notFoods?.filter((key) => key !== linkKey(words.label)) ?? null;
  const placed = { ...item, phraseKey: words.key, section: textSectionKey(words.meal) };
  return withSections(addItems({ ...draft, notFoods }, [placed]), sectionsOf(draft));
};
