import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { formatDate, formatDay, nearDayName } from '../../model/basics/format.js';
import { layout, type } from '../../styles/shared.js';
import { colors } from '../../styles/tokens.js';
import { useToday } from '../../viewmodel/common/today.js';
import Icon from '../common/Icon.jsx';
import Stepper from '../common/Stepper.jsx';
import Touch from '../common/Touch.jsx';

const DayHeader = ({ date, onStep }) => {
  const navigation = useNavigation();
  const today = useToday();
  const name = nearDayName(date, today) ?? formatDate(date, 'EEEE');
  return (
    <Stepper unit="day" onStep={onStep} atEnd={date >= today}>
      <Touch
        label={`${name}, ${formatDay(date, today)}, open Month`}
        onPress={() => navigation.navigate('Month', { date }, { pop: true })}
        style={{ alignItems: 'center', maxWidth: '100%' }}
      >
        <Text maxFontSizeMultiplier={1.5} style={type.display}>
          {name}
        </Text>
        <View style={[layout.row, { maxWidth: '100%' }]}>
          <Text style={[type.muted, type.centred, layout.shrink]}>{formatDay(date, today)}</Text>
          <Icon name="calendar-outline" size={15} color={colors.muted} />
        </View>
      </Touch>
    </Stepper>
  );
};

export default DayHeader;
