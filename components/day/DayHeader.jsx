import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { capitalise, formatDate, formatDay } from '../../model/basics/format.js';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET, space } from '../../styles/tokens.js';
import { useToday } from '../../viewmodel/common/today.js';
import { nearDayName } from '../../viewmodel/language/phrases.js';
import Icon from '../common/Icon.jsx';
import Stepper from '../common/Stepper.jsx';
import Touch from '../common/Touch.jsx';

/** The day's name and arrows, in the page's header. `besideBack` moves both arrows away from Back. */
const DayHeader = ({ date, onStep, besideBack = false }) => {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const name = nearDayName(date, today) ?? capitalise(formatDate(date, 'EEEE'));
  const day = formatDay(date, today);
  const shortDate = formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy');
  return (
    <Stepper unit="day" onStep={onStep} atEnd={date >= today} arrowsAtEnd={besideBack}>
      <Touch
        label={t`${name}, ${day}, open Month`}
        onPress={() => navigation.navigate('Month', { date }, { pop: true })}
        style={[styles.day, !besideBack && styles.centred]}
      >
        <Text numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE} style={[type.title, styles.name]}>
          {name}
        </Text>
        <View style={[layout.row, styles.dateRow]}>
          <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} style={[type.muted, layout.shrink, styles.date]}>
            {besideBack ? shortDate : day}
          </Text>
          <Icon name="calendar-outline" size={13} color={colors.muted} />
        </View>
      </Touch>
    </Stepper>
  );
};

const useStyles = makeStyles(({ fontSize }) => ({
  day: { alignSelf: 'stretch', justifyContent: 'center', minHeight: TARGET },
  centred: { alignItems: 'center' },
  name: { fontSize: fontSize(18, BAR_TEXT_SCALE) },
  dateRow: { maxWidth: '100%', gap: space.xs },
  date: { fontSize: fontSize(13, BAR_TEXT_SCALE) },
}));

export default DayHeader;
