import { useMemo } from 'react';
import { holdsTerms, searchTerms, searchTextOf } from '../../model/meals/pastSearch.js';
import { inFamilies } from '../../model/meals/recipes.js';
import { loadPastMeals } from '../../model/storage/pastMeals.js';
import { pagedQuery } from '../common/queries.js';
import { useReadAhead, useStoredPages } from '../common/useStored.js';
import { usePersonalFoods } from '../meal/personalFoods.js';

export const pastMealsQuery = (search = { terms: [], recipeIds: [] }) =>
  pagedQuery(['past meals', search], (session, after) => loadPastMeals(session, { ...search, after }));

// A search that finds nothing reads every meal's words, and leaves them in SQLite's memory for the first real one.
const WARM_UP = pastMealsQuery({ terms: ['\n'], recipeIds: [] });

/** The recipes and the pages of earlier meals that match what is typed. `meals` is undefined until the first page. */
export const usePastMeals = (query) => {
  const recipes = usePersonalFoods((personal) => personal.recipes);
  const search = useMemo(() => {
    const terms = searchTerms(query);
    const named =
      terms.length === 0 ? [] : recipes.filter((recipe) => holdsTerms(searchTextOf([recipe.name], []), terms));
    return { terms, recipeIds: named.map((recipe) => recipe.id) };
  }, [query, recipes]);
  const families = useMemo(
    () => inFamilies(recipes.filter((recipe) => holdsTerms(searchTextOf([recipe.name], recipe.items), search.terms))),
    [recipes, search],
  );

  const { rows, loadMore } = useStoredPages(pastMealsQuery(search));
  useReadAhead([WARM_UP]);
  return { recipes, families, meals: rows, loadMore };
};
