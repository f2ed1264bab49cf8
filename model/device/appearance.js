import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** The theme to start in, before the diary is open. A phone's splash follows the phone, and so does this. */
export const themeAtStart = () => 'system';

/** Makes the phone's own parts, such as pickers and the keyboard, follow the Theme setting. */
export const applyTheme = (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);

/** What shows behind the screens while they slide. */
export const paintWindow = (color) => setBackgroundColorAsync(color);
