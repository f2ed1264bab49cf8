import { Text } from 'react-native';
import { type } from '../../styles/shared.js';

const SectionTitle = ({ children }) => (
  <Text role="heading" aria-level={2} style={type.strong}>
    {children}
  </Text>
);

export default SectionTitle;
