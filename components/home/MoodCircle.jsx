import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { categoryIcons, space } from '../../styles/tokens.js';
import Icon from '../common/Icon.jsx';
import TileTouch from '../day/TileTouch.jsx';
import RatingIcon from '../mood/RatingIcon.jsx';

const DIAMETER = 148;

const MoodCircle = ({ faces, date }) => {
  const { categoryColors, largeText, surface, type } = useTheme();
  const styles = useStyles();
  return (
    <View style={largeText ? [surface.card, styles.card] : styles.circle}>
      {[faces.mood, faces.energy].map((face, index) => (
        <TileTouch key={face.category} face={face} date={date} style={styles.half}>
          <View style={[styles.words, index > 0 && styles.second]}>
            {face.empty ? (
              <Icon name={categoryIcons[face.category]} size={24} color={categoryColors[face.category]} />
            ) : (
              <RatingIcon track={face.category} rating={face.rating} size={24} />
            )}
            <Text style={[type.strong, type.centred, styles.value]}>{face.value}</Text>
            <Text style={[type.muted, styles.title]}>{face.title}</Text>
          </View>
        </TileTouch>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, fontSize, hugeText }) => ({
  circle: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: DIAMETER,
    height: DIAMETER,
    marginTop: -DIAMETER / 2,
    marginLeft: -DIAMETER / 2,
    flexDirection: 'row',
    borderRadius: DIAMETER / 2,
    borderWidth: 9,
    borderColor: colors.page,
    backgroundColor: colors.card,
  },
  card: { flexDirection: hugeText ? 'column' : 'row', rowGap: space.m, paddingVertical: space.m },
  half: { flex: hugeText ? undefined : 1, justifyContent: 'center' },
  words: { alignItems: 'center', gap: 1 },
  second: { borderLeftWidth: hugeText ? 0 : 1, borderLeftColor: colors.line },
  value: { fontSize: fontSize(14) },
  title: { fontSize: fontSize(13) },
}));

export default MoodCircle;
