import { Text, View } from 'react-native';
import { layout, type } from '../../styles/shared.js';
import { space } from '../../styles/tokens.js';
import Chip from './Chip.jsx';

/** One of `options`, an object of value to title. With `clearable`, a second tap gives null. */
const Choice = ({ label, showLabel = true, options, value, onChange, clearable = false }) => (
  <View role="group" aria-label={label} style={{ gap: space.xs }}>
    {showLabel && <Text style={type.muted}>{label}</Text>}
    <View style={layout.wrap}>
      {Object.entries(options).map(([option, title]) => (
        <Chip
          key={option}
          title={title}
          selected={option === value}
          onPress={() => onChange(clearable && option === value ? null : option)}
        />
      ))}
    </View>
  </View>
);

export default Choice;
