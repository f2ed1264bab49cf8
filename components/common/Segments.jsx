import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET, radius } from '../../styles/tokens.js';
import Touch from './Touch.jsx';

/** Tabs within a screen; `options` is an object of value to title. `inBar` is for those in its header. */
const Segments = ({ options, value, onChange, inBar = false }) => {
  const { type } = useTheme();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {Object.entries(options).map(([option, title]) => (
        <Touch
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.current]}
        >
          <Text
            maxFontSizeMultiplier={inBar ? BAR_TEXT_SCALE : undefined}
            style={[styles.title, type.centred, inBar && styles.barTitle, option === value && styles.currentTitle]}
          >
            {title}
          </Text>
        </Touch>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, fontSize, largeText }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control, backgroundColor: colors.track },
  segment: {
    flexGrow: 1,
    flexBasis: largeText ? 'auto' : 0,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: colors.track,
  },
  current: { backgroundColor: colors.thumb },
  title: { fontSize: fontSize(15), color: colors.text },
  barTitle: { fontSize: fontSize(15, BAR_TEXT_SCALE) },
  currentTitle: { fontWeight: '600' },
}));

export default Segments;
