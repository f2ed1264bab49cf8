import { useMemo, useState } from 'react';
import { holdsTerms, searchTerms, searchTextOf } from '../../model/meals/pastSearch.js';
import { inFamilies } from '../../model/meals/recipes.js';
import { loadPastMeals } from '../../model/storage/pastMeals.js';
import { readDiary } from '../common/diary.js';
import { usePersonalFoods } from '../meal/foods.js';
import { showFailure } from '../common/notice.js';
import { diaryQuery } from '../common/queries.js';
import { useReadAhead, useStored } from '../common/useStored.js';

export const pastMealsQuery = (search = { terms: [], recipeIds: [] }) =>
  diaryQuery(['past meals', search], async (session) => ({ ...(await loadPastMeals(session, search)), search }), {
    savedOnly: true,
  });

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

  const first = useStored(pastMealsQuery(search));
  useReadAhead([WARM_UP]);
  // Later pages belong to the first page that they followed, and go when it is read again.
  const [extended, setExtended] = useState(null);
  const shown = first && extended?.first === first ? extended : first;
  const loadMore = () =>
    shown?.next &&
    readDiary((session) => loadPastMeals(session, { ...first.search, after: shown.next })).then(
      (page) => setExtended({ first, rows: [...shown.rows, ...page.rows], next: page.next }),
      (error) => showFailure('Older meals could not be read.', error, loadMore),
    );
  return { recipes, families, meals: shown?.rows, loadMore };
};
