import { useState } from 'react';
import { searchTerms } from '../../model/diary/journal.js';
import { loadJournalPage } from '../../model/storage/journal.js';
import { pagedQuery } from '../common/queries.js';
import { useStoredPages } from '../common/useStored.js';

const AT_FIRST = { show: 'all', typed: '' };

export const journalQuery = ({ show, typed } = AT_FIRST) => {
  const view = { show, terms: searchTerms(typed) };
  return pagedQuery(['journal', view], async (session, before) => ({
    view,
    ...(await loadJournalPage(session, view, before)),
  }));
};

/** `feed` is `{ view, rows, hasEarlier }`, and stays on the previous view until the new one is ready. */
export const useJournal = () => {
  const [asked, setAsked] = useState(AT_FIRST);
  const { rows, lastPage, loadMore } = useStoredPages(journalQuery(asked));
  const change = (changed) => setAsked((before) => ({ ...before, ...changed }));
  return {
    show: asked.show,
    words: asked.typed.trim(),
    feed: rows && { view: lastPage.view, rows, hasEarlier: lastPage.next != null },
    narrow: (show) => change({ show }),
    search: (typed) => change({ typed }),
    showEarlier: loadMore,
  };
};
