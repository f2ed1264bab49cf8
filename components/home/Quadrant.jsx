import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { categoryIcons, space } from '../../styles/tokens.js';
import GradeMixBar from '../common/GradeMixBar.jsx';
import Icon from '../common/Icon.jsx';
import TileTouch from '../day/TileTouch.jsx';

/** A name, a figure and a detail, in the outer corner, away from the circle. An `action` takes the detail's place. */
const Quadrant = ({ face, date, right = false, bottom = false, action }) => {
  const { categoryColors, largeText, surface, type } = useTheme();
  const styles = useStyles();
  const mirrored = right && !largeText;
  const align = { textAlign: mirrored ? 'right' : 'left' };
  return (
    <View style={[surface.card, !largeText && layout.fill]}>
      <TileTouch face={face} date={date} style={[styles.tile, bottom && styles.bottom]}>
        <View style={[layout.row, mirrored && styles.mirrored]}>
          <Icon name={categoryIcons[face.category]} size={20} color={categoryColors[face.category]} />
          <Text style={type.strong}>{face.title}</Text>
        </View>
        <Text style={[type.figure, align, face.empty && styles.empty]}>
          {face.value}
          {face.unit && <Text style={[type.muted, styles.unit]}> {face.unit}</Text>}
        </Text>
        {face.mix && <GradeMixBar bare lettered mix={face.mix} height={16} />}
        {!action && (
          <Text numberOfLines={largeText ? undefined : bottom ? 1 : 3} style={[type.muted, align]}>
            {(face.detail && face.detail.replaceAll(' · ', '\n')) || (face.empty ? t`Tap to add` : ' ')}
          </Text>
        )}
      </TileTouch>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const useStyles = makeStyles(({ colors, largeText }) => ({
  tile: { flexGrow: 1, gap: space.xs, padding: space.m },
  bottom: { justifyContent: 'flex-end' },
  mirrored: { justifyContent: 'flex-end' },
  empty: { color: colors.muted, fontWeight: '400' },
  unit: { fontWeight: '400' },
  // Over the tile, so that all the rest of it, the middle too, still opens its logger.
  action: largeText
    ? { alignItems: 'flex-start', paddingHorizontal: space.m, paddingBottom: space.m }
    : { position: 'absolute', top: '51%', right: space.m },
}));

export default Quadrant;
