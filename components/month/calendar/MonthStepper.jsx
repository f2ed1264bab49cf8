import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatMonth, shiftMonth } from '../../../model/diary/calendar.js';
import { layout } from '../../../styles/shared.js';
import { TARGET, space } from '../../../styles/tokens.js';
import Icon from '../../common/Icon.jsx';
import Touch from '../../common/Touch.jsx';
import { NARROW_PHONE } from './gridLayout.js';
import MonthPicker from './MonthPicker.jsx';
import PeriodStepper, { PeriodName } from './PeriodStepper.jsx';

/** A month's name, which opens the picker, and its arrows. `named` is the month on show while `month` is being read. */
const MonthStepper = ({ month, named = month, small = false, onShow, onToday }) => {
  const [picking, setPicking] = useState(false);
  const cramped = useWindowDimensions().width < NARROW_PHONE && onToday != null;
  const name = formatMonth(named);
  const handlePick = (picked) => {
    setPicking(false);
    onShow(picked);
  };
  return (
    <>
      <PeriodStepper unit="month" onStep={(months) => onShow(shiftMonth(month, months))} onToday={onToday}>
        <Touch label={`${name}, choose a month`} onPress={() => setPicking(true)} style={[layout.row, styles.name]}>
          <PeriodName small={small}>{cramped ? formatMonth(named, 'MMM yyyy') : name}</PeriodName>
          <Icon name="chevron-down" size={16} />
        </Touch>
      </PeriodStepper>
      {picking && <MonthPicker month={month} onPick={handlePick} onClose={() => setPicking(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ name: { flexShrink: 1, minHeight: TARGET, gap: space.xs } });

export default MonthStepper;
