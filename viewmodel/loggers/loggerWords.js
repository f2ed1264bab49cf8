import { select, t } from '@lingui/core/macro';
import { formatDay } from '../../model/basics/format.js';
import { nearDay } from '../language/phrases.js';

// By a logger's `subject`: its Save button, and the notice afterwards.
const subjects = () => ({
  water: [t`Save water`, t`Water saved`],
  activity: [t`Save activity`, t`Activity saved`],
  sleep: [t`Save sleep`, t`Sleep saved`],
  steps: [t`Save steps`, t`Steps saved`],
  goal: [t`Save goal`, t`Goal saved`],
  mood: [t`Save mood`, t`Mood saved`],
  energy: [t`Save energy`, t`Energy saved`],
  'mood and energy': [t`Save mood and energy`, t`Mood and energy saved`],
  note: [t`Save note`, t`Note saved`],
  entry: [t`Save entry`, t`Entry saved`],
});

export const saveTitle = (subject) => subjects()[subject][0];

export const savedText = (subject) => subjects()[subject][1];

export const savedForDayText = (subject, date, today) => {
  const saved = savedText(subject);
  const day = formatDay(date, today);
  const when = nearDay(date, today);
  return t({
    comment: '{saved} is a whole notice, such as “Water saved”.',
    message: select(when, {
      today: `${saved} for today`,
      yesterday: `${saved} for yesterday`,
      other: `${saved} for ${day}`,
    }),
  });
};

export const deletedText = (kind) =>
  ({
    water: t`Water entry deleted`,
    activity: t`Activity entry deleted`,
    sleep: t`Sleep entry deleted`,
    steps: t`Steps entry deleted`,
  })[kind] ?? t`Entry deleted`;

export const blankText = (kind) =>
  ({
    water: t`Enter an amount.`,
    steps: t`Enter a number of steps, or change the goal.`,
    mood: t`Choose a rating or write a note.`,
  })[kind] ?? t`Fill in any one field.`;
