import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Problem from './Problem.jsx';

/** A label above an input, and its problem or hint below. */
const FieldFrame = ({ label, problem, hint, style, children }) => {
  const { type } = useTheme();
  return (
    <View style={[styles.frame, style]}>
      {label ? <Text style={type.muted}>{label}</Text> : null}
      {children}
      {problem ? <Problem text={problem} /> : hint ? <Text style={type.muted}>{hint}</Text> : null}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { gap: space.xs } });

export default FieldFrame;
