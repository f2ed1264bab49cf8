import { ActivityIndicator, Text, View } from 'react-native';
import { layout, type } from '../../styles/shared.js';
import { colors } from '../../styles/tokens.js';
import BackupPercent from './BackupPercent.jsx';

const STEPS = {
  export: 'Making the backup…',
  check: 'Checking the file…',
  restore: 'Restoring the backup…',
  erase: 'Deleting all data…',
};

const BackupProgress = ({ step }) => (
  <View accessible role="status" style={layout.row}>
    <ActivityIndicator aria-hidden color={colors.action} />
    <Text style={[type.body, layout.shrink]}>{STEPS[step]}</Text>
    <BackupPercent style={type.muted} />
  </View>
);

export default BackupProgress;
