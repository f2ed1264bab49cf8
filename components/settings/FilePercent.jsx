import { Text } from 'react-native';
import { useFilePercent } from '../../viewmodel/settings/fileProgress.js';

/** Hidden from screen readers, which would speak every step of it. */
const FilePercent = ({ style }) => {
  const percent = useFilePercent();
  return percent == null ? null : (
    <Text aria-hidden style={style}>
      {percent}%
    </Text>
  );
};

export default FilePercent;
