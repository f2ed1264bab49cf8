import { t } from '@lingui/core/macro';
import { ActivityIndicator, Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import FilePercent from './FilePercent.jsx';

const stepTexts = () => ({
  export: t`Making the backup…`,
  spreadsheet: t`Making the spreadsheet…`,
  check: t`Checking the file…`,
  restore: t`Restoring the backup…`,
  erase: t`Deleting all data…`,
});

const FileProgress = ({ step }) => {
  const { colors, type } = useTheme();
  return (
    <View accessible role="status" style={layout.row}>
      <ActivityIndicator aria-hidden color={colors.action} />
      <Text style={[type.body, layout.shrink]}>{stepTexts()[step]}</Text>
      <FilePercent style={type.muted} />
    </View>
  );
};

export default FileProgress;
