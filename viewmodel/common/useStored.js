import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { onDiaryChange } from './diary.js';
import { queryClient, readAhead } from './queries.js';

// The screen draws first, and a burst of changes is waited out.
const QUIET_MS = 150;

// Never has a result, so a screen that is not in front keeps its last one and is not drawn again.
const BEHIND = { queryKey: ['behind'], queryFn: skipToken };

/**
 * The result of a `diaryQuery`, kept current while the screen is in front.
 * Undefined until the first result; after that the old result stays until the new one is ready.
 */
export const useStored = (query) =>
  useQuery({ ...(useIsFocused() ? query : BEHIND), placeholderData: keepPreviousData }, queryClient).data;

/** As `useStored`, for a `pagedQuery`. Behind another screen it keeps its pages, and so the list keeps its place. */
export const useStoredPages = (query) => {
  const options = { ...query, enabled: useIsFocused(), placeholderData: keepPreviousData };
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery(options, queryClient);
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  const loadMore = () => hasNextPage && fetchNextPage({ cancelRefetch: false });
  return { rows, lastPage: data?.pages.at(-1), loadMore };
};

/** While the screen is in front, reads what its next tap may need, one query at a time. */
export const useReadAhead = (queries) => {
  const inFront = useIsFocused();
  const queryAt = useEffectEvent((index) => queries[index]);
  const keys = hashKey(queries.map((query) => query.queryKey));
  useEffect(() => {
    if (!inFront) return undefined;
    let timer;
    const readFrom = (index, delayMs) => {
      clearTimeout(timer);
      const query = queryAt(index);
      if (!query) return;
      const own = setTimeout(() => readAhead(query).then(() => timer === own && readFrom(index + 1, 0)), delayMs);
      timer = own;
    };
    const start = () => readFrom(0, QUIET_MS);
    start();
    const stopListening = onDiaryChange(start);
    return () => {
      clearTimeout(timer);
      timer = null;
      stopListening();
    };
  }, [inFront, keys]);
};
