import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ACTIVITY_TYPES, listedType, typesMatching } from '../../model/diary/activities.js';
import { layout } from '../../styles/shared.js';
import Chip from '../common/Chip.jsx';
import FormField from '../common/FormField.jsx';
import Sheet from '../common/Sheet.jsx';

const SUGGESTED = 4;
const BY_NAME = [...ACTIVITY_TYPES].sort((one, other) => one.localeCompare(other, 'en'));

/** Free text, with the listed types that match it a tap away. */
const ActivityTypeField = ({ form }) => {
  const [browsing, setBrowsing] = useState(false);
  const listed = listedType(form.fields.type);
  const matching = typesMatching(form.fields.type).slice(0, SUGGESTED);
  const common = ACTIVITY_TYPES.slice(0, SUGGESTED);
  const handlePick = (type) => {
    form.change({ type });
    setBrowsing(false);
    Keyboard.dismiss();
  };
  const chipOf = (type) => <Chip key={type} title={type} selected={type === listed} onPress={() => handlePick(type)} />;
  return (
    <>
      <FormField control={form.control} name="type" label="Type" placeholder="Choose one or write your own" />
      <View style={layout.wrap}>
        {(common.includes(listed) ? common : matching).map(chipOf)}
        <Chip title="All types" icon="list" onPress={() => setBrowsing(true)} />
      </View>
      {browsing && (
        <Sheet title="All types" onClose={() => setBrowsing(false)}>
          <View style={layout.wrap}>{BY_NAME.map(chipOf)}</View>
        </Sheet>
      )}
    </>
  );
};

export default ActivityTypeField;
