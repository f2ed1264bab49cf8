import { memo } from 'react';
import { Text, View } from 'react-native';
import { WEEKDAYS } from '../../model/diary/calendar.js';
import { CATEGORIES } from '../../model/diary/logTypes.js';
import { describeWeekdays } from '../../model/diary/rhythm.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { tint } from '../../styles/tokens.js';
import Card from '../common/Card.jsx';
import { SMALL_SCALE, useSmallType } from './calendar/smallType.js';

const washOf = ({ categoryColors, colors, fullWash }, category, { count, outOf }) => {
  if (count === 0) return outOf > 0 ? colors.page : undefined;
  return tint(categoryColors[category], (fullWash * count) / outOf);
};

const mostRecorded = (list) => list.reduce((most, next) => (next.count > most.count ? next : most));

const WeekdayTable = ({ rhythm }) => {
  const theme = useTheme();
  const smallType = useSmallType();
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {rhythm[0].weekdays.map(({ weekday, outOf }) => (
          <Text key={weekday} maxFontSizeMultiplier={1} style={[smallType.label, styles.heading]}>
            {`${WEEKDAYS[weekday].slice(0, 2)}\n${outOf > 0 ? `of ${outOf}` : ' '}`}
          </Text>
        ))}
      </View>
      {rhythm.map(({ category, weekdays }) => (
        <View key={category} accessible role="img" aria-label={describeWeekdays(category, weekdays)} style={styles.row}>
          <Text numberOfLines={1} maxFontSizeMultiplier={SMALL_SCALE} style={[theme.type.muted, styles.name]}>
            {CATEGORIES[category]}
          </Text>
          {weekdays.map((column) => (
            <Text
              key={column.weekday}
              maxFontSizeMultiplier={SMALL_SCALE}
              style={[smallType.figure, styles.count, { backgroundColor: washOf(theme, category, column) }]}
            >
              {column.outOf > 0 ? column.count : ' '}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
};

/** A table with one of its figures spelt out, or sentences alone where the text is too large for a table. */
const WeekdayCard = ({ rhythm, alone }) => {
  const { largeText, type } = useTheme();
  const example = rhythm.find(({ category }) => category === alone) ?? mostRecorded(rhythm);
  return (
    <Card title="By weekday">
      {largeText ? (
        rhythm.map(({ category, weekdays }) => (
          <Text key={category} style={type.muted}>
            {describeWeekdays(category, weekdays, { lineEach: true })}
          </Text>
        ))
      ) : (
        <>
          <WeekdayTable rhythm={rhythm} />
          <Text style={type.muted}>
            Each figure counts days, as in{'\n'}“
            {describeWeekdays(example.category, [mostRecorded(example.weekdays.filter(({ outOf }) => outOf > 0))])}”.
          </Text>
        </>
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  table: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { width: 60, color: colors.text },
  heading: { flex: 1 },
  count: { flex: 1, paddingVertical: 7, borderRadius: 6, overflow: 'hidden' },
}));

export default memo(WeekdayCard);
