export const OFFLINE_IS_CERTAIN = true;

/** In Chromium netinfo listens only to `navigator.connection`, which does not always tell that the network is back. */
export const watchConnection = (listener) => {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
};
