import { plural, t } from '@lingui/core/macro';
import { capitalise } from '../../model/basics/format.js';
import { itemFigures } from '../../model/nutrition/itemFigures.js';
import { sizeOf } from '../../model/recipes/difference.js';
import { measureText, statedAmountText } from '../foods/amountWords.js';
import { foodName, inSentence, itemName } from '../foods/foodNames.js';
import { listOf } from '../language/phrases.js';

// Words for the `{ kind, before, after }` of model/recipes/difference.js.

/** A relinked item may have kept its words, and then only its food tells the two apart. */
const swappedNames = ({ before, after }) =>
  [before, after].map((item) => (before.label === after.label && item.food ? foodName(item) : itemName(item)));

const briefAmount = (item) =>
  item && (item.grams == null ? statedAmountText(item) : measureText(item.food, item.grams));

const fromTo = (...ends) => [...new Set(ends.filter(Boolean))].join(' → ');

/** `{ what, amounts, spoken }` for a change's row. `format` is `useFormat()`'s. */
export const changeWords = (change, format) => {
  const { kind, before, after } = change;
  const label = itemName(after ?? before);
  const what =
    kind === 'swapped' ? fromTo(...swappedNames(change)) : kind === 'values' ? t`${label}, other values` : label;
  const figureOf = kind === 'values' ? (item) => format.energy(itemFigures(item).kcal) : briefAmount;
  const amounts = fromTo(figureOf(before), figureOf(after));
  const food = [what, amounts].filter(Boolean).join(', ');
  const spoken = { added: t`Added: ${food}`, removed: t`Removed: ${food}`, swapped: t`Swapped: ${food}` };
  return { what, amounts, spoken: spoken[kind] ?? t`Changed: ${food}` };
};

const changePhrase = (change) => {
  const { kind, before, after } = change;
  if (kind === 'swapped') {
    const [oldFood, newFood] = swappedNames(change).map(inSentence);
    return t({ message: `${newFood} for ${oldFood}`, comment: 'A swap in a recipe: tofu instead of beef' });
  }
  const food = inSentence(itemName(after ?? before));
  if (kind === 'amount') return sizeOf(after) > sizeOf(before) ? t`more ${food}` : t`less ${food}`;
  return { added: t`with ${food}`, removed: t`without ${food}`, values: t`other values for ${food}` }[kind];
};

/** "Chili 600 kcal" gives every ingredient other values, and is still one change. */
const changePhrases = (changes) => {
  const others = changes.filter(({ kind }) => kind !== 'values');
  return changes.length - others.length > 1 ? [...others.map(changePhrase), t`own values`] : changes.map(changePhrase);
};

const CHANGES_IN_A_LINE = 3;

/** "More oats, with walnuts and without honey" */
export const differenceLine = (changes) => {
  const all = changePhrases(changes);
  const phrases = all.slice(0, CHANGES_IN_A_LINE);
  const rest = all.length - phrases.length;
  if (rest > 0) phrases.push(plural(rest, { one: '# other change', other: '# other changes' }));
  return capitalise(listOf(phrases)) || t`The same items`;
};

/** "Morning porridge, with walnuts" */
export const tweakedName = (name, changes) => {
  if (changes.length === 0) return name;
  const newFood = changes.find(({ kind }) => kind === 'added' || kind === 'swapped');
  if (!newFood) return `${name}, ${changePhrases(changes)[0]}`;
  const food = inSentence(newFood.before ? swappedNames(newFood)[1] : itemName(newFood.after));
  return `${name}, ${t`with ${food}`}`;
};
