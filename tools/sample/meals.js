import { stampAt } from '../../model/basics/dates.js';
import { bundledFoods } from '../../model/foods/bundled.js';
import { addItems, combineItems, editItem, scaleDraft } from '../../model/meals/draft.js';
import { ingredientParts, overrideNutrient, splitItem } from '../../model/meals/itemEdits.js';
import { blankItem, itemFromFood } from '../../model/meals/items.js';
import { ownFoodAsFood } from '../../model/meals/ownFoods.js';
import { addRecipe } from '../../model/meals/reuse.js';
import { copyItems } from '../../model/meals/tree.js';
import { draftOfText } from '../lib/draftOfText.js';
import { MENU, QUICK_ADDS } from './menu.js';

const HOURS = { breakfast: [7, 8], lunch: [12, 13], snack: [15, 16], dinner: [18, 20] };

const drafts = new Map();

/** Each text is parsed once, however many years repeat it. */
export const typedMeal = (text, chance) => {
  if (!drafts.has(text)) drafts.set(text, draftOfText(text));
  return { ...drafts.get(text), items: copyItems(drafts.get(text).items, chance.newId) };
};

const contextOf = (chance) => ({ newId: chance.newId, lang: 'en' });

const splitDish = (draft, chance) => {
  const [{ id, ...dish }] = draft.items;
  const parts = ingredientParts(dish, bundledFoods(), contextOf(chance));
  return parts.length > 0 ? editItem(draft, id, (item) => splitItem(item, parts)) : draft;
};

const combineFirstTwo = (draft, chance) => {
  const [one, other] = draft.items;
  if (!other) return draft;
  return combineItems(draft, [one.id, other.id], {
    id: chance.newId(),
    label: `${one.label}, ${other.label.toLowerCase()}`,
  });
};

const typeKcal = (draft, chance) =>
  editItem(draft, draft.items[0].id, (item) => overrideNutrient(item, 'kcal', chance.between(8, 45) * 10));

const changeAmounts = (draft, chance) => scaleDraft(draft, chance.pick([0.5, 0.75, 1.25, 1.5]));

/** Any food at all, which gives the years their variety. */
const addSearchedFood = (draft, chance) => {
  const { catalogue } = bundledFoods();
  return addItems(draft, [itemFromFood(catalogue.at(chance.between(0, catalogue.size - 1)), contextOf(chance))]);
};

const REFINEMENTS = [
  [0.12, splitDish],
  [0.04, typeKcal],
  [0.15, changeAmounts],
  [0.2, addSearchedFood],
  [0.04, combineFirstTwo],
];

/** Half of them have no kcal, and so are partial. */
const quickAdd = (chance) => {
  const item = { ...blankItem(chance.newId(), chance.pick(QUICK_ADDS)), quantity: 1, unit: 'serving', touched: true };
  return chance.happens(0.5) ? item : overrideNutrient(item, 'kcal', chance.between(15, 70) * 10);
};

const fromRecipe = (recipe, chance) =>
  addRecipe(typedMeal('', chance), recipe, { newId: chance.newId, foods: bundledFoods() });

const contentsOf = (slot, chance, { recipes, ownFood }) => {
  const forSlot = recipes.filter((recipe) => recipe.slot === slot);
  if (forSlot.length > 0 && chance.happens(0.15)) return fromRecipe(chance.pick(forSlot), chance);
  if (slot !== 'breakfast' && chance.happens(0.06)) return addItems(typedMeal('', chance), [quickAdd(chance)]);
  if (slot === 'snack' && chance.happens(0.15)) {
    return addItems(typedMeal('', chance), [itemFromFood(ownFoodAsFood(ownFood), contextOf(chance))]);
  }
  return REFINEMENTS.reduce(
    (draft, [probability, refine]) => (chance.happens(probability) ? refine(draft, chance) : draft),
    typedMeal(chance.favour(MENU[slot]), chance),
  );
};

export const placeMeal = (draft, date, slot, chance) => {
  const time = stampAt(date, chance.clock(...HOURS[slot]));
  const createdAt = new Date(time).toISOString();
  return { ...draft, id: chance.newId(), date, slot, time, createdAt, updatedAt: createdAt };
};

export const mealsOfDay = (date, chance, habits) =>
  Object.keys(HOURS)
    .filter((slot) => chance.happens(slot === 'snack' ? 0.7 : 0.94))
    .map((slot) => ({ ...placeMeal(contentsOf(slot, chance, habits), date, slot, chance), status: 'saved' }));
