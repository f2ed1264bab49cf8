import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { readDiary } from '../common/diary.js';
import { showFailure } from '../common/notice.js';
import { onNewMinute, presentDate, useToday } from '../common/today.js';
import { flushAutosaves } from './autosave.js';
import { heldDraft } from './lifecycle.js';

/** A logger that was opened for today and not yet touched moves on with the day. */
const useFollowingDay = (opened, params) => {
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const today = useToday();
  useEffect(() => {
    const wasForToday = opened?.params === params && params.date === opened.today && !params.entryId;
    if (inFront && wasForToday && today !== params.date && opened.draft?.isUntouched()) {
      navigation.setParams({ date: today });
    }
  }, [inFront, navigation, opened, params, today]);
};

/** A new entry is timed from when it is begun, and not from when its logger was opened. */
const useFollowingClock = (opened) =>
  useEffect(
    () => opened?.atMoment && onNewMinute(() => opened.draft.renew((value) => opened.atMoment(value, new Date()))),
    [opened],
  );

/**
 * Opens, and holds, the draft that the route asks for: `{ draft, params }` and what else `opener.open(found, params)`
 * gives. Null until then. `found` comes from `opener.find(session, params)`, unless `opener.atOnce(params)` has it.
 * What is opened may have `atMoment(original, now)`, the original as it would be if it were opened `now`.
 * With `heldId`, the screen shares a draft that is open already.
 */
export const useOpenDraft = (opener) => {
  const { params } = useRoute();
  const [opened, setOpened] = useState(() => {
    const draft = heldDraft(params.heldId);
    return draft ? { draft, params, shared: true } : null;
  });
  const isOpen = opened != null && (opened.params === params || (opened.shared && params.heldId === opened.draft.id));

  useLayoutEffect(() => {
    if (isOpen) return undefined;
    let wanted = true;
    const open = (found) => wanted && setOpened({ ...opener.open(found, params), params, today: presentDate() });
    const read = () =>
      flushAutosaves()
        .then(() => readDiary((session) => opener.find(session, params)))
        .then(open, (error) => showFailure(t`This could not be opened.`, error, read));
    const found = opener.atOnce?.(params);
    if (found) open(found);
    else read();
    return () => {
      wanted = false;
    };
  }, [isOpen, opener, params]);

  const draft = opened?.draft;
  useLayoutEffect(() => draft?.hold(), [draft]);
  useFollowingDay(opened, params);
  useFollowingClock(opened);
  return opened;
};
