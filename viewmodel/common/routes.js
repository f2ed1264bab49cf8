import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { LOG_TYPES } from '../../model/diary/logTypes.js';

export const navigationRef = createNavigationContainerRef();

// Every logger takes `{ date, entryId? }`; without an id it starts a new entry.
export const openEntry = (navigation, kind, entry) =>
  navigation.navigate(LOG_TYPES[kind].route, { date: entry.date, entryId: entry.id });

/** Closes every logger and shows a date's Day view, with that meal in sight, in the tab that they were opened from. */
export const leaveToDay = (navigation, date, mealId) => {
  const tabs = navigationRef.getRootState().routes[0].state;
  // Sent straight to the tab's stack. As nested params, it would draw every navigator twice.
  const target = tabs.routes[tabs.index].state.key;
  navigation.dispatch({ ...CommonActions.navigate('Day', { date, mealId }, { pop: true }), target });
  navigation.popTo('Tabs');
};
