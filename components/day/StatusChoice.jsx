import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { statusIcons } from '../../styles/tokens.js';
import { markDay } from '../../viewmodel/day/day.js';
import { dayStatusNames } from '../../viewmodel/language/vocabulary.js';
import Chip from '../common/Chip.jsx';

const StatusChoice = ({ date, status, onChosen }) => {
  const handleChoose = async (chosen) => {
    if (await markDay(date, chosen)) onChosen?.();
  };
  return (
    <View style={layout.wrap}>
      {Object.entries(dayStatusNames()).map(([option, title]) => (
        <Chip
          key={option}
          title={title}
          icon={statusIcons[option]}
          selected={option === status}
          onPress={() => handleChoose(option)}
        />
      ))}
    </View>
  );
};

export default StatusChoice;
