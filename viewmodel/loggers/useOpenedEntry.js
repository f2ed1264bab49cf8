import { useEffect, useState } from 'react';
import { newId } from '../../model/device/ids.js';
import { keyOfDraft, loadFormDraft, loadLatestNewDraft } from '../../model/storage/formDrafts.js';
import { flushAutosaves } from '../drafts/autosave.js';
import { readDiary } from '../common/diary.js';
import { showFailure } from '../common/notice.js';
import { diaryQuery, keptResult } from '../common/queries.js';
import { useSettings } from '../settings/settings.js';

const findEntry = async (session, { route, table, keyedByDate }, { date, entryId, prefill }) => {
  const key = entryId ?? (keyedByDate ? date : null);
  if (key != null) {
    const [entry, draft] = [await session.get(table, key), await loadFormDraft(session, route, key)];
    return { key, entry, draft, missing: !entry && !draft && !keyedByDate };
  }
  // A prefilled form is an entry of its own, and leaves an unfinished one as it is.
  const draft = prefill ? null : await loadLatestNewDraft(session, route, table, date);
  return { key: draft && keyOfDraft(draft), entry: null, draft, missing: false };
};

export const openingQuery = (logger, params) =>
  diaryQuery(['opening', logger.route, params], (session) => findEntry(session, logger, params));

const asOpened = (found, params) => ({
  ...found,
  key: found.key ?? newId(),
  params,
  date: params.date,
  prefill: params.prefill,
  settings: useSettings.getState(),
  now: new Date(),
});

/** What a logger opens with, read once. `key` is fixed from here on, so saving twice still makes one entry. */
export const useOpenedEntry = (logger, params) => {
  const [opened, setOpened] = useState(() => {
    const kept = keptResult(openingQuery(logger, params));
    return kept && asOpened(kept, params);
  });
  const isOpen = opened?.params === params;
  useEffect(() => {
    if (isOpen) return undefined;
    let wanted = true;
    const open = async () => {
      await flushAutosaves();
      await readDiary((session) => findEntry(session, logger, params)).then(
        (found) => wanted && setOpened(asOpened(found, params)),
        (error) => showFailure('The diary could not be read.', error, open),
      );
    };
    open();
    return () => {
      wanted = false;
    };
  }, [isOpen, logger, params]);
  return opened;
};
