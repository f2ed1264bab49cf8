import { Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import IconCircle from '../common/IconCircle.jsx';
import TileTouch from '../day/TileTouch.jsx';

/** The name sits in the outer corner, and the words keep away from the circle in the middle. */
const Quadrant = ({ face, date, right = false, bottom = false }) => {
  const { largeText, surface, type } = useTheme();
  const styles = useStyles();
  const mirrored = right && !largeText;
  const align = { textAlign: mirrored ? 'right' : 'left' };
  return (
    <TileTouch face={face} date={date} style={[surface.card, styles.tile, bottom && !largeText && styles.bottom]}>
      <View style={[layout.row, mirrored && styles.mirrored]}>
        <IconCircle category={face.category} />
        <Text style={type.strong}>{face.title}</Text>
      </View>
      <View>
        <Text style={[type.figure, align, face.empty && styles.empty]}>
          {face.value}
          {face.unit && <Text style={[type.muted, styles.unit]}> {face.unit}</Text>}
        </Text>
        <Text numberOfLines={bottom && !largeText ? 1 : 2} style={[type.muted, align]}>
          {face.detail || face.tip || (face.empty ? 'Tap to add' : ' ')}
        </Text>
      </View>
    </TileTouch>
  );
};

const useStyles = makeStyles(({ colors, largeText }) => ({
  tile: { flex: largeText ? undefined : 1, gap: space.s, padding: space.m },
  bottom: { flexDirection: 'column-reverse' },
  mirrored: { flexDirection: 'row-reverse' },
  empty: { color: colors.muted, fontWeight: '400' },
  unit: { fontWeight: '400' },
}));

export default Quadrant;
