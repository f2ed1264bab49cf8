import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { INTERFACE_LANGUAGES } from '../../locales/index.js';
import { setNotation } from '../../model/basics/format.js';
import { phoneLanguage } from '../../model/device/locale.js';
import { phoneNotation } from '../../model/device/notation.js';
import { declareLanguage } from '../../model/device/pageLanguage';
import { retireNotice, showFailure } from '../common/notice.js';
import { currentSettings, useSettings } from '../settings/settings.js';

export { phoneLanguage };

const useWordingKey = create(() => null);

// A later version's backup may name a language that this one lacks.
const choiceIn = ({ language }) => (Object.hasOwn(INTERFACE_LANGUAGES, language) ? language : null);

/** Null while the app follows the phone. */
export const useLanguageChoice = () => useSettings(choiceIn);

const wantedLanguage = () => choiceIn(currentSettings()) ?? phoneLanguage();

const activate = (locale, { messages, dateWords, datePattern }) => {
  const notation = phoneNotation();
  const key = JSON.stringify([locale, notation]);
  if (key === useWordingKey.getState()) return;
  i18n.loadAndActivate({ locale, messages });
  setNotation({ ...notation, dateWords, datePattern: (pattern) => datePattern(pattern, notation.region) });
  declareLanguage(locale);
  retireNotice();
  useWordingKey.setState(key);
};

/** Brings the app in line with its setting and the phone. A language that cannot be loaded leaves the present one. */
export const followLanguage = async () => {
  const locale = wantedLanguage();
  try {
    const loaded = await INTERFACE_LANGUAGES[locale].load();
    if (locale === wantedLanguage()) activate(locale, loaded.default);
  } catch (error) {
    showFailure(t`The language could not be loaded.`, error, followLanguage);
  }
};

/** Follows the setting, and the phone on each return to the app. Gives a key that changes with the wording. */
export const useFollowedLanguage = () => {
  const choice = useLanguageChoice();
  useEffect(() => {
    followLanguage();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && followLanguage());
    return () => appState.remove();
  }, [choice]);
  return useWordingKey();
};
