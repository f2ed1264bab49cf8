import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { articles } from '../../assets/articles/index.js';
import { launchApp, openTab, settle, tap } from './support/app.jsx';

let mockSetOnline;
jest.mock('../../model/device/connection', () => ({
  watchConnection: (listener) => {
    mockSetOnline = listener;
  },
}));

const setOnline = (online) => act(async () => mockSetOnline(online));

const openSalt = async () => {
  await launchApp();
  await setOnline(true);
  await openTab('Library');
  await tap(/^Salt and sodium/);
};

test('every explainer opens offline', async () => {
  await launchApp();
  await setOnline(false);
  await openTab('Library');
  for (const { title, summary, sections } of articles()) {
    await tap(`${title}. ${summary}`);
    expect(screen.getByText(Object.values(sections).flat().at(-1))).toBeOnTheScreen();
    await tap('Back');
  }
});

test('a link opens in the app, where only https pages may follow', async () => {
  await openSalt();
  await tap(/^NHS/, 'link');
  const page = screen.getByTestId('web-page');
  expect(page.props.source.uri).toMatch(/^https:\/\/www\.nhs\.uk\//);
  expect(page.props.onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(true);
  const hiddenFrame = { url: 'data:text/html,advert', isTopFrame: Platform.OS === 'android' };
  act(() => expect(page.props.onShouldStartLoadWithRequest(hiddenFrame)).toBe(false));
  expect(screen.queryByText('Only secure (https) pages open here.')).toBeNull();
  for (const url of ['http://example.org/', 'tel:0', 'intent://example']) {
    act(() => expect(page.props.onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(false));
  }
  expect(screen.getByText('Only secure (https) pages open here.')).toBeOnTheScreen();
  fireEvent(page, 'navigationStateChange', { url: 'https://example.org/', canGoBack: true });
  expect(screen.getByText('example.org')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous page' })).toBeOnTheScreen();
});

test('offline, a link tries and then says so, and a page that failed loads again on reconnecting', async () => {
  const offline = 'You are offline. This link needs an internet connection.';
  await openSalt();
  await setOnline(false);
  await tap(/^NHS/, 'link');
  fireEvent(screen.getByTestId('web-page'), 'error');
  expect(screen.getByText(offline)).toBeOnTheScreen();
  expect(screen.queryByTestId('web-page')).toBeNull();

  await setOnline(true);
  fireEvent(screen.getByTestId('web-page'), 'error');
  expect(screen.getByText('This page could not be loaded.')).toBeOnTheScreen();
  await tap('Try again');
  await setOnline(false);
  fireEvent(screen.getByTestId('web-page'), 'error');
  await setOnline(true);
  await settle();
  expect(screen.getByTestId('web-page')).toBeOnTheScreen();
});
