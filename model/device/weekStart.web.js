/** Browsers count Monday as 1 and Sunday as 7, which expo-localization passes on unconverted. */
export const regionWeekStart = () => (new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 1) % 7;
