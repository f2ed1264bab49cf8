import { clockOf, dateOf, hourOf, stampAt, stampForNewEntry } from '../basics/dates.js';
import { scaleItem } from './amounts.js';
import { blankItem } from './items.js';
import { allItems, copyItems, mapItems, replaceItems } from './tree.js';

// A draft is a Meal row with a tree of `items`. Every edit gives a new draft, so Undo is the one before.

export const slotAtHour = (hour) => {
  if (hour >= 5 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
};

const firstOpenSlot = (loggedSlots) =>
  ['breakfast', 'lunch', 'dinner'].find((slot) => !loggedSlots.includes(slot)) ?? 'snack';

export const newDraft = ({ id, date, now, loggedSlots = [] }) => ({
  id,
  date,
  slot: date === dateOf(now) ? slotAtHour(hourOf(now)) : firstOpenSlot(loggedSlots),
  time: stampForNewEntry(date, now),
  sourceText: null,
  parsedText: null,
  phraseKeys: [],
  sections: null,
  notFoods: null,
  quickAdd: null,
  status: 'draft',
  editsMealId: null,
  editsRecipeId: null,
  recipeFields: null,
  startedFrom: null,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  items: [],
});

/** A new meal of today, as if it were started `now`. One that was copied from another keeps its slot. */
export const startedAt = (draft, now) =>
  draft.date === dateOf(now)
    ? {
        ...draft,
        time: stampForNewEntry(draft.date, now),
        slot: draft.items.length > 0 ? draft.slot : slotAtHour(hourOf(now)),
      }
    : draft;

/** A draft that points to a saved meal, which stays as it is until Save. */
export const draftToEdit = (meal, newId) => ({
  ...meal,
  id: newId(),
  status: 'draft',
  editsMealId: meal.id,
  items: copyItems(meal.items, newId),
});

/** The id of the meal or recipe that the draft will be saved as. */
export const draftKey = (draft) => draft.editsMealId ?? draft.editsRecipeId ?? draft.id;

/** What the draft says, without ids or traces of how it came about. A recipe has no date. */
export const draftContent = ({ date, slot, time, sections, sourceText, quickAdd, recipeFields, items }) => ({
  ...(recipeFields ?? { date, slot, time }),
  ...(sections && { sections }),
  sourceText,
  quickAdd,
  items: mapItems(items, () => ({ id: null, touched: false })),
});

const recipeTexts = (fields) => [fields?.name, fields?.method, fields?.notes];

/** The words that were typed into the draft, rather than picked. */
export const draftTexts = ({ sourceText, quickAdd, recipeFields, items }) => [
  sourceText,
  quickAdd?.name,
  ...recipeTexts(recipeFields),
  ...allItems(items).map((item) => (item.foodId == null ? item.label : null)),
];

export const holdsNoFood = (draft) => draft.items.length === 0 && !draft.sourceText?.trim() && !draft.quickAdd;

export const isEmptyDraft = (draft) => holdsNoFood(draft) && !recipeTexts(draft.recipeFields).some(Boolean);

/** Also moves a section. */
export const moveDraft = (draft, date, clock = clockOf(draft.time)) => ({
  ...draft,
  date,
  time: stampAt(date, clock, draft.time),
});

export const addItems = (draft, items) => ({ ...draft, items: [...draft.items, ...items] });

const replaceItem = (draft, id, replace) => ({
  ...draft,
  items: replaceItems(draft.items, (item) => item.id === id, replace),
});

/** Applies an item edit. The item is then the person's, and no parser replaces it. */
export const editItem = (draft, id, edit) => replaceItem(draft, id, (item) => [{ ...edit(item), touched: true }]);

export const removeItem = (draft, id) => replaceItem(draft, id, () => []);

export const scaleDraft = (draft, factor) => ({
  ...draft,
  items: draft.items.map((item) => ({ ...scaleItem(item, factor), touched: true })),
});

/** Puts the items under one new parent, where the first of them was. None may be a part of another. */
export const combineItems = (draft, ids, { id, label }) => {
  const parts = allItems(draft.items).filter((item) => ids.includes(item.id));
  const parent = {
    ...blankItem(id, label),
    kind: 'combined',
    quantity: 1,
    unit: 'serving',
    touched: true,
    section: parts[0].section,
    children: parts.map((part) => ({ ...part, touched: true })),
  };
  const items = replaceItems(
    draft.items,
    (item) => parts.includes(item),
    (item) => (item === parts[0] ? [parent] : []),
  );
  return { ...draft, items };
};

export const takeApart = (draft, id) =>
  replaceItem(draft, id, (parent) =>
    parent.children.map((child) => ({
      ...child,
      phraseKey: child.phraseKey ?? parent.phraseKey,
      section: parent.section,
    })),
  );
