// npm start [-- Expo's options]: the server, and Expo's development server with the app pointed at it.
import { once } from 'node:events';
import { listen } from '../server/app.js';
import { readConfig } from '../server/config.js';
import { spawnExpo } from './lib/expo.js';

const expoOptions = process.argv.slice(2);

const startServer = async () => {
  // Phones reach the server over the local network, as they reach Expo.
  const host = expoOptions.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';
  const config = readConfig({ HOST: host, ...process.env });
  try {
    return await listen(config);
  } catch (error) {
    if (error.code !== 'EADDRINUSE' || process.env.PORT) throw error;
    console.log(`Port ${config.PORT} is in use, so the server takes another.`);
    return listen({ ...config, PORT: 0 });
  }
};

const server = process.env.EXPO_PUBLIC_API_URL ? null : await startServer();
const wiring = server ? { EXPO_PUBLIC_DEV_API_PORT: String(server.server.address().port) } : {};
const expo = spawnExpo(['start', ...expoOptions], wiring);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));

const [code] = await once(expo, 'exit');
await server?.close();
process.exitCode = code ?? 0;
