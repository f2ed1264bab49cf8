import { memo } from 'react';
import { Text, View } from 'react-native';
import { countOf, details } from '../../model/basics/format.js';
import { amountText } from '../../model/meals/amounts.js';
import { summariseItems } from '../../model/meals/figures.js';
import { isParent } from '../../model/meals/tree.js';
import { itemFigures } from '../../model/nutrition/itemFigures.js';
import { gradeLabel } from '../../model/nutrition/mealGrade.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
import GradeBadge from '../common/GradeBadge.jsx';
import Touch from '../common/Touch.jsx';

const DEEPEST_INDENT = 3;

const foodWords = (item) => {
  if (isParent(item)) return countOf(item.children.length, 'part');
  if (item.food) return item.linkUnsure ? `${item.food.name}? Unsure link` : item.food.name;
  return Object.keys(item.overrides).length > 0 ? 'Typed in' : null;
};

/** A tap opens the item. With `onRelink`, a tap on the food's name goes straight to choosing another. */
const ItemRow = ({ item, depth, divided, onOpen, onRelink }) => {
  const { surface, type } = useTheme();
  const styles = useStyles();
  const figures = isParent(item) ? summariseItems([item]) : itemFigures(item);
  const { kcal, grade, overridden, saltEstimated } = figures;
  const format = useFormat();
  const estimate = saltEstimated && `${format.saltUnit} ${format.salt(figures)}`;
  const food = foodWords(item);
  const amount = amountText(item);
  const result = details(format.energy(kcal), gradeLabel(grade));
  const edited = overridden && item.food != null;
  const spoken = [
    item.label,
    food ?? 'no food linked',
    item.amountAssumed ? `${amount?.replace('?', '')}, assumed` : (amount ?? 'no amount'),
    item.amountUnsure && 'unsure amount',
    result,
    estimate,
    edited && 'overridden',
  ];
  const name = (
    <>
      <Text style={[type.strong, depth > 0 && styles.partLabel]}>{item.label}</Text>
      {food !== item.label && <Text style={[type.muted, !food && styles.choose]}>{food ?? 'Choose a food'}</Text>}
    </>
  );
  const relinks = onRelink && !isParent(item);
  return (
    <View
      style={[
        styles.row,
        divided && surface.divided,
        depth > 0 && styles.part,
        { marginLeft: Math.min(depth, DEEPEST_INDENT) * space.s },
      ]}
    >
      {relinks && (
        <Touch
          label={`${food ? 'Relink' : 'Choose a food for'} ${item.label}`}
          onPress={() => onRelink(item)}
          style={styles.name}
        >
          {name}
        </Touch>
      )}
      <Touch
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => onOpen(item)}
        style={relinks ? styles.figuresTouch : [styles.row, styles.whole]}
      >
        {!relinks && <View style={styles.name}>{name}</View>}
        <View style={styles.figures}>
          <View style={styles.numbers}>
            <Text style={[styles.amount, item.amountAssumed && styles.assumed, item.amountUnsure && styles.unsure]}>
              {amount ?? 'Amount'}
            </Text>
            <Text style={[type.muted, styles.result]}>{result}</Text>
            {estimate && <Text style={[type.muted, styles.result]}>{estimate}</Text>}
            {edited && <Text style={[type.muted, styles.result, styles.choose]}>overridden</Text>}
          </View>
          <GradeBadge grade={grade} />
        </View>
      </Touch>
    </View>
  );
};

const useStyles = makeStyles(({ colors, fontSize, largeText }) => ({
  row: largeText ? {} : { flexDirection: 'row', gap: space.xs },
  whole: { flexGrow: 1, flexShrink: 1 },
  part: { paddingLeft: space.m, borderLeftWidth: 2, borderLeftColor: colors.line },
  partLabel: { fontWeight: '400' },
  name: {
    flex: largeText ? undefined : 1,
    minWidth: 84,
    minHeight: 44,
    justifyContent: 'center',
    paddingVertical: space.s,
  },
  choose: { color: colors.action },
  figuresTouch: { flexShrink: 1, justifyContent: 'center' },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    flexShrink: 1,
    paddingVertical: space.s,
  },
  numbers: { alignItems: largeText ? 'flex-start' : 'flex-end', gap: 2, flexShrink: 1 },
  amount: {
    fontSize: fontSize(14),
    color: colors.text,
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  unsure: { fontWeight: '700', backgroundColor: colors.doubt },
  assumed: { fontStyle: 'italic' },
  result: { fontSize: fontSize(13), textAlign: largeText ? 'left' : 'right' },
}));

export default memo(ItemRow);
