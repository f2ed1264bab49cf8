import { makeMissingDigests } from '../../model/storage/monthDigests.js';
import { WORDS_DIGEST, loadWordIndex } from '../../model/storage/wordIndex.js';
import { onDiaryReset, readDiary } from '../common/diary.js';

// Both take several short jobs, where a `diaryQuery` takes one.

let latest = null;
onDiaryReset(() => (latest = null));

export const WORD_INDEX = {
  queryKey: ['wordIndex'],
  queryFn: async () => (latest = await loadWordIndex(readDiary, latest)),
  structuralSharing: false,
  meta: { savedOnly: true },
};

/** Read ahead, so that the index of a restored or upgraded diary is there before the first search. */
export const PREPARE_WORD_INDEX = {
  queryKey: ['wordIndexPrepared'],
  queryFn: () => makeMissingDigests(readDiary, WORDS_DIGEST),
  meta: { savedOnly: true },
};
