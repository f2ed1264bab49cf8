import { Text, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../../styles/theme.js';
import { AXIS_WIDTH, COLUMN_TEXT_SCALE, useChart } from '../chartLayout.js';

// Every rating is drawn in its track's one colour: a low one is no error.

const LEVELS = [5, 4, 3, 2, 1];
const LEVEL_HEIGHT = 24;
const LINE_HEIGHT = 18;

const yOf = (rating) => (5.5 - rating) * LEVEL_HEIGHT;

// Longer than any column, which cuts them off.
const LEVEL_LINES = LEVELS.map((level) => `M0 ${yOf(level)}h2000`).join('');

const xOf = (rating) => `${4 + (rating - 1) * 23}%`;

/** The band of the range and the dot of the average; `at(rating)` gives `[x, y]`. */
const Marks = ({ ratings, at, color }) => {
  const { colors } = useTheme();
  const [[x1, y1], [x2, y2], [cx, cy]] = [ratings.min, ratings.max, ratings.mean].map(at);
  return (
    <>
      <Line {...{ x1, y1, x2, y2 }} stroke={color} strokeOpacity={0.35} strokeWidth={12} strokeLinecap="round" />
      <Circle cx={cx} cy={cy} r={7} fill={color} stroke={colors.card} strokeWidth={1.5} />
    </>
  );
};

export const RatingAxis = () => {
  const chart = useChart();
  return (
    <View aria-hidden style={{ width: AXIS_WIDTH }}>
      {LEVELS.map((level) => (
        <View key={level} style={{ height: LEVEL_HEIGHT, justifyContent: 'center' }}>
          <Text maxFontSizeMultiplier={COLUMN_TEXT_SCALE} style={chart.label}>
            {level}
          </Text>
        </View>
      ))}
    </View>
  );
};

export const RatingColumn = ({ ratings, color }) => {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={LEVELS.length * LEVEL_HEIGHT}>
      <Path d={LEVEL_LINES} stroke={colors.line} />
      {ratings && <Marks ratings={ratings} color={color} at={(rating) => ['50%', yOf(rating)]} />}
    </Svg>
  );
};

export const RatingLine = ({ ratings, color }) => {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={LINE_HEIGHT}>
      <Line x1={xOf(1)} x2={xOf(5)} y1="50%" y2="50%" stroke={colors.line} />
      {LEVELS.map((level) => (
        <Circle key={level} cx={xOf(level)} cy="50%" r={2.5} fill={colors.line} />
      ))}
      {ratings && <Marks ratings={ratings} color={color} at={(rating) => [xOf(rating), '50%']} />}
    </Svg>
  );
};
