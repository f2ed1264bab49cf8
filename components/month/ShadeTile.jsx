import { memo } from 'react';
import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { tint } from '../../styles/tokens.js';
import { SMALL_SCALE, useSmallType } from './calendar/smallType.js';

// One hue, so that a low value is no warning.
const shadeLook = ({ categoryColors, colors, shades }, category, shade) => {
  const [opacity, ink] = shades[shade - 1];
  return { backgroundColor: tint(categoryColors[category], opacity), color: colors[ink] };
};

/**
 * A `shade` from 1 to 5 of a category's colour, which reads as its number unless there is a `text`.
 * With a different `upTo` the tile has two halves. Without a category it is grey.
 */
const ShadeTile = ({ category, shade, upTo = shade, text }) => {
  const theme = useTheme();
  const smallType = useSmallType();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {[...new Set([shade, upTo])].map((half, index) => (
        <Text
          key={index}
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={text ? 1 : SMALL_SCALE}
          style={[
            smallType.figure,
            styles.half,
            text && styles.long,
            category ? shadeLook(theme, category, half) : styles.plain,
          ]}
        >
          {text ?? half}
        </Text>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: { flexDirection: 'row', gap: 1, width: '94%', maxWidth: 44, borderRadius: 6, overflow: 'hidden' },
  half: { flex: 1, paddingVertical: 3 },
  long: { fontSize: 11, letterSpacing: -0.2 },
  plain: { backgroundColor: colors.well },
}));

export default memo(ShadeTile);
