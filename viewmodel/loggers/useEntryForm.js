import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { capitalise } from '../../model/basics/format.js';
import { isWorthKeeping, sameFields, startingFields, untouchedFields } from '../../model/diary/forms/drafts.js';
import { putFormDraft, removeFormDraft } from '../../model/storage/formDrafts.js';
import { autosave, flushAutosave } from '../drafts/autosave.js';
import { readDayAhead } from '../day/day.js';
import { perform } from '../common/diary.js';

/** Keeps a draft of `fields` from their first change on. `close(job, messages)` ends it in the job's transaction. */
const useDraft = ({ route, form }, opened, fields) => {
  const { key } = opened;
  const autosaveKey = `${route}:${key}`;
  const state = useRef({ stored: fields, closed: false });
  useEffect(() => {
    if (state.current.closed || sameFields(state.current.stored, fields)) return;
    state.current.stored = fields;
    autosave(autosaveKey, (session) =>
      isWorthKeeping(form, fields, opened)
        ? putFormDraft(session, { form: route, key, fields, now: new Date() })
        : removeFormDraft(session, route, key),
    );
  }, [autosaveKey, fields, form, key, opened, route]);
  useEffect(() => () => void flushAutosave(autosaveKey), [autosaveKey]);

  return async (job, messages) => {
    if (state.current.closed) return false;
    state.current.closed = true;
    // Undo brings back the stored draft, so that must be the latest.
    await flushAutosave(autosaveKey);
    state.current.closed = await perform(async (session) => {
      await removeFormDraft(session, route, key);
      await job?.(session);
    }, messages);
    return state.current.closed;
  };
};

/** The state and actions behind all five loggers. A failed write leaves the form open and filled. */
export const useEntryForm = (logger, opened) => {
  const { form } = logger;
  const { key, entry } = opened;
  const navigation = useNavigation();
  const [options] = useState(() => ({
    defaultValues: startingFields(form, opened),
    resolver: zodResolver(form.schema(opened)),
  }));
  const { control, handleSubmit, setValue, getValues, trigger } = useForm(options);
  const fields = useWatch({ control });
  const close = useDraft(logger, opened, fields);
  const [askedToSave, setAskedToSave] = useState(false);
  const blank = form.isBlank(fields, opened);
  // Where buttons add at once, an empty form has done its work.
  const finished = blank && !entry && logger.addsAtOnce;

  const leave = () => navigation.isFocused() && navigation.goBack();

  const change = (changed) => {
    for (const [name, value] of Object.entries(changed)) setValue(name, value);
    if (askedToSave) trigger();
  };

  const store = async (values) => {
    const row = { id: key, createdAt: new Date().toISOString(), ...entry, ...form.rowOf(values, opened) };
    const done = logger.clears?.(row, opened) ? logger.deleted : `${capitalise(logger.subject(getValues()))} saved`;
    if (!(await close((session) => logger.store(session, row, values, opened), { done }))) return;
    await readDayAhead(opened.date);
    leave();
  };

  const save = async () => {
    if (finished || (entry && sameFields(untouchedFields(form, opened), getValues()))) return leave();
    const refuse = () => setAskedToSave(true);
    return form.isBlank(getValues(), opened) ? refuse() : handleSubmit(store, refuse)();
  };

  const remove = async () => {
    const messages = { done: logger.deleted, failed: 'This was not deleted.' };
    if (await close((session) => session.remove(logger.table, [key]), messages)) leave();
  };

  // An empty prefill opens a new entry without resuming a draft.
  const startNew = () => navigation.setParams({ entryId: undefined, prefill: {} });
  const canStartNew = !entry && !logger.keyedByDate;

  const discard = async () => {
    if (await close(null, { done: 'Unfinished entry discarded' })) (canStartNew ? startNew : leave)();
  };

  return {
    opened,
    control,
    fields,
    change,
    move: (picked) => change(form.move(getValues(), picked, opened)),
    saveTitle: finished ? 'Done' : `Save ${logger.subject(fields)}`,
    problem: askedToSave && blank && !finished ? logger.blankProblem : null,
    save,
    remove: entry && remove,
    discard,
    startNew: canStartNew ? startNew : null,
  };
};
