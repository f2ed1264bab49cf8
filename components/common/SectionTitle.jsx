import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';

const SectionTitle = ({ children }) => {
  const { type } = useTheme();
  return (
    <Text role="heading" aria-level={2} style={type.strong}>
      {children}
    </Text>
  );
};

export default SectionTitle;
