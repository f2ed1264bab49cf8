import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { categoryIcons, space } from '../../styles/tokens.js';
import Icon from '../common/Icon.jsx';
import TileTouch from './TileTouch.jsx';

/** Home's tiles in little room, so that the timeline starts on the first screen. */
const DayTiles = ({ faces, date }) => {
  const { categoryColors, surface, type } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {Object.values(faces).map((face) => (
        <TileTouch key={face.category} face={face} date={date} style={[surface.card, styles.tile]}>
          <View style={styles.name}>
            <Icon name={categoryIcons[face.category]} size={14} color={categoryColors[face.category]} />
            <Text style={[type.muted, styles.title]}>{face.title}</Text>
          </View>
          <Text style={[type.strong, styles.value]}>{[face.value, face.unit].join(' ').trim()}</Text>
        </TileTouch>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ fontSize, hugeText, largeText }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexGrow: 1,
    flexBasis: hugeText ? '100%' : largeText ? 130 : 78,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 2,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { fontSize: fontSize(13) },
  value: { fontSize: fontSize(14), textAlign: 'center' },
}));

export default DayTiles;
