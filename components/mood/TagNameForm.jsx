import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { tidyTagName } from '../../model/diary/tags.js';
import { tagNameProblem } from '../../viewmodel/find/tags.js';
import Button from '../common/Button.jsx';
import Field from '../common/Field.jsx';

/** Hands `onSubmit` a tidy name that none of the `others` has. */
const TagNameForm = ({ name = '', others, action, onSubmit }) => {
  const [typed, setTyped] = useState(name);
  const [asked, setAsked] = useState(false);
  const submitting = useRef(null);
  const problem = tagNameProblem(tidyTagName(typed), others);
  const handleSubmit = () => {
    setAsked(true);
    if (problem || submitting.current) return;
    submitting.current = onSubmit(tidyTagName(typed)).finally(() => (submitting.current = null));
  };
  return (
    <>
      <Field
        label={t`Tag name`}
        value={typed}
        problem={asked ? problem : null}
        autoFocus={name === ''}
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={handleSubmit}
      />
      <Button title={action} onPress={handleSubmit} />
    </>
  );
};

export default TagNameForm;
