import { View } from 'react-native';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';

const DEEPEST_INDENT = 3;

/** A row's ground in a list card: tinted from edge to edge while in doubt, and with a rail for a dish's part. */
const RowBand = ({ inDoubt, depth, divided, children }) => {
  const { surface } = useTheme();
  const styles = useStyles();
  return (
    <View style={[divided && surface.divided, inDoubt && styles.doubt]}>
      <View style={depth > 0 && [styles.part, { marginLeft: Math.min(depth, DEEPEST_INDENT) * space.m }]}>
        {children}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, largeText }) => ({
  doubt: { marginHorizontal: -space.l, paddingHorizontal: space.l, backgroundColor: colors.doubt },
  part: { paddingLeft: largeText ? space.s : 22, borderLeftWidth: 2, borderLeftColor: colors.line },
}));

export default RowBand;
