import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { clockOf } from '../../../model/basics/dates.js';
import { capitalise, details, formatClock } from '../../../model/basics/format.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET, space } from '../../../styles/tokens.js';
import { useToday } from '../../../viewmodel/common/today.js';
import { dayName } from '../../../viewmodel/language/phrases.js';
import { useDraftMeals } from '../../../viewmodel/meal/mealDraft.js';
import Icon from '../../common/Icon.jsx';
import Touch from '../../common/Touch.jsx';

/** The header names the day and time, which leaves the page to the foods. */
const LoggerTitle = ({ title, open, onPress }) => {
  const { colors, largeText, type } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const [{ date, time }, ...others] = useDraftMeals();
  const isAlone = others.length === 0;
  const day = capitalise(dayName(date, today));
  const when = details(day, isAlone && formatClock(clockOf(time)));
  return (
    <Touch
      label={isAlone ? t`${when}, change date or time` : t`${when}, change date`}
      aria-expanded={open}
      onPress={onPress}
      style={styles.touch}
    >
      <Text aria-hidden numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE} style={[type.title, styles.title]}>
        {title}
      </Text>
      <View style={styles.line}>
        <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.when}>
          {largeText ? day : when}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} color={colors.muted} />
      </View>
    </Touch>
  );
};

const useStyles = makeStyles(({ colors, fontSize, largeText }) => ({
  touch: { minHeight: TARGET, justifyContent: 'center', paddingRight: space.xs },
  title: { fontSize: fontSize(largeText ? 15 : 18, BAR_TEXT_SCALE) },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  when: { flexShrink: 1, fontSize: fontSize(13, BAR_TEXT_SCALE), color: colors.muted },
}));

export default LoggerTitle;
