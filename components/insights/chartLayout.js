import { useWindowDimensions } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { TARGET, space } from '../../styles/tokens.js';

export const AXIS_WIDTH = 12;

const AXIS_AND_WEEK = AXIS_WIDTH + 7 * TARGET;
const PAGE_AND_CARD_PADDING = 4 * space.l;

/**
 * The style of a chart in columns, which reaches into its card's padding if a thumb needs that room.
 * Null when even that is too little, or the text is large: the chart then gives each column a row instead.
 */
export const useColumns = () => {
  const { largeText } = useTheme();
  const spare = (useWindowDimensions().width - PAGE_AND_CARD_PADDING - AXIS_AND_WEEK) / 2;
  return largeText || spare < -space.m ? null : { flexDirection: 'row', marginHorizontal: Math.min(0, spare) };
};

export const COLUMN_TEXT_SCALE = 1.1;

export const useChart = makeStyles(({ colors, fontSize }) => ({
  column: { flex: 1, alignItems: 'center', gap: 2 },
  label: { fontSize: fontSize(12, COLUMN_TEXT_SCALE), color: colors.muted, textAlign: 'center' },
  value: { fontWeight: '600', color: colors.text },
}));
