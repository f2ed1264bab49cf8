import { QueryCache, QueryClient, notifyManager } from '@tanstack/react-query';
import { hasPendingAutosave } from '../drafts/autosave.js';
import { isWriting, onDiaryChange, onDiaryReset, readDiary } from './diary.js';
import { showFailure } from './notice.js';

// What was read is kept until the diary changes, so that a screen can open with its content in its first drawing.

const KEEP_UNUSED_MS = 5 * 60 * 1000;

const handleError = (error) =>
  showFailure('The diary could not be read.', error, () => queryClient.refetchQueries({ type: 'active' }));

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

/** The query's result if it is at hand and nothing is about to change it. */
export const keptResult = ({ queryKey }) => {
  const state = queryClient.getQueryState(queryKey);
  return state?.isInvalidated || isWriting() || hasPendingAutosave() ? undefined : state?.data;
};

/** Resolves once the result is kept, or `handleError` has shown its failure, or a change has cancelled it. */
export const readAhead = (query) => Promise.allSettled([queryClient.query(query)]);

onDiaryChange((tables) => {
  const savedChanged = [...tables].some((table) => table !== 'Settings');
  // A first read that is still under way stands behind the change in the queue, and will see it.
  const outdated = ({ meta, state }) => state.data !== undefined && (savedChanged || !meta.savedOnly);
  queryClient.removeQueries({ type: 'inactive', predicate: outdated });
  return queryClient.invalidateQueries({ predicate: (query) => outdated(query) || query.state.status === 'error' });
});

onDiaryReset(() => queryClient.removeQueries({ type: 'inactive' }));
