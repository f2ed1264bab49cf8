import { t } from '@lingui/core/macro';
import DateTimePicker from '@react-native-community/datetimepicker';
import { memo, useState } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { dateOf, stampAt } from '../../model/basics/dates.js';
import { formatClock, formatDate } from '../../model/basics/format.js';
import { useTheme } from '../../styles/theme.js';
import Button from './Button.jsx';
import Sheet from './Sheet.jsx';
import Touch from './Touch.jsx';

const momentAt = (date, clock = '12:00') => new Date(stampAt(date, clock));

const MODES = {
  date: { toMoment: momentAt, fromMoment: dateOf, show: (date) => formatDate(date, 'EEE d MMM yyyy') },
  // A clock is picked in GMT, where every hour exists and the picker and JavaScript agree on the offset.
  time: {
    timeZoneName: 'GMT',
    toMoment: (clock) => new Date(`2001-01-15T${clock}:00Z`),
    fromMoment: (moment) => moment.toISOString().slice(11, 16),
    show: formatClock,
  },
};

// Android's dialog opens afresh, losing what was picked so far, whenever it is drawn with new props.
const AndroidDialog = memo(
  (props) => <DateTimePicker {...props} />,
  () => true,
);
AndroidDialog.displayName = 'AndroidDialog';

/** The phone's own picker for a 'YYYY-MM-DD' date or an 'HH:mm' time. With no value it opens on `usual`. */
const MomentInput = ({ mode, label, value, usual = '12:00', latest, onChange }) => {
  const { dark, surface, type } = useTheme();
  const { toMoment, fromMoment, show, timeZoneName } = MODES[mode];
  const [picking, setPicking] = useState(null);
  const handleClose = () => setPicking(null);
  const handlePick = (moment) => {
    handleClose();
    onChange(fromMoment(moment));
  };
  const picker = {
    mode,
    timeZoneName,
    value: picking,
    maximumDate: latest && momentAt(latest, '23:59'),
    testID: `${label} picker`,
  };
  const shown = value ? show(value) : t`Not set`;
  return (
    <>
      <Touch
        label={`${label}, ${shown}`}
        onPress={() => setPicking(toMoment(value ?? usual))}
        style={[surface.input, styles.box]}
      >
        <Text style={value ? type.body : type.muted}>{shown}</Text>
      </Touch>
      {picking && Platform.OS === 'android' && (
        <AndroidDialog {...picker} onValueChange={(_, moment) => handlePick(moment)} onDismiss={handleClose} />
      )}
      {picking && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={handleClose}
          footer={
            <Button
              title={t({ message: 'Set', context: 'confirms a picked date or time' })}
              onPress={() => handlePick(picking)}
            />
          }
        >
          <DateTimePicker
            {...picker}
            display="spinner"
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_, moment) => setPicking(moment)}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ box: { justifyContent: 'center' } });

export default MomentInput;
