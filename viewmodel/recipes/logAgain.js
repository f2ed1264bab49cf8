import { select, t } from '@lingui/core/macro';
import { useDeferredValue, useMemo } from 'react';
import { dateOf, hourOf } from '../../model/basics/dates.js';
import { formatDay, formatGrams } from '../../model/basics/format.js';
import { OFFERED, activitiesToOffer, mealsToOffer, waterToOffer } from '../../model/diary/logAgain.js';
import { LOG_TYPES } from '../../model/diary/logTypes.js';
import { summariseItems } from '../../model/meals/figures.js';
import { saveDraft } from '../../model/storage/meals.js';
import { loadMealsById, loadRecentEntries } from '../../model/storage/pastMeals.js';
import { markRecipesUsed } from '../../model/storage/recipes.js';
import { perform } from '../common/diary.js';
import { currentFormat, useFormat } from '../common/format.js';
import { rewordNotice } from '../common/notice.js';
import { diaryQuery } from '../common/queries.js';
import { usePersonalFoods } from '../meal/personalFoods.js';
import { startDraft } from '../meal/useOpenMeal.js';
import { useStored } from '../common/useStored.js';
import { activityName } from '../loggers/activityNames.js';
import { addWater } from '../loggers/water.js';
import { formatMinutes, nearDay } from '../language/phrases.js';
import { slotName } from '../language/vocabulary.js';
import { fullMealName, mealAmount, mealName, nameWithAmount, servingsText } from './mealWords.js';

// Something to log again is `{ kind, entry }`, where kind is meal, recipe, activity or water.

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

const loggedNotice = (what, date, today) => {
  const near = nearDay(date, today);
  const day = formatDay(date, today);
  return select(near, {
    today: `${what} logged for today`,
    yesterday: `${what} logged for yesterday`,
    other: `${what} logged for ${day}`,
  });
};

const foodLogged = ({ kind, entry }) => {
  if (kind === 'recipe') return nameWithAmount(entry.name, servingsText(1));
  return mealAmount(entry) ? fullMealName(entry) : slotName(entry.slot);
};

/** Logs at once, with Undo; an activity opens its logger, since its minutes so often differ. */
export const logAgain = (navigation, offer, date = dateOf(new Date())) => {
  const now = new Date();
  if (offer.kind === 'activity') return openInLogger(navigation, offer, date);
  if (offer.kind === 'water') {
    return addWater(date, offer.entry.ml).then((added) => {
      const amount = currentFormat().water(offer.entry.ml);
      if (added) rewordNotice(loggedNotice(t`${amount} of water`, date, dateOf(now)));
    });
  }
  return perform(
    async (session) => {
      const draft = await startDraft(session, { date, ...reuseOf(offer) });
      await saveDraft(session, draft);
      await markRecipesUsed(session, draft.items, now);
    },
    { done: loggedNotice(foodLogged(offer), date, dateOf(now)) },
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
  activity: ({ type, minutes }) =>
    [activityName(type) ?? t`Activity`, minutes && formatMinutes(minutes)].filter(Boolean).join(' '),
  water: ({ ml }, format) => format.water(ml),
};

const mealSize = ({ items }, format) => {
  const { grams, kcal } = summariseItems(items);
  return grams == null ? format.energy(kcal) : formatGrams(grams);
};

/** A recipe always says its amount, and any other meal where it has a namesake. */
const foodOffers = (meals, recipes, format) => {
  const titles = meals.map(({ entry }) => mealName(entry));
  const hasNamesake = (title) => titles.indexOf(title) !== titles.lastIndexOf(title);
  return [
    ...meals.map((offer, place) => ({
      ...offer,
      title: titles[place],
      amount: mealAmount(offer.entry) ?? (hasNamesake(titles[place]) ? mealSize(offer.entry, format) : null),
    })),
    ...recipes
      .filter(({ name }) => !titles.includes(name))
      .slice(0, OFFERED.recipes)
      .map((entry) => ({ kind: 'recipe', key: entry.id, entry, title: entry.name, amount: servingsText(1) })),
  ];
};

/** Up to two lines of offers with their titles: meals and recipes, then activities and water. Null until read. */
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
    if (!stored) return null;
    const others = stored.others.map((offer) => ({ ...offer, title: TITLES[offer.kind](offer.entry, format) }));
    return [foodOffers(stored.meals, recipes, format), others].filter((line) => line.length > 0);
  }, [stored, recipes, format]);
};
