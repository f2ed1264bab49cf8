import { StyleSheet } from 'react-native';
import { TARGET } from '../../styles/tokens.js';
import Icon from './Icon.jsx';
import Touch from './Touch.jsx';

const IconButton = ({ icon, color, size = 24, style, ...props }) => (
  <Touch style={[styles.button, style]} {...props}>
    <Icon name={icon} size={size} color={color} />
  </Touch>
);

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
