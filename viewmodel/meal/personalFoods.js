import { ownFoodAsFood } from '../../model/meals/ownFoods.js';
import { recipeAsFood } from '../../model/recipes/recipe.js';
import { loadFoodUsage } from '../../model/storage/foods.js';
import { loadRecipes } from '../../model/storage/recipes.js';
import { readDiary } from '../common/diary.js';
import { standingQuery } from '../common/queries.js';

const loadPersonalFoods = async (session) => {
  const recipes = await loadRecipes(session);
  const { own, links, amounts } = await session.selectMany({
    own: ['OwnFood'],
    links: ['FoodLink'],
    amounts: ['RememberedAmount'],
  });
  return {
    recipes,
    ownFoods: [...recipes.map(recipeAsFood), ...own.map(ownFoodAsFood)],
    links: new Map(links.map((link) => [link.words, link.foodId])),
    amounts: new Map(amounts.map((row) => [row.id, row])),
    usage: new Map((await loadFoodUsage(session)).map(({ foodId, times }) => [foodId, times])),
  };
};

// After a save, the screens read first.
const readAfterScreens = () => new Promise((resolve) => setTimeout(resolve)).then(() => readDiary(loadPersonalFoods));

const PERSONAL_FOODS = standingQuery('personal foods', readAfterScreens, {
  tables: ['OwnFood', 'Recipe', 'FoodLink', 'RememberedAmount', 'Meal'],
  afterHome: true,
  untilRead: { ownFoods: [], recipes: [], links: new Map(), amounts: new Map(), usage: new Map() },
});

/** What the person has taught the app. `usage` maps food ids to times eaten lately, latest first. */
export const usePersonalFoods = PERSONAL_FOODS.useResult;

export const personalFoods = PERSONAL_FOODS.current;
