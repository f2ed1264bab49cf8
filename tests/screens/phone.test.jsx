import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppState, Modal, Platform, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Field from '../../components/common/Field.jsx';
import Sheet from '../../components/common/Sheet.jsx';
import ThemeProvider from '../../components/common/ThemeProvider.jsx';
import { diaryStore } from '../../viewmodel/common/diary.js';
import { hold, launchApp, renderApp, restartApp, setClock, settle, storedRows, tap } from './support/app.jsx';
import { NativeDatabase } from './support/nativeSqlite.js';
import { phone } from './support/phone.js';

const HOME_ZONE = phone.zone;
afterEach(() => (phone.zone = HOME_ZONE));

const returnToApp = async () => {
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await settle();
};

test('two mounts in one process open the database once, and share one queue', async () => {
  await launchApp();
  const opened = jest.spyOn(NativeDatabase.prototype, 'initAsync');
  await restartApp();
  const store = diaryStore();
  await cleanupAsync();
  renderApp();
  await hold(/^Water, /);
  expect(await storedRows('WaterEntry')).toHaveLength(1);
  expect(opened).toHaveBeenCalledTimes(1);
  expect(diaryStore()).toBe(store);
});

test('after a journey, Today and new entries follow the phone while Date keeps its zone', async () => {
  phone.zone = 'America/Los_Angeles';
  setClock(new Date('2027-01-06T23:30:00Z'));
  await launchApp();
  await hold(/^Water, /);
  phone.zone = 'Asia/Tokyo';
  await returnToApp();
  expect(screen.getByRole('button', { name: /^Today, .*7 January/ })).toBeOnTheScreen();
  await hold(/^Water, /);
  expect((await storedRows('WaterEntry')).map(({ date, time }) => [date, time])).toEqual([
    ['2027-01-06', expect.stringMatching(/^2027-01-06T15:3.:..-08:00$/)],
    ['2027-01-07', expect.stringMatching(/^2027-01-07T08:3.:..\+09:00$/)],
  ]);
  await tap(/^Meals, /);
  expect(screen.getByText(/Breakfast/)).toBeOnTheScreen();
});

test('the phone is asked for its connection on each return', async () => {
  await launchApp();
  NetInfo.refresh.mockClear();
  await returnToApp();
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

const renderPart = (part) =>
  renderAsync(
    <SafeAreaProvider>
      <ThemeProvider choice="light">{part}</ThemeProvider>
    </SafeAreaProvider>,
  );

test('a focused number is selected, so that typing replaces it', async () => {
  const setSelection = jest.fn();
  TextInput.prototype.setSelection = setSelection;
  await renderPart(<Field label="Amount" value="2.5" selectTextOnFocus />);
  fireEvent(screen.getByLabelText('Amount'), 'focus');
  expect(setSelection.mock.calls).toEqual([[0, 3]]);
  expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', false);
});

test('on Android a field in a sheet takes the focus once the sheet is shown', async () => {
  const late = Platform.OS === 'android';
  await renderPart(
    <Sheet title="Split">
      <Field label="Parts" value="" autoFocus />
    </Sheet>,
  );
  TextInput.prototype.focus.mockClear();
  expect(screen.getByLabelText('Parts')).toHaveProp('autoFocus', !late);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await act(() => new Promise((resolve) => setTimeout(resolve, 150)));
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(Number(late));
});
