import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { capitalise, formatDate, formatDay } from '../../model/basics/format.js';
import { useTheme } from '../../styles/theme.js';
import { useToday } from '../../viewmodel/common/today.js';
import { nearDayName, rangeOfDays } from '../../viewmodel/language/phrases.js';
import Stepper from '../common/Stepper.jsx';

const PeriodHeader = ({ span, first, last, isCurrent, onStep }) => {
  const { type } = useTheme();
  const today = useToday();
  const date = formatDate(first, 'd MMM');
  const [name, dates] =
    span === 'day'
      ? [nearDayName(first, today) ?? capitalise(formatDate(first, 'EEEE')), formatDay(first, today)]
      : [isCurrent ? t`This week` : t`Week of ${date}`, rangeOfDays(formatDay(first, today), formatDay(last, today))];
  return (
    <Stepper unit={span} onStep={onStep} atEnd={isCurrent}>
      <Text maxFontSizeMultiplier={1.5} style={[type.display, type.centred]}>
        {name}
      </Text>
      <Text aria-live="polite" style={[type.muted, type.centred]}>
        {dates}
      </Text>
    </Stepper>
  );
};

export default PeriodHeader;
