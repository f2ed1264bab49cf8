import { StyleSheet, Text, View } from 'react-native';
import { monthGrid, weekdaysFrom } from '../../../model/diary/calendar.js';
import { layout } from '../../../styles/shared.js';
import { space } from '../../../styles/tokens.js';
import { weekdayName } from '../../../viewmodel/month/calendarWords.js';
import { useWeekStart } from '../../../viewmodel/settings/settings.js';
import { COMPACT_GRID_HEIGHT, GRID_HEIGHT } from './gridLayout.js';
import { SMALL_SCALE, useSmallType } from './smallType.js';

/**
 * The weekdays' names over a month's weeks, with `renderDay(date)` in each date's place and `children` behind them.
 * Cells are keyed by place, so another month reuses their views.
 */
const MonthGrid = ({ month, compact = false, renderDay, children }) => {
  const smallType = useSmallType();
  const weekStart = useWeekStart();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Text key={weekday} maxFontSizeMultiplier={SMALL_SCALE} style={[smallType.label, layout.fill]}>
            {weekdayName(weekday, 'EEE')}
          </Text>
        ))}
      </View>
      <View testID="month-grid" style={{ height: compact ? COMPACT_GRID_HEIGHT : GRID_HEIGHT }}>
        {children}
        {monthGrid(month, weekStart).map((week, row) => (
          <View key={row} testID="month-week" style={styles.week}>
            {week.map((date, column) => (
              <View key={column} style={layout.fill}>
                {date && renderDay(date)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: space.xs },
  weekdays: { flexDirection: 'row' },
  week: { flex: 1, flexDirection: 'row' },
});

export default MonthGrid;
