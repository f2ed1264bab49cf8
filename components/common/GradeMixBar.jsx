import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { formatNumber } from '../../model/basics/format.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { describeGradeMix, gradeLabel } from '../../viewmodel/foods/gradeWords.js';

/**
 * The one drawing of a grade mix. `bare` leaves out the key and the spoken label, for a control that has its own.
 * `lettered` puts each grade's letter on its share.
 */
const GradeMixBar = ({ mix, height = 12, bare = false, lettered = false }) => {
  const { colors, gradeColors, type } = useTheme();
  const present = Object.entries(mix).filter(([, count]) => count > 0);
  const bar = (
    <View style={[styles.bar, { height }, present.length === 0 && { backgroundColor: colors.well }]}>
      {present.map(([grade, count]) => {
        const { fill, edge, ink } = gradeColors[grade];
        return (
          <View
            key={grade}
            style={[
              styles.share,
              lettered && styles.lettered,
              { flex: count, backgroundColor: fill, borderColor: edge },
            ]}
          >
            {lettered && (
              <Text allowFontScaling={false} style={[styles.letter, { color: ink }]}>
                {grade === 'unrated' ? '–' : grade}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
  if (bare) return bar;
  const grades = describeGradeMix(mix);
  return (
    <View accessible role="img" aria-label={t`Grade mix: ${grades}`} style={{ gap: space.xs }}>
      {bar}
      <View style={[layout.wrap, { columnGap: space.m, rowGap: 0 }]}>
        {present.map(([grade, count]) => (
          <Text key={grade} style={type.muted}>
            <Text style={{ fontWeight: '600', color: colors.text }}>
              {grade === 'unrated' ? gradeLabel(null) : grade}
            </Text>{' '}
            {formatNumber(count)}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 1, borderRadius: 3 },
  share: { borderWidth: 1, borderRadius: 3 },
  lettered: { minWidth: 14, justifyContent: 'center' },
  letter: { fontSize: 11, lineHeight: 13, fontWeight: '700', textAlign: 'center' },
});

export default GradeMixBar;
