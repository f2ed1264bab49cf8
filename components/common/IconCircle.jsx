import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { categoryIcons, tint } from '../../styles/tokens.js';
import Icon from './Icon.jsx';

/** A log category's icon in its colour, or any `icon` in the neutral one. */
const IconCircle = ({ category, icon = categoryIcons[category], size = 36 }) => {
  const { categoryColors, colors } = useTheme();
  const color = categoryColors[category] ?? colors.active;
  return (
    <View style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor: tint(color) }]}>
      <Icon name={icon} size={size * 0.55} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });

export default IconCircle;
