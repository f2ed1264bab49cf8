import { t } from '@lingui/core/macro';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { INTERFACE_LANGUAGES } from '../../locales/index.js';
import { putMeal } from '../../model/storage/meals.js';
import { changeSettings } from '../../model/storage/settings.js';
import { unitLabel } from '../../viewmodel/foods/unitWords.js';
import { OVER_TABS, TABS } from '../../components/screens.js';
import { navigationRef } from '../../viewmodel/common/routes.js';
import { currentLanguage } from '../../viewmodel/language/language.js';
import { screenName } from '../../viewmodel/language/screenNames.js';
import { tweakedName } from '../../viewmodel/recipes/tweakWords.js';
import { mealOf } from '../support/diary.js';
import {
  button,
  launchApp,
  openTab,
  restartApp,
  setClock,
  settle,
  storedRows,
  tabBarAtRest,
  tap,
  today,
  typeInto,
} from './support/app.jsx';
import { phone } from './support/phone.js';

const locale = (languageCode, regionCode, decimalSeparator = ',', digitGroupingSeparator = '.') => ({
  languageCode,
  regionCode,
  decimalSeparator,
  digitGroupingSeparator,
});

const open = async (route, params) => {
  await act(async () => navigationRef.navigate(route, { date: today(), ...params }));
  await settle();
};

const choose = async (name) => {
  await openTab(t`Settings`);
  await tap(new RegExp(`^${t`Language`}, `));
  await tap(name, 'radio');
  await tabBarAtRest();
};

const typeLabel = () => t({ message: 'Type', context: 'kind of activity' });

test('the app starts in the first of the phone’s languages that it has, and loads no other', async () => {
  phone.locales = [locale('fy', 'NL'), locale('nl', 'NL'), locale('fr', 'NL')];
  const others = ['es', 'fr'].map((code) => jest.spyOn(INTERFACE_LANGUAGES[code], 'load'));
  await launchApp();
  expect(screen.getByLabelText('Instellingen')).toBeOnTheScreen();
  for (const load of others) expect(load).not.toHaveBeenCalled();
});

test('a slice has the word that suits its food', async () => {
  phone.locales = [locale('nl', 'NL')];
  await launchApp();
  const words = ['bread', 'dairy', 'sweets'].map((group) => unitLabel('slice', 2, { group }));
  expect(words).toEqual(['sneetjes', 'plakjes', 'punten']);
});

test('a choice applies at once on the same screen, lasts, and can be given back to the phone', async () => {
  await launchApp();
  await choose('Nederlands');
  expect(screen.getByRole('heading', { name: 'Taal' })).toBeOnTheScreen();
  await tap(t`Back`);
  expect(screen.getByRole('heading', { name: 'Instellingen' })).toBeOnTheScreen();
  await restartApp();
  expect(currentLanguage()).toBe('nl');
  await choose(new RegExp(t`Same as this device`));
  expect(screen.getByRole('heading', { name: 'Language' })).toBeOnTheScreen();
});

test('a change of the phone’s language shows on the return to the app, and loses nothing typed', async () => {
  AppState.addEventListener.mockClear();
  await launchApp();
  await open('Activity');
  await typeInto('Note', 'Half a thought');
  phone.locales = [locale('nl', 'BE')];
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await tabBarAtRest();
  expect(screen.getByLabelText('Instellingen')).toBeOnTheScreen();
  await open('Activity');
  expect(await screen.findByLabelText(t`Note`)).toHaveDisplayValue('Half a thought');
});

test('a language that cannot be loaded says so, and Retry loads it', async () => {
  await launchApp();
  jest.spyOn(INTERFACE_LANGUAGES.nl, 'load').mockRejectedValueOnce(new Error('Offline'));
  await choose('Nederlands');
  expect(screen.getByText('The language could not be loaded. Offline')).toBeOnTheScreen();
  await tap('Retry');
  await tabBarAtRest();
  expect(screen.getByRole('heading', { name: 'Taal' })).toBeOnTheScreen();
});

test('a stored language that this version lacks follows the phone', async () => {
  phone.locales = [locale('nl', 'NL')];
  await launchApp((session) => changeSettings(session, { language: 'de' }));
  expect(currentLanguage()).toBe('nl');
});

