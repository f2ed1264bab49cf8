import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { makeStyles } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import AddGlassChip from './AddGlassChip.jsx';
import MoodCircle from './MoodCircle.jsx';
import Quadrant from './Quadrant.jsx';

/** Four tiles around the mood circle. Large text needs the width, so there they stand in a column. */
const Quadrants = ({ faces, date }) => {
  const styles = useStyles();
  return (
    <View style={layout.stack}>
      <View style={styles.pair}>
        <Quadrant face={faces.meals} date={date} />
        <Quadrant face={faces.water} date={date} right action={<AddGlassChip date={date} />} />
      </View>
      <View style={styles.pair}>
        <Quadrant face={faces.activity} date={date} bottom />
        <Quadrant face={faces.sleep} date={date} bottom right />
      </View>
      <MoodCircle faces={faces} date={date} />
    </View>
  );
};

const useStyles = makeStyles(({ largeText, textScale }) => ({
  pair: largeText ? { gap: space.m } : { flexDirection: 'row', gap: space.m, height: 176 * Math.max(1, textScale) },
}));

export default Quadrants;
