import { Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { describeGradeMix } from '../../model/nutrition/gradeWords.js';
import { layout, type } from '../../styles/shared.js';
import { colors, gradeColors, space } from '../../styles/tokens.js';

const percent = (share) => `${share * 100}%`;

/** The one drawing of a grade mix. `bare` leaves out the key and the spoken label, for a cell that has its own. */
const GradeMixBar = ({ mix, height = 12, bare = false }) => {
  const present = Object.entries(mix).filter(([, count]) => count > 0);
  const countUpTo = (end) => present.slice(0, end).reduce((sum, [, count]) => sum + count, 0);
  const total = countUpTo(present.length);
  const bar = (
    <View style={{ height, borderRadius: height / 3, overflow: 'hidden', backgroundColor: colors.well }}>
      <Svg width="100%" height={height}>
        {present.map(([grade, count], index) => (
          <Rect
            key={grade}
            x={percent(countUpTo(index) / total)}
            width={percent(count / total)}
            height={height}
            fill={grade === 'unrated' ? '#C4C4C4' : gradeColors[grade].fill}
          />
        ))}
      </Svg>
    </View>
  );
  if (bare) return bar;
  return (
    <View accessible role="img" aria-label={`Grade mix: ${describeGradeMix(mix)}`} style={{ gap: space.xs }}>
      {bar}
      <View style={[layout.wrap, { columnGap: space.m, rowGap: 0 }]}>
        {present.map(([grade, count]) => (
          <Text key={grade} style={type.muted}>
            <Text style={{ fontWeight: '600', color: colors.text }}>{grade === 'unrated' ? 'Not rated' : grade}</Text>{' '}
            {count}
          </Text>
        ))}
      </View>
    </View>
  );
};

export default GradeMixBar;
