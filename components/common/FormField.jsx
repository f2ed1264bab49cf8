import { useController } from 'react-hook-form';
import { withSumWorkedOut } from '../../model/basics/numbers.js';
import Field from './Field.jsx';

/** A Field bound to react-hook-form. A keystroke redraws this field alone. */
const FormField = ({ control, name, ...props }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const handleBlur = () => {
    const settled = ['numeric', 'decimal'].includes(props.inputMode) ? withSumWorkedOut(value) : value;
    if (settled !== value) onChange(settled);
    onBlur();
  };
  return (
    <Field ref={ref} value={value} onChangeText={onChange} onBlur={handleBlur} problem={error?.message} {...props} />
  );
};

export default FormField;
