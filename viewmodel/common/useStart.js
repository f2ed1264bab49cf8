import { useCallback, useEffect, useState } from 'react';
import { openDatabase } from '../../model/device/database.js';
import { explainStartFailure, retryStart } from '../../model/device/startFailure';

const running = () => require('./running.js');

// SQLite opens on another thread, so it is asked first, and the app's code loads meanwhile.
const startApp = async (loadAssets) => {
  const [opening, assets] = [openDatabase(), loadAssets()];
  // A failure of either is thrown below, once there is a language to tell it in.
  await Promise.allSettled([opening, assets.then(running)]);
  await running().startDiary(opening);
  await assets;
};

/** Opens the diary while `loadAssets()` runs. `problem` says why that failed. */
export const useStart = (loadAssets) => {
  const [{ ready, problem }, setState] = useState({ ready: false, problem: null });
  const start = useCallback(
    () =>
      startApp(loadAssets).then(
        () => setState({ ready: true, problem: null }),
        (error) => setState({ ready: false, problem: explainStartFailure(error) }),
      ),
    [loadAssets],
  );
  useEffect(() => {
    start();
  }, [start]);
  useEffect(() => (ready ? running().keepRunning() : undefined), [ready]);
  return { ready, problem, retry: () => retryStart(start) };
};
