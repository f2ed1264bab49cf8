import { useController } from 'react-hook-form';
import Field from './Field.jsx';

/** A Field bound to react-hook-form. A keystroke redraws this field alone. */
const FormField = ({ control, name, ...props }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} problem={error?.message} {...props} />;
};

export default FormField;
