import { StyleSheet, Text, View } from 'react-native';
import { LENSES } from '../../../model/diary/month/lenses.js';
import { fullBar } from '../../../model/diary/month/lensFigures.js';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { weekdayName } from '../../../viewmodel/month/calendarWords.js';
import { speakFigure } from '../../../viewmodel/month/figureWords.js';
import { shortText } from '../../../viewmodel/month/lensWords.js';
import { GRID_PADDING } from '../calendar/gridLayout.js';
import { SMALL_SCALE, useSmallType } from '../calendar/smallType.js';

const BAR_HEIGHT = 56;

/** A measure's average for each weekday, in the columns of the grid above. */
const WeekdayBars = ({ lens, rows }) => {
  const { categoryColors, colors } = useTheme();
  const smallType = useSmallType();
  const format = useFormat();
  const full = fullBar(lens, rows);
  const barOf = (value) =>
    value == null
      ? { backgroundColor: colors.line }
      : { backgroundColor: categoryColors[LENSES[lens].category], height: (value / full) * BAR_HEIGHT };
  return (
    <View style={styles.bars}>
      {rows.map((row) => (
        <View
          key={row.weekday}
          accessible
          role="img"
          aria-label={`${row.label}: ${speakFigure(lens, row, format)}`}
          style={styles.column}
        >
          <Text maxFontSizeMultiplier={SMALL_SCALE} style={smallType.figure}>
            {shortText(lens, row.value, format)}
          </Text>
          <View style={[styles.bar, barOf(row.value)]} />
          <Text maxFontSizeMultiplier={SMALL_SCALE} style={smallType.label}>
            {weekdayName(row.weekday, 'EEE')}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', marginHorizontal: GRID_PADDING - space.l },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  bar: { width: 26, minHeight: 2, borderRadius: 4 },
});

export default WeekdayBars;
