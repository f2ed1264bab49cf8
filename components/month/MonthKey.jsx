import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { monthOf } from '../../model/diary/calendar.js';
import { showsIn } from '../../model/diary/month/lenses.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space, statusIcons } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useToday } from '../../viewmodel/common/today.js';
import { categoryName, dayStatusName } from '../../viewmodel/language/vocabulary.js';
import { monthName, monthTitle, stillToCome } from '../../viewmodel/month/calendarWords.js';
import { monthNote, noneInMonth } from '../../viewmodel/month/lensWords.js';
import Button from '../common/Button.jsx';
import Icon from '../common/Icon.jsx';
import IconCircle from '../common/IconCircle.jsx';
import LensKey from './lenses/LensKey.jsx';

const explainEmpty = (shown, today) => {
  if (shown > monthOf(today)) return stillToCome(monthTitle(shown));
  const month = monthName(shown);
  return t`Nothing logged in ${month}. Tap a date to open that day; what you log there shows here.`;
};

const StatusKey = () => {
  const { colors, type } = useTheme();
  return (
    <View style={[layout.wrap, styles.statuses]}>
      {['done', 'rest'].map((status) => (
        <View key={status} style={[layout.row, { gap: space.xs }]}>
          <Icon name={statusIcons[status]} size={14} color={colors.active} />
          <Text style={type.muted}>{dayStatusName(status)}</Text>
        </View>
      ))}
    </View>
  );
};

const AloneKey = ({ category, onShowAll }) => {
  const { type } = useTheme();
  const name = categoryName(category);
  return (
    <View style={[layout.spread, styles.inset]}>
      <View style={[layout.row, layout.shrink]}>
        <IconCircle category={category} size={30} />
        <Text style={[type.strong, layout.shrink]}>{t`${name} only`}</Text>
      </View>
      <Button kind="link" title={t`Show all`} onPress={onShowAll} />
    </View>
  );
};

/** Under the grid: how to read it, or why it is blank. */
const MonthKey = ({ view, lens, alone, onShowAll }) => {
  const { surface, type } = useTheme();
  const format = useFormat();
  const today = useToday();
  const hasNone = view.isRead && !view.days.some(({ figures }) => showsIn(lens, figures));
  const note = hasNone ? noneInMonth(lens) : monthNote(lens, format);
  return (
    <View testID="month-key" style={[surface.divided, styles.key, view.empty && !alone && styles.blank]}>
      {alone && <AloneKey category={alone} onShowAll={onShowAll} />}
      {!alone && !view.empty && <LensKey lens={lens} note={note} />}
      {view.empty ? (
        <Text style={[type.muted, type.centred, styles.inset]}>{explainEmpty(view.month, today)}</Text>
      ) : (
        <StatusKey />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // As high as the tallest key, so that a change of lens moves nothing either.
  key: { minHeight: 108, justifyContent: 'space-between', gap: space.xs, paddingTop: space.m },
  blank: { minHeight: 0 },
  statuses: { justifyContent: 'center', columnGap: space.l },
  inset: { paddingHorizontal: space.m },
});

export default MonthKey;
