import { t } from '@lingui/core/macro';
import { AppState } from 'react-native';
import { onceAsync } from '../../model/basics/onceAsync.js';
import { removeCachedFiles } from '../../model/device/diaryFiles';
import { askToKeepStorage } from '../../model/device/keepStorage';
import { phoneRegion } from '../../model/device/locale.js';
import { openStore } from '../../model/storage/store.js';
import { readDayAhead } from '../day/day.js';
import { flushAutosaves } from '../drafts/autosave.js';
import { connectDiary } from './diary.js';
import { followLanguage } from '../language/choice.js';
import { prepareCatalogue } from '../meal/foods.js';
import { showFailure } from './notice.js';
import { noticeNewDay, presentDate } from './today.js';
// The standing queries, which the start reads.
import '../settings/settings.js';
import '../find/tags.js';
import '../feedback/outbox.js';
import '../meal/personalFoods.js';

const DAY_CHECK_MS = 20000;
// Home gets the first frames to itself.
const CATALOGUE_DELAY_MS = 400;

export const keepRunning = () => {
  noticeNewDay();
  const catalogueTimer = setTimeout(prepareCatalogue, CATALOGUE_DELAY_MS);
  const dayTimer = setInterval(noticeNewDay, DAY_CHECK_MS);
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? noticeNewDay() : flushAutosaves(),
  );
  return () => {
    clearTimeout(catalogueTimer);
    clearInterval(dayTimer);
    appState.remove();
  };
};

const removeLastExport = () => {
  try {
    removeCachedFiles();
  } catch (error) {
    showFailure(t`The app’s copy of your last export could not be removed.`, error, removeLastExport);
  }
};

// Android mounts the app again after a change of font or display size, while the store's queue may still be at work.
const openDiary = onceAsync(async (opening) => {
  const store = await openStore(await opening, phoneRegion());
  // Today is read along with the settings, so that Home is drawn once, with its figures.
  await Promise.all([connectDiary(store), readDayAhead(presentDate())]);
  removeLastExport();
  // Not awaited, since a browser may put the question to the person.
  askToKeepStorage().catch((error) => showFailure(t`The browser could not be asked to keep the diary.`, error));
});

/** Waits for the database's `opening`, and loads the language, which a failure needs too. */
export const startDiary = (opening) => openDiary(opening).finally(followLanguage);
