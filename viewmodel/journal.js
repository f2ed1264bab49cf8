import { useCallback, useRef, useState } from 'react';
import { searchTerms } from '../model/diary/journal.js';
import { extendJournal } from '../model/storage/journal.js';
import { onDiaryChange } from './diary.js';
import { useStored } from './useStored.js';

// Pages are kept until the diary changes, so that scrolling on reads one page, however many came before it.
let diaryEdition = 0;
onDiaryChange((tables) => {
  if (tables.size > 0) diaryEdition += 1;
});

/** `feed` is `{ view, rows, hasEarlier }`, and stays on the previous view until the new one is ready. */
export const useJournal = () => {
  const [{ show, typed, wanted }, setAsked] = useState({ show: 'all', typed: '', wanted: 1 });
  const kept = useRef({ key: null, pages: [] });
  const feed = useStored(
    useCallback(
      async (session) => {
        const view = { show, terms: searchTerms(typed) };
        const key = JSON.stringify([diaryEdition, view]);
        const reusable = kept.current.key === key ? kept.current.pages : [];
        const pages = await extendJournal(session, view, reusable, wanted);
        kept.current = { key, pages };
        return {
          view,
          typed,
          rows: pages.flatMap((page) => page.rows),
          pageCount: pages.length,
          hasEarlier: pages.at(-1).next != null,
        };
      },
      [show, typed, wanted],
    ),
  );
  const ask = (changed) => setAsked((asked) => ({ ...asked, ...changed }));
  const feedIsCurrent = feed?.view.show === show && feed.typed === typed;
  return {
    show,
    typed,
    feed,
    narrow: (next) => ask({ show: next, wanted: 1 }),
    search: (next) => ask({ typed: next, wanted: 1 }),
    showEarlier: () => feedIsCurrent && feed.hasEarlier && ask({ wanted: feed.pageCount + 1 }),
  };
};
