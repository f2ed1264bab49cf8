import { create } from 'zustand';
import { newId } from '../../model/device/ids.js';
import { phoneLanguage } from '../../model/device/locale.js';
import { summariseItems } from '../../model/meals/figures.js';
import { ownFoodAsFood } from '../../model/meals/ownFoods.js';
import { itemsOfPhrase } from '../../model/meals/parsedText.js';
import { recipeAsFood } from '../../model/meals/recipes.js';
import { candidateFoods } from '../../model/parsing/linking.js';
import { parseMeal } from '../../model/parsing/parseMeal.js';
import { loadCatalogue, loadFoodUsage } from '../../model/storage/foods.js';
import { loadRecipes } from '../../model/storage/recipes.js';
import { announceChange, diaryStore, onDiaryChange, readDiary } from '../common/diary.js';
import { showFailure } from '../common/notice.js';

/** What the person has taught the app. `usage` maps food ids to times eaten lately, latest first. */
export const usePersonalFoods = create(() => ({ ownFoods: [], recipes: [], links: new Map(), usage: new Map() }));

// Required on first use, so that the catalogue is not read before Home shows.
const bundledFoods = () => require('../../model/foods/bundled.js').bundledFoods();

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

const loadOwnFoods = async (session) => {
  const recipes = await loadRecipes(session);
  return { recipes, ownFoods: [...recipes.map(recipeAsFood), ...(await session.select('OwnFood')).map(ownFoodAsFood)] };
};

const loadLinks = async (session) => ({
  links: new Map((await session.select('FoodLink')).map((link) => [link.words, link.foodId])),
});

const loadUsage = async (session) => ({
  usage: new Map((await loadFoodUsage(session)).map(({ foodId, times }) => [foodId, times])),
});

const LOADERS = { OwnFood: loadOwnFoods, Recipe: loadOwnFoods, FoodLink: loadLinks, Meal: loadUsage };

const pause = () => new Promise((resolve) => setTimeout(resolve));

const reload = async (load) => {
  // Habits only order suggestions, so they let the screens read first.
  if (load === loadUsage) await pause();
  await readDiary(load).then(usePersonalFoods.setState, (error) =>
    showFailure('Your own foods could not be read.', error, () => reload(load)),
  );
};

onDiaryChange((tables) =>
  Promise.all([...new Set([...tables].map((table) => LOADERS[table]))].filter(Boolean).map(reload)),
);

// The first use of each part of the parser and search is slow. Spent here in small steps, no tap has to wait for it.
const WARM_UP_TEXTS = [
  '',
  'tea',
  '2 slices of bread with ham',
  'boterham met kaas',
  'pan con tomate',
  'un café au laitt',
];

export const prepareCatalogue = async () => {
  try {
    const { catalogue } = bundledFoods();
    for (const text of WARM_UP_TEXTS) {
      await pause();
      const context = { ...foodContext(), newId };
      summariseItems(parseMeal(text, context).phrases.flatMap((phrase) => itemsOfPhrase(phrase, context)));
      await pause();
      candidateFoods(text, context);
    }
    if (await loadCatalogue(diaryStore(), catalogue)) await announceChange();
  } catch (error) {
    showFailure('The lists of popular foods could not be prepared.', error, prepareCatalogue);
  }
};
