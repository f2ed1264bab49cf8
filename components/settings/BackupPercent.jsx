import { Text } from 'react-native';
import { useBackupPercent } from '../../viewmodel/settings/backup.js';

/** Hidden from screen readers, which would speak every step of it. */
const BackupPercent = ({ style }) => {
  const percent = useBackupPercent();
  return percent == null ? null : (
    <Text aria-hidden style={style}>
      {percent}%
    </Text>
  );
};

export default BackupPercent;
