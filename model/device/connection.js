import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo pings a Google address on iPhones. Without the ping, only `isConnected` means anything.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(online)` with the present state and after changes, at times with the same state twice. */
export const watchConnection = (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false));
