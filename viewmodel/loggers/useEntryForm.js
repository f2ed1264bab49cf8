import { t } from '@lingui/core/macro';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { ask } from '../common/question.js';
import { presentDate } from '../common/today.js';
import { readDayAhead } from '../day/day.js';
import { useDraftForm } from '../drafts/useDraftForm.js';
import { blankText, deletedText, saveTitle, savedForDayText, savedText } from './loggerWords.js';

const askToDelete = () =>
  ask({
    title: t`Delete this entry?`,
    text: t`Nothing is left in it to save.`,
    answers: { delete: t`Delete it` },
  });

/** The state and actions behind all five loggers. A failed write leaves the form open and filled. */
export const useEntryForm = (logger, opened) => {
  const { form } = logger;
  const { key, entry, draft } = opened;
  const navigation = useNavigation();
  const { params } = useRoute();
  const schema = useMemo(() => form.schema(opened), [form, opened]);
  const { control, handleSubmit, setValue, trigger } = useDraftForm(draft, schema);
  const fields = useStore(draft.store, (state) => state.value);
  const [refused, setRefused] = useState(null);
  const askedToSave = refused === draft;
  const blank = form.isBlank(fields, opened);
  const oneADay = logger.key === 'date';
  // Where buttons add at once, an empty form has done its work.
  const finished = blank && !entry && logger.addsAtOnce;

  const leave = () => navigation.isFocused() && navigation.goBack();

  const change = (changed) => {
    for (const [name, value] of Object.entries(changed)) setValue(name, value);
    if (askedToSave) trigger();
  };

  const openDate = (date) =>
    date !== fields.date && navigation.setParams({ date, entryId: undefined, carryFrom: draft.id });

  const store = async (values) => {
    const row = { id: key, createdAt: new Date().toISOString(), ...entry, ...form.rowOf(values, opened) };
    const replaced = await logger.makeRoom(row, opened);
    if (!replaced) return;
    const job = async (session) => {
      if (replaced.length > 0) await session.remove(logger.table, replaced);
      await logger.store(session, row, values, opened);
    };
    const subject = logger.subject(draft.current());
    // The day that comes back into view will not show an entry of another.
    const saved = row.date === opened.date ? savedText(subject) : savedForDayText(subject, row.date, presentDate());
    const done = logger.clears?.(row, opened) ? deletedText(logger.kind) : saved;
    if (!(await draft.save(job, { done }))) return;
    await readDayAhead(opened.date);
    leave();
  };

  const remove = async () => {
    const messages = { done: deletedText(logger.kind), failed: t`This was not deleted.` };
    if (await draft.deleteSaved((session) => session.remove(logger.table, [entry[logger.key]]), messages)) leave();
  };

  const save = async () => {
    if (finished || (entry && draft.isUntouched())) return leave();
    const refuse = () => setRefused(draft);
    if (!form.isBlank(draft.current(), opened)) return handleSubmit(store, refuse)();
    return entry ? (await askToDelete()) && remove() : refuse();
  };

  // An empty prefill opens a new entry without resuming a draft.
  const startNew = () => navigation.setParams({ entryId: undefined, prefill: {} });
  const canStartNew = !entry && !oneADay;

  return {
    opened,
    control,
    fields,
    change,
    move: (picked) => (oneADay ? openDate(picked.date) : change(form.move(draft.current(), picked, opened))),
    saveTitle: finished ? t`Done` : saveTitle(logger.subject(fields)),
    problem: askedToSave && blank && !finished && !entry ? blankText(logger.kind) : null,
    save,
    // Until another date is read, the form still holds the one before.
    isCurrent: opened.params === params,
    remove: entry && remove,
    startNew,
    canStartNew,
    afterDiscard: canStartNew ? startNew : leave,
  };
};
