import { Text, View } from 'react-native';
import { mapKeys } from '../../../model/basics/objects.js';
import { makeStyles } from '../../../styles/theme.js';
import { radius } from '../../../styles/tokens.js';

/** A day's foods across the foot of its cell. Each grade's share is at least as wide as its letter. */
const GradeStripes = ({ mix }) => {
  const styles = useStyles();
  return (
    <View testID="grade-mix" style={styles.stripes}>
      {Object.entries(mix).map(
        ([grade, count]) =>
          count > 0 && (
            <Text key={grade} allowFontScaling={false} style={[styles.stripe, styles[grade], { flex: count }]}>
              {grade === 'unrated' ? '–' : grade}
            </Text>
          ),
      )}
    </View>
  );
};

const useStyles = makeStyles(({ gradeColors }) => ({
  stripes: {
    marginTop: 'auto',
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
    overflow: 'hidden',
  },
  stripe: { minWidth: 6, lineHeight: 24, fontSize: 9, fontWeight: '700', textAlign: 'center' },
  ...mapKeys(Object.keys(gradeColors), (grade) => ({
    backgroundColor: gradeColors[grade].fill,
    color: gradeColors[grade].ink,
  })),
}));

export default GradeStripes;
