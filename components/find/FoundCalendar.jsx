import { t } from '@lingui/core/macro';
import { StyleSheet, Text } from 'react-native';
import { formatDay } from '../../model/basics/format.js';
import { shiftMonth } from '../../model/diary/calendar.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useToday } from '../../viewmodel/common/today.js';
import DayCell from '../month/calendar/DayCell.jsx';
import GridCard from '../month/calendar/GridCard.jsx';
import MonthGrid from '../month/calendar/MonthGrid.jsx';
import MonthStepper from '../month/calendar/MonthStepper.jsx';
import { daysText } from './findWords.js';

const FoundCell = ({ date, found, onOpen }) => {
  const day = formatDay(date, useToday());
  return <DayCell date={date} label={found ? t`${day}, found` : day} marked={found} onOpen={onOpen} />;
};

const FoundCalendar = ({ answer, month, wanted, onShow, onOpen }) => {
  const { type } = useTheme();
  const today = useToday();
  return (
    <GridCard onStep={(months) => onShow(shiftMonth(wanted, months))}>
      <MonthStepper small month={wanted} named={month} onShow={onShow} />
      <Text testID="found-count" aria-live="polite" style={[type.muted, type.centred, styles.count]}>
        {daysText(answer, month, today)}
      </Text>
      <MonthGrid
        compact
        month={month}
        renderDay={(date) => <FoundCell date={date} found={answer.dates.includes(date)} onOpen={onOpen} />}
      />
    </GridCard>
  );
};

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.s, marginTop: -space.s },
});

export default FoundCalendar;
