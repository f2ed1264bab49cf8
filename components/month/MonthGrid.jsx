import { StyleSheet, Text, View } from 'react-native';
import { WEEKDAYS, monthGrid, weekdaysFrom } from '../../model/diary/calendar.js';
import { layout } from '../../styles/shared.js';
import { space } from '../../styles/tokens.js';
import { useWeekStart } from '../../viewmodel/settings.js';
import { useToday } from '../../viewmodel/today.js';
import DayCell from './DayCell.jsx';
import { SMALL_SCALE, smallType } from './smallType.js';

// Four, five or six weeks share one height, so nothing under the grid moves from month to month.
const HEIGHT = 6 * 50;

/** The calendar card; `children` is its key. Cells are keyed by place, so another month reuses their views. */
const MonthGrid = ({ view, lens, alone, viewedDate, onOpen, onHold, children }) => {
  const today = useToday();
  const weekStart = useWeekStart();
  const days = new Map(view.days.map((day) => [day.date, day]));
  return (
    <View style={[layout.card, styles.card]}>
      <View aria-hidden style={styles.weekdays}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Text key={weekday} maxFontSizeMultiplier={SMALL_SCALE} style={[smallType.label, layout.fill]}>
            {WEEKDAYS[weekday].slice(0, 3)}
          </Text>
        ))}
      </View>
      <View testID="month-grid" style={styles.weeks}>
        {monthGrid(view.month, weekStart).map((week, row) => (
          <View key={row} testID="month-week" style={styles.week}>
            {week.map((date, column) =>
              date ? (
                <DayCell
                  key={column}
                  monthDay={days.get(date)}
                  lens={lens}
                  alone={alone}
                  today={today}
                  viewed={date === viewedDate}
                  onOpen={onOpen}
                  onHold={onHold}
                />
              ) : (
                <View key={column} style={styles.blank} />
              ),
            )}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.xs, paddingVertical: space.m, gap: space.xs },
  weekdays: { flexDirection: 'row' },
  weeks: { height: HEIGHT },
  week: { flex: 1, flexDirection: 'row' },
  blank: { width: `${100 / 7}%` },
});

export default MonthGrid;
