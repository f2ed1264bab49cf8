// A form is `{ newFields, fieldsOf, move, isBlank, schema, rowOf }`, and may have `textsOf`, the words typed into it,
// and `dayOf`, where the entry's day is not its `date`. Its fields are flat and as typed, so that a FormDraft can hold
// them. `opened` is `{ key, date, now, settings, prefill, entry }`.

/** The fields before anything was typed. */
export const untouchedFields = (form, opened) => (opened.entry ? form.fieldsOf(opened) : form.newFields(opened));

/** What the draft lifecycle asks about a form's fields. Emptying a saved entry is a change worth keeping. */
export const formRules = (form, opened) => ({
  contentOf: (fields) => fields,
  isBlank: (fields) => !opened.entry && form.isBlank(fields, opened),
  textsOf: (fields) => form.textsOf?.(fields) ?? [],
});
