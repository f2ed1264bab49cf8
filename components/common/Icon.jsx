import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';

export const loadIconFont = () => Ionicons.loadFont();

/**
 * Decoration only: the control around it carries the spoken label. The font is loaded before the first screen,
 * which spares each icon the library's two components and its check for the font.
 */
const Icon = ({ name, size = 22, color }) => {
  const { colors } = useTheme();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color: color ?? colors.text }]}>
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
};

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });

export default Icon;
