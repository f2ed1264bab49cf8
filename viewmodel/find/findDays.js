import { useMemo, useState } from 'react';
import { monthOf, shiftMonth } from '../../model/diary/calendar.js';
import { tagsWithIds } from '../../model/diary/tags.js';
import { NO_SEARCH, findDays, foundAround, foundOnDay, kindsLogged } from '../../model/find/findDays.js';
import { useToday } from '../common/today.js';
import { useReadAhead, useStored } from '../common/useStored.js';
import { activityName } from '../loggers/activityNames.js';
import { useFoodContext } from '../meal/foods.js';
import { monthQuery } from '../month/month.js';
import { kindName } from './kindNames.js';
import { useTags } from './tags.js';
import { WORD_INDEX } from './wordIndex.js';

const useMatchContext = (tags) => {
  const { foods } = useFoodContext();
  return useMemo(() => {
    const tagName = (id) => tagsWithIds(tags, [id])[0]?.name ?? '';
    const names = { tag: tagName, activity: activityName, kind: kindName };
    return { foods, nameOf: ({ kind, label }) => names[kind](label) };
  }, [foods, tags]);
};

/**
 * The index and the month on show are at hand, so a keystroke reads nothing. `answer` is null while nothing is asked,
 * and until the screen is `ready`. Its `days` are those found in the month, latest first, each with what was `found`.
 */
export const useFindDays = ({ month: firstMonth, typed = '', tag: tagId = null } = {}) => {
  const today = useToday();
  const [wanted, showMonth] = useState(firstMonth ?? monthOf(today));
  const [search, setSearch] = useState({ ...NO_SEARCH, typed, tagId });
  const tags = useTags();
  const context = useMatchContext(tags);
  const shown = useStored(monthQuery(wanted));
  const index = useStored(WORD_INDEX);
  useReadAhead([monthQuery(shiftMonth(wanted, -1))]);

  // The chosen tag may be merged or deleted from a day that was opened here.
  const [tag] = tagsWithIds(tags, [search.tagId]);
  const kinds = useMemo(() => index && kindsLogged(index, context), [index, context]);
  const found = useMemo(
    () => index && findDays(index, { ...search, tagId: tag?.id }, context),
    [index, search, tag, context],
  );
  const answer = useMemo(() => {
    if (!found || !shown) return null;
    const around = foundAround(found, shown.month);
    const days = shown.days.filter(({ date }) => around.dates.includes(date)).reverse();
    return {
      ...found,
      ...around,
      days: days.map(({ day, summary }) => ({ day, summary, found: foundOnDay(day, found.matches) })),
    };
  }, [found, shown]);

  const change = (changed) => setSearch((before) => ({ ...before, ...changed }));
  return {
    ready: index != null && shown != null,
    month: shown?.month ?? wanted,
    wanted,
    search,
    tag,
    tags,
    kinds,
    answer,
    context,
    showMonth,
    change,
    type: (text) => change({ typed: text, asWords: false, kindId: null, topicIds: [] }),
    chooseKind: (kindId) => change({ kindId, asWords: kindId == null, topicIds: [] }),
  };
};
