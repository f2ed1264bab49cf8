import { formatNumber } from '../../model/basics/format.js';
import { LIMITS } from '../../model/basics/vocabulary.js';
import FormField from '../common/FormField.jsx';

const COUNTED_FROM = LIMITS.note * 0.9;

/** A note that is too long is refused with a message rather than cut, so that a paste loses nothing. */
const NoteField = ({ form }) => {
  const { length } = form.fields.note;
  const count = `${formatNumber(length)} of ${formatNumber(LIMITS.note)} characters`;
  return (
    <FormField
      control={form.control}
      name="note"
      label="Note"
      caption="Note (optional)"
      multiline
      hint={length >= COUNTED_FROM ? count : null}
    />
  );
};

export default NoteField;
