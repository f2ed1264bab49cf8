import { useState } from 'react';
import { Text, View } from 'react-native';
import { formatNumber } from '../../../model/basics/format.js';
import { layout } from '../../../styles/shared.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { monthTitle } from '../../../viewmodel/month/calendarWords.js';
import { speakMonth } from '../../../viewmodel/month/figureWords.js';
import { shortText } from '../../../viewmodel/month/lensWords.js';
import Touch from '../../common/Touch.jsx';
import { useGridWidth } from '../calendar/GridCard.jsx';
import { SMALL_SCALE, useSmallType } from '../calendar/smallType.js';
import YearCells from './YearCells.jsx';
import { DAYS_HEIGHT, FOOT, HEAD, MARGIN, ROW, YEAR_HEIGHT } from './yearLayout.js';

const NUMBERED_DATES = [1, 5, 10, 15, 20, 25, 30];
// "8.4k" and a gap are this many times as wide as their font is high.
const FIGURE_WIDTH = 2.4;

const footText = (lens, { toCome, figure: { value } }, format) => {
  if (toCome || lens === 'grades') return null;
  return lens === 'logged' ? formatNumber(value) : shortText(lens, value, format, { tiny: true });
};

/** Lies over its month's cells, and so shows a press by a veil. */
const MonthColumn = ({ month, figure, figureSize, ...props }) => {
  const smallType = useSmallType();
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  return (
    <Touch
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[layout.fill, pressed && styles.pressed]}
      {...props}
    >
      <Text maxFontSizeMultiplier={SMALL_SCALE} style={[smallType.label, styles.initial]}>
        {monthTitle(month, 'MMMMM')}
      </Text>
      <Text allowFontScaling={false} style={[smallType.figure, styles.figure, { fontSize: figureSize }]}>
        {figure}
      </Text>
    </Touch>
  );
};

/** Every day of a year as one cell, under a control for each month. With large text, MonthRows speaks for them. */
const YearGrid = ({ view: { isRead, months }, lens, onOpen }) => {
  const { largeText } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const width = useGridWidth() - MARGIN.left - MARGIN.right;
  return (
    <View testID="year-grid" aria-hidden={largeText}>
      {NUMBERED_DATES.map((number) => (
        <Text
          key={number}
          aria-hidden
          allowFontScaling={false}
          style={[styles.number, { top: HEAD + (number - 1) * ROW }]}
        >
          {number}
        </Text>
      ))}
      <View style={styles.columns}>
        <YearCells months={months} lens={lens} width={width} />
        {months.map((shown, column) => (
          <MonthColumn
            key={column}
            month={shown.month}
            figure={isRead && footText(lens, shown, format)}
            figureSize={Math.min(12, width / months.length / FIGURE_WIDTH)}
            label={isRead ? speakMonth(lens, shown, format) : monthTitle(shown.month)}
            disabled={shown.toCome}
            tabIndex={largeText || shown.toCome ? -1 : 0}
            onPress={() => onOpen(shown.month)}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  number: {
    position: 'absolute',
    width: MARGIN.left - 3,
    fontSize: 10,
    lineHeight: ROW,
    color: colors.muted,
    textAlign: 'right',
  },
  columns: { flexDirection: 'row', height: YEAR_HEIGHT, marginLeft: MARGIN.left, marginRight: MARGIN.right },
  pressed: { borderRadius: 4, backgroundColor: colors.line },
  initial: { height: HEAD, marginBottom: DAYS_HEIGHT },
  figure: { marginHorizontal: -4, lineHeight: FOOT, letterSpacing: -0.2, pointerEvents: 'none' },
}));

export default YearGrid;
