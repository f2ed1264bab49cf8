import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import FieldFrame from './FieldFrame.jsx';
import IconButton from './IconButton.jsx';
import MomentInput from './MomentInput';

/** An optional 'HH:mm'. Several in a wrapping row share its width. */
const TimeField = ({ label, clearLabel, value, usual, onChange, problem }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <FieldFrame label={label} problem={problem} style={styles.field}>
      <View style={styles.row}>
        <View style={layout.fill}>
          <MomentInput mode="time" label={label} value={value} usual={usual} onChange={onChange} />
        </View>
        {value && (
          <IconButton icon="close" size={20} color={colors.muted} label={clearLabel} onPress={() => onChange(null)} />
        )}
      </View>
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ largeText }) => ({
  field: { flexGrow: 1, flexBasis: largeText ? '100%' : 165 },
  row: { flexDirection: 'row', alignItems: 'center' },
}));

export default TimeField;
