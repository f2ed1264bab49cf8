import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { categoryIcons } from '../../styles/tokens.js';
import Icon from '../common/Icon.jsx';

/** The dot of a category that is shown alone, large enough for its icon. */
const CategoryMark = ({ category }) => {
  const { categoryColors, colors } = useTheme();
  return (
    <View testID={`${category}-alone`} style={[styles.mark, { backgroundColor: categoryColors[category] }]}>
      <Icon name={categoryIcons[category]} size={14} color={colors.onFill} />
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});

export default memo(CategoryMark);
