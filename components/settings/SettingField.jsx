import { useTypedSetting } from '../../viewmodel/settings/typedSettings.js';
import Choice from '../common/Choice.jsx';
import FormField from '../common/FormField.jsx';

/** With `unitLabel`, the choice of the setting's unit stands above it. */
const SettingField = ({ setting, unitLabel, whole = false, hint }) => {
  const { title, unit, units } = setting;
  const { control, commit, changeUnit } = useTypedSetting(setting);
  return (
    <>
      {unitLabel && <Choice label={unitLabel} options={units} value={unit} onChange={changeUnit} />}
      <FormField
        control={control}
        name="typed"
        label={unit ? `${title} (${units[unit]})` : title}
        hint={hint}
        inputMode={whole ? 'numeric' : 'decimal'}
        enterKeyHint="done"
        onBlur={commit}
      />
    </>
  );
};

export default SettingField;
