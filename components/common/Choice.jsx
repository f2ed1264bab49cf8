import { StyleSheet, Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Chip from './Chip.jsx';

/**
 * One of `options`, an object of value to title. With `clearable`, a second tap gives null.
 * With `oneRow`, the chips share the width, so that four fit on the narrowest phone.
 */
const Choice = ({ label, showLabel = true, options, value, onChange, clearable = false, oneRow = false }) => {
  const { type } = useTheme();
  return (
    <View role="group" aria-label={label} style={{ gap: space.xs }}>
      {showLabel && <Text style={type.muted}>{label}</Text>}
      <View style={[layout.wrap, oneRow && styles.row]}>
        {Object.entries(options).map(([option, title]) => (
          <Chip
            key={option}
            title={title}
            style={oneRow && styles.shared}
            selected={option === value}
            onPress={() => onChange(clearable && option === value ? null : option)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ row: { columnGap: 6 }, shared: { flexGrow: 1, paddingHorizontal: space.xs } });

export default Choice;
