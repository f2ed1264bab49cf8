import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { isSmallHours, shiftDate } from '../../model/basics/dates.js';
import { capitalise, details, formatClock } from '../../model/basics/format.js';
import { layout } from '../../styles/shared.js';
import { useToday } from '../../viewmodel/common/today.js';
import { dayName } from '../../viewmodel/language/phrases.js';
import Chip from './Chip.jsx';
import FieldFrame from './FieldFrame.jsx';
import MomentInput from './MomentInput';
import TimeField from './TimeField.jsx';

// Without `clock` (null is "no time") there is no time field. `onChange` gets `{ date, clock }`.

export const WhenFields = ({ date, clock, onChange, dateLabel = t`Date` }) => {
  const today = useToday();
  return (
    <View style={layout.wrap}>
      <FieldFrame label={dateLabel} style={{ flexGrow: 1, flexShrink: 1 }}>
        <MomentInput
          mode="date"
          label={dateLabel}
          value={date}
          latest={today}
          onChange={(picked) => onChange({ date: picked, clock })}
        />
      </FieldFrame>
      {clock !== undefined && (
        <TimeField
          label={t({ message: 'Time', context: 'time of day' })}
          clearLabel={t`Clear time`}
          value={clock}
          onChange={(picked) => onChange({ date, clock: picked })}
        />
      )}
    </View>
  );
};

/** What is logged just after midnight is often of the day before. */
export const YesterdayChip = ({ date, clock, onChange }) => {
  const today = useToday();
  const [smallHours] = useState(() => isSmallHours(new Date()));
  if (!smallHours || date !== today) return null;
  const yesterday = { date: shiftDate(today, -1), clock: clock === undefined ? clock : null };
  return <Chip title={t`Yesterday`} style={{ alignSelf: 'flex-start' }} onPress={() => onChange(yesterday)} />;
};

/** Names the day that a logger logs to, and opens to change it. */
const WhenPicker = (props) => {
  const { date, clock } = props;
  const today = useToday();
  const [open, setOpen] = useState(false);
  const when = details(capitalise(dayName(date, today)), formatClock(clock));
  const timed = clock !== undefined;
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <Chip
          icon="calendar-outline"
          endIcon={open ? 'chevron-up' : 'chevron-down'}
          title={when}
          label={timed ? t`${when}, change date or time` : t`${when}, change date`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
        <YesterdayChip {...props} />
      </View>
      {open && <WhenFields {...props} />}
    </View>
  );
};

export default WhenPicker;
