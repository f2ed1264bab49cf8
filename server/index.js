import { listen } from './app.js';
import { readConfig } from './config.js';

try {
  const app = await listen(readConfig(process.env));
  // Requests under way are answered first. A second signal ends the process at once.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
} catch (error) {
  console.error(`The server did not start. ${error.message}`);
  process.exitCode = 1;
}
