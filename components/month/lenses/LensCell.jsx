import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { LENSES, isRating } from '../../../model/diary/month/lenses.js';
import { useTheme } from '../../../styles/theme.js';
import { categoryIcons } from '../../../styles/tokens.js';
import { useToday } from '../../../viewmodel/common/today.js';
import { cellText, speakDay } from '../../../viewmodel/month/dayWords.js';
import Icon from '../../common/Icon.jsx';
import DayCell from '../calendar/DayCell.jsx';
import { CELL } from '../calendar/gridLayout.js';
import GradeStripes from './GradeStripes.jsx';
import { dayLook, shadeLook } from './shades.js';

/** A cell's `look` and the `mark` under its number. A day with nothing to show has neither. */
const faceOf = ({ monthDay, lens, alone, format }, theme) => {
  const { figures } = monthDay;
  if (lens === 'logged') {
    // Unless one category is shown alone, GridDots draws all days at once.
    if (!figures.logged.includes(alone)) return {};
    const look = shadeLook(theme, alone);
    const icon = <Icon name={categoryIcons[alone]} size={14} color={look.ink} />;
    return { look, mark: <View testID={`${alone}-alone`}>{icon}</View> };
  }
  if (lens === 'grades') {
    const mix = LENSES.grades.read(figures);
    return mix ? { look: { fill: theme.colors.well, ink: theme.colors.text }, mark: <GradeStripes mix={mix} /> } : {};
  }
  const look = dayLook(theme, lens, figures, format);
  if (!look) return {};
  const mark = (
    <Text allowFontScaling={false} style={[styles.value, isRating(lens) && styles.rating, { color: look.ink }]}>
      {cellText(lens, monthDay, format)}
    </Text>
  );
  return { look, mark };
};

/** A day of Month in a lens. */
const LensCell = ({ monthDay, lens, alone, format, viewed, onOpen, onHold }) => {
  const theme = useTheme();
  const today = useToday();
  const { date, summary } = monthDay;
  const { look, mark } = faceOf({ monthDay, lens, alone, format }, theme);
  const handleHold = () => onHold(date);
  return (
    <DayCell
      date={date}
      status={summary.status}
      label={speakDay(monthDay, lens, today, format)}
      look={look}
      viewed={viewed}
      onOpen={onOpen}
      onLongPress={handleHold}
      accessibilityActions={date > today ? undefined : [{ name: 'longpress', label: t`Summary and status` }]}
      onAccessibilityAction={handleHold}
    >
      <View style={styles.mark}>{mark}</View>
    </DayCell>
  );
};

const styles = StyleSheet.create({
  mark: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  value: { marginBottom: CELL.lift, fontSize: 12, fontWeight: '700', letterSpacing: -0.3 },
  rating: { fontSize: 16 },
});

export default memo(LensCell);
