import { newId } from '../../model/device/ids.js';
import { dateOf } from '../../model/basics/dates.js';
import { formatNumber } from '../../model/basics/format.js';
import { SLOTS } from '../../model/basics/vocabulary.js';
import { addItems, holdsNoFood } from '../../model/meals/draft.js';
import { itemFromFood } from '../../model/meals/items.js';
import { QuickAddForm } from '../../model/meals/label.js';
import { applyParsedText, hasUnparsedText, releaseItems } from '../../model/meals/parsedText.js';
import { quickAddItem } from '../../model/meals/quickAdd.js';
import { addPastMeal, addRecipe } from '../../model/meals/reuse.js';
import { allItems, mapItems } from '../../model/meals/tree.js';
import { linkKey } from '../../model/parsing/linking.js';
import { MAX_MEAL_TEXT, parseMeal } from '../../model/parsing/parseMeal.js';
import { removeMeal, saveDraft } from '../../model/storage/meals.js';
import { putOwnFood } from '../../model/storage/ownFoods.js';
import { markRecipeUsed } from '../../model/storage/recipes.js';
import { readDayAhead } from '../day/day.js';
import { perform } from '../common/diary.js';
import { foodContext } from './foods.js';
import { settleLabel } from './labelQuestions.js';
import { refineOnline } from './onlineParse.js';

/** All that the meal rules need from outside. */
export const mealContext = (meal) => {
  const now = new Date();
  const insideRecipeId = meal.current().editsRecipeId;
  return { ...foodContext(), newId, now, today: dateOf(now), insideRecipeId, raw: insideRecipeId != null };
};

export const textProblem = (text) =>
  text?.length > MAX_MEAL_TEXT
    ? `Use at most ${formatNumber(MAX_MEAL_TEXT)} characters; this is ${formatNumber(text.length)}.`
    : null;

export const typeMealText = (meal, text) => meal.edit((draft) => ({ ...draft, sourceText: text || null }), 'text');

const parseOnDevice = (meal) => {
  const context = mealContext(meal);
  const { sourceText, parsedText } = meal.current();
  const parsed = parseMeal(sourceText, context);
  const before = parseMeal(parsedText ?? '', context);
  meal.edit((draft) => applyParsedText(draft, parsed, before, context));
  return parsed.phrases;
};

export const parseMealText = (meal) => {
  const phrases = parseOnDevice(meal);
  // Nothing waits for the server. It takes weights as cooked, so a recipe stays on the device.
  if (!meal.current().editsRecipeId) refineOnline(meal, phrases);
};

export const addFromPast = (meal, { kind, entry }) =>
  meal.edit((draft) => (kind === 'recipe' ? addRecipe : addPastMeal)(draft, entry, newId));

export const addFood = (meal, food) =>
  food.recipe
    ? addFromPast(meal, { kind: 'recipe', entry: food.recipe })
    : meal.edit((draft) => addItems(draft, [itemFromFood(food, mealContext(meal))]));

export const typeQuickAdd = (meal, fields) => meal.edit((draft) => ({ ...draft, quickAdd: fields }), 'quickAdd');

const withQuickAdd = (draft, item) => addItems({ ...draft, quickAdd: null }, [item]);

/** `{ item, ownFood }`, or null when the person went back from a question about the label. */
const quickAdded = async (meal, typed) => {
  const label = await settleLabel(typed);
  return label && quickAddItem(label, mealContext(meal));
};

export const addLabel = async (meal, label) => {
  const { item, ownFood } = (await quickAdded(meal, label)) ?? {};
  if (item) meal.edit((draft) => withQuickAdd(draft, item));
  if (ownFood) await perform((session) => putOwnFood(session, ownFood), { done: `${ownFood.nameEn} kept in My foods` });
};

const chosenLinks = (items, now) => {
  const chosen = allItems(items).filter((item) => item.linkChosen && linkKey(item.label));
  return chosen.map((item) => ({
    words: linkKey(item.label),
    foodId: item.foodId,
    foodName: item.food.name,
    updatedAt: now.toISOString(),
  }));
};

/** What stands in the way of Save: 'empty', 'describe' or 'quickAdd'; null when nothing does. */
export const saveObstacle = (draft) => {
  if (holdsNoFood(draft)) return 'empty';
  if (textProblem(draft.sourceText)) return 'describe';
  return draft.quickAdd && !QuickAddForm.safeParse(draft.quickAdd).success ? 'quickAdd' : null;
};

/** Parses, on the device, text that has not been. */
export const takeInText = (meal) => {
  const { sourceText } = meal.current();
  if (sourceText?.trim() && !textProblem(sourceText) && hasUnparsedText(meal.current())) parseOnDevice(meal);
};

/** `{ draft, ownFood }` with unparsed text and an unadded Quick add taken in; null when the person went back. */
export const completedDraft = async (meal) => {
  takeInText(meal);
  const draft = meal.current().sourceText?.trim() ? meal.current() : releaseItems(meal.current());
  if (!draft.quickAdd) return { draft, ownFood: null };
  const added = await quickAdded(meal, QuickAddForm.parse(draft.quickAdd));
  return added && { draft: withQuickAdd(draft, added.item), ownFood: added.ownFood };
};

/** Links are learnt on Save and not when they are chosen, so that Undo and Discard teach nothing. */
export const storeWhatDraftTaught = async (session, { draft, ownFood }) => {
  if (ownFood) await putOwnFood(session, ownFood);
  await session.put('FoodLink', chosenLinks(draft.items, new Date()));
};

export const saveMeal = async (meal, done = null) => {
  const now = new Date();
  const completed = await completedDraft(meal);
  if (!completed) return false;
  const { draft } = completed;
  const items = mapItems(draft.items, () => ({ linkChosen: false }));
  const saved = await meal.save(
    async (session) => {
      await storeWhatDraftTaught(session, completed);
      await saveDraft(session, { ...draft, items, updatedAt: now.toISOString() });
      if (!draft.editsMealId) await markRecipeUsed(session, draft.recipeId, now);
    },
    { done: done ?? `${SLOTS[draft.slot]} saved`, failed: 'The meal was not saved.' },
  );
  if (saved) await readDayAhead(draft.date);
  return saved;
};

export const deleteMeal = (meal) =>
  meal.deleteSaved((session) => removeMeal(session, meal.current().editsMealId), {
    done: 'Meal deleted',
    failed: 'The meal was not deleted.',
  });
