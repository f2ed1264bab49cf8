import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { openDatabase } from '../../model/device/database.js';
import { phoneRegion } from '../../model/device/locale.js';
import { explainStartFailure, retryStart } from '../../model/device/startFailure';
import { openStore } from '../../model/storage/store.js';
import { flushAutosaves } from '../drafts/autosave.js';
import { connectDiary } from './diary.js';
import { prepareCatalogue } from '../meal/foods.js';
import { noticeNewDay } from './today.js';

const DAY_CHECK_MS = 20000;
// Home gets the first frames to itself.
const CATALOGUE_DELAY_MS = 400;

const keepRunning = () => {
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

const openDiary = async () => connectDiary(await openStore(await openDatabase(), phoneRegion()));

/** Opens the diary while `loadAssets()` runs. `problem` says why that failed. */
export const useStart = (loadAssets) => {
  const [{ ready, problem }, setState] = useState({ ready: false, problem: null });
  const start = useCallback(
    () =>
      Promise.all([openDiary(), loadAssets()]).then(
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
