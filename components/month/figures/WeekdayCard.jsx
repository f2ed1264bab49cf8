import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { layout } from '../../../styles/shared.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { categoryName } from '../../../viewmodel/language/vocabulary.js';
import { weekdayName } from '../../../viewmodel/month/calendarWords.js';
import { describeWeekdays } from '../../../viewmodel/month/figureWords.js';
import Card from '../../common/Card.jsx';
import { useSmallType } from '../calendar/smallType.js';
import DayMarks from './DayMarks.jsx';

// Five weeks and a gap.
const PLACES_A_WEEKDAY = 7;

const mostRecorded = (list) => list.reduce((most, next) => (next.count > most.count ? next : most));

const marksOf = (weekdays) =>
  weekdays.flatMap(({ recorded: weeks }, column) =>
    weeks.map((recorded, week) => ({ place: (column + 0.5) * PLACES_A_WEEKDAY - weeks.length / 2 + week, recorded })),
  );

// Marks and no digits: "Energy 4 4 2" would read as ratings.
const WeekdayMarks = ({ rhythm }) => {
  const { categoryColors, type } = useTheme();
  const smallType = useSmallType();
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.heading}>
        {rhythm[0].weekdays.map(({ weekday }) => (
          <Text key={weekday} maxFontSizeMultiplier={1} style={[smallType.label, layout.fill]}>
            {weekdayName(weekday, 'EEE')}
          </Text>
        ))}
      </View>
      {rhythm.map(({ category, weekdays }) => (
        <View key={category} accessible role="img" aria-label={describeWeekdays(category, weekdays)}>
          <Text style={[type.muted, styles.name]}>{categoryName(category)}</Text>
          <DayMarks
            color={categoryColors[category]}
            places={weekdays.length * PLACES_A_WEEKDAY}
            marks={marksOf(weekdays)}
          />
        </View>
      ))}
    </View>
  );
};

/** Rhythm's marks by weekday, with one group spelt out, or sentences alone where the text is large. */
const WeekdayCard = ({ rhythm, alone }) => {
  const { largeText, type } = useTheme();
  const shown = rhythm.find(({ category }) => category === alone) ?? mostRecorded(rhythm);
  const comeRound = shown.weekdays.filter(({ recorded }) => recorded.length > 0);
  const example = describeWeekdays(shown.category, [mostRecorded(comeRound)]);
  return (
    <Card title={t`Days logged, by weekday`}>
      {largeText ? (
        rhythm.map(({ category, weekdays }) => (
          <Text key={category} style={type.muted}>
            {describeWeekdays(category, weekdays, { lineEach: true })}
          </Text>
        ))
      ) : (
        <>
          <WeekdayMarks rhythm={rhythm} />
          <Text style={type.muted}>{t`Each mark is a day, as in “${example}”.`}</Text>
        </>
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  table: { gap: space.s },
  heading: { flexDirection: 'row' },
  name: { marginBottom: 2, color: colors.text },
}));

export default WeekdayCard;
