import { newId } from '../../model/device/ids.js';
import { dateOf } from '../../model/basics/dates.js';
import { formatNumber } from '../../model/basics/format.js';
import { SLOTS } from '../../model/basics/vocabulary.js';
import { addItems, holdsNoFood } from '../../model/meals/draft.js';
import { itemFromFood } from '../../model/meals/items.js';
import { LabelForm } from '../../model/meals/label.js';
import { applyParsedText, hasUnparsedText, releaseItems } from '../../model/meals/parsedText.js';
import { quickAddItem } from '../../model/meals/quickAdd.js';
import { addPastMeal, addRecipe } from '../../model/meals/reuse.js';
import { allItems, mapItems } from '../../model/meals/tree.js';
import { linkKey } from '../../model/parsing/linking.js';
import { MAX_MEAL_TEXT } from '../../model/parsing/parseMeal.js';
import { parseWithRecipes } from '../../model/parsing/withRecipes.js';
import { deleteDraftedMeal, saveDraft } from '../../model/storage/meals.js';
import { markRecipeUsed } from '../../model/storage/recipes.js';
import { readDayAhead } from '../day/day.js';
import { perform } from '../common/diary.js';
import { foodContext } from './foods.js';
import { closeDraft, currentDraft, editDraft } from './mealDraft.js';
import { refineOnline } from './onlineParse.js';

/** All that the meal rules need from outside. */
export const mealContext = () => {
  const now = new Date();
  return { ...foodContext(), newId, now, today: dateOf(now), raw: currentDraft().editsRecipeId != null };
};

export const textProblem = (text) =>
  text?.length > MAX_MEAL_TEXT
    ? `Use at most ${formatNumber(MAX_MEAL_TEXT)} characters; this is ${formatNumber(text.length)}.`
    : null;

export const typeMealText = (text) => editDraft((draft) => ({ ...draft, sourceText: text || null }), 'text');

const parseOnDevice = () => {
  const context = mealContext();
  const { sourceText, parsedText } = currentDraft();
  const parsed = parseWithRecipes(sourceText, context);
  const before = parseWithRecipes(parsedText ?? '', context);
  editDraft((draft) => applyParsedText(draft, parsed, before, context));
  return parsed.phrases;
};

export const parseMealText = () => {
  const phrases = parseOnDevice();
  // Nothing waits for the server. It takes weights as cooked, so a recipe stays on the device.
  if (!currentDraft().editsRecipeId) refineOnline(phrases);
};

export const addFromPast = ({ kind, entry }) =>
  editDraft((draft) => (kind === 'recipe' ? addRecipe : addPastMeal)(draft, entry, newId));

export const addFood = (food) =>
  food.recipe
    ? addFromPast({ kind: 'recipe', entry: food.recipe })
    : editDraft((draft) => addItems(draft, [itemFromFood(food, mealContext())]));

export const typeQuickAdd = (fields) => editDraft((draft) => ({ ...draft, quickAdd: fields }), 'quickAdd');

const withQuickAdd = (draft, item) => addItems({ ...draft, quickAdd: null }, [item]);

export const addLabel = async (label) => {
  const { item, ownFood } = quickAddItem(label, mealContext());
  editDraft((draft) => withQuickAdd(draft, item));
  if (ownFood)
    await perform((session) => session.put('OwnFood', [ownFood]), { done: `${ownFood.nameEn} kept in My foods` });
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
  return draft.quickAdd && !LabelForm.safeParse(draft.quickAdd).success ? 'quickAdd' : null;
};

/** Parses, on the device, text that has not been. */
export const takeInText = () => {
  const { sourceText } = currentDraft();
  if (sourceText?.trim() && !textProblem(sourceText) && hasUnparsedText(currentDraft())) parseOnDevice();
};

/** The open draft with its unparsed text and its unadded Quick add taken in, and the own food that this makes. */
export const completedDraft = () => {
  takeInText();
  const draft = currentDraft().sourceText?.trim() ? currentDraft() : releaseItems(currentDraft());
  if (!draft.quickAdd) return { draft, ownFoods: [] };
  const { item, ownFood } = quickAddItem(LabelForm.parse(draft.quickAdd), mealContext());
  return { draft: withQuickAdd(draft, item), ownFoods: ownFood ? [ownFood] : [] };
};

/** Links are learnt on Save and not when they are chosen, so that Undo and Discard teach nothing. */
export const storeWhatDraftTaught = async (session, { draft, ownFoods }) => {
  await session.put('OwnFood', ownFoods);
  await session.put('FoodLink', chosenLinks(draft.items, new Date()));
};

export const saveMeal = async (done = `${SLOTS[currentDraft().slot]} saved`) => {
  const now = new Date();
  const completed = completedDraft();
  const { draft } = completed;
  const items = mapItems(draft.items, () => ({ linkChosen: false }));
  const saved = await closeDraft(
    async (session) => {
      await storeWhatDraftTaught(session, completed);
      await saveDraft(session, { ...draft, items, updatedAt: now.toISOString() });
      if (!draft.editsMealId) await markRecipeUsed(session, draft.recipeId, now);
    },
    { done, failed: 'The meal was not saved.' },
  );
  if (saved) await readDayAhead(draft.date);
  return saved;
};

export const deleteMeal = () => {
  const draft = currentDraft();
  return closeDraft((session) => deleteDraftedMeal(session, draft), {
    done: draft.editsMealId ? 'Meal deleted' : 'Discarded',
    failed: 'The meal was not deleted.',
  });
};
