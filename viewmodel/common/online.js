import { create } from 'zustand';
import { OFFLINE_IS_CERTAIN, watchConnection } from '../../model/device/connection';

// Online until the phone says otherwise: a request that fails costs nothing.
const useConnection = create(() => ({ online: true }));

watchConnection((online) => useConnection.setState({ online }));

export const useIsOnline = () => useConnection((connection) => connection.online);

export const isOnline = () => useConnection.getState().online;

export const isWorthTrying = () => isOnline() || !OFFLINE_IS_CERTAIN;

export const onReconnect = (listener) =>
  useConnection.subscribe((now, before) => now.online && !before.online && listener());
