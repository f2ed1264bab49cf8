import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes.js';
import { TARGET, radius } from './tokens.js';

const LARGE_TEXT_FROM = 1.3;
const HUGE_TEXT_FROM = 2.2;

const typeStyles = ({ colors }, fontSize) =>
  StyleSheet.create({
    display: { fontSize: fontSize(26, 1.5), fontWeight: '700', color: colors.text },
    figure: { fontSize: fontSize(22), fontWeight: '700', color: colors.text },
    title: { fontSize: fontSize(18), fontWeight: '600', color: colors.text },
    strong: { fontSize: fontSize(16), fontWeight: '600', color: colors.text },
    body: { fontSize: fontSize(16), color: colors.text },
    muted: { fontSize: fontSize(14), color: colors.muted },
    link: { fontSize: fontSize(15), color: colors.action },
    problem: { fontSize: fontSize(14), color: colors.danger },
    centred: { textAlign: 'center' },
    input: { fontSize: fontSize(16), color: colors.text },
  });

const surfaceStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card },
    divided: { borderTopWidth: 1, borderTopColor: colors.line },
    input: {
      minHeight: TARGET,
      minWidth: 0,
      padding: 10,
      borderWidth: 1,
      borderColor: colors.fieldLine,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
  });

/** All that a style may depend on: the palette of `scheme`, and the size of the person's text. */
export const buildTheme = (scheme, textScale, fontFactor) => {
  const palette = PALETTES[scheme];
  /** Every font size goes through this. `maxScale` is for text in a box that cannot grow, with `maxFontSizeMultiplier`. */
  const fontSize = (points, maxScale = Infinity) => points * Math.min(fontFactor, maxScale);
  return {
    ...palette,
    textScale,
    /** Side-by-side layouts stack. */
    largeText: textScale > LARGE_TEXT_FROM,
    /** One word may need the whole width, so nothing stands beside text. */
    hugeText: textScale > HUGE_TEXT_FROM,
    fontSize,
    type: typeStyles(palette, fontSize),
    surface: surfaceStyles(palette),
  };
};

export const ThemeContext = createContext(null);

export const useTheme = () => use(ThemeContext);

const unprepared = [];

/** Makes the sheets of all code loaded since the last call. In a browser, a new sheet restyles the whole page. */
export const prepareStyles = (theme) => unprepared.splice(0).forEach((sheetFor) => sheetFor(theme));

/** A hook for the style sheet that `stylesOf(theme)` describes, which is made once for each theme. */
export const makeStyles = (stylesOf) => {
  const sheets = new WeakMap();
  const sheetFor = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(stylesOf(theme)));
    return sheets.get(theme);
  };
  unprepared.push(sheetFor);
  return function useStyles() {
    return sheetFor(useTheme());
  };
};
