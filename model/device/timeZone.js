import { getCalendars } from 'expo-localization';

export const phoneZone = () => getCalendars()[0].timeZone;
