import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { settle } from './app.jsx';

let reachable = true;
const realFetch = globalThis.fetch;
globalThis.fetch = (...call) =>
  reachable ? realFetch(...call) : Promise.reject(new TypeError('Network request failed'));

/** As the phone reports it, which may not be how it `really` is. The app listens from its first start on. */
export const setOnline = async (isConnected, really = isConnected) => {
  reachable = really;
  require('../../../viewmodel/common/online.js');
  await act(async () => NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener({ isConnected })));
  await settle();
};

/** Points the app at `server` for the rest of the test, and stops that afterwards. */
export const connectTo = (server) => {
  process.env.EXPO_PUBLIC_API_URL = server.url;
  servers.push(server);
  return server;
};

const servers = [];

afterEach(async () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  for (const server of servers.splice(0)) await server.stop();
  await setOnline(true);
});
