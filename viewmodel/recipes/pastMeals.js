import { useMemo } from 'react';
import { findMeals, findsRecipe, mealSearchOf } from '../../model/find/findMeals.js';
import { wordsKey } from '../../model/foods/text.js';
import { loadFoundMeals, loadPastMeals } from '../../model/storage/pastMeals.js';
import { readDiary } from '../common/diary.js';
import { pagedQuery, queryClient } from '../common/queries.js';
import { useReadAhead, useStoredPages } from '../common/useStored.js';
import { WORD_INDEX } from '../find/wordIndex.js';
import { useFoodContext } from '../meal/foods.js';
import { usePersonalFoods } from '../meal/personalFoods.js';

export const pastMealsQuery = () => pagedQuery(['pastMeals'], loadPastMeals);

/** A meal is also found by the name that its recipe has now. */
const foundMealsQuery = (typed, search, recipes) => {
  const recipeIds = recipes.filter(({ name }) => findsRecipe(search, { name, items: [] })).map((recipe) => recipe.id);
  return {
    ...pagedQuery(['foundMeals', wordsKey(typed), recipeIds]),
    queryFn: async ({ pageParam }) => {
      const index = await queryClient.query(WORD_INDEX);
      const firstIds = (count) => findMeals(index, search, recipeIds, count);
      return readDiary((session) => loadFoundMeals(session, firstIds, pageParam));
    },
  };
};

/** What is typed, as a search of meals and recipes. Null while it holds no word. */
export const useMealSearch = (typed) => {
  const { foods } = useFoodContext();
  return useMemo(() => mealSearchOf(typed, foods), [typed, foods]);
};

/** The pages of earlier meals that match what is typed. `meals` is undefined until the first page. */
export const usePastMeals = (typed) => {
  const recipes = usePersonalFoods((personal) => personal.recipes);
  const search = useMealSearch(typed);
  const { rows, loadMore } = useStoredPages(search ? foundMealsQuery(typed, search, recipes) : pastMealsQuery());
  useReadAhead([WORD_INDEX]);
  return { meals: rows, loadMore };
};
