import { useWindowDimensions } from 'react-native';

/** `textScale` is how much larger than usual the person has set their text. Phones scale each font size themselves. */
export const useTextSize = () => ({ textScale: useWindowDimensions().fontScale, fontFactor: 1 });
