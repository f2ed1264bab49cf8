import { t } from '@lingui/core/macro';
import { ActivityIndicator, Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import BackupPercent from './BackupPercent.jsx';

const stepTexts = () => ({
  export: t`Making the backup…`,
  check: t`Checking the file…`,
  restore: t`Restoring the backup…`,
  erase: t`Deleting all data…`,
});

const BackupProgress = ({ step }) => {
  const { colors, type } = useTheme();
  return (
    <View accessible role="status" style={layout.row}>
      <ActivityIndicator aria-hidden color={colors.action} />
      <Text style={[type.body, layout.shrink]}>{stepTexts()[step]}</Text>
      <BackupPercent style={type.muted} />
    </View>
  );
};

export default BackupProgress;
