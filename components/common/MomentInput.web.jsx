import { useState } from 'react';
import { useTheme } from '../../styles/theme.js';

const STYLE = { width: '100%', boxSizing: 'border-box', borderStyle: 'solid', fontFamily: 'system-ui' };

/** datetimepicker draws nothing in a browser, which has inputs of its own. */
const MomentInput = ({ mode, label, value, latest, onChange }) => {
  const { surface, type } = useTheme();
  // A date that is half typed or out of range stays in the box, and never reaches the form.
  const [unfinished, setUnfinished] = useState(null);
  const handleChange = ({ target }) => {
    setUnfinished(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value || null);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={unfinished ?? value ?? ''}
      required={mode === 'date'}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={latest}
      onChange={handleChange}
      onBlur={() => setUnfinished(null)}
      style={{ ...surface.input, ...type.input, ...STYLE }}
    />
  );
};

export default MomentInput;
