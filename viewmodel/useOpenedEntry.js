import { useEffect, useState } from 'react';
import { newId } from '../model/device/ids.js';
import { keyOfDraft, loadFormDraft, loadLatestNewDraft } from '../model/storage/formDrafts.js';
import { loadSettings } from '../model/storage/settings.js';
import { flushAutosaves } from './autosave.js';
import { readDiary } from './diary.js';
import { showFailure } from './notice.js';

const findEntry = async (session, { route, table, keyedByDate }, { date, entryId, prefill }) => {
  const key = entryId ?? (keyedByDate ? date : null);
  if (key != null) {
    const [entry, draft] = [await session.get(table, key), await loadFormDraft(session, route, key)];
    return { key, entry, draft, missing: !entry && !draft && !keyedByDate };
  }
  // A prefilled form is an entry of its own, and leaves an unfinished one as it is.
  const draft = prefill ? null : await loadLatestNewDraft(session, route, table, date);
  return { key: draft ? keyOfDraft(draft) : newId(), entry: null, draft, missing: false };
};

/** What a logger opens with, read once. `key` is fixed from here on, so saving twice still makes one entry. */
export const useOpenedEntry = (logger, params) => {
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    let wanted = true;
    const open = async () => {
      try {
        await flushAutosaves();
        const found = await readDiary(async (session) => ({
          ...(await findEntry(session, logger, params)),
          settings: await loadSettings(session),
        }));
        if (wanted) setOpened({ ...found, date: params.date, prefill: params.prefill, now: new Date() });
      } catch (error) {
        showFailure('The diary could not be read.', error, open);
      }
    };
    open();
    return () => {
      wanted = false;
    };
  }, [logger, params]);
  return opened;
};
