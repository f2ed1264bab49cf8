import { t } from '@lingui/core/macro';
import { formatNumber } from '../../../model/basics/format.js';

export const ENTRY_PROBLEMS = {
  noGlassSize: () => t`Enter the size of your glass.`,
  noRightWeight: () => t`Enter the right weight.`,
  unnamedRegular: () => t`Name the activity to save it as regular.`,
  sleepTooLong: ({ hours }) => t`Sleep can be at most ${hours} hours.`,
  sleepTooShort: () => t`Enter at least 1 minute, or leave this blank.`,
  sameSleepTimes: () => t`Bedtime and wake time are the same.`,
  clocksChanged: () => t`The clocks changed between these times. Check them, or enter a duration instead.`,
  notHoursAndMinutes: () => t`Enter hours and minutes, such as 7:30.`,
  noFeedback: () => t`Write a few words first.`,
  feedbackTooLong: ({ max }) => {
    const limit = formatNumber(max);
    return t`Feedback can be up to ${limit} characters.`;
  },
};
