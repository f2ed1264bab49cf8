import { getCalendars, getLocales } from 'expo-localization';

// Browsers do not tell of a clock setting.
const regionHasTwelveHours = () => new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

/** How the phone writes numbers and times, and the region that orders its dates. */
export const phoneNotation = () => {
  const { regionCode, decimalSeparator, digitGroupingSeparator } = getLocales()[0];
  const { uses24hourClock } = getCalendars()[0];
  // The app's digits are always 0 to 9, which the marks of other scripts do not go with.
  const decimalMark = decimalSeparator === ',' ? ',' : '.';
  const usualGroupMark = decimalMark === ',' ? '.' : ',';
  const fits = /^[.,\s'’]$/.test(digitGroupingSeparator) && digitGroupingSeparator !== decimalMark;
  return {
    region: regionCode,
    decimalMark,
    groupMark: fits ? digitGroupingSeparator : usualGroupMark,
    twelveHours: uses24hourClock == null ? regionHasTwelveHours() : !uses24hourClock,
  };
};
