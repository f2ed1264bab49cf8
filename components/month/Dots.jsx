import { memo } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../model/diary/vocabulary.js';
import { categoryColors, colors } from '../../styles/tokens.js';

// On a narrow phone, smaller dots keep one day's apart from the next day's.
const SIZE = Dimensions.get('window').width < 360 ? 6 : 7;
const PITCH = SIZE + 2;
const TOP_ROW = 4;

// Four places above and three below, each always the same category's.
const PLACES = Object.keys(CATEGORIES).map((category, index) => {
  const [row, column] = index < TOP_ROW ? [0, index] : [1, index - TOP_ROW + 0.5];
  const place = {
    position: 'absolute',
    top: row * PITCH,
    left: column * PITCH,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
  };
  const looks = StyleSheet.create({
    filled: { ...place, backgroundColor: categoryColors[category] },
    open: { ...place, backgroundColor: colors.line },
  });
  return { category, ...looks };
});

/** Takes a flag for each logged category, so that days which look alike are not drawn again. */
const Dots = (logged) => (
  <View style={styles.dots}>
    {PLACES.map(({ category, filled, open }) =>
      logged[category] ? (
        <View key={category} testID={`${category}-dot`} style={filled} />
      ) : (
        <View key={category} style={open} />
      ),
    )}
  </View>
);

const styles = StyleSheet.create({ dots: { width: (TOP_ROW - 1) * PITCH + SIZE, height: PITCH + SIZE } });

export default memo(Dots);
