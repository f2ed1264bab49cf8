import { Text, View } from 'react-native';
import { formatMonth, monthOf } from '../../model/diary/calendar.js';
import { LENSES } from '../../model/diary/lenses.js';
import { DAY_STATUSES } from '../../model/basics/vocabulary.js';
import { CATEGORIES } from '../../model/diary/logTypes.js';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { space, statusIcons } from '../../styles/tokens.js';
import { useToday } from '../../viewmodel/common/today.js';
import Button from '../common/Button.jsx';
import Icon from '../common/Icon.jsx';
import CategoryMark from './CategoryMark.jsx';
import { LENS_KEYS } from './lensKeys.jsx';

const explainEmpty = (month, today) =>
  month > monthOf(today)
    ? `${formatMonth(month)} is still to come.`
    : `Nothing logged in ${formatMonth(month)}. Tap a date to open that day; what you log there shows here.`;

const StatusKey = () => {
  const { colors, type } = useTheme();
  return (
    <View style={[layout.wrap, { justifyContent: 'center', columnGap: space.l }]}>
      {['done', 'rest'].map((status) => (
        <View key={status} style={[layout.row, { gap: space.xs }]}>
          <Icon name={statusIcons[status]} size={14} color={colors.active} />
          <Text style={type.muted}>{DAY_STATUSES[status]}</Text>
        </View>
      ))}
    </View>
  );
};

const LensKey = ({ lens, days }) => {
  const { largeText } = useTheme();
  const styles = useStyles();
  const { items, note, none } = LENS_KEYS[lens];
  return (
    <>
      <View style={styles.items}>
        {items.map(({ title, mark, asWideAsWords }) => (
          <View key={title} style={[styles.item, asWideAsWords && !largeText && styles.fitted]}>
            {mark}
            <Text style={styles.title}>{title}</Text>
          </View>
        ))}
      </View>
      <Text style={styles.note}>{days.some(({ summary }) => LENSES[lens].read(summary)) ? note : none}</Text>
    </>
  );
};

const AloneKey = ({ category, onShowAll }) => {
  const { type } = useTheme();
  const styles = useStyles();
  return (
    <View style={[layout.spread, styles.alone]}>
      <View style={layout.row}>
        <CategoryMark category={category} />
        <Text style={type.strong}>{CATEGORIES[category]} only</Text>
      </View>
      <Button kind="link" title="Show all" onPress={onShowAll} />
    </View>
  );
};

/** Under the grid: how to read it, or why it is blank. */
const MonthKey = ({ view, lens, alone, onShowAll }) => {
  const { surface, type } = useTheme();
  const styles = useStyles();
  const today = useToday();
  return (
    <View testID="month-key" style={[surface.divided, styles.key, view.empty && !alone && styles.blank]}>
      {alone && <AloneKey category={alone} onShowAll={onShowAll} />}
      {!alone && !view.empty && <LensKey lens={lens} days={view.days} />}
      {view.empty ? (
        <Text style={[type.muted, type.centred, styles.alone]}>{explainEmpty(view.month, today)}</Text>
      ) : (
        <StatusKey />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, fontSize, hugeText, largeText }) => ({
  // As high as the tallest key, so that a change of lens moves nothing either.
  key: { minHeight: 114, justifyContent: 'space-evenly', gap: space.xs, paddingTop: space.s },
  blank: { minHeight: 0, paddingTop: space.m },
  items: { flexDirection: 'row', flexWrap: largeText ? 'wrap' : 'nowrap', rowGap: space.s },
  item: { flexGrow: 1, flexBasis: hugeText ? '100%' : largeText ? '45%' : 0, alignItems: 'center', gap: 2 },
  fitted: { flexBasis: 'auto' },
  title: { fontSize: fontSize(11), color: colors.muted, textAlign: 'center' },
  note: { fontSize: fontSize(13), color: colors.muted, textAlign: 'center' },
  alone: { paddingHorizontal: space.m },
}));

export default MonthKey;
