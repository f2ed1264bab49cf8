import { StyleSheet, Text, View } from 'react-native';
import { type } from '../../styles/shared.js';
import { TARGET, colors, fontSize, radius, space } from '../../styles/tokens.js';
import Problem from './Problem.jsx';

/** A label above an input, and its problem or hint below. */
const FieldFrame = ({ label, problem, hint, style, children }) => (
  <View style={[styles.frame, style]}>
    {label ? <Text style={type.muted}>{label}</Text> : null}
    {children}
    {problem ? <Problem text={problem} /> : hint ? <Text style={type.muted}>{hint}</Text> : null}
  </View>
);

export const INPUT_BOX = {
  minHeight: TARGET,
  minWidth: 0,
  padding: 10,
  borderWidth: 1,
  borderColor: colors.fieldLine,
  borderRadius: radius.control,
  backgroundColor: colors.card,
  color: colors.text,
  fontSize: fontSize(16),
};

const styles = StyleSheet.create({ frame: { gap: space.xs } });

export default FieldFrame;
