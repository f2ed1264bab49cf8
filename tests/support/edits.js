import fc from 'fast-check';
import { NUTRIENT_KEYS } from '../../model/basics/nutrients.js';
import { canScale, setQuantity, setUnit, unitsFor } from '../../model/meals/amounts.js';
import { addItems, combineItems, editItem, removeItem, scaleDraft, takeApart } from '../../model/meals/draft.js';
import {
  ingredientParts,
  overrideNutrient,
  relinkItem,
  resetNutrients,
  shareWeight,
  splitItem,
  unsplitItem,
} from '../../model/meals/itemEdits.js';
import { blankItem, itemFromFood } from '../../model/meals/items.js';
import { allItems, siblingsOf } from '../../model/meals/tree.js';
import { describeInto, draftOf, newId, testContext } from './diary.js';
import { anyFood } from './items.js';

const context = testContext();

const onItem = (kinds, edit) => (draft, choice) => {
  const candidates = allItems(draft.items).filter((item) => kinds.includes(item.kind));
  return candidates.length === 0 ? draft : edit(draft, candidates[choice.at % candidates.length], choice);
};
const changing = (kinds, change) =>
  onItem(kinds, (draft, item, choice) => editItem(draft, item.id, () => change(item, choice)));
const pick = (list, { number }) => list[number % list.length];

const ANY = ['food', 'split', 'combined'];
const TEXTS = ['2 eggs, toast and coffee', '3 eggs, toast, laptop', 'sandwich, cola', 'toast, toast'];

const EDITS = [
  (draft, { food }) => addItems(draft, [itemFromFood(food, context)]),
  (draft) => addItems(draft, [blankItem(newId(), 'Something')]),
  (draft, choice) => describeInto(draft, pick(TEXTS, choice)),
  (draft) => (draft.items.every((item) => canScale(item, 0.5)) ? scaleDraft(draft, 0.5) : draft),
  changing(ANY, (item, { number }) => setQuantity(item, number / 40)),
  changing(ANY, (item, choice) => setUnit(item, pick(unitsFor(item), choice))),
  changing(['food'], (item, choice) => overrideNutrient(item, pick(NUTRIENT_KEYS, choice), choice.number)),
  changing(['food'], resetNutrients),
  changing(['food'], (item, { food }) => relinkItem(item, food, 'en')),
  changing(['food'], (item) => {
    const ingredients = ingredientParts(item, context.foods, context);
    return splitItem(item, ingredients.length > 0 ? ingredients : shareWeight(item, draftOf('bread and cheese').items));
  }),
  changing(['split'], unsplitItem),
  onItem(ANY, (draft, item) => {
    const ids = siblingsOf(draft.items, item.id).map(({ id }) => id);
    return ids.length < 2 ? draft : combineItems(draft, ids.slice(-2), { id: newId(), label: 'Both' });
  }),
  onItem(['combined'], (draft, item) => takeApart(draft, item.id)),
  onItem(ANY, (draft, item) => removeItem(draft, item.id)),
];

/** Any edit that the logger offers, as a function from draft to draft. */
export const anyEdit = fc
  .record({ edit: fc.nat(EDITS.length - 1), at: fc.nat(20), number: fc.integer({ min: 1, max: 200 }), food: anyFood })
  .map((choice) => (draft) => EDITS[choice.edit](draft, choice));

export const anyDraft = fc
  .array(anyEdit, { maxLength: 20, size: 'max' })
  .map((edits) => edits.reduce((draft, edit) => edit(draft), draftOf(TEXTS[0])));
