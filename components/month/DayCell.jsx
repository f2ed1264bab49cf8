import { memo } from 'react';
import { Text, View } from 'react-native';
import { speakDay } from '../../model/diary/monthDays.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { radius, statusIcons } from '../../styles/tokens.js';
import Icon from '../common/Icon.jsx';
import Touch from '../common/Touch.jsx';
import { CELL } from './calendar/gridLayout.js';
import LensMark from './LensMark.jsx';
import { SMALL_SCALE } from './calendar/smallType.js';

const HOLD_ACTION = [{ name: 'longpress', label: 'Summary and status' }];

const DayCell = ({ monthDay, lens, alone, today, viewed, onOpen, onHold }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { date, number, summary } = monthDay;
  const handleHold = () => onHold(date);
  return (
    <Touch
      label={speakDay(monthDay, lens, today)}
      selected={viewed}
      disabled={date > today}
      onPress={() => onOpen(date)}
      onLongPress={handleHold}
      accessibilityActions={date > today ? undefined : HOLD_ACTION}
      onAccessibilityAction={handleHold}
      style={[styles.cell, viewed && styles.viewed]}
    >
      <View style={styles.top}>
        <Text maxFontSizeMultiplier={SMALL_SCALE} style={[styles.number, date === today && styles.today]}>
          {number}
        </Text>
        {summary.status !== 'open' && (
          <View testID={`${summary.status}-icon`}>
            <Icon name={statusIcons[summary.status]} size={13} color={colors.active} />
          </View>
        )}
      </View>
      <View style={styles.mark}>
        <LensMark summary={summary} lens={lens} alone={alone} />
      </View>
    </Touch>
  );
};

const useStyles = makeStyles(({ colors, fontSize }) => ({
  cell: {
    width: `${100 / 7}%`,
    justifyContent: 'center',
    gap: CELL.gap,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.clear,
    userSelect: 'none',
  },
  viewed: { borderColor: colors.active },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1, height: CELL.number },
  number: { fontSize: fontSize(15, SMALL_SCALE), color: colors.text, textAlign: 'center' },
  today: {
    minWidth: CELL.number,
    paddingVertical: 1,
    paddingHorizontal: 2,
    borderRadius: CELL.number / 2,
    overflow: 'hidden',
    backgroundColor: colors.active,
    color: colors.onFill,
    fontWeight: '600',
  },
  mark: { height: CELL.mark, alignItems: 'center', justifyContent: 'center' },
}));

export default memo(DayCell);
