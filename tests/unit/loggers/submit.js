import { untouchedFields } from '../../../model/diary/forms/drafts.js';
import { DEFAULT_SETTINGS } from '../../../model/basics/schemas/app.js';
import '../../support/english.js';

const { problemText } = await import('../../../viewmodel/language/problems/index.js');

export const openForm = (form, given = {}) => {
  const opened = {
    date: '2027-01-06',
    now: new Date(2027, 0, 6, 14, 5),
    settings: DEFAULT_SETTINGS,
    entry: null,
    ...given,
  };
  return { opened, fields: untouchedFields(form, opened) };
};

/** Opens a form, types into it and saves: `{ row }`, or `{ problem }` with the first inline message. */
export const submit = (form, typed, given) => {
  const { opened, fields } = openForm(form, given);
  const { data, error } = form.schema(opened).safeParse({ ...fields, ...typed });
  return error ? { problem: problemText(error.issues[0].message) } : { row: form.rowOf(data, opened) };
};
