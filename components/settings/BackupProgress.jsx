import { ActivityIndicator, Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import BackupPercent from './BackupPercent.jsx';

const STEPS = {
  export: 'Making the backup…',
  check: 'Checking the file…',
  restore: 'Restoring the backup…',
  erase: 'Deleting all data…',
};

const BackupProgress = ({ step }) => {
  const { colors, type } = useTheme();
  return (
    <View accessible role="status" style={layout.row}>
      <ActivityIndicator aria-hidden color={colors.action} />
      <Text style={[type.body, layout.shrink]}>{STEPS[step]}</Text>
      <BackupPercent style={type.muted} />
    </View>
  );
};

export default BackupProgress;
