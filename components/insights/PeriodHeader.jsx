import { Text } from 'react-native';
import { formatDate, formatDay, nearDayName } from '../../model/basics/format.js';
import { useTheme } from '../../styles/theme.js';
import { useToday } from '../../viewmodel/common/today.js';
import Stepper from '../common/Stepper.jsx';

const PeriodHeader = ({ span, first, last, isCurrent, onStep }) => {
  const { type } = useTheme();
  const today = useToday();
  const [name, dates] =
    span === 'day'
      ? [nearDayName(first, today) ?? formatDate(first, 'EEEE'), formatDay(first, today)]
      : [
          isCurrent ? 'This week' : `Week of ${formatDate(first, 'd MMM')}`,
          `${formatDay(first, today)} to ${formatDay(last, today)}`,
        ];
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
