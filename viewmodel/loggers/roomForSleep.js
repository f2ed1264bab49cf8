import { clockOf, dateOf, datesFrom, shiftDate } from '../../model/basics/dates.js';
import { formatDuration, listOf } from '../../model/basics/format.js';
import { DAY_MINUTES, isOpenNight, sameSleep, sleepClashes } from '../../model/diary/sleepClashes.js';
import { loadDays } from '../../model/storage/days.js';
import { readDiary } from '../common/diary.js';
import { showFailure } from '../common/notice.js';
import { ask } from '../common/question.js';

const STILL_TO_COME = {
  title: 'This night is still to come',
  text: 'Its wake time or duration can be added tomorrow. Log earlier sleep as an entry of its own.',
  answers: {},
};

// After a journey west, sleep that is over may be dated tomorrow, and can still be corrected.
const isStillToCome = (row, entry) =>
  row.date > dateOf(new Date()) && !isOpenNight(row) && (!entry || isOpenNight(entry));

const describe = ({ minutes, bedtime, wakeTime }) =>
  [
    minutes != null && formatDuration(minutes),
    bedtime && `from ${clockOf(bedtime)}`,
    wakeTime && `until ${clockOf(wakeTime)}`,
  ]
    .filter(Boolean)
    .join(' ');

const askAbout = async ({ overlapping, certain, minutes }) => {
  if (minutes.replaced > DAY_MINUTES) {
    const text = `With this entry, the day would hold ${formatDuration(minutes.replaced)}.`;
    return ask({ title: 'A day holds at most 24 hours of sleep', text, answers: {} });
  }
  if (overlapping.length === 0) return [];
  const answer = await ask({
    title: certain ? 'This overlaps sleep that you logged' : 'Is this the same night?',
    text: `Already logged: ${listOf(overlapping.map(describe))}.`,
    answers: {
      replace: overlapping.length > 1 ? 'Replace them' : 'Replace it',
      ...(!certain && !(minutes.kept > DAY_MINUTES) && { keep: 'Add this as well' }),
    },
  });
  return answer && (answer === 'replace' ? overlapping.map(({ id }) => id) : []);
};

/** The sleep logger's `makeRoom`. An entry whose times stay as they were is never questioned. */
export const roomForSleep = (row, { entry }) => {
  if (entry && sameSleep(row, entry)) return [];
  if (isStillToCome(row, entry)) return ask(STILL_TO_COME);
  return readDiary((session) => loadDays(session, datesFrom(shiftDate(row.date, -1), 3))).then(
    (days) =>
      askAbout(
        sleepClashes(
          row,
          days.flatMap((day) => day.sleep),
        ),
      ),
    (error) => {
      showFailure('This was not saved.', error);
      return null;
    },
  );
};
