import { t } from '@lingui/core/macro';
import { createContext, use, useEffect, useState } from 'react';
import { fieldText } from '../../model/basics/numbers.js';
import { useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { showNotice } from '../../viewmodel/common/notice.js';
import Field from '../common/Field.jsx';

/** The set of labels of the fields that show a problem, for the screen to hold back Done. */
export const FieldsInError = createContext(null);

/** `fields` is for the context; `allValid()` says so when one of them is not. */
export const useLiveFields = () => {
  const [fields] = useState(() => new Set());
  const allValid = () => {
    if (fields.size > 0) showNotice(t`Correct the marked value first.`);
    return fields.size === 0;
  };
  return { fields, allValid };
};

/**
 * A field that changes the draft as it is typed. `onValue` gets what `schema` reads, or undefined while the text has
 * a problem. Any other edit, Undo included, shows the draft's `text` again.
 */
export const LiveField = ({ text: shown, schema, onValue, ...props }) => {
  const revision = useMealDraft((_, state) => state.revision);
  const [lastTyped, setTyped] = useState(null);
  const typed = lastTyped?.revision === revision ? lastTyped : null;
  const problem = typed?.problem;
  const fieldsInError = use(FieldsInError);
  useEffect(() => {
    if (!problem) return undefined;
    fieldsInError.add(props.label);
    return () => fieldsInError.delete(props.label);
  }, [fieldsInError, problem, props.label]);
  const handleChange = (text) => {
    const { data, error } = schema.safeParse(text);
    setTyped({ text, revision, problem: error?.issues[0].message });
    onValue(data);
  };
  return (
    <Field
      value={typed?.text ?? shown}
      onChangeText={handleChange}
      onBlur={() => !problem && setTyped(null)}
      problem={problem}
      {...props}
    />
  );
};

const LiveNumber = ({ value, ...props }) => (
  <LiveField inputMode="decimal" selectTextOnFocus text={fieldText(value)} {...props} />
);

export default LiveNumber;
