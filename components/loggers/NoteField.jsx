import { t } from '@lingui/core/macro';
import { LIMITS } from '../../model/basics/vocabulary.js';
import { charactersText } from '../../viewmodel/language/phrases.js';
import FormField from '../common/FormField.jsx';

const COUNTED_FROM = LIMITS.note * 0.9;

/** A note that is too long is refused with a message rather than cut, so that a paste loses nothing. */
const NoteField = ({ form }) => {
  const { length } = form.fields.note;
  return (
    <FormField
      control={form.control}
      name="note"
      label={t`Note`}
      caption={t`Note (optional)`}
      multiline
      hint={length >= COUNTED_FROM ? charactersText(length, LIMITS.note) : null}
    />
  );
};

export default NoteField;
