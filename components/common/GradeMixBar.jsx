import { StyleSheet, Text, View } from 'react-native';
import { describeGradeMix } from '../../model/nutrition/gradeWords.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';

/** The one drawing of a grade mix. `bare` leaves out the key and the spoken label, for a cell that has its own. */
const GradeMixBar = ({ mix, height = 12, bare = false }) => {
  const { colors, gradeColors, type } = useTheme();
  const present = Object.entries(mix).filter(([, count]) => count > 0);
  const bar = (
    <View style={[styles.bar, { height }, present.length === 0 && { backgroundColor: colors.well }]}>
      {present.map(([grade, count]) => {
        const { fill, edge } = gradeColors[grade];
        return <View key={grade} style={[styles.share, { flex: count, backgroundColor: fill, borderColor: edge }]} />;
      })}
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

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 1, borderRadius: 3 },
  share: { borderWidth: 1, borderRadius: 3 },
});

export default GradeMixBar;
