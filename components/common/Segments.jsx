import { StyleSheet, Text, View } from 'react-native';
import { type } from '../../styles/shared.js';
import { TARGET, colors, fontSize, largeText, radius } from '../../styles/tokens.js';
import Touch from './Touch.jsx';

/** Tabs within a screen; `options` is an object of value to title. */
const Segments = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.track}>
    {Object.entries(options).map(([option, title]) => (
      <Touch
        key={option}
        role="tab"
        aria-selected={option === value}
        onPress={() => onChange(option)}
        style={[styles.segment, option === value && styles.current]}
      >
        <Text style={[styles.title, type.centred, option === value && styles.currentTitle]}>{title}</Text>
      </Touch>
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control, backgroundColor: '#EBEBEB' },
  segment: {
    flexGrow: 1,
    flexBasis: largeText ? 'auto' : 0,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: '#EBEBEB',
  },
  current: { backgroundColor: colors.card },
  title: { fontSize: fontSize(15), color: colors.text },
  currentTitle: { fontWeight: '600' },
});

export default Segments;
