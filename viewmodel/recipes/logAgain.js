import { useDeferredValue, useMemo } from 'react';
import { dateOf, hourOf } from '../../model/basics/dates.js';
import { inDayPhrase } from '../../model/basics/format.js';
import { OFFERED, activitiesToOffer, mealsToOffer, waterToOffer } from '../../model/diary/logAgain.js';
import { SLOTS } from '../../model/basics/vocabulary.js';
import { LOG_TYPES } from '../../model/diary/logTypes.js';
import { mealTitle } from '../../model/meals/figures.js';
import { changesBetween } from '../../model/meals/recipeDifference.js';
import { scaleItems } from '../../model/meals/recipes.js';
import { saveDraft } from '../../model/storage/meals.js';
import { loadMealsById, loadRecentEntries } from '../../model/storage/pastMeals.js';
import { markRecipeUsed } from '../../model/storage/recipes.js';
import { perform } from '../common/diary.js';
import { currentFormat, useFormat } from '../common/format.js';
import { rewordNotice } from '../common/notice.js';
import { diaryQuery } from '../common/queries.js';
import { usePersonalFoods } from '../meal/personalFoods.js';
import { startDraft } from '../meal/useOpenMeal.js';
import { useStored } from '../common/useStored.js';
import { addWater } from '../loggers/water.js';

// Something to log again is `{ kind, entry }`, where kind is meal, recipe, activity or water.

/** A meal goes by its recipe's name only while it is that recipe. */
export const pastMealName = (meal, recipes) => {
  const recipe = recipes.find(({ id }) => id === meal.recipeId);
  const unchanged = recipe && changesBetween(scaleItems(recipe.items, meal.recipeShare || 1), meal.items).length === 0;
  return unchanged ? recipe.name : mealTitle(meal.items);
};

const reuseOf = ({ kind, entry }) => ({ [kind === 'recipe' ? 'reuseRecipeId' : 'reuseMealId']: entry.id });

export const openInLogger = (navigation, offer, date) => {
  const { type, intensity, minutes, savedActivityId, ml } = offer.entry;
  if (offer.kind === 'activity') {
    navigation.navigate(LOG_TYPES.activity.route, { date, prefill: { type, intensity, minutes, savedActivityId } });
  } else if (offer.kind === 'water') {
    navigation.navigate(LOG_TYPES.water.route, { date, prefill: { ml } });
  } else {
    navigation.navigate(LOG_TYPES.meal.route, { date, ...reuseOf(offer) });
  }
};

/** Logs at once, with Undo; an activity opens its logger, since its minutes so often differ. */
export const logAgain = (navigation, offer, date = dateOf(new Date())) => {
  const now = new Date();
  const forDay = `logged ${inDayPhrase(date, dateOf(now))}`;
  if (offer.kind === 'activity') return openInLogger(navigation, offer, date);
  if (offer.kind === 'water') {
    return addWater(date, offer.entry.ml).then((added) => {
      if (added) rewordNotice(`${currentFormat().water(offer.entry.ml)} of water ${forDay}`);
    });
  }
  return perform(
    async (session) => {
      const draft = await startDraft(session, { date, ...reuseOf(offer) });
      await saveDraft(session, draft);
      await markRecipeUsed(session, draft.recipeId, now);
    },
    { done: `${offer.kind === 'recipe' ? offer.entry.name : SLOTS[offer.entry.slot]} ${forDay}` },
  );
};

const loadOffers = async (session, date) => {
  const hour = hourOf(new Date());
  const recent = await loadRecentEntries(session);
  const { slot } = await startDraft(session, { date });
  const meals = mealsToOffer(recent.meals, date, slot);
  const withItems = await loadMealsById(
    session,
    meals.map(({ entry }) => entry.id),
  );
  const ofKind = (kind) => (offer) => ({
    kind,
    key: `${kind} ${offer.key}`,
    entry: withItems.get(offer.entry.id) ?? offer.entry,
  });
  return {
    meals: meals.map(ofKind('meal')),
    others: [
      ...activitiesToOffer(recent.activities, date, hour).map(ofKind('activity')),
      ...waterToOffer(recent.water, date, hour).map(ofKind('water')),
    ],
  };
};

const OFFERS_FOLLOW_CLOCK_MS = 60000;

const TITLES = {
  meal: (meal, { recipes }) => pastMealName(meal, recipes),
  activity: ({ type, minutes }) => [type ?? 'Activity', minutes && `${minutes} min`].filter(Boolean).join(' '),
  water: ({ ml }, { format }) => format.water(ml),
};

/** Two lines of offers with their titles: meals and recipes, then activities and water. */
export const useLogAgainOffers = (date) => {
  const query = diaryQuery(['offers', date], (session) => loadOffers(session, date), {
    savedOnly: true,
    staleTime: OFFERS_FOLLOW_CLOCK_MS,
  });
  // The day itself draws first.
  const stored = useDeferredValue(useStored(query));
  const recipes = usePersonalFoods((personal) => personal.recipes);
  const format = useFormat();
  return useMemo(() => {
    if (!stored) return [];
    const titled = (offer) => ({ ...offer, title: TITLES[offer.kind](offer.entry, { recipes, format }) });
    const meals = stored.meals.map(titled);
    const otherRecipes = recipes
      .filter((recipe) => !meals.some((meal) => meal.title === recipe.name))
      .slice(0, OFFERED.recipes)
      .map((recipe) => ({ kind: 'recipe', key: recipe.id, entry: recipe, title: recipe.name }));
    return [[...meals, ...otherRecipes], stored.others.map(titled)].filter((line) => line.length > 0);
  }, [stored, recipes, format]);
};
