import { plural, t } from '@lingui/core/macro';
import { details, formatDate, formatMean } from '../../../model/basics/format.js';
import { entriesText } from '../../../viewmodel/language/phrases.js';
import { partOfDayName } from '../../../viewmodel/language/vocabulary.js';
import { countDays } from '../../../viewmodel/month/calendarWords.js';

export const meanText = (ratings) => formatMean(ratings?.mean);

const rangeText = ({ min, max }) => min < max && t`range ${min} to ${max}`;

const notesText = (count) => count > 0 && plural(count, { one: '# note', other: '# notes' });

/** "range 2 to 4 · 2 entries" */
export const spreadText = (ratings) => ratings && details(rangeText(ratings), entriesText(ratings.count));

const pointText = ({ ratings, entries }) => spreadText(ratings) ?? notesText(entries.length);

// A chart's point also has a `key`, a `short` label for its column, a full `name`, and a `detail`.

export const dayPoints = ({ byDay }) =>
  byDay.map((point) => ({
    ...point,
    key: point.date,
    short: formatDate(point.date, 'EEE'),
    name: formatDate(point.date, 'EEEE d MMMM'),
    detail: pointText(point),
  }));

/** The four parts always, and unassigned entries beside them when there are any. */
export const partPoints = ({ byPart, byDay }) =>
  byPart
    .filter(({ part, entries }) => part != null || entries.length > 0)
    .map((point) => ({
      ...point,
      key: point.part ?? 'unassigned',
      short: partOfDayName(point.part) ?? t`Not set`,
      name: partOfDayName(point.part) ?? t`No part of day`,
      detail: details(pointText(point), byDay.length > 1 && point.ratings && countDays(point.ratings.recordedDays)),
    }));
