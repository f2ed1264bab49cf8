import { StyleSheet, View } from 'react-native';
import { UNKNOWN } from '../../model/basics/format.js';
import { LENSES, shortDuration, sleepShade } from '../../model/diary/lenses.js';
import GradeMixBar from '../common/GradeMixBar.jsx';
import CategoryMark from './CategoryMark.jsx';
import ShadeTile from './ShadeTile.jsx';

const ratingMark = (track, { min, max }) =>
  min == null ? <ShadeTile text={UNKNOWN} /> : <ShadeTile category={track} shade={min} upTo={max} />;

const MARKS = {
  // GridDots draws all days at once.
  logged: () => null,
  mood: (range) => ratingMark('mood', range),
  energy: (range) => ratingMark('energy', range),
  sleep: ({ minutes }) =>
    minutes == null ? (
      <ShadeTile text={UNKNOWN} />
    ) : (
      <ShadeTile category="sleep" shade={sleepShade(minutes)} text={shortDuration(minutes)} />
    ),
  grades: (mix) => (
    <View testID="grade-mix" style={styles.mix}>
      <GradeMixBar bare mix={mix} height={16} />
    </View>
  ),
};

/** What a cell draws under its number. A day with nothing to show stays blank. */
const LensMark = ({ summary, lens, alone }) => {
  if (alone) return summary.logged[alone] ? <CategoryMark category={alone} /> : null;
  const value = LENSES[lens].read(summary);
  return value && MARKS[lens](value);
};

const styles = StyleSheet.create({ mix: { width: '88%', maxWidth: 64 } });

export default LensMark;
