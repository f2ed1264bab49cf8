import { plural, t } from '@lingui/core/macro';
import { clockOf, dateOf, datesFrom, shiftDate } from '../../model/basics/dates.js';
import { formatClock } from '../../model/basics/format.js';
import { DAY_MINUTES, isOpenNight, sameSleep, sleepClashes } from '../../model/diary/sleepClashes.js';
import { loadDays } from '../../model/storage/days.js';
import { readDiary } from '../common/diary.js';
import { showFailure } from '../common/notice.js';
import { ask } from '../common/question.js';
import { formatDuration, listOf } from '../language/phrases.js';

const sayStillToCome = () =>
  ask({
    title: t`This night is still to come`,
    text: t`Its wake time or duration can be added tomorrow. Log earlier sleep as an entry of its own.`,
    answers: {},
  });

// After a journey west, sleep that is over may be dated tomorrow, and can still be corrected.
const isStillToCome = (row, entry) =>
  row.date > dateOf(new Date()) && !isOpenNight(row) && (!entry || isOpenNight(entry));

const describe = ({ minutes, bedtime, wakeTime }) => {
  const duration = minutes != null && formatDuration(minutes);
  const [start, end] = [bedtime, wakeTime].map((stamp) => formatClock(clockOf(stamp)));
  if (start && end) return duration ? t`${duration} from ${start} until ${end}` : t`from ${start} until ${end}`;
  if (start) return duration ? t`${duration} from ${start}` : t`from ${start}`;
  if (end) return duration ? t`${duration} until ${end}` : t`until ${end}`;
  return duration;
};

const askAbout = async ({ overlapping, certain, minutes }) => {
  if (minutes.replaced > DAY_MINUTES) {
    const duration = formatDuration(minutes.replaced);
    const text = t`With this entry, the day would hold ${duration}.`;
    return ask({ title: t`A day holds at most 24 hours of sleep`, text, answers: {} });
  }
  const count = overlapping.length;
  if (count === 0) return [];
  const sleeps = listOf(overlapping.map(describe));
  const answer = await ask({
    title: certain ? t`This overlaps sleep that you logged` : t`Is this the same night?`,
    text: t`Already logged: ${sleeps}.`,
    answers: {
      replace: plural(count, { one: 'Replace it', other: 'Replace them' }),
      ...(!certain && !(minutes.kept > DAY_MINUTES) && { keep: t`Add this as well` }),
    },
  });
  return answer && (answer === 'replace' ? overlapping.map(({ id }) => id) : []);
};

/** The sleep logger's `makeRoom`. An entry whose times stay as they were is never questioned. */
export const roomForSleep = (row, { entry }) => {
  if (entry && sameSleep(row, entry)) return [];
  if (isStillToCome(row, entry)) return sayStillToCome();
  return readDiary((session) => loadDays(session, datesFrom(shiftDate(row.date, -1), 3))).then(
    (days) =>
      askAbout(
        sleepClashes(
          row,
          days.flatMap((day) => day.sleep),
        ),
      ),
    (error) => {
      showFailure(t`This was not saved.`, error);
      return null;
    },
  );
};
