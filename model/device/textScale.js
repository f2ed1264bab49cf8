import { PixelRatio } from 'react-native';

/** How much larger than usual the person has set their text. */
export const textScale = PixelRatio.getFontScale();

/** Phones scale every font size themselves. */
export const fontFactor = 1;
