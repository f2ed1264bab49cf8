import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import IconButton from './IconButton.jsx';

const previousLabel = (unit) =>
  ({
    day: t`Previous day`,
    week: t`Previous week`,
    month: t`Previous month`,
    year: t`Previous year`,
    years: t`Previous years`,
  })[unit];

const nextLabel = (unit) =>
  ({ day: t`Next day`, week: t`Next week`, month: t`Next month`, year: t`Next year`, years: t`Next years` })[unit];

/** Arrows to the previous and next period (`unit`), around its name or after it. */
const Stepper = ({ unit, onStep, atEnd, arrowsAtEnd = false, children }) => (
  <View style={styles.row}>
    {arrowsAtEnd && <View style={styles.name}>{children}</View>}
    <IconButton repeats icon="chevron-back" label={previousLabel(unit)} onPress={() => onStep(-1)} />
    {!arrowsAtEnd && <View style={styles.name}>{children}</View>}
    <IconButton repeats icon="chevron-forward" label={nextLabel(unit)} disabled={atEnd} onPress={() => onStep(1)} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, alignItems: 'center' },
});

export default Stepper;