test.each([
  [locale('en', 'US', '.', ','), 'en', /Tue, January 5 · 6:30\sPM/, '1,250'],
  [locale('de', 'DE'), 'en', /Tue 5 January · 18:30/, '1.250'],
  [locale('nl', 'NL'), 'nl', /Di 5 januari · 18:30/, '1.250'],
  [locale('es', 'MX', '.', ','), 'es', /Mar 5 de enero · 18:30/, '1,250'],
  [locale('fr', 'FR', ',', '\u202f'), 'fr', /Mar\. 5 janvier · 18:30/, '1\u202f250'],
])('%j has its own dates and numbers, and a field reads them back', async (own, language, when, amount) => {
  Object.assign(phone, { locales: [own], twelveHours: own.regionCode === 'US' });
  setClock(new Date(2027, 0, 8, 12));
  const time = '2027-01-05T18:30:00Z';
  await launchApp((session) =>
    session.put('WaterEntry', [{ id: 'glass', date: '2027-01-05', time, ml: 250, createdAt: time }]),
  );
  expect(currentLanguage()).toBe(language);
  await open('Water', { date: '2027-01-05', entryId: 'glass' });
  expect(screen.getByText(when)).toBeOnTheScreen();
  await typeInto(/\(ml\)$/, amount);
  await tap(t`Save water`);
  expect(await storedRows('WaterEntry')).toMatchObject([{ ml: 1250 }]);
  await open('Water', { date: '2027-01-05' });
  expect(screen.getAllByText(`${amount} ml`, { exact: false })).not.toEqual([]);
});

test('a listed activity is stored the same in every language, and other types stay as typed', async () => {
  phone.locales = [locale('nl', 'NL')];
  await launchApp();
  for (const typed of ['wandelen ', 'Wandelen met oma']) {
    await open('Activity');
    await typeInto(typeLabel(), typed);
    expect(screen.getByLabelText(typeLabel())).toHaveProp('value', typed);
    await tap(t`Save activity`);
  }
  const saved = await storedRows('ActivityEntry');
  expect(saved.map(({ type }) => type).sort()).toEqual(['Walking', 'Wandelen met oma']);
  await open('Activity', { entryId: saved.find(({ type }) => type === 'Walking').id });
  expect(screen.getByLabelText(typeLabel())).toHaveDisplayValue('Wandelen');
  await tap(t`Back`);

  await choose('English');
  expect(await storedRows('ActivityEntry')).toEqual(saved);
  await open('Activity');
  expect(screen.getAllByRole('button', { name: /^Walking/ })).toHaveLength(2);
  expect(button(/^Wandelen met oma/)).toBeOnTheScreen();
});

test('an activity is offered by an everyday word, and Log again names it in the present language', async () => {
  phone.locales = [locale('es', 'ES')];
  await launchApp();
  await open('Activity');
  await typeInto(typeLabel(), 'pesas');
  await tap('Ejercicios de fuerza');
  await tap('30 min');
  await tap(t`Save activity`);
  expect(await screen.findByLabelText('Repetir: Ejercicios de fuerza 30 min')).toBeOnTheScreen();
});

test('a food that the app named in English shows in the present language', async () => {
  const meal = mealOf('buttermilk', today());
  const items = meal.items.map((item) => ({ ...item, label: item.food.name, labelTyped: false }));
  await launchApp((session) => putMeal(session, { ...meal, items }));
  const saved = await storedRows('MealItem');
  await choose('Nederlands');
  await openTab(t`Home`);
  await open('Day');
  expect(await screen.findAllByText(/karnemelk/i)).not.toEqual([]);
  expect(await storedRows('MealItem')).toEqual(saved);
  expect(tweakedName('Pap', [{ kind: 'added', after: items[0] }])).toBe('Pap, met karnemelk');
});

test('every screen has a name', () => {
  const routes = [OVER_TABS, ...Object.values(TABS).map((tab) => tab.screens)].flatMap(Object.keys);
  expect(routes.filter((route) => !screenName(route))).toEqual([]);
});
