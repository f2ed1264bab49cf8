import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryColors, categoryIcons, colors } from '../../styles/tokens.js';
import Icon from '../common/Icon.jsx';

/** The dot of a category that is shown alone, large enough for its icon. */
const CategoryMark = ({ category }) => (
  <View testID={`${category}-alone`} style={[styles.mark, { backgroundColor: categoryColors[category] }]}>
    <Icon name={categoryIcons[category]} size={14} color={colors.onDark} />
  </View>
);

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});

export default memo(CategoryMark);
