import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { categoryColors, colors } from '../../styles/tokens.js';
import { SMALL_SCALE, smallType } from './smallType.js';

// One hue, so that a low value is no warning. Dark text keeps 4.5:1 on the first four, and white on the last.
const OPACITIES = ['1A', '40', '6B', '99', 'FF'];

const shadeLook = (category, shade) =>
  category
    ? {
        backgroundColor: `${categoryColors[category]}${OPACITIES[shade - 1]}`,
        color: shade === OPACITIES.length ? colors.onDark : colors.text,
      }
    : styles.plain;

/**
 * A `shade` from 1 to 5 of a category's colour, which reads as its number unless there is a `text`.
 * With a different `upTo` the tile has two halves. Without a category it is grey.
 */
const ShadeTile = ({ category, shade, upTo = shade, text }) => (
  <View style={styles.tile}>
    {[...new Set([shade, upTo])].map((half, index) => (
      <Text
        key={index}
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={text ? 1 : SMALL_SCALE}
        style={[smallType.figure, styles.half, text && styles.long, shadeLook(category, half)]}
      >
        {text ?? half}
      </Text>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', gap: 1, width: '94%', maxWidth: 44, borderRadius: 6, overflow: 'hidden' },
  half: { flex: 1, paddingVertical: 3 },
  long: { fontSize: 11, letterSpacing: -0.2 },
  plain: { backgroundColor: colors.well },
});

export default memo(ShadeTile);
