// A draft's `entryId` is the key that its entry has or will get, so that two drafts never take each other's place.
// In a restored draft that has none, the draft's own id stands in.

export const keyOfDraft = (draft) => draft.entryId ?? draft.id;

const draftsOf = (form, key) => ['FormDraft', 'WHERE form = ? AND coalesce(entryId, id) = ?', [form, key]];

export const loadFormDraft = async (session, form, key) => (await session.select(...draftsOf(form, key)))[0] ?? null;

export const removeFormDraft = (session, form, key) => session.removeWhere(...draftsOf(form, key));

export const putFormDraft = async (session, { form, key, date, fields, startedFrom, now }) => {
  await removeFormDraft(session, form, key);
  await session.put('FormDraft', [
    { id: `${form}:${key}`, form, date, entryId: key, fields, startedFrom, updatedAt: now.toISOString() },
  ]);
};

/** The date's latest draft of an entry that was never saved to `table`. */
export const loadLatestNewDraft = async (session, form, table, date) => {
  const clause = `WHERE form = ? AND date = ? AND NOT EXISTS (SELECT 1 FROM ${table} WHERE ${table}.id = entryId)
    ORDER BY updatedAt DESC LIMIT 1`;
  return (await session.select('FormDraft', clause, [form, date]))[0] ?? null;
};
