import Constants from 'expo-constants';

/** `npm start` runs the server beside the app's development server, on whichever host this device reached that by. */
const developmentAddress = (port) => {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? globalThis.location?.hostname;
  return port && host ? `http://${host}:${port}` : null;
};

/** The server's address without a closing slash, or null in a build that works wholly on the device. */
export const serverAddress = () =>
  (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '') ||
  developmentAddress(process.env.EXPO_PUBLIC_DEV_API_PORT);
