import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { onDiaryChange, readDiary } from './diary.js';
import { showFailure } from './notice.js';

/**
 * The result of `load(session)`, kept current while the screen is in front. `load` must be memoised.
 * Undefined until the first result; after that the old result stays until the new one is ready.
 * A `secondary` part of a screen lets the main part read and draw first.
 */
export const useStored = (load, { secondary = false } = {}) => {
  const [data, setData] = useState();
  useFocusEffect(
    useCallback(() => {
      let inFront = true;
      const show = secondary ? (loaded) => startTransition(() => setData(loaded)) : setData;
      const refresh = async () => {
        if (secondary) await Promise.resolve();
        await readDiary((session) => (inFront ? load(session) : undefined)).then(
          (loaded) => inFront && show(loaded),
          (error) => showFailure('The diary could not be read.', error, refresh),
        );
      };
      refresh();
      const stopListening = onDiaryChange(refresh);
      return () => {
        inFront = false;
        stopListening();
      };
    }, [load, secondary]),
  );
  return data;
};
