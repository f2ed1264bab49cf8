import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { shiftMonth } from '../../../model/diary/calendar.js';
import { layout } from '../../../styles/shared.js';
import { TARGET, space } from '../../../styles/tokens.js';
import { monthTitle } from '../../../viewmodel/month/calendarWords.js';
import Icon from '../../common/Icon.jsx';
import Touch from '../../common/Touch.jsx';
import { IS_NARROW } from './gridLayout.js';
import MonthPicker from './MonthPicker.jsx';
import PeriodStepper, { PeriodName } from './PeriodStepper.jsx';

// Beside Today and the arrows, most phones have no room for “Septiembre de 2026”.
const BESIDE_NAME = 200;
const LETTER_WIDTH = 11.4;

/** A month's name, which opens the picker, and its arrows. */
const MonthStepper = ({ month, small = false, onShow, onToday }) => {
  const [picking, setPicking] = useState(false);
  const name = monthTitle(month);
  const room = useWindowDimensions().width - BESIDE_NAME;
  const cramped = onToday != null && (IS_NARROW || name.length * LETTER_WIDTH > room);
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
