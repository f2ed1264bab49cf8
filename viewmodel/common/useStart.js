import { t } from '@lingui/core/macro';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { onceAsync } from '../../model/basics/onceAsync.js';
import { openDatabase } from '../../model/device/database.js';
import { removeCachedFiles } from '../../model/device/diaryFiles';
import { askToKeepStorage } from '../../model/device/keepStorage';
import { phoneRegion } from '../../model/device/locale.js';
import { explainStartFailure, retryStart } from '../../model/device/startFailure';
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

const keepRunning = () => {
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
const openDiary = onceAsync(async () => {
  await connectDiary(await openStore(await openDatabase(), phoneRegion()));
  removeLastExport();
  // Not awaited, since a browser may put the question to the person.
  askToKeepStorage().catch((error) => showFailure(t`The browser could not be asked to keep the diary.`, error));
});

// So that Home is drawn once, with its figures.
const readToday = () => readDayAhead(presentDate());

/** Opens the diary and loads its language while `loadAssets()` runs. `problem` says why that failed. */
export const useStart = (loadAssets) => {
  const [{ ready, problem }, setState] = useState({ ready: false, problem: null });
  const start = useCallback(
    () =>
      Promise.all([openDiary().then(readToday).finally(followLanguage), loadAssets()]).then(
        () => setState({ ready: true, problem: null }),
        (error) => setState({ ready: false, problem: explainStartFailure(error) }),
      ),
    [loadAssets],
  );
  useEffect(() => {
    start();
  }, [start]);
  useEffect(() => (ready ? keepRunning() : undefined), [ready]);
  return { ready, problem, retry: () => retryStart(start) };
};
