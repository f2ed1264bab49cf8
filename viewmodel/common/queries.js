import { t } from '@lingui/core/macro';
import { QueryCache, QueryClient, notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasPendingAutosave } from '../drafts/autosave.js';
import { isWriting, onDiaryChange, onDiaryReset, readDiary } from './diary.js';
import { showFailure } from './notice.js';

// What was read is kept until the diary changes, so that a screen can open with its content in its first drawing.

const KEEP_UNUSED_MS = 5 * 60 * 1000;

const readFailedAgain = () => queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' });

const handleError = (error) => showFailure(t`The diary could not be read.`, error, readFailedAgain);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: KEEP_UNUSED_MS } },
});

// The default, a timer, would let other reads and a frame come first.
notifyManager.setScheduler(queueMicrotask);

/**
 * `load(session)`, kept under `key`, which must hold all that the result depends on besides the diary.
 * A query that reads `savedOnly`, so no drafts, settings or catalogue, outlasts changes to those.
 */
export const diaryQuery = (key, load, { savedOnly = false, ...options } = {}) => ({
  queryKey: key,
  queryFn: () => readDiary(load),
  meta: { savedOnly },
  ...options,
});

/** As `diaryQuery`, in pages. `loadPage(session, from)` gives a page with the `next` one's `from`, or null at the end. */
export const pagedQuery = (key, loadPage) => ({
  queryKey: key,
  queryFn: ({ pageParam }) => readDiary((session) => loadPage(session, pageParam)),
  initialPageParam: undefined,
  getNextPageParam: (page) => page.next,
  meta: { savedOnly: true },
});

const standingQueries = [];

const whole = (result) => result;

/**
 * A query that is always at hand, also outside screens: it is read at the start, and when one of `tables` changes.
 * The start waits for it, unless it may come `afterHome`.
 * Screens load late, so running.js must import the module that declares it.
 */
export const standingQuery = (name, read, { tables, untilRead, afterHome = false }) => {
  const query = { queryKey: [name], queryFn: read, gcTime: Infinity, meta: { tables, afterHome } };
  standingQueries.push(query);
  const current = () => queryClient.getQueryData(query.queryKey) ?? untilRead;
  // Nearly every row reads one, and `useQuery` would give each an observer of its own.
  const useLatest = create(current);
  queryClient.getQueryCache().subscribe((event) => {
    if (event.query.queryKey[0] === name) useLatest.setState(current(), true);
  });
  return {
    current,
    useResult: (select = whole) => useLatest(useShallow(select)),
    showAtOnce: (change) => queryClient.setQueryData(query.queryKey, change),
  };
};

/** The query's result if it is at hand and nothing is about to change it. */
export const keptResult = ({ queryKey }) => {
  const state = queryClient.getQueryState(queryKey);
  return state?.isInvalidated || isWriting() || hasPendingAutosave() ? undefined : state?.data;
};

/** Resolves once the result is kept, or `handleError` has shown its failure, or a change has cancelled it. */
export const readAhead = (query) =>
  Promise.allSettled([query.getNextPageParam ? queryClient.infiniteQuery(query) : queryClient.query(query)]);

const followsEveryChange = ({ meta }) => meta?.tables == null;

const readAgain = (query) => {
  queryClient.invalidateQueries({ queryKey: query.queryKey, refetchType: 'none' });
  return readAhead(query);
};

const dropUnwatched = (predicate) =>
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0 && followsEveryChange(query) && predicate(query),
  });

onDiaryChange((tables) => {
  const savedChanged = [...tables].some((table) => table !== 'Settings');
  // A first read that is still under way stands behind the change in the queue, and will see it.
  const outdated = (query) =>
    followsEveryChange(query) && query.state.data !== undefined && (savedChanged || !query.meta.savedOnly);
  dropUnwatched(outdated);
  const standing = standingQueries.filter(({ meta }) => meta.tables.some((table) => tables.has(table)));
  standing.filter(({ meta }) => meta.afterHome).forEach(readAgain);
  return Promise.all([
    ...standing.filter(({ meta }) => !meta.afterHome).map(readAgain),
    queryClient.invalidateQueries({ predicate: (query) => outdated(query) || query.state.status === 'error' }),
  ]);
});

onDiaryReset(() => {
  dropUnwatched(() => true);
  // A list behind another screen still watches its pages.
  queryClient.resetQueries({ type: 'inactive', predicate: followsEveryChange });
});
