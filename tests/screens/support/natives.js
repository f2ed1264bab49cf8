// Stand-ins for the native halves of libraries. Their JavaScript, and all of ours, is the real thing.
import 'react-native-gesture-handler/jestSetup';

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({ ...require('./nativeSqlite.js') }));
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('../../../model/basics/onceAsync.js', () => ({
  onceAsync: require('./phone.js').oncePerProcess(jest.requireActual('../../../model/basics/onceAsync.js').onceAsync),
}));
jest.mock('../../../model/device/timeZone', () => ({ phoneZone: () => require('./phone.js').phone.zone }));
jest.mock('expo-localization', () => {
  const real = jest.requireActual('expo-localization');
  const { phone } = require('./phone.js');
  return {
    ...real,
    getLocales: () => phone.locales ?? real.getLocales(),
    getCalendars: () => [{ ...real.getCalendars()[0], uses24hourClock: !phone.twelveHours }],
  };
});
// The usual phone writes its dates as the browser tests' one does, the day first.
jest.mock('../../../model/device/notation.js', () => ({
  phoneNotation: () => ({
    ...jest.requireActual('../../../model/device/notation.js').phoneNotation(),
    ...(!require('./phone.js').phone.locales && { region: 'GB' }),
  }),
}));
