import { getCalendars } from 'expo-localization';

/** The region's first weekday, counted from Sunday as 0; phones count Sunday as 1. */
export const regionWeekStart = () => (getCalendars()[0].firstWeekday ?? 2) - 1;
