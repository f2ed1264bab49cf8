import { t } from '@lingui/core/macro';
import { Text, View, useWindowDimensions } from 'react-native';
import { RATINGS } from '../../model/basics/vocabulary.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { TARGET, radius, space } from '../../styles/tokens.js';
import Card from '../common/Card.jsx';
import Touch from '../common/Touch.jsx';

// The narrowest screen on which five words of the usual size stand side by side.
const ROW_WIDTH = 315;

/** Five steps with a word and a `markOf(rating, ink)` each. Nothing is preselected, and a second tap clears. */
const RatingScale = ({ title, color, wordOf, markOf, value, onChange }) => {
  const { colors, textScale, type } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const stacked = width < ROW_WIDTH * textScale;
  const hint = <Text style={type.muted}>{value == null ? t`Not recorded` : t`Tap again to clear`}</Text>;
  return (
    <Card title={title} action={hint}>
      <View role="group" aria-label={title} style={[styles.scale, stacked ? styles.stack : styles.row]}>
        {RATINGS.map((rating) => {
          const selected = rating === value;
          const word = wordOf(rating).toLowerCase();
          return (
            <Touch
              key={rating}
              repeats
              label={t`${title}, ${word}, ${rating} of 5`}
              selected={selected}
              onPress={() => onChange(selected ? null : rating)}
              style={[styles.step, stacked ? styles.wide : styles.narrow, selected && { backgroundColor: color }]}
            >
              {markOf(rating, selected ? colors.onFill : color)}
              <Text style={[styles.word, type.centred, selected && styles.chosen]}>{wordOf(rating)}</Text>
            </Touch>
          );
        })}
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, fontSize }) => ({
  scale: { gap: space.xs },
  row: { flexDirection: 'row' },
  stack: { marginTop: space.s },
  step: { alignItems: 'center', minHeight: TARGET, borderRadius: radius.control, backgroundColor: colors.well },
  narrow: { flex: 1, gap: 6, paddingVertical: space.m },
  wide: { flexDirection: 'row', gap: space.m, paddingHorizontal: space.m, paddingVertical: space.s },
  word: { fontSize: fontSize(12), color: colors.text },
  chosen: { color: colors.onFill, fontWeight: '600' },
}));

export default RatingScale;
