import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, netinfo pings a Google address on iPhones. Without the ping, only `isConnected` means anything.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** After a time in the background a phone may go on saying that it is offline, so a link or request still tries. */
export const OFFLINE_IS_CERTAIN = false;

/** Calls `listener(online)` with the present state and after changes, at times with the same state twice. */
export const watchConnection = (listener) => {
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  // iOS tells a suspended app of no changes. The answer comes through the listener above.
  AppState.addEventListener('change', (state) => state === 'active' && NetInfo.refresh());
};
