import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { radius } from '../../../styles/tokens.js';

/** A day's foods across the foot of its cell. Each grade's share is at least as wide as its letter. */
const GradeStripes = ({ mix }) => {
  const { gradeColors } = useTheme();
  return (
    <View testID="grade-mix" style={styles.stripes}>
      {Object.entries(mix).map(
        ([grade, count]) =>
          count > 0 && (
            <View key={grade} style={[styles.stripe, { flex: count, backgroundColor: gradeColors[grade].fill }]}>
              <Text allowFontScaling={false} style={[styles.letter, { color: gradeColors[grade].ink }]}>
                {grade === 'unrated' ? '–' : grade}
              </Text>
            </View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stripes: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
    overflow: 'hidden',
  },
  stripe: { minWidth: 6, alignItems: 'center', justifyContent: 'center' },
  letter: { fontSize: 9, fontWeight: '700' },
});

export default GradeStripes;
