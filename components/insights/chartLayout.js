import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, fontSize, largeText, space } from '../../styles/tokens.js';

const NARROWEST_FOR_COLUMNS = 360;

/** Seven columns need room for their figures and for a thumb. Without it, a chart gives each day a row instead. */
export const useColumnsFit = () => useWindowDimensions().width >= NARROWEST_FOR_COLUMNS && !largeText;

export const COLUMN_TEXT_SCALE = 1.1;

export const chart = StyleSheet.create({
  // Reaches into the card's padding, which is what makes each column a full touch target.
  columns: { flexDirection: 'row', marginHorizontal: -space.m },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  label: { fontSize: fontSize(12, COLUMN_TEXT_SCALE), color: colors.muted, textAlign: 'center' },
  value: { fontWeight: '600', color: colors.text },
});
