import { LOG_TYPES } from '../../model/diary/logTypes.js';

// Every logger takes `{ date, entryId? }`; without an id it starts a new entry.
export const openEntry = (navigation, kind, entry) =>
  navigation.navigate(LOG_TYPES[kind].route, { date: entry.date, entryId: entry.id });

/** Closes every logger and shows a date's Day view in the Home tab, with that meal in sight. */
export const leaveToDay = (navigation, date, mealId) =>
  navigation.popTo('Tabs', {
    screen: 'HomeTab',
    params: { screen: 'Day', params: { date, mealId }, initial: false, pop: true },
  });
