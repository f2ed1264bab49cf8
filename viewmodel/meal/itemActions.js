import { t } from '@lingui/core/macro';
import { combineItems, editItem, removeItem, takeApart } from '../../model/meals/draft.js';
import { ingredientParts, relinkItem, shareWeight, splitItem } from '../../model/meals/itemEdits.js';
import { withUsualAmount } from '../../model/meals/lessons.js';
import { bringBack, markNotAFood } from '../../model/meals/text/ignoredWords.js';
import { itemOfPhrase } from '../../model/meals/text/mergePhrases.js';
import { findItem, leavesOf } from '../../model/meals/tree.js';
import { candidateFoods } from '../../model/parsing/linking.js';
import { parseMeal } from '../../model/parsing/parseMeal.js';
import { foodForSwap } from '../../model/recipes/swaps.js';
import { mealContext } from './foods.js';
import { itemName } from '../foods/foodNames.js';
import { useMealDraft } from './mealDraft.js';
import { showNotice } from '../common/notice.js';

const RUNNERS_UP = 6;
const RIVALS = 2;

export const useDraftItem = (id) => useMealDraft((draft) => findItem(draft.items, id));

/** `typing` names the field when the edit is a keystroke; a null `edit` then takes back what it typed so far. */
export const changeItem = (meal, id, edit, typing = null) =>
  meal.edit((draft) => (edit ? editItem(draft, id, edit) : draft), typing && `${id} ${typing}`);

export const relink = (meal, id, picked) => {
  const context = mealContext(meal);
  return meal.edit((draft) =>
    editItem(draft, id, (item) =>
      withUsualAmount(relinkItem(item, foodForSwap(draft, id, picked, context.foods)), context),
    ),
  );
};

/** A saved recipe stands for several items, so one item cannot be linked to it. */
export const isLinkable = (food) => !food.recipe;

/** The other foods that the item's words may mean, with its raw or cooked twin among the first. */
export const runnersUp = (item, context) => {
  const { foods } = context;
  const linked = item.foodId && foods.byId(item.foodId);
  const candidates = candidateFoods(item.label, { ...context, limit: RUNNERS_UP + 1 });
  const twin = linked?.rawId ? foods.byId(linked.rawId) : linked && foods.catalogue.cookedFrom(linked.id);
  const others = candidates.filter((food) => food.id !== linked?.id && isLinkable(food));
  return [...new Set([...others.slice(0, 1), twin, ...others].filter(Boolean))].slice(0, RUNNERS_UP);
};

/** The few that a row in doubt offers. */
export const rivalFoods = ({ label, foodId }, context) =>
  candidateFoods(label, { ...context, limit: RIVALS + 1 })
    .filter((food) => food.id !== foodId && isLinkable(food))
    .slice(0, RIVALS);

export const ingredientsOf = (meal, item) => {
  const context = mealContext(meal);
  return ingredientParts(item, context.foods, context);
};

export const typedParts = (meal, item, text) => {
  const context = mealContext(meal);
  return shareWeight(item, leavesOf(parseMeal(text, context).phrases.map((phrase) => itemOfPhrase(phrase, context))));
};

export const split = (meal, id, parts) => changeItem(meal, id, (item) => splitItem(item, parts));

export const combine = (meal, ids, label) =>
  meal.edit((draft) => combineItems(draft, ids, { id: mealContext(meal).newId(), label }));

export const separate = (meal, id) => meal.edit((draft) => takeApart(draft, id));

export const remove = (meal, item) => {
  const name = itemName(item);
  if (meal.edit((draft) => removeItem(draft, item.id)))
    showNotice(t`${name} removed`, { label: t`Undo`, run: meal.undo });
};

export const setAside = (meal, item) => meal.edit((draft) => markNotAFood(draft, item));

export const restoreWords = (meal, words) => meal.edit((draft) => bringBack(draft, words, mealContext(meal)));
