import { LOG_TYPES } from '../../model/diary/logTypes.js';

// Every logger takes `{ date, entryId? }`; without an id it starts a new entry.
export const openEntry = (navigation, kind, entry) =>
  navigation.navigate(LOG_TYPES[kind].route, { date: entry.date, entryId: entry.id });

/** Closes every logger and shows a date's Day view, with that meal in sight, in the tab that they were opened from. */
export const leaveToDay = (navigation, date, mealId) => {
  const tabs = navigation.getState().routes[0].state;
  navigation.popTo('Tabs', {
    screen: tabs?.routes[tabs.index].name ?? 'HomeTab',
    params: { screen: 'Day', params: { date, mealId }, initial: false, pop: true },
  });
};
