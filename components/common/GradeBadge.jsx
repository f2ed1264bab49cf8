import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { radius } from '../../styles/tokens.js';

/** The letter alone; put its words (`gradeLabel`) beside it. */
const GradeBadge = ({ grade, size = 28 }) => {
  const { gradeColors } = useTheme();
  const styles = useStyles();
  const { fill, ink } = gradeColors[grade ?? 'unrated'];
  return (
    <View style={[styles.badge, { minWidth: size, minHeight: size, backgroundColor: fill }]}>
      <Text maxFontSizeMultiplier={1.4} style={[styles.letter, { color: ink }]}>
        {grade ?? '–'}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ fontSize }) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  letter: { fontSize: fontSize(15, 1.4), fontWeight: '700' },
}));

export default GradeBadge;
