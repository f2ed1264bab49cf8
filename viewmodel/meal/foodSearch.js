import { useMemo } from 'react';
import { shownName } from '../../model/foods/names.js';
import { loadCuisines, loadPopularFoodIds } from '../../model/storage/foods.js';
import { useFoodContext } from './foods.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';

const RESULTS = 12;
const RECENT = 6;
const POPULAR = 15;

// A hit is `{ food, matchedName }`.

export const asHits = (foods, lang) =>
  foods.filter(Boolean).map((food) => ({ food, matchedName: shownName(food, lang) }));

/** Null while the query is blank. */
export const useFoodSearch = (typed) => {
  const { foods, lang } = useFoodContext();
  const query = typed.trim();
  return useMemo(() => (query ? foods.search(query, { lang, limit: RESULTS }) : null), [foods, lang, query]);
};

const popularQuery = (cuisine) =>
  diaryQuery(['popular', cuisine], async (session) => ({
    cuisines: await loadCuisines(session),
    popularIds: await loadPopularFoodIds(session, cuisine, POPULAR),
  }));

export const useFoodSuggestions = (cuisine) => {
  const { foods, lang } = useFoodContext();
  const stored = useStored(popularQuery(cuisine));
  return useMemo(
    () => ({
      cuisines: stored?.cuisines ?? [],
      recent: asHits([...foods.usage.keys()].map(foods.byId), lang).slice(0, RECENT),
      popular: asHits((stored?.popularIds ?? []).map(foods.byId), lang),
    }),
    [foods, lang, stored],
  );
};
