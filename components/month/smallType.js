import { StyleSheet } from 'react-native';
import { colors, fontSize } from '../../styles/tokens.js';

/** How far text may grow in a seventh of the screen. A date's summary has the same figures at any size. */
export const SMALL_SCALE = 1.15;

export const smallType = StyleSheet.create({
  label: { fontSize: fontSize(12, SMALL_SCALE), color: colors.muted, textAlign: 'center' },
  figure: { fontSize: fontSize(12, SMALL_SCALE), fontWeight: '600', color: colors.text, textAlign: 'center' },
});
