import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { ThemeContext, buildTheme } from '../../styles/theme.js';
import { useAppearance, useWindowColor } from '../../viewmodel/common/appearance.js';

/** Gives all below it the theme for `choice` (system, light or dark) at the present text size. */
const ThemeProvider = ({ choice, children }) => {
  const { scheme, textScale, fontFactor } = useAppearance(choice);
  const theme = useMemo(() => buildTheme(scheme, textScale, fontFactor), [scheme, textScale, fontFactor]);
  useWindowColor(theme.colors.page);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
