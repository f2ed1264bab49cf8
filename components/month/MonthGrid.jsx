import { StyleSheet, Text, View } from 'react-native';
import { WEEKDAYS, monthGrid, weekdaysFrom } from '../../model/diary/calendar.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useWeekStart } from '../../viewmodel/settings/settings.js';
import { useToday } from '../../viewmodel/common/today.js';
import DayCell from './DayCell.jsx';
import GridDots from './GridDots.jsx';
import { GRID_HEIGHT, GRID_PADDING } from './calendar/gridLayout.js';
import { SMALL_SCALE, useSmallType } from './calendar/smallType.js';

/** The calendar card; `children` is its key. Cells are keyed by place, so another month reuses their views. */
const MonthGrid = ({ view, lens, alone, viewedDate, onOpen, onHold, children }) => {
  const { surface } = useTheme();
  const smallType = useSmallType();
  const today = useToday();
  const weekStart = useWeekStart();
  const days = new Map(view.days.map((day) => [day.date, day]));
  const weeks = monthGrid(view.month, weekStart).map((week) => week.map((date) => days.get(date)));
  return (
    <View style={[surface.card, styles.card]}>
      <View aria-hidden style={styles.weekdays}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Text key={weekday} maxFontSizeMultiplier={SMALL_SCALE} style={[smallType.label, layout.fill]}>
            {WEEKDAYS[weekday].slice(0, 3)}
          </Text>
        ))}
      </View>
      <View testID="month-grid" style={styles.weeks}>
        {lens === 'logged' && !alone && <GridDots weeks={weeks} />}
        {weeks.map((week, row) => (
          <View key={row} testID="month-week" style={styles.week}>
            {week.map((monthDay, column) =>
              monthDay ? (
                <DayCell
                  key={column}
                  monthDay={monthDay}
                  lens={lens}
                  alone={alone}
                  today={today}
                  viewed={monthDay.date === viewedDate}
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
  card: { paddingHorizontal: GRID_PADDING, paddingVertical: space.m, gap: space.xs },
  weekdays: { flexDirection: 'row' },
  weeks: { height: GRID_HEIGHT },
  week: { flex: 1, flexDirection: 'row' },
  blank: { width: `${100 / 7}%` },
});

export default MonthGrid;
