import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { countOf } from '../../model/basics/format.js';
import { CATEGORIES } from '../../model/diary/logTypes.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { TARGET, radius, space, tint } from '../../styles/tokens.js';
import Touch from '../common/Touch.jsx';

const PITCH = 10;
const HEIGHT = 14;

/** One path for all the days that `wanted` picks, since a view a day would be 217 views. */
const marksPath = (length, wanted, stroke) =>
  Array.from({ length }, (_, index) => (wanted(index) ? `M${(index + 0.5) * PITCH} ${stroke}` : '')).join('');

const RhythmRow = ({ strip: { category, recorded, count }, length, selected, onPress }) => {
  const { categoryColors, colors, type } = useTheme();
  const styles = useStyles();
  const color = categoryColors[category];
  const days = countOf(count, 'day');
  const layers = [
    [color, 7, marksPath(length, (index) => recorded[index], '3.5v7')],
    [colors.line, 7, marksPath(length, (index) => recorded[index] === false, '3.5v7')],
    [colors.line, 3, marksPath(length, (index) => index >= recorded.length, '7v0.1')],
  ];
  return (
    <Touch
      label={`${CATEGORIES[category]}, recorded on ${days}`}
      accessibilityHint="Shows it alone in the grid"
      selected={selected}
      onPress={onPress}
      style={[styles.row, selected && { backgroundColor: tint(color) }]}
    >
      <View style={styles.words}>
        <Text style={[type.muted, styles.name, selected && styles.selected]}>{CATEGORIES[category]}</Text>
        <Text style={type.muted}>{days}</Text>
      </View>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${length * PITCH} ${HEIGHT}`} preserveAspectRatio="none">
        {layers.map(
          ([stroke, width, path], index) =>
            path !== '' && <Path key={index} d={path} stroke={stroke} strokeWidth={width} strokeLinecap="round" />,
        )}
      </Svg>
    </Touch>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: TARGET,
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    paddingVertical: 5,
    borderRadius: radius.control,
  },
  words: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { color: colors.text },
  selected: { fontWeight: '700' },
}));

export default RhythmRow;
