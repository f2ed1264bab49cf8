import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { ACTIVITY_TYPES, listedType } from '../../model/diary/activities.js';
import { layout } from '../../styles/shared.js';
import { currentLanguage } from '../../viewmodel/language/language.js';
import { activityName, typeNamed, typesMatching } from '../../viewmodel/loggers/activityNames.js';
import Chip from '../common/Chip.jsx';
import Field from '../common/Field.jsx';
import Sheet from '../common/Sheet.jsx';

const SUGGESTED = 4;

const typesByName = () => {
  const collator = new Intl.Collator(currentLanguage());
  return [...ACTIVITY_TYPES].sort((one, other) => collator.compare(activityName(one), activityName(other)));
};

const typeOf = (typed) => typeNamed(typed) ?? typed;

/** Free text, with the listed types that match it a tap away. */
const ActivityTypeField = ({ form }) => {
  const [browsing, setBrowsing] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'type' });
  // The form holds a listed type by its id, while the field keeps the letters as they were typed.
  const [typed, setTyped] = useState('');
  const text = typeOf(typed) === value ? typed : activityName(value);
  const listed = listedType(value);
  const matching = typesMatching(text).slice(0, SUGGESTED);
  const common = ACTIVITY_TYPES.slice(0, SUGGESTED);
  const handleText = (changed) => {
    setTyped(changed);
    onChange(typeOf(changed));
  };
  const handlePick = (type) => {
    setTyped('');
    form.change({ type });
    setBrowsing(false);
    Keyboard.dismiss();
  };
  const chipOf = (type) => (
    <Chip key={type} title={activityName(type)} selected={type === listed} onPress={() => handlePick(type)} />
  );
  return (
    <>
      <Field
        ref={ref}
        value={text}
        onChangeText={handleText}
        onBlur={onBlur}
        problem={error?.message}
        label={t({ message: 'Type', context: 'kind of activity' })}
        placeholder={t`Choose one or write your own`}
      />
      <View style={layout.wrap}>
        {(common.includes(listed) ? common : matching).map(chipOf)}
        <Chip title={t`All types`} icon="list" onPress={() => setBrowsing(true)} />
      </View>
      {browsing && (
        <Sheet title={t`All types`} onClose={() => setBrowsing(false)}>
          <View style={layout.wrap}>{typesByName().map(chipOf)}</View>
        </Sheet>
      )}
    </>
  );
};

export default ActivityTypeField;
