import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shiftMonth } from '../../../model/diary/calendar.js';
import { layout } from '../../../styles/shared.js';
import { TARGET, space } from '../../../styles/tokens.js';
import { monthTitle } from '../../../viewmodel/month/calendarWords.js';
import Icon from '../../common/Icon.jsx';
import Touch from '../../common/Touch.jsx';
import { IS_NARROW } from './gridLayout.js';
import MonthPicker from './MonthPicker.jsx';
import PeriodStepper, { PeriodName } from './PeriodStepper.jsx';

/** A month's name, which opens the picker, and its arrows. */
const MonthStepper = ({ month, small = false, onShow, onToday }) => {
  const [picking, setPicking] = useState(false);
  const cramped = IS_NARROW && onToday != null;
  const name = monthTitle(month);
  const handlePick = (picked) => {
    setPicking(false);
    onShow(picked);
  };
  return (
    <>
      <PeriodStepper unit="month" onStep={(months) => onShow(shiftMonth(month, months))} onToday={onToday}>
        <Touch label={t`${name}, choose a month`} onPress={() => setPicking(true)} style={[layout.row, styles.name]}>
          <PeriodName small={small}>{cramped ? monthTitle(month, 'MMM yyyy') : name}</PeriodName>
          <Icon name="chevron-down" size={16} />
        </Touch>
      </PeriodStepper>
      {picking && <MonthPicker month={month} onPick={handlePick} onClose={() => setPicking(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ name: { flexShrink: 1, minHeight: TARGET, gap: space.xs } });

export default MonthStepper;
