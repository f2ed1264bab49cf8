import { draftKey } from '../../../model/meals/draft.js';
import { blankRecipe, settledItems } from '../../../model/recipes/recipe.js';
import { putMeal } from '../../../model/storage/meals.js';
import { putRecipe } from '../../../model/storage/recipes.js';
import { formPlace, mealPlace } from '../../../viewmodel/drafts/places.js';
import { MOOD } from '../../../viewmodel/loggers/loggers.js';
import { entryOpener } from '../../../viewmodel/loggers/useOpenedEntry.js';
import { OWN_FOOD_OPENER } from '../../../viewmodel/meal/ownFoods.js';
import { MEAL_OPENER } from '../../../viewmodel/meal/useOpenMeal.js';
import { draftOf, mealOf, newId } from '../../support/diary.js';

// One of each thing that can be half written, opened as its screen opens it. Each has one text that stands for it.

const DATE = '2027-01-06';
const CREATED = `${DATE}T08:00:00Z`;

const meal = (isSaved) => ({
  isSaved,
  opener: MEAL_OPENER,
  params: (key) => (key ? { date: DATE, draftId: key } : { date: DATE }),
  place: mealPlace,
  keyOf: ({ draft }) => draftKey(draft.current()),
  textOf: (value) => value.sourceText ?? '',
  withText: (value, text) => ({ ...value, sourceText: text || null }),
  store: (session, key, text) => putMeal(session, mealOf('apple', DATE, { id: key, sourceText: text })),
  savedText: async (session, key) =>
    (await session.select('Meal', "WHERE id = ? AND status = 'saved'", [key]))[0]?.sourceText,
});

const note = (isSaved) => ({
  isSaved,
  opener: entryOpener(MOOD),
  params: (key) => (key ? { date: DATE, entryId: key } : { date: DATE, prefill: {} }),
  place: (key) => formPlace('Mood', key),
  keyOf: ({ key }) => key,
  textOf: (fields) => fields.note,
  withText: (fields, text) => ({ ...fields, note: text }),
  store: (session, id, text) => session.put('MoodEntry', [{ id, date: DATE, note: text, createdAt: CREATED }]),
  savedText: async (session, key) => (await session.get('MoodEntry', key))?.note,
});

const recipe = {
  isSaved: true,
  opener: MEAL_OPENER,
  params: (key) => ({ asRecipe: true, recipeId: key }),
  place: mealPlace,
  keyOf: ({ draft }) => draftKey(draft.current()),
  textOf: (value) => value.recipeFields.name,
  withText: (value, name) => ({ ...value, recipeFields: { ...value.recipeFields, name } }),
  store: (session, key, name) =>
    putRecipe(session, { ...blankRecipe(key, new Date()), name, items: settledItems(draftOf('oats').items, newId) }),
  savedText: async (session, key) => (await session.get('Recipe', key))?.name,
};

const ownFood = {
  isSaved: true,
  opener: OWN_FOOD_OPENER,
  params: (key) => ({ entryId: key }),
  place: (key) => formPlace('OwnFood', key),
  keyOf: ({ id }) => id,
  textOf: (fields) => fields.name,
  withText: (fields, name) => ({ ...fields, name }),
  store: (session, id, nameEn) =>
    session.put('OwnFood', [{ id, nameEn, category: 'general', portions: [], updatedAt: CREATED }]),
  savedText: async (session, key) => (await session.get('OwnFood', key))?.nameEn,
};

export const SUBJECTS = {
  newMeal: meal(false),
  savedMeal: meal(true),
  newNote: note(false),
  savedNote: note(true),
  recipe,
  ownFood,
};
