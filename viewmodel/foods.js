import { create } from 'zustand';
import { phoneLanguage } from '../model/device/locale.js';
import { ownFoodAsFood } from '../model/meals/ownFoods.js';
import { recipeAsFood } from '../model/meals/recipes.js';
import { loadCatalogue, loadFoodUsage } from '../model/storage/foods.js';
import { loadRecipes } from '../model/storage/recipes.js';
import { announceChange, diaryStore, onDiaryChange, readDiary } from './diary.js';
import { showFailure } from './notice.js';

const PERSONAL_TABLES = ['OwnFood', 'FoodLink', 'Meal', 'Recipe'];

/** What the person has taught the app. `usage` maps food ids to times eaten lately, latest first. */
export const usePersonalFoods = create(() => ({ ownFoods: [], recipes: [], links: new Map(), usage: new Map() }));

// Required on first use, so that the catalogue is not read before Home shows.
const bundledFoods = () => require('../model/foods/bundled.js').bundledFoods();

const contexts = new WeakMap();

/** `{ foods, ownFoods, links, lang }`: the catalogue with the person's own foods and choices, for search and the parser. */
export const foodContext = (personal = usePersonalFoods.getState()) => {
  if (!contexts.has(personal)) {
    const foods = bundledFoods().withPersonal(personal);
    contexts.set(personal, { foods, ownFoods: personal.ownFoods, links: personal.links, lang: phoneLanguage() });
  }
  return contexts.get(personal);
};

export const useFoodContext = () => foodContext(usePersonalFoods());

const loadPersonalFoods = async (session) => {
  const { ownFoods, links } = await session.selectMany({ ownFoods: ['OwnFood'], links: ['FoodLink'] });
  const usage = await loadFoodUsage(session);
  const recipes = await loadRecipes(session);
  return {
    ownFoods: [...recipes.map(recipeAsFood), ...ownFoods.map(ownFoodAsFood)],
    recipes,
    links: new Map(links.map((link) => [link.words, link.foodId])),
    usage: new Map(usage.map(({ foodId, times }) => [foodId, times])),
  };
};

const reload = () =>
  readDiary(loadPersonalFoods).then(usePersonalFoods.setState, (error) =>
    showFailure('Your own foods could not be read.', error, reload),
  );

onDiaryChange((tables) => PERSONAL_TABLES.some((table) => tables.has(table)) && reload());

export const storeCatalogue = async () => {
  try {
    await loadCatalogue(diaryStore(), bundledFoods().catalogue);
    await announceChange();
  } catch (error) {
    showFailure('The lists of popular foods could not be prepared.', error, storeCatalogue);
  }
};
