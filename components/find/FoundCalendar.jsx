import { t } from '@lingui/core/macro';
import { StyleSheet, Text } from 'react-native';
import { formatDay } from '../../model/basics/format.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useToday } from '../../viewmodel/common/today.js';
import Card from '../common/Card.jsx';
import DayCell from '../month/calendar/DayCell.jsx';
import { GRID_PADDING } from '../month/calendar/gridLayout.js';
import MonthGrid from '../month/calendar/MonthGrid.jsx';
import MonthStepper from '../month/calendar/MonthStepper.jsx';
import { daysText } from './findWords.js';

const FoundCell = ({ date, found, onOpen }) => {
  const day = formatDay(date, useToday());
  return <DayCell date={date} label={found ? t`${day}, found` : day} marked={found} onOpen={onOpen} />;
};

const FoundCalendar = ({ answer, month, onShow, onOpen }) => {
  const { type } = useTheme();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <MonthStepper small month={month} onShow={onShow} />
      <Text testID="found-count" aria-live="polite" style={[type.muted, type.centred, styles.count]}>
        {daysText(answer, month, today)}
      </Text>
      <MonthGrid
        compact
        month={month}
        renderDay={(date) => <FoundCell date={date} found={answer.dates.includes(date)} onOpen={onOpen} />}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: GRID_PADDING, gap: 0 },
  count: { paddingHorizontal: space.s, marginBottom: space.m },
});

export default FoundCalendar;
