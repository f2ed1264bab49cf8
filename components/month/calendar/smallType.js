import { makeStyles } from '../../../styles/theme.js';

/** How far text may grow in a seventh of the screen. A date's summary has the same figures at any size. */
export const SMALL_SCALE = 1.15;

export const useSmallType = makeStyles(({ colors, fontSize }) => ({
  label: { fontSize: fontSize(12, SMALL_SCALE), color: colors.muted, textAlign: 'center' },
  figure: { fontSize: fontSize(12, SMALL_SCALE), fontWeight: '600', color: colors.text, textAlign: 'center' },
}));
