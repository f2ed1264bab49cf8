import { useState } from 'react';
import { searchTerms } from '../../model/diary/journal.js';
import { extendJournal } from '../../model/storage/journal.js';
import { diaryQuery, keptResult } from '../common/queries.js';
import { useReadAhead, useStored } from '../common/useStored.js';

const AT_FIRST = { show: 'all', typed: '', wanted: 1 };

/** The first `wanted` pages. It builds on those that are kept, so scrolling on reads one page however many came before. */
export const journalQuery = (asked = AT_FIRST) =>
  diaryQuery(
    ['journal', asked],
    async (session) => {
      const { show, typed, wanted } = asked;
      const view = { show, terms: searchTerms(typed) };
      const kept = keptResult(journalQuery({ ...asked, wanted: wanted - 1 }));
      const pages = await extendJournal(session, view, kept?.pages ?? [], wanted);
      return { view, typed, pages, rows: pages.flatMap((page) => page.rows), hasEarlier: pages.at(-1).next != null };
    },
    { savedOnly: true },
  );

/** `feed` is `{ view, rows, hasEarlier }`, and stays on the previous view until the new one is ready. */
export const useJournal = () => {
  const [asked, setAsked] = useState(AT_FIRST);
  const { show, typed } = asked;
  const feed = useStored(journalQuery(asked));
  const ask = (changed) => setAsked((before) => ({ ...before, ...changed }));
  const nextPage = feed?.view.show === show && feed.typed === typed && feed.hasEarlier && feed.pages.length + 1;
  useReadAhead(nextPage ? [journalQuery({ ...asked, wanted: nextPage })] : []);
  return {
    show,
    feed,
    narrow: (next) => ask({ show: next, wanted: 1 }),
    search: (next) => ask({ typed: next, wanted: 1 }),
    showEarlier: () => nextPage && ask({ wanted: nextPage }),
  };
};
