// A form is `{ newFields, fieldsOf, move, isBlank, schema, rowOf }`. Its fields are flat and as typed, so that a
// FormDraft can hold them. `opened` is `{ key, date, now, settings, prefill, entry, draft }`.

/** The fields before anything was typed. */
export const untouchedFields = (form, opened) => (opened.entry ? form.fieldsOf(opened) : form.newFields(opened));

export const sameFields = (one, other) => Object.keys(one).every((name) => one[name] === other[name]);

export const startingFields = (form, opened) => ({
  ...untouchedFields(form, opened),
  ...(opened.draft && { ...opened.draft.fields, date: opened.draft.date }),
});

/** False when leaving the form would lose nothing. */
export const isWorthKeeping = (form, fields, opened) =>
  !sameFields(untouchedFields(form, opened), fields) && (opened.entry != null || !form.isBlank(fields, opened));
