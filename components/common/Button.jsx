import { StyleSheet, Text } from 'react-native';
import { type } from '../../styles/shared.js';
import { TARGET, colors, radius, space } from '../../styles/tokens.js';
import Touch from './Touch.jsx';

/** `kind` is primary, secondary or danger, all full width, or link, which is as wide as its words. */
const Button = ({ title, kind = 'primary', style, ...props }) => (
  <Touch style={[styles.button, styles[kind], style]} {...props}>
    <Text style={[kind === 'link' ? type.link : type.strong, type.centred, inks[kind]]}>{title}</Text>
  </Touch>
);

const inks = StyleSheet.create({
  primary: { color: colors.onDark },
  secondary: { color: colors.action },
  danger: { color: colors.danger },
});

const styles = StyleSheet.create({
  button: { minHeight: 48, justifyContent: 'center', borderRadius: radius.control, padding: space.s },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.actionTint },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  link: { minHeight: TARGET, minWidth: TARGET, padding: 0 },
});

export default Button;
