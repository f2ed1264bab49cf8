import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { logAgain } from '../../viewmodel/recipes/logAgain.js';
import IconButton from '../common/IconButton.jsx';

/** Logs the entry again, to today unless a `date` is given. `name` says which entry to a screen reader. */
const LogAgainButton = ({ kind, entry, name, date, onLog }) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const handlePress = () => {
    onLog?.();
    return logAgain(navigation, { kind, entry }, date);
  };
  return (
    <IconButton
      icon="repeat"
      color={colors.action}
      label={t`Log again, ${name}`}
      style={{ marginRight: -space.m }}
      onPress={handlePress}
    />
  );
};

export default LogAgainButton;
