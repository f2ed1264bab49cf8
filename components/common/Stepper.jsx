import { StyleSheet, View } from 'react-native';
import IconButton from './IconButton.jsx';

/** Arrows to the previous and next day, week or month (`unit`), around its name or after it. */
const Stepper = ({ unit, onStep, atEnd, arrowsAtEnd = false, children }) => (
  <View style={styles.row}>
    {arrowsAtEnd && <View style={styles.name}>{children}</View>}
    <IconButton repeats icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
    {!arrowsAtEnd && <View style={styles.name}>{children}</View>}
    <IconButton repeats icon="chevron-forward" label={`Next ${unit}`} disabled={atEnd} onPress={() => onStep(1)} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, alignItems: 'center' },
});

export default Stepper;
