import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { LENSES } from '../../model/diary/lenses.js';
import { space } from '../../styles/tokens.js';
import { DotPaths } from './Dots.jsx';
import { CELL, GRID_HEIGHT, GRID_PADDING } from './calendar/gridLayout.js';

const MARK_BELOW_MIDDLE = (CELL.number + CELL.gap) / 2;

/** The Logged lens, drawn behind the cells of `weeks`, which speak for it. A place outside the month is empty. */
const GridDots = ({ weeks }) => {
  const width = useWindowDimensions().width - 2 * (space.l + GRID_PADDING);
  const days = weeks
    .flatMap((week, row) =>
      week.map((monthDay, column) => ({
        x: ((column + 0.5) * width) / week.length,
        y: ((row + 0.5) * GRID_HEIGHT) / weeks.length + MARK_BELOW_MIDDLE,
        logged: monthDay && LENSES.logged.read(monthDay.summary),
      })),
    )
    .filter((day) => day.logged);
  return (
    <View aria-hidden style={styles.behind}>
      <Svg
        testID="grid-dots"
        width="100%"
        height={GRID_HEIGHT}
        viewBox={`0 0 ${width} ${GRID_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <DotPaths days={days} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

export default GridDots;
