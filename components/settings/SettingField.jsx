import { useTypedSetting } from '../../viewmodel/settings/typedSettings.js';
import FormField from '../common/FormField.jsx';

const SettingField = ({ setting, unit, whole = false, hint }) => {
  const { control, commit } = useTypedSetting(setting);
  return (
    <FormField
      control={control}
      name="typed"
      label={unit ? `${setting.title} (${unit})` : setting.title}
      hint={hint}
      inputMode={whole ? 'numeric' : 'decimal'}
      enterKeyHint="done"
      onBlur={commit}
    />
  );
};

export default SettingField;
