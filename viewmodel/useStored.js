import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { onDiaryChange, readDiary } from './diary.js';
import { showFailure } from './notice.js';

/**
 * The result of `load(session)`, kept current while the screen is in front. `load` must be memoised.
 * Undefined until the first result; after that the old result stays until the new one is ready.
 */
export const useStored = (load) => {
  const [data, setData] = useState();
  useFocusEffect(
    useCallback(() => {
      let inFront = true;
      const refresh = () =>
        readDiary((session) => (inFront ? load(session) : undefined)).then(
          (loaded) => inFront && setData(loaded),
          (error) => showFailure('The diary could not be read.', error, refresh),
        );
      refresh();
      const stopListening = onDiaryChange(refresh);
      return () => {
        inFront = false;
        stopListening();
      };
    }, [load]),
  );
  return data;
};
