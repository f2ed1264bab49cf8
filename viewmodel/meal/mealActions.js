import { plural, t } from '@lingui/core/macro';
import { newId } from '../../model/device/ids.js';
import { addItems, holdsNoFood } from '../../model/meals/draft.js';
import { itemFromFood } from '../../model/meals/items.js';
import { QuickAddForm } from '../../model/meals/label.js';
import { answersTaught, linksTaught, usualAmountsTaught, withUsualAmount } from '../../model/meals/lessons.js';
import { releaseItems } from '../../model/meals/parsedText.js';
import { quickAddItem } from '../../model/meals/quickAdd.js';
import { addPastMeal, addRecipe } from '../../model/meals/reuse.js';
import { separateMeals } from '../../model/meals/text/separateMeals.js';
import { removeMeal, saveMeals } from '../../model/storage/meals.js';
import { putOwnFood } from '../../model/storage/ownFoods.js';
import { markRecipesUsed } from '../../model/storage/recipes.js';
import { readDayAhead } from '../day/day.js';
import { perform } from '../common/diary.js';
import { mealContext } from './foods.js';
import { settleLabel } from './labelQuestions.js';
import { isTooLong, parsedOf, readTextOf, takeInText } from './mealText.js';

export const addFromPast = (meal, { kind, entry }) =>
  meal.edit((draft) =>
    kind === 'recipe' ? addRecipe(draft, entry, mealContext(meal)) : addPastMeal(draft, entry, newId),
  );

const pickedItem = (food, context) => withUsualAmount({ ...itemFromFood(food, context), role: 'alone' }, context);

export const addFood = (meal, food) =>
  food.recipe
    ? addFromPast(meal, { kind: 'recipe', entry: food.recipe })
    : meal.edit((draft) => addItems(draft, [pickedItem(food, mealContext(meal))]));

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
  const name = ownFood?.nameEn;
  if (ownFood) await perform((session) => putOwnFood(session, ownFood), { done: t`${name} kept in My foods` });
};

/** What stands in the way of Save: 'empty', 'describe' or 'quickAdd'; null when nothing does. */
export const saveObstacle = (draft) => {
  if (holdsNoFood(draft)) return 'empty';
  if (!draft.editsRecipeId && isTooLong(draft.sourceText)) return 'describe';
  return draft.quickAdd && !QuickAddForm.safeParse(draft.quickAdd).success ? 'quickAdd' : null;
};

/** `{ draft, ownFood }` with unparsed text and an unadded Quick add taken in; null when the person went back. */
export const completedDraft = async (meal) => {
  await takeInText(meal);
  const draft = meal.current().sourceText?.trim() ? meal.current() : releaseItems(meal.current());
  if (!draft.quickAdd) return { draft, ownFood: null };
  const added = await quickAdded(meal, QuickAddForm.parse(draft.quickAdd));
  return added && { draft: withQuickAdd(draft, added.item), ownFood: added.ownFood };
};

/** Links are learnt on Save and not when they are chosen, so that Undo and Discard teach nothing. */
export const storeWhatDraftTaught = async (session, { draft, ownFood }) => {
  if (ownFood) await putOwnFood(session, ownFood);
  await session.put('FoodLink', linksTaught(draft, new Date()));
};

/** Saving a meal again says nothing new about the amounts that it had. */
const amountsTaught = (meal, draft, { phrases }) => {
  const context = mealContext(meal);
  const before = draft.editsMealId ? (meal.original?.items ?? []) : [];
  const items = draft.items.filter(
    (item) =>
      !before.some(
        (old) => old.foodId === item.foodId && old.grams === item.grams && old.amountUnsure === item.amountUnsure,
      ),
  );
  return [...usualAmountsTaught(items, phrases, context), ...answersTaught(items, phrases, context)];
};

const savedWords = (meals) =>
  meals.length > 1
    ? plural(meals.length, { one: '# meal saved', other: '# meals saved' })
    : { breakfast: t`Breakfast saved`, lunch: t`Lunch saved`, dinner: t`Dinner saved`, snack: t`Snack saved` }[
        meals[0].slot
      ];

export const saveMeal = async (meal, done = null) => {
  const now = new Date();
  const completed = await completedDraft(meal);
  if (!completed) return false;
  const { draft } = completed;
  const parsed = parsedOf(readTextOf(draft));
  const meals = separateMeals({ ...draft, updatedAt: now.toISOString() }, parsed);
  const saved = await meal.save(
    async (session) => {
      await storeWhatDraftTaught(session, completed);
      await session.put('RememberedAmount', amountsTaught(meal, draft, parsed));
      await saveMeals(session, meals, newId);
      if (!draft.editsMealId) await markRecipesUsed(session, draft.items, now);
    },
    { done: done ?? savedWords(meals), failed: t`The meal was not saved.` },
  );
  if (saved) await readDayAhead(meals[0].date);
  return saved;
};

export const deleteMeal = (meal) =>
  meal.deleteSaved((session) => removeMeal(session, meal.current().editsMealId), {
    done: t`Meal deleted`,
    failed: t`The meal was not deleted.`,
  });
