import { useMemo } from 'react';
import { dateOf } from '../../model/basics/dates.js';
import { newId } from '../../model/device/ids.js';
import { formRules, untouchedFields } from '../../model/diary/forms/drafts.js';
import { keyOfDraft, loadFormDraft, loadLatestNewDraft } from '../../model/storage/formDrafts.js';
import { diaryQuery, keptResult } from '../common/queries.js';
import { heldDraft, openDraft } from '../drafts/lifecycle.js';
import { formPlace, unfinishedForm } from '../drafts/places.js';
import { useOpenDraft } from '../drafts/useOpenDraft.js';
import { currentSettings } from '../settings/settings.js';

const findEntry = async (session, { route, table, key: keyField }, { date, entryId, prefill }) => {
  const key = entryId ?? (keyField === 'date' ? date : null);
  if (key != null) {
    const stored = await loadFormDraft(session, route, key);
    // Version 1 kept a draft under the date that it was begun on, also once another was picked.
    const entry = await session.get(table, keyField === 'date' ? (stored?.date ?? key) : key);
    return { key, entry, stored, missing: !entry && !stored && keyField !== 'date' };
  }
  // A prefilled form is an entry of its own, and leaves an unfinished one as it is.
  const stored = prefill ? null : await loadLatestNewDraft(session, route, table, date);
  return { key: stored && keyOfDraft(stored), entry: null, stored, missing: false };
};

export const openingQuery = (logger, params) =>
  diaryQuery(['opening', logger.route, params], (session) => findEntry(session, logger, params));

/** What was just typed goes along to a picked date, and leaves the date before as it was. An emptied field does not. */
const takeTyped = (from) => {
  if (!from || from.resumed || from.isUntouched()) return null;
  const typed = Object.entries(from.current()).filter(
    ([name, value]) => value !== from.original[name] && String(value).trim() !== '',
  );
  from.edit(() => from.original);
  return typed.length > 0 ? Object.fromEntries(typed) : null;
};

/** `key` is fixed from here on, so saving twice still makes one entry. */
const openFound = ({ route, form, savedOf }, { key, entry, stored, missing }, { date, prefill, carryFrom }) => {
  if (missing) return { missing };
  const opened = { key: key ?? newId(), entry, date, prefill, settings: currentSettings(), now: new Date() };
  const original = untouchedFields(form, opened);
  // It would take the place of that date's unfinished entry, so each then stays on its own date.
  const typed = stored ? null : takeTyped(heldDraft(carryFrom));
  const draft = openDraft({
    place: formPlace(route, opened.key, (fields) => form.dayOf?.(fields) ?? fields.date),
    rules: formRules(form, opened),
    original,
    saved: entry && savedOf(entry),
    unfinished: unfinishedForm(stored, original),
    start: typed ? { ...original, ...typed } : original,
  });
  const atMoment = (fields, now) => (dateOf(now) === date ? untouchedFields(form, { ...opened, now }) : fields);
  return { ...opened, draft, atMoment };
};

export const entryOpener = (logger) => ({
  atOnce: (params) => keptResult(openingQuery(logger, params)),
  find: (session, params) => findEntry(session, logger, params),
  open: (found, params) => openFound(logger, found, params),
});

/** What a logger opens with, read once: a form's `opened`, with its `draft`. */
export const useOpenedEntry = (logger) => useOpenDraft(useMemo(() => entryOpener(logger), [logger]));
