import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useLastMinutes } from '../../viewmodel/loggers/loggers.js';
import Chip from '../common/Chip.jsx';

const lastTitle = (duration) => t`Last: ${duration}`;

/** The logger's last duration and then the `usual` ones, all in minutes, each named by `titleOf`. */
const DurationChips = ({ logger, usual, titleOf, value, onPick }) => {
  const last = useLastMinutes(logger);
  const offered = [...new Set([last, ...usual])].filter(Boolean);
  return (
    <View role="group" aria-label={t`Usual durations`} style={layout.wrap}>
      {offered.map((minutes) => (
        <Chip
          key={minutes}
          title={minutes === last ? lastTitle(titleOf(minutes)) : titleOf(minutes)}
          selected={minutes === value}
          onPress={() => onPick(minutes)}
        />
      ))}
    </View>
  );
};

export default DurationChips;
