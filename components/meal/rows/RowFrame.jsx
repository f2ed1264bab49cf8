import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { TARGET, radius, space } from '../../../styles/tokens.js';
import GradeBadge from '../../common/GradeBadge.jsx';
import IconButton from '../../common/IconButton.jsx';
import Touch from '../../common/Touch.jsx';
import RowBand from './RowBand.jsx';

const BADGE = 28;

/** "2 pieces · 100 g" takes two short lines, which leaves the name its room. */
const AmountPill = ({ amount }) => {
  const styles = useStyles();
  const [count, weight] = amount.split(' · ');
  return (
    <View style={styles.pill}>
      <Text style={styles.count}>{count}</Text>
      {weight && <Text style={styles.line}>{weight}</Text>}
    </View>
  );
};

/**
 * A food's row: its grade, `title` and `lines`, its `amount`, and under them a `doubt`. `open` and `choose` are the
 * props of the taps on the amount and the name; without `choose` the whole row opens.
 */
const RowFrame = ({ grade, title, lines, amount, open, choose, onRemove, name = title, doubt, depth = 0, divided }) => {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const words = (
    <>
      {depth === 0 && <GradeBadge grade={grade} size={BADGE} />}
      <View style={styles.words}>
        <Text style={depth === 0 ? type.strong : type.body}>{title}</Text>
        {lines.filter(Boolean).map((line, place) => (
          <Text key={place} style={styles.line}>
            {line}
          </Text>
        ))}
      </View>
    </>
  );
  return (
    <RowBand inDoubt={Boolean(doubt)} depth={depth} divided={divided}>
      {choose ? (
        <View style={styles.row}>
          <Touch {...choose} style={styles.name}>
            {words}
          </Touch>
          <View style={styles.end}>
            <Touch {...open} style={styles.amount}>
              <AmountPill amount={amount} />
            </Touch>
            {onRemove && (
              <IconButton
                icon="close"
                size={20}
                color={colors.muted}
                label={t`Remove ${name}`}
                style={styles.remove}
                onPress={onRemove}
              />
            )}
          </View>
        </View>
      ) : (
        <Touch {...open} style={styles.row}>
          <View style={styles.name}>{words}</View>
          <View style={styles.amount}>
            <AmountPill amount={amount} />
          </View>
        </Touch>
      )}
      {doubt && <View style={[styles.doubt, depth === 0 && styles.underName]}>{doubt}</View>}
    </RowBand>
  );
};

const useStyles = makeStyles(({ colors, fontSize, largeText, hugeText }) => ({
  row: largeText ? { paddingBottom: space.s } : { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: {
    flex: largeText ? undefined : 1,
    flexDirection: hugeText ? 'column' : 'row',
    alignItems: hugeText ? 'flex-start' : 'center',
    gap: space.s,
    minHeight: TARGET,
    paddingVertical: space.s,
  },
  words: { flexShrink: 1, maxWidth: '100%' },
  line: { fontSize: fontSize(13), color: colors.muted },
  end: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  amount: { flexShrink: 1, minWidth: TARGET, minHeight: TARGET, justifyContent: 'center', alignItems: 'flex-start' },
  pill: {
    alignItems: largeText ? 'flex-start' : 'center',
    minWidth: TARGET,
    maxWidth: largeText ? '100%' : 120,
    paddingVertical: 5,
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  count: { fontSize: fontSize(14), textAlign: largeText ? 'left' : 'center', color: colors.text },
  remove: { marginRight: -space.m },
  doubt: { paddingBottom: space.s },
  underName: { paddingLeft: largeText ? 0 : BADGE + space.s },
}));

export default RowFrame;
