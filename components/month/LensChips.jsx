import { View } from 'react-native';
import { LENSES } from '../../model/diary/lenses.js';
import { layout } from '../../styles/shared.js';
import { makeStyles } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Chip from '../common/Chip.jsx';

const LensChips = ({ lens, onChange }) => {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Lens" style={[layout.wrap, styles.row]}>
      {Object.entries(LENSES).map(([option, { title }]) => (
        <Chip
          key={option}
          title={title}
          selected={option === lens}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </View>
  );
};

// The chips share out the width as padding, so that all five fit one row on a narrow phone.
const useStyles = makeStyles(({ largeText }) => ({
  row: { gap: space.xs },
  chip: { flexGrow: 1, paddingHorizontal: largeText ? space.m : 0 },
}));

export default LensChips;
