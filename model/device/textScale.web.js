export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** react-native-web sets sizes in pixels, which ignore the browser's text size. */
export const fontFactor = textScale;
